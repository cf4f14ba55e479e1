import { callIfDue } from './calls';
import type { Fix } from '../models/position';
import { followNewWay } from './clues/changes';
import { markCluesBehind } from './clues/list';
import type { Draft } from './draft';
import { watchOvershoot } from './overshoot';
import { switchPhaseIfDue } from './phases';
import { ageFix } from './position/fix-clock';
import { isValidFix, toSample } from './position/sample';
import { sightStop } from './position/sighting';
import { extendTrack } from './position/track';
import { watchSignal } from './signal';

/** True when the fix is valid, fresh, in order and not a jump. */
export function takeFix({ state }: Draft, fix: Fix): boolean {
  if (!isValidFix(fix)) return false;
  const { clock, ageMs } = ageFix(state.fixClock, fix.timestampMs, state.wallMs);
  // Times judged by the old skew cannot be compared with times judged by the new.
  const before = clock.skewMs === state.fixClock.skewMs ? state.track : null;
  state.fixClock = clock;
  if (ageMs === null) return false;

  const sample = toSample(fix, state.stop, state.nowMs - ageMs);
  state.track = extendTrack(before, sample);
  if (state.track.recent.at(-1) !== sample) return false;
  state.heardAtMs = state.nowMs;
  // The rider did not walk from the old track to the new one.
  if (state.track.startedMs !== before?.startedMs && !state.overshoot?.warned) state.overshoot = null;
  return true;
}

/** Drops the position, so that nothing is said from it, and owes the rider a fresh one. */
export function forgetPosition({ state }: Draft): void {
  state.track = null;
  state.sighting = null;
  state.overshoot = null;
  state.newWay = null;
  state.signal = 'waiting';
  state.heardAtMs = state.nowMs;
  state.callOwed = true;
}

/** Runs the rules that follow from the position, the most pressing first. */
export function reviewPosition(draft: Draft, moved: boolean): void {
  const { state } = draft;
  const { track, compassDeg, nowMs } = state;
  watchSignal(draft);
  if (track) state.sighting = sightStop({ track, compassDeg, nowMs }, state.sighting);
  if (moved) watchOvershoot(draft);
  switchPhaseIfDue(draft);
  if (moved) followNewWay(draft);
  markCluesBehind(draft);
  callIfDue(draft);
}
