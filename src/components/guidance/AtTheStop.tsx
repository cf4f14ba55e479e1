import type { ReactElement } from 'react';

import { StopArrivals } from '@/components/transit/StopArrivals';
import { Warnings } from '@/components/transit/Warnings';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import type { GuidanceView } from '@/core/guidance';
import { isAboutStop } from '@/core/wording/alert-words';
import { joinSentences } from '@/core/wording/sentences';
import { useSpoken } from '@/hooks/use-spoken';
import { useClosuresUnchecked, useWarnings } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import type { CachedStop } from '@/services/storage/stop-files';
import { startWalk } from '@/walk';

import { positionLine } from './GuidancePanel';

/** The rider is told to wait only when nothing puts that in doubt. */
export function AtTheStop({ stop, view }: { stop: CachedStop; view: GuidanceView }): ReactElement {
  const warnings = useWarnings(stop);
  const closures = warnings.filter(isAboutStop);
  // A detour of a whole route may skip this stop, though only its text can say so.
  const notices = warnings.filter((warning) => !isAboutStop(warning));
  useSpoken(joinSentences(notices.map(({ lead }) => lead)));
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
      <Warnings warnings={notices.map(({ text }) => text)} />
      {!stop.removed && <StopArrivals stop={stop} />}
      <Text variant="detail">{t('walk.announcing')}</Text>
    </>
  );
}
