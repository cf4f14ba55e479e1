import { requireWhole, type TableReader } from './feed-tables';
import type { Place, StopTable } from './gtfs-stops';
import type { TripTable } from './gtfs-trips';
import { getOrCreate } from '../../../src/core/utils/collections';
import { detached, numberIn } from '../../files/table';

const NO_PICKUP = 1;
const MAX_SEQUENCE = 2 ** 30;
/** A call is one number: sequence * CALL_CODES + stop * 2 + pickup. */
const CALL_CODES = 2 ** 22;

export interface Calling {
  /** The same for trips that make the same calls, however they number them. */
  key: string;
  /** The stops where riders can get on, in riding order. */
  boardings: Place[];
}

/** A key for a list. `join` would leave each number's text in V8's old heap. */
const bytesOf = (calls: number[]): string => Buffer.from(new Float64Array(calls).buffer).toString('latin1');

/** Adds to a trip's calls. Trips whose rows stand together share their lists, so two million calls take little room. */
function callKeeper(): (earlier: number[] | null, more: number[]) => number[] {
  const byBytes = new Map<string, number[]>();
  const own = new WeakSet<number[]>();
  return (earlier, more) => {
    if (!earlier) return getOrCreate(byBytes, bytesOf(more), () => more);
    const calls = own.has(earlier) ? earlier : [...earlier];
    own.add(calls);
    for (const call of more) calls.push(call);
    return calls;
  };
}

/** Gives each trip its calls, and returns the stop ids that they number. The file need not be sorted. */
async function readStopTimes(read: TableReader, trips: TripTable): Promise<string[]> {
  const stopNumbers = new Map<string, number>();
  const unknownTrips = new Set<string>();
  const keep = callKeeper();
  let tripId = '';
  let trip: ReturnType<TripTable['get']>;
  let run: number[] = [];
  const endRun = (): void => {
    if (trip) trip.calls = keep(trip.calls, run);
    run = [];
  };

  await read(
    'stop_times.txt',
    { required: ['trip_id', 'stop_id', 'stop_sequence'], optional: ['pickup_type'] },
    (row) => {
      if (row.trip_id !== tripId) {
        endRun();
        tripId = row.trip_id;
        trip = trips.get(tripId);
        if (!trip) unknownTrips.add(detached(tripId));
      }
      if (!trip?.bus) return;
      let stop = stopNumbers.get(row.stop_id);
      if (stop === undefined) stopNumbers.set(detached(row.stop_id), (stop = stopNumbers.size));
      const sequence = Math.trunc(numberIn(row, 'stop_sequence', 0, MAX_SEQUENCE));
      run.push(sequence * CALL_CODES + stop * 2 + (Number(row.pickup_type) === NO_PICKUP ? 0 : 1));
    },
  );
  endRun();

  let called = 0;
  for (const { calls } of trips.values()) if (calls) called++;
  requireWhole('trips.txt', 'trips', unknownTrips.size, called + unknownTrips.size);
  requireWhole('stop_times.txt', 'trips', trips.size - called, trips.size);
  return [...stopNumbers.keys()];
}

/** Fills in the trips' `calls`, and returns the way to read them. */
export async function readCalls(
  read: TableReader,
  trips: TripTable,
  stops: StopTable,
): Promise<(calls: number[]) => Calling> {
  const places = (await readStopTimes(read, trips)).map((id) => stops.get(id));
  requireWhole('stops.txt', 'bus stops', places.filter((place) => place === undefined).length, places.length);

  return (calls) => {
    // Nobody boards at a trip's last stop, whatever its flag says.
    const codes = calls
      .sort((a, b) => a - b)
      .slice(0, -1)
      .map((call) => call % CALL_CODES);
    const boardings = codes.flatMap((code) => (code % 2 === 1 ? (places[code >> 1] ?? []) : []));
    return { key: codes.join(), boardings };
  };
}
