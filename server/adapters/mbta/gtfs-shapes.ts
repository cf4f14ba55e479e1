import type { TableReader } from './feed-tables';
import type { LatLon } from '../../../src/core/utils/geometry';
import { numberIn } from '../../files/table';

/** Reads the shapes that are wanted, and returns the way to get the path that buses drive on one. */
export async function readPaths(read: TableReader, wanted: string[]): Promise<(shapeId: string) => LatLon[]> {
  // Three bare numbers a point take a quarter of the room of an object.
  const shapes = new Map(wanted.map((id): [string, number[]] => [id, []]));
  await read(
    'shapes.txt',
    { required: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'] },
    (row) =>
      shapes
        .get(row.shape_id)
        ?.push(
          numberIn(row, 'shape_pt_lat', -90, 90),
          numberIn(row, 'shape_pt_lon', -180, 180),
          numberIn(row, 'shape_pt_sequence', 0, Number.MAX_SAFE_INTEGER),
        ),
  );
  return (shapeId) => {
    const numbers = shapes.get(shapeId) ?? [];
    return Array.from({ length: numbers.length / 3 }, (_, point) => point * 3)
      .sort((a, b) => numbers[a + 2]! - numbers[b + 2]!)
      .map((at) => ({ lat: numbers[at]!, lon: numbers[at + 1]! }));
  };
}
