import type { StopMove } from '../../src/core/models/clue';
import type { Stop } from '../../src/core/models/stop';
import {
  bearingBetween,
  degreesApart,
  metersBetween,
  RADIANS_PER_DEGREE,
} from '../../src/core/utils/geometry';

/** Clues written for a sign that has moved farther than this may mislead. */
const MOVED_M = 10;
const NARROWEST_STREET_M = 6;

export type Site = Pick<Stop, 'lat' | 'lon' | 'busHeadingDeg'>;

function isOtherSide(from: Site, to: Site): boolean {
  if (from.busHeadingDeg === null) return false;
  if (to.busHeadingDeg !== null) return degreesApart(from.busHeadingDeg, to.busHeadingDeg) > 90;
  // A stop on the left of its buses' path has no heading.
  const turn = (from.busHeadingDeg - bearingBetween(from, to)) * RADIANS_PER_DEGREE;
  return metersBetween(from, to) * Math.sin(turn) > NARROWEST_STREET_M;
}

/** Null while the stop is close enough to where it was for its clues and beacon to hold. */
export function stopMove(from: Site, to: Site): StopMove | null {
  const [distanceM, otherSide] = [metersBetween(from, to), isOtherSide(from, to)];
  return otherSide || distanceM > MOVED_M ? { distanceM: Math.round(distanceM), otherSide } : null;
}
