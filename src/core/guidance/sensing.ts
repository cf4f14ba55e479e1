import type { Fix } from '../models/position';
import { markList } from './clues/list';
import { followNewWay } from './clues/turns';
import type { Draft } from './draft';
import { watchProgress } from './ending';
import { closeGap, resumePoint } from './gaps';
import { watchOvershoot } from './overshoot';
import { enterCluesIfDue, leaveCluesIfFar } from './phases';
import { ageFix } from './position/fix-clock';
import { isValidFix, toSample } from './position/sample';
import { sightStop } from './position/sighting';
import { extendTrack } from './position/track';
import { travelOf } from './position/travel';
import { liveTrack, watchSignal } from './signal';
import { isGuiding } from './state';
import { watchStreet } from './street';

/** True when the fix is valid, fresh, in order and not a jump. */
export function takeFix({ state }: Draft, fix: Fix): boolean {
  if (!isValidFix(fix)) return false;
  const { clock, ageMs } = ageFix(state.fixClock, fix.timestampMs, state.wallMs, state.track !== null);
  // Times judged by the old skew cannot be compared with times judged by the new.
  const before = clock.skewMs === state.fixClock.skewMs ? state.track : null;
  state.fixClock = clock;
  if (ageMs === null) return false;

  const sample = toSample(fix, state.stop, state.nowMs - ageMs);
  const track = extendTrack(before, sample);
  // The rider was not seen walking from the old track to the new one.
  const restarted = track.startedMs !== before?.startedMs && !state.overshoot?.warned;
  if (restarted && state.signal === 'lost') state.gap ??= { bearingDeg: resumePoint(state).bearingDeg };
  if (restarted) state.overshoot = null;
  state.track = track;
  if (track.recent.at(-1) !== sample) return false;
  state.travel = travelOf(track);
  state.heardAtMs = state.nowMs;
  state.blocked = null;
  return true;
}

/** Runs the rules that follow from the position, the most pressing first. */
export function reviewPosition(draft: Draft, moved: boolean): void {
  const { state } = draft;
  watchSignal(draft);
  const track = liveTrack(state);
  if (track) state.sighting = sightStop({ ...state, track }, state.sighting);
  if (track && moved) watchProgress(draft, track);
  if (track && isGuiding(state)) {
    closeGap(draft, track);
    if (moved) watchOvershoot(draft, track);
    leaveCluesIfFar(draft, track);
    enterCluesIfDue(draft, track);
    if (moved) followNewWay(draft, track);
  }
  if (track && moved) watchStreet(draft, track);
  markList(draft);
}
