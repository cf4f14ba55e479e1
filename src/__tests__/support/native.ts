// Stand-ins for the libraries that have a native half. All of the app's own code runs as it is.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { location, taskManager } from './location';
import { phone, watch } from './phone';
import { announce, speech } from './voices';

const fake = (name, exports) => jest.doMock(name, () => ({ __esModule: true, ...exports }));
const nothing = async () => {};

fake('expo-location', location);
fake('expo-task-manager', taskManager);

fake('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo', {
  default: {
    addEventListener: watch,
    isScreenReaderEnabled: async () => phone.screenReader,
    isReduceMotionEnabled: async () => false,
    announceForAccessibility: announce,
    announceForAccessibilityWithOptions: announce,
    // Only an accessible view or a text field is sure to take focus.
    sendAccessibilityEvent({ props }) {
      if (props.accessible || props.onChangeText) phone.focus = props.accessibilityLabel;
    },
  },
});
fake('expo-speech', speech);
fake('expo-haptics', {
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy' },
  async impactAsync(style) {
    if (Platform.OS === 'ios' && phone.appState !== 'active') return;
    phone.pulses.push({ atMs: Date.now(), style, faint: Platform.OS === 'android' });
  },
});
fake('react-native/Libraries/Vibration/Vibration', {
  default: {
    vibrate(wantedMs) {
      const ms = Platform.OS === 'ios' ? 400 : wantedMs;
      const style = ms < 80 ? 'light' : ms < 130 ? 'medium' : 'heavy';
      phone.pulses.push({ atMs: Date.now(), style, faint: ms < 50 });
    },
  },
});
fake('expo-audio', {
  async setAudioModeAsync(mode) {
    Object.assign(phone.audio, mode, { speakerphone: Platform.OS === 'android' });
  },
  setIsAudioActiveAsync: async (active) => void (phone.audio.active = active),
  createAudioPlayer() {
    if (phone.audioFault === 'load') throw new Error('Could not load the sound');
    phone.players++;
    return {
      play() {
        if (phone.audioFault === 'play') throw new Error('Session activation failed');
        phone.tones++;
      },
      remove() {},
      release: () => phone.players--,
    };
  },
});
fake('expo-keep-awake', {
  activateKeepAwakeAsync: async (tag) => void (phone.keptAwake = phone.awakeTags.add(tag).size),
  deactivateKeepAwake: async (tag) =>
    void (phone.awakeTags.delete(tag), (phone.keptAwake = phone.awakeTags.size)),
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
      const report = async () => {
        const isConnected = phone.connection !== 'offline' || phone.onlyBackendIsDown;
        // Android's own verdict comes first, and then that of the probe.
        listener({ isConnected, isInternetReachable: Platform.OS === 'android' ? isConnected : null });
        const answered =
          phone.connection !== 'offline' && (await phone.netInfo.reachabilityTest({ status: 204 }));
        listener({ isConnected, isInternetReachable: answered });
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
