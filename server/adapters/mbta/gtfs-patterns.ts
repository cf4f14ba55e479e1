import type { TableReader } from './feed-tables';
import { readCalls } from './gtfs-calls';
import { readRouteTable } from './gtfs-routes';
import { type Place, readStopTable } from './gtfs-stops';
import { type BusTrip, readTripTable, type TripTable } from './gtfs-trips';
import { getOrCreate } from '../../../src/core/utils/collections';

/** Trips that make the same calls under the same sign. */
export interface Pattern extends BusTrip {
  tripCount: number;
  /** The stops where riders can get on, in riding order. */
  boardings: Place[];
}

/** How many trips there are of each kind with each list of calls. */
function countTrips(trips: TripTable): Map<BusTrip, Map<number[], number>> {
  const counts = new Map<BusTrip, Map<number[], number>>();
  for (const { bus, calls } of trips.values()) {
    if (!calls || !bus || bus.publicRoutes.length === 0) continue;
    const byCalls = getOrCreate(counts, bus, () => new Map<number[], number>());
    byCalls.set(calls, (byCalls.get(calls) ?? 0) + 1);
  }
  return counts;
}

export async function readPatterns(read: TableReader): Promise<Pattern[]> {
  const trips = await readTripTable(read, await readRouteTable(read));
  const callingOf = await readCalls(read, trips, await readStopTable(read));
  const patterns: Pattern[] = [];
  for (const [trip, byCalls] of countTrips(trips)) {
    const byKey = new Map<string, Pattern>();
    for (const [calls, count] of byCalls) {
      const { key, boardings } = callingOf(calls);
      getOrCreate(byKey, key, () => ({ ...trip, tripCount: 0, boardings })).tripCount += count;
    }
    for (const pattern of byKey.values()) patterns.push(pattern);
  }
  // The most typical first: it sets the riding order and the destination.
  return patterns.sort(
    (a, b) =>
      Number(a.route.hidden) - Number(b.route.hidden) ||
      a.typicality - b.typicality ||
      b.tripCount - a.tripCount ||
      b.boardings.length - a.boardings.length ||
      a.shapeId.localeCompare(b.shapeId) ||
      a.headsign.localeCompare(b.headsign),
  );
}
