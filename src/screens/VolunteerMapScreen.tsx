import { type ReactElement, useRef } from 'react';

import { StopsMap } from '@/components/map/StopsMap';
import { NearbyGate } from '@/components/transit/NearbyGate';
import { StopList } from '@/components/transit/StopList';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CACHE_RADIUS_M } from '@/core/search/nearest-stops';
import { useNearbyStops } from '@/hooks/use-nearby-stops';
import { t } from '@/i18n';

import { useOpenStop } from './use-open-stop';

const STOPS_SHOWN = 20;

export function VolunteerMapScreen(): ReactElement {
  const heading = useRef(null);
  const nearby = useNearbyStops(CACHE_RADIUS_M, STOPS_SHOWN);
  const openStop = useOpenStop('VolunteerStop');

  return (
    <Screen title={t('map.title')} headingRef={heading}>
      <NearbyGate nearby={nearby} heading={heading}>
        {nearby.fix && <StopsMap center={nearby.fix} stops={nearby.stops} onOpen={openStop} />}
        <Text aria-hidden variant="detail">
          {t('map.legend')}
        </Text>
        <Section title={t('home.nearest')}>
          <StopList stops={nearby.stops} from={nearby.fix} onOpen={openStop} />
        </Section>
      </NearbyGate>
    </Screen>
  );
}
