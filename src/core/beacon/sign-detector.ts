import type { Loss } from './path-loss';

/**
 * Decides whether the rider is at the sign, from each second's loss. One second is too noisy to act on, so it
 * adds up evidence (a CUSUM test): a clear change is believed at once, and a marginal one only when it lasts.
 */
export interface SignDetector {
  atSign: boolean;
  evidenceDb: number;
  /** The strongest signal since reaching the sign. */
  leastLossDb: number;
  weakSeconds: number;
}

export const AWAY_FROM_SIGN: SignDetector = { atSign: false, evidenceDb: 0, leastLossDb: 0, weakSeconds: 0 };

const ARRIVE_BELOW_DB = -1;
const ARRIVE_EVIDENCE_DB = 4;
/** Less than the evidence needed, so one reflection never sounds the tone. */
const ARRIVE_MAX_STEP_DB = 3;

/** The rider's own body fades a signal, so leaving takes a drop from the strongest one, within these bounds. */
const LEAVE_DROP_DB = 16;
const LEAVE_ABOVE_DB = { least: 3, most: 8 };
const LEAVE_EVIDENCE_DB = 4;
/** A fade passes. A milder loss that lasts this long is a step or two away. */
const LEAVE_AFTER_WEAK_S = 8;

/** A scattered signal is strong now and then by chance, so its decibels count for less. */
const trustIn = (scatterDb: number): number => Math.min(1, 2 / (1 + scatterDb));

export function detectSign(detector: SignDetector, { lossDb, scatterDb }: Loss): SignDetector {
  if (!detector.atSign) {
    const evidenceDb = Math.max(
      0,
      detector.evidenceDb + Math.min(ARRIVE_MAX_STEP_DB, (ARRIVE_BELOW_DB - lossDb) * trustIn(scatterDb)),
    );
    return evidenceDb >= ARRIVE_EVIDENCE_DB
      ? { ...AWAY_FROM_SIGN, atSign: true, leastLossDb: lossDb }
      : { ...detector, evidenceDb };
  }
  const { least, most } = LEAVE_ABOVE_DB;
  const leaveAboveDb = Math.min(most, Math.max(least, detector.leastLossDb + LEAVE_DROP_DB));
  const evidenceDb = Math.max(0, detector.evidenceDb + lossDb - leaveAboveDb);
  const weakSeconds = lossDb > least ? detector.weakSeconds + 1 : 0;
  if (evidenceDb < LEAVE_EVIDENCE_DB && weakSeconds < LEAVE_AFTER_WEAK_S) {
    return { atSign: true, evidenceDb, leastLossDb: Math.min(detector.leastLossDb, lossDb), weakSeconds };
  }
  // A head start, so that a fade which ends at once is undone before the rider is told "passed".
  return { ...AWAY_FROM_SIGN, evidenceDb: ARRIVE_MAX_STEP_DB };
}
