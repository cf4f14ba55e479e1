import { type Draft, hint, say } from './draft';
import type { Sentence } from '../wording/sentences';
import { isRiding, mayBeMoving } from './position/motion';
import { gapM, STOP } from './position/plane';
import { sightStop } from './position/sighting';
import type { Track } from './position/track';
import { type PositionLead, positionSentence } from './position/words';
import type { GuidanceState } from './state';

const CALL_EVERY_M = 20;
/** At a stop with no clues, distance is all that the rider has. */
const CALL_EVERY_WITHOUT_CLUES_M = 10;
/** Beyond this, a call every 20 m is chatter. */
const FAR_OFF_M = 500;
const FAR_OFF_CALL_SHARE = 0.15;
const MIN_GAP_MS = 6000;
const RIDING_GAP_MS = 60_000;
/** A walker's call waits this long, or this far, for a heading that would give it a clock hour. */
const HEADING_WAIT_MS = 2500;
const HEADING_WAIT_M = 5;

/** The position as of now, which also counts as the latest call. */
export function callPosition({ state, t }: Draft, lead: PositionLead): Sentence {
  const { track } = state;
  if (!track || state.signal === 'lost') return null;
  state.sighting = sightStop({ ...state, track }, null);
  state.lastCall = { x: track.at.x, y: track.at.y, atMs: state.nowMs };
  state.hourOwed = (state.hourOwed || state.callOwed) && state.sighting.clockDeg === null;
  state.callOwed = false;
  state.lastRead = 'position';
  return positionSentence(t, state.sighting, state.settings.units, lead);
}

function callSpacingM(state: GuidanceState, track: Track): number {
  const distanceM = gapM(track.at, STOP);
  if (distanceM > FAR_OFF_M) return FAR_OFF_CALL_SHARE * distanceM;
  // Weak GPS wanders 20 m by itself.
  return Math.max(track.accuracyM, state.phase === 'approach' ? CALL_EVERY_M : CALL_EVERY_WITHOUT_CLUES_M);
}

function isCallDue(state: GuidanceState, track: Track): boolean {
  const { lastCall, nowMs, sighting } = state;
  const awaitsHeading = sighting?.clockDeg === null && mayBeMoving(track) && !isRiding(track);
  if (state.callOwed || !lastCall) return !awaitsHeading || nowMs - track.startedMs >= HEADING_WAIT_MS;
  if ((state.phase === 'clues' && state.clues.length) || state.beacon.level !== 'none') return false;
  if (nowMs - lastCall.atMs < (isRiding(track) ? RIDING_GAP_MS : MIN_GAP_MS)) return false;
  // A rider may not know where north is, so the first clock hour is not kept waiting.
  if (state.hourOwed && state.phase === 'approach' && typeof sighting?.clockDeg === 'number') return true;
  const waitM = awaitsHeading && state.phase === 'approach' ? HEADING_WAIT_M : 0;
  return gapM(lastCall, track.at) >= callSpacingM(state, track) + waitM;
}

/** Tells the rider how far off they are as the clues begin. */
export function callUnlessJustCalled(draft: Draft): void {
  const { lastCall, callOwed, nowMs } = draft.state;
  if (lastCall && !callOwed && nowMs - lastCall.atMs < MIN_GAP_MS) return;
  say(draft, 'approach', 'normal', callPosition(draft, 'named'));
}

export function callIfDue(draft: Draft): void {
  const { state } = draft;
  if (!state.track || state.signal === 'lost' || !isCallDue(state, state.track)) return;
  if (!state.callOwed) return say(draft, 'approach', 'routine', callPosition(draft, 'bare'));
  // An owed call follows a briefing or a notice, which a routine one would not outlast.
  const caution =
    !state.lastCall && state.sighting?.compassDeg !== null && hint(draft, 'guidance.position.straightLine');
  say(draft, 'approach', 'normal', callPosition(draft, 'named'));
  // A cue of its own, so that it is still heard when a newer position replaces this one.
  say(draft, 'notice', 'normal', caution);
}
