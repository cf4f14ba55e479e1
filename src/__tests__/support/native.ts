// Stand-ins for the libraries that have a native half. All of the app's own code runs as it is.
import { randomUUID } from 'node:crypto';

import { useEffect } from 'react';
import { Platform } from 'react-native';

import { phone, reading, watch } from './phone';
import { announce, speech } from './voices';

const fake = (name, exports) => jest.doMock(name, () => ({ __esModule: true, ...exports }));
const nothing = async () => {};

async function permission() {
  const rough = phone.location === 'approximate';
  return {
    status: ['denied', 'undetermined'].includes(phone.location) ? phone.location : 'granted',
    [Platform.OS]: {
      accuracy: { ios: rough ? 'reduced' : 'full', android: rough ? 'coarse' : 'fine' }[Platform.OS],
    },
  };
}
fake('expo-location', {
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => phone.location !== 'off',
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: async () => (
    await phone.prompt,
    (phone.location = 'granted'),
    permission()
  ),
  getLastKnownPositionAsync: async () => phone.position && reading(),
  watchPositionAsync: async (_options, listener) => watch('fix', listener),
  watchHeadingAsync: async (listener) => watch('heading', listener),
});

fake('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo', {
  default: {
    addEventListener: watch,
    isScreenReaderEnabled: async () => phone.screenReader,
    isReduceMotionEnabled: async () => false,
    announceForAccessibility: announce,
    announceForAccessibilityWithOptions: announce,
    sendAccessibilityEvent: ({ props }) => (phone.focus = props.accessibilityLabel ?? props.children),
  },
});
fake('expo-speech', speech);
fake('expo-haptics', {
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  impactAsync: async (style) => phone.pulses.push({ atMs: Date.now(), style }),
});
fake('expo-audio', {
  setAudioModeAsync: nothing,
  createAudioPlayer: () => (phone.players++, { play: () => phone.tones++, remove: () => phone.players-- }),
});
fake('expo-keep-awake', {
  activateKeepAwakeAsync: async (tag) => void (phone.keptAwake = phone.awakeTags.add(tag).size),
  deactivateKeepAwake: async (tag) =>
    void (phone.awakeTags.delete(tag), (phone.keptAwake = phone.awakeTags.size)),
  useKeepAwake: () => useEffect(() => (phone.keptAwake++, () => void phone.keptAwake--), []),
});

const radio = {
  start: async () => void (phone.scanning = true),
  stop: async () => void (phone.scanning = false),
};
fake('react-native-ble-manager', {
  default: {
    start: nothing,
    checkState: async () => phone.bluetooth,
    scan: radio.start,
    stopScan: radio.stop,
    onDidUpdateState: (listener) => watch('bluetooth', listener),
    onDiscoverPeripheral: (listener) => watch('peripheral', listener),
    onStopScan: (listener) => watch('scanStopped', listener),
  },
});
fake('../../../modules/beacon-ranging', { loadBeaconRanging: () => ({ ...radio, addListener: watch }) });
fake('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', {
  default: { PERMISSIONS: {}, request: nothing, check: async () => true },
});

function read(key) {
  if (phone.storageFault === 'unreadable') throw new Error('disk I/O error');
  return phone.storage.get(key) ?? null;
}
function write(key, text) {
  if (phone.storageFault === 'full') throw new Error('database or disk is full');
  phone.storage.set(key, text);
  phone.written.push(key);
}
fake('@react-native-async-storage/async-storage', {
  default: {
    getItem: async (key) => (await phone.slowReads[key], read(key)),
    setItem: async (key, text) => write(key, text),
    getAllKeys: async () => [...phone.storage.keys()],
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    multiSet: async (entries) => entries.forEach(([key, text]) => write(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
  },
});

fake('@react-native-community/netinfo', {
  default: {
    configure: (options) => (phone.netInfo = options),
    addEventListener(listener) {
      const report = () => {
        const connected = phone.connection !== 'offline';
        listener({ isConnected: connected, isInternetReachable: connected });
      };
      report();
      return watch('connection', report).remove;
    },
  },
});
fake('react-native/Libraries/AppState/AppState', {
  default: {
    get currentState() {
      return phone.appState;
    },
    addEventListener: (type, listener) => watch(`app ${type}`, listener),
  },
});
const openSettings = async () => void phone.settingsOpened++;
fake('react-native/Libraries/Linking/Linking', {
  default: { openSettings, sendIntent: openSettings, addEventListener: watch, getInitialURL: nothing },
});

fake('expo-crypto', { randomUUID });
fake('expo-font', { loadAsync: nothing });
fake('react-native-maps', { default: 'MapView', Marker: 'Marker' });
fake('react-native-reanimated', {});
fake(
  'react-native-safe-area-context',
  jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
fake('../../../global.css', {});
jest.requireActual('react-native-gesture-handler/jestSetup');
