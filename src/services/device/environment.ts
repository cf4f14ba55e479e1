import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { LatLon } from '@/core/utils/geometry';

/** The web build calls the server that served it. A phone build is told where its backend is. */
export const apiUrl = (): string => (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

/** Where the simulated walker starts. The server marks the page this way only when it serves the sample. */
export function sampleStart(): LatLon | null {
  if (Platform.OS !== 'web') return null;
  const content = document.querySelector<HTMLMetaElement>('meta[name="sample-start"]')?.content;
  if (!content) return null;
  const [lat = 0, lon = 0] = content.split(',').map(Number);
  return { lat, lon };
}

/** Android crashes when it mounts a map with no Google key. iOS uses Apple Maps, which needs none. */
export const hasMapTiles = (): boolean =>
  Platform.OS === 'ios' || (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasMapsKey === true);
