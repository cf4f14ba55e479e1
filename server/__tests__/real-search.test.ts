import assert from 'node:assert/strict';
import { test } from 'node:test';

import { coarsePosition } from '../../src/core/search/nearest-stops';
import { indexByRoute } from '../../src/core/search/route-lists';
import { createStopFinder } from '../../src/core/search/stop-finder';
import { metersBetween } from '../../src/core/utils/geometry';
import { Directory } from '../stops/directory';
import { startService } from './support/service';
import { withSharedData } from './support/shared-data';

const ids = (stops) => stops.map(({ id }) => id);

/** Takes each of a name's longer words, and each letter of it, in turn. */
function withLetterDropped(name, turn) {
  const words = [...name.matchAll(/[a-z]{5,}/gi)];
  const word = words[turn % words.length];
  if (!word) return name;
  const at = word.index + (Math.floor(turn / words.length) % word[0].length);
  return name.slice(0, at) + name.slice(at + 1);
}

withSharedData(test, "searching the MBTA's stops", (shared) => {
  test("searching the MBTA's stops", async (t) => {
    const { anyone, store } = await startService(t, { source: shared('mbta/gtfs') });
    const search = async (q, near = {}) =>
      (await anyone(`GET /stops/search?${new URLSearchParams({ q, ...near })}`)).body;
    const catalog = await new Directory(store, false).catalog();
    const stops = catalog.findAll(ids(catalog.network.stops));

    function assertShare(least, isFound) {
      const share = stops.filter(isFound).length / stops.length;
      t.diagnostic(`${(100 * share).toFixed(2)}% of ${stops.length} stops, against ${100 * least}%`);
      assert.ok(share >= least);
    }

    // Namesakes face each other across the street, and only a position can choose between them.
    await t.test('a stop or its namesake is first by its exact name, spoken or written', () => {
      assertShare(0.995, (stop) => catalog.search(stop.spokenName)[0]?.spokenName === stop.spokenName);
      assertShare(0.995, (stop) => catalog.search(stop.name, stop)[0] === stop);
    });

    await t.test('a town chooses between namesakes', () => {
      const label = (stop) => `${stop?.spokenName}, ${stop?.town}`;
      assertShare(0.98, (stop) => stop.town && label(catalog.search(label(stop))[0]) === label(stop));
    });

    await t.test('a stop is in the first three with a letter dropped', () => {
      assertShare(0.95, (stop, turn) =>
        catalog.search(withLetterDropped(stop.spokenName, turn), null, 3).includes(stop),
      );
    });

    await t.test('known faults: sides, towns, slips, split words, dictation and places', async () => {
      const firsts = {
        'Massachusetts Avenue opposite Inman Street': '71',
        'mount auburn and main watertown': '2046',
        'mt aubrun and main': '2046',
        'lynn way and blossom': '4747',
        'stop twenty forty six': '2046',
        'stop 2,046': '2046',
        'intersection of Mount Auburn and Main bus stop': '2046',
        'Center Street at Arborway': '2002',
        'Ruggles Station': '17861',
        'Davis Square': '5104',
        'the bus stop at Davis': '5104',
        'North Station': '114',
        'Government Center': '4510',
        'Kendall Square': '2231',
        'South Station': '6564',
        'nearest T stop to Ruggles': '17861',
        'Mount Auburn Street at Main Street, stop 2048': '2048',
      };
      for (const [query, id] of Object.entries(firsts)) assert.equal((await search(query))[0]?.id, id, query);
      assert.deepEqual(await search('one oh one'), await search('route 101'));
    });

    await t.test(
      'a station or its square finds the stops around it, before streets of that name',
      async () => {
        const places = {
          'Harvard station': 'Harvard',
          'Harvard Square': 'Harvard',
          'Central Square Cambridge': 'Central',
          'Copley Square': 'Copley',
          'Coolidge Corner': 'Coolidge Corner',
          'Hynes station': 'Hynes Convention Center',
        };
        for (const [query, name] of Object.entries(places)) {
          const station = catalog.network.stations.find((each) => each.name === name);
          const isNear = (await search(query)).slice(0, 2).map((stop) => metersBetween(stop, station) <= 250);
          assert.deepEqual(isNear, [true, true], query);
        }
      },
    );

    await t.test('known fault: far results do not bury near ones', async () => {
      const here = catalog.require('918');
      const answer = await search('washington street', coarsePosition(here));
      assert.equal(createStopFinder(answer)('washington street', here)[0].id, '918');
    });

    await t.test("a stop served both ways is in both of its route's lists", async () => {
      const [inbound, bothWays] = [await search('112 inbound'), await search('112')];
      assert.equal(inbound.length, 44);
      assert.deepEqual(indexByRoute(bothWays)('112')[1].stops, inbound);
      assert.deepEqual(await search('71 to Harvard'), await search('71 inbound'));
    });
  });
});
