import { Linking, Platform } from 'react-native';

import type { LocationAccess } from './position-source';

/** Opens the page where the rider can fix their location access. Rejects where there is none, as in a browser. */
export async function openLocationSettings(access: LocationAccess): Promise<void> {
  if (access === 'off' && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else await Linking.openSettings();
}
