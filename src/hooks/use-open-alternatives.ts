import { isSameRoute } from '@/core/models/realtime';
import type { Stop } from '@/core/models/stop';
import { stopsAround } from '@/core/search/nearest-stops';
import { isClosedFor, warningsFor } from '@/core/wording/alert-words';
import { stopsNearQuery, WALKABLE_M } from '@/queries/stops';
import { listedStops, useStopCache } from '@/stores/stop-cache';

import { useScreenQuery } from './use-screen-query';
import { useWarningsAt } from './use-warnings';

/** For each route and direction that is closed at a stop, the nearest stops where no alert touches it. */
export function useOpenAlternatives(closed: Stop): { stops: Stop[]; isLoading: boolean } {
  const warningsAt = useWarningsAt();
  const cached = useStopCache((cache) => cache.stops);
  // A stop found by search may lie beyond the stored area.
  const { data, isLoading } = useScreenQuery(stopsNearQuery(closed));
  const near = stopsAround(data ?? listedStops(cached), closed, WALKABLE_M);
  const routes = closed.routes.filter((route) => isClosedFor(route, warningsAt(closed)));
  const offered = routes.flatMap((route) =>
    near
      .filter((stop) => stop.routes.some((other) => isSameRoute(other, route)))
      .filter((stop) => warningsFor(route, warningsAt(stop)).length === 0)
      .slice(0, routes.length === 1 ? 2 : 1),
  );
  return { stops: near.filter((stop) => offered.includes(stop)), isLoading };
}
