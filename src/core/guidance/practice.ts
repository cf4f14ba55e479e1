import type { RiderClue } from '../models/clue';
import type { Fix } from '../models/position';
import type { Stop } from '../models/stop';
import { bearingBetween, type LatLon, metersBetween, moveBy } from '../utils/geometry';
import type { Translate } from '../wording/sentences';

/** Open water in Massachusetts Bay, so the made-up clues belong to no real street. */
const PRACTICE_SIGN: LatLon = { lat: 42.38, lon: -70.8 };
const PRACTICE_BEARING_DEG = 90;
const PRACTICE_WALK_M = 85;

/** The walker's speed down to each distance from the sign: slower as there is more to hear and feel. */
const PACE = [
  { untilM: 40, speedMps: 1.5 },
  { untilM: 10, speedMps: 1 },
  { untilM: 3, speedMps: 0.6 },
  { untilM: 0.4, speedMps: 0.3 },
];
const BEACON_RANGE_M = 12;

export function practiceSetup(t: Translate): { stop: Stop; clues: RiderClue[]; start: LatLon } {
  const clue = (kind: 'fence' | 'surface' | 'pole', distanceFromSignFt: number): RiderClue => ({
    id: `practice-${kind}`,
    kind,
    text: t(`practice.clues.${kind}`),
    approachBearingDeg: PRACTICE_BEARING_DEG,
    distanceFromSignFt,
    status: 'approved',
  });
  const clues = [clue('fence', 90), clue('surface', 30), clue('pole', 0)];
  const name = t('practice.stopName');
  const stop: Stop = {
    id: 'practice-stop',
    name,
    spokenName: name,
    ...PRACTICE_SIGN,
    streetSide: t('practice.streetSide'),
    busHeadingDeg: PRACTICE_BEARING_DEG,
    street: '',
    town: '',
    inRoadway: false,
    stationId: null,
    routeIds: ['70'],
    routes: [],
    outdoor: true,
    beaconPilot: true,
    beacons: [],
    clueCount: clues.length,
    neighbor: null,
  };
  return { stop, clues, start: moveBy(PRACTICE_SIGN, PRACTICE_BEARING_DEG + 180, PRACTICE_WALK_M) };
}

function progress(totalM: number, elapsedS: number): { leftM: number; speedMps: number } {
  let [leftM, seconds] = [totalM, Math.max(0, elapsedS)];
  for (const { untilM, speedMps } of PACE) {
    const legS = Math.max(0, leftM - untilM) / speedMps;
    if (seconds < legS) return { leftM: leftM - seconds * speedMps, speedMps };
    leftM = Math.min(leftM, untilM);
    seconds -= legS;
  }
  return { leftM, speedMps: 0 };
}

/** A walker who goes straight to the sign, slowing as they near it, and then stands there. */
export function scriptedWalk(
  start: LatLon,
  stop: LatLon,
  elapsedS: number,
): Omit<Fix, 'timestampMs'> & { beaconM: number | null } {
  const { leftM, speedMps } = progress(metersBetween(start, stop), elapsedS);
  const courseDeg = bearingBetween(start, stop);
  return {
    ...moveBy(stop, courseDeg + 180, leftM),
    accuracyM: 5,
    courseDeg: speedMps > 0 ? courseDeg : null,
    speedMps,
    beaconM: leftM <= BEACON_RANGE_M ? leftM : null,
  };
}
