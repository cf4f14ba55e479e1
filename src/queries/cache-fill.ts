import { create } from 'zustand';

import { AREA_RADIUS_M, CACHE_RADIUS_M, coarsePosition } from '@/core/search/nearest-stops';
import { type LatLon, metersBetween } from '@/core/utils/geometry';
import { asRequestError } from '@/services/backend/request';
import { savedRoutes } from '@/stores/saved-routes';
import { cachedArea, pinnedIds, refreshArea, useStopCache } from '@/stores/stop-cache';

const MAX_AGE_MS = 15 * 60_000;
const RETRY_MS = 15_000;

interface Fill {
  busy: boolean;
  atMs: number;
  failure: string | null;
  /** The stops that it asked for by id. */
  pinned: string[];
}

/** The latest attempt to fill the cache. */
export const useCacheFill = create<Fill>(() => ({ busy: false, atMs: -Infinity, failure: null, pinned: [] }));

/** Whether the cache was filled for somewhere else, so that the nearest stops may be missing from it. */
export const isBeyondCache = (here: LatLon, area: LatLon | null): boolean =>
  !area || metersBetween(here, area) > CACHE_RADIUS_M;

function isDue(here: LatLon, retryNow: boolean): boolean {
  const fill = useCacheFill.getState();
  const area = cachedArea.get();
  if (fill.busy) return false;
  if (fill.failure) return retryNow || performance.now() - fill.atMs > RETRY_MS;
  if (!area || fill.atMs === -Infinity) return true;

  const center = coarsePosition(here);
  const sameCell = area.lat === center.lat && area.lon === center.lon;
  const moved = !sameCell && metersBetween(here, area) > AREA_RADIUS_M - CACHE_RADIUS_M;
  const aged = Math.abs(Date.now() - area.filledAtMs) > MAX_AGE_MS;
  const { stops } = useStopCache.getState();
  const lacking = savedRoutes
    .get()
    .some(({ stopId, deleted }) => !deleted && !stops.has(stopId) && !fill.pinned.includes(stopId));
  return moved || aged || lacking;
}

/**
 * Fills the cache at launch, and again once the rider has moved, it has aged, or a backup has brought
 * a saved stop that it lacks. Cheap to call on every fix.
 */
export async function fillStopCache(here: LatLon, { retryNow = false } = {}): Promise<void> {
  if (!isDue(here, retryNow)) return;
  useCacheFill.setState({ busy: true });
  const pinned = pinnedIds();
  const failure = await refreshArea(coarsePosition(here), pinned).then(
    () => null,
    (error) => asRequestError(error).message,
  );
  useCacheFill.setState({ busy: false, atMs: performance.now(), failure, pinned });
}
