import type { ReactElement } from 'react';

import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ButtonRow } from '@/components/ui/Layout';
import { dateWords } from '@/core/clues/review-words';
import type { Report } from '@/core/models/moderation';
import { namedStop } from '@/core/wording/stop-words';
import { useAction } from '@/hooks/use-action';
import { t } from '@/i18n';

interface Props {
  report: Report;
  number: number;
  onDismiss: () => Promise<void>;
  onOpenStop: () => void;
}

export function ReportCard({ report, number, onDismiss, onOpenStop }: Props): ReactElement {
  const { run } = useAction();
  return (
    <Card>
      <ClueLine
        place={t('moderation.report', { number, stop: namedStop(t, report.stop) })}
        text={report.reason}
        notes={[t('moderation.reported', { date: dateWords(report.createdAt) })]}
      />
      <ButtonRow>
        <Button
          label={t('moderation.dismiss')}
          name={t('moderation.dismissName', { number })}
          onPress={() => run(onDismiss)}
        />
        <Button
          label={t('clues.openStop')}
          name={t('moderation.openStopOfReport', { number })}
          onPress={onOpenStop}
        />
      </ButtonRow>
    </Card>
  );
}
