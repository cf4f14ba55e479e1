import { numberIn } from '../../files/table';
import type { FeedTables } from './feed-tables';
import type { BusRoute, RouteTable } from './gtfs-routes';

/** What the MBTA says of a trip's pattern. */
interface PatternNotes {
  /** From 1 (typical) to 4 (a diversion). */
  typicality: number;
  /** Such as "Late nights only"; empty when it runs all week. */
  hours: string;
}

export interface Trip {
  id: string;
  serviceId: string;
  route: BusRoute;
  /** The routes that riders know it by: its own, unless that is hidden. */
  publicRoutes: BusRoute[];
  directionId: 0 | 1;
  headsign: string;
  shapeId: string;
  notes: PatternNotes;
}

/** Every trip by id; null for one that is not a regular bus. */
export type TripTable = Map<string, Trip | null>;

const NO_NOTES: PatternNotes = { typicality: 1, hours: '' };

export async function readTripTable({ read, expect }: FeedTables, routes: RouteTable): Promise<TripTable> {
  const notes = new Map<string, PatternNotes>();
  await read(
    'route_patterns.txt',
    { required: ['route_pattern_id'], optional: ['route_pattern_typicality', 'route_pattern_time_desc'] },
    ({ route_pattern_id: id, route_pattern_typicality: typicality, route_pattern_time_desc: hours }) => {
      if (id !== '') notes.set(id, { typicality: Number(typicality) || 1, hours });
    },
  );

  const trips: TripTable = new Map();
  const routeIds = new Set<string>();
  await read(
    'trips.txt',
    {
      required: ['route_id', 'trip_id'],
      optional: ['service_id', 'direction_id', 'trip_headsign', 'shape_id', 'route_pattern_id'],
    },
    (row, validate) => {
      routeIds.add(row.route_id);
      const route = routes.get(row.route_id);
      if (!route) return void trips.set(row.trip_id, null);
      validate();
      const directionId = row.direction_id !== '' && numberIn(row, 'direction_id', 0, 1) === 1 ? 1 : 0;
      trips.set(row.trip_id, {
        id: row.trip_id,
        serviceId: row.service_id,
        route,
        publicRoutes: route.hidden ? [] : [route],
        directionId,
        headsign: row.trip_headsign,
        shapeId: row.shape_id,
        notes: notes.get(row.route_pattern_id) ?? NO_NOTES,
      });
    },
  );
  expect('routes.txt', routeIds, routes);

  await read('multi_route_trips.txt', { required: ['added_route_id', 'trip_id'] }, (row) => {
    const [trip, route] = [trips.get(row.trip_id), routes.get(row.added_route_id)];
    if (trip?.route.hidden && route && !route.hidden) trip.publicRoutes.push(route);
  });
  return trips;
}
