import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { degreesApart, moveBy } from '../../src/core/utils/geometry';
import { ridingOrder } from '../adapters/mbta/riding-order';
import { busHeadings, headingAtStop } from '../adapters/mbta/street-side';

const MIDDLE = { lat: 42.36, lon: -71.1 };
const road = (bearing) => [moveBy(MIDDLE, bearing + 180, 200), moveBy(MIDDLE, bearing, 200)];

test('a bus faces the way that puts the stop on its right, even on a road that it drives both ways', () => {
  fc.assert(
    fc.property(fc.nat(359), fc.integer({ min: 2, max: 20 }), (bearing, meters) => {
      const stop = moveBy(MIDDLE, bearing + 90, meters);
      const [there, back] = [road(bearing), road(bearing + 180)];
      for (const path of [there, [...back, ...there]])
        assert.ok(degreesApart(headingAtStop(stop, path) ?? NaN, bearing) < 1);
      assert.equal(headingAtStop(stop, back), null);
    }),
    { seed: 5 },
  );
});

test('nothing is said where the side is unsure', () => {
  const turningRight = [road(0)[0], MIDDLE, road(90)[1]];
  assert.equal(headingAtStop(moveBy(MIDDLE, 135, 10), turningRight), null);
  assert.equal(headingAtStop(moveBy(MIDDLE, 90, 40), road(0)), null);
});

/** The heading found for `stop`, given each trip's path and its stops in order. */
function headingOf(stop, ...trips) {
  const patterns = trips.map(([, ...places], index) => ({ shapeId: `${index}`, places }));
  return busHeadings(patterns as any, new Map(trips.map(([path], index) => [`${index}`, path]))).get(stop);
}

test('a heading needs every path, and the order of stops, to agree on it', () => {
  fc.assert(
    fc.property(fc.nat(359), (bearing) => {
      const stop = moveBy(MIDDLE, bearing + 90, 8);
      const [from, to] = road(bearing);
      const doublingBack = [from, to, from];
      const [withIt, againstIt] = [
        [doublingBack, from, stop, to],
        [doublingBack, to, stop, from],
      ];
      assert.equal(headingOf(stop, withIt), bearing);
      assert.equal(headingOf(stop, againstIt), undefined);
      assert.equal(headingOf(stop, withIt, againstIt), undefined);

      const [left, right] = road(bearing + 60);
      assert.equal(headingOf(stop, withIt, [[left, right], left, stop, right]), undefined);
    }),
    { seed: 8 },
  );
});

test('branches are woven into the main pattern where they join or leave it', () => {
  assert.equal(ridingOrder([[...'abcd'], [...'xbyc'], [...'cdz'], [...'pq']]).join(''), 'axbycdzpq');
  fc.assert(
    fc.property(fc.array(fc.array(fc.nat(15)), { minLength: 1 }), (patterns) => {
      const order = ridingOrder(patterns);
      assert.deepEqual([...order].sort(), [...new Set(patterns.flat())].sort());
      assert.deepEqual(
        order.filter((stop) => patterns[0].includes(stop)),
        [...new Set(patterns[0])],
      );
    }),
    { seed: 6 },
  );
});
