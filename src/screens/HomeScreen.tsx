import SearchIcon from 'lucide-react-native/icons/search';
import { memo, type ReactElement, useDeferredValue, useRef, useState } from 'react';

import { NearbyGate } from '@/components/transit/NearbyGate';
import { ResumeOffer } from '@/components/transit/ResumeOffer';
import { SavedRouteRow } from '@/components/transit/SavedRouteRow';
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

type Props = ScreenProps<'Home'>;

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

const MostUsedRoutes = memo(function MostUsedRoutes({ navigation }: Pick<Props, 'navigation'>): ReactElement {
  const saved = byUse(savedRoutes.use());
  // These lie below the nearest stops, so launch does not wait for them.
  const complete = useDeferredValue(true, false);
  return (
    <Section title={t('saved.title')}>
      {saved.length === 0 && <Text>{t('saved.none')}</Text>}
      {complete &&
        saved.map((entry) => (
          <SavedRouteRow
            key={entry.id}
            entry={entry}
            onOpen={(stop) => navigation.navigate('StopDetail', stop)}
          />
        ))}
    </Section>
  );
});

export function HomeScreen({ navigation }: Props): ReactElement {
  const heading = useRef(null);
  const nearestHeading = useRef(null);
  const nearby = useNearbyStops(CACHE_RADIUS_M, NEAREST_SHOWN);
  const openStop = useOpenStop('StopDetail');

  return (
    <Screen title={t('home.title')} headingRef={heading}>
      <ResumeOffer
        heading={heading}
        onResume={(stopId) => navigation.navigate('Guidance', { kind: 'resume', stopId })}
      />
      <SearchEntry onSearch={(query) => navigation.navigate('Search', { query })} />
      <Section title={t('home.nearest')} focusRef={nearestHeading}>
        <NearbyGate nearby={nearby} heading={nearestHeading}>
          <StopList stops={nearby.stops} from={nearby.fix} onOpen={openStop} />
        </NearbyGate>
      </Section>
      {(nearby.access ?? 'granted') === 'granted' && <MostUsedRoutes navigation={navigation} />}
    </Screen>
  );
}
