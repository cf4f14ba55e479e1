import type { ReactElement } from 'react';

import { QueuedClueCard } from '@/components/community/QueuedClueCard';
import { QueueGroups } from '@/components/community/QueueGroups';
import { QueueSection } from '@/components/community/QueueSection';
import { ReportCard } from '@/components/community/ReportCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import type { Verdict } from '@/core/models/moderation';
import { useModerationList } from '@/hooks/use-moderation';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/i18n';
import { api } from '@/services/backend/api';
import { speak } from '@/stores/notice';

import { useOpenStop } from './use-open-stop';

export function ModerationScreen(): ReactElement {
  const clues = useModerationList('clues', api.queuedClues);
  const reports = useModerationList('reports', api.reports);
  const openStop = useOpenStop('VolunteerStop');
  const failure = clues.failure ?? reports.failure;
  useSpoken(failure);

  const judge = (verdict: Verdict): Promise<void> =>
    clues.decide(verdict.clueId, () => api.judgeClue(verdict), t(`moderation.done.${verdict.action}`));
  const dismiss = (id: string): Promise<void> =>
    reports.decide(id, () => api.dismissReport(id), t('moderation.done.dismiss'));

  function refresh(): void {
    speak(t('moderation.loading'));
    clues.reload();
    reports.reload();
  }

  return (
    <Screen title={t('moderation.title')}>
      {failure && <Callout tone="warning">{failure}</Callout>}
      <QueueSection {...clues}>
        {(items) => (
          <QueueGroups clues={items}>
            {(clue, index) => (
              <QueuedClueCard
                key={clue.id}
                clue={clue}
                number={clues.offset + index + 1}
                onJudge={judge}
                onOpenStop={() => openStop(clue.stop)}
              />
            )}
          </QueueGroups>
        )}
      </QueueSection>
      <QueueSection {...reports}>
        {(items) =>
          items.map((report, index) => (
            <ReportCard
              key={report.id}
              report={report}
              number={reports.offset + index + 1}
              onDismiss={() => dismiss(report.id)}
              onOpenStop={() => openStop(report.stop)}
            />
          ))
        }
      </QueueSection>
      <Button label={t('moderation.refresh')} onPress={refresh} />
    </Screen>
  );
}
