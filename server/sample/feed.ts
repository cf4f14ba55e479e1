import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import Papa from 'papaparse';

import { SAMPLE_RUNS, SAMPLE_STOPS } from './neighborhood';

/** The sample's timetable, in the tables and columns that the importer reads from the MBTA. */
export const sampleTables = (): Record<string, Record<string, string | number>[]> => ({
  'routes.txt': [...new Set(SAMPLE_RUNS.map((run) => run.routeId))].map((id) => ({
    route_id: id,
    route_short_name: id,
    route_type: 3,
    route_sort_order: id,
  })),
  'directions.txt': SAMPLE_RUNS.map((run) => ({
    route_id: run.routeId,
    direction_id: run.directionId,
    direction: run.directionId === 0 ? 'Outbound' : 'Inbound',
  })),
  'stops.txt': SAMPLE_STOPS.map((stop) => ({
    stop_id: stop.id,
    stop_name: stop.name,
    stop_lat: stop.lat,
    stop_lon: stop.lon,
    on_street: stop.street,
    municipality: stop.town,
    platform_name: stop.platform,
    parent_station: stop.stationId,
  })),
  'trips.txt': SAMPLE_RUNS.map((run) => ({
    route_id: run.routeId,
    trip_id: run.id,
    trip_headsign: run.headsign,
    direction_id: run.directionId,
    shape_id: run.id,
  })),
  'stop_times.txt': SAMPLE_RUNS.flatMap((run) =>
    run.stopIds.map((stopId, index) => ({ trip_id: run.id, stop_id: stopId, stop_sequence: index + 1 })),
  ),
  'shapes.txt': SAMPLE_RUNS.flatMap((run) =>
    run.path.map(({ lat, lon }, index) => ({
      shape_id: run.id,
      shape_pt_lat: lat,
      shape_pt_lon: lon,
      shape_pt_sequence: index + 1,
    })),
  ),
});

export async function writeFeed(folder: string, tables: ReturnType<typeof sampleTables>): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const [name, rows] of Object.entries(tables)) {
    const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    await writeFile(join(folder, name), Papa.unparse(rows, { columns }));
  }
}
