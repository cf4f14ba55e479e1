import type { Settings } from '../models/settings';
import { compassPoint, METERS_PER_FOOT } from '../utils/geometry';
import type { TextKey, Translate } from './sentences';

const FEET_PER_MILE = 5280;
const STEPS = { ft: [1, 5, 10, 20, 50, 100], m: [1, 2, 5, 10, 20, 50] };

/**
 * A distance in full words, since screen readers misread "m" and "ft".
 * It is rounded to the coarsest step within `accuracyM`, so it sounds no surer than it is.
 */
export function distanceWords(t: Translate, meters: number, units: Settings['units'], accuracyM = 0): string {
  const perMeter = units === 'ft' ? 1 / METERS_PER_FOOT : 1;
  const value = meters * perMeter;
  const [perLarge, largeKey]: [number, TextKey] =
    units === 'ft' ? [FEET_PER_MILE, 'units.miles'] : [1000, 'units.kilometers'];
  if (value >= perLarge) return t(largeKey, { count: Math.round((value / perLarge) * 10) / 10 });
  const step = STEPS[units].findLast((size) => size <= accuracyM * perMeter) ?? 1;
  // Rounding down to zero would claim an arrival.
  const count = Math.max(meters > 0 || accuracyM > 0 ? step : 0, Math.round(value / step) * step);
  return t(units === 'ft' ? 'units.feet' : 'units.meters', { count });
}

export const compassWord = (t: Translate, deg: number): string => t(`compass.${compassPoint(deg)}`);
