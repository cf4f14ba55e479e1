import { median } from '../utils/collections';

/** A second's packets, as the decibels by which they are weaker than the beacon's power at 1 m. */
export interface Loss {
  lossDb: number;
  /** How far off that may be, judging by how much the latest packets differ from one to the next. */
  scatterDb: number;
}

export interface LossMeter {
  add(lossDb: number): void;
  /** The packets since the last call, or null if there were none. */
  take(): Loss | null;
}

const PACKETS_FOR_SCATTER = 21;
const TRIMMED_SHARE = 0.2;

/** Ignores wild packets as a median does, and wavers less. */
function trimmedMean(values: number[]): number {
  const cut = values.length > 2 ? Math.ceil(values.length * TRIMMED_SHARE) : 0;
  const kept = [...values].sort((a, b) => a - b).slice(cut, values.length - cut);
  return kept.reduce((sum, value) => sum + value) / kept.length;
}

export function createLossMeter(): LossMeter {
  let second: number[] = [];
  let latest: number[] = [];
  return {
    add: (lossDb) => void second.push(lossDb),
    take() {
      const packets = second;
      if (!packets.length) return null;
      second = [];
      latest = [...latest, ...packets].slice(-PACKETS_FOR_SCATTER);
      const steps = latest.slice(1).map((lossDb, index) => Math.abs(lossDb - latest[index]!));
      const scatterDb = steps.length ? median(steps) / Math.sqrt(packets.length) : 0;
      return { lossDb: trimmedMean(packets), scatterDb };
    },
  };
}
