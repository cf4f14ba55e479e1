import type { LatLon } from '../utils/geometry';

/** One GPS sample. Null means that the phone does not know. */
export interface Fix extends LatLon {
  accuracyM: number | null;
  courseDeg: number | null;
  speedMps: number | null;
  /** When the phone says it was measured, in epoch milliseconds. */
  timestampMs: number;
}

/** iOS marks an unknown value as negative, and a browser as null or NaN. */
export const knownOrNull = (value: number | null): number | null =>
  value !== null && Number.isFinite(value) && value >= 0 ? value : null;
