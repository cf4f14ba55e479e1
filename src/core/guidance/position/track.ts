import { median } from '../../utils/collections';
import { RADIANS_PER_DEGREE } from '../../utils/geometry';
import { correct, type Estimate, firstEstimate, predict } from './kalman';
import { INDEPENDENT_FIXES, offLineM, wanderM } from './noise';
import { gapM, meanBearing } from './plane';
import { hasCourse, type Sample } from './sample';

/** Where the rider is and has lately been, from accepted fixes only. */
export interface Track {
  at: Estimate;
  atMs: number;
  startedMs: number;
  /** The phone's own figure, or the scatter of its fixes where that is worse. */
  accuracyM: number;
  /** The fixes' scatter from one to the next, and over a few seconds. */
  jitterM: number;
  wanderM: number;
  /** The last few accepted fixes, oldest first. */
  recent: Sample[];
  /** Rejected fixes in a row that agree with each other. */
  jumps: Sample[];
}

const RECENT_FIXES = 30;
const RESTART_AFTER_MS = 30_000;
/** Fixes delivered in a bunch still count as steps. */
const MIN_STEP_S = 0.4;
const JUMP_FLOOR_M = 10;
const JUMPS_TO_RELOCATE = 4;
const FASTEST_MPS = 35;
/** Most of a fix's stated error is slow drift; this much of it changes from one fix to the next. */
const JITTER_PER_ACCURACY = 0.15;
const JITTER_MEMORY = 0.9;
const SURPRISE_SIGMAS = 2;
const VELOCITY_ERROR_MPS = 0.8;

const noiseOf = (sample: Sample, jitterM: number): number =>
  Math.max(jitterM, JITTER_PER_ACCURACY * sample.accuracyM);

const secondsBetween = (fromMs: number, toMs: number): number => Math.max(MIN_STEP_S, (toMs - fromMs) / 1000);

function startTrack(sample: Sample, jitterM: number): Track {
  const { atMs, accuracyM } = sample;
  const at = firstEstimate(sample, noiseOf(sample, jitterM));
  return {
    at,
    atMs,
    startedMs: atMs,
    accuracyM,
    jitterM,
    recent: [sample],
    wanderM: jitterM,
    jumps: [],
  };
}

function nextJitter({ jitterM, recent }: Track, last: Sample): number {
  const [first, middle] = recent.slice(-2);
  if (!first || !middle || last.atMs - first.atMs > 5000) return jitterM;
  return JITTER_MEMORY * jitterM + ((1 - JITTER_MEMORY) * offLineM(first, middle, last)) / 1.5;
}

/** With the phone's own velocity to carry the track along, positions can be averaged over their wander. */
function filter(track: Track, expected: Estimate, sample: Sample, jitterM: number): Estimate {
  // The more a fix surprises, the less it pulls.
  const surpriseM = gapM(expected, sample) / SURPRISE_SIGMAS - Math.sqrt(expected.positionVar);
  const noiseM = Math.max(noiseOf(sample, jitterM), surpriseM);
  const { speedMps } = sample;
  // A speed of 0 may mean "unknown", but not straight after real ones.
  if (speedMps === 0 && track.recent.slice(-INDEPENDENT_FIXES).some((fix) => fix.speedMps)) {
    return correct(
      { ...expected, x: track.at.x, y: track.at.y, velocity: { x: 0, y: 0 } },
      'position',
      sample,
      noiseM,
    );
  }
  if (!speedMps || !hasCourse(sample, expected.velocity))
    return correct(expected, 'position', sample, noiseM);
  // Scattered courses would partly cancel, and the track would fall behind the rider.
  const latest = [...track.recent.slice(-INDEPENDENT_FIXES), sample].filter((fix) =>
    hasCourse(fix, expected.velocity),
  );
  const angle = meanBearing(latest.map((fix) => fix.courseDeg!)).bearingDeg * RADIANS_PER_DEGREE;
  const velocity = { x: speedMps * Math.sin(angle), y: speedMps * Math.cos(angle) };
  const moving = correct(expected, 'velocity', velocity, VELOCITY_ERROR_MPS);
  return correct(moving, 'position', sample, Math.max(noiseM, track.wanderM * Math.sqrt(INDEPENDENT_FIXES)));
}

function accept(track: Track, expected: Estimate, sample: Sample): Track {
  const jitterM = nextJitter(track, sample);
  const recent = [...track.recent.slice(1 - RECENT_FIXES), sample];
  const statedM = median(recent.slice(-3).map((fix) => fix.accuracyM));
  return {
    at: filter(track, expected, sample, jitterM),
    atMs: sample.atMs,
    startedMs: track.startedMs,
    accuracyM: Math.max(statedM, 1.5 * jitterM),
    jitterM,
    wanderM: wanderM(recent),
    recent,
    jumps: [],
  };
}

/** One jump is an error. Several that agree mean that the track was the error. */
function noteJump(track: Track, sample: Sample): Track {
  const last = track.jumps.at(-1);
  const reachM = last && sample.accuracyM + FASTEST_MPS * secondsBetween(last.atMs, sample.atMs);
  const jumps = last && gapM(last, sample) <= reachM! ? [...track.jumps, sample] : [sample];
  if (jumps.length < JUMPS_TO_RELOCATE) return { ...track, jumps };
  const moved = jumps.slice(1).reduce(extendTrack, startTrack(jumps[0]!, track.jitterM));
  return moved.recent.length === jumps.length ? moved : { ...track, jumps: jumps.slice(1) };
}

/** The sample was accepted if it is the last of the result's `recent`. */
export function extendTrack(track: Track | null, sample: Sample): Track {
  if (!track || sample.atMs - track.atMs > RESTART_AFTER_MS) return startTrack(sample, track?.jitterM ?? 0);
  const last = track.recent.at(-1)!;
  if (sample.atMs < last.atMs || (sample.atMs === last.atMs && gapM(last, sample) === 0)) return track;
  // A first guess from cell towers should not drag on the satellite fix that follows it.
  if (sample.accuracyM * 4 < Math.min(track.accuracyM, last.accuracyM)) return startTrack(sample, 0);

  const expected = predict(track.at, secondsBetween(track.atMs, sample.atMs));
  const reachM =
    Math.max(JUMP_FLOOR_M, 1.5 * Math.max(sample.accuracyM, track.accuracyM), 4 * track.jitterM) +
    3 * Math.sqrt(expected.positionVar);
  return gapM(expected, sample) > reachM ? noteJump(track, sample) : accept(track, expected, sample);
}
