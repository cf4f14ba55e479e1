import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Prediction, StopPredictions } from './models/realtime';
import type { Stop, StopRoute } from './models/stop';
import { getOrCreate } from './utils/collections';
import { joinSentences, type Translate } from './wording/sentences';
import { routeAndDirection } from './wording/stop-words';

const SHOWN_PER_ROUTE = 3;
const MINUTE_MS = 60_000;
const FRESH_MS = 2 * MINUTE_MS;
/** A bus stays "Arriving" this long past its time, which is one refresh. */
const LINGER_MS = 30_000;

/** How the latest attempt to refresh went. */
export type RefreshOutcome = 'waiting' | 'fresh' | 'offline' | 'feedDown';

export const isOutOfDate = (asOfMs: number, nowMs: number): boolean => nowMs - asOfMs > FRESH_MS;

const isUpcoming = (prediction: Prediction, nowMs: number): boolean =>
  Date.parse(prediction.arrivalTime) > nowMs - LINGER_MS;

export function nextBuses(known: StopPredictions | undefined, route: StopRoute, nowMs: number): Prediction[] {
  return (known?.predictions ?? [])
    .filter((p) => p.routeId === route.routeId && p.directionId === route.directionId && isUpcoming(p, nowMs))
    .sort((a, b) => Date.parse(a.arrivalTime) - Date.parse(b.arrivalTime))
    .slice(0, SHOWN_PER_ROUTE);
}

/** Rounds down, so that a rider never thinks they have more time than they do. */
export function waitWords(t: Translate, prediction: Prediction, nowMs: number): string {
  const count = differenceInMinutes(prediction.arrivalTime, nowMs);
  const wait = count < 1 ? t('arrivals.arriving') : t('arrivals.minutes', { count });
  return prediction.isRealtime ? wait : t('arrivals.scheduled', { wait });
}

export interface RouteTimes {
  /** "4 minutes", or why there is no time. */
  first: string;
  /** "Then 12 minutes, 20 minutes", with any doubt about them. */
  rest: string;
  hasBuses: boolean;
  /** "Route 70 inbound, 4 minutes. To University Park. Then ..." */
  spoken: string;
}

export function routeTimes(
  t: Translate,
  route: StopRoute,
  known: StopPredictions | undefined,
  outcome: RefreshOutcome,
  nowMs: number,
): RouteTimes {
  const [next, ...later] = nextBuses(known, route, nowMs).map((bus) => waitWords(t, bus, nowMs));
  const stale = known !== undefined && isOutOfDate(known.asOfMs, nowMs);
  // Only a fresh answer can show that nothing is coming.
  const none =
    outcome === 'fresh' && known && !stale ? 'noneDue' : outcome === 'waiting' ? 'checking' : 'noTimes';
  const first = next ?? t(`arrivals.${none}`);
  const rest = joinSentences([
    later.length > 0 && t('arrivals.then', { waits: later.join(', ') }),
    next && stale && t('arrivals.outOfDate'),
  ]);
  const heading = route.destination && t('arrivals.to', { destination: route.destination });
  const spoken = joinSentences([`${routeAndDirection(t, route)}, ${first}.`, heading, rest]);
  return { first, rest, hasBuses: next !== undefined, spoken };
}

/** What to say above the times when they are not live, or null when they are. */
export function arrivalsCaveat(
  t: Translate,
  known: (StopPredictions | undefined)[],
  outcome: RefreshOutcome,
  nowMs: number,
): string | null {
  const shown = known.flatMap((stop) => (stop?.predictions.some((p) => isUpcoming(p, nowMs)) ? [stop] : []));
  const failed = outcome === 'offline' || outcome === 'feedDown';
  if (!shown.length) return failed ? t('arrivals.unavailable') : null;
  const asOfMs = Math.min(...shown.map((stop) => stop.asOfMs));
  if (!failed && !isOutOfDate(asOfMs, nowMs)) return null;
  const count = differenceInMinutes(nowMs, asOfMs);
  const age = count < 1 ? t('arrivals.ageUnderMinute') : t('arrivals.age', { count });
  return t(failed ? `arrivals.cached.${outcome}` : 'arrivals.cached.old', { age });
}

export interface RouteGroup<S> {
  routeId: string;
  routeName: string;
  calls: { stop: S; route: StopRoute }[];
}

/** Each route with the stops where it calls. Routes and stops keep the order of `stops`. */
export function groupByRoute<S extends Stop>(
  stops: S[],
  wanted: (stop: S, route: StopRoute) => boolean,
): RouteGroup<S>[] {
  const groups = new Map<string, RouteGroup<S>>();
  for (const stop of stops) {
    for (const route of stop.routes.filter((candidate) => wanted(stop, candidate))) {
      const { routeId, routeName } = route;
      getOrCreate(groups, routeId, () => ({ routeId, routeName, calls: [] })).calls.push({ stop, route });
    }
  }
  return [...groups.values()];
}
