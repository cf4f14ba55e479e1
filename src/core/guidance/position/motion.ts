import { predict, speedOf } from './kalman';
import { bearingFrom, gapM, meanBearing } from './plane';
import type { Sample } from './sample';
import type { Track, TrailPoint } from './track';
import { median } from '../../utils/collections';
import { bearingOf, degreesApart, type Offset, RADIANS_PER_DEGREE } from '../../utils/geometry';

/** The way the rider is walking. */
export interface Travel {
  bearingDeg: number;
  /** How far off that may plausibly be. */
  doubtDeg: number;
  /** Straight enough, up to this moment, to stand for the way they face. */
  steady: boolean;
}

const WALKING_MPS = 0.3;
const BRISK_MPS = 0.8;
const RIDING_MPS = 3;
/** The pace assumed for planning: a slower walker may speed up, and a faster figure is GPS error. */
const PACE_MPS = { least: 0.7, most: 2 };
const COURSE_WINDOW_MS = 8000;
const COURSE_DOUBT_DEG = 15;
const MIN_LEG_M = 3;
const LEG_PER_ACCURACY = 0.75;
/** Slow drift moves both ends of a leg alike. Scatter does not, so it calls for longer legs. */
const LEG_PER_JITTER = 4;
const STRAIGHT_DEG = 30;

function reportedSpeed({ recent }: Track): number | null {
  const speeds = recent.slice(-3).flatMap(({ speedMps }) => speedMps ?? []);
  return speeds.length ? median(speeds) : null;
}

/** The latest trail point before `end` that is far enough from it to be movement and not jitter. */
function legStart(track: Track, end: TrailPoint): TrailPoint | undefined {
  const legM = Math.max(MIN_LEG_M, LEG_PER_ACCURACY * track.accuracyM, LEG_PER_JITTER * track.jitterM);
  const start = track.trail.findLast((point) => point.atMs <= end.atMs && gapM(point, end) >= legM);
  return start && gapM(start, end) >= (WALKING_MPS * (end.atMs - start.atMs)) / 1000 ? start : undefined;
}

const middleOf = (fixes: Sample[]): TrailPoint => ({
  x: median(fixes.map((fix) => fix.x)),
  y: median(fixes.map((fix) => fix.y)),
  atMs: median(fixes.map((fix) => fix.atMs)),
});

/** A standing phone's position moves in single hops. A walker's gains ground in both halves of a stretch. */
function keepsStepping({ recent, at }: Track, paceMps: number): boolean {
  if (speedOf(at) < paceMps) return false;
  if (recent.length < 3) return true;
  // An odd size, since the median of an even one would split a hop into two gains.
  const size = recent.length >= 9 ? 3 : 1;
  const thirds = [3, 2, 1].map((n) => middleOf(recent.slice(-n * size).slice(0, size)));
  return thirds.slice(1).every((end, i) => {
    const start = thirds[i]!;
    const gainM = ((end.x - start.x) * at.velocity.x + (end.y - start.y) * at.velocity.y) / speedOf(at);
    return gainM >= (paceMps * (end.atMs - start.atMs)) / 1000;
  });
}

export function isMoving(track: Track): boolean {
  const speed = reportedSpeed(track);
  if (speed === null) return keepsStepping(track, WALKING_MPS);
  // Android reports an unknown speed as 0, so fixes that clearly walk overrule a zero.
  return speed >= WALKING_MPS || (speed === 0 && keepsStepping(track, BRISK_MPS + track.jitterM));
}

/** Android reports an unknown speed as 0, so then, as with none, the fixes decide. */
export function isRiding(track: Track): boolean {
  const speed = reportedSpeed(track);
  return speed ? speed > RIDING_MPS : track.recent.length >= 3 && keepsStepping(track, RIDING_MPS);
}

/** The rider's walking speed, for planning what can be said before a landmark. */
export function paceOf({ recent, at }: Track): number {
  const speeds = recent.flatMap(({ speedMps }) =>
    speedMps !== null && speedMps >= WALKING_MPS ? speedMps : [],
  );
  return Math.min(PACE_MPS.most, Math.max(PACE_MPS.least, speeds.length ? median(speeds) : speedOf(at)));
}

/** Where a moving rider has got to since their last fix, which may have come late. */
export const positionAt = (track: Track, nowMs: number): Offset =>
  nowMs > track.atMs && isMoving(track) ? predict(track.at, (nowMs - track.atMs) / 1000) : track.at;

/** Scatter can hide a walker's steps for a moment, so with no speed from the phone the filter's own counts. */
export const mayBeMoving = (track: Track): boolean =>
  reportedSpeed(track) === null ? speedOf(track.at) >= WALKING_MPS : isMoving(track);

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

/** Null when the rider is standing, or has not gone far enough to tell. */
export const travelOf = (track: Track): Travel | null =>
  isMoving(track) ? (travelByCourse(track) ?? travelByTrail(track)) : null;

/** The way the rider faces: a steady course when walking, the compass when standing, or null. */
export function trustedHeading(track: Track, compassDeg: number | null): number | null {
  // A seat on a bus may face any way, and its steel upsets a compass.
  if (isRiding(track)) return null;
  if (!isMoving(track)) return compassDeg;
  const travel = travelOf(track);
  return travel?.steady ? travel.bearingDeg : null;
}
