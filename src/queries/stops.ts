import { QueryObserver, queryOptions } from '@tanstack/react-query';

import { AREA_RADIUS_M, CACHE_RADIUS_M, coarsePosition } from '@/core/search/nearest-stops';
import { type LatLon, metersBetween } from '@/core/utils/geometry';
import { api } from '@/services/backend/api';
import { asRequestError } from '@/services/backend/request';
import type { CachedStop } from '@/services/storage/stop-files';
import { usePosition } from '@/stores/position';
import { savedRoutes } from '@/stores/saved-routes';
import { cachedArea, keepOpenedStop, pinnedIds, replaceStops, useStopCache } from '@/stores/stop-cache';

import { queryClient } from './client';

const AREA_MAX_AGE_MS = 15 * 60_000;
const AREA_RETRY_MS = 15_000;

const asRemoved = (stop: CachedStop): CachedStop => ({ ...stop, clues: [], clueCount: 0, removed: true });

/** Fetches one stop and its clues into the stop cache. A 404 also marks the cached stop as removed. */
export const stopQuery = (id: string) =>
  queryOptions({
    queryKey: ['stop', id],
    async queryFn({ signal }): Promise<CachedStop> {
      try {
        const stop = await api.stop(id, signal);
        keepOpenedStop(stop);
        return stop;
      } catch (error) {
        const cached = useStopCache.getState().stops.get(id);
        if (cached && asRequestError(error).status === 404) keepOpenedStop(asRemoved(cached));
        throw error;
      }
    },
    // It must outlast any area request that began before it: see `areaQuery`.
    gcTime: 30_000,
  });

export const WALKABLE_M = 1000;

/** The stops within a walk of another stop. */
export const stopsNearQuery = ({ lat, lon }: LatLon) =>
  queryOptions({
    queryKey: ['stopsNear', lat, lon],
    queryFn: ({ signal }) => api.area({ lat, lon }, WALKABLE_M, [], signal),
  });

const hasOwnQuery = ({ id }: CachedStop): boolean =>
  Boolean(queryClient.getQueryState(stopQuery(id).queryKey));

/**
 * Fills the stop cache around the rider, and resolves to the ids that it asked for besides.
 * A stop that has a query of its own is changed only by that one, so no slow answer can undo a newer one.
 */
export const areaQuery = queryOptions({
  queryKey: ['area'],
  async queryFn({ signal }): Promise<string[]> {
    const center = coarsePosition(usePosition.getState().fix!);
    const asked = pinnedIds();
    void queryClient.refetchQueries({ queryKey: ['stop'] }, { cancelRefetch: false });
    const answer = await api.area(center, AREA_RADIUS_M, asked, signal);

    const cached = [...useStopCache.getState().stops.values()];
    const pinnedSince = pinnedIds().filter((id) => !asked.includes(id));
    const removedUnlessAnswered = cached.filter(({ id }) => asked.includes(id)).map(asRemoved);
    const untouched = cached.filter((stop) => hasOwnQuery(stop) || pinnedSince.includes(stop.id));
    void cachedArea.set(center);
    replaceStops([...removedUnlessAnswered, ...answer, ...untouched]);
    return asked;
  },
  // `keepAreaFilled` runs it, once there is a position.
  enabled: false,
  staleTime: AREA_MAX_AGE_MS,
  refetchInterval: ({ state }) => (state.error ? AREA_RETRY_MS : AREA_MAX_AGE_MS),
  refetchOnReconnect: 'always',
});

function hasLeftArea(here: LatLon): boolean {
  const area = cachedArea.get();
  if (!area) return true;
  const inAnotherCell = metersBetween(coarsePosition(here), area) > 0;
  return inAnotherCell && metersBetween(here, area) > AREA_RADIUS_M - CACHE_RADIUS_M;
}

/** Also fills the cache again when the rider moves on, or a backup brings a saved stop that it lacks. */
export function keepAreaFilled(): () => void {
  const observer = new QueryObserver(queryClient, areaQuery);

  function check(): void {
    const { fix } = usePosition.getState();
    observer.setOptions({ ...areaQuery, enabled: fix !== null });
    const { isSuccess, isFetching, data: asked } = observer.getCurrentResult();
    if (!fix || !isSuccess || isFetching) return;
    const { stops } = useStopCache.getState();
    const lacking = pinnedIds().some((id) => !stops.has(id) && !asked.includes(id));
    if (lacking || hasLeftArea(fix)) void observer.refetch();
  }

  const cleanups = [
    observer.subscribe(check),
    usePosition.subscribe(check),
    savedRoutes.use.subscribe(check),
  ];
  check();
  return () => cleanups.forEach((cleanup) => cleanup());
}
