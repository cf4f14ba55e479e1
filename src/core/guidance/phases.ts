import { sayPosition } from './calls';
import { announceList } from './clues/announce';
import { dropList, listDirection, setList } from './clues/list';
import { type Draft, say, setPhase, untell } from './draft';
import { isMoving, isRiding } from './position/motion';
import { gapM, STOP } from './position/plane';
import type { Track } from './position/track';
import { isWeak, WARM_UP_MS } from './signal';

const CLUE_RANGE_M = 40;
/** Once the rider has been near, they must be this much farther out before the approach returns. */
const LEAVE_MARGIN_M = 20;
/** A first fix worse than this is a guess from cell towers, and a real one usually follows. */
const COARSE_FIX_M = 100;

export function enterCluesIfDue(draft: Draft, track: Track): void {
  const { state, t } = draft;
  const distanceM = gapM(track.at, STOP);
  if (state.phase !== 'approach' || (distanceM > CLUE_RANGE_M && track.accuracyM <= distanceM)) return;
  if (isRiding(track) || (track.accuracyM > COARSE_FIX_M && state.nowMs - track.startedMs < WARM_UP_MS))
    return;
  setPhase(draft, 'clues');
  state.nearConfirmed = !isWeak(track.accuracyM);
  const walkedIn = state.nearConfirmed && !state.callOwed;
  if (state.nearConfirmed && state.callOwed) sayPosition(draft, 'normal', 'named');
  const justToldWeak = state.signal === 'weak' && state.signalSinceMs === state.nowMs;
  const reason =
    !state.nearConfirmed && t(justToldWeak ? 'guidance.phase.maybeFar' : 'guidance.phase.forced');
  say(draft, 'signal:phase', 'normal', reason);
  // A far clue has already fixed the list.
  if (state.list && !state.list.preview) return;

  const list = setList(draft, listDirection(state));
  // A walker's first clue is chosen when its turn comes, from where they are by then.
  const readsItself = state.nearConfirmed && list.matched && state.settings.autoRead;
  if (readsItself && (walkedIn || isMoving(track))) state.clueOwed = !walkedIn;
  else announceList(draft, 'normal');
}

export function leaveCluesIfFar(draft: Draft, track: Track): void {
  const { state, t } = draft;
  if (state.phase !== 'clues' || state.signal !== 'good' || state.beacon.level !== 'none') return;
  const distanceM = gapM(track.at, STOP);
  state.nearConfirmed ||= distanceM <= CLUE_RANGE_M;
  if (distanceM <= CLUE_RANGE_M + track.accuracyM + (state.nearConfirmed ? LEAVE_MARGIN_M : 0)) return;
  setPhase(draft, 'approach');
  dropList(draft);
  untell(draft, 'close');
  if (isRiding(track)) return;
  say(draft, 'notice:list', 'normal', state.clues.length > 0 && t('guidance.phase.tooFar'));
  state.callOwed ||= state.lastCall?.atMs !== state.nowMs;
}
