import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { watchForeground } from '@/services/device/app-state';
import { useOnline } from '@/stores/connection';

/**
 * Runs `refresh` when the screen comes into view or the connection returns, and every `everyMs` if given,
 * but never while the screen or the app is hidden. `refresh` must keep its identity between renders.
 */
export function useWhileVisible(refresh: () => unknown, everyMs?: number): void {
  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setInterval> | undefined;
      let visible = true;
      const restart = (): void => {
        clearInterval(timer);
        if (!visible) return;
        refresh();
        if (everyMs) timer = setInterval(refresh, everyMs);
      };
      restart();
      const stopWatching = watchForeground((inFront) => {
        visible = inFront;
        restart();
      });
      const unsubscribe = useOnline.subscribe((online) => online && restart());
      return () => {
        clearInterval(timer);
        stopWatching();
        unsubscribe();
      };
    }, [refresh, everyMs]),
  );
}
