import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactElement, useRef, useState } from 'react';

import { MostUsedRoutes } from '@/components/transit/MostUsedRoutes';
import { NearbyGate } from '@/components/transit/NearbyGate';
import { ResumeOffer } from '@/components/transit/ResumeOffer';
import { StopList } from '@/components/transit/StopList';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { byUse } from '@/core/saved-routes';
import { CACHE_RADIUS_M } from '@/core/search/nearest-stops';
import { useNearbyStops } from '@/hooks/use-nearby-stops';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';
import { savedRoutes } from '@/stores/saved-routes';

import { useOpenStop } from './use-open-stop';

const NEAREST_SHOWN = 10;

function SearchEntry({ onSearch }: { onSearch(query: string): void }): ReactElement {
  const [query, setQuery] = useState('');
  const search = (): void => onSearch(query);
  return (
    <>
      <Field label={t('search.field')} kind="search" value={query} onChange={setQuery} onSubmit={search} />
      {/* Only with text, so that the nearest stop stays few swipes away. */}
      {query !== '' && (
        <Button label={t('search.title')} icon={SearchIcon} variant="primary" onPress={search} />
      )}
    </>
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const heading = useRef(null);
  const nearestHeading = useRef(null);
  const nearby = useNearbyStops(CACHE_RADIUS_M, NEAREST_SHOWN);
  const openStop = useOpenStop('StopDetail');
  const saved = byUse(savedRoutes.use());
  // Without location, Home offers search only.
  const hasLocation = (nearby.access ?? 'granted') === 'granted';

  return (
    <Screen title={t('home.title')} headingRef={heading}>
      <ResumeOffer heading={heading} onResumed={() => navigation.navigate('Guidance', { resumed: true })} />
      {hasLocation && saved.length > 0 && (
        <MostUsedRoutes
          entries={saved}
          from={nearby.fix}
          onOpen={(stop) => navigation.navigate('StopDetail', stop)}
        />
      )}
      <SearchEntry onSearch={(query) => navigation.navigate('Search', { query })} />
      <Section title={t('home.nearest')} focusRef={nearestHeading}>
        <NearbyGate nearby={nearby} heading={nearestHeading}>
          <StopList stops={nearby.stops} from={nearby.fix} onOpen={openStop} />
        </NearbyGate>
      </Section>
      {hasLocation && saved.length === 0 && (
        <Section title={t('saved.title')}>
          <Text>{t('saved.none')}</Text>
        </Section>
      )}
    </Screen>
  );
}
