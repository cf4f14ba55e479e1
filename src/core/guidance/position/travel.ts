import { bearingOf, degreesApart, RADIANS_PER_DEGREE } from '../../utils/geometry';
import { isMoving } from './motion';
import { courseNoiseDeg, INDEPENDENT_FIXES } from './noise';
import { bearingFrom, gapM, meanBearing } from './plane';
import { BRISK_MPS, hasCourse, type Sample, WALKING_MPS } from './sample';
import type { Track } from './track';

/** The way the rider is walking. */
export interface Travel {
  bearingDeg: number;
  /** How far off that may plausibly be: two standard errors. */
  doubtDeg: number;
  /** Sure enough, up to this moment, to stand for the way they face. */
  steady: boolean;
}

interface Bearing {
  bearingDeg: number;
  errorDeg: number;
}

/** Stretches of the walk to try, in fixes. */
const STRETCHES = [3, 5, 8, 13, 20, 30];
/** No sidewalk is walked straighter than this. */
const LEAST_ERROR_DEG = 7;
/** Slow drift looks like a velocity of this much for each metre of stated accuracy. */
const DRIFT_MPS_PER_ACCURACY = 0.02;
/** How many standard errors apart two stretches are when the rider may be turning, and when they have turned. */
const TURNING_ERRORS = 2;
const TURNED_ERRORS = 3;
/** A stretch that was picked for being different is more often a freak. */
const AFTER_TURN_ERRORS = 1.5;
const STEADY_ERROR_DEG = 22;
const USELESS_ERROR_DEG = 40;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

const independent = (count: number): number => Math.max(1, count / INDEPENDENT_FIXES);

/** The least-squares line through the positions. */
function byPositions(fixes: Sample[], { wanderM, accuracyM }: Track): Bearing {
  const midMs = mean(fixes.map((fix) => fix.atMs));
  const seconds = fixes.map((fix) => (fix.atMs - midMs) / 1000);
  const spread = mean(seconds.map((s) => s * s));
  const slope = (axis: 'x' | 'y'): number =>
    mean(fixes.map((fix, i) => fix[axis] * seconds[i]!)) / spread || 0;
  const velocity = { x: slope('x'), y: slope('y') };
  const errorMps = Math.hypot(
    wanderM / Math.sqrt(spread * independent(fixes.length)) || 0,
    DRIFT_MPS_PER_ACCURACY * accuracyM,
  );
  return {
    bearingDeg: bearingOf(velocity),
    errorDeg: errorMps / Math.hypot(velocity.x, velocity.y) / RADIANS_PER_DEGREE,
  };
}

/** Weighs the positions against the phone's own courses, which come from Doppler shift and do not drift. */
function bearingOver(fixes: Sample[], track: Track, noiseDeg: number): Bearing {
  const courses = coursesOf(fixes, track);
  const sources = [byPositions(fixes, track)];
  if (courses.length >= 2) {
    sources.push({
      ...meanBearing(courses),
      errorDeg: Math.hypot(LEAST_ERROR_DEG / 2, noiseDeg / Math.sqrt(independent(courses.length))),
    });
  }
  const weights = sources.map(({ errorDeg }) => errorDeg ** -2);
  return {
    ...meanBearing(
      sources.map(({ bearingDeg }) => bearingDeg),
      weights,
    ),
    errorDeg: Math.max(LEAST_ERROR_DEG, (mean(weights) * weights.length) ** -0.5),
  };
}

const coursesOf = (fixes: Sample[], { at }: Track): number[] =>
  fixes.filter((fix) => hasCourse(fix, at.velocity)).map((fix) => fix.courseDeg!);

/** The fixes since the phone last said that the rider stood, where they may have turned. */
function sinceStanding({ recent }: Track): Sample[] {
  const stands = (fix: Sample | undefined): boolean => (fix?.speedMps ?? Infinity) < WALKING_MPS;
  const start = recent.findLastIndex(
    (fix, i) => !stands(fix) && stands(recent[i - 1]) && stands(recent[i - 2]),
  );
  return recent.slice(Math.max(0, start));
}

/**
 * The bearing over the longest stretch that agrees with every shorter one. So clean fixes show a corner in three,
 * and noisy ones are averaged for as long as the walk is straight. Null when standing, or too soon to tell.
 */
export function travelOf(track: Track): Travel | null {
  const fixes = sinceStanding(track);
  if (fixes.length < STRETCHES[0]! || !isMoving(track)) return null;
  const courses = coursesOf(track.recent, track);
  const noiseDeg = courses.length ? courseNoiseDeg(courses) : 0;
  const bearings = STRETCHES.map((count) => bearingOver(fixes.slice(-count), track, noiseDeg));
  const misfits = bearings.map(({ bearingDeg }, index) =>
    Math.max(
      0,
      ...bearings
        .slice(0, index)
        .map((shorter) => degreesApart(shorter.bearingDeg, bearingDeg) / shorter.errorDeg),
    ),
  );
  const turned = misfits.some((misfit) => misfit > TURNED_ERRORS);
  const bend = misfits.findIndex((misfit) => misfit > TURNING_ERRORS);
  const { bearingDeg, errorDeg: plainErrorDeg } = bearings.at(turned ? bend - 1 : -1)!;
  const errorDeg = plainErrorDeg * (turned ? AFTER_TURN_ERRORS : 1);
  const steady = errorDeg <= STEADY_ERROR_DEG && (turned ? bend > 1 : bend < 0);
  return errorDeg > USELESS_ERROR_DEG ? null : { bearingDeg, doubtDeg: 2 * errorDeg, steady };
}

/** The way that the last three steps all went. It is quick to show a turn, and too rough for anything else. */
export function latestSteps({
  recent,
  at,
  jitterM,
}: Track): { bearingDeg: number; byCourse: boolean } | null {
  const fixes = recent.slice(-4);
  if (fixes.length < 4) return null;
  const ends = fixes.slice(1);
  const byCourse = ends.every((fix) => hasCourse(fix, at.velocity));
  const stepped = ends.every(
    (fix, i) =>
      gapM(fixes[i]!, fix) >=
      Math.max(
        jitterM,
        ((fix.speedMps === 0 ? BRISK_MPS : WALKING_MPS) * (fix.atMs - fixes[i]!.atMs)) / 1000,
      ),
  );
  if (!byCourse && !stepped) return null;
  const { bearingDeg, agreement } = meanBearing(
    ends.map((fix, i) => (byCourse ? fix.courseDeg! : bearingFrom(fixes[i]!, fix))),
  );
  return agreement >= 0.9 ? { bearingDeg, byCourse } : null;
}
