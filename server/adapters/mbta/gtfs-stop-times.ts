import { getOrCreate } from '../../../src/core/utils/collections';
import { numberIn } from '../../files/table';
import type { FeedTables } from './feed-tables';
import type { Trip, TripTable } from './gtfs-trips';

const NO_PICKUP = 1;

export interface StopTime {
  stopId: string;
  sequence: number;
  picksUp: boolean;
}

/** A linked list. Trips with the same stop times share one, so two million rows take little memory. */
type List = { last: StopTime; rest: List } | null;

function inRidingOrder(list: List): StopTime[] {
  const stopTimes: StopTime[] = [];
  for (let link = list; link; link = link.rest) stopTimes.push(link.last);
  return stopTimes.reverse().sort((a, b) => a.sequence - b.sequence);
}

/** The stop times of the wanted trips, in riding order, and the stops that they name. The file need not be sorted. */
export async function readStopTimes(
  { read, expect }: FeedTables,
  allTrips: TripTable,
  wanted: Trip[],
): Promise<{ stopTimesOf: (trip: Trip) => StopTime[]; stopIds: Set<string> }> {
  const lists = new Map<string, List>();
  for (const { id } of wanted) lists.set(id, null);
  const unknownIds = new Set<string>();
  /** Each different stop time, with the lists that end in it by what comes before. */
  const known = new Map<string, StopTime & { lists: Map<List, List> }>();

  await read(
    'stop_times.txt',
    { required: ['trip_id', 'stop_id', 'stop_sequence'], optional: ['pickup_type'] },
    (row, validate) => {
      const rest = lists.get(row.trip_id);
      if (rest === undefined) {
        if (!allTrips.has(row.trip_id)) unknownIds.add(row.trip_id);
        return;
      }
      validate();
      const last = getOrCreate(known, `${row.stop_sequence},${row.pickup_type},${row.stop_id}`, () => ({
        stopId: row.stop_id,
        sequence: numberIn(row, 'stop_sequence', 0, Number.MAX_SAFE_INTEGER),
        picksUp: Number(row.pickup_type) !== NO_PICKUP,
        lists: new Map<List, List>(),
      }));
      const list = getOrCreate(last.lists, rest, () => ({ last, rest }));
      lists.set(row.trip_id, list);
    },
  );
  expect('stop_times.txt', lists.keys(), { has: (id) => lists.get(id) !== null });
  expect('trips.txt', [...allTrips.keys(), ...unknownIds], allTrips);

  return {
    stopTimesOf: ({ id }) => inRidingOrder(lists.get(id) ?? null),
    stopIds: new Set([...known.values()].map(({ stopId }) => stopId)),
  };
}
