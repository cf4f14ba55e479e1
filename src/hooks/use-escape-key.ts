import { useEffect } from 'react';
import { Platform } from 'react-native';

/** The browser's stand-in for a screen reader's escape gesture. A dialog handles the key itself. */
export function useEscapeKey(onEscape: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !onEscape) return;
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !document.querySelector('[aria-modal]')) onEscape();
    };
    // On key up and before the dialog's own listener, so that one press never does both.
    window.addEventListener('keyup', onKey, true);
    return () => window.removeEventListener('keyup', onKey, true);
  }, [onEscape]);
}
