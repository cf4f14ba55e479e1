import KDBush from 'kdbush';

import { stopsAround } from '../../src/core/search/nearest-stops';
import { type LatLon, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/core/utils/geometry';

const FIRST_REACH_M = 300;

export type NearestFinder<T> = (origin: LatLon, radiusM: number, limit: number) => T[];

/** Finds the nearest points by measuring only those in a square around the origin. */
export function indexByPlace<T extends LatLon>(points: readonly T[]): NearestFinder<T> {
  const index = new KDBush(points.length);
  for (const { lat, lon } of points) index.add(lon, lat);
  index.finish();

  function within({ lat, lon }: LatLon, radiusM: number): T[] {
    const latSpan = radiusM / METERS_PER_DEGREE;
    const lonSpan = latSpan / Math.cos(Math.min(89, Math.abs(lat) + latSpan) * RADIANS_PER_DEGREE);
    const square = index
      .range(lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan)
      .map((at) => points[at]!);
    return stopsAround(square, { lat, lon }, radiusM);
  }

  return (origin, radiusM, limit) => {
    for (let reachM = FIRST_REACH_M; ; reachM *= 2) {
      const found = within(origin, Math.min(reachM, radiusM));
      if (found.length >= limit || reachM >= radiusM) return found.slice(0, limit);
    }
  };
}
