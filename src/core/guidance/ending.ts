import { sayPosition } from './calls';
import { type Draft, retract, say, setPhase, untell } from './draft';
import { sayClosure } from './notices';
import { isMoving, isRiding } from './position/motion';
import { gapM, STOP } from './position/plane';
import type { Track } from './position/track';
import { dropBeacon } from './proximity';
import { type GuidanceState, isWaiting, rodeWithin } from './state';
import { isAcross } from './street';
import type { EndReason } from './types';

/** A bus's length and the map's error. A fix's own error is added. */
const AT_STOP_M = 15;
/** A bus that halts at the stop with the rider on board stands for less than this. */
const DWELL_MS = 60_000;
const LEFT_STOP_M = 50;
const PROGRESS_M = 20;
const IDLE_MS = 30 * 60_000;

/** Whether good GPS contradicts a rider who says that they are at the stop. */
export function isFarOff(state: GuidanceState): boolean {
  const { signal, sighting, beacon } = state;
  if (signal !== 'good' || beacon.toldArrival || !sighting) return false;
  return isAcross(state) || sighting.distanceM > AT_STOP_M + 2 * sighting.accuracyM;
}

/** Keeps track of whether the rider is riding, waiting at the stop, or getting nearer. */
export function watchProgress({ state }: Draft, track: Track): void {
  const { nowMs, progress } = state;
  const distanceM = gapM(track.at, STOP);
  if (isRiding(track)) state.rodeAtMs = nowMs;
  const onFoot = !rodeWithin(state, DWELL_MS);
  const near = distanceM <= AT_STOP_M + track.accuracyM || state.beacon.level !== 'none';
  // Shuffling about while waiting does not start the wait again.
  const stays = near && onFoot && (!isMoving(track) || isWaiting(state));
  state.standingSinceMs = stays ? (state.standingSinceMs ?? nowMs) : null;
  const walkedOff = onFoot && distanceM > LEFT_STOP_M + track.accuracyM && state.travel?.steady === true;
  state.waited = isWaiting(state) || (state.waited && !walkedOff);
  if (progress.distanceM === null || distanceM < progress.distanceM - PROGRESS_M)
    state.progress = { distanceM, atMs: nowMs };
}

/** The rider says that they are at the stop. From here on, only closures and buses are announced. */
export function arrive(draft: Draft): void {
  const { state, t } = draft;
  retract(draft, () => true);
  dropBeacon(draft);
  setPhase(draft, 'arrived');
  state.waited = true;
  // This is when the rider decides whether to wait, so closures and any doubt about them are said again.
  state.notices = state.notices.filter((notice) => notice === 'screenMustStayOn');
  untell(draft, 'closuresUnchecked');
  for (const closure of state.closures) sayClosure(draft, closure);
  say(
    draft,
    'notice:session',
    'reply',
    t('guidance.ending.stopped'),
    isFarOff(state) && t('guidance.position.farOff'),
  );
  if (isFarOff(state)) sayPosition(draft, 'normal', 'named');
}

export function endGuidance(draft: Draft, reason: EndReason): void {
  const { state, t } = draft;
  const key = state.phase === 'arrived' && reason === 'stopped' ? 'stoppedWaiting' : reason;
  retract(draft, () => true);
  dropBeacon(draft);
  setPhase(draft, 'ended');
  state.endReason = reason;
  say(draft, 'notice:session', reason === 'stopped' ? 'reply' : 'normal', t(`guidance.ending.${key}`));
}

export function endIfOver(draft: Draft): void {
  const { track, waited, nowMs, progress } = draft.state;
  const rodeAway = waited && track && isRiding(track) && gapM(track.at, STOP) > LEFT_STOP_M + track.accuracyM;
  if (rodeAway) endGuidance(draft, 'rodeAway');
  else if (nowMs - progress.atMs >= IDLE_MS) endGuidance(draft, 'idle');
}
