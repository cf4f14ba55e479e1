import { numberIn } from '../../files/table';
import { requireWhole, type TableReader } from './feed-tables';
import type { Place, StopTable } from './gtfs-stops';
import type { BusTrip, TripTable } from './gtfs-trips';

/** Trips that make the same calls under the same sign. */
export interface Pattern extends BusTrip {
  tripCount: number;
  /** The stops where riders can get on, in riding order. */
  boardings: Place[];
}

const NO_PICKUP = 1;
const MAX_SEQUENCE = 2 ** 30;
/** A call is one number, sequence * CALL_CODES + stop * 2 + pickup, so that two million fit in 16 MB. */
const CALL_CODES = 2 ** 22;

/** V8 keeps a whole chunk of the file alive for as long as one cell cut from it, so kept cells are copied. */
const detached = (cell: string): string => Buffer.from(cell).toString();

/** Each bus trip's calls, as stop * 2 + pickup, in riding order. The file need not be sorted. */
async function readCalls(read: TableReader, trips: TripTable, stopNumbers: Map<string, number>) {
  const calls = new Map<string, number[] | null>();
  let [tripId, tripCalls]: [string, number[] | null] = ['', null];
  await read(
    'stop_times.txt',
    { required: ['trip_id', 'stop_id', 'stop_sequence'], optional: ['pickup_type'] },
    (row) => {
      if (row.trip_id !== tripId) {
        tripId = detached(row.trip_id);
        tripCalls = calls.get(tripId) ?? (trips.get(tripId) ? [] : null);
        calls.set(tripId, tripCalls);
      }
      if (!tripCalls) return;
      let stop = stopNumbers.get(row.stop_id);
      if (stop === undefined) stopNumbers.set(detached(row.stop_id), (stop = stopNumbers.size));
      const sequence = Math.trunc(numberIn(row, 'stop_sequence', 0, MAX_SEQUENCE));
      tripCalls.push(sequence * CALL_CODES + stop * 2 + (Number(row.pickup_type) === NO_PICKUP ? 0 : 1));
    },
  );
  const lacking = (ids: Iterable<string>, table: Map<string, unknown>): number =>
    [...ids].filter((id) => !table.has(id)).length;
  requireWhole('trips.txt', 'trips', lacking(calls.keys(), trips), calls.size);
  requireWhole('stop_times.txt', 'trips', lacking(trips.keys(), calls), trips.size);
  return calls;
}

export async function readPatterns(
  read: TableReader,
  trips: TripTable,
  stops: StopTable,
): Promise<Pattern[]> {
  const stopNumbers = new Map<string, number>();
  const calls = await readCalls(read, trips, stopNumbers);
  const places = [...stopNumbers.keys()].map((id) => stops.get(id));
  requireWhole('stops.txt', 'bus stops', places.filter((place) => place === undefined).length, places.length);

  const patterns = new Map<string, Pattern>();
  for (const [tripId, packed] of calls) {
    const trip = trips.get(tripId);
    if (!packed || !trip || trip.publicRoutes.length === 0) continue;
    // Nobody boards at a trip's last stop, whatever its flag says.
    const codes = packed
      .sort((a, b) => a - b)
      .slice(0, -1)
      .map((call) => call % CALL_CODES);
    const routeIds = [trip.route, ...trip.publicRoutes].map((route) => route.id);
    const key = JSON.stringify([routeIds, trip.directionId, trip.headsign, trip.shapeId, codes]);
    const known = patterns.get(key);
    if (known) known.tripCount++;
    else {
      const boardings = codes.flatMap((code) => (code % 2 === 1 ? (places[code >> 1] ?? []) : []));
      patterns.set(key, { ...trip, tripCount: 1, boardings });
    }
  }
  // The most typical first: it sets the riding order and the destination.
  return [...patterns.values()].sort(
    (a, b) =>
      Number(a.route.hidden) - Number(b.route.hidden) ||
      a.typicality - b.typicality ||
      b.tripCount - a.tripCount ||
      b.boardings.length - a.boardings.length ||
      a.shapeId.localeCompare(b.shapeId) ||
      a.headsign.localeCompare(b.headsign),
  );
}
