// A call is a spoken distance and direction.
import { speakingTimeMs, type SpeechPriority } from '../models/speech';
import type { Sentence, Translate } from '../wording/sentences';
import { type Draft, firstTime, hint, say, sayCue } from './draft';
import { isRiding, mayBeMoving } from './position/motion';
import { gapM, MAP_ERROR_M, STOP, stopAheadM, STREET_WIDTH_M } from './position/plane';
import { sightStop } from './position/sighting';
import type { Track } from './position/track';
import { type PositionLead, positionSentence } from './position/words';
import { liveTrack } from './signal';
import { type GuidanceState, rodeWithin } from './state';
import type { SayCue } from './types';

const CALL_EVERY_M = 20;
/** In the clue phase a call fills a silence this long, since the rider needs to hear that guidance is alive. */
const QUIET_M = 10;
/** A distance on the heels of a clue would be taken for part of it. */
const BREATH_M = 3;
/** Beyond this, a call every 20 m is chatter. */
const FAR_OFF_M = 500;
const FAR_OFF_CALL_SHARE = 0.15;
const MIN_GAP_MS = 6000;
const RIDING_GAP_MS = 60_000;
/** A vehicle that slows or halts for this long is still a vehicle, except where the rider may be getting off. */
const HALT_MS = 30_000;
const ALIGHTING_M = 150;
/** A walker's call waits this long, or this far, for a heading that would give it a clock hour. */
const HEADING_WAIT_MS = 2500;
const HEADING_WAIT_M = 5;

/** A cue's words as of now. A position that has waited its turn is measured again, and is null if there is none. */
export function wordsNow(state: GuidanceState, { text, lead }: SayCue, t: Translate): string | null {
  if (!lead) return text;
  const track = liveTrack(state);
  return track && positionSentence(t, sightStop({ ...state, track }, null), state.settings.units, lead);
}

/** Says the position, if there is one, between any other sentences. The first direction brings the traffic caution. */
export function sayPosition(
  draft: Draft,
  priority: SpeechPriority,
  lead: PositionLead,
  around?: (position: string) => Sentence[],
): void {
  const { state, t } = draft;
  const track = liveTrack(state);
  if (!track) return;
  const sighting = sightStop({ ...state, track }, null);
  state.sighting = sighting;
  state.lastCall = { x: track.at.x, y: track.at.y, atMs: state.nowMs };
  state.hourOwed = (state.hourOwed || state.callOwed) && sighting.clockDeg === null;
  state.callOwed = false;
  state.lastRead = 'position';
  const text = positionSentence(t, sighting, state.settings.units, lead);
  if (around) say(draft, 'approach', priority, ...around(text));
  else sayCue(draft, { subject: 'approach', priority, text, lead });
  if (sighting.compassDeg === null || !firstTime(draft, 'caution')) return;
  const explained = state.phase === 'approach' && hint(draft, 'guidance.position.straightLine');
  say(draft, 'notice:caution', 'normal', explained || t('guidance.position.caution'));
}

const awaitsHeading = ({ sighting }: GuidanceState, track: Track): boolean =>
  sighting?.clockDeg === null && mayBeMoving(track) && !isRiding(track);

export function callIfOwed(draft: Draft): void {
  const { state } = draft;
  const { callOwed, track, nowMs } = state;
  if (!callOwed || !track || (awaitsHeading(state, track) && nowMs - track.startedMs < HEADING_WAIT_MS))
    return;
  sayPosition(draft, 'normal', 'named');
}

/** Within the fix's error, "close" says all there is to say. Just past the sign, the overshoot warning is about to. */
function isWorthCalling({ travel, overshoot }: GuidanceState, track: Track): boolean {
  if (!travel || isRiding(track)) return false;
  const leaving = !overshoot?.warned && stopAheadM(track.at, travel.bearingDeg) < 0;
  return gapM(track.at, STOP) >= track.accuracyM + (leaving ? STREET_WIDTH_M : MAP_ERROR_M);
}

function isCallDue(state: GuidanceState, track: Track): boolean {
  const { lastCall, nowMs, sighting, quietFrom } = state;
  if (!lastCall || state.beacon.level !== 'none') return false;
  const distanceM = gapM(track.at, STOP);
  const riding = rodeWithin(state, distanceM > ALIGHTING_M ? HALT_MS : MIN_GAP_MS);
  if (nowMs - lastCall.atMs < (riding ? RIDING_GAP_MS : MIN_GAP_MS)) return false;
  // What the rider last heard on board may now point the wrong way.
  if (!riding && lastCall.atMs <= (state.rodeAtMs ?? -1)) return true;
  const waitM = awaitsHeading(state, track) ? HEADING_WAIT_M : 0;
  const quietM = gapM(quietFrom ?? lastCall, track.at);
  if (state.phase === 'clues')
    return isWorthCalling(state, track) && quietM >= Math.max(QUIET_M + waitM / 2, track.accuracyM);
  // A rider may not know where north is, so the first clock hour is not kept waiting.
  if (state.hourOwed && typeof sighting?.clockDeg === 'number') return true;
  // Weak GPS wanders 20 m by itself.
  const spacingM =
    distanceM > FAR_OFF_M ? FAR_OFF_CALL_SHARE * distanceM : Math.max(track.accuracyM, CALL_EVERY_M);
  return gapM(lastCall, track.at) >= spacingM + waitM && quietM >= BREATH_M;
}

export function callIfDue(draft: Draft, roomMs: number): void {
  const { state, t } = draft;
  const track = liveTrack(state);
  if (!track || !state.sighting || !isCallDue(state, track)) return;
  const text = positionSentence(t, state.sighting, state.settings.units, 'bare');
  if (speakingTimeMs(text) <= roomMs) sayPosition(draft, 'routine', 'bare');
}
