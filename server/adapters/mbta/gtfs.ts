import { getOrCreate } from '../../../src/core/utils/collections';
import { spokenName } from '../../../src/core/wording/spoken-names';
import type { BusNetwork, NetworkStop, TripGroup } from '../../stops/network';
import type { FeedTables } from './feed-tables';
import { readServices, serviceDay } from './gtfs-calendar';
import { groupTrips, type Pattern } from './gtfs-patterns';
import { readRouteTable } from './gtfs-routes';
import { readPaths } from './gtfs-shapes';
import { readStopTimes } from './gtfs-stop-times';
import { readStopTable } from './gtfs-stops';
import { readTripTable, type Trip } from './gtfs-trips';
import { tripsInSeason } from './season';
import { routesByStop } from './stop-routes';
import { busHeadings, streetSideWords } from './street-side';

const idsIn = (trips: Trip[], field: 'serviceId' | 'shapeId'): Set<string> =>
  new Set(trips.map((trip) => trip[field]).filter((id) => id !== ''));

function publicRouteIds(patterns: Pattern[]): Map<string, string[]> {
  const byRoute = new Map<string, string[]>();
  for (const { route, publicRoutes } of patterns) {
    const ids = [...(byRoute.get(route.id) ?? []), ...publicRoutes.map(({ id }) => id)];
    byRoute.set(route.id, [...new Set(ids)]);
  }
  return byRoute;
}

function tripGroups(trips: Trip[]): TripGroup[] {
  const groups = new Map<string, TripGroup>();
  for (const { id, route, directionId, headsign } of trips) {
    getOrCreate(groups, JSON.stringify([route.id, directionId, headsign]), () => ({
      trip: { routeId: route.id, directionId, destination: spokenName(headsign) },
      ids: [],
    })).ids.push(id);
  }
  return [...groups.values()];
}

/** Reads the MBTA's GTFS down to the bus stops where a rider can board in the season of `nowMs`. */
export async function readBusNetwork(tables: FeedTables, nowMs: number): Promise<BusNetwork> {
  const allTrips = await readTripTable(tables, await readRouteTable(tables));
  const busTrips = [...allTrips.values()].flatMap((trip) => (trip?.publicRoutes.length ? trip : []));
  const services = await readServices(tables, idsIn(busTrips, 'serviceId'));
  const trips = tripsInSeason(busTrips, services, serviceDay(nowMs));
  const { stopTimesOf, stopIds } = await readStopTimes(tables, allTrips, trips);
  const { stops: places, stations } = await readStopTable(tables, stopIds);
  const patterns = groupTrips(trips, stopTimesOf, places);
  const headings = busHeadings(patterns, await readPaths(tables, idsIn(patterns, 'shapeId')));

  const stops = [...routesByStop(patterns)].map(([place, routes]): NetworkStop => {
    const { onStreet, ...facts } = place;
    const busHeadingDeg = onStreet ? (headings.get(place) ?? null) : null;
    const streetSide =
      busHeadingDeg === null || place.inRoadway ? '' : streetSideWords(place.street, busHeadingDeg);
    return { ...facts, routes, busHeadingDeg, streetSide };
  });
  if (stops.length === 0) throw new Error('it has no bus stops that can be boarded');
  return { stops, stations, publicRouteIds: publicRouteIds(patterns), tripGroups: tripGroups(busTrips) };
}
