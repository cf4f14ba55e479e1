import { queryOptions } from '@tanstack/react-query';

import { addedRoutes, isOutOfDate, nextBuses, type UpcomingBus } from '@/core/arrivals';
import type { Stop, StopRoute } from '@/core/models/stop';
import { coarsePosition } from '@/core/search/nearest-stops';
import type { LatLon } from '@/core/utils/geometry';
import { isClosedFor } from '@/core/wording/alert-words';
import { api } from '@/services/backend/api';
import { serverNow } from '@/services/backend/server-clock';
import { keepPredictions, predictions } from '@/stores/predictions';

import { currentWarnings } from './alerts';

/**
 * Fetches these stops' buses into the `predictions` store. A list of the stops `around` the rider would give
 * away where they stand, so those are asked for by grid square.
 */
export function predictionsQuery(stopIds: string[], around?: LatLon) {
  const ids = [...new Set(stopIds)].sort();
  const square = around && coarsePosition(around);
  return queryOptions({
    queryKey: ['predictions', ids, square],
    async queryFn({ signal }): Promise<null> {
      const answer = square ? api.predictionsAround(square, signal) : api.predictionsAt(ids, signal);
      keepPredictions(ids, await answer);
      return null;
    },
    // A query with no data forgets its error each time it tries again.
    initialData: null,
    enabled: ids.length > 0,
    refetchInterval: 30_000,
  });
}

/** A stop's routes, then those that an extra or rerouted bus brings to it while it is open. */
export function routesNow(stop: Stop): StopRoute[] {
  const added = addedRoutes(predictions.get()[stop.id]);
  const warnings = currentWarnings({ ...stop, routes: [...stop.routes, ...added] });
  const isOpen = (route: StopRoute): boolean => !isClosedFor(route, warnings);
  return stop.routes.some(isOpen) ? [...stop.routes, ...added.filter(isOpen)] : stop.routes;
}

/** The buses that can be boarded at a stop, soonest first, from the last answer. */
export function upcomingBuses(stop: Stop): { buses: UpcomingBus[]; outOfDate: boolean } {
  const [known, warnings, nowMs] = [predictions.get()[stop.id], currentWarnings(stop), serverNow()];
  const buses = routesNow(stop)
    .filter((route) => !isClosedFor(route, warnings))
    .flatMap((route) => nextBuses(known, route, nowMs))
    .sort((a, b) => a.waitMs - b.waitMs);
  return { buses, outOfDate: !known || isOutOfDate(known.asOfMs, nowMs) };
}
