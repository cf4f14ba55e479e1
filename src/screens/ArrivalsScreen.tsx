import { type ReactElement, useRef, useState } from 'react';

import { ArrivalGroups } from '@/components/transit/ArrivalGroups';
import { NearbyGate } from '@/components/transit/NearbyGate';
import { Choice } from '@/components/ui/Choice';
import { Screen } from '@/components/ui/Screen';
import { LIMITS } from '@/core/models/limits';
import { metersBetween } from '@/core/utils/geometry';
import { useNearbyStops } from '@/hooks/use-nearby-stops';
import { useCachedStop } from '@/hooks/use-stop';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';

import { useOpenStop } from './use-open-stop';

const RADIUS_M = 400;

export function ArrivalsScreen({ route }: ScreenProps<'Arrivals'>): ReactElement {
  const heading = useRef(null);
  const [savedOnly, setSavedOnly] = useState(false);
  const nearby = useNearbyStops(RADIUS_M, LIMITS.predictionStops - 1);
  const openStop = useOpenStop('StopDetail');
  const reached = useCachedStop(route.params?.firstStopId ?? '');
  // The tab keeps its parameter long after the rider has ridden away.
  const first =
    reached && (!nearby.fix || metersBetween(nearby.fix, reached) <= RADIUS_M) ? reached : undefined;
  const stops = first ? [first, ...nearby.stops.filter((stop) => stop !== first)] : nearby.stops;
  const groups = (
    <>
      <Choice role="switch" label={t('arrivals.savedOnly')} value={savedOnly} onChange={setSavedOnly} />
      <ArrivalGroups stops={stops} first={first} from={nearby.fix} savedOnly={savedOnly} onOpen={openStop} />
    </>
  );

  return (
    <Screen title={t('arrivals.title')} headingRef={heading}>
      {first ? (
        groups
      ) : (
        <NearbyGate nearby={nearby} heading={heading}>
          {groups}
        </NearbyGate>
      )}
    </Screen>
  );
}
