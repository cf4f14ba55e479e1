import { degreesApart, snapToCompass, wrapDegrees } from '../../utils/geometry';
import { isMoving, isRiding } from './motion';
import { bearingFrom, gapM, STOP } from './plane';
import type { Track } from './track';
import type { Travel } from './travel';

/** Where the stop is, as the rider is told it. */
export interface Sighting {
  distanceM: number;
  accuracyM: number;
  /** From north, in steps of 45; null when the stop is within the error of the fix. */
  compassDeg: number | null;
  /** From the way the rider faces, in steps of 30; null without a trusted heading. */
  clockDeg: number | null;
}

/** A heading from fixes older than this may have missed a turn. */
const HEADING_LIFE_MS = 3000;
/** Any closer, in accuracy radii, and the bearing to the stop is too loose for a clock hour. */
const CLOCK_RANGE = 2;
const SLACK_DEG = 8;

/** Keeps the step already shown until the angle is clearly in another. */
const hold = (shownDeg: number | null | undefined, deg: number, stepDeg: number): number | null =>
  typeof shownDeg === 'number' && degreesApart(shownDeg, deg) <= stepDeg / 2 + SLACK_DEG ? shownDeg : null;

/** The way the rider faces: a steady course when walking, the compass when standing, or null. */
function trustedHeading(track: Track, travel: Travel | null, compassDeg: number | null): number | null {
  // A seat on a bus may face any way, and its steel upsets a compass.
  if (isRiding(track)) return null;
  if (!isMoving(track)) return compassDeg;
  return travel?.steady ? travel.bearingDeg : null;
}

/** With `shown`, each part stays as it was until it has clearly changed. */
export function sightStop(
  {
    track,
    travel,
    compassDeg,
    nowMs,
  }: { track: Track; travel: Travel | null; compassDeg: number | null; nowMs: number },
  shown: Sighting | null,
): Sighting {
  const measuredM = gapM(track.at, STOP);
  const holds =
    shown &&
    Math.abs(shown.distanceM - measuredM) < Math.max(3, track.accuracyM / 2) &&
    Math.abs(Math.log(shown.accuracyM / track.accuracyM)) < Math.LN2;
  const { distanceM, accuracyM } = holds ? shown : { distanceM: measuredM, accuracyM: track.accuracyM };
  if (distanceM <= accuracyM) return { distanceM, accuracyM, compassDeg: null, clockDeg: null };

  const bearingDeg = bearingFrom(track.at, STOP);
  const fresh = nowMs - track.atMs <= HEADING_LIFE_MS;
  const headingDeg = trustedHeading(track, travel, compassDeg);
  const usable = headingDeg !== null && (fresh || headingDeg === compassDeg);
  const turnDeg = usable && distanceM >= CLOCK_RANGE * accuracyM ? bearingDeg - headingDeg : null;
  return {
    distanceM,
    accuracyM,
    compassDeg: hold(shown?.compassDeg, bearingDeg, 45) ?? snapToCompass(bearingDeg),
    clockDeg:
      turnDeg === null
        ? null
        : (hold(shown?.clockDeg, turnDeg, 30) ?? wrapDegrees(Math.round(turnDeg / 30) * 30)),
  };
}
