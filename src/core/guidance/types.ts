import type { RiderClue } from '../models/clue';
import type { Fix } from '../models/position';
import type { Settings } from '../models/settings';
import type { SpeechPriority } from '../models/speech';
import type { Stop } from '../models/stop';

export type GuidancePhase = 'approach' | 'clues' | 'arrived' | 'ended';
export type BeaconProximity = 'none' | 'far' | 'near' | 'immediate' | 'passed';
export type GuidancePress = 'where' | 'next' | 'previous' | 'repeat' | 'here';
export type CueTopic = 'approach' | 'clue' | 'passed' | 'signal' | 'arrival' | 'notice';
export type PulseStrength = 'light' | 'medium' | 'heavy';

export interface GuidanceSetup {
  stop: Stop;
  clues: RiderClue[];
  settings: Settings;
  /** A direction that the rider has already picked. */
  bearingDeg?: number;
  /** The view's `bearingDeg` and `clueId` when the app was killed. */
  resumeAt?: { bearingDeg: number | null; clueId: string | null };
}

export type GuidanceInput =
  /** Once a second. */
  | { type: 'tick' }
  /** Raw: the engine rejects what is bad. */
  | { type: 'fix'; fix: Fix }
  /** From true north; null when not calibrated. Valid until the next one, or a pause. */
  | { type: 'compass'; headingDeg: number | null }
  | { type: 'beacon'; distanceM: number }
  | { type: 'beaconUnavailable' }
  | { type: 'press'; control: GuidancePress }
  /** The rider picks a direction; null follows their walk again. */
  | { type: 'direction'; bearingDeg: number | null }
  | { type: 'clues'; clues: RiderClue[] }
  | { type: 'settings'; settings: Settings }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'end' };

/** `atMs` is the phone's clock, which may be wrong and may jump. */
export type GuidanceEvent = GuidanceInput & { atMs: number };

export type Cue =
  | { kind: 'say'; topic: CueTopic; text: string; priority: SpeechPriority }
  | { kind: 'phase'; phase: GuidancePhase }
  | { kind: 'clues'; ids: string[] }
  | { kind: 'proximity'; level: BeaconProximity }
  /** A null interval stops the pulses. */
  | { kind: 'pulse'; intervalMs: number | null; strength: PulseStrength }
  /** Comes before its `say`. */
  | { kind: 'tone' };

/** Flat and steady against jitter, so a screen can re-render only when a field changes. */
export interface GuidanceView {
  phase: GuidancePhase;
  /** "270 feet" */
  distance: string | null;
  /** "12 o'clock" or "to the east" */
  direction: string | null;
  clueId: string | null;
  /** "Clue 1 of 3, 60 feet before the sign", with any caveat. */
  cluePlace: string | null;
  clueText: string | null;
  clueIndex: number;
  clueCount: number;
  /** The walking direction that the clue list is for. */
  bearingDeg: number | null;
  pickedBearingDeg: number | null;
  /** "Beacon: near"; null where no beacon is in use. */
  beaconLine: string | null;
  /** Weak or lost GPS, or probably past the stop. */
  warning: string | null;
}
