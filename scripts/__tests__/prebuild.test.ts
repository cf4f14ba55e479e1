import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import { ROOT } from '../../server/__tests__/support/spawn';

// Prebuild adds ios/ and android/, so it runs on a copy.
const project = mkdtempSync(join(tmpdir(), 'navigator-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const plist = () => read('ios/BusStopNavigator/Info.plist');

before(() => {
  for (const path of ['package.json', 'app.config.ts', 'assets', 'modules', 'src']) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  execFileSync(process.execPath, [join(ROOT, 'scripts/prebuild.mjs'), '--template', template], {
    cwd: project,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_ANDROID_KEY: '',
    },
  });
});
after(() => rmSync(project, { recursive: true, force: true }));

test('package.json is left as it was', () => {
  assert.equal(read('package.json'), readFileSync(join(ROOT, 'package.json'), 'utf8'));
});

test('iOS asks for location while in use, motion and Bluetooth, in our words, and for nothing else', () => {
  const asked = [...plist().matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g)];
  assert.deepEqual(Object.fromEntries(asked.map(([, key, text]) => [key, text])), {
    NSBluetoothAlwaysUsageDescription:
      'Bluetooth finds the beacon on a bus stop sign, so your phone can vibrate as you near it.',
    NSLocationWhenInUseUsageDescription:
      'Your location finds nearby bus stops and guides you to the sign. It is used only while the app is open or guiding you.',
    NSMotionUsageDescription:
      'Motion sensors tell which way your phone points, so directions can be given as a clock hour.',
  });
});

test('iOS may locate and speak behind the lock, and do nothing else there', () => {
  const [, modes] = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist());
  assert.deepEqual(modes.match(/(?<=<string>)\w+/g), ['audio', 'location']);
});

test('Android asks for a location service that shows itself, and no microphone or background location', () => {
  const kept = manifest()
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /android\.permission\.(\w+)/.exec(tag)[1]);
  assert.deepEqual([...new Set(kept)].sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android drops the neverForLocation flag, which would hide beacons', () => {
  const [scan] = manifest().match(/<uses-permission[^>]*BLUETOOTH_SCAN[^>]*>/g);
  assert.match(scan, /tools:remove="android:usesPermissionFlags"/);
  assert.doesNotMatch(manifest(), /neverForLocation/);
});

test('Android backup is off, so the session token stays on the phone', () => {
  assert.match(manifest(), /android:allowBackup="false"/);
});

test('both platforms turn with the phone', () => {
  assert.match(manifest(), /android:screenOrientation="unspecified"/);
  assert.match(plist(), /UIInterfaceOrientationLandscapeLeft/);
});
