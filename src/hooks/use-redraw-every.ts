import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';

/** For what changes with the clock alone. It runs only while the screen is in view. */
export function useRedrawEvery(everyMs: number): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const timer = setInterval(redraw, everyMs);
    return () => clearInterval(timer);
  }, [focused, everyMs]);
}
