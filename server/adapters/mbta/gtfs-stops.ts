import type { TableReader } from './feed-tables';
import type { LatLon } from '../../../src/core/utils/geometry';
import { numberIn } from '../../files/table';

export interface Place extends LatLon {
  id: string;
  name: string;
  /** The street that it stands on; empty in a station, a busway or where the feed does not say. */
  street: string;
  outdoor: boolean;
}

/** Every stop by id; null for a row that no bus could call at, such as a stairway or an entrance. */
export type StopTable = Map<string, Place | null>;

/** Below a station's main level, yet in the open air. */
const OPEN_AIR_LEVEL = /ground|street|_st$|_ave$/i;
const OFF_STREET = /busway|berth|terminal|parking|\blot\b/i;

export async function readStopTable(read: TableReader): Promise<StopTable> {
  const underground = new Set<string>();
  await read('levels.txt', { required: ['level_id', 'level_index'] }, (row) => {
    const isBelow = numberIn(row, 'level_index', -100, 100) < 0;
    if (isBelow && !OPEN_AIR_LEVEL.test(row.level_id)) underground.add(row.level_id);
  });

  const stops: StopTable = new Map();
  await read(
    'stops.txt',
    {
      required: ['stop_id'],
      optional: [
        'stop_name',
        'stop_lat',
        'stop_lon',
        'location_type',
        'level_id',
        'on_street',
        'platform_name',
      ],
    },
    (row) => {
      if (Number(row.location_type) !== 0) return void stops.set(row.stop_id, null);
      if (row.stop_name === '') throw new Error('stop_name is missing');
      const offStreet = OFF_STREET.test(`${row.on_street} ${row.platform_name}`);
      stops.set(row.stop_id, {
        id: row.stop_id,
        name: row.stop_name,
        lat: numberIn(row, 'stop_lat', -90, 90),
        lon: numberIn(row, 'stop_lon', -180, 180),
        street: offStreet ? '' : row.on_street,
        outdoor: !underground.has(row.level_id),
      });
    },
  );
  return stops;
}
