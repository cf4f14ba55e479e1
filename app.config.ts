import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import palette from './src/components/ui/palette.json';
import en from './src/locales/en.json';

const APP_ID = 'org.busstopnavigator.app';
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY as string | undefined;

const config: ExpoConfig = {
  name: en.app.name,
  slug: 'accessible-bus-stop-navigator',
  version: '0.1.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A backup would copy the session token off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: palette.light.header },
    permissions: [
      'android.permission.VIBRATE',
      // expo-task-manager delivers each fix as a persisted job, and crashes without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { bundler: 'metro', output: 'single', lang: 'en', favicon: './assets/icon.png' },
  extra: { hasMapsKey: Boolean(mapsKey) },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.app.locationPermission,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links CoreMotion, and Apple refuses an upload that gives no purpose for it.
        motionUsagePermission: en.app.motionPermission,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['react-native-ble-manager', { bluetoothAlwaysPermission: en.app.bluetoothPermission }],
    './modules/beacon-ranging/app.plugin.js',
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};

// expo-task-manager adds an unused `fetch` mode, and expo-audio's switch would also add an Android media service.
export default withInfoPlist(config, (mod) => {
  mod.modResults.UIBackgroundModes = ['audio', 'location'];
  return mod;
});
