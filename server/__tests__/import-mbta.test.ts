import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import Papa from 'papaparse';

import { bearingBetween, compassPoint, degreesApart } from '../../src/core/utils/geometry';
import { loadNetwork } from '../db/stops';
import { openStore } from '../db/store';
import { importStops } from '../stops/import-stops';
import { toStop } from '../stops/network';
import { tempFolder } from './support/service';
import { withSharedData } from './support/shared-data';

withSharedData(test, "what an import makes of the MBTA's stops", (shared) => {
  test("what an import makes of the MBTA's stops", async (t) => {
    const store = await openStore(tempFolder(), 'real');
    t.after(store.close);
    await importStops(store, shared('mbta/gtfs'), () => undefined);
    const network = await loadNetwork(store.db);
    const stops = network.stops.map(toStop);
    const byId = Object.fromEntries(stops.map((stop) => [stop.id, stop]));

    await t.test('the expired feed gives its whole last season, with towns', () => {
      assert.equal(stops.filter(({ town }) => town !== '').length, 6731);
      const { street, town, busHeadingDeg } = byId[2046];
      assert.deepEqual(
        [street, town, compassPoint(busHeadingDeg)],
        ['Mount Auburn Street', 'Watertown', 'southwest'],
      );
    });

    await t.test("berths are named, and a Silver Line platform's destination is not", () => {
      const { spokenName, busHeadingDeg, street } = byId[29011];
      assert.deepEqual(
        [spokenName, busHeadingDeg, street],
        ['Sullivan Square, Lower Busway Berth C4', null, ''],
      );
      const names = stops
        .filter(({ stationId }) => stationId === 'place-sull')
        .map((stop) => stop.spokenName);
      assert.ok(names.length >= 10);
      assert.equal(new Set(names).size, names.length);
      assert.equal(byId[5879].spokenName, 'Orient Heights, Bennington Street Busway Berth B');
      assert.equal(byId[49003].spokenName, 'Washington Street at Herald Street');
    });

    await t.test("Columbus Avenue's eight platforms are in the roadway, on no side of it", () => {
      const platforms = stops.filter(({ inRoadway }) => inRoadway);
      assert.deepEqual(
        platforms.map(({ street, streetSide }) => [street, streetSide]),
        Array(8).fill(['Columbus Avenue', '']),
      );
    });

    await t.test('no heading runs against both the stop before and the stop after', () => {
      assert.deepEqual([byId[23406].streetSide, byId[23406].busHeadingDeg], ['', null]);
      const text = readFileSync(shared('mbta/gtfs/stop_times.txt'), 'utf8');
      const rows = Papa.parse<any>(text, { header: true }).data;
      const checked = new Set();
      for (let index = 2; index < rows.length; index++) {
        const [before, stop, after] = rows
          .slice(index - 2, index + 1)
          .map((row) => row.trip_id === rows[index].trip_id && byId[row.stop_id]);
        if (!before || !stop || !after || stop.busHeadingDeg === null) continue;
        const legs = [bearingBetween(before, stop), bearingBetween(stop, after)];
        assert.ok(
          legs.some((leg) => degreesApart(leg, stop.busHeadingDeg) < 90),
          stop.id,
        );
        checked.add(stop);
      }
      assert.ok(checked.size > 5400);
    });

    await t.test("no street contradicts the stop's name or is a ramp's label", () => {
      assert.deepEqual([byId[4229].street, byId[2493].street], ['', '']);
      assert.doesNotMatch(byId[4229].streetSide, /Main/);
      assert.deepEqual(
        stops.filter(({ street, streetSide }) => /ramp/i.test(street + streetSide)),
        [],
      );
    });

    await t.test('a trip keeps its own destination, and 1060 is served late at night only', () => {
      assert.deepEqual(network.trips.get('69364477'), {
        routeId: '70',
        directionId: 0,
        destination: 'Waltham Center',
      });
      const variesAt = (id, routeId) =>
        byId[id].routes.find((route) => route.routeId === routeId).destinationVaries;
      assert.deepEqual([variesAt(730, '70'), variesAt(2046, '71')], [true, undefined]);
      assert.deepEqual(
        [1060, 2046].map((id) => byId[id].routes[0].limitedHours),
        ['late nights', undefined],
      );
    });
  });
});
