import type { SpeechOutcome } from '../models/speech';
import { announceComingBus, announceNextBus } from './buses';
import { callIfDue, callIfOwed } from './calls';
import { noteClueSpoken } from './clues/announce';
import { quietTimeMs, readIfDue } from './clues/reading';
import type { Draft } from './draft';
import { sayNotice } from './notices';
import { awaitsFirstFix, liveTrack, sayIfWaiting } from './signal';
import { isGuiding } from './state';
import { sayHand, sayIfAcross } from './street';

/** A voice that never reports back must not silence guidance for good. */
const UNREPORTED_MS = 90_000;

export function noteSpoken(draft: Draft, id: number, outcome: SpeechOutcome): void {
  const { state } = draft;
  const message = state.pending.find((pending) => pending.id === id);
  state.pending = state.pending.filter((pending) => pending !== message);
  state.quietFrom = state.track && { x: state.track.at.x, y: state.track.at.y };
  if (message) noteClueSpoken(draft, message, outcome);
}

/**
 * All that is neither a warning nor a reply waits for the voice to be free, and then the most pressing
 * thing is said. So nothing goes stale in a queue, and nothing optional makes a clue late.
 */
export function speakIfQuiet(draft: Draft): void {
  const { state } = draft;
  state.pending = state.pending.filter(({ atMs }) => state.nowMs - atMs < UNREPORTED_MS);
  if (state.paused || state.phase === 'ended' || state.pending.length) return;
  const speaks = (rule: (draft: Draft) => void): boolean => {
    rule(draft);
    return state.pending.length > 0;
  };
  if (!isGuiding(state)) return void [announceComingBus, sayNotice, announceNextBus].some(speaks);
  // The distance comes first, even while it waits a moment for a fix or a heading.
  if (awaitsFirstFix(state) || speaks(callIfOwed)) return;
  if (state.callOwed && liveTrack(state)) return;
  // A rider who is about to pocket the phone must not have to wait for this behind the clues.
  if (state.notices[0] === 'screenMustStayOn') return sayNotice(draft);
  if ([sayIfWaiting, sayIfAcross, readIfDue, announceComingBus, sayNotice].some(speaks)) return;
  const roomMs = quietTimeMs(draft);
  [sayHand, callIfDue, announceNextBus].some((rule) => speaks(() => rule(draft, roomMs)));
}
