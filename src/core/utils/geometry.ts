export interface LatLon {
  lat: number;
  lon: number;
}

/** Metres east (x) and north (y) of an origin. */
export interface Offset {
  x: number;
  y: number;
}

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_DEGREE = 111_195;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const wrapDegrees = (deg: number): number => ((deg % 360) + 360) % 360;

/** The smaller angle between two bearings, 0 to 180. */
export const degreesApart = (a: number, b: number): number => Math.abs(wrapDegrees(a - b + 180) - 180);

/** A flat map is exact enough at city scale, and much cheaper than a great circle. */
export function offsetFrom(origin: LatLon, point: LatLon): Offset {
  const midLat = ((origin.lat + point.lat) / 2) * RADIANS_PER_DEGREE;
  return {
    x: (wrapDegrees(point.lon - origin.lon + 180) - 180) * METERS_PER_DEGREE * Math.cos(midLat),
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export const bearingOf = ({ x, y }: Offset): number => wrapDegrees(Math.atan2(x, y) / RADIANS_PER_DEGREE);

export const bearingBetween = (from: LatLon, to: LatLon): number => bearingOf(offsetFrom(from, to));

export function metersBetween(a: LatLon, b: LatLon): number {
  const { x, y } = offsetFrom(a, b);
  return Math.sqrt(x * x + y * y);
}

export function moveBy(from: LatLon, bearingDeg: number, meters: number): LatLon {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  const degrees = meters / METERS_PER_DEGREE;
  return {
    lat: from.lat + degrees * Math.cos(angle),
    lon: from.lon + (degrees * Math.sin(angle)) / Math.cos(from.lat * RADIANS_PER_DEGREE),
  };
}

/** The nearest of the eight compass bearings: 0, 45, ... 315. */
export const snapToCompass = (deg: number): number => wrapDegrees(Math.round(deg / 45) * 45);

export const compassPoint = (deg: number): CompassPoint => COMPASS_POINTS[snapToCompass(deg) / 45]!;
