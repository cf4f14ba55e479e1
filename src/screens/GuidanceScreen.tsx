import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';

import { ChangeDirection } from '@/components/guidance/ChangeDirection';
import { GuidanceControls } from '@/components/guidance/GuidanceControls';
import { GuidancePanel } from '@/components/guidance/GuidancePanel';
import { Transcript } from '@/components/guidance/Transcript';
import { Warnings } from '@/components/transit/Warnings';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { GuidancePress } from '@/core/guidance';
import { useSpoken } from '@/hooks/use-spoken';
import { useCachedStop, useStopWarnings } from '@/hooks/use-stop';
import { useWalk } from '@/hooks/use-walk';
import { t } from '@/i18n';
import type { ScreenProps, WalkParams } from '@/navigation/route-types';
import { moveFocus } from '@/services/device/focus';
import type { CachedStop } from '@/services/storage/stop-files';
import { resumableWalk } from '@/stores/resumable-walk';
import { type RunningGuidance, useGuidance } from '@/walk/guidance';
import { beginPractice, beginWalk } from '@/walk/walks';

function starterFor(walk: WalkParams, stop: CachedStop | undefined): () => RunningGuidance {
  if (walk.kind === 'practice') return beginPractice;
  if (!stop) throw new Error(`Stop ${walk.stopId} is not cached`);
  if (walk.kind === 'new') return () => beginWalk(stop, walk.heardWarnings);
  const resumeAt = resumableWalk.get() ?? { bearingDeg: null, clueId: null };
  return () => beginWalk(stop, [], resumeAt);
}

export function GuidanceScreen({
  navigation,
  route: { params: walk },
}: ScreenProps<'Guidance'>): ReactElement {
  const stop = useCachedStop(walk.kind === 'practice' ? '' : walk.stopId);
  const warnings = useStopWarnings(stop);
  const [begin] = useState(() => starterFor(walk, stop));
  const send = useWalk(begin);
  const press = useCallback((control: GuidancePress) => send({ type: 'press', control }), [send]);
  const view = useGuidance((guidance) => guidance.view);
  const heading = useRef(null);
  const arrived = view?.phase === 'arrived';
  const stopId = stop?.id;
  const stopName = stop?.spokenName;

  useEffect(() => {
    if (arrived) moveFocus(heading);
  }, [arrived]);
  // The walk may have been long, and this is when the rider decides whether to wait.
  useSpoken(arrived ? warnings.join(' ') : null);

  const leave = useCallback(() => {
    // A resumed walk has no Stop Detail beneath it.
    if (walk.kind !== 'resume' || !stopId || !stopName) return navigation.goBack();
    navigation.popTo('Tabs', {
      screen: 'HomeTab',
      params: { screen: 'StopDetail', params: { stopId, stopName } },
    });
  }, [navigation, walk.kind, stopId, stopName]);

  function showArrivals(firstStopId: string): void {
    navigation.popTo('Tabs', {
      screen: 'ArrivalsTab',
      params: { screen: 'Arrivals', params: { firstStopId }, pop: true },
    });
  }

  if (arrived) {
    const choices = (
      <>
        {stopId && (
          <Button
            label={t('arrivals.title')}
            icon={Clock}
            variant="primary"
            size="large"
            onPress={() => showArrivals(stopId)}
          />
        )}
        <Button label={t(stop ? 'walk.backToStop' : 'walk.leavePractice')} size="large" onPress={leave} />
      </>
    );
    const ending = !stop ? 'walk.practiceOver' : warnings.length ? 'walk.finished' : 'walk.waitAt';
    return (
      <Screen title={t('walk.finishedTitle')} headingRef={heading} dock={choices} noBackButton>
        <Warnings warnings={warnings} />
        <Text variant="title">{t(ending, { name: stopName ?? '' })}</Text>
      </Screen>
    );
  }

  return (
    <Screen
      title={stopName ?? t('walk.practice')}
      headingRef={heading}
      revealOn={`${view?.phase} ${view?.clueIndex} ${Boolean(view?.distance)} ${view?.warning}`}
      dock={<GuidanceControls onPress={press} onStop={leave} />}
      noBackButton
    >
      <Warnings warnings={view?.warning ? [...warnings, view.warning] : warnings} />
      {view && <GuidancePanel view={view} onPress={press} />}
      {view?.beaconLine && (
        <Text variant="title" className="text-center">
          {view.beaconLine}
        </Text>
      )}
      <Transcript />
      {view && stop && stop.clues.length > 0 && (
        <ChangeDirection
          clues={stop.clues}
          picked={view.pickedBearingDeg}
          onPick={(bearingDeg) => send({ type: 'direction', bearingDeg })}
        />
      )}
    </Screen>
  );
}
