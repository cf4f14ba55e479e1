import type { LocationHeadingObject, LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import { type Fix, knownOrNull } from '@/core/models/position';
import { wrapDegrees } from '@/core/utils/geometry';

/** On a scale of 0 to 3. Below this, iOS puts the error over 20 degrees, most of a clock hour. */
const CALIBRATED = 3;

/** Android marks an unknown value as 0. */
const known = (value: number | null): number | null =>
  value === 0 && Platform.OS === 'android' ? null : knownOrNull(value);

/** Null for a position that the phone itself calls invalid. */
export function toFix({ coords, timestamp }: LocationObject): Fix | null {
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: known(coords.accuracy),
    courseDeg: known(coords.heading),
    // A speed of 0 passes through: the engine tells standing from Android's "unknown".
    speedMps: knownOrNull(coords.speed),
    timestampMs: timestamp,
  };
}

/** Android adds the declination without wrapping, so only exactly -1 means "missing". */
export function toHeading({ trueHeading, accuracy }: LocationHeadingObject): number | null {
  return trueHeading === -1 || accuracy < CALIBRATED ? null : wrapDegrees(Math.round(trueHeading));
}
