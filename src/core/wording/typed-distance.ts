import type { Settings } from '../models/settings';
import { METERS_PER_FOOT } from '../utils/geometry';

const TYPED_DISTANCE = /^(?:about|approx\.?|~)?\s*(\d+(?:[.,]\d{1,2})?|\.\d+)\s*([a-z'’′]*)\.?$/;

const FEET_PER_UNIT: [RegExp, number][] = [
  [/^(ft|feet|foot|f|['’′])$/, 1],
  [/^(m|meters?|metres?)$/, 1 / METERS_PER_FOOT],
  [/^(yds?|yards?)$/, 3],
];

/** Whole feet from "30", "30 ft", "30'" or "9.5 m". A bare number is in `units`. NaN if it is no distance. */
export function typedDistanceFt(typed: string, units: Settings['units']): number {
  const [, amount, unit] = TYPED_DISTANCE.exec(typed.trim().toLowerCase()) ?? [];
  const scale = FEET_PER_UNIT.find(([pattern]) => pattern.test(unit || units))?.[1];
  return amount && scale ? Math.round(Number(amount.replace(',', '.')) * scale) : NaN;
}

/** The text that `typedDistanceFt` reads back as the same number of feet. */
export const distanceAsTyped = (feet: number, units: Settings['units']): string =>
  String(units === 'ft' ? feet : Number((feet * METERS_PER_FOOT).toFixed(1)));
