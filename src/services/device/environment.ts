import Constants from 'expo-constants';
import { Image, Platform } from 'react-native';

import type { LatLon } from '@/core/utils/geometry';

import anyAsset from '../../../assets/arrival.wav';

const DEVELOPMENT_PORT = 8080;

/** `npm start` on the machine that serves a development build its assets. */
function developmentUrl(): string {
  const host = /^http:\/\/([^/]+):\d+\//.exec(Image.resolveAssetSource(anyAsset).uri)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

/** The web build asks the server that served it. Metro refuses a release build for a phone with no address. */
export function apiUrl(): string {
  const given = String(process.env.EXPO_PUBLIC_API_URL ?? '')
    .trim()
    .replace(/\/+$/, '');
  return given || (__DEV__ && Platform.OS !== 'web' ? developmentUrl() : '');
}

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
