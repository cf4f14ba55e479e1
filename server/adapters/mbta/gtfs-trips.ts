import { requireWhole, type TableReader } from './feed-tables';
import type { BusRoute, RouteTable } from './gtfs-routes';
import { getOrCreate } from '../../../src/core/utils/collections';
import { detached, numberIn } from '../../files/table';

/** Trips that are alike in all of this share one object. */
export interface BusTrip {
  route: BusRoute;
  /** The routes that riders know it by: its own, unless that is hidden. */
  publicRoutes: BusRoute[];
  directionId: 0 | 1;
  headsign: string;
  shapeId: string;
  /** The MBTA's grade of the trip's pattern, from 1 (typical) to 4 (a diversion). */
  typicality: number;
}

/** Every trip by id. `bus` is null for one that is not a regular bus. `calls` comes from stop_times.txt. */
export type TripTable = Map<string, { bus: BusTrip | null; calls: number[] | null }>;

function sharing(): (trip: BusTrip) => BusTrip {
  const known = new Map<string, BusTrip>();
  return (trip) => {
    const { route, publicRoutes, directionId, headsign, shapeId, typicality } = trip;
    const routeIds = [route, ...publicRoutes].map(({ id }) => id);
    return getOrCreate(known, JSON.stringify([routeIds, directionId, headsign, shapeId, typicality]), () => ({
      ...trip,
      headsign: detached(headsign),
      shapeId: detached(shapeId),
    }));
  };
}

export async function readTripTable(read: TableReader, routes: RouteTable): Promise<TripTable> {
  const grades = new Map<string, number>();
  await read(
    'route_patterns.txt',
    { required: ['route_pattern_id'], optional: ['route_pattern_typicality'] },
    (row) => grades.set(row.route_pattern_id, Number(row.route_pattern_typicality)),
  );

  const trips: TripTable = new Map();
  const share = sharing();
  let routeless = 0;
  await read(
    'trips.txt',
    {
      required: ['route_id', 'trip_id'],
      optional: ['direction_id', 'trip_headsign', 'shape_id', 'route_pattern_id'],
    },
    (row) => {
      const route = routes.get(row.route_id);
      if (route === undefined) routeless++;
      const bus =
        route &&
        share({
          route,
          publicRoutes: route.hidden ? [] : [route],
          directionId: numberIn(row, 'direction_id', 0, 1) === 1 ? 1 : 0,
          headsign: row.trip_headsign,
          shapeId: row.shape_id,
          typicality: grades.get(row.route_pattern_id) || 1,
        });
      trips.set(detached(row.trip_id), { bus: bus ?? null, calls: null });
    },
  );
  requireWhole('routes.txt', "trips' routes", routeless, trips.size);

  await read('multi_route_trips.txt', { required: ['added_route_id', 'trip_id'] }, (row) => {
    const [trip, route] = [trips.get(row.trip_id), routes.get(row.added_route_id)];
    if (!trip?.bus?.route.hidden || !route || route.hidden) return;
    trip.bus = share({ ...trip.bus, publicRoutes: [...trip.bus.publicRoutes, route] });
  });
  return trips;
}
