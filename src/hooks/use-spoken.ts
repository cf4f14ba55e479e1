import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { speak } from '@/stores/notice';

/** Speaks a line that the screen shows, once each time it or `occasion` changes. */
export function useSpoken(text: string | null, occasion?: string): void {
  const focused = useIsFocused();
  const last = useRef<string>('');
  useEffect(() => {
    const key = JSON.stringify([text, occasion]);
    if (!focused || key === last.current) return;
    last.current = key;
    if (text) speak(text);
  }, [text, occasion, focused]);
}
