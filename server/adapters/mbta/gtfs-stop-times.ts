import type { FeedTables } from './feed-tables';
import type { Trip, TripTable } from './gtfs-trips';
import { getOrCreate } from '../../../src/core/utils/collections';
import { numberIn } from '../../files/table';

const NO_PICKUP = 1;

export interface StopTime {
  stopId: string;
  sequence: number;
  picksUp: boolean;
}

/** The stop times of the wanted trips, by trip id and in riding order. The file need not be sorted. */
export async function readStopTimes(
  { read, expect }: FeedTables,
  allTrips: TripTable,
  wanted: Trip[],
): Promise<{ byTrip: Map<string, StopTime[]>; stopIds: Set<string> }> {
  const byTrip = new Map<string, StopTime[]>();
  for (const { id } of wanted) byTrip.set(id, []);
  const unknownIds = new Set<string>();
  // Two million rows hold only some thousands of different stop times, so trips share them.
  const shared = new Map<string, StopTime>();

  await read(
    'stop_times.txt',
    { required: ['trip_id', 'stop_id', 'stop_sequence'], optional: ['pickup_type'] },
    (row, validate) => {
      const stopTimes = byTrip.get(row.trip_id);
      if (!stopTimes) {
        if (!allTrips.has(row.trip_id)) unknownIds.add(row.trip_id);
        return;
      }
      validate();
      const stopTime = getOrCreate(shared, `${row.stop_sequence},${row.pickup_type},${row.stop_id}`, () => ({
        stopId: row.stop_id,
        sequence: numberIn(row, 'stop_sequence', 0, Number.MAX_SAFE_INTEGER),
        picksUp: Number(row.pickup_type) !== NO_PICKUP,
      }));
      stopTimes.push(stopTime);
    },
  );
  expect('stop_times.txt', byTrip.keys(), { has: (id) => byTrip.get(id)!.length > 0 });
  expect('trips.txt', [...allTrips.keys(), ...unknownIds], allTrips);

  for (const stopTimes of byTrip.values()) stopTimes.sort((a, b) => a.sequence - b.sequence);
  return { byTrip, stopIds: new Set([...shared.values()].map(({ stopId }) => stopId)) };
}
