import { degreesApart } from '../geometry';
import { callPosition } from './calls';
import { type Draft, say } from './draft';
import { isRiding, travelOf } from './position/motion';
import { bearingFrom, gapM, STOP, stopAheadM } from './position/plane';
import type { Track } from './position/track';
import type { Overshoot } from './state';

/** A stop's mapped position is a few metres from its sign. */
const MAP_ERROR_M = 4;
const PASSES_WITHIN_M = 30;
const PASSED_GAIN_M = 4;
/** Streets rarely lead straight to a stop, so the farther off it is, the more slack a detour gets. */
const AWAY_GAIN_M = 12;
const AWAY_GAIN_SHARE = 0.2;
const TURNED_BACK_M = 6;

function startWatch({ at, accuracyM }: Track): Overshoot {
  const distanceM = gapM(at, STOP);
  const cameFrom = { x: at.x, y: at.y };
  return { cameFrom, closestM: distanceM, closestAccuracyM: accuracyM, farthestM: distanceM, warned: null };
}

function judgeOvershoot(watch: Overshoot, track: Track): Overshoot['warned'] {
  const travel = travelOf(track);
  if (!travel) return null;
  const accuracyM = Math.max(track.accuracyM, watch.closestAccuracyM);
  if (-stopAheadM(track.at, travel.bearingDeg) < MAP_ERROR_M + track.accuracyM) return null;
  const gainM = gapM(track.at, STOP) - watch.closestM;
  const crossed = degreesApart(bearingFrom(STOP, watch.cameFrom), bearingFrom(STOP, track.at)) > 90;
  const cameIn = gapM(watch.cameFrom, STOP) > accuracyM;
  if (crossed && cameIn && watch.closestM <= PASSES_WITHIN_M) return gainM >= PASSED_GAIN_M ? 'passed' : null;
  return gainM >= AWAY_GAIN_M + AWAY_GAIN_SHARE * watch.closestM + accuracyM ? 'away' : null;
}

/** Says once that the rider has probably passed the stop or is walking away, and again only after they turn back. */
export function watchOvershoot(draft: Draft): void {
  const { state, t } = draft;
  const { track, overshoot: watch, beacon } = state;
  if (!track) return;
  const distanceM = gapM(track.at, STOP);
  const turnedBack = watch?.warned && watch.farthestM - distanceM >= Math.max(TURNED_BACK_M, track.accuracyM);
  if (!watch || turnedBack || isRiding(track)) {
    state.overshoot = startWatch(track);
  } else if (watch.warned) {
    state.overshoot = { ...watch, farthestM: Math.max(watch.farthestM, distanceM) };
  } else if (distanceM < watch.closestM) {
    const closer = startWatch(track);
    state.overshoot = distanceM > PASSES_WITHIN_M ? closer : { ...closer, cameFrom: watch.cameFrom };
  } else if (beacon.level !== 'immediate' && beacon.level !== 'near') {
    const warned = judgeOvershoot(watch, track);
    if (!warned) return;
    state.overshoot = { ...watch, farthestM: distanceM, warned };
    // The beacon has already said so.
    if (beacon.level === 'passed') return;
    say(draft, 'passed', 'urgent', t(`guidance.overshoot.${warned}`), callPosition(draft, 'named'));
  }
}
