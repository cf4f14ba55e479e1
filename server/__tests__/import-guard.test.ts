import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../src/core/utils/geometry';
import { describeError } from '../refusal';
import { ALL_STOPS, keepRows, rewritten } from './support/feeds';
import { assertRefused, feedFolder, startService, STOP } from './support/service';

const withStops = (change) => feedFolder((tables) => tables['stops.txt'].forEach(change));
const atZero = () => withStops((stop) => Object.assign(stop, { stop_lat: 0, stop_lon: 0 }));
const moved = (count, meters) =>
  withStops((stop, index) => {
    if (index < count) stop.stop_lon = moveBy({ lat: stop.stop_lat, lon: stop.stop_lon }, 270, meters).lon;
  });

test('a feed that changes over a tenth of the stops is refused, unless forced, and loses no clue', async (t) => {
  const { anyone, importFrom, addApproved, heard } = await startService(t);
  const clue = await addApproved();
  const clean = (await anyone(ALL_STOPS)).body;
  const oneRoute = await feedFolder((tables) => {
    for (const name of ['trips.txt', 'stop_times.txt']) {
      tables[name] = tables[name].filter((row) => row.trip_id.includes('59'));
    }
  });
  const cases = [
    [/removes 8 and moves 0 of the 14 stops/, oneRoute],
    [/removes 0 and moves 2 of the 14 stops/, await moved(2, 11)],
    [/puts 14 stops at 0,0/, await atZero()],
    [/loses the street side of 12 of the 14 stops/, await withStops((stop) => (stop.on_street = ''))],
    [/shapes.txt looks cut off.* 5 of the 6 /, await rewritten(keepRows(2), 'shapes.txt')],
    [/directions.txt looks cut off/, await rewritten(keepRows(2), 'directions.txt')],
  ] as const;
  for (const [cause, source] of cases) {
    const message = await importFrom(source).then(() => 'imported', describeError);
    assert.match(message, cause);
    assert.match(message, /--force$/);
    assert.deepEqual((await anyone(ALL_STOPS)).body, clean, message);

    await importFrom(source, { force: true });
    assert.notDeepEqual((await anyone(ALL_STOPS)).body, clean, message);
    await importFrom(await feedFolder(), { force: true });
    assert.deepEqual([(await anyone(ALL_STOPS)).body, await heard()], [clean, [clue.id]], message);
  }
});

test('small changes are taken, and what they withhold is reported', async (t) => {
  const { importFrom, addApproved } = await startService(t);
  await addApproved();
  assert.match((await importFrom(await moved(1, 11))).join('\n'), /their stops moved: 1\n.* 1 moved/);
  assert.doesNotMatch((await importFrom(await moved(6, 9))).join('\n'), /withheld/);
});

test('a first feed with its stops at 0,0 is refused too', async (t) => {
  const { importFrom } = await startService(t, { source: null });
  assert.match(await importFrom(await atZero()).catch(describeError), /puts 14 stops at 0,0/);
});

test('a cut-off levels.txt is refused, and exposes no berth even when forced', async (t) => {
  const levels = [
    { level_id: 'top', level_index: 0 },
    { level_id: 'tunnel', level_index: -1 },
  ];
  const withLevels = (rows) =>
    feedFolder((tables) => {
      tables['levels.txt'] = rows;
      tables['stops.txt'][0].level_id = 'tunnel';
    });
  const { anyone, importFrom } = await startService(t, { source: await withLevels(levels) });
  const cutOff = await withLevels(levels.slice(0, 1));
  assert.match(await importFrom(cutOff).catch(describeError), /levels.txt looks cut off.*"tunnel"/);
  await importFrom(cutOff, { force: true });
  assertRefused(await anyone(`GET /stops/${STOP.id}`), 404, 'stop_not_found');
});

test("health gives the last import's time and outcome, and nothing of its source", async (t) => {
  const { anyone, importFrom } = await startService(t);
  const sources = { failed: '/no/such/secret.zip', refused: await atZero(), imported: await feedFolder() };
  for (const [outcome, source] of Object.entries(sources)) {
    const startedAt = Date.now();
    await importFrom(source).catch(() => undefined);
    const { at, ...rest } = (await anyone('GET /health')).body.lastImport;
    assert.deepEqual(rest, { outcome });
    assert.ok(Date.parse(at) >= startedAt);
  }
});
