import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PositionSource } from './position-source';
import { toFix, toHeading } from './readings';

const WATCH_OPTIONS = {
  // Lower settings wait for 25 m or more of movement on Android.
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog would send the app to the background each time a watch starts.
  mayShowUserSettingsDialog: false,
  // The web build hands these options to the browser as they are.
  enableHighAccuracy: true,
};

/** Lets a watch be stopped at once, even while it is still starting. */
function stoppable<T>(
  start: (listener: (value: T) => void) => Promise<Location.LocationSubscription>,
  onValue: (value: T) => void,
  onFailure: () => void,
): () => void {
  let stopped = false;
  const starting = start((value) => {
    if (!stopped) onValue(value);
  }).catch(() => {
    if (!stopped) onFailure();
  });
  return () => {
    stopped = true;
    starting.then((subscription) => subscription?.remove());
  };
}

export const devicePosition: PositionSource = {
  async access(ask) {
    try {
      if (!(await Location.hasServicesEnabledAsync())) return 'off';
      let permission = await Location.getForegroundPermissionsAsync();
      if (ask && permission.status === 'undetermined') {
        permission = await Location.requestForegroundPermissionsAsync();
      }
      if (permission.status !== 'granted') return 'denied';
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

  watchFixes: (onFix, onTrouble) =>
    stoppable<Location.LocationObject>(
      (listener) => Location.watchPositionAsync(WATCH_OPTIONS, listener, onTrouble),
      (location) => {
        const fix = toFix(location);
        if (fix) onFix(fix);
      },
      onTrouble,
    ),

  watchCompass(onHeading) {
    // A browser has no compass here, and asking for one breaks every later position watch.
    if (Platform.OS === 'web') return () => {};
    let last: number | null = null;
    return stoppable<Location.LocationHeadingObject>(
      (listener) => Location.watchHeadingAsync(listener),
      (reading) => {
        const heading = toHeading(reading);
        if (heading !== last) onHeading(heading);
        last = heading;
      },
      () => onHeading(null),
    );
  },
};
