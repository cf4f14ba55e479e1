import { watchHeadingAsync } from 'expo-location';
import { Dimensions, Platform } from 'react-native';

import type { Fix } from '@/core/models/position';
import { degreesApart } from '@/core/utils/geometry';

import { startWatch } from './native-watch';
import { toHeading } from './readings';

/** One clock hour. */
const AGREES_WITHIN_DEG = 30;
/** Longer than a GPS course lags behind a turn. */
const VERDICT_AFTER_MS = 4000;
/** Calibration drifts, so an old agreement proves nothing. */
const AGREEMENT_LASTS_MS = 10 * 60_000;
/** A course means little when slower, or less accurate, than this. */
const WALKING_MPS = 0.6;
const GOOD_FIX_M = 20;

// Android keeps only one heading watch, so all listeners share it.
const listeners = new Set<(headingDeg: number | null) => void>();
let cleanups: (() => void)[] = [];
let readingDeg: number | null = null;
let reportedDeg: number | null = null;
let trusted = false;
let agreedAtMs = -Infinity;
let streak: { agrees: boolean; sinceMs: number } | null = null;

/** In a browser a heading watch breaks later position watches. An iPad may be held either way up. */
const hasCompass = (): boolean => Platform.OS === 'android' || (Platform.OS === 'ios' && !Platform.isPad);

/** The compass gives the way the phone's top edge points, which in landscape is not the way the rider faces. */
function facingDeg(): number | null {
  const { width, height } = Dimensions.get('screen');
  return width > height ? null : readingDeg;
}

function report(): void {
  const headingDeg = trusted ? facingDeg() : null;
  if (headingDeg === reportedDeg) return;
  reportedDeg = headingDeg;
  listeners.forEach((listener) => listener(headingDeg));
}

function setReading(degrees: number | null): void {
  readingDeg = degrees;
  report();
}

function start(): void {
  // Android's accuracy figure may be the accelerometer's, so there the compass must prove itself.
  trusted = Platform.OS === 'ios' || Date.now() - agreedAtMs < AGREEMENT_LASTS_MS;
  streak = null;
  const turning = Dimensions.addEventListener('change', report);
  cleanups = [
    () => turning.remove(),
    () => setReading(null),
    startWatch<number | null>(
      (listener) =>
        watchHeadingAsync(
          (reading) => listener(toHeading(reading)),
          () => listener(null),
        ),
      setReading,
    ),
  ];
}

export function watchCompass(onHeading: (headingDeg: number | null) => void): () => void {
  if (!hasCompass()) return () => {};
  if (!listeners.size) start();
  listeners.add(onHeading);
  // A phone held still sends no readings, so a new listener is given the current one.
  queueMicrotask(() => {
    if (reportedDeg !== null && listeners.has(onHeading)) onHeading(reportedDeg);
  });
  return () => {
    if (listeners.delete(onHeading) && !listeners.size) cleanups.forEach((cleanup) => cleanup());
  };
}

/**
 * Trusts the compass once it has agreed with the way the rider walks, and stops once it has disagreed: the
 * phone is then badly calibrated, in a pocket with its screen on, or sideways with rotation locked.
 */
export function checkCompass({ courseDeg, speedMps, accuracyM, timestampMs }: Fix): void {
  const headingDeg = facingDeg();
  const hasCourse =
    courseDeg !== null && (speedMps ?? 0) >= WALKING_MPS && (accuracyM ?? Infinity) <= GOOD_FIX_M;
  if (headingDeg === null || !hasCourse) {
    streak = null;
    return;
  }
  const agrees = degreesApart(headingDeg, courseDeg) <= AGREES_WITHIN_DEG;
  if (streak?.agrees !== agrees) streak = { agrees, sinceMs: timestampMs };
  if (timestampMs - streak.sinceMs < VERDICT_AFTER_MS) return;
  trusted = agrees;
  agreedAtMs = agrees ? Date.now() : -Infinity;
  report();
}
