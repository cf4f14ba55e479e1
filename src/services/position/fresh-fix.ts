import type { Fix } from '@/core/models/position';

import { riderPosition } from './sensors';

const FRESH_MS = 20_000;
const WAIT_MS = 10_000;

/** Where the phone is now: the `known` fix if it is recent, or else the next one. Null if none comes in time. */
export async function freshFix(known: Fix | null): Promise<Fix | null> {
  const isRecent = (fix: Fix): boolean => Math.abs(Date.now() - fix.timestampMs) <= FRESH_MS;
  if (known && isRecent(known)) return known;

  const cleanups: (() => void)[] = [];
  const fresh = await new Promise<Fix | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), WAIT_MS);
    let first: Fix | undefined;
    const onFix = (fix: Fix): void => {
      // A watch may open with a remembered fix. Any later one is new, even if the phone's clock is wrong.
      first ??= fix;
      if (isRecent(fix) || fix.timestampMs > first.timestampMs) resolve(fix);
    };
    cleanups.push(() => clearTimeout(timer), riderPosition().watchFixes(onFix));
  });
  cleanups.forEach((cleanup) => cleanup());
  return fresh;
}
