import { callUnlessJustCalled } from './calls';
import { listDirection, openList } from './clues/list';
import { type Draft, say, setPhase } from './draft';
import { isRiding } from './position/motion';
import { gapM, STOP } from './position/plane';
import type { Track } from './position/track';
import { isWeak, WARM_UP_MS } from './signal';

const CLUE_RANGE_M = 40;
/** Once the rider has been near, they must be this much farther out before the approach returns. */
const LEAVE_MARGIN_M = 20;
/** A first fix worse than this is a guess from cell towers, and a real one usually follows. */
const COARSE_FIX_M = 100;

function enterCluesIfDue(draft: Draft, track: Track): void {
  const { state, t } = draft;
  const distanceM = gapM(track.at, STOP);
  if (distanceM > CLUE_RANGE_M && track.accuracyM <= distanceM) return;
  if (isRiding(track) || (track.accuracyM > COARSE_FIX_M && state.nowMs - track.startedMs < WARM_UP_MS))
    return;
  setPhase(draft, 'clues');
  state.nearConfirmed = !isWeak(track.accuracyM);
  if (state.nearConfirmed) callUnlessJustCalled(draft);
  const justToldWeak = state.signal === 'weak' && state.signalSinceMs === state.nowMs;
  const reason =
    !state.nearConfirmed && t(justToldWeak ? 'guidance.phase.maybeFar' : 'guidance.phase.forced');
  openList(draft, listDirection(state), 'normal', reason);
}

function leaveCluesIfFar(draft: Draft, track: Track): void {
  const { state, t } = draft;
  if (state.signal !== 'good' || state.beacon.level !== 'none') return;
  const distanceM = gapM(track.at, STOP);
  state.nearConfirmed ||= distanceM <= CLUE_RANGE_M;
  if (distanceM <= CLUE_RANGE_M + track.accuracyM + (state.nearConfirmed ? LEAVE_MARGIN_M : 0)) return;
  setPhase(draft, 'approach');
  state.list = null;
  say(draft, 'notice', 'normal', state.clues.length > 0 && t('guidance.phase.tooFar'));
  state.callOwed = true;
}

export function switchPhaseIfDue(draft: Draft): void {
  const { track, phase, signal } = draft.state;
  if (!track || signal === 'lost') return;
  if (phase === 'approach') enterCluesIfDue(draft, track);
  else leaveCluesIfFar(draft, track);
}
