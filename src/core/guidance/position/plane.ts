import { bearingOf, type Offset, RADIANS_PER_DEGREE } from '../../utils/geometry';

/** Guidance works in metres on a flat map whose origin is the stop. */
export const STOP: Offset = { x: 0, y: 0 };

/** A stop's mapped position is a few metres from its sign. */
export const MAP_ERROR_M = 5;
/** From one sidewalk to the other, on a street that buses use. */
export const STREET_WIDTH_M = 20;

export const gapM = (a: Offset, b: Offset): number => Math.hypot(b.x - a.x, b.y - a.y);

export const bearingFrom = (a: Offset, b: Offset): number => bearingOf({ x: b.x - a.x, y: b.y - a.y });

/** How far ahead the stop lies along a walking direction; negative when it is behind. */
export const stopAheadM = (rider: Offset, bearingDeg: number): number =>
  gapM(rider, STOP) * Math.cos((bearingFrom(rider, STOP) - bearingDeg) * RADIANS_PER_DEGREE);

/** The mean of some bearings, and how well they agree, from 0 to 1. */
export function meanBearing(
  bearings: number[],
  weights = bearings.map(() => 1),
): { bearingDeg: number; agreement: number } {
  const sum = { x: 0, y: 0, weight: 0 };
  bearings.forEach((deg, i) => {
    sum.x += weights[i]! * Math.sin(deg * RADIANS_PER_DEGREE);
    sum.y += weights[i]! * Math.cos(deg * RADIANS_PER_DEGREE);
    sum.weight += weights[i]!;
  });
  return { bearingDeg: bearingOf(sum), agreement: Math.hypot(sum.x, sum.y) / sum.weight };
}
