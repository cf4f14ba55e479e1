// How noisy the latest fixes are, measured from the fixes themselves. Medians keep a corner from counting as noise.
import { median } from '../../utils/collections';
import { degreesApart } from '../../utils/geometry';
import { gapM } from './plane';
import type { Sample } from './sample';

/** Errors from reflected signals last a few seconds, so only fixes this many apart count as independent. */
export const INDEPENDENT_FIXES = 3;

/** A few fixes may agree by luck. */
const fewFixesFactor = (count: number): number => 1 + (6 / count) ** 2 / 2;

/** How far the middle fix lies off the line between the others. For white noise it averages 1.5 standard deviations. */
export function offLineM(first: Sample, middle: Sample, last: Sample): number {
  const share = (middle.atMs - first.atMs) / (last.atMs - first.atMs) || 0.5;
  return gapM(middle, { x: first.x + share * (last.x - first.x), y: first.y + share * (last.y - first.y) });
}

/** The standard deviation of positions about a steady walk, leaving out slow drift. */
export function wanderM(fixes: Sample[]): number {
  const lag = Math.min(INDEPENDENT_FIXES, (fixes.length - 1) >> 1);
  return (
    (median(fixes.slice(2 * lag).map((last, i) => offLineM(fixes[i]!, fixes[i + lag]!, last))) / 1.5) *
    fewFixesFactor(fixes.length)
  );
}

/** The standard deviation of some courses. For white noise it is about their median difference. */
export function courseNoiseDeg(courses: number[]): number {
  const lag = Math.min(INDEPENDENT_FIXES, courses.length >> 1);
  return (
    median(courses.slice(lag).map((course, i) => degreesApart(course, courses[i]!))) *
    fewFixesFactor(courses.length)
  );
}
