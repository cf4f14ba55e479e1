import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import { databasePath } from '../db/store';
import { takeTurns } from '../http/turns';
import { DAY_MS } from '../limits';
import { SAMPLE_STOPS } from '../sample/neighborhood';
import { assertRefused, client, draftClue, flag, signUp, startService, STOP } from './support/service';

const at = ({ id, lat, lon }) => ({ stopId: id, lat, lon });
/** Another person, as the proxy in front of the server would name them. */
const fromElsewhere = (url) => client(url, undefined, { 'x-forwarded-for': '127.0.0.2' });

test('an account can send 50 flags a day, whether or not they are overruled', async (t) => {
  const { as, store, addApproved, judge, queue } = await startService(t);
  const [clue, flagger] = [await addApproved(), await as('volunteer')];
  for (let count = 0; count < 50; count++) assert.equal((await flag(flagger, clue, `${count}`)).status, 204);
  assert.equal((await flag(flagger, clue, '49')).status, 204);
  await judge((await queue())[0], 'approve');
  assertRefused(await flag(flagger, clue), 422, 'too_many_flags');

  await store.db
    .updateTable('flags')
    .set({ createdAt: new Date(Date.now() - DAY_MS).toISOString() })
    .execute();
  assert.equal((await flag(flagger, clue)).status, 204);
});

test('an author can have 300 clues waiting, and every one can be reached through the pages', async (t) => {
  const { as, volunteer, moderator, add, addApproved, judge } = await startService(t);
  const stops = SAMPLE_STOPS.slice(0, 7);
  const ids = [];
  for (let count = 0; count < 300; count++) ids.push((await add(at(stops[count % 7]))).id);
  assertRefused(await volunteer('POST /clues', draftClue()), 422, 'too_many_pending');
  const flagged = await addApproved(at(stops[6]), await as('volunteer'));
  await flag(moderator, flagged);

  const listed = [];
  for (let offset = 0; offset < 400; offset += 100) {
    const { body, headers } = await moderator(`GET /moderation/clues?offset=${offset}&limit=100`);
    assert.equal(headers.get('x-total-count'), '301');
    listed.push(...body);
  }
  assert.deepEqual(listed.map(({ id }) => id).sort(), [...ids, flagged.id].sort());
  assert.equal(listed[0].id, flagged.id);
  const runs = listed.map(({ stopId }) => stopId).filter((id, index, all) => id !== all[index - 1]);
  assert.deepEqual(
    runs,
    [stops[6], ...stops.slice(0, 6)].map(({ id }) => id),
  );

  await judge(listed[1], 'approve');
  assert.equal((await volunteer('POST /clues', draftClue())).status, 201);
});

test('reports come in pages too', async (t) => {
  const { anyone, moderator } = await startService(t);
  for (const reason of ['a', 'b', 'c']) await anyone(`POST /stops/${STOP.id}/reports`, { reason });
  const { body, headers } = await moderator('GET /moderation/reports?offset=1&limit=1');
  assert.deepEqual([body.map(({ reason }) => reason), headers.get('x-total-count')], [['b'], '3']);
});

test('sign-ups are limited for each address, for the day, and sign-ins carry on', async (t) => {
  const { url, anyone } = await startService(t, { env: { SIGN_IN_LIMIT_PER_MINUTE: '1' } });
  for (let count = 0; count < 6; count++)
    assert.equal((await anyone('POST /auth/signup', signUp())).status, 201);
  const refused = await anyone('POST /auth/signup', signUp());
  assertRefused(refused, 429, 'rate_limited');
  assert.ok(refused.headers.get('retry-after') > 23 * 3600);
  assertRefused(await anyone('POST /auth/login', signUp()), 401, 'bad_credentials');
  assert.equal((await fromElsewhere(url)('POST /auth/signup', signUp())).status, 201);
});

test("one address's wrong sign-ins do not go ahead of another's", async (t) => {
  const { url, anyone } = await startService(t);
  const answered = [];
  const signIn = (caller, name) => caller('POST /auth/login', signUp()).then(() => answered.push(name));
  const flood = Array.from({ length: 10 }, () => signIn(anyone, 'flood'));
  await Promise.race(flood);
  await Promise.all([...flood, signIn(fromElsewhere(url), 'other')]);
  assert.ok(answered.indexOf('other') < 7, answered.join());
});

test('turns run two tasks at most, one for each client, and outlast a failure', async () => {
  const inTurn = takeTurns(2);
  const running = new Map();
  const start = (name) =>
    inTurn(name[0], () => new Promise((_, reject) => running.set(name, reject))).catch(() =>
      running.delete(name),
    );
  ['a1', 'a2', 'b1', 'c1'].forEach(start);
  for (const expected of [
    ['a1', 'b1'],
    ['b1', 'c1'],
    ['c1', 'a2'],
  ]) {
    await nextTurn();
    assert.deepEqual([...running.keys()], expected);
    running.get(expected[0])(new Error('Wrong password'));
  }
});

test("reads carry on while writes wait for another process's lock", async (t) => {
  const { store, anyone, volunteer, addApproved, heard, queue } = await startService(t);
  const clue = await addApproved();
  const other = new Sqlite(databasePath(store.dataDir)).exec('BEGIN IMMEDIATE');
  const writes = [
    volunteer('POST /clues', draftClue()),
    volunteer('POST /clues', draftClue()),
    anyone(`POST /stops/${STOP.id}/reports`, { reason: 'No sign' }),
  ];
  for (let round = 0; round < 5; round++) assert.deepEqual([await heard(), await queue()], [[clue.id], []]);
  other.exec('COMMIT').close();
  assert.deepEqual(
    (await Promise.all(writes)).map(({ status }) => status),
    [201, 201, 201],
  );
});
