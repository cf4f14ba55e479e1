import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useRef } from 'react';

import type { GuidanceInput } from '@/core/guidance';
import type { RunningGuidance } from '@/walk/guidance';

/** Runs guidance for as long as the screen is mounted, with the display kept on. `begin` must be stable. */
export function useWalk(begin: () => RunningGuidance): (input: GuidanceInput) => void {
  const running = useRef<RunningGuidance>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    const guidance = begin();
    running.current = guidance;
    return guidance.close;
  }, [begin]);
  return useCallback((input) => running.current?.send(input), []);
}
