import { useColorScheme } from 'react-native';

import palette from './palette.json';

export type ColorName = keyof typeof palette.light;

/** The theme's colours, for the few props that cannot take a class. */
export const usePalette = (): Record<ColorName, string> =>
  palette[useColorScheme() === 'dark' ? 'dark' : 'light'];
