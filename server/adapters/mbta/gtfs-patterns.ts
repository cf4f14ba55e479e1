import { getOrCreate } from '../../../src/core/utils/collections';
import type { StopTime } from './gtfs-stop-times';
import type { Place, StopTable } from './gtfs-stops';
import type { Trip } from './gtfs-trips';

/** Trips that serve the same stops under the same sign, with one of them standing for all. */
export interface Pattern extends Trip {
  tripCount: number;
  /** Every stop, in riding order. */
  places: Place[];
  /** The stops where riders can get on. */
  boardings: Place[];
}

/** The most typical comes first: it sets the riding order and the usual destination. */
export function groupTrips(
  trips: Trip[],
  stopTimesOf: (trip: Trip) => StopTime[],
  stops: StopTable,
): Pattern[] {
  const placesOf = (stopTimes: StopTime[]): Place[] =>
    stopTimes.flatMap(({ stopId }) => stops.get(stopId) ?? []);
  const patterns = new Map<string, Pattern>();
  for (const trip of trips) {
    const stopTimes = stopTimesOf(trip);
    // Nobody boards at a trip's last stop, whatever its flag says.
    const pickups = stopTimes.slice(0, -1).filter(({ picksUp }) => picksUp);
    const { route, publicRoutes, directionId, headsign, shapeId, notes } = trip;
    const ids = [
      [route, ...publicRoutes].map(({ id }) => id),
      pickups.map(({ stopId }) => stopId),
      stopTimes.at(-1)?.stopId,
    ];
    getOrCreate(patterns, JSON.stringify([ids, directionId, headsign, shapeId, notes]), () => ({
      ...trip,
      tripCount: 0,
      places: placesOf(stopTimes),
      boardings: placesOf(pickups),
    })).tripCount++;
  }
  return [...patterns.values()].sort(
    (a, b) =>
      Number(a.route.hidden) - Number(b.route.hidden) ||
      a.notes.typicality - b.notes.typicality ||
      b.tripCount - a.tripCount ||
      b.boardings.length - a.boardings.length ||
      a.shapeId.localeCompare(b.shapeId) ||
      a.headsign.localeCompare(b.headsign),
  );
}
