// A walk that was interrupted: the app was paused, frozen or killed, and the rider may have moved on.
import { degreesApart, snapToCompass } from '../utils/geometry';
import { sayPosition } from './calls';
import { openList, readFirstAhead } from './clues/announce';
import { listDirection, markList, setList } from './clues/list';
import { type Draft, retract, say, setPhase } from './draft';
import { warnOfOvershoot } from './overshoot';
import { leaveCluesIfFar } from './phases';
import { bearingFrom, gapM, MAP_ERROR_M, STOP, stopAheadM } from './position/plane';
import type { Track } from './position/track';
import { dropBeacon } from './proximity';
import { type GuidanceState, isGuiding } from './state';
import type { ResumePoint } from './types';

const OTHER_SIDE_DEG = 120;
const OTHER_WAY_DEG = 60;

/** Changes only with the clue or the compass point, so it is cheap to keep stored. */
export function resumePoint({ phase, list, track, gap }: GuidanceState): ResumePoint {
  // A clue resumes the clue phase, so one that is read during the approach is not kept.
  if (phase === 'clues' && list)
    return { bearingDeg: list.bearingDeg, clueId: list.clues[list.index]?.id ?? null };
  return {
    bearingDeg: gap ? gap.bearingDeg : track && snapToCompass(bearingFrom(track.at, STOP)),
    clueId: null,
  };
}

/** Drops the position and the buses, so that nothing is said from them, and owes the rider a fresh position. */
export function forgetPosition({ state }: Draft): void {
  state.gap = { bearingDeg: resumePoint(state).bearingDeg };
  state.track = null;
  state.travel = null;
  state.sighting = null;
  state.overshoot = null;
  state.newWay = null;
  state.buses = [];
  state.street = { ...state.street, seen: null, acrossSinceMs: null };
  state.signal = 'waiting';
  state.heardAtMs = state.nowMs;
  state.callOwed = true;
}

/** The clue is shown, but not read until a fix has shown which side of the sign the rider is on. */
export function restoreWalk(draft: Draft, { bearingDeg, clueId }: ResumePoint): void {
  const { state, t } = draft;
  state.gap = { bearingDeg };
  say(draft, 'notice:session', 'normal', t('guidance.session.restored'));
  if (!clueId || !state.clues.length) return;
  setPhase(draft, 'clues');
  setList(draft, { bearingDeg, guessed: true }, clueId);
}

export function setPaused(draft: Draft, paused: boolean): void {
  const { state, t } = draft;
  if (state.paused === paused) return;
  state.paused = paused;
  state.compassDeg = null;
  forgetPosition(draft);
  markList(draft);
  dropBeacon(draft, state.beacon.trouble === 'unavailable' ? 'unavailable' : null);
  // Whatever rests on the position would be out of date by the time the app is back.
  if (paused) retract(draft, (subject) => !/^(notice|closure):/.test(subject));
  else if (isGuiding(state)) say(draft, 'notice:session', 'normal', t('guidance.session.resumed'));
}

/** At the first good fix after a gap: says if the sign was passed meanwhile, and checks the list against that. */
export function closeGap(draft: Draft, track: Track): void {
  const { state, t } = draft;
  if (!state.gap || state.signal !== 'good') return;
  const { bearingDeg } = state.gap;
  state.gap = null;
  const clear = bearingDeg !== null && gapM(track.at, STOP) > track.accuracyM + MAP_ERROR_M / 2;
  const offDeg = clear ? degreesApart(bearingDeg, bearingFrom(track.at, STOP)) : 0;
  if (offDeg > OTHER_SIDE_DEG) warnOfOvershoot(draft, track, 'passed');
  leaveCluesIfFar(draft, track);

  const { list } = state;
  if (!list?.clues.length || list.preview) return;
  // Close to the sign, a bearing from one side may be no more than the fix's error.
  const sideOn =
    bearingDeg !== null &&
    Math.abs(stopAheadM(track.at, bearingDeg + 90)) > 2 * track.accuracyM + MAP_ERROR_M;
  const turned = state.pickedBearingDeg === null && offDeg > (sideOn ? OTHER_WAY_DEG : OTHER_SIDE_DEG);
  if (!turned && list.headingHeard) return;
  if (state.callOwed) sayPosition(draft, 'normal', 'named');
  if (turned) openList(draft, listDirection(state), 'normal', t('guidance.list.newWay'));
  else if (list.matched) readFirstAhead(draft);
}
