import type { RiderClue } from '../models/clue';
import type { Settings } from '../models/settings';
import type { Stop } from '../models/stop';
import type { Offset } from '../utils/geometry';
import type { ClueOrder } from './clues/order';
import type { FixClock } from './position/fix-clock';
import type { Sighting } from './position/sighting';
import type { Track } from './position/track';
import type { BeaconProximity, Cue, GuidancePhase } from './types';

export interface ClueList extends ClueOrder {
  index: number;
  /** The direction was not seen in the rider's walk, so a first steady walk may replace it. */
  guessed: boolean;
  /** Clues farther than this from the sign are probably behind the rider. */
  behindBeyondM: number | null;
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
  toldUnavailable: boolean;
  pulseMs: number | null;
}

/** Plain data, never mutated. Read it through `guidanceView`. Times are on the engine's own clock. */
export interface GuidanceState {
  stop: Stop;
  /** Approved clues only. */
  clues: RiderClue[];
  settings: Settings;
  phase: GuidancePhase;
  /** Null while the app is in front. */
  pausedAtMs: number | null;
  /** The engine's clock, which never runs backward. */
  nowMs: number;
  /** The phone's clock at the last event. */
  wallMs: number;

  fixClock: FixClock;
  track: Track | null;
  compassDeg: number | null;
  sighting: Sighting | null;
  signal: 'waiting' | 'good' | 'weak' | 'lost';
  signalSinceMs: number;
  /** When a fix was last accepted, or the wait for one began. */
  heardAtMs: number;

  lastCall: (Offset & { atMs: number }) | null;
  /** Set when the rider should hear the position as soon as there is one. */
  callOwed: boolean;
  /** That position had no clock hour, so the next call comes as soon as there is one. */
  hourOwed: boolean;
  overshoot: Overshoot | null;

  /** In the approach, a preview that the rider asked for. */
  list: ClueList | null;
  pickedBearingDeg: number | null;
  /** False while the clue phase rests on weak GPS or a resumed walk, and not on a good fix. */
  nearConfirmed: boolean;
  /** Where the rider began walking a way that has other clues. */
  newWay: (Offset & { bearingDeg: number }) | null;
  /** What Repeat repeats during the approach. */
  lastRead: 'position' | 'clue';

  beacon: BeaconState;
}

export interface GuidanceStep {
  state: GuidanceState;
  cues: Cue[];
}

export const isPaused = (state: GuidanceState): boolean => state.pausedAtMs !== null;
