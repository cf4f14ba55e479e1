import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertRefused, edit, flag, startService, STOP } from './support/service';

const QUEUE = 'GET /moderation/clues';

test("three people's flags withdraw a clue, and approval clears them", async (t) => {
  const { as, volunteer, moderator, addApproved, judge, heard } = await startService(t);
  const clue = await addApproved();
  const [first, second] = [await as('volunteer'), await as('volunteer')];
  for (const caller of [first, first, second, second]) assert.equal((await flag(caller, clue)).status, 204);
  assertRefused(await flag(volunteer, clue), 422, 'own_clue');
  assert.deepEqual(await heard(), [clue.id]);

  await flag(moderator, clue, 'Wrong side');
  const [queued] = (await moderator(QUEUE)).body;
  assert.deepEqual([queued.status, queued.flagCount, await heard()], ['pending', 3, []]);
  assert.ok(queued.flags.some(({ reason }) => reason === 'Wrong side'));

  assert.equal((await judge(queued, 'approve')).body.flagCount, 0);
  assert.deepEqual([await heard(), (await moderator(QUEUE)).body], [[clue.id], []]);
});

test("the queue has flagged clues, then pending ones, with the stop and the author's record", async (t) => {
  const { moderator, add, addApproved, judge } = await startService(t);
  const [pending, flagged, rejected] = [await add(), await addApproved(), await add(), await addApproved()];
  for (const clue of [flagged, rejected]) await flag(moderator, clue);
  await judge({ id: rejected.id }, 'reject', 'Unclear');
  const { body } = await moderator(QUEUE);
  assert.deepEqual(
    body.map((clue) => [clue.id, clue.authorCount, clue.flags.length]),
    [
      [flagged.id, 2, 1],
      [pending.id, 2, 0],
    ],
  );
  assert.equal(body[0].stop.spokenName, 'Harbor Street at Anchor Lane');
});

test('an approval names the version that was read', async (t) => {
  const { volunteer, add, judge, heard } = await startService(t);
  const clue = await add();
  await edit(volunteer, clue);
  assertRefused(await judge(clue, 'approve'), 409, 'clue_changed');
  assertRefused(await judge({ id: clue.id }, 'approve'), 400, 'bad_request');
  assert.deepEqual(await heard(), []);
});

test('a rejection needs a reason, which an edit clears', async (t) => {
  const { volunteer, addApproved, judge, heard } = await startService(t);
  const clue = await addApproved();
  assertRefused(await judge(clue, 'reject', '  '), 400, 'bad_request');
  assert.equal(
    (await judge(clue, 'reject', 'A bin is not permanent.')).body.rejectReason,
    'A bin is not permanent.',
  );
  assert.deepEqual(await heard(), []);
  const { body } = await edit(volunteer, clue);
  assert.deepEqual([body.status, body.rejectReason], ['pending', null]);
});

test('retired is final', async (t) => {
  const { as, volunteer, moderator, addApproved, judge, heard } = await startService(t);
  const retired = (await judge(await addApproved(), 'retire')).body;
  assertRefused(await judge(retired, 'approve'), 409, 'clue_retired');
  assertRefused(await edit(volunteer, retired), 409, 'clue_retired');
  for (let count = 0; count < 3; count++) await flag(await as('volunteer'), retired);
  assert.equal((await judge(retired, 'retire')).body.status, 'retired');
  assert.deepEqual([await heard(), (await moderator(QUEUE)).body], [[], []]);
});

test('racing edits, flags and approvals never put unread text before riders', async (t) => {
  const { as, volunteer, moderator, add, addApproved, judge, heard } = await startService(t);
  const flaggers = await Promise.all([1, 2, 3, 4].map(() => as('volunteer')));
  for (let round = 0; round < 10; round++) {
    const [edited, flagged] = [await add(), await addApproved()];
    const racers = [
      () => judge(edited, 'approve'),
      () => edit(volunteer, edited),
      () => judge(edited, 'approve'),
      ...[...flaggers, ...flaggers].map((caller) => () => flag(caller, flagged)),
    ];
    await Promise.all(racers.map((_, index) => racers[(index + round) % racers.length]()));
    const queue = (await moderator(QUEUE)).body;
    const state = ({ id }) =>
      queue.filter((clue) => clue.id === id).map((clue) => [clue.status, clue.flagCount]);
    assert.deepEqual(
      [state(edited), state(flagged), await heard()],
      [[['pending', 0]], [['pending', 4]], []],
    );
  }
});

test('a problem report needs no account, is stored once, is no flag, and stays dismissed', async (t) => {
  const { anyone, moderator, addApproved } = await startService(t);
  await addApproved();
  const report = { id: randomUUID(), reason: 'The sign is missing.' };
  const send = () => anyone(`POST /stops/${STOP.id}/reports`, report);
  assert.deepEqual([(await send()).status, (await send()).status], [201, 201]);
  const { body } = await moderator('GET /moderation/reports');
  assert.deepEqual(
    body.map(({ reason, stop }) => [reason, stop.id]),
    [[report.reason, STOP.id]],
  );
  assert.deepEqual((await moderator(QUEUE)).body, []);

  await moderator(`DELETE /moderation/reports/${report.id}`);
  await send();
  assert.deepEqual((await moderator('GET /moderation/reports')).body, []);
});
