import * as fc from 'fast-check';

import { metersBetween, moveBy } from '../../utils/geometry';
import { AREA_RADIUS_M, CACHE_RADIUS_M, coarsePosition, stopsAround } from '../nearest-stops';

const RUNS = { seed: 70, numRuns: 500 };
const within = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const aroundBoston = fc.record({ lat: within(42, 43), lon: within(-72, -70) });

test('the area asked for covers 2 km around the rider, and names only a grid cell', () => {
  fc.assert(
    fc.property(aroundBoston, (here) => {
      const center = coarsePosition(here);
      expect(metersBetween(center, here) + CACHE_RADIUS_M).toBeLessThanOrEqual(AREA_RADIUS_M);
      expect([center.lat.toFixed(5), center.lon.toFixed(5)].join()).toMatch(/[05]00,.*[05]00$/);
    }),
    RUNS,
  );
});

test('the stops around are those in range, nearest first', () => {
  const places = fc.uniqueArray(fc.tuple(fc.nat(80), fc.nat(359)), {
    selector: ([tens]) => tens,
  });
  fc.assert(
    fc.property(aroundBoston, places, (here, rows) => {
      const stops = rows.map(([tens, deg]) => ({ ...moveBy(here, deg, tens * 10), tens }));
      const wanted = stops.filter(({ tens }) => tens <= 40);
      expect(stopsAround(stops, here, 405)).toEqual(wanted.sort((a, b) => a.tens - b.tens));
    }),
    RUNS,
  );
});
