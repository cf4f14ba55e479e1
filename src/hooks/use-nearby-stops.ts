import { useMemo, useState } from 'react';

import type { Fix } from '@/core/models/position';
import { stopsAround } from '@/core/search/nearest-stops';
import { metersBetween } from '@/core/utils/geometry';
import type { CachedStop } from '@/services/storage/stop-files';
import { listedStops, useStopCache } from '@/stores/stop-cache';

import { type RiderPosition, useRiderPosition } from './use-rider-position';

/** Past this, the old list is of no use and is replaced unasked. */
const FAR_MOVE_M = 150;
const SHORT_MOVE_M = 30;
const POOR_ACCURACY_M = 50;

export interface NearbyStops extends RiderPosition {
  radiusM: number;
  stops: CachedStop[];
  /** Offered once the rider has moved enough to change the order. */
  reorder: (() => void) | null;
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
    () => (anchor ? listedStops(stopsAround([...cached.values()], anchor, radiusM), limit) : []),
    [cached, anchor, radiusM, limit],
  );
  return { access, fix, radiusM, stops, reorder: movedM > SHORT_MOVE_M ? () => setAnchor(fix) : null };
}
