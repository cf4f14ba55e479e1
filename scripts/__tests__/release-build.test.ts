import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';

import { ROOT } from '../../server/__tests__/support/spawn';

const OUTPUT = 'dist/refused';

for (const [address, command] of [
  ['', `export -p ios --output-dir ${OUTPUT}`],
  // What Xcode and Gradle run.
  [
    'http://stops.example.org',
    `export:embed --platform android --dev false --bundle-output ${OUTPUT}/main.js`,
  ],
]) {
  test(`expo ${command.split(' ')[0]} refuses "${address}" as the backend's address, naming the setting`, () => {
    const expo = join(ROOT, 'node_modules/expo/bin/cli');
    const { status, stderr } = spawnSync(process.execPath, [expo, ...command.split(' ')], {
      cwd: ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: address,
      },
    });
    assert.notEqual(status, 0);
    assert.match(stderr, /needs EXPO_PUBLIC_API_URL .*https/);
  });
}
