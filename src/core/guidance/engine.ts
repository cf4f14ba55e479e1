import { wrapDegrees } from '../utils/geometry';
import type { Translate } from '../wording/sentences';
import { noteSpoken, speakIfQuiet } from './agenda';
import { pickDirection, refreshClues } from './clues/changes';
import { markList } from './clues/list';
import { approvedOnly } from './clues/order';
import { type Draft, say } from './draft';
import { arrive, endGuidance, endIfOver } from './ending';
import { forgetPosition, restoreWalk, setPaused } from './gaps';
import { postNotice, takeClosures } from './notices';
import { NEW_FIX_CLOCK } from './position/fix-clock';
import { answerPress } from './presses';
import {
  dropBeacon,
  hearBeacon,
  NO_BEACON,
  noteBeaconUnavailable,
  updateBeacon,
  usesBeacon,
  watchBeaconLoss,
} from './proximity';
import { reviewPosition, takeFix } from './sensing';
import { noteLocationBlocked } from './signal';
import { type GuidanceState, type GuidanceStep, isGuiding } from './state';
import type { GuidanceEvent, GuidanceSetup } from './types';

/** Ticks come every second, so a gap this long is a frozen app or a changed clock. */
const CLOCK_JUMP_MS = 60_000;
/** An older fix may be one of a bunch, so speech waits for the rest of them, or the next tick. */
const PROMPT_FIX_MS = 1500;

const bearingOrNull = (deg: number | null | undefined): number | null =>
  typeof deg === 'number' && Number.isFinite(deg) ? wrapDegrees(deg) : null;

function firstState(setup: GuidanceSetup, atMs: number): GuidanceState {
  return {
    stop: setup.stop,
    clues: approvedOnly(setup.clues),
    settings: setup.settings,
    phase: 'approach',
    endReason: null,
    paused: false,
    nowMs: 0,
    wallMs: atMs,
    pending: [],
    messageCount: 0,
    told: [],
    notices: [],
    closures: setup.closures ?? [],
    fixClock: NEW_FIX_CLOCK,
    track: null,
    travel: null,
    compassDeg: null,
    sighting: null,
    signal: 'waiting',
    signalSinceMs: 0,
    blocked: null,
    heardAtMs: 0,
    gap: null,
    lastCall: null,
    callOwed: true,
    hourOwed: false,
    quietFrom: null,
    overshoot: null,
    list: null,
    clueOwed: false,
    pickedBearingDeg: bearingOrNull(setup.bearingDeg),
    nearConfirmed: false,
    newWay: null,
    lastRead: 'position',
    rodeAtMs: null,
    standingSinceMs: null,
    waited: false,
    progress: { distanceM: null, atMs: 0 },
    street: { seen: null, toldHand: null, acrossSinceMs: null },
    buses: [],
    toldBuses: {},
    beacon: NO_BEACON,
  };
}

/** Stop Detail has just described the stop, so only a hazard is said before the first distance. */
export function startGuidance(setup: GuidanceSetup, atMs: number, t: Translate): GuidanceStep {
  const draft: Draft = { state: firstState(setup, atMs), cues: [], t };
  if (setup.stop.inRoadway) say(draft, 'notice:roadway', 'normal', t('guidance.briefing.roadway'));
  if (setup.resumeAt) restoreWalk(draft, setup.resumeAt);
  return { state: draft.state, cues: draft.cues };
}

function advanceClock(draft: Draft, atMs: number): void {
  const { state } = draft;
  const elapsedMs = atMs - state.wallMs;
  state.wallMs = atMs;
  if (elapsedMs > CLOCK_JUMP_MS) forgetPosition(draft);
  else if (elapsedMs > 0) state.nowMs += elapsedMs;
}

/** The events that matter only on the way to the sign. */
function applyWhileGuiding(draft: Draft, event: GuidanceEvent): void {
  const { state } = draft;
  switch (event.type) {
    case 'beacon':
      if (!state.paused) hearBeacon(draft, event.distanceM);
      return markList(draft);
    case 'beaconUnavailable':
      return noteBeaconUnavailable(draft);
    case 'press':
      state.progress = { ...state.progress, atMs: state.nowMs };
      return event.control === 'here' ? arrive(draft) : answerPress(draft, event.control);
    case 'direction':
      return pickDirection(draft, bearingOrNull(event.bearingDeg));
    case 'clues':
      return refreshClues(draft, event.clues);
  }
}

function applyEvent(draft: Draft, event: GuidanceEvent): void {
  const { state } = draft;
  switch (event.type) {
    case 'tick':
      if (state.paused) return;
      watchBeaconLoss(draft);
      reviewPosition(draft, false);
      return endIfOver(draft);
    case 'fix':
      if (!state.paused && takeFix(draft, event.fix)) reviewPosition(draft, true);
      return;
    case 'compass':
      state.compassDeg = bearingOrNull(event.headingDeg);
      return;
    case 'locationBlocked':
      return noteLocationBlocked(draft, event.access);
    case 'closures':
      return takeClosures(draft, event.closures);
    case 'buses':
      state.buses = event.buses;
      return;
    case 'notice':
      return postNotice(draft, event.notice);
    case 'spoken':
      return noteSpoken(draft, event.id, event.outcome);
    case 'settings':
      state.settings = event.settings;
      return usesBeacon(state) ? updateBeacon(draft) : dropBeacon(draft);
    case 'pause':
    case 'resume':
      return setPaused(draft, event.type === 'pause');
    case 'end':
      return endGuidance(draft, 'stopped');
    default:
      if (isGuiding(state)) applyWhileGuiding(draft, event);
  }
}

const mayPromptSpeech = ({ track, nowMs }: GuidanceState, { type }: GuidanceEvent): boolean =>
  type === 'tick' ||
  type === 'spoken' ||
  (type === 'fix' && track !== null && nowMs - track.atMs <= PROMPT_FIX_MS);

/** One event in, the new state and its cues out. It reads no clock and no sensor, and mutates nothing. */
export function stepGuidance(state: GuidanceState, event: GuidanceEvent, t: Translate): GuidanceStep {
  if (state.phase === 'ended') return { state, cues: [] };
  const draft: Draft = { state: { ...state }, cues: [], t };
  advanceClock(draft, event.atMs);
  applyEvent(draft, event);
  if (mayPromptSpeech(draft.state, event)) speakIfQuiet(draft);
  return { state: draft.state, cues: draft.cues };
}
