import type { BusCall, Snapshot, StopNotice } from './snapshots';
import type { Prediction, StopAlert } from '../../src/core/models/realtime';
import type { Stop } from '../../src/core/models/stop';
import type { Catalog } from '../stops/catalog';

/** A time farther off than this is a fault in the feed. */
const HORIZON_MS = 24 * 3600_000;

type RouteNames = Pick<Catalog, 'publicRouteIds'>;
type Service = Pick<Prediction, 'routeId' | 'directionId'>;

/** Those of a stop's routes that a feed means by a route and direction, either of which it may leave out. */
function routesMeant(
  stop: Stop,
  names: RouteNames,
  { feedRouteId, directionId }: StopNotice['scopes'][number],
) {
  const routeIds = feedRouteId === undefined ? stop.routeIds : names.publicRouteIds(feedRouteId);
  return stop.routes.filter(
    (route) => routeIds.includes(route.routeId) && (directionId ?? route.directionId) === route.directionId,
  );
}

function servicesOf(call: BusCall, stop: Stop, names: RouteNames): Service[] {
  const regular = routesMeant(stop, names, call);
  const { directionId } = call;
  // With no direction, a bus at a stop served both ways could be going either way.
  if (directionId !== 0 && directionId !== 1) return regular.length === 1 ? regular : [];
  if (regular.length > 0 || !call.isAdded) return regular;
  // An extra trip may pick up where the timetable never does.
  return names.publicRouteIds(call.feedRouteId).map((routeId) => ({ routeId, directionId }));
}

/** Buses that can still be boarded at these stops, soonest first. */
export function predictionsAt(
  stops: Stop[],
  feed: Snapshot<BusCall>,
  names: RouteNames,
  nowMs: number,
): Prediction[] {
  const fetchedAt = new Date(feed.timestampMs).toISOString();
  const due = stops.flatMap((stop) =>
    (feed.byStopId.get(stop.id) ?? [])
      .map((call) => ({ stop, call, atMs: call.arrivalMs < nowMs ? call.departureMs : call.arrivalMs }))
      .filter(({ atMs }) => atMs >= nowMs && atMs < nowMs + HORIZON_MS),
  );
  return due
    .sort((a, b) => a.atMs - b.atMs)
    .flatMap(({ stop, call, atMs }) =>
      servicesOf(call, stop, names).map(({ routeId, directionId }) => ({
        stopId: stop.id,
        routeId,
        directionId,
        arrivalTime: new Date(atMs).toISOString(),
        isRealtime: call.isRealtime,
        fetchedAt,
      })),
    );
}

/** Alerts in force now for buses that can be boarded at this stop. */
export function alertsAt(
  stop: Stop,
  feed: Snapshot<StopNotice>,
  names: RouteNames,
  nowMs: number,
): StopAlert[] {
  return (feed.byStopId.get(stop.id) ?? []).flatMap(({ periods, scopes, ...alert }) => {
    if (!periods.some(({ startMs, endMs }) => startMs <= nowMs && nowMs < endMs)) return [];
    const affected = new Set(scopes.flatMap((scope) => routesMeant(stop, names, scope)));
    if (affected.size === 0) return [];
    const some = affected.size < stop.routes.length ? [...affected].map((route) => route.routeId) : [];
    return [{ ...alert, stopId: stop.id, routeIds: [...new Set(some)] }];
  });
}
