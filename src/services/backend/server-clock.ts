/** The `Date` header is only good to the second, plus the time in transit. */
const TOLERANCE_MS = 15_000;

let offsetMs = 0;

export function noteServerTime(dateHeader: unknown): void {
  const gap = Date.parse(String(dateHeader)) - Date.now();
  if (!Number.isNaN(gap)) offsetMs = Math.abs(gap) > TOLERANCE_MS ? gap : 0;
}

/** Now, by the backend's clock when the phone's is wrong, so that "4 minutes" stays true. */
export const serverNow = (): number => Date.now() + offsetMs;

export const isClockWrong = (): boolean => offsetMs !== 0;
