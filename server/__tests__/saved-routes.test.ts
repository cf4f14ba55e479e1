import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { routeAtStopKey, savedRouteSchema } from '../../src/core/models/saved-route';
import { EMPTY_BACKUP, mergeIntoBackup } from '../accounts/route-backup';
import { assertRefused, startService } from './support/service';

const PUT = 'PUT /saved-routes';
const entry = (id, stopId, more = {}) =>
  savedRouteSchema.parse({
    id,
    stopId,
    routeId: '71',
    directionId: 1,
    sortOrder: 0,
    useCount: 0,
    lastUsedAt: '2025-03-01T14:00:00Z',
    ...more,
  });
const ids = ({ body }) => body.map((route) => route.id);

test("two phones' lists are united, the sender's first, and duplicates fold", async (t) => {
  const { volunteer: user, moderator: stranger } = await startService(t);
  await user(PUT, [entry('a1', 'home', { useCount: 9 }), entry('a2', 'work', { sortOrder: 1 })]);
  const later = '2025-03-01T14:00:00.500Z';
  const merged = await user(PUT, [
    entry('b1', 'home', { sortOrder: 1, lastUsedAt: later }),
    entry('b2', 'gym', { userId: 'x' }),
  ]);
  assert.deepEqual(ids(merged), ['b2', 'b1', 'a2']);
  assert.deepEqual(
    [merged.body[1].useCount, merged.body[1].lastUsedAt, merged.body[0].userId],
    [9, later, user.user.id],
  );
  assert.deepEqual((await user('GET /saved-routes')).body, merged.body);
  assert.deepEqual((await stranger('GET /saved-routes')).body, []);
});

test("a deleted entry stays gone under either phone's id, and can be saved afresh", async (t) => {
  const { volunteer: user } = await startService(t);
  await user(PUT, [entry('a', 'home')]);
  await user(PUT, [entry('b', 'home')]);
  assert.deepEqual(ids(await user(PUT, [entry('a', 'home', { deleted: true })])), []);
  assert.deepEqual(ids(await user(PUT, [entry('b', 'home'), entry('a', 'home')])), []);
  assert.deepEqual(ids(await user(PUT, [entry('a', 'home', { deleted: true }), entry('c', 'home')])), ['c']);
});

test("order=backup keeps the backup's order, also for a route saved again, and puts new entries last", async (t) => {
  const { volunteer: user } = await startService(t);
  await user(PUT, [entry('a', 'home'), entry('b', 'work')]);
  const sent = [
    entry('c', 'gym'),
    entry('b', 'work'),
    entry('d', 'home'),
    entry('a', 'home', { deleted: true }),
  ];
  assert.deepEqual(ids(await user(`${PUT}?order=backup`, sent)), ['d', 'b', 'c']);
});

test('an entry that has followed a renumbered stop on one phone is not doubled by the other', async (t) => {
  const { volunteer: user } = await startService(t);
  await user(PUT, [entry('b', 'old')]);
  await user(PUT, [entry('a', 'old')]);
  await user(PUT, [entry('a', 'new')]);
  assert.deepEqual(ids(await user(PUT, [entry('b', 'old')])), ['b']);
});

test('nothing is dropped past 20, and past 200 the backup is refused whole', async (t) => {
  const { volunteer: user } = await startService(t);
  const many = (from, count) =>
    Array.from({ length: count }, (_, index) => entry(`${from}${index}`, `${from}${index}`));
  await user(PUT, many('a', 20));
  assert.equal((await user(PUT, many('b', 20))).body.length, 40);
  assertRefused(await user(PUT, many('c', 161)), 422, 'too_many_saved_routes');
  assert.equal((await user('GET /saved-routes')).body.length, 40);
});

test('any run of merges loses nothing undeleted, revives nothing, and is safe to replay', () => {
  const route = fc
    .tuple(fc.nat(11), fc.nat(5), fc.nat(3), fc.nat(7))
    .map(([id, useCount, sortOrder, chance]) =>
      entry(`${id}`, `${id % 4}`, { useCount, sortOrder, deleted: chance === 0 }),
    );
  fc.assert(
    fc.property(
      fc.array(fc.array(route), { minLength: 1 }),
      fc.constantFrom('sent', 'backup'),
      (uploads, order) => {
        const backup = uploads.reduce((before, sent) => mergeIntoBackup(before, sent, order), EMPTY_BACKUP);
        const live = new Map(backup.entries.map((each) => [routeAtStopKey(each.route), each]));
        assert.equal(live.size, backup.entries.length);
        const sent = uploads.flat();
        for (const each of sent) {
          const kept = live.get(routeAtStopKey(each));
          if (each.deleted) assert.ok(!kept?.ids.includes(each.id));
          const wasEverDeleted = sent.some((other) => other.deleted && other.stopId === each.stopId);
          if (!wasEverDeleted) assert.ok(kept.route.useCount >= each.useCount);
        }
        assert.deepEqual(mergeIntoBackup(backup, uploads.at(-1), order), backup);
      },
    ),
    { seed: 2 },
  );
});
