import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeJwt } from 'jose';

import { assertRefused, client, draftClue, signUp, startService, STOP } from './support/service';

test('sign-up and sign-in match an email in any case, and store only a scrypt hash', async (t) => {
  const { anyone, store } = await startService(t);
  const details = signUp({ email: ' Rider@Example.org ' });
  const { token, user } = (await anyone('POST /auth/signup', details)).body;
  assert.deepEqual(Object.keys(user).sort(), ['createdAt', 'displayName', 'email', 'id', 'role']);
  assert.deepEqual([decodeJwt(token).sub, decodeJwt(token).role], [user.id, 'volunteer']);

  assert.deepEqual(
    (await anyone('POST /auth/login', { ...details, email: 'RIDER@example.ORG' })).body.user,
    user,
  );
  assertRefused(
    await anyone('POST /auth/signup', signUp({ email: 'rider@example.org' })),
    409,
    'email_taken',
  );
  assertRefused(
    await anyone('POST /auth/login', { ...details, password: 'wrong horse' }),
    401,
    'bad_credentials',
  );
  assertRefused(await anyone('POST /auth/login', signUp()), 401, 'bad_credentials');

  const row = await store.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();
  assert.match(row.passwordHash, /^scrypt\$/);
  assert.ok(!JSON.stringify(row).includes(details.password));
});

test('the volunteer switch acts at once on the same token, and never makes or unmakes a moderator', async (t) => {
  const { as, anyone, moderator } = await startService(t);
  const rider = await as('rider');
  assertRefused(await rider('POST /clues', draftClue()), 403, 'forbidden');
  await rider('PUT /account', { role: 'volunteer' });
  assert.equal((await rider('POST /clues', draftClue())).status, 201);
  await rider('PUT /account', { role: 'rider' });
  assertRefused(await rider('POST /clues', draftClue()), 403, 'forbidden');

  assertRefused(await rider('PUT /account', { role: 'moderator' }), 400, 'bad_request');
  assertRefused(await anyone('POST /auth/signup', signUp({ role: 'moderator' })), 400, 'bad_request');
  await moderator('PUT /account', { role: 'rider', displayName: 'Renamed' });
  assert.deepEqual((await moderator('GET /account')).body, { ...moderator.user, displayName: 'Renamed' });
});

test("a token that is signed out, expired, altered or another server's counts as none", async (t) => {
  let daysLater = 0;
  const { url, as, add, volunteer } = await startService(t, {
    now: () => Date.now() + daysLater * 86_400_000,
  });
  await add();
  const assertAnonymous = async (token) => {
    assertRefused(await client(url, token)('GET /account'), 401, 'unauthorized');
    assert.deepEqual((await client(url, token)(`GET /stops/${STOP.id}/clues`)).body, []);
  };
  const leaver = await as('volunteer');
  await leaver('POST /auth/logout');
  const [head, , signature] = volunteer.token.split('.');
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  const promoted = encode({ ...decodeJwt(volunteer.token), role: 'moderator' });
  const foreign = (await startService(t)).volunteer.token;
  const unsigned = `${encode({ alg: 'none' })}.${promoted}.`;
  for (const token of [leaver.token, `${head}.${promoted}.${signature}`, unsigned, foreign, 'junk'])
    await assertAnonymous(token);

  daysLater = 89;
  assert.equal((await volunteer('GET /account')).status, 200);
  daysLater = 91;
  await assertAnonymous(volunteer.token);
});

test('deleting an account keeps its approved clues, with no author', async (t) => {
  const { volunteer, moderator, add, addApproved, heard } = await startService(t);
  const [approved] = [await addApproved(), await add()];
  assert.equal((await volunteer('DELETE /account')).status, 204);
  assertRefused(await volunteer('GET /account'), 401, 'unauthorized');
  assert.deepEqual((await moderator(`GET /stops/${STOP.id}/clues`)).body, [{ ...approved, authorId: null }]);
  assert.deepEqual(await heard(), [approved.id]);
});
