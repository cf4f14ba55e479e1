import { Platform } from 'react-native';

const BROWSER_DEFAULT_PX = 16;

let browserScale: number | undefined;

/** react-native-web always reports a scale of 1, so there it comes from the browser's text size. */
export function textScale(reported: number): number {
  if (Platform.OS !== 'web') return reported;
  browserScale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
  return browserScale;
}
