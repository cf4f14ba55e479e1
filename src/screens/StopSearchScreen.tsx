import { type ReactElement, useMemo, useState } from 'react';

import { StopList } from '@/components/transit/StopList';
import { Callout } from '@/components/ui/Callout';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/core/models/limits';
import { isSameRoute } from '@/core/models/realtime';
import type { Stop, StopRoute } from '@/core/models/stop';
import { indexByRoute } from '@/core/search/route-lists';
import { joinSentences } from '@/core/wording/sentences';
import { routeAndDirection } from '@/core/wording/stop-words';
import { useRiderPosition } from '@/hooks/use-rider-position';
import { type SearchResult, useSearch } from '@/hooks/use-search';
import { useSpoken } from '@/hooks/use-spoken';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/route-types';

import { useOpenStop } from './use-open-stop';

/** A hub's row names only its first routes. */
function withRouteFirst(stop: Stop, wanted: StopRoute): Stop {
  const first = stop.routes.filter((route) => isSameRoute(route, wanted));
  return { ...stop, routes: [...new Set([...first, ...stop.routes])] };
}

/** A route's stops under a heading for each direction; anything else under one. */
function sectionsOf({ query, stops }: SearchResult): [title: string, stops: Stop[]][] {
  const lists = indexByRoute(stops)(query);
  if (lists.length > 0)
    return lists.map(({ route, stops: along }) => [
      routeAndDirection(t, route),
      along.map((stop) => withRouteFirst(stop, route)),
    ]);
  return stops.length > 0 ? [[t('search.results'), stops]] : [];
}

function summaryOf({ stops, waiting, failure }: SearchResult): string {
  const count = stops.length;
  if (waiting) return t('search.soFar', { count });
  const caveat =
    failure && (failure.isOffline ? t('search.cacheOnly') : t('search.failed', { cause: failure.message }));
  return joinSentences([t('search.count', { count }), caveat]);
}

export function StopSearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const [query, setQuery] = useState(route.params.query);
  const result = useSearch(query);
  const sections = useMemo(() => (result ? sectionsOf(result) : []), [result]);
  const { fix } = useRiderPosition();
  const openStop = useOpenStop('StopDetail');
  const error =
    query.trim().length > LIMITS.searchTextMax
      ? t('search.tooLong', { limit: LIMITS.searchTextMax })
      : undefined;
  const summary = result && summaryOf(result);
  useSpoken(error ?? summary, result?.query);

  return (
    <Screen title={t('search.title')}>
      <Field label={t('search.field')} kind="search" value={query} onChange={setQuery} error={error} />
      {summary && <Text>{summary}</Text>}
      {!summary && !error && <Callout>{t(query.trim() ? 'search.searching' : 'search.help')}</Callout>}
      {sections.map(([title, stops]) => (
        <Section key={title} title={title}>
          <StopList stops={stops} from={fix} withTown onOpen={openStop} />
        </Section>
      ))}
    </Screen>
  );
}
