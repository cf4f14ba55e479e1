import { stopBriefing } from './briefing';
import { wrapDegrees } from '../utils/geometry';
import type { Translate } from '../wording/sentences';
import { pickDirection, refreshClues } from './clues/changes';
import { listHeading, markCluesBehind, readClue, setList } from './clues/list';
import { approvedOnly } from './clues/order';
import { type Draft, hint, say, setPhase } from './draft';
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
import { forgetPosition, reviewPosition, takeFix } from './sensing';
import { type GuidanceState, type GuidanceStep, isPaused } from './state';
import type { GuidanceEvent, GuidanceSetup } from './types';

/** Ticks come every second, so a gap this long is a frozen app or a changed clock. */
const CLOCK_JUMP_MS = 60_000;
/** A pause this soon, as for the Bluetooth permission dialog, has cut the briefing short. */
const BRIEFING_MS = 5000;

const briefingFor = ({ state, t }: Draft): string[] =>
  stopBriefing({ ...state.stop, clueCount: state.clues.length }, state.settings.units, t);

const bearingOrNull = (deg: number | null | undefined): number | null =>
  typeof deg === 'number' && Number.isFinite(deg) ? wrapDegrees(deg) : null;

function firstState({ stop, clues, settings, bearingDeg }: GuidanceSetup, atMs: number): GuidanceState {
  return {
    stop,
    clues: approvedOnly(clues),
    settings,
    phase: 'approach',
    pausedAtMs: null,
    nowMs: 0,
    wallMs: atMs,
    fixClock: NEW_FIX_CLOCK,
    track: null,
    compassDeg: null,
    sighting: null,
    signal: 'waiting',
    signalSinceMs: 0,
    heardAtMs: 0,
    lastCall: null,
    callOwed: true,
    hourOwed: false,
    overshoot: null,
    list: null,
    pickedBearingDeg: bearingOrNull(bearingDeg),
    nearConfirmed: false,
    newWay: null,
    lastRead: 'position',
    beacon: NO_BEACON,
  };
}

/** Its cues give the briefing, or the clue that the rider had reached. */
export function startGuidance(setup: GuidanceSetup, atMs: number, t: Translate): GuidanceStep {
  const draft: Draft = { state: firstState(setup, atMs), cues: [], t };
  const { state, cues } = draft;
  const { stop, resumeAt } = setup;
  const name = stop.spokenName;
  if (resumeAt?.clueId && state.clues.length) {
    setPhase(draft, 'clues');
    const bearingDeg = state.pickedBearingDeg ?? bearingOrNull(resumeAt.bearingDeg);
    const list = setList(draft, { bearingDeg, guessed: state.pickedBearingDeg === null }, resumeAt.clueId);
    readClue(draft, 'normal', t('guidance.session.restored', { name }), ...listHeading(draft, list));
  } else {
    const opening = hint(draft, 'guidance.session.start', { name }) || t('guidance.session.startShort');
    say(draft, 'notice', 'normal', opening, ...briefingFor(draft));
  }
  return { state, cues };
}

function advanceClock(draft: Draft, atMs: number): void {
  const { state } = draft;
  const elapsedMs = atMs - state.wallMs;
  state.wallMs = atMs;
  if (elapsedMs > CLOCK_JUMP_MS) forgetPosition(draft);
  else if (elapsedMs > 0) state.nowMs += elapsedMs;
}

function finish(draft: Draft, phase: 'arrived' | 'ended'): void {
  dropBeacon(draft);
  setPhase(draft, phase);
}

function setPaused(draft: Draft, paused: boolean): void {
  const { state, t } = draft;
  const { pausedAtMs } = state;
  if (isPaused(state) === paused) return;
  state.pausedAtMs = paused ? state.nowMs : null;
  state.compassDeg = null;
  forgetPosition(draft);
  markCluesBehind(draft);
  dropBeacon(draft, state.beacon.trouble === 'unavailable' ? 'unavailable' : null);
  if (pausedAtMs === null) return;
  say(draft, 'notice', 'normal', t('guidance.session.resumed'));
  if (pausedAtMs < BRIEFING_MS) say(draft, 'notice', 'normal', ...briefingFor(draft));
}

function applyEvent(draft: Draft, event: GuidanceEvent): void {
  const { state } = draft;
  switch (event.type) {
    case 'tick':
      if (isPaused(state)) return;
      watchBeaconLoss(draft);
      return reviewPosition(draft, false);
    case 'fix':
      if (!isPaused(state) && takeFix(draft, event.fix)) reviewPosition(draft, true);
      return;
    case 'compass':
      state.compassDeg = bearingOrNull(event.headingDeg);
      return;
    case 'beacon':
      if (!isPaused(state)) hearBeacon(draft, event.distanceM);
      return markCluesBehind(draft);
    case 'beaconUnavailable':
      return noteBeaconUnavailable(draft);
    case 'press':
      return event.control === 'here' ? finish(draft, 'arrived') : answerPress(draft, event.control);
    case 'direction':
      return pickDirection(draft, bearingOrNull(event.bearingDeg));
    case 'clues':
      return refreshClues(draft, event.clues);
    case 'settings':
      state.settings = event.settings;
      return usesBeacon(state.stop, state.settings) ? updateBeacon(draft) : dropBeacon(draft);
    case 'pause':
    case 'resume':
      return setPaused(draft, event.type === 'pause');
    case 'end':
      return finish(draft, 'ended');
  }
}

/** One event in, the new state and its cues out. It reads no clock and no sensor, and mutates nothing. */
export function stepGuidance(state: GuidanceState, event: GuidanceEvent, t: Translate): GuidanceStep {
  if (state.phase === 'arrived' || state.phase === 'ended') return { state, cues: [] };
  const draft: Draft = { state: { ...state }, cues: [], t };
  advanceClock(draft, event.atMs);
  applyEvent(draft, event);
  return { state: draft.state, cues: draft.cues };
}
