import { type ReactElement, useRef } from 'react';

import { ArrivalGroups } from '@/components/transit/ArrivalGroups';
import { NearbyGate } from '@/components/transit/NearbyGate';
import { Callout } from '@/components/ui/Callout';
import { Choice } from '@/components/ui/Choice';
import { Screen } from '@/components/ui/Screen';
import { ARRIVALS_RADIUS_M } from '@/core/arrivals';
import { LIMITS } from '@/core/models/limits';
import { metersBetween } from '@/core/utils/geometry';
import { joinSentences } from '@/core/wording/sentences';
import { useNearbyStops } from '@/hooks/use-nearby-stops';
import { useSpoken } from '@/hooks/use-spoken';
import { useCachedStop } from '@/hooks/use-stop';
import { useClosuresUnchecked } from '@/hooks/use-warnings';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { changeSettings, useSettings } from '@/stores/settings';

import { useOpenStop } from './use-open-stop';

export function ArrivalsScreen({ route }: ScreenProps<'Arrivals'>): ReactElement {
  const heading = useRef(null);
  const filtered = useSettings((settings) => settings.savedRoutesOnly);
  const nearby = useNearbyStops(ARRIVALS_RADIUS_M, LIMITS.predictionStops - 1);
  const openStop = useOpenStop('StopDetail');
  const lastReached = useCachedStop(route.params?.firstStopId ?? '');
  const center = nearby.anchor ?? lastReached;
  // The tab keeps its parameter long after the rider has ridden away.
  const isStillNear = lastReached && center && metersBetween(center, lastReached) <= ARRIVALS_RADIUS_M;
  const reached = isStillNear ? lastReached : undefined;
  const stops = reached ? [reached, ...nearby.stops.filter((stop) => stop !== reached)] : nearby.stops;
  const unchecked = useClosuresUnchecked() && t('alert.unchecked');
  useSpoken(joinSentences([filtered && t('arrivals.filtered'), unchecked]));

  const groups = center && (
    <>
      <Choice
        role="switch"
        label={t('arrivals.savedOnly')}
        value={filtered}
        onChange={(savedRoutesOnly) => void changeSettings({ savedRoutesOnly })}
      />
      {unchecked && <Callout tone="warning">{unchecked}</Callout>}
      <ArrivalGroups stops={stops} center={center} reached={reached} from={nearby.fix} onOpen={openStop} />
    </>
  );

  return (
    <Screen title={t('arrivals.title')} headingRef={heading}>
      {reached ? (
        groups
      ) : (
        <NearbyGate nearby={nearby} heading={heading}>
          {groups}
        </NearbyGate>
      )}
    </Screen>
  );
}
