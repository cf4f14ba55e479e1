import type { AlertScope, BusAlert } from './models/realtime';
import type { Stop, StopRoute } from './models/stop';
import { addTo } from './utils/collections';

/**
 * What the feed proves. `closed`: buses do not stop. `changed`: a move or detour names the stop, perhaps as the
 * one to use instead. `notice`: a move or detour is somewhere on the route.
 */
const ALERT_KINDS = ['closed', 'changed', 'notice'] as const;

export interface AlertMatch {
  alert: BusAlert;
  kind: (typeof ALERT_KINDS)[number];
  /** Whether it names the stop or its station, and not only a route. */
  namesStop: boolean;
  routes: StopRoute[];
}

type Period = BusAlert['periods'][number];

export const hasEnded = ({ end }: Period, nowMs: number): boolean =>
  end !== undefined && Date.parse(end) <= nowMs;

const isInForce = (period: Period, nowMs: number): boolean =>
  (period.start === undefined || Date.parse(period.start) <= nowMs) && !hasEnded(period, nowMs);

const routesIn = (scopes: AlertScope[], stop: Stop): StopRoute[] =>
  stop.routes.filter((route) =>
    scopes.some(
      ({ routeId = route.routeId, directionId = route.directionId }) =>
        routeId === route.routeId && directionId === route.directionId,
    ),
  );

function match(alert: BusAlert, stop: Stop): AlertMatch {
  const onStop = alert.scopes.filter(({ stopId }) => stopId === stop.id || stopId === stop.stationId);
  const onRoute = alert.scopes.filter(({ stopId }) => stopId === undefined);
  const named = routesIn(onStop, stop);
  const namesStop = named.length > 0;
  const kind = alert.effect === 'closed' ? 'closed' : namesStop ? 'changed' : 'notice';
  const routes = kind === 'changed' ? named : routesIn([...onStop, ...onRoute], stop);
  return { alert, kind, namesStop, routes };
}

/** Joins alerts that say the same thing, as when each route has its own copy. */
export function withoutRepeats(matches: AlertMatch[]): AlertMatch[] {
  const copies = new Map<string, AlertMatch[]>();
  for (const each of matches)
    addTo(copies, `${each.alert.effect} ${each.namesStop} ${each.alert.text}`, each);
  return [...copies.values()].map((same) => ({
    ...same[0]!,
    routes: [...new Set(same.flatMap(({ routes }) => routes))],
  }));
}

/** The alerts in force for buses that can be boarded at a stop, most serious first. */
export const alertsAt = (stop: Stop, alerts: BusAlert[], nowMs: number): AlertMatch[] =>
  alerts
    .map((alert) => match(alert, stop))
    .filter(({ alert, routes }) => routes.length > 0 && alert.periods.some((each) => isInForce(each, nowMs)))
    .sort((a, b) => ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind));
