import { type Draft, hint, say } from './draft';
import type { GuidanceState } from './state';
import type { TextKey } from '../wording/sentences';

const LOST_AFTER_MS = 10_000;
const WEAK_ABOVE_M = 25;
const GOOD_BELOW_M = 18;
/** GPS at the edge of weak would otherwise be announced every few seconds. */
const WEAK_FOR_AT_LEAST_MS = 10_000;
const CLEARLY_GOOD_M = 10;
/** A phone's first fixes are often poor, and soon improve. */
export const WARM_UP_MS = 4000;

export const isWeak = (accuracyM: number): boolean => accuracyM > WEAK_ABOVE_M;

function judgeSignal({
  signal,
  signalSinceMs,
  heardAtMs,
  nowMs,
  track,
}: GuidanceState): GuidanceState['signal'] {
  if (nowMs - heardAtMs >= LOST_AFTER_MS) return 'lost';
  if (!track) return signal;
  if (signal !== 'weak') return isWeak(track.accuracyM) ? 'weak' : 'good';
  const settled = nowMs - signalSinceMs >= WEAK_FOR_AT_LEAST_MS;
  return track.accuracyM <= (settled ? GOOD_BELOW_M : CLEARLY_GOOD_M) ? 'good' : 'weak';
}

/** Says when GPS is weak, when it has gone silent, and when it is back. */
export function watchSignal(draft: Draft): void {
  const { state, t } = draft;
  const [was, now] = [state.signal, judgeSignal(state)];
  if (now === was) return;
  state.signal = now;
  state.signalSinceMs = state.nowMs;
  // Only a rider who was relying on GPS needs to be interrupted.
  const priority = was === 'waiting' || state.phase === 'clues' ? 'normal' : 'urgent';
  if (now === 'lost') {
    const cluesHint = state.clues.length > 0 && hint(draft, 'guidance.signal.cluesHint');
    say(
      draft,
      'signal',
      priority,
      t(state.track ? 'guidance.signal.lost' : 'guidance.signal.none'),
      cluesHint,
    );
  } else if (now === 'weak') {
    say(draft, 'signal', priority, t('guidance.signal.weak'));
  } else if (was !== 'waiting') {
    say(draft, 'signal', 'normal', t('guidance.signal.back'));
    state.callOwed ||= state.phase === 'approach' || !state.clues.length;
  }
}

export function signalWarningKey({ signal, track }: GuidanceState): TextKey | null {
  if (signal === 'lost') return track ? 'guidance.signal.lost' : 'guidance.signal.none';
  return signal === 'weak' ? 'guidance.signal.weak' : null;
}
