import { type ReactElement, useRef } from 'react';

import { QueuedClueCard } from '@/components/community/QueuedClueCard';
import { ClueLine } from '@/components/transit/ClueLine';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Layout';
import { Paged } from '@/components/ui/Paged';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { namedStop } from '@/core/wording/stop-words';
import { useAction } from '@/hooks/use-action';
import { useModeration } from '@/hooks/use-moderation';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/i18n';
import { moveFocus } from '@/services/device/focus';
import { speak } from '@/stores/notice';

export function ModerationScreen(): ReactElement {
  const cluesHeading = useRef(null);
  const reportsHeading = useRef(null);
  const { queue, failure, reload, judge, dismiss } = useModeration((list) =>
    moveFocus(list === 'clues' ? cluesHeading : reportsHeading),
  );
  const { run } = useAction();
  useSpoken(failure);

  async function refresh(): Promise<void> {
    speak(t('moderation.loading'));
    await reload();
  }

  return (
    <Screen title={t('moderation.title')}>
      {failure && <Callout tone="warning">{failure}</Callout>}
      {!queue && !failure && <Callout>{t('moderation.loading')}</Callout>}
      {queue && (
        <>
          <Section title={t('moderation.clues', { count: queue.clues.length })} focusRef={cluesHeading}>
            {queue.clues.length === 0 && <Text>{t('moderation.noClues')}</Text>}
            <Paged items={queue.clues} what={t('moderation.cluesWord')}>
              {(clue, index) => (
                <QueuedClueCard key={clue.id} clue={clue} number={index + 1} onJudge={judge} />
              )}
            </Paged>
          </Section>
          <Section title={t('moderation.reports', { count: queue.reports.length })} focusRef={reportsHeading}>
            {queue.reports.length === 0 && <Text>{t('moderation.noReports')}</Text>}
            <Paged items={queue.reports} what={t('moderation.reportsWord')}>
              {({ id, stop, reason }, index) => (
                <Card key={id}>
                  <ClueLine
                    place={t('moderation.report', { number: index + 1, stop: namedStop(t, stop) })}
                    text={reason}
                  />
                  <Button
                    label={t('moderation.dismiss')}
                    name={t('moderation.dismissName', { number: index + 1 })}
                    onPress={() => run(() => dismiss(id))}
                  />
                </Card>
              )}
            </Paged>
          </Section>
        </>
      )}
      <Button label={t('moderation.refresh')} onPress={refresh} />
    </Screen>
  );
}
