import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { watchInBackground } from './background-task';
import { checkCompass, watchCompass } from './compass';
import { FIX_OPTIONS, startWatch } from './native-watch';
import type { PositionSource } from './position-source';
import { toFix } from './readings';

let promptAnswer: Location.LocationPermissionResponse | undefined;

async function currentPermission(ask: boolean): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  if (permission.status !== Location.PermissionStatus.UNDETERMINED) return permission;
  if (ask) return (promptAnswer = await Location.requestForegroundPermissionsAsync());
  // A browser that allows location for one visit may go on saying that it has not asked.
  return Platform.OS === 'web' ? (promptAnswer ?? permission) : permission;
}

export const devicePosition: PositionSource = {
  watchCompass,
  watchInBackground,

  async access(ask) {
    try {
      if (!(await Location.hasServicesEnabledAsync())) return 'off';
      const permission = await currentPermission(ask);
      if (permission.status !== Location.PermissionStatus.GRANTED) return 'denied';
      const rough = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
      return rough ? 'approximate' : 'granted';
    } catch {
      return 'denied';
    }
  },

  async recentFix() {
    const options = { maxAge: 60_000, requiredAccuracy: 100 };
    const last = await Location.getLastKnownPositionAsync(options).catch(() => null);
    return last && toFix(last);
  },

  watchFixes(onFix) {
    // Android's compass proves itself on the way, since a volunteer stands still to write a clue.
    const stopCompass = Platform.OS === 'android' ? watchCompass(() => {}) : undefined;
    const stopFixes = startWatch<Location.LocationObject>(
      (listener) => Location.watchPositionAsync(FIX_OPTIONS, listener),
      (location) => {
        const fix = toFix(location);
        if (!fix) return;
        checkCompass(fix);
        onFix(fix);
      },
    );
    return () => {
      stopFixes();
      stopCompass?.();
    };
  },
};
