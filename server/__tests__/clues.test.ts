import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { moveBy } from '../../src/core/utils/geometry';
import { assertRefused, draftClue, startService, STOP } from './support/service';

const CLUES = `GET /stops/${STOP.id}/clues`;
const EDIT = draftClue({ text: 'The curb dips twice, for two driveways.' });

test('acceptance checks 2 and 3: a new clue is pending, and reaches riders once approved', async (t) => {
  const { volunteer, judge, heard } = await startService(t);
  const { status, body: clue } = await volunteer('POST /clues', draftClue(moveBy(STOP, 0, 20)));
  assert.deepEqual([status, clue.status, await heard()], [201, 'pending', []]);
  await judge(clue, 'approve');
  assert.deepEqual(await heard(), [clue.id]);
});

test('acceptance check 5: a clue written over 100 m from the stop is refused', async (t) => {
  const { volunteer } = await startService(t);
  for (const meters of [300, 101]) {
    const { status, body } = await volunteer('POST /clues', draftClue(moveBy(STOP, 45, meters)));
    assert.deepEqual(
      [status, body],
      [422, { code: 'too_far', message: 'Move closer to the stop to add clues.' }],
    );
  }
  assert.equal((await volunteer('POST /clues', draftClue(moveBy(STOP, 45, 99)))).status, 201);
});

test('acceptance check 6: nobody but the author can edit, delete or overwrite a clue', async (t) => {
  const { as, moderator, addApproved, volunteer } = await startService(t);
  const clue = await addApproved();
  for (const other of [await as('volunteer'), moderator]) {
    assertRefused(await other(`PUT /clues/${clue.id}`, EDIT), 403, 'not_author');
    assertRefused(await other(`DELETE /clues/${clue.id}`), 403, 'not_author');
    assertRefused(await other('POST /clues', { ...EDIT, id: clue.id }), 409, 'clue_id_taken');
  }
  assert.deepEqual((await volunteer(CLUES)).body, [clue]);
});

test("status, author and counts are the server's own, and text stays text", async (t) => {
  const { volunteer, add } = await startService(t);
  const text = `'); DROP TABLE clues; -- <b>é</b> "🦯"`;
  const forged = { status: 'approved', authorId: 'me', flagCount: -5, createdAt: '2001-01-01T00:00:00Z' };
  const clue = await add({ ...forged, text: `  ${text}\n` });
  assert.deepEqual(
    [clue.text, clue.status, clue.authorId, clue.flagCount],
    [text, 'pending', volunteer.user.id, 0],
  );
  assert.notEqual(clue.createdAt, forged.createdAt);

  const { body } = await volunteer(`PUT /clues/${clue.id}`, {
    ...EDIT,
    ...forged,
    stopId: 'sample-2',
    lat: 0,
    lon: 0,
  });
  assert.deepEqual(body, { ...clue, text: EDIT.text, updatedAt: body.updatedAt });
});

test("a clue outside the spec's limits is refused by field", async (t) => {
  const { volunteer } = await startService(t);
  const bad = [
    { text: ' too short ' },
    { text: 'x'.repeat(201) },
    { kind: 'tree' },
    { approachBearingDeg: 360 },
    { distanceFromSignFt: 301 },
    { distanceFromSignFt: 1.5 },
    { permanent: false },
    { id: 'one' },
    { lat: undefined },
  ];
  for (const change of bad) {
    const { status, body } = await volunteer('POST /clues', draftClue(change));
    assert.equal(status, 400);
    assert.match(body.message, new RegExp(`^The ${Object.keys(change)} field must`));
  }
  assertRefused(await volunteer('POST /clues', draftClue({ stopId: 'nowhere' })), 404, 'stop_not_found');
  assert.deepEqual((await volunteer(CLUES)).body, []);
});

test('an edit takes a clue from riders, and a replayed create or edit changes nothing', async (t) => {
  const { volunteer, judge, heard } = await startService(t);
  const draft = draftClue();
  const answers = await Promise.all([1, 2, 3].map(() => volunteer('POST /clues', draft)));
  assert.deepEqual(answers.map((answer) => answer.status).sort(), [200, 200, 201]);
  await judge(answers[0].body, 'approve');

  const edited = (await volunteer(`PUT /clues/${draft.id}`, EDIT)).body;
  assert.deepEqual([edited.status, await heard()], ['pending', []]);
  const approved = (await judge(edited, 'approve')).body;
  assert.deepEqual((await volunteer('POST /clues', draft)).body, approved);
  assert.deepEqual((await volunteer(`PUT /clues/${draft.id}`, EDIT)).body, approved);
  assert.deepEqual(await heard(), [draft.id]);
});

test('a delete takes the flags too, can be replayed, and is not undone by a replayed create', async (t) => {
  const { volunteer, moderator, addApproved, heard, store } = await startService(t);
  const clue = await addApproved();
  await moderator(`POST /clues/${clue.id}/flags`, { reason: 'Gone' });
  for (const id of [clue.id, clue.id, randomUUID()])
    assert.equal((await volunteer(`DELETE /clues/${id}`)).status, 204);
  assertRefused(await volunteer('POST /clues', clue), 410, 'clue_deleted');
  assertRefused(await volunteer(`PUT /clues/${clue.id}`, EDIT), 404, 'clue_not_found');
  assert.deepEqual([await heard(), await store.db.selectFrom('flags').selectAll().execute()], [[], []]);
});

test('each role sees its own share of the clues, and no email', async (t) => {
  const { as, anyone, volunteer, moderator, add, judge, addApproved } = await startService(t);
  await addApproved();
  await add();
  await judge(await add(), 'reject', 'Not permanent');
  await judge(await add(), 'retire');
  const seenBy = async (caller) =>
    (await caller(CLUES)).body
      .map((clue) => clue.status)
      .sort()
      .join();
  const viewers = [anyone, await as('rider'), await as('volunteer'), volunteer, moderator];
  const all = 'approved,pending,rejected,retired';
  assert.deepEqual(await Promise.all(viewers.map(seenBy)), [
    'approved',
    'approved',
    'approved,pending',
    all,
    all,
  ]);
  assert.doesNotMatch(JSON.stringify((await moderator(CLUES)).body), /example\.org/);
});

test('one author can have 50 clues at a stop', async (t) => {
  const { volunteer, moderator, add } = await startService(t);
  for (let count = 0; count < 50; count++) assert.equal((await add()).status, 'pending');
  assertRefused(await volunteer('POST /clues', draftClue()), 422, 'too_many_clues');
  assert.equal((await moderator('POST /clues', draftClue())).status, 201);
});
