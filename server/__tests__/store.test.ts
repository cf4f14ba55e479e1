import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Sqlite from 'better-sqlite3';

import { databasePath, openStore } from '../db/store';
import { describeError } from '../refusal';
import { assertRefused, client, draftClue, startService, tempFolder } from './support/service';

function folderWith(sql) {
  const dataDir = tempFolder();
  new Sqlite(databasePath(dataDir)).exec(sql).close();
  return dataDir;
}

test('a version 1 database opens with everything in it', async (t) => {
  const dataDir = folderWith(readFileSync(join(__dirname, 'fixtures/version-1.sql'), 'utf8'));
  const { url, anyone, moderator, heard } = await startService(t, {
    dataDir,
    source: null,
    env: { BEACON_PILOT: 'true' },
  });
  const stop = (await anyone('GET /stops/sample-1')).body;
  assert.deepEqual([stop.routeIds, stop.beacons.length, (await heard()).length], [['70', '71'], 1, 5]);
  assert.deepEqual(
    (await moderator('GET /moderation/clues')).body.map((clue) => clue.flagCount),
    [1, 0],
  );
  assert.equal((await moderator('GET /moderation/reports')).body.length, 1);

  const signIn = { email: 'volunteer@example.org', password: 'sample-volunteer' };
  const user = client(url, (await anyone('POST /auth/login', signIn)).body.token);
  const [saved] = (await user('GET /saved-routes')).body;
  assert.deepEqual(
    (await user('PUT /saved-routes', [{ ...saved, id: 'deleted', stopId: 'sample-2' }])).body,
    [saved],
  );
  assertRefused(
    await user('POST /clues', draftClue({ id: '00000000-0000-4000-8000-000000000001' })),
    410,
    'clue_deleted',
  );
});

test('a database that is damaged or from a newer release is refused and left alone', async () => {
  const damaged = tempFolder();
  writeFileSync(databasePath(damaged), 'not a database');
  assert.match(await openStore(damaged).catch(describeError), /navigator.sqlite: file is not a database/);
  assert.equal(readFileSync(databasePath(damaged), 'utf8'), 'not a database');
  assert.match(
    await openStore(folderWith('PRAGMA user_version = 999')).catch(describeError),
    /newer release/,
  );
});

test('a data folder holds sample or real data, and refuses the other', async () => {
  for (const [kind, other] of [
    ['sample', 'real'],
    ['real', 'sample'],
  ]) {
    const dataDir = tempFolder();
    await (await openStore(dataDir, kind)).close();
    await assert.rejects(openStore(dataDir, other), new RegExp(`holds ${kind} data`));
  }
});

test('a new database and its journals are private, in a folder that was already there', async (t) => {
  const { dataDir, close } = await openStore(tempFolder(), 'real');
  t.after(close);
  const modes = readdirSync(dataDir).map((name) => statSync(join(dataDir, name)).mode & 0o777);
  assert.deepEqual(modes, [0o600, 0o600, 0o600]);
});
