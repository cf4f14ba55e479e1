import type { Fix } from '@/core/models/position';

export type LocationAccess = 'granted' | 'denied' | 'off' | 'approximate';

export interface BackgroundListener {
  /** On Android, fixes may come late and several at once. */
  onFix(fix: Fix): void;
  /** No fix has come for a while, and timers may be frozen. */
  onSilence(): void;
}

export interface BackgroundWatch {
  /** False if the phone refused. It never rejects. */
  started: Promise<boolean>;
  stop(): void;
}

/** Each watch returns the way to stop it. */
export interface PositionSource {
  /** `ask` shows the system's prompt if the rider has not answered it yet. It never rejects. */
  access(ask: boolean): Promise<LocationAccess>;
  /** A fix that the phone already has, good enough to list stops while GPS warms up. It never rejects. */
  recentFix(): Promise<Fix | null>;
  /** Gives fixes while the app is in front. A watch that fails is silent. */
  watchFixes(onFix: (fix: Fix) => void): () => void;
  /** Degrees from true north, or null while the compass cannot be trusted. */
  watchCompass(onHeading: (headingDeg: number | null) => void): () => void;
  /** Keeps fixes coming, and timers running, when the phone is locked. It must be started in front. */
  watchInBackground?(listener: BackgroundListener): BackgroundWatch;
}

/** Well inside the ten seconds after which guidance would blame the GPS signal. */
const ACCESS_CHECK_MS = 3000;

/** Polls for a change of access, since neither Android's quick settings nor a browser sends an event. */
export function watchAccess(
  source: PositionSource,
  initial: LocationAccess,
  onChange: (access: LocationAccess) => void,
): () => void {
  let known = initial;
  let stopped = false;

  async function check(): Promise<void> {
    const access = await source.access(false);
    if (stopped || access === known) return;
    known = access;
    onChange(access);
  }

  const timer = setInterval(() => void check(), ACCESS_CHECK_MS);
  return () => {
    stopped = true;
    clearInterval(timer);
  };
}
