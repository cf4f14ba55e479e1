import { useWindowDimensions } from 'react-native';

import { useLargeText } from './use-large-text';

const SHORT_SCREEN = 700;

/** Whether only a few lines fit above a screen's fixed controls. */
export function useCramped(): boolean {
  const { height } = useWindowDimensions();
  return useLargeText() || height < SHORT_SCREEN;
}
