import { numberIn } from '../../files/table';
import type { NetworkStop, Station } from '../../stops/network';
import type { FeedTables } from './feed-tables';
import { locateStop, type StopLocation } from './stop-location';

export type Place = Omit<NetworkStop, 'routes' | 'streetSide' | 'busHeadingDeg'> & StopLocation;

/** Stops by id; null for a row where no bus could stop, such as a stairway or an entrance. */
export type StopTable = Map<string, Place | null>;

const STATION = 1;
/** Below a station's main level, yet in the open air. */
const OPEN_AIR_LEVEL = /ground|street|_st$|_ave$/i;

/** Whether each of the wanted levels is in the open air. */
async function readLevels({ read, expect }: FeedTables, wanted: Set<string>): Promise<Map<string, boolean>> {
  const outdoor = new Map<string, boolean>();
  await read('levels.txt', { required: ['level_id', 'level_index'] }, (row, validate) => {
    if (!wanted.has(row.level_id)) return;
    validate();
    outdoor.set(
      row.level_id,
      numberIn(row, 'level_index', -100, 100) >= 0 || OPEN_AIR_LEVEL.test(row.level_id),
    );
  });
  expect('levels.txt', wanted, outdoor);
  return outdoor;
}

export async function readStopTable(
  tables: FeedTables,
  wanted: Set<string>,
): Promise<{ stops: StopTable; stations: Station[] }> {
  const stops: StopTable = new Map();
  const stations: Station[] = [];
  const levelIds = new Map<Place, string>();
  await tables.read(
    'stops.txt',
    {
      required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
      optional: [
        'location_type',
        'level_id',
        'on_street',
        'platform_name',
        'platform_code',
        'municipality',
        'parent_station',
      ],
    },
    (row, validate) => {
      if (Number(row.location_type) === STATION) {
        const [lat, lon] = [Number(row.stop_lat), Number(row.stop_lon)];
        if (lat && lon) stations.push({ name: row.stop_name, lat, lon });
      }
      if (!wanted.has(row.stop_id)) return;
      validate();
      if (Number(row.location_type) > 0) return void stops.set(row.stop_id, null);
      const place = {
        id: row.stop_id,
        name: row.stop_name,
        lat: numberIn(row, 'stop_lat', -90, 90),
        lon: numberIn(row, 'stop_lon', -180, 180),
        ...locateStop(row),
        town: row.municipality,
        stationId: row.parent_station || null,
        outdoor: true,
      };
      stops.set(place.id, place);
      if (row.level_id !== '') levelIds.set(place, row.level_id);
    },
  );
  tables.expect('stops.txt', wanted, stops);

  const outdoor = await readLevels(tables, new Set(levelIds.values()));
  // An unknown level may be underground.
  for (const [place, levelId] of levelIds) place.outdoor = outdoor.get(levelId) ?? false;
  return { stops, stations };
}
