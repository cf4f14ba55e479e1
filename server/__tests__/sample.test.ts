import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bearingBetween, metersBetween } from '../../src/core/utils/geometry';
import { SAMPLE_SIGN_INS, SAMPLE_START, SAMPLE_STOP_IDS } from '../sample/facts';
import { client, feedFolder, tempFolder } from './support/service';
import { startBackend } from './support/spawn';

test('the sample is as described, also after a restart, and takes no real feed', async (t) => {
  const env = { DATA_DIR: tempFolder() };
  await (await startBackend({ env })).stop();
  const backend = await startBackend({ env });
  t.after(backend.stop);
  const anyone = client(backend.url);
  assert.equal((await anyone('GET /health')).body.sample, true);

  const stops = (
    await anyone(`GET /stops/nearby?lat=${SAMPLE_START.lat}&lon=${SAMPLE_START.lon}&include=clues`)
  ).body;
  const [nearest, twin] = stops;
  assert.ok(stops.length >= 12 && stops.every(({ id }) => id.startsWith('sample-')));
  assert.deepEqual(
    [nearest.id, twin.id, twin.name],
    [SAMPLE_STOP_IDS.nearest, SAMPLE_STOP_IDS.twin, nearest.name],
  );
  assert.deepEqual(
    [metersBetween, bearingBetween].map((measure) => Math.round(measure(SAMPLE_START, nearest))),
    [100, 90],
  );
  assert.deepEqual([nearest.routeIds, nearest.beaconPilot], [['70', '71'], true]);
  const clues = nearest.clues.map((clue) => `${clue.approachBearingDeg}:${clue.distanceFromSignFt}`);
  assert.deepEqual(clues, ['90:60', '90:20', '90:0', '270:45', '270:0']);
  assert.equal(stops.find(({ id }) => id === SAMPLE_STOP_IDS.withoutClues).clueCount, 0);
  assert.deepEqual(
    [nearest, twin].map(({ street, town, busHeadingDeg }) => [street, town, busHeadingDeg]),
    [
      ['Harbor Street', 'Saltmarsh', 90],
      ['Harbor Street', 'Saltmarsh', 270],
    ],
  );
  assert.deepEqual(
    stops.filter((stop) => stop.inRoadway).map(({ id }) => id),
    [SAMPLE_STOP_IDS.inRoadway],
  );
  assert.match(stops.find(({ id }) => id === SAMPLE_STOP_IDS.berth).spokenName, /, Busway Berth A1$/);

  const buses = (await anyone(`GET /stops/${nearest.id}/predictions`)).body;
  for (const id of nearest.routeIds) assert.ok(buses.filter(({ routeId }) => routeId === id).length >= 3);
  assert.equal((await anyone(`GET /stops/${SAMPLE_STOP_IDS.closed}/alerts`)).body[0].effect, 'closed');

  for (const { password } of Object.values(SAMPLE_SIGN_INS)) assert.ok(backend.output().includes(password));
  const moderator = client(
    backend.url,
    (await anyone('POST /auth/login', SAMPLE_SIGN_INS.moderator)).body.token,
  );
  assert.deepEqual(
    (await moderator('GET /moderation/clues')).body.map((clue) => clue.status),
    ['approved', 'pending'],
  );
  assert.equal((await moderator('GET /moderation/reports')).body.length, 1);

  await assert.rejects(backend.admin('import', await feedFolder()), /holds sample data/);
});
