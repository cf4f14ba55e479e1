import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { databasePath } from '../db/store';
import { SAMPLE_SIGN_INS } from '../sample/facts';
import { tempFile } from './support/loopback';
import {
  assertRefused,
  client,
  draftClue,
  feedFolder,
  signUp,
  startService,
  STOP,
  tempFolder,
} from './support/service';
import { ROOT, startBackend } from './support/spawn';

test("the operator's commands, beside a running server", async (t) => {
  const backend = await startBackend({ gtfsSource: await feedFolder(), env: { BEACON_PILOT: 'true' } });
  t.after(backend.stop);
  const [anyone, account] = [client(backend.url), signUp()];
  const { token } = (await anyone('POST /auth/signup', account)).body;
  const user = client(backend.url, token);

  await t.test('a real data folder has no sample accounts', async () => {
    assertRefused(await anyone('POST /auth/login', SAMPLE_SIGN_INS.moderator), 401, 'bad_credentials');
  });

  await t.test('moderator takes effect on the token in hand', async () => {
    assertRefused(await user('GET /moderation/clues'), 403, 'forbidden');
    await backend.admin('moderator', ` ${account.email.toUpperCase()} `);
    assert.equal((await user('GET /moderation/clues')).status, 200);
  });

  await t.test('beacons are served at once, and a bad file changes nothing', async () => {
    const file = join(__dirname, 'fixtures/beacons.csv');
    assert.match(
      await backend.admin('beacons', file),
      /4 beacons, 3 of them active.*sample-8 is not on a pilot route/s,
    );
    const bad = tempFile('bad.csv', readFileSync(file, 'utf8').replace('1201', '5').replace('-65', 'weak'));
    await assert.rejects(backend.admin('beacons', bad), /No beacons were changed.*row 4/);
    assert.deepEqual(
      (await anyone(`GET /stops/${STOP.id}`)).body.beacons.map((beacon) => beacon.minor),
      [1201],
    );
  });

  await t.test('a backup taken while serving restores, sign-ins included', async (restore) => {
    const before = (await user('POST /clues', draftClue())).body;
    const dataDir = tempFolder();
    let backingUp = true;
    const backup = backend.admin('backup', databasePath(dataDir)).finally(() => (backingUp = false));
    while (backingUp) await user(`PUT /account`, { displayName: String(Date.now()) });
    await backup;
    assert.equal(statSync(databasePath(dataDir)).mode & 0o077, 0, 'only its owner may read it');
    await assert.rejects(backend.admin('backup', databasePath(dataDir)), /already exists/);

    const { url } = await startService(restore, { dataDir, source: null });
    assert.deepEqual((await client(url, token)(`GET /stops/${STOP.id}/clues`)).body, [before]);
  });

  await t.test('password gives a new one and signs the account out', async () => {
    const password = /is: (\S+)/.exec(await backend.admin('password', account.email))[1];
    assertRefused(await user('GET /account'), 401, 'unauthorized');
    assertRefused(await anyone('POST /auth/login', account), 401, 'bad_credentials');
    assert.equal((await anyone('POST /auth/login', { ...account, password })).status, 200);
  });

  await t.test('suspend ends access and drops unreviewed clues', async () => {
    const spammer = signUp();
    const signedIn = client(backend.url, (await anyone('POST /auth/signup', spammer)).body.token);
    await signedIn('POST /clues', draftClue());
    assert.match(await backend.admin('suspend', spammer.email), /Unreviewed clues dropped: 1\./);
    assert.equal((await signedIn('GET /account')).status, 401);
  });

  await t.test('import takes a doubtful feed only with --force', async () => {
    const source = await feedFolder((tables) => delete tables['shapes.txt']);
    await assert.rejects(backend.admin('import', source), /loses the street side.*--force/);
    assert.match(await backend.admin('import', source, '--force'), /Forced, although it loses/);
    assert.equal((await anyone(`GET /stops/${STOP.id}`)).body.streetSide, '');
  });

  await t.test('a mistake gets its cause', async () => {
    await assert.rejects(backend.admin('moderator', 'nobody@example.org'), /No account has the email/);
    await assert.rejects(backend.admin('constructor', 'x'), /Usage: npm run admin/);
  });
});

test("the installed command's help names itself", () => {
  const help = execFileSync(process.execPath, [join(ROOT, 'bin/bus-stop-navigator.mjs'), 'admin', '--help']);
  assert.match(String(help), /^Usage: bus-stop-navigator admin COMMAND/);
});
