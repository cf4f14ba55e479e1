import { useSyncExternalStore } from 'react';
import { Dimensions, Platform } from 'react-native';

const BROWSER_DEFAULT_PX = 16;

let browserScale: number | undefined;

/** react-native-web always reports a scale of 1, so there it comes from the browser's text size. */
function currentScale(): number {
  if (Platform.OS !== 'web') return Dimensions.get('window').fontScale;
  browserScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
  return browserScale;
}

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Unlike useWindowDimensions, this does not redraw every row when a keyboard opens. */
export const useTextScale = (): number => useSyncExternalStore(subscribe, currentScale);

/** From this size, parts that sit side by side stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.5;
