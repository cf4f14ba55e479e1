import type { ReactElement } from 'react';

import { StopArrivals } from '@/components/transit/StopArrivals';
import { Warnings } from '@/components/transit/Warnings';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import type { GuidanceView } from '@/core/guidance';
import { isAboutStop } from '@/core/wording/alert-words';
import { joinSentences } from '@/core/wording/sentences';
import { useClosuresUnchecked, useWarnings } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import type { CachedStop } from '@/services/storage/stop-files';
import { startWalk } from '@/walk';

import { positionLine } from './GuidancePanel';

/** The rider is told to wait only when nothing puts that in doubt. */
export function AtTheStop({ stop, view }: { stop: CachedStop; view: GuidanceView }): ReactElement {
  const closures = useWarnings(stop).filter(isAboutStop);
  const doubts = [
    ...closures.map(({ text }) => text),
    ...(useClosuresUnchecked() ? [t('alert.unchecked')] : []),
  ];
  const mayWait = !doubts.length && !view.warning;
  return (
    <>
      <Warnings warnings={doubts} />
      {view.warning && (
        <>
          <Callout tone="warning">{`${view.warning} ${positionLine(view)}.`}</Callout>
          <Button label={t('walk.resume')} onPress={() => startWalk(stop)} />
        </>
      )}
      <Text variant="title">
        {joinSentences([
          t('guidance.ending.stopped'),
          mayWait && t('walk.waitAt', { name: stop.spokenName }),
        ])}
      </Text>
      {!stop.removed && <StopArrivals stop={stop} />}
      <Text variant="detail">{t('walk.announcing')}</Text>
    </>
  );
}
