import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { stopSchema } from '../../src/core/models/stop';
import { bearingBetween, degreesApart, COMPASS_POINTS } from '../../src/core/utils/geometry';
import { bytesAt, planFeeds } from '../adapters/mbta/live-feeds';
import { loadNetwork } from '../db/stops';
import { feedServer } from './support/loopback';
import { assertRefused, startService, tempFolder } from './support/service';
import { withSharedData } from './support/shared-data';

const [TRIP_UPDATES_TIME, ALERTS_TIME] = [1668615190_000, 1721784520_000];

withSharedData(test, "the MBTA's feeds", (shared) => {
  const path = shared('mbta');

  async function startAt(t, nowMs) {
    const { url } = await feedServer(t, (response, request) =>
      response.end(readFileSync(join(path, 'gtfs-rt', request.url))),
    );
    const feeds = planFeeds(
      bytesAt(`${url}/TripUpdates-2022-11-16.pb`),
      bytesAt(`${url}/Alerts-2024-07-24.pb`),
    );
    return startService(t, {
      source: join(path, 'gtfs'),
      feeds,
      now: () => nowMs,
      env: { LOG_LEVEL: 'silent' },
    });
  }

  test("the MBTA's timetable and trip updates", async (t) => {
    const { anyone, store, importFrom } = await startAt(t, TRIP_UPDATES_TIME);
    const stop = async (id) => stopSchema.parse((await anyone(`GET /stops/${id}`)).body);
    const search = async (q) => (await anyone(`GET /stops/search?q=${encodeURIComponent(q)}`)).body;
    const { stops } = await loadNetwork(store.db);

    await t.test('2046 and 2048 share a name but differ in side and destination', async () => {
      const [west, east] = [await stop(2046), await stop(2048)];
      assert.equal(west.spokenName, 'Mount Auburn Street at Main Street');
      assert.deepEqual(
        [west.routes[0].destination, east.routes[0].destination],
        ['Watertown Square', 'Harvard'],
      );
      assert.equal(west.streetSide, 'northwest side of Mount Auburn Street, buses head southwest');
      assert.equal(east.streetSide, 'southeast side of Mount Auburn Street, buses head northeast');
      assert.deepEqual([west.neighbor.stopId, west.neighbor.distanceM], ['2048', 27]);
    });

    await t.test('Saint, Street and compass letters are spoken rightly', async () => {
      assert.equal((await stop(1175)).spokenName, 'Washington Street at Saint James Street');
      assert.equal((await stop(155)).spokenName, 'West Broadway at E Street');
    });

    await t.test('only the underground berths are hidden', async () => {
      const berths = '76121 76122 76123 76124 76125 76126 76129 74611 74617 74612 74616 74613 74615'.split(
        ' ',
      );
      const imported = stops.filter(({ id }) => berths.includes(id));
      assert.ok(imported.length >= 10);
      assert.deepEqual(
        stops.filter(({ outdoor }) => !outdoor),
        imported,
      );
      for (const id of berths) assertRefused(await anyone(`GET /stops/${id}`), 404, 'stop_not_found');
    });

    await t.test('where a side is given, buses head toward the next stop', () => {
      const key = (route, step) => `${route.routeId} ${route.directionId} ${route.order + step}`;
      const byPlace = new Map(stops.flatMap((each) => each.routes.map((route) => [key(route, 0), each])));
      const errors = stops.flatMap((each) => {
        const [heading, next] = [
          /head (\w+)$/.exec(each.streetSide)?.[1],
          byPlace.get(key(each.routes[0], 1)),
        ];
        return heading && next
          ? [degreesApart(COMPASS_POINTS.indexOf(heading as any) * 45, bearingBetween(each, next))]
          : [];
      });
      assert.ok(errors.length > 4500);
      assert.ok(errors.filter((degrees) => degrees > 135).length < errors.length / 50);
    });

    await t.test('search takes intersections, route names and ids', async () => {
      for (const query of ['Mt Auburn St @ Main St', 'main and mount auburn', 'MAIN STREET / MT. AUBURN']) {
        assert.deepEqual(
          (await search(query)).slice(0, 2).map(({ id }) => id),
          ['2046', '2048'],
          query,
        );
      }
      const silver = await search('SL4');
      assert.ok(silver.length > 10 && silver.every(({ routeIds }) => routeIds.includes('751')));
      assert.equal((await search('2046'))[0].id, '2046');
    });

    await t.test('2046 has route 71 in 421, 1126 and 3252 seconds', async () => {
      const { body } = await anyone('GET /stops/2046/predictions');
      const due = body.map(({ routeId, arrivalTime }) => [
        routeId,
        (Date.parse(arrivalTime) - TRIP_UPDATES_TIME) / 1000,
      ]);
      assert.deepEqual(due.slice(0, 3), [
        ['71', 421],
        ['71', 1126],
        ['71', 3252],
      ]);
      assert.equal(Date.parse(body[0].fetchedAt), TRIP_UPDATES_TIME);
    });

    await t.test('8178 offers route 71 inbound only', async () => {
      const directions = (list) => [
        ...new Set(list.filter(({ routeId }) => routeId === '71').map((each) => each.directionId)),
      ];
      assert.deepEqual(directions((await stop(8178)).routes), [1]);
      assert.deepEqual(directions((await anyone('GET /stops/8178/predictions')).body), [1]);
    });

    await t.test("the fall feed's tables remove and move stops", async () => {
      const fall = tempFolder();
      const sources = new Map(
        ['gtfs', 'gtfs-fall-2025-tables'].flatMap((folder) =>
          readdirSync(join(path, folder)).map((name) => [name, folder]),
        ),
      );
      for (const [name, folder] of sources) copyFileSync(join(path, folder, name), join(fall, name));
      assert.match((await importFrom(fall)).at(-1), /[1-9]\d* removed, [1-9]\d* moved/);
      const [removedId] = (await loadNetwork(store.db)).removedIds;
      assertRefused(await anyone(`GET /stops/${removedId}`), 404, 'stop_removed');
    });
  });

  test("the MBTA's alerts: 13829 is closed, 1311 moved and 249 bypassed", async (t) => {
    const { anyone } = await startAt(t, ALERTS_TIME);
    const effects = async (id) =>
      (await anyone(`GET /stops/${id}/alerts`)).body.map((alert) => alert.text && alert.effect);
    assert.deepEqual(await Promise.all([13829, 1311, 249, 2046].map(effects)), [
      ['closed'],
      ['moved'],
      ['bypassed'],
      [],
    ]);
  });
});
