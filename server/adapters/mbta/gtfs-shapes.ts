import type { LatLon } from '../../../src/core/geometry';
import { numberIn } from '../../files/table';
import type { TableReader } from './feed-tables';

/** The paths that buses drive, for the shapes that are wanted. */
export async function readPaths(read: TableReader, wanted: Set<string>): Promise<Map<string, LatLon[]>> {
  const paths = new Map([...wanted].map((id): [string, (LatLon & { sequence: number })[]] => [id, []]));
  await read(
    'shapes.txt',
    { required: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'] },
    (row) =>
      paths.get(row.shape_id)?.push({
        lat: numberIn(row, 'shape_pt_lat', -90, 90),
        lon: numberIn(row, 'shape_pt_lon', -180, 180),
        sequence: numberIn(row, 'shape_pt_sequence', 0, Number.MAX_SAFE_INTEGER),
      }),
  );
  for (const points of paths.values()) points.sort((a, b) => a.sequence - b.sequence);
  return paths;
}
