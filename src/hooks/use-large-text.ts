import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { textScale } from '@/services/text-scale';

function subscribe(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}
const currentScale = (): number => textScale(Dimensions.get('window').fontScale);

/** Unlike useWindowDimensions, this does not redraw every row when a keyboard opens. */
export const useTextScale = (): number => useSyncExternalStore(subscribe, currentScale);

/** From this size, parts that sit side by side stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.5;
