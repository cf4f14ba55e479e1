import { PermissionsAndroid, Platform } from 'react-native';
import type BleManager from 'react-native-ble-manager';

/** The library binds to its native half on import, so it is loaded only at a stop with a beacon. */
export const loadBluetooth = (): typeof BleManager =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('react-native-ble-manager') as { default: typeof BleManager }).default;

const ANDROID_12 = 31;

let asking: Promise<unknown> | undefined;
let starting: Promise<void> | undefined;

/** Before Android 12 a scan needs only the precise location that guidance already has. iOS asks by itself. */
export async function mayScan(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12) return true;
  const permission = PermissionsAndroid.PERMISSIONS.BLUETOOTH_SCAN;
  // The dialog can pause guidance, and resuming starts the scanner again. Asking each time would loop.
  await (asking ??= PermissionsAndroid.request(permission));
  return PermissionsAndroid.check(permission);
}

/** Starting the library twice would replace its scanner while a scan is running. */
export const startBluetooth = (): Promise<void> => (starting ??= loadBluetooth().start({ showAlert: false }));
