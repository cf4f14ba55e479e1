import type { RiderClue } from '../models/clue';
import type { Fix } from '../models/position';
import type { Settings } from '../models/settings';
import type { SpeechOutcome, SpeechPriority } from '../models/speech';
import type { Stop } from '../models/stop';
import type { PositionLead } from './position/words';

export type GuidancePhase = 'approach' | 'clues' | 'arrived' | 'ended';
export type BeaconProximity = 'none' | 'far' | 'near' | 'immediate' | 'passed';
export type GuidancePress = 'where' | 'next' | 'previous' | 'repeat' | 'here';
export type PulseStrength = 'light' | 'medium' | 'heavy';
export type EndReason = 'stopped' | 'rodeAway' | 'idle';
export type LocationBlock = 'denied' | 'off' | 'approximate';
export type GuidanceNotice =
  'screenMustStayOn' | 'beaconNeedsScreen' | 'beaconUnavailable' | 'closuresUnchecked';

export type CueTopic =
  | 'approach'
  | 'clue'
  | 'passed'
  | 'signal'
  | 'arrival'
  | 'notice'
  | 'close'
  | 'side'
  | 'across'
  | 'closure'
  | 'bus';
/** What a message is about, such as one clue. A newer message replaces a waiting one on its subject. */
export type Subject = CueTopic | `${CueTopic}:${string}`;

/** A reason why the stop may be the wrong place to wait. */
export interface Closure {
  id: string;
  /** One short sentence, which interrupts. */
  lead: string;
  detail: string;
}

/** A bus that the rider is waiting for. */
export interface AwaitedBus {
  /** The same for every bus on one route and direction. */
  service: string;
  waitMs: number;
  /** "71 to Harvard, 4 minutes" */
  words: string;
}

/** Where an interrupted walk had got to. It holds no position. */
export interface ResumePoint {
  /** The way the rider was walking toward the sign. */
  bearingDeg: number | null;
  clueId: string | null;
}

export interface GuidanceSetup {
  stop: Stop;
  clues: RiderClue[];
  settings: Settings;
  /** A direction that the rider has already picked. */
  bearingDeg?: number;
  resumeAt?: ResumePoint;
  /** The closures that the rider accepted before starting. */
  closures?: Closure[];
}

export type GuidanceInput =
  /** Once a second. */
  | { type: 'tick' }
  /** Raw: the engine rejects what is bad. */
  | { type: 'fix'; fix: Fix }
  /** From true north; null when not calibrated. Valid until the next one, or a pause. */
  | { type: 'compass'; headingDeg: number | null }
  /** It holds until the next fix. */
  | { type: 'locationBlocked'; access: LocationBlock }
  | { type: 'beacon'; distanceM: number }
  | { type: 'beaconUnavailable' }
  | { type: 'press'; control: GuidancePress }
  /** The rider picks a direction; null follows their walk again. */
  | { type: 'direction'; bearingDeg: number | null }
  | { type: 'clues'; clues: RiderClue[] }
  | { type: 'closures'; closures: Closure[] }
  /** Before each tick, soonest first. Stale times give none. */
  | { type: 'buses'; buses: AwaitedBus[] }
  /** Said once a walk, in its turn. */
  | { type: 'notice'; notice: GuidanceNotice }
  /** How the `say` cue with this id ended. Every one must be reported. */
  | { type: 'spoken'; id: number; outcome: SpeechOutcome }
  | { type: 'settings'; settings: Settings }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'end' };

/** `atMs` is the phone's clock, which may be wrong and may jump. */
export type GuidanceEvent = GuidanceInput & { atMs: number };

export interface SayCue {
  kind: 'say';
  id: number;
  topic: CueTopic;
  subject: Subject;
  text: string;
  priority: SpeechPriority;
  /** Set on a position, which `wordsNow` words again when its turn comes. */
  lead?: PositionLead;
}

export type Cue =
  | SayCue
  /** What is waiting on this subject has turned out to be wrong. */
  | { kind: 'retract'; subject: Subject }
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
  /** "Clues for walking east." */
  listHeading: string | null;
  /** "Clue 1 of 3, 60 feet before the sign", with any caveat. */
  cluePlace: string | null;
  clueText: string | null;
  clueIndex: number;
  clueCount: number;
  pickedBearingDeg: number | null;
  /** "Beacon: near"; null where no beacon is in use. */
  beaconLine: string | null;
  /** In short sentences: a closure, a hazard, weak or lost GPS, or a rider who is probably in the wrong place. */
  warning: string | null;
  /** Why guidance has ended. */
  ending: string | null;
}
