import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

// react-native-web's useColorScheme subscribes anew on each render, and so misses some changes.
function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
const scheme = (): keyof typeof palette => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** The theme's colours, for the few props that cannot take a class. */
export const usePalette = (): Record<ColorName, string> => palette[useSyncExternalStore(subscribe, scheme)];
