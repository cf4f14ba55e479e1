import { type Fix, knownOrNull } from '../../models/position';
import { type LatLon, type Offset, offsetFrom, wrapDegrees } from '../../utils/geometry';

/** A valid fix, in metres from the stop and on the engine's clock. */
export interface Sample extends Offset {
  atMs: number;
  accuracyM: number;
  courseDeg: number | null;
  speedMps: number | null;
}

export const WALKING_MPS = 0.3;
/** Fixes must move this fast to overrule a phone that reports a speed of 0. */
export const BRISK_MPS = 0.8;
/** Assumed when the phone gives no accuracy: a poor fix, but a usable one. */
const UNKNOWN_ACCURACY_M = 15;
/** No phone does better than 10 feet in a street, whatever it claims. */
const BEST_ACCURACY_M = 3.05;
/** A fix worse than this names no more than the city. */
const USELESS_ACCURACY_M = 10_000;

export const isValidFix = ({ lat, lon, accuracyM, timestampMs }: Fix): boolean =>
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  !(lat === 0 && lon === 0) &&
  Number.isFinite(timestampMs) &&
  (accuracyM === null || (accuracyM >= 0 && accuracyM <= USELESS_ACCURACY_M));

export function toSample(fix: Fix, stop: LatLon, atMs: number): Sample {
  const courseDeg = knownOrNull(fix.courseDeg);
  return {
    ...offsetFrom(stop, fix),
    atMs,
    // Android marks an unknown accuracy as 0.
    accuracyM: Math.max(BEST_ACCURACY_M, fix.accuracyM || UNKNOWN_ACCURACY_M),
    courseDeg: courseDeg === null ? null : wrapDegrees(courseDeg),
    speedMps: knownOrNull(fix.speedMps),
  };
}

/** Android reports an unknown course as 0, so due north counts only if the fixes head that way. */
export const hasCourse = ({ courseDeg, speedMps }: Sample, velocity: Offset): boolean =>
  courseDeg !== null &&
  (speedMps === null || speedMps >= WALKING_MPS) &&
  (courseDeg !== 0 || velocity.y > Math.abs(velocity.x));
