import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ReasonDialog } from '@/components/ui/ReasonDialog';
import type { Stop } from '@/core/models/stop';
import { t } from '@/i18n';
import { submitWrite } from '@/stores/outbox';

export function ReportButton({ stop }: { stop: Stop }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={t('report.open')} icon={Flag} onPress={() => setOpen(true)} />
      {open && (
        <ReasonDialog
          title={t('report.title')}
          about={t('report.about')}
          label={t('report.field')}
          submitLabel={t('report.send')}
          onSubmit={(reason, closed) => submitWrite(stop, { type: 'report', reason }, closed)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
