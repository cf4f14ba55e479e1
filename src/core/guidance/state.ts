import type { RiderClue } from '../models/clue';
import type { Settings } from '../models/settings';
import type { Stop } from '../models/stop';
import type { Offset } from '../utils/geometry';
import type { ClueOrder } from './clues/order';
import type { FixClock } from './position/fix-clock';
import type { Sighting } from './position/sighting';
import type { Track } from './position/track';
import type { Travel } from './position/travel';
import type {
  AwaitedBus,
  BeaconProximity,
  Closure,
  Cue,
  EndReason,
  GuidanceNotice,
  GuidancePhase,
  LocationBlock,
  Subject,
} from './types';

export interface ClueList extends ClueOrder {
  index: number;
  /** Opened by a press in the approach. The walk sets its own list later. */
  preview: boolean;
  /** The direction was not seen in the rider's walk, so a first steady walk may replace it. */
  guessed: boolean;
  /** The rider was last seen walking the opposite way. */
  reversed: boolean;
  /** They have been beyond the sign, so they may have turned round unseen. */
  beenPast: boolean;
  /** Clues farther than this from the sign are probably behind the rider. */
  behindBeyondM: number | null;
  /** Until the rider has heard which way the list is for, every clue opens with that. */
  headingHeard: boolean;
  /** The rider has heard the current clue out, or asked for it, so Next may leave it. */
  mayAdvance: boolean;
  /** The clues that will not be read unasked again. */
  readIds: string[];
}

export interface Overshoot {
  /** Where the rider began to close in, to tell passing the stop from turning back. */
  cameFrom: Offset;
  closestM: number;
  closestAccuracyM: number;
  farthestM: number;
  /** Since when the fixes have shown the rider leaving. */
  leavingSinceMs: number | null;
  warned: 'passed' | 'away' | null;
}

export interface BeaconState {
  level: BeaconProximity;
  /** Near or far readings in a row since "immediate"; null when the rider has not been there. */
  readingsSinceImmediate: number | null;
  inRangeAtMs: number | null;
  /** The closest level spoken on this approach, so a wavering signal does not chatter. */
  spokenLevel: 'far' | 'near' | null;
  trouble: 'lost' | 'unavailable' | null;
  toldArrival: boolean;
  pulseMs: number | null;
}

/** What is said once a walk. */
export type Fact = GuidanceNotice | 'caution' | 'close' | 'sidewalks' | 'across' | 'nextBus' | 'waiting';

export interface PendingMessage {
  id: number;
  subject: Subject;
  /** It answers a press. */
  asked: boolean;
  atMs: number;
}

export type Hand = 'left' | 'right';

export interface StreetState {
  /** The hand that the street should be on, and where the rider's walk first showed it. */
  seen: (Offset & { hand: Hand }) | null;
  toldHand: Hand | null;
  /** Since when GPS has put the rider on the far side of the street. */
  acrossSinceMs: number | null;
}

/** Plain data, never mutated. Read it through `guidanceView`. Times are on the engine's own clock. */
export interface GuidanceState {
  stop: Stop;
  /** Approved clues only. */
  clues: RiderClue[];
  settings: Settings;
  phase: GuidancePhase;
  endReason: EndReason | null;
  paused: boolean;
  /** The engine's clock, which never runs backward. */
  nowMs: number;
  /** The phone's clock at the last event. */
  wallMs: number;

  /** Messages that are waiting or being spoken. */
  pending: PendingMessage[];
  messageCount: number;
  told: Fact[];
  /** Notices that are waiting for a quiet moment. */
  notices: GuidanceNotice[];
  closures: Closure[];

  fixClock: FixClock;
  track: Track | null;
  /** As of the track's last fix. */
  travel: Travel | null;
  compassDeg: number | null;
  sighting: Sighting | null;
  signal: 'waiting' | 'good' | 'weak' | 'lost';
  signalSinceMs: number;
  /** Why no fixes can come, where the phone has said. */
  blocked: LocationBlock | null;
  /** When a fix was last accepted, or the wait for one began. */
  heardAtMs: number;
  /** Set until the first fix after a gap, with the way that the rider was walking to the sign before it. */
  gap: { bearingDeg: number | null } | null;

  lastCall: (Offset & { atMs: number }) | null;
  /** Set when the rider should hear the position as soon as there is one. */
  callOwed: boolean;
  /** That position had no clock hour, so the next call comes as soon as there is one. */
  hourOwed: boolean;
  /** Where the rider was when guidance last fell silent. */
  quietFrom: Offset | null;
  overshoot: Overshoot | null;

  list: ClueList | null;
  /** A rider who starts within range, already walking, hears the first clue as soon as the voice is free. */
  clueOwed: boolean;
  pickedBearingDeg: number | null;
  /** False while the clue phase rests on weak GPS or a resumed walk, and not on a good fix. */
  nearConfirmed: boolean;
  /** Where the rider began walking a way that has other clues. */
  newWay: (Offset & { bearingDeg: number }) | null;
  /** What Repeat repeats during the approach. */
  lastRead: 'position' | 'clue';

  /** When the rider was last in a vehicle. */
  rodeAtMs: number | null;
  /** Since when the rider has stood near the sign. */
  standingSinceMs: number | null;
  /** They have waited there, and not walked off since. */
  waited: boolean;
  /** The last time that the rider came nearer or pressed something. */
  progress: { distanceM: number | null; atMs: number };

  street: StreetState;
  buses: AwaitedBus[];
  /** By service: the bus that was last announced as coming. */
  toldBuses: Record<string, { dueAtMs: number; arriving: boolean }>;
  beacon: BeaconState;
}

export interface GuidanceStep {
  state: GuidanceState;
  cues: Cue[];
}

/** Whether the rider is still being led to the sign. */
export const isGuiding = ({ phase }: { phase: GuidancePhase }): boolean =>
  phase === 'approach' || phase === 'clues';

export const rodeWithin = ({ rodeAtMs, nowMs }: GuidanceState, ms: number): boolean =>
  rodeAtMs !== null && nowMs - rodeAtMs <= ms;

const WAITING_AFTER_MS = 10_000;

export const isWaiting = ({ phase, standingSinceMs, nowMs }: GuidanceState): boolean =>
  phase === 'arrived' || (standingSinceMs !== null && nowMs - standingSinceMs >= WAITING_AFTER_MS);
