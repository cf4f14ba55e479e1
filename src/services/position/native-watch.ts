import { Accuracy, type LocationSubscription } from 'expo-location';

export const FIX_OPTIONS = {
  // Lower settings wait for 25 m or more of movement on Android.
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog would send the app to the background each time a watch starts.
  mayShowUserSettingsDialog: false,
  // The web build hands these options to the browser as they are.
  enableHighAccuracy: true,
};

/** Starts one of expo-location's watches. It can be stopped at once, even while it is still starting. */
export function startWatch<T>(
  start: (listener: (value: T) => void) => Promise<LocationSubscription>,
  onValue: (value: T) => void,
): () => void {
  let stopped = false;
  // A watch that cannot start gives no values, and its users say why from the access or the silence.
  const starting = start((value) => {
    if (!stopped) onValue(value);
  }).catch(() => null);
  return () => {
    stopped = true;
    void starting.then((subscription) => subscription?.remove());
  };
}
