import { create } from 'zustand';

import type { GuidanceView } from '@/core/guidance';

export interface WalkState {
  /** Null for the practice walk. */
  stopId: string | null;
  view: GuidanceView;
  /** What was said lately and is not shown elsewhere, newest first. */
  transcript: { subject: string; text: string }[];
}

/** What a screen can watch of the latest walk, which `src/walk` runs. It stays once the walk has ended. */
export const useWalk = create<WalkState | null>(() => null);
