import { bearingOf, degreesApart, type Offset, RADIANS_PER_DEGREE } from '../../geometry';
import { median } from '../../median';
import { speedOf } from './kalman';
import { bearingFrom, gapM, meanBearing } from './plane';
import type { Sample } from './sample';
import type { Track, TrailPoint } from './track';

/** The way the rider is walking. */
export interface Travel {
  bearingDeg: number;
  /** How far off that may plausibly be. */
  doubtDeg: number;
  /** Straight enough, up to this moment, to stand for the way they face. */
  steady: boolean;
}

const WALKING_MPS = 0.3;
const RIDING_MPS = 5;
const COURSE_WINDOW_MS = 8000;
const COURSE_DOUBT_DEG = 15;
const MIN_LEG_M = 3;
const LEG_PER_ACCURACY = 0.75;
const STRAIGHT_DEG = 30;

function reportedSpeed({ recent }: Track): number | null {
  const speeds = recent.slice(-3).flatMap(({ speedMps }) => speedMps ?? []);
  return speeds.length ? median(speeds) : null;
}

export const isRiding = (track: Track): boolean => (reportedSpeed(track) ?? 0) >= RIDING_MPS;

/** The latest trail point before `end` that is far enough from it to be movement and not jitter. */
function legStart(track: Track, end: TrailPoint): TrailPoint | undefined {
  const legM = Math.max(MIN_LEG_M, LEG_PER_ACCURACY * track.accuracyM);
  const start = track.trail.findLast((point) => point.atMs <= end.atMs && gapM(point, end) >= legM);
  return start && gapM(start, end) >= (WALKING_MPS * (end.atMs - start.atMs)) / 1000 ? start : undefined;
}

/** Android reports an unknown speed as 0, so a zero is overruled by fixes that keep stepping one way. */
function keepsStepping({ recent }: Track): boolean {
  const fixes = recent.slice(-6);
  const steps = fixes.slice(1).map((fix, i) => gapM(fixes[i]!, fix));
  if (steps.length < 2) return false;
  const seconds = (fixes.at(-1)!.atMs - fixes[0]!.atMs) / 1000;
  const straightM = gapM(fixes[0]!, fixes.at(-1)!);
  const typicalM = median(steps) * steps.length;
  return Math.min(straightM, typicalM) >= 2 * WALKING_MPS * seconds && straightM >= 0.8 * typicalM;
}

export function isMoving(track: Track): boolean {
  const speed = reportedSpeed(track);
  if (speed === null) return speedOf(track.at) >= WALKING_MPS;
  return speed >= WALKING_MPS || (speed === 0 && keepsStepping(track));
}

/** Android reports an unknown course as 0, so due north counts only if the fixes head that way. */
const hasCourse = ({ courseDeg, speedMps }: Sample, velocity: Offset): boolean =>
  courseDeg !== null &&
  (speedMps === null || speedMps >= WALKING_MPS) &&
  (courseDeg !== 0 || velocity.y > Math.abs(velocity.x));

/** The phone's own course comes from Doppler shift, so it is free of the drift in its positions. */
function travelByCourse({ recent, at, atMs }: Track): Travel | null {
  const fixes = recent.filter((fix) => atMs - fix.atMs <= COURSE_WINDOW_MS && hasCourse(fix, at.velocity));
  if (fixes.length < 3 || atMs - fixes.at(-1)!.atMs > 2000) return null;
  const courses = fixes.map((fix) => fix.courseDeg!);
  const whole = meanBearing(courses);
  const latest = meanBearing(courses.slice(-3));
  if (whole.agreement >= 0.8 && degreesApart(whole.bearingDeg, latest.bearingDeg) <= STRAIGHT_DEG / 2) {
    const steady = degreesApart(whole.bearingDeg, courses.at(-1)!) <= 1.5 * STRAIGHT_DEG;
    return { bearingDeg: whole.bearingDeg, doubtDeg: COURSE_DOUBT_DEG, steady };
  }
  // Just after a corner, only the latest few agree.
  const turned = meanBearing(courses.slice(-4));
  return turned.agreement >= 0.97
    ? { bearingDeg: turned.bearingDeg, doubtDeg: 2 * COURSE_DOUBT_DEG, steady: true }
    : null;
}

/** The bearing over the last three positions that are far enough apart. */
function travelByTrail(track: Track): Travel | null {
  const last = { x: track.at.x, y: track.at.y, atMs: track.atMs };
  const middle = legStart(track, last);
  const first = middle && legStart(track, middle);
  if (!middle || !first) return null;
  const bearingDeg = bearingFrom(first, last);
  const bendDeg = degreesApart(bearingFrom(first, middle), bearingFrom(middle, last));
  return {
    bearingDeg,
    doubtDeg: Math.atan2(track.accuracyM, gapM(first, last)) / RADIANS_PER_DEGREE + bendDeg / 2,
    steady: bendDeg <= STRAIGHT_DEG && degreesApart(bearingOf(track.at.velocity), bearingDeg) <= STRAIGHT_DEG,
  };
}

/** Null when the rider is standing, or has not gone far enough to tell. */
export const travelOf = (track: Track): Travel | null =>
  isMoving(track) ? (travelByCourse(track) ?? travelByTrail(track)) : null;

/** The way the rider faces: a steady course when walking, the compass when standing, or null. */
export function trustedHeading(track: Track, compassDeg: number | null): number | null {
  if (!isMoving(track)) return compassDeg;
  const travel = travelOf(track);
  return travel?.steady ? travel.bearingDeg : null;
}
