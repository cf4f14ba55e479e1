import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';

import Sqlite from 'better-sqlite3';

import { databasePath } from '../db/store';
import { SAMPLE_STOPS } from '../sample/neighborhood';
import { eventually, feedServer, zipOf } from './support/loopback';
import { client, draftClue, feedFolder, signUp, startService, STOP, tempFolder } from './support/service';
import { localSettings, ROOT, startBackend } from './support/spawn';

const renamedFeed = () =>
  feedFolder((tables) => tables['stops.txt'].forEach((stop) => (stop.stop_name = 'New name')));
const stopName = async (ask) => (await ask(`GET /stops/${STOP.id}`)).body.name;

async function started(t, options) {
  const backend = await startBackend(options);
  t.after(backend.stop);
  return backend;
}

test('killed in mid-write, it has every acknowledged clue on restart', async (t) => {
  const options = { gtfsSource: await feedFolder(), env: { DATA_DIR: tempFolder() } };
  const first = await started(t, options);
  const { token } = (await client(first.url)('POST /auth/signup', signUp())).body;
  const acknowledged = [];
  await Promise.allSettled(
    SAMPLE_STOPS.map(async ({ id: stopId, lat, lon }) => {
      for (let count = 0; count < 50; count++) {
        const { body } = await client(first.url, token)('POST /clues', draftClue({ stopId, lat, lon }));
        if (acknowledged.push(body.id) === 60) void first.kill('SIGKILL');
      }
    }),
  );
  assert.ok(acknowledged.length >= 60 && acknowledged.length < 700);

  const author = client((await started(t, options)).url, token);
  const lists = await Promise.all(SAMPLE_STOPS.map(({ id }) => author(`GET /stops/${id}/clues`)));
  const stored = lists.flatMap(({ body }) => body.map((clue) => clue.id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.includes(id)),
    [],
  );
});

test('an import killed inside its transaction leaves the stops whole, and riders are served meanwhile', async (t) => {
  const { anyone, store, importFrom } = await startService(t);
  const sqlite = new Sqlite(databasePath(store.dataDir), { timeout: 0 });
  t.after(() => sqlite.close());
  // Stalls the import after it has rewritten every stop and before it commits.
  sqlite.exec(`CREATE TRIGGER stall BEFORE INSERT ON meta WHEN new.key = 'importedAt' BEGIN
    SELECT (WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1e9) SELECT count(*) FROM n); END`);
  assert.equal(await stopName(anyone), STOP.name);

  const env = { ...process.env, ...localSettings(store.dataDir) };
  const importer = spawn(
    process.execPath,
    ['-r', 'tsx/cjs', 'server/admin.ts', 'import', await renamedFeed()],
    { cwd: ROOT, env },
  );
  t.after(() => importer.kill('SIGKILL'));
  let timesLocked = 0;
  await eventually(() => {
    try {
      sqlite.exec('BEGIN IMMEDIATE; ROLLBACK');
      timesLocked = 0;
    } catch {
      timesLocked++;
    }
    return timesLocked > 15;
  });
  assert.equal(await stopName(anyone), STOP.name);
  importer.kill('SIGKILL');
  await once(importer, 'exit');

  sqlite.exec('DROP TRIGGER stall');
  assert.deepEqual([await stopName(anyone), (await anyone('GET /health')).body.stops], [STOP.name, 14]);
  await importFrom(await renamedFeed());
  assert.equal(await stopName(anyone), 'New name');
});

test('stops a day old are imported again, and serve until that is done', async (t) => {
  const { store } = await startService(t);
  const yesterday = new Date(Date.now() - 25 * 3600_000).toISOString();
  await store.db.updateTable('meta').set({ value: yesterday }).where('key', '=', 'importedAt').execute();
  let download;
  const agency = await feedServer(t, (response) => (download = response));
  const backend = await started(t, { gtfsSource: agency.url, env: { DATA_DIR: store.dataDir } });

  await eventually(() => download);
  assert.equal(await stopName(client(backend.url)), STOP.name);
  download.end(await zipOf(await renamedFeed()));
  await eventually(async () => (await stopName(client(backend.url))) === 'New name');
  await eventually(() => /Reading stop_times.txt.*Imported 14 stops/s.test(backend.output()));
});

test('an upgraded server imports again at once', async (t) => {
  const dataDir = tempFolder();
  const sqlite = new Sqlite(databasePath(dataDir));
  sqlite.exec(readFileSync(join(__dirname, 'fixtures/version-1.sql'), 'utf8'));
  sqlite.prepare("REPLACE INTO meta VALUES ('importedAt', ?)").run(new Date().toISOString());
  sqlite.exec("REPLACE INTO meta VALUES ('kind', 'real')").close();

  const anyone = client(
    (await started(t, { gtfsSource: await feedFolder(), env: { DATA_DIR: dataDir } })).url,
  );
  await eventually(async () => (await anyone(`GET /stops/${STOP.id}`)).body.busHeadingDeg === 90);
});

test('the stops are in memory before the first request', async (t) => {
  const { anyone, store } = await startService(t);
  // A write on the server's own connection does not make it load again.
  await store.db.updateTable('stops').set({ name: 'Read too late' }).execute();
  assert.equal(await stopName(anyone), STOP.name);
});

test('a bad feed or setting is named, and there is no falling back to the sample', async () => {
  await assert.rejects(startBackend({ sample: false }), /no such file or folder/);
  await assert.rejects(startBackend({ env: { PORT: 'eighty' } }), /The setting PORT is wrong/);
});

test('it keeps no position, search or token, and on a signal finishes its request and exits cleanly', async (t) => {
  const backend = await started(t, { gtfsSource: await feedFolder() });
  const account = signUp();
  const { token } = (await client(backend.url)('POST /auth/signup', account)).body;
  const paths = [
    '/stops/nearby?lat=42.398765&lon=-70.712345',
    '/stops/nearby?lat=42.398765',
    '/gone?lat=42.398765',
    '/stops/%?lat=42.398765',
    '/stops/search?q=my-clinic',
    '/stops/my-clinic/predictions',
  ];
  for (const path of paths) await client(backend.url, token)(`GET ${path}`);

  const slow = request(`${backend.url}/stops/${STOP.id}/reports`, {
    method: 'POST',
    agent: false,
    headers: { expect: '100-continue' },
  });
  await once(slow, 'continue');
  const exitCode = backend.kill('SIGTERM');
  await eventually(() =>
    client(backend.url)('GET /ping').then(
      ({ status }) => status === 503,
      () => true,
    ),
  );
  const [response] = await once(slow.end('{"reason":"No sign"}'), 'response');
  assert.deepEqual([response.resume().statusCode, await exitCode], [201, 0]);

  assert.deepEqual(readdirSync(backend.dataDir), ['navigator.sqlite']);
  assert.match(backend.output(), /"route":"\/stops\/nearby","status":200/);
  assert.ok(!backend.output().includes(account.email));
  const kept = backend.output() + readFileSync(join(backend.dataDir, 'navigator.sqlite'), 'latin1');
  for (const secret of ['398765', '712345', 'my-clinic', token, account.password])
    assert.ok(!kept.includes(secret), secret);
});
