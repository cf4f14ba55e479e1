import {
  isSameRoute,
  type Prediction,
  type RouteDirection,
  routeKey,
  type StopPredictions,
} from './models/realtime';
import { routeAtStopKey } from './models/saved-route';
import type { StopRoute } from './models/stop';
import { AREA_RADIUS_M, CACHE_RADIUS_M } from './search/nearest-stops';
import { addTo } from './utils/collections';

export const ARRIVALS_RADIUS_M = 400;
/** Measured from a grid square's centre, so that it covers a rider anywhere in the square. */
export const ARRIVALS_AREA_RADIUS_M = ARRIVALS_RADIUS_M + AREA_RADIUS_M - CACHE_RADIUS_M;

const SHOWN_PER_ROUTE = 3;
/** More than are shown, so that a stored list outlasts its first buses. */
const KEPT_PER_ROUTE = 6;
const FRESH_MS = 2 * 60_000;
/** A bus stays "Arriving" this long past its time, which is one refresh. */
const LINGER_MS = 30_000;

export interface UpcomingBus extends Prediction {
  route: StopRoute;
  waitMs: number;
}

export const isOutOfDate = (asOfMs: number, nowMs: number): boolean => nowMs - asOfMs > FRESH_MS;

const waitMs = (bus: Prediction, nowMs: number): number => Date.parse(bus.arrivalTime) - nowMs;

export const isUpcoming = (bus: Prediction, nowMs: number): boolean => waitMs(bus, nowMs) > -LINGER_MS;

/** Shortens a soonest-first list route by route, so that a hub's frequent buses cannot crowd out a rare one. */
export function soonestOfEachRoute(buses: Prediction[]): Prediction[] {
  const counts = new Map<string, number>();
  return buses.filter((bus) => {
    const key = routeAtStopKey(bus);
    const earlier = counts.get(key) ?? 0;
    counts.set(key, earlier + 1);
    return earlier < KEPT_PER_ROUTE;
  });
}

export const nextBuses = (
  known: StopPredictions | undefined,
  route: StopRoute,
  nowMs: number,
): UpcomingBus[] =>
  (known?.predictions ?? [])
    .filter((bus) => isSameRoute(bus, route) && isUpcoming(bus, nowMs))
    .map((bus) => ({ ...bus, route, waitMs: waitMs(bus, nowMs) }))
    .sort((a, b) => a.waitMs - b.waitMs)
    .slice(0, SHOWN_PER_ROUTE);

/** The routes that only an extra or rerouted bus brings to a stop. */
export function addedRoutes(known: StopPredictions | undefined): StopRoute[] {
  const routes = (known?.predictions ?? []).flatMap(({ routeId, directionId, addedRoute }) =>
    addedRoute ? { routeId, directionId, ...addedRoute, destination: '', order: 0 } : [],
  );
  return [...new Map(routes.map((route) => [routeKey(route), route])).values()];
}

/** One place to board a route in one direction. */
interface Boarding {
  route: RouteDirection;
  isClosed: boolean;
  isSaved: boolean;
  hasBuses: boolean;
}

const bestFirst = (a: Boarding, b: Boarding): number =>
  Number(a.isClosed) - Number(b.isClosed) ||
  Number(b.hasBuses) - Number(a.hasBuses) ||
  Number(b.isSaved) - Number(a.isSaved);

/**
 * Where to board each route and direction that has buses due, grouped by route: at the saved stop, or else
 * the first open one in `boardings`. One whose stops are all closed is listed too, to say so.
 */
export function bestBoardings<B extends Boarding>(boardings: B[]): B[][] {
  const byDirection = new Map<string, B[]>();
  for (const each of boardings) addTo(byDirection, routeKey(each.route), each);
  const byRoute = new Map<string, B[]>();
  for (const choices of byDirection.values()) {
    const best = choices.sort(bestFirst)[0]!;
    if (best.isClosed || choices.some(({ hasBuses }) => hasBuses)) addTo(byRoute, best.route.routeId, best);
  }
  return [...byRoute.values()];
}
