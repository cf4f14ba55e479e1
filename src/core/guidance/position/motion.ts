import { median } from '../../utils/collections';
import type { Offset } from '../../utils/geometry';
import { predict, speedOf } from './kalman';
import { gapM } from './plane';
import { BRISK_MPS, type Sample, WALKING_MPS } from './sample';
import type { Track } from './track';

const RIDING_MPS = 3;
const SLOW_WALK_GROUP = 5;
/** The pace assumed for planning: a slower walker may speed up, and a faster figure is GPS error. */
const PACE_MPS = { least: 0.7, most: 2 };

function reportedSpeed({ recent }: Track): number | null {
  const speeds = recent.slice(-3).flatMap(({ speedMps }) => speedMps ?? []);
  return speeds.length ? median(speeds) : null;
}

const middleOf = (fixes: Sample[]): Offset & { atMs: number } => ({
  x: median(fixes.map((fix) => fix.x)),
  y: median(fixes.map((fix) => fix.y)),
  atMs: median(fixes.map((fix) => fix.atMs)),
});

/**
 * A standing phone's position moves in single hops. A moving one gains ground twice over three groups of fixes.
 * The groups' size must be odd, since the median of an even one would split a hop into two gains.
 */
function gainsGround({ recent }: Track, size: number, paceMps: number, marginM = 0): boolean {
  if (recent.length < 3 * size) return false;
  const middles = [3, 2, 1].map((n) => middleOf(recent.slice(-n * size).slice(0, size)));
  const [first, last] = [middles[0]!, middles[2]!];
  return middles.slice(1).every((end, i) => {
    const start = middles[i]!;
    const gainM =
      ((end.x - start.x) * (last.x - first.x) + (end.y - start.y) * (last.y - first.y)) / gapM(first, last);
    return gainM - marginM > (paceMps * (end.atMs - start.atMs)) / 1000;
  });
}

const keepsStepping = (track: Track, paceMps: number): boolean =>
  speedOf(track.at) >= paceMps &&
  (track.recent.length >= 9 ? gainsGround(track, 3, paceMps) : gainsGround(track, 1, paceMps, track.wanderM));

/** Android reports an unknown speed as 0, and some phones a slow one. Brisk steps overrule that, and so does a long slow walk. */
function overrulesZero(track: Track): boolean {
  const alwaysZero = track.recent.slice(-3 * SLOW_WALK_GROUP).every(({ speedMps }) => !speedMps);
  return (
    keepsStepping(track, BRISK_MPS + track.jitterM) ||
    (alwaysZero &&
      keepsStepping(track, WALKING_MPS) &&
      gainsGround(track, SLOW_WALK_GROUP, WALKING_MPS, track.wanderM))
  );
}

export function isMoving(track: Track): boolean {
  const speed = reportedSpeed(track);
  if (speed === null) return keepsStepping(track, WALKING_MPS);
  return speed >= WALKING_MPS || (speed === 0 && overrulesZero(track));
}

/** Android reports an unknown speed as 0, so then, as with none, the fixes decide. */
export function isRiding(track: Track): boolean {
  const speed = reportedSpeed(track);
  return speed
    ? speed > RIDING_MPS
    : [1, 3, 5].some((size) => gainsGround(track, size, RIDING_MPS, 2 * track.wanderM));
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
