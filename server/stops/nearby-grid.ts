import { addTo, getOrCreate } from '../../src/core/utils/collections';
import {
  type LatLon,
  METERS_PER_DEGREE,
  metersBetween,
  RADIANS_PER_DEGREE,
} from '../../src/core/utils/geometry';

const CELL_DEGREES = 0.0025;
const FIRST_REACH_M = 300;

export type NearestFinder<T> = (origin: LatLon, radiusM: number, limit: number) => T[];

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEGREES);

/** Finds the nearest points by looking only at the map squares around the origin. */
export function indexByPlace<T extends LatLon>(points: readonly T[]): NearestFinder<T> {
  const rows = new Map<number, Map<number, T[]>>();
  for (const point of points) {
    const row = getOrCreate(rows, cellOf(point.lat), () => new Map<number, T[]>());
    addTo(row, cellOf(point.lon), point);
  }

  function within(origin: LatLon, radiusM: number): { point: T; meters: number }[] {
    const latSpan = radiusM / METERS_PER_DEGREE;
    const poleward = Math.min(89, Math.abs(origin.lat) + latSpan);
    const lonSpan = latSpan / Math.cos(poleward * RADIANS_PER_DEGREE);
    const found = [];
    for (let y = cellOf(origin.lat - latSpan); y <= cellOf(origin.lat + latSpan); y++) {
      const row = rows.get(y);
      for (let x = cellOf(origin.lon - lonSpan); row && x <= cellOf(origin.lon + lonSpan); x++) {
        for (const point of row.get(x) ?? []) {
          const meters = metersBetween(origin, point);
          if (meters <= radiusM) found.push({ point, meters });
        }
      }
    }
    return found;
  }

  return (origin, radiusM, limit) => {
    // Widen the search only while it has too few.
    let reachM = Math.min(radiusM, FIRST_REACH_M);
    let found = within(origin, reachM);
    while (found.length < limit && reachM < radiusM) {
      reachM = Math.min(radiusM, reachM * 2);
      found = within(origin, reachM);
    }
    return found
      .sort((a, b) => a.meters - b.meters)
      .slice(0, limit)
      .map(({ point }) => point);
  };
}
