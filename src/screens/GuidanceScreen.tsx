import { usePreventRemove } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';

import { AtTheStop } from '@/components/guidance/AtTheStop';
import { GuidanceControls } from '@/components/guidance/GuidanceControls';
import { GuidancePanel } from '@/components/guidance/GuidancePanel';
import { GuidanceStatus } from '@/components/guidance/GuidanceStatus';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { isGuiding } from '@/core/guidance';
import { useCachedStop } from '@/hooks/use-stop';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { moveFocus } from '@/services/device/focus';
import { useWalk } from '@/stores/walk';
import { endWalk } from '@/walk';

/** Watches the walk that was started just before this screen was opened. */
export function GuidanceScreen({ navigation, route }: ScreenProps<'Guidance'>): ReactElement | null {
  const walk = useWalk();
  const stop = useCachedStop(walk?.stopId ?? '');
  const [asking, setAsking] = useState(false);
  const heading = useRef(null);
  const guiding = walk !== null && isGuiding(walk.view);
  const stage = guiding ? 'guiding' : walk?.view.phase;
  const [stopId, stopName, resumed] = [stop?.id, stop?.spokenName, route.params?.resumed];

  useEffect(() => moveFocus(heading), [stage]);

  // Android's Back and a screen reader's escape gesture are easy to make by accident.
  usePreventRemove(stage !== 'ended', ({ data }) => {
    const latest = useWalk.getState();
    if (latest && isGuiding(latest.view)) return setAsking(true);
    endWalk();
    navigation.dispatch(data.action);
  });

  const leave = useCallback(() => {
    endWalk();
    // A resumed walk has no Stop Detail beneath it.
    if (!resumed || !stopId || !stopName) return navigation.goBack();
    navigation.popTo('Tabs', {
      screen: 'HomeTab',
      params: { screen: 'StopDetail', params: { stopId, stopName } },
    });
  }, [navigation, resumed, stopId, stopName]);

  function showArrivals(firstStopId: string): void {
    endWalk();
    navigation.popTo('Tabs', {
      screen: 'ArrivalsTab',
      params: { screen: 'Arrivals', params: { firstStopId }, pop: true },
    });
  }

  if (!walk) return null;
  const { view, transcript } = walk;

  if (!guiding) {
    const choices = (
      <>
        {stopId && !view.ending && (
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
    return (
      <Screen
        title={t(view.ending ? 'walk.endedTitle' : 'walk.atStopTitle')}
        headingRef={heading}
        dock={choices}
        noBackButton
      >
        {stop && !view.ending ? (
          <AtTheStop stop={stop} view={view} />
        ) : (
          <Text variant="title">{view.ending ?? t('walk.practiceOver')}</Text>
        )}
      </Screen>
    );
  }

  const dock = (
    <>
      <GuidanceControls hasClues={stop?.clues.length !== 0} onStop={leave} />
      <GuidanceStatus walk={walk} />
    </>
  );
  return (
    <Screen
      title={stopName ?? t('walk.practice')}
      headingRef={heading}
      revealOn={`${view.phase} ${view.clueId} ${Boolean(view.distance)}`}
      dock={dock}
      noBackButton
      noModeStrip
    >
      <GuidancePanel view={view} lastSaid={transcript[0]?.text} />
      {asking && (
        <Confirm
          title={t('walk.stopTitle')}
          message={t('walk.stopMessage')}
          confirmLabel={t('walk.stop')}
          closeLabel={t('walk.keepGuiding')}
          destructive
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
