import { levelAt } from '../beacon/levels';
import { servesPilotRoute } from '../models/stop';
import { type Draft, retract, say } from './draft';
import { postNotice } from './notices';
import { type BeaconState, type GuidanceState, isGuiding } from './state';
import type { BeaconProximity, PulseStrength } from './types';

const PULSES: Record<BeaconProximity, { intervalMs: number | null; strength: PulseStrength }> = {
  none: { intervalMs: null, strength: 'light' },
  far: { intervalMs: 1000, strength: 'light' },
  near: { intervalMs: 500, strength: 'medium' },
  immediate: { intervalMs: 200, strength: 'heavy' },
  passed: { intervalMs: 1500, strength: 'light' },
};
const READINGS_TO_PASS = 3;
const LOST_AFTER_MS = 10_000;

export const NO_BEACON: BeaconState = {
  level: 'none',
  readingsSinceImmediate: null,
  inRangeAtMs: null,
  spokenLevel: null,
  trouble: null,
  toldArrival: false,
  pulseMs: null,
};

/** The server sets `beaconPilot` only when its pilot flag is on. */
export const usesBeacon = (state: GuidanceState): boolean =>
  isGuiding(state) && state.stop.beaconPilot && servesPilotRoute(state.stop) && state.settings.beaconAlerts;

/** Applies a change, and cues the level and the pulses if they differ. */
export function updateBeacon({ state, cues }: Draft, change: Partial<BeaconState> = {}): void {
  const was = state.beacon;
  const level = change.level ?? was.level;
  const pulse = PULSES[state.settings.haptics ? level : 'none'];
  state.beacon = { ...was, ...change, pulseMs: pulse.intervalMs };
  if (level !== was.level) cues.push({ kind: 'proximity', level });
  if (pulse.intervalMs !== was.pulseMs) cues.push({ kind: 'pulse', ...pulse });
}

/** Stops the pulses and forgets this approach, but not what the rider is told only once. */
export function dropBeacon(draft: Draft, trouble: BeaconState['trouble'] = null): void {
  const { toldArrival } = draft.state.beacon;
  updateBeacon(draft, { ...NO_BEACON, toldArrival, trouble });
}

function announceLevel(draft: Draft, was: BeaconState): void {
  const { state, t } = draft;
  const { level } = state.beacon;
  if (level === was.level || level === 'none') return;
  if (level === 'passed') return say(draft, 'passed', 'urgent', t('guidance.beacon.passed'));
  if (level !== 'immediate') {
    if (was.readingsSinceImmediate !== null || was.spokenLevel === 'near' || was.spokenLevel === level)
      return;
    updateBeacon(draft, { spokenLevel: level });
    return say(draft, 'notice:beacon', 'routine', t(`guidance.beacon.${level}`));
  }
  if (was.toldArrival) {
    if (was.level === 'passed' || was.readingsSinceImmediate === null) {
      say(draft, 'notice:beacon', 'urgent', t('guidance.beacon.again'));
    }
    return;
  }
  updateBeacon(draft, { toldArrival: true });
  retract(draft, (subject) => ['close', 'approach', 'notice:beacon'].includes(subject));
  draft.cues.push({ kind: 'tone' });
  say(
    draft,
    'arrival',
    'urgent',
    t(state.clues.length ? 'guidance.beacon.arrival' : 'guidance.beacon.arrivalNoClues'),
  );
}

export function hearBeacon(draft: Draft, distanceM: number): void {
  const { state } = draft;
  // iOS reports an unknown distance as negative, which would pass for "under 1 m".
  if (!usesBeacon(state) || !(distanceM >= 0)) return;
  const was = state.beacon;
  const level = levelAt(distanceM);
  const since = was.readingsSinceImmediate;
  if (level === 'none') {
    // A rider who passed and went out of range starts afresh when they come back.
    const afresh = since === null || was.level === 'passed';
    const trouble = was.trouble === 'lost' ? 'lost' : null;
    return updateBeacon(draft, { level, trouble, readingsSinceImmediate: afresh ? null : 0 });
  }
  // Whatever GPS concluded, a rider at the sign has not passed it.
  if (level === 'immediate') state.overshoot = null;
  const count = level === 'immediate' ? 0 : since === null ? null : Math.min(since + 1, READINGS_TO_PASS);
  updateBeacon(draft, {
    level: count === READINGS_TO_PASS ? 'passed' : level,
    readingsSinceImmediate: count,
    inRangeAtMs: state.nowMs,
    trouble: null,
  });
  announceLevel(draft, was);
}

export function watchBeaconLoss(draft: Draft): void {
  const { state, t } = draft;
  const { inRangeAtMs } = state.beacon;
  if (inRangeAtMs === null || state.nowMs - inRangeAtMs < LOST_AFTER_MS) return;
  dropBeacon(draft, 'lost');
  say(draft, 'signal:beacon', 'normal', t('guidance.beacon.lost'));
}

export function noteBeaconUnavailable(draft: Draft): void {
  if (!usesBeacon(draft.state)) return;
  dropBeacon(draft, 'unavailable');
  postNotice(draft, 'beaconUnavailable');
}
