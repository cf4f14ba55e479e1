import { addTo } from '../../../src/core/utils/collections';
import type { LatLon } from '../../../src/core/utils/geometry';
import { numberIn } from '../../files/table';
import type { FeedTables } from './feed-tables';

/** The paths that buses drive, for the wanted shape ids. */
export async function readPaths(
  { has, read, expect }: FeedTables,
  wanted: Set<string>,
): Promise<Map<string, LatLon[]>> {
  const paths = new Map<string, (LatLon & { sequence: number })[]>();
  await read(
    'shapes.txt',
    { required: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'] },
    (row, validate) => {
      if (!wanted.has(row.shape_id)) return;
      validate();
      addTo(paths, row.shape_id, {
        lat: numberIn(row, 'shape_pt_lat', -90, 90),
        lon: numberIn(row, 'shape_pt_lon', -180, 180),
        sequence: numberIn(row, 'shape_pt_sequence', 0, Number.MAX_SAFE_INTEGER),
      });
    },
  );
  if (has('shapes.txt')) expect('shapes.txt', wanted, paths);
  for (const path of paths.values()) path.sort((a, b) => a.sequence - b.sequence);
  return paths;
}
