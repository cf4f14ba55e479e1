import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../src/core/utils/geometry';
import { replaceBeacons } from '../db/beacons';
import { stopMove } from '../stops/stop-move';
import { assertRefused, edit, feedFolder, flag, startService, STOP } from './support/service';

const BEACON = { id: 'b', stopId: STOP.id, uuid: 'u', major: 1, minor: 1, txPowerDbm: -59, active: true };

/** The stop has a beacon. It stands 8 m south of the path of buses that head east. */
async function startAtStop(t) {
  const service = await startService(t, { env: { BEACON_PILOT: 'true' } });
  await replaceBeacons(service.store.db, [BEACON]);
  const beacons = async () => (await service.anyone(`GET /stops/${STOP.id}`)).body.beacons;
  async function moveStop(bearingDeg, meters) {
    const { lat, lon } = moveBy(STOP, bearingDeg, meters);
    const moved = (tables) =>
      Object.assign(
        tables['stops.txt'].find((row) => row.stop_id === STOP.id),
        { stop_lat: lat, stop_lon: lon },
      );
    await service.importFrom(await feedFolder(moved));
  }
  return { ...service, beacons, moveStop };
}

test('a clue and a beacon are withheld while their stop is over 10 m away, and return with it', async (t) => {
  const { addApproved, heard, queue, beacons, moveStop } = await startAtStop(t);
  const clue = await addApproved();
  await moveStop(90, 9);
  assert.deepEqual([await heard(), await beacons(), await queue()], [[clue.id], [BEACON], []]);
  await moveStop(90, 11);
  assert.deepEqual([await heard(), await beacons()], [[], []]);
  assert.deepEqual((await queue())[0].stopMove, { distanceM: 11, otherSide: false });
  await moveStop(90, 0);
  assert.deepEqual([await heard(), await beacons(), await queue()], [[clue.id], [BEACON], []]);
});

test('they are withheld across a narrow street, until approving and loading accept the new place', async (t) => {
  const { store, addApproved, judge, heard, queue, beacons, moveStop } = await startAtStop(t);
  const clue = await addApproved();
  await moveStop(0, 9.7);
  const [queued] = await queue();
  assert.deepEqual([await heard(), await beacons(), queued.stopMove.otherSide], [[], [], true]);

  assertRefused(await judge(clue, 'approve'), 409, 'clue_changed');
  await judge(queued, 'approve');
  await replaceBeacons(store.db, [BEACON]);
  await moveStop(0, 9.7);
  assert.deepEqual([await heard(), await beacons()], [[clue.id], [BEACON]]);
});

test("a stop's return restores no clue that is new, edited or flagged", async (t) => {
  const { as, volunteer, add, addApproved, heard, queue, moveStop } = await startAtStop(t);
  const [edited, flagged] = [await addApproved(), await addApproved(), await add()];
  await moveStop(90, 30);
  await edit(volunteer, edited);
  for (let count = 0; count < 3; count++) await flag(await as('volunteer'), flagged);
  assert.deepEqual(
    (await queue()).map((clue) => clue.stopMove.distanceM),
    [30, 30, 30],
  );
  await moveStop(90, 0);
  assert.deepEqual(
    [await heard(), (await queue()).map((clue) => clue.stopMove)],
    [[], Array(3).fill(undefined)],
  );
});

test('the side of the street follows the heading, on a street of any direction', () => {
  for (let heading = 0; heading < 360; heading += 15) {
    const from = { ...STOP, busHeadingDeg: heading };
    const moved = (turn, meters, newTurn) =>
      stopMove(from, {
        ...moveBy(STOP, heading + turn, meters),
        busHeadingDeg: newTurn === null ? null : (heading + newTurn) % 360,
      });
    const across = { distanceM: 8, otherSide: true };
    assert.deepEqual([moved(-90, 8, 180), moved(-90, 8, null)], [across, across]);
    assert.deepEqual(
      [moved(0, 0, null), moved(0, 0, 30), moved(-90, 8, 0), moved(90, 8, null)],
      Array(4).fill(null),
    );
  }
});
