import { alertsAt, hasEnded } from '../../src/core/alerts';
import type { AlertScope, BusAlert, StopAlert } from '../../src/core/models/realtime';
import type { Stop } from '../../src/core/models/stop';
import type { Catalog } from '../stops/catalog';
import type { AlertsSnapshot } from './snapshots';

/** A scope under the routes that riders know. */
function publicScopes(scope: AlertScope, { effect }: BusAlert, catalog: Catalog): AlertScope[] {
  if (scope.routeId === undefined) return [scope];
  // Suspending a route does not suspend the others that its trips are also listed under.
  const isSuspension = effect === 'closed' && scope.stopId === undefined;
  return catalog
    .publicRouteIds(scope.routeId)
    .filter((routeId) => !isSuspension || routeId === scope.routeId)
    .map((routeId) => ({ ...scope, routeId }));
}

/** Every current and coming alert for the buses that riders can board. */
export const busAlerts = (feed: AlertsSnapshot, catalog: Catalog, nowMs: number): BusAlert[] =>
  feed.alerts
    .map((alert) => ({
      ...alert,
      periods: alert.periods.filter((period) => !hasEnded(period, nowMs)),
      scopes: alert.scopes.flatMap((scope) => publicScopes(scope, alert, catalog)),
    }))
    .filter(({ periods, scopes }) => periods.length > 0 && scopes.length > 0);

/** Leaves out notices, since each `effect` here is read as a claim about the stop itself. */
export const stopAlerts = (stop: Stop, alerts: BusAlert[], nowMs: number): StopAlert[] =>
  alertsAt(stop, alerts, nowMs)
    .filter(({ kind }) => kind !== 'notice')
    .map(({ alert: { id, effect, text }, routes }) => {
      const some = routes.length < stop.routes.length ? routes.map((route) => route.routeId) : [];
      return { id, stopId: stop.id, effect, routeIds: [...new Set(some)], text };
    });
