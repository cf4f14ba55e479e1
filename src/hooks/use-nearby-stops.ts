import { useMemo, useState } from 'react';

import type { Fix } from '@/core/models/position';
import { CACHE_RADIUS_M, stopsAround } from '@/core/search/nearest-stops';
import { metersBetween } from '@/core/utils/geometry';
import { areaQuery } from '@/queries/stops';
import type { CachedStop } from '@/services/storage/stop-files';
import { cachedArea, listedStops, useStopCache } from '@/stores/stop-cache';

import { type RiderPosition, useRiderPosition } from './use-rider-position';
import { useLastFailure, useScreenQuery } from './use-screen-query';

/** Past this, the old list is of no use and is replaced unasked. */
const FAR_MOVE_M = 150;
const SHORT_MOVE_M = 30;
const POOR_ACCURACY_M = 50;

export interface NearbyStops extends RiderPosition {
  /** The position that the list was made for. */
  anchor: Fix | null;
  radiusM: number;
  stops: CachedStop[];
  /** Offered once the rider has moved enough to change the order. */
  reorder: (() => void) | null;
  /** Whether the cache was filled for somewhere else, so that the nearest stops may be missing. */
  uncovered: boolean;
  /** Why the cache could not be filled. */
  failure: string | null;
  /** Fills the cache now, and resolves to why that failed, or null. */
  retry(): Promise<string | null>;
}

const isPoor = (fix: Fix): boolean => (fix.accuracyM ?? 0) > POOR_ACCURACY_M;

/**
 * Cached stops, nearest first. The order is held while the rider moves about, because a row that shifts
 * takes screen-reader focus with it, or puts another stop under a finger that is about to tap.
 */
export function useNearbyStops(radiusM: number, limit: number): NearbyStops {
  const { access, fix } = useRiderPosition();
  const cached = useStopCache((cache) => cache.stops);
  const [anchor, setAnchor] = useState(fix);
  const movedM = fix && anchor ? metersBetween(fix, anchor) : 0;
  if (fix && (!anchor || movedM > FAR_MOVE_M || (isPoor(anchor) && !isPoor(fix)))) setAnchor(fix);

  const stops = useMemo(
    () => (anchor ? stopsAround(listedStops(cached), anchor, radiusM).slice(0, limit) : []),
    [cached, anchor, radiusM, limit],
  );

  const area = cachedArea.use();
  const fill = useScreenQuery(areaQuery);
  const failure = useLastFailure(fill);

  return {
    access,
    fix,
    anchor,
    radiusM,
    stops,
    reorder: movedM > SHORT_MOVE_M ? () => setAnchor(fix) : null,
    uncovered: !fix || !area || metersBetween(fix, area) > CACHE_RADIUS_M,
    failure: failure?.message ?? null,
    retry: async () => (await fill.refetch()).error?.message ?? null,
  };
}
