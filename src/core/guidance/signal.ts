import type { TextKey } from '../wording/sentences';
import { type Draft, firstTime, hint, say } from './draft';
import type { Track } from './position/track';
import { type GuidanceState, isGuiding } from './state';
import type { LocationBlock } from './types';

/** At the start, the rider hears nothing for this long rather than something before the distance. */
const FIRST_FIX_MS = 3000;
const LOST_AFTER_MS = 10_000;
const WEAK_ABOVE_M = 25;
const GOOD_BELOW_M = 18;
/** GPS at the edge of weak would otherwise be announced every few seconds. */
const WEAK_FOR_AT_LEAST_MS = 10_000;
const CLEARLY_GOOD_M = 10;
/** A phone's first fixes are often poor, and soon improve. */
export const WARM_UP_MS = 4000;

export const isWeak = (accuracyM: number): boolean => accuracyM > WEAK_ABOVE_M;

export const liveTrack = ({ track, signal }: GuidanceState): Track | null =>
  signal === 'lost' ? null : track;

function judgeSignal({
  signal,
  signalSinceMs,
  heardAtMs,
  nowMs,
  track,
  blocked,
}: GuidanceState): GuidanceState['signal'] {
  if (blocked || nowMs - heardAtMs >= LOST_AFTER_MS) return 'lost';
  if (!track) return signal;
  if (signal !== 'weak') return isWeak(track.accuracyM) ? 'weak' : 'good';
  const settled = nowMs - signalSinceMs >= WEAK_FOR_AT_LEAST_MS;
  return track.accuracyM <= (settled ? GOOD_BELOW_M : CLEARLY_GOOD_M) ? 'good' : 'weak';
}

export function signalWarningKey({ signal, track, blocked }: GuidanceState): TextKey | null {
  if (blocked) return `guidance.signal.blocked.${blocked}`;
  if (signal === 'lost') return track ? 'guidance.signal.lost' : 'guidance.signal.none';
  return signal === 'weak' ? 'guidance.signal.weak' : null;
}

function sayTrouble(draft: Draft, key: TextKey, priority: 'urgent' | 'normal'): void {
  const { state, t } = draft;
  say(draft, 'signal', priority, t(key));
  if (state.signal === 'lost' && state.clues.length)
    say(draft, 'notice:signal', 'routine', hint(draft, 'guidance.signal.cluesHint'));
}

/** Says when GPS is weak, when it has gone silent, and when it is back. */
export function watchSignal(draft: Draft): void {
  const { state, t } = draft;
  const [was, now] = [state.signal, judgeSignal(state)];
  if (now === was) return;
  state.signal = now;
  state.signalSinceMs = state.nowMs;
  if (!isGuiding(state)) return;
  const key = signalWarningKey(state);
  // Only a rider who was relying on GPS alone needs to be interrupted.
  if (key) return sayTrouble(draft, key, was === 'waiting' || state.phase === 'clues' ? 'normal' : 'urgent');
  if (was === 'waiting') return;
  say(draft, 'signal', 'normal', t('guidance.signal.back'));
  state.callOwed ||= state.phase === 'approach' || !state.clues.length;
}

/** Names the cause, where silence from GPS would otherwise pass for a lost signal. */
export function noteLocationBlocked(draft: Draft, block: LocationBlock): void {
  const { state } = draft;
  if (state.blocked === block) return;
  state.blocked = block;
  state.signal = 'lost';
  if (isGuiding(state)) sayTrouble(draft, `guidance.signal.blocked.${block}`, 'urgent');
}

export const awaitsFirstFix = ({ signal, nowMs }: GuidanceState): boolean =>
  signal === 'waiting' && nowMs < FIRST_FIX_MS;

export function sayIfWaiting(draft: Draft): void {
  const { signal, lastCall } = draft.state;
  if (signal === 'waiting' && !lastCall && firstTime(draft, 'waiting'))
    say(draft, 'notice:signal', 'routine', draft.t('guidance.signal.waiting'));
}
