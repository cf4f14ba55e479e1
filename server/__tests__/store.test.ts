import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import Sqlite from 'better-sqlite3';

import { checkSites } from '../db/sites';
import { databasePath, openStore } from '../db/store';
import { describeError } from '../refusal';
import {
  assertRefused,
  client,
  draftClue,
  feedFolder,
  startService,
  STOP,
  tempFolder,
} from './support/service';

function folderWith(sql) {
  const dataDir = tempFolder();
  new Sqlite(databasePath(dataDir)).exec(sql).close();
  return dataDir;
}

const fixture = (name) => readFileSync(join(__dirname, `fixtures/${name}.sql`), 'utf8');
const startOn = (t, name) =>
  startService(t, { dataDir: folderWith(fixture(name)), source: null, env: { BEACON_PILOT: 'true' } });

async function signInVolunteer(url) {
  const signIn = { email: 'volunteer@example.org', password: 'sample-volunteer' };
  return client(url, (await client(url)('POST /auth/login', signIn)).body.token);
}

test('a version 1 database opens with everything in it', async (t) => {
  const { url, anyone, moderator, heard } = await startOn(t, 'version-1');
  const stop = (await anyone('GET /stops/sample-1')).body;
  assert.deepEqual([stop.routeIds, stop.beacons.length, (await heard()).length], [['70', '71'], 1, 5]);
  assert.deepEqual(
    (await moderator('GET /moderation/clues')).body.map((clue) => clue.flagCount),
    [1, 0],
  );
  assert.equal((await moderator('GET /moderation/reports')).body.length, 1);

  const user = await signInVolunteer(url);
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

for (const name of ['version-1-reviewed', 'version-2']) {
  test(`${name} keeps every clue in its state, through opening and the next import`, async (t) => {
    const { url, anyone, moderator, importFrom } = await startOn(t, name);
    const states = async () =>
      (await moderator(`GET /stops/${STOP.id}/clues`)).body.map(
        (clue) => `${clue.text} ${clue.status} ${clue.flagCount}`,
      );
    const onceApproved = [
      'Approved and left alone. approved 0',
      'Approved, by a deleted account. approved 0',
      'Flagged by a deleted account. approved 0',
      'Withdrawn by three flags. pending 3',
      'Edited after approval. pending 0',
    ];
    const all = [
      ...onceApproved,
      'Never reviewed. pending 0',
      'Rejected with a reason. rejected 0',
      'Retired for good. retired 0',
    ];
    assert.deepEqual(await states(), all);
    await importFrom(await feedFolder());
    assert.deepEqual(await states(), all);
    assert.equal((await anyone(`GET /stops/${STOP.id}`)).body.beacons.length, 1);
    assert.equal((await moderator('GET /moderation/reports')).body.length, 1);

    const author = await signInVolunteer(url);
    assert.equal((await author('GET /saved-routes')).body[0].id, 'kept');
    assert.equal((await author('GET /account/rejections')).body[0].rejectReason, 'Not permanent.');
    await author('DELETE /account');
    assert.deepEqual(await states(), onceApproved);
  });
}

test("a version 1 clue takes its side of the street from the upgrade's first import", async (t) => {
  const { store, importFrom, heard } = await startOn(t, 'version-1');
  await importFrom(await feedFolder());
  assert.equal((await heard()).length, 5);
  await store.db.updateTable('stops').set({ busHeadingDeg: 270 }).where('id', '=', STOP.id).execute();
  assert.deepEqual([await checkSites(store.db), await heard()], [{ clues: 5, beaconStopIds: [STOP.id] }, []]);
});

test('the upgrade erases what version 1 left of deleted accounts', async () => {
  const dataDir = folderWith(`${fixture('version-1')} DELETE FROM users WHERE role = 'volunteer';`);
  const isInFile = () => readFileSync(databasePath(dataDir)).includes('volunteer@example.org');
  assert.ok(isInFile());
  await (await openStore(dataDir)).close();
  assert.ok(!isInFile());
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
