import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Dialog';
import { t } from '@/i18n';

import { clueAction } from './clue-action';

interface Props {
  text: string;
  number: number;
  onRetire: () => void;
}

export function RetireButton({ text, number, onRetire }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...clueAction('moderation.retire', number)} variant="danger" onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('moderation.retireTitle')}
          message={t('moderation.retireMessage', { text })}
          confirmLabel={t('moderation.retireConfirm')}
          destructive
          onConfirm={onRetire}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
