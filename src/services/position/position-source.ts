import type { Fix } from '@/core/models/position';

export type LocationAccess = 'granted' | 'denied' | 'off' | 'approximate';

/** Each watch returns the way to stop it. */
export interface PositionSource {
  /** `ask` shows the system's prompt if the rider has not answered it yet. */
  access(ask: boolean): Promise<LocationAccess>;
  /** A fix that the phone already has, good enough to list stops while GPS warms up. */
  recentFix(): Promise<Fix | null>;
  watchFixes(onFix: (fix: Fix) => void, onTrouble: () => void): () => void;
  /** Degrees from true north, or null while the compass cannot be trusted. */
  watchCompass(onHeading: (headingDeg: number | null) => void): () => void;
}
