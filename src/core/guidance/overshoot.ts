import { degreesApart } from '../utils/geometry';
import { sayPosition } from './calls';
import { type Draft, retract, say } from './draft';
import { isRiding } from './position/motion';
import { bearingFrom, gapM, MAP_ERROR_M, STOP, stopAheadM } from './position/plane';
import type { Track } from './position/track';
import type { Travel } from './position/travel';
import type { Overshoot } from './state';

const CONFIRM_MS = 1500;
const PASSED_MARGIN_M = 2;
/** Longer than a wait at a curb. */
const LONG_WAIT_MS = 90_000;
const PASSES_WITHIN_M = 30;
const PASSED_GAIN_M = 4;
/** Streets rarely lead straight to a stop, so the farther off it is, the more slack a detour gets. */
const AWAY_GAIN_M = 12;
const AWAY_GAIN_SHARE = 0.2;
const TURNED_BACK_M = 6;

function startWatch({ at, accuracyM }: Track): Overshoot {
  const distanceM = gapM(at, STOP);
  const cameFrom = { x: at.x, y: at.y };
  return {
    cameFrom,
    closestM: distanceM,
    closestAccuracyM: accuracyM,
    farthestM: distanceM,
    leavingSinceMs: null,
    warned: null,
  };
}

function judgeOvershoot(watch: Overshoot, track: Track, travel: Travel | null): Overshoot['warned'] {
  if (!travel) return null;
  const accuracyM = Math.max(track.accuracyM, watch.closestAccuracyM);
  // The map's error and the fix's are independent, so they add as squares.
  if (-stopAheadM(track.at, travel.bearingDeg) < Math.hypot(MAP_ERROR_M, track.accuracyM) + PASSED_MARGIN_M)
    return null;
  const gainM = gapM(track.at, STOP) - watch.closestM;
  const crossed = degreesApart(bearingFrom(STOP, watch.cameFrom), bearingFrom(STOP, track.at)) > 90;
  const cameIn = gapM(watch.cameFrom, STOP) > accuracyM;
  if (crossed && cameIn && watch.closestM <= PASSES_WITHIN_M) return gainM >= PASSED_GAIN_M ? 'passed' : null;
  return gainM >= AWAY_GAIN_M + AWAY_GAIN_SHARE * watch.closestM + accuracyM ? 'away' : null;
}

export function warnOfOvershoot(draft: Draft, track: Track, warned: 'passed' | 'away'): void {
  draft.state.overshoot = { ...startWatch(track), warned };
  retract(draft, (subject) => subject === 'close');
  // Two messages, since TalkBack may make a long one wait.
  say(draft, 'passed', 'urgent', draft.t(`guidance.overshoot.${warned}`));
  sayPosition(draft, 'normal', 'again');
}

function warnIfLeaving(draft: Draft, watch: Overshoot, track: Track): void {
  const { state } = draft;
  const { level } = state.beacon;
  // A beacon within a few steps knows better than GPS.
  const atBeacon = level === 'immediate' || level === 'near';
  // A bus that pulls away moves like a walker at first.
  const mayHaveBoarded = state.nowMs - (state.standingSinceMs ?? Infinity) >= LONG_WAIT_MS;
  const verdict = atBeacon || mayHaveBoarded ? null : judgeOvershoot(watch, track, state.travel);
  const leavingSinceMs = verdict ? (watch.leavingSinceMs ?? track.atMs) : null;
  state.overshoot = { ...watch, leavingSinceMs };
  if (verdict && track.atMs - leavingSinceMs! >= CONFIRM_MS) warnOfOvershoot(draft, track, verdict);
}

/** Says once that the rider has probably passed the stop or is walking away, and again only after they turn back. */
export function watchOvershoot(draft: Draft, track: Track): void {
  const { state } = draft;
  const watch = state.overshoot;
  const distanceM = gapM(track.at, STOP);
  const turnedBack = watch?.warned && watch.farthestM - distanceM >= Math.max(TURNED_BACK_M, track.accuracyM);
  if (!watch || turnedBack || isRiding(track)) {
    state.overshoot = startWatch(track);
    // A fresh position confirms that turning back worked.
    if (turnedBack && state.phase === 'approach') state.callOwed = true;
  } else if (watch.warned) {
    state.overshoot = { ...watch, farthestM: Math.max(watch.farthestM, distanceM) };
  } else if (state.beacon.level === 'passed') {
    // The beacon has said so, and GPS should not say it again.
    state.overshoot = { ...watch, farthestM: distanceM, warned: 'passed' };
  } else if (distanceM < watch.closestM) {
    const closer = startWatch(track);
    state.overshoot = distanceM > PASSES_WITHIN_M ? closer : { ...closer, cameFrom: watch.cameFrom };
  } else {
    warnIfLeaving(draft, watch, track);
  }
}
