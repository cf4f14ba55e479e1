import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { replaceBeacons } from '../db/beacons';
import { openStore } from '../db/store';
import { describeError } from '../refusal';
import { SAMPLE_STOPS } from '../sample/neighborhood';
import { readBeaconFile } from '../stops/beacon-file';
import { tempFile } from './support/loopback';
import { startService } from './support/service';

const CLEAN = readFileSync(join(__dirname, 'fixtures/beacons.csv'), 'utf8');
const read = (content) =>
  readBeaconFile(tempFile('beacons.csv', content), new Set(SAMPLE_STOPS.map((stop) => stop.id)));

test('a beacon file gives the same beacons however a spreadsheet saved it', async () => {
  const clean = await read(CLEAN);
  assert.deepEqual(
    clean.map(({ minor, txPowerDbm, active }) => [minor, txPowerDbm, active]),
    [
      [1201, -59, true],
      [1202, -62, false],
      [7, -65, true],
      [8, -59, true],
    ],
  );
  const forms = [
    `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
    CLEAN.replaceAll('\n', '\r'),
    `sep=;\nPilot beacons;;\n;;;;;\n${CLEAN.replaceAll(',', ';').replaceAll('\n', '\n;;;;;\n\n')}`,
    CLEAN.replaceAll(',', '\t'),
    CLEAN.replace(/[^,\n]+/g, '"$&"'),
    CLEAN.replace(/.+/g, (line) => `note,${line.split(',').reverse().join(' , ')},`),
    CLEAN.replace(/.*/, 'Stop ID,UUID,Major,Minor,Tx Power (dBm),Active'),
    CLEAN.replace(/5a3b[^,]+/g, (uuid) => uuid.toUpperCase().replaceAll('-', '')),
    CLEAN.replaceAll('true', 'Yes')
      .replaceAll('false', 'FALSE')
      .replace('-59', '−59 dBm')
      .replace('1201', '1201.0'),
  ];
  for (const form of forms) assert.deepEqual(await read(form), clean, form);
});

test('a bad row is named', async () => {
  const cases = [
    [CLEAN.replace('sample-3', '9999'), /row 4: no bus stop has the id "9999"/],
    [CLEAN.replace('00a,2', '0,2'), /row 4: uuid must be 32 hexadecimal digits/],
    [CLEAN.replace('1202', '1201'), /row 3: it has the same uuid, major and minor as row 2/],
    [CLEAN.replace('1202', '70000'), /row 3: minor must be a number from 0 to 65535/],
    [CLEAN.replace('1202', '1.200'), /row 3: minor must be a whole number/],
    [CLEAN.replace('1202', '1,202'), /row 3: it has more cells than the header/],
    [`Title\n\n${CLEAN.replace('-62', '62')}`, /row 5: txPowerDbm must be a number from -127 to -1/],
    [CLEAN.replace('-62', ''), /row 3: txPowerDbm is missing/],
    [CLEAN.replace('false', 'maybe'), /row 3: active must be yes or no/],
    [CLEAN.replace('minor', 'notes'), /no column named minor/],
    [CLEAN.replace('active', 'minor'), /two columns for minor/],
    [CLEAN.split('\n')[0], /lists no beacons/],
  ];
  for (const [content, cause] of cases)
    assert.match(await read(content).then(() => 'loaded', describeError), cause);
});

test('a stop is in the pilot only with an active beacon, route 70 or 71, and the setting', async (t) => {
  async function pilotStops(env) {
    const { store, anyone } = await startService(t, { env });
    const operator = await openStore(store.dataDir);
    await replaceBeacons(operator.db, await read(CLEAN)).finally(operator.close);
    const { body } = await anyone('GET /stops/nearby?lat=42.4&lon=-70.7&limit=99');
    return body
      .filter((stop) => stop.beaconPilot || stop.beacons.length > 0)
      .map((stop) => [stop.id, stop.beacons.length]);
  }
  assert.deepEqual(await pilotStops({ BEACON_PILOT: 'true' }), [
    ['sample-1', 1],
    ['sample-3', 1],
  ]);
  assert.deepEqual(await pilotStops({}), []);
});
