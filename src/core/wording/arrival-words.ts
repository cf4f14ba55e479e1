import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { isOutOfDate, isUpcoming, nextBuses, type UpcomingBus } from '../arrivals';
import type { StopPredictions } from '../models/realtime';
import type { Stop, StopRoute } from '../models/stop';
import { joinPhrases, joinSentences, type Translate } from './sentences';
import { routeAndDirection, routeWay, routeWords, towardWords } from './stop-words';

/** How the latest attempt to refresh went. */
export type RefreshOutcome = 'waiting' | 'fresh' | 'offline' | 'feedDown';

export type NamedBus = Pick<UpcomingBus, 'route' | 'destination' | 'waitMs' | 'isRealtime' | 'isDelayed'>;

/** Rounds down, so that a rider never thinks they have more time than they do. */
export function waitWords(t: Translate, bus: NamedBus): string {
  const count = millisecondsToMinutes(bus.waitMs);
  const wait = count < 1 ? t('arrivals.arriving') : t('arrivals.minutes', { count });
  if (bus.isDelayed) return count < 1 ? t('arrivals.stalled') : t('arrivals.delayed', { wait });
  return bus.isRealtime ? wait : t('arrivals.scheduled', { wait });
}

/** "71 to Harvard, 4 minutes", or "71 inbound, arriving" */
export function busWords(t: Translate, bus: NamedBus): string {
  const { route, destination } = bus;
  const name = destination ? routeWords(t, { ...route, destination }) : routeWay(route);
  return joinPhrases([name, waitWords(t, bus).toLowerCase()]);
}

/** Where the buses do not all go to one place, each says where it goes. */
function laterWords(t: Translate, [next, ...later]: UpcomingBus[]): string {
  if (later.every((bus) => bus.destination === next?.destination))
    return later.map((bus) => waitWords(t, bus)).join(', ');
  return later
    .map((bus) => joinPhrases([waitWords(t, bus), towardWords(t, bus.destination, bus.route.directionName)]))
    .join('; ');
}

export interface RouteTimes {
  /** Where the next bus goes; with none due, where the route usually does. */
  destination: string;
  /** "4 minutes", or why there is no time. */
  first: string;
  /** "Then 12 minutes, 20 minutes." */
  later: string;
  /** Any doubt about the times, and any odd hours that the route keeps. */
  note: string;
  hasBuses: boolean;
}

export function routeTimes(
  t: Translate,
  route: StopRoute,
  known: StopPredictions | undefined,
  outcome: RefreshOutcome,
  nowMs: number,
): RouteTimes {
  const buses = nextBuses(known, route, nowMs);
  const isRecent = known !== undefined && !isOutOfDate(known.asOfMs, nowMs);
  const [next] = buses;
  // Only a fresh answer can show that nothing is coming.
  const none = outcome === 'fresh' && isRecent ? 'noneDue' : outcome === 'waiting' ? 'checking' : 'noTimes';
  return {
    destination: (next ?? route).destination,
    first: next ? waitWords(t, next) : t(`arrivals.${none}`),
    later: buses.length > 1 ? t('arrivals.then', { waits: laterWords(t, buses) }) : '',
    note: joinSentences([
      next && !isRecent && t('arrivals.outOfDate'),
      route.limitedHours && t('arrivals.limitedHours', { hours: route.limitedHours }),
    ]),
    hasBuses: next !== undefined,
  };
}

/** What a row says of one route at one stop. */
export interface RouteArrivals {
  stop: Stop;
  route: StopRoute;
  /** Any closure, move or detour there. */
  lead: string;
  /** Null where the stop is closed, whatever the feed predicts. */
  times: RouteTimes | null;
}

/** "Route 70 inbound, 4 minutes. To University Park. Then 12 minutes." */
export function arrivalsWords(t: Translate, { lead, route, times }: RouteArrivals): string {
  const { destination } = times ?? route;
  return joinSentences([
    lead,
    `${joinPhrases([routeAndDirection(t, route), times?.first])}.`,
    destination && t('arrivals.to', { destination }),
    times?.later,
    times?.note,
  ]);
}

/** What to say above the times when they are not live, or null when they are. */
export function arrivalsCaveat(
  t: Translate,
  known: (StopPredictions | undefined)[],
  outcome: RefreshOutcome,
  nowMs: number,
): string | null {
  const failed = outcome === 'offline' || outcome === 'feedDown';
  // An empty answer that has just come is news too, and as old as its feed.
  const shown = known.flatMap((stop) =>
    stop && (outcome === 'fresh' || stop.predictions.some((bus) => isUpcoming(bus, nowMs))) ? [stop] : [],
  );
  if (!shown.length) return failed ? t('arrivals.unavailable') : null;
  const asOfMs = Math.min(...shown.map((stop) => stop.asOfMs));
  if (!failed && !isOutOfDate(asOfMs, nowMs)) return null;
  const count = millisecondsToMinutes(nowMs - asOfMs);
  const age = count < 1 ? t('arrivals.ageUnderMinute') : t('arrivals.age', { count });
  return t(failed ? `arrivals.cached.${outcome}` : 'arrivals.cached.old', { age });
}
