import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suspendUser } from '../accounts/users';
import { assertRefused, client, edit, flag, signUp, startService } from './support/service';

const volunteers = (as, count) => Promise.all(Array.from({ length: count }, () => as('volunteer')));

async function flagAll(flaggers, clue) {
  for (const flagger of flaggers) assert.equal((await flag(flagger, clue)).status, 204);
}

test('flagging and deleting the account three times is one person, not three', async (t) => {
  const { as, addApproved, heard, queue } = await startService(t);
  const clue = await addApproved();
  for (const person of await volunteers(as, 3)) {
    await flag(person, clue);
    assert.deepEqual(await heard(), [clue.id]);
    await person('DELETE /account');
  }
  const [{ flagCount, flags }] = await queue();
  assert.deepEqual(
    [flagCount, flags.map(({ user, counted }) => [user, counted])],
    [0, Array(3).fill([null, false])],
  );
});

test('a flagger cannot keep a clue withdrawn by deleting the account before it is suspended', async (t) => {
  const { as, addApproved, heard } = await startService(t);
  const [clue, three] = [await addApproved(), await volunteers(as, 3)];
  await flagAll(three, clue);
  assert.deepEqual(await heard(), []);
  await three[0]('DELETE /account');
  assert.deepEqual(await heard(), [clue.id]);
});

test('the same three cannot overrule a re-approval, but count again on new text', async (t) => {
  const { as, volunteer, addApproved, judge, heard, queue } = await startService(t);
  const [clue, three] = [await addApproved(), await volunteers(as, 3)];
  await flagAll(three, clue);
  await judge((await queue())[0], 'approve');
  await flagAll(three, clue);
  const [{ flagCount, flags }] = await queue();
  assert.deepEqual([await heard(), flagCount], [[clue.id], 0]);
  assert.deepEqual(
    flags.map(({ counted }) => counted),
    [false, false, false],
  );

  await judge((await edit(volunteer, clue)).body, 'approve');
  await flagAll(three, clue);
  assert.deepEqual(await heard(), []);
});

test("a second flag's reason is kept and counts no more, a replay adds nothing, and the queue says who", async (t) => {
  const { as, volunteer, addApproved, queue } = await startService(t);
  const [clue, flagger] = [await addApproved(), await as('volunteer')];
  for (const reason of ['Gone', 'Gone', 'Now a driveway']) await flag(flagger, clue, reason);
  const [{ flagCount, flags, author }] = await queue();
  const user = { displayName: 'volunteer', email: flagger.user.email };
  assert.deepEqual([flagCount, author.email], [1, volunteer.user.email]);
  assert.deepEqual(
    flags.map((each) => [each.user, each.reason]),
    [
      [user, 'Gone'],
      [user, 'Now a driveway'],
    ],
  );
});

test('suspension ends access, drops flags and unread clues, and restores only approved text', async (t) => {
  const { url, store, as, anyone, volunteer, add, addApproved, heard, queue } = await startService(t);
  const details = signUp();
  const { token, user } = (await anyone('POST /auth/signup', details)).body;
  const [vandal, others] = [client(url, token), await volunteers(as, 3)];
  const [restored, fourFlags, edited, unread] = [
    await addApproved(),
    await addApproved(),
    await addApproved(),
    await add(),
  ];
  for (const clue of [restored, fourFlags, edited, unread]) await flagAll([vandal, ...others.slice(1)], clue);
  await flag(others[0], fourFlags);
  await edit(volunteer, edited);
  const [ownWithdrawn] = [await addApproved({}, vandal), await add({}, vandal)];
  await flagAll(others, ownWithdrawn);

  assert.deepEqual(await suspendUser(store.db, user), { flags: 4, clues: 1, restored: 1 });
  assert.deepEqual(await heard(), [restored.id]);
  assert.deepEqual(
    new Map((await queue()).map((clue) => [clue.id, clue.flags.length])),
    new Map([
      [restored.id, 2],
      [fourFlags.id, 3],
      [edited.id, 2],
      [unread.id, 2],
      [ownWithdrawn.id, 3],
    ]),
  );
  assertRefused(await vandal('DELETE /account'), 401, 'unauthorized');
  assertRefused(await anyone('POST /auth/login', details), 403, 'suspended');
  assertRefused(await anyone('POST /auth/signup', details), 409, 'email_taken');
});

test('no decision stands on a clue that was flagged or edited after it was read', async (t) => {
  const { as, volunteer, addApproved, judge, queue } = await startService(t);
  const [flagged, edited] = [await addApproved(), await addApproved()];
  await flag(await as('volunteer'), flagged);
  await edit(volunteer, edited);
  for (const clue of [flagged, edited]) {
    for (const action of ['approve', 'reject', 'retire'])
      assertRefused(await judge(clue, action, 'Unclear'), 409, 'clue_changed');
  }
  assert.deepEqual(
    (await queue()).map((clue) => [clue.status, clue.flagCount]),
    [
      ['approved', 1],
      ['pending', 0],
    ],
  );
});

test('through any run of flags, edits, approvals and departures, riders hear only approved text with under three flags', async (t) => {
  const { store, as, volunteer, moderator, add, judge, heard } = await startService(t);
  const [clue, people] = [await add(), await volunteers(as, 5)];
  const model = { text: clue.text, isApproved: false, open: [], overruled: [] };
  const leave = async (index, how) => {
    await how(people[index]);
    model.open = model.open.filter(({ person }) => person !== people[index]);
    people[index] = await as('volunteer');
  };
  async function flagOnce(index, step) {
    const [person, { text }] = [people[index], model];
    await flag(person, clue, `Step ${step}`);
    const counts = !model.overruled.some((old) => old.person === person && old.text === text);
    model.open.push({ person, text, counts });
  }
  async function approve() {
    await judge((await moderator(`GET /stops/${clue.stopId}/clues`)).body[0], 'approve');
    Object.assign(model, { isApproved: true, open: [], overruled: [...model.overruled, ...model.open] });
  }
  const moves = [
    ...Array(8).fill(flagOnce),
    approve,
    approve,
    (index) => leave(index, (person) => person('DELETE /account')),
    (index) => leave(index, (person) => suspendUser(store.db, person.user)),
    (_, step) =>
      edit(volunteer, clue, Object.assign(model, { isApproved: false, text: `Edited at step ${step}` }).text),
  ];
  let seed = 7;
  const below = (count) => (seed = (seed * 48271) % 2147483647) % count;
  const outcomes = new Set();
  for (let step = 0; step < 120; step++) {
    await moves[below(moves.length)](below(people.length), step);
    const against = new Set(model.open.filter(({ counts }) => counts).map(({ person }) => person)).size;
    const outcome = !model.isApproved ? 'unread' : against >= 3 ? 'withdrawn' : 'heard';
    assert.deepEqual(await heard(), outcome === 'heard' ? [clue.id] : [], `step ${step}`);
    outcomes.add(outcome);
  }
  assert.equal(outcomes.size, 3);
});
