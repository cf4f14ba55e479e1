/** Tells a stale fix from a phone whose clock disagrees with GPS time. */
export interface FixClock {
  /** How far the phone's clock runs ahead of the fixes' timestamps. */
  skewMs: number;
  /** A fix has borne that skew out. */
  settled: boolean;
  /** A different skew that the latest fixes share, and when it was first seen. */
  rival: { skewMs: number; sinceMs: number; timestampMs: number } | null;
}

export const NEW_FIX_CLOCK: FixClock = { skewMs: 0, settled: false, rival: null };

const MAX_AGE_MS = 6000;
/** With the screen locked, Android may hold fixes back and deliver them in a bunch. */
const MAX_DELAY_MS = 20_000;
const SKEW_TOLERANCE_MS = 1200;
const FIRST_PROOF_MS = 1800;
const CHANGE_PROOF_MS = 6000;

/**
 * A fix's age, or null when it is stale. Old timestamps are believed only once they have kept pace with
 * the phone's clock for a while, which neither a cached fix nor a burst of late ones can do.
 * Once a track is `underWay`, a late fix still counts, at its true age.
 */
export function ageFix(
  clock: FixClock,
  timestampMs: number,
  wallMs: number,
  underWay: boolean,
): { clock: FixClock; ageMs: number | null } {
  const skewMs = wallMs - timestampMs;
  const ageMs = skewMs - clock.skewMs;
  if (Math.abs(ageMs) <= MAX_AGE_MS) return { clock: { ...clock, settled: true, rival: null }, ageMs };

  const { rival } = clock;
  const lateMs = underWay && ageMs > 0 && ageMs <= MAX_DELAY_MS ? ageMs : null;
  const keepsPace =
    rival && timestampMs > rival.timestampMs && Math.abs(skewMs - rival.skewMs) <= SKEW_TOLERANCE_MS;
  if (!keepsPace)
    return { clock: { ...clock, rival: { skewMs, sinceMs: wallMs, timestampMs } }, ageMs: lateMs };
  if (wallMs - rival.sinceMs < (clock.settled ? CHANGE_PROOF_MS : FIRST_PROOF_MS))
    return { clock, ageMs: lateMs };
  return { clock: { skewMs, settled: true, rival: null }, ageMs: 0 };
}
