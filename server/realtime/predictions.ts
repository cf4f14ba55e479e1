import type { Prediction, RouteDirection } from '../../src/core/models/realtime';
import type { Stop, StopRoute } from '../../src/core/models/stop';
import type { Catalog } from '../stops/catalog';
import type { Departure, DeparturesSnapshot } from './snapshots';

/** A time farther off than this is a fault in the feed. */
const HORIZON_MS = 24 * 3600_000;

type BoardedRoute = RouteDirection & Partial<StopRoute> & Pick<Prediction, 'addedRoute'>;

/** The routes that riders know a departure by. */
function routesOf(departure: Departure, stop: Stop, catalog: Catalog): BoardedRoute[] {
  const trip = catalog.network.trips.get(departure.tripId);
  const { directionId = trip?.directionId, feedRouteId = trip?.routeId ?? '' } = departure;
  const routeIds = catalog.publicRouteIds(feedRouteId);
  const regular = stop.routes.filter(
    (route) => routeIds.includes(route.routeId) && (directionId ?? route.directionId) === route.directionId,
  );
  // With no direction, a bus at a stop served both ways could be going either way.
  if (directionId !== 0 && directionId !== 1) return regular.length === 1 ? regular : [];
  if (regular.length > 0 || !departure.isOffTimetable) return regular;
  return routeIds.map((routeId) => ({
    routeId,
    directionId,
    addedRoute: catalog.routeNames({ routeId, directionId }),
  }));
}

/** The trip's own destination, or else the route's if it has only one. */
function destinationOf(departure: Departure, route: BoardedRoute, catalog: Catalog): string {
  const trip = departure.isOffTimetable ? undefined : catalog.network.trips.get(departure.tripId);
  return trip?.destination || (route.destinationVaries ? '' : (route.destination ?? ''));
}

/** Buses that can still be boarded at these stops, soonest first. */
export function predictionsAt(
  stops: Stop[],
  feed: DeparturesSnapshot,
  catalog: Catalog,
  nowMs: number,
): Prediction[] {
  const fetchedAt = new Date(feed.timestampMs).toISOString();
  const due = stops.flatMap((stop) =>
    (feed.byStopId.get(stop.id) ?? [])
      .map((bus) => ({ stop, bus, atMs: bus.arrivalMs < nowMs ? bus.departureMs : bus.arrivalMs }))
      .filter(({ atMs }) => atMs >= nowMs && atMs < nowMs + HORIZON_MS),
  );
  return due
    .sort((a, b) => a.atMs - b.atMs)
    .flatMap(({ stop, bus, atMs }) =>
      routesOf(bus, stop, catalog).map((route) => ({
        stopId: stop.id,
        routeId: route.routeId,
        directionId: route.directionId,
        ...(route.addedRoute && { addedRoute: route.addedRoute }),
        destination: destinationOf(bus, route, catalog),
        arrivalTime: new Date(atMs).toISOString(),
        isRealtime: bus.isRealtime,
        isDelayed: bus.isDelayed,
        fetchedAt,
      })),
    );
}
