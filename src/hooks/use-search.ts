import { useEffect, useMemo, useState } from 'react';

import { LIMITS } from '@/core/models/limits';
import type { Stop } from '@/core/models/stop';
import { createStopFinder } from '@/core/search/stop-finder';
import { api } from '@/services/backend/api';
import { useOnline } from '@/stores/connection';
import { listedStops, useStopCache } from '@/stores/stop-cache';

const TYPING_PAUSE_MS = 250;
/** On a connection that hangs, the cache answers long before the request gives up. */
const PATIENCE_MS = 1500;

export interface SearchResult {
  query: string;
  stops: Stop[];
  /** Whether only the stops on this phone were searched. */
  fromCache: boolean;
}

/** The latest result, which lags behind `typed`. Null until there is something to search for. */
export function useSearch(typed: string): SearchResult | null {
  const query = typed.trim();
  const online = useOnline();
  const cached = useStopCache((cache) => cache.stops);
  const [answer, setAnswer] = useState<{ query: string; stops: Stop[] | null } | null>(null);
  const searchable = query.length > 0 && query.length <= LIMITS.searchTextMax;

  useEffect(() => {
    if (!searchable) return;
    let current = true;
    const settle = (stops: Stop[] | null): void => {
      clearTimeout(patience);
      if (current) setAnswer({ query, stops });
    };
    const patience = setTimeout(() => settle(null), online ? PATIENCE_MS : TYPING_PAUSE_MS);
    const pause = setTimeout(() => api.search(query).then(settle, () => settle(null)), TYPING_PAUSE_MS);
    return () => {
      current = false;
      clearTimeout(pause);
      clearTimeout(patience);
    };
  }, [query, searchable, online]);

  const needsCache = answer?.stops === null;
  const findCached = useMemo(() => needsCache && createStopFinder(listedStops(cached)), [needsCache, cached]);

  return useMemo(() => {
    if (!answer || !searchable) return null;
    const stops = answer.stops ?? (findCached ? findCached(answer.query) : []);
    return { query: answer.query, stops, fromCache: answer.stops === null };
  }, [answer, searchable, findCached]);
}
