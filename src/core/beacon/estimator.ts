import { median } from '../utils/collections';
import { type BeaconLevel, LEVEL_EDGE_M, levelAt } from './levels';
import { createLossMeter } from './path-loss';
import { AWAY_FROM_SIGN, detectSign } from './sign-detector';

export interface RangeEstimator {
  /** One raw packet's signal strength. */
  hear(rssi: number): void;
  /** Call once a second: the distance, or null if nothing was heard in that second. */
  read(): number | null;
}

/** In the open, a signal loses 20 dB for each tenfold distance. */
const DB_PER_DECADE = 20;
const WEAKEST_DBM = -110;
const SMOOTHING_S = 3;
/** After this long a silence, earlier packets say nothing of where the rider is. */
const FORGET_AFTER_S = 5;
/** How far past a level's outer edge the signal must put the rider before they drop out of it. */
const STICKINESS = 1.3;

/** The distances that the engine reads as each level. */
const LEVEL_SPAN_M: Record<BeaconLevel, [number, number]> = {
  immediate: [0, LEVEL_EDGE_M.immediate - 0.1],
  near: [LEVEL_EDGE_M.immediate, LEVEL_EDGE_M.near],
  far: [LEVEL_EDGE_M.near, LEVEL_EDGE_M.far],
  none: [LEVEL_EDGE_M.far, Infinity],
};

function levelAwayFromSign(was: BeaconLevel, distanceM: number): BeaconLevel {
  if ((was === 'near' || was === 'far') && levelAt(distanceM / STICKINESS) === was) return was;
  return levelAt(Math.max(LEVEL_EDGE_M.immediate, distanceM));
}

/** Turns one beacon's raw packets into a distance a second, whose level changes only when the rider moves. */
export function createRangeEstimator(txPowerDbm: number): RangeEstimator {
  const meter = createLossMeter();
  let losses: number[] = [];
  let silentS = 0;
  let detector = AWAY_FROM_SIGN;
  let level: BeaconLevel = 'none';

  return {
    hear(rssi) {
      // iOS reports a beacon that it has stopped hearing as 0, and Android as 127.
      if (rssi < 0 && rssi >= WEAKEST_DBM) meter.add(txPowerDbm - rssi);
    },

    read() {
      const loss = meter.take();
      if (!loss) {
        if (++silentS === FORGET_AFTER_S) [losses, detector, level] = [[], AWAY_FROM_SIGN, 'none'];
        return null;
      }
      silentS = 0;
      losses = [...losses.slice(1 - SMOOTHING_S), loss.lossDb];
      detector = detectSign(detector, loss);

      const distanceM = 10 ** (median(losses) / DB_PER_DECADE);
      level = detector.atSign ? 'immediate' : levelAwayFromSign(level, distanceM);
      const [leastM, mostM] = LEVEL_SPAN_M[level];
      return Math.min(mostM, Math.max(leastM, distanceM));
    },
  };
}
