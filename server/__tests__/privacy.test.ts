import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { moveBy } from '../../src/core/utils/geometry';
import { assertRefused, draftClue, edit, flag, signUp, startService, STOP } from './support/service';

const CLUES = `GET /stops/${STOP.id}/clues`;

test('only its author and moderators learn who wrote a clue, where and when', async (t) => {
  const { as, anyone, volunteer, moderator, addApproved } = await startService(t);
  const clue = await addApproved(moveBy(STOP, 225, 40));
  const never = '1970-01-01T00:00:00.000Z';
  const hidden = { authorId: null, lat: STOP.lat, lon: STOP.lon, createdAt: never, updatedAt: never };
  for (const stranger of [anyone, await as('rider'), await as('volunteer')])
    assert.deepEqual((await stranger(CLUES)).body, [{ ...clue, ...hidden }]);
  for (const trusted of [volunteer, moderator]) assert.deepEqual((await trusted(CLUES)).body, [clue]);
});

test('deleting an account keeps clues that were approved and are only under review', async (t) => {
  const { as, volunteer, moderator, add, addApproved, judge } = await startService(t);
  const [flagged, edited, rejected] = [await addApproved(), await addApproved(), await addApproved()];
  for (let count = 0; count < 3; count++) await flag(await as('volunteer'), flagged);
  await judge(rejected, 'reject', 'Gone');
  for (const clue of [edited, await add()]) await edit(volunteer, clue);
  await volunteer('DELETE /account');
  assert.deepEqual(
    (await moderator(CLUES)).body.map(({ id, status, authorId }) => [id, status, authorId]),
    [flagged, edited].map(({ id }) => [id, 'pending', null]),
  );
});

test("a deleted account's email and saved stops leave the database's files at once", async (t) => {
  const { as, store } = await startService(t);
  const riders = [];
  for (let count = 0; count < 100; count++) {
    const rider = await as('rider');
    const route = {
      routeId: '71',
      directionId: 1,
      sortOrder: 0,
      useCount: 0,
      lastUsedAt: rider.user.createdAt,
    };
    for (const id of ['home', 'work'])
      assert.equal(
        (await rider('PUT /saved-routes', [{ ...route, id, stopId: `${id}-of-${count}.` }])).status,
        200,
      );
    riders.push(rider);
  }
  const held = (count) => {
    const files = readdirSync(store.dataDir).map((name) => readFileSync(join(store.dataDir, name)));
    return [riders[count].user.email, `home-of-${count}.`].map((text) =>
      files.some((file) => file.includes(text)),
    );
  };
  for (const [count, rider] of riders.entries()) {
    assert.deepEqual(held(count), [true, true]);
    await rider('DELETE /account');
    assert.deepEqual(held(count), [false, false]);
  }
});

test('text of only invisible characters is refused, and other text is kept as typed', async (t) => {
  const { anyone, volunteer, moderator, add, judge } = await startService(t);
  const text = 'A mural of a 👩‍🦯 by the café, «می‌خواهم»';
  const clue = await add({ text });
  assert.equal(clue.text, text);
  for (const character of ['\u200b', '\u2060', '\u00ad', '\u3164', '\u2800', '\u0000', '\u{e0041}']) {
    const blank = character.repeat(12);
    const answers = [
      await volunteer('POST /clues', draftClue({ text: blank })),
      await edit(volunteer, clue, `a${blank}b`),
      await flag(moderator, clue, blank),
      await judge(clue, 'reject', blank),
      await anyone(`POST /stops/${STOP.id}/reports`, { reason: blank }),
      await anyone('POST /auth/signup', signUp({ displayName: blank })),
    ];
    for (const answer of answers) assertRefused(answer, 400, 'bad_request');
  }
});
