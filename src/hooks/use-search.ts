import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { LIMITS } from '@/core/models/limits';
import type { Stop } from '@/core/models/stop';
import { createStopFinder } from '@/core/search/stop-finder';
import type { LatLon } from '@/core/utils/geometry';
import { queryClient } from '@/queries/client';
import { searchQuery } from '@/queries/search';
import { asRequestError, type RequestError } from '@/services/backend/request';
import { usePosition } from '@/stores/position';
import { listedStops, useStopCache } from '@/stores/stop-cache';

const TYPING_PAUSE_MS = 250;
/** On a connection that hangs, the cache answers long before the request gives up. */
const SLOW_AFTER_MS = 1500;

interface Asked {
  query: string;
  /** Where the rider stood on asking, so that rows hold their order as they walk. */
  here: LatLon | null;
  slow: boolean;
}

export interface SearchResult {
  query: string;
  /** Only those stored on this phone, while `waiting` or after a `failure`. */
  stops: Stop[];
  waiting: boolean;
  failure: RequestError | null;
}

/** The latest result, which lags behind `typed`. Null while there is nothing to show. */
export function useSearch(typed: string): SearchResult | null {
  const text = typed.trim().length <= LIMITS.searchTextMax ? typed.trim() : '';
  const [{ query, here, slow }, setAsked] = useState<Asked>({ query: '', here: null, slow: false });

  useEffect(() => {
    const asked = { query: text, here: usePosition.getState().fix };
    const timers = [
      setTimeout(() => setAsked({ ...asked, slow: false }), TYPING_PAUSE_MS),
      setTimeout(() => setAsked({ ...asked, slow: true }), SLOW_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [text]);

  // Unlike `useScreenQuery`, this keeps the answer while a stop is open, so Back returns to the same rows.
  const { data, error } = useQuery({ ...searchQuery(query, here), enabled: query !== '' }, queryClient);
  const fallback = useStopCache((cache) => (!data && (slow || error) ? cache.stops : null));

  const result = useMemo(() => {
    if (data) return { query, stops: data, waiting: false, failure: null };
    if (!query || !fallback) return null;
    const stops = createStopFinder(listedStops(fallback))(query, here);
    return { query, stops, waiting: !error, failure: error && asRequestError(error) };
  }, [query, here, data, fallback, error]);
  return text ? result : null;
}
