import * as fc from 'fast-check';

import { t } from '@/i18n';

import { arrivalsCaveat, groupByRoute, nextBuses, routeTimes, waitWords } from '../arrivals';

const RUNS = { seed: 70 };
const NOW = Date.parse('2025-03-01T14:00:00Z');
const ROUTE = {
  routeId: '70',
  routeName: '70',
  directionId: 1,
  directionName: 'Inbound',
  destination: 'Central',
};

const bus = (seconds, changes = {}) => ({
  ...ROUTE,
  arrivalTime: new Date(NOW + seconds * 1000).toISOString(),
  isRealtime: true,
  ...changes,
});
const known = (ageSeconds, ...predictions) => ({ predictions, asOfMs: NOW - ageSeconds * 1000 });

test('a wait is never overstated, and under a minute is "Arriving"', () => {
  fc.assert(
    fc.property(fc.integer({ min: -29, max: 7200 }), (seconds) => {
      const words = waitWords(t, bus(seconds), NOW);
      expect(words).toMatch(
        seconds < 60 ? /^Arriving$/ : new RegExp(`^${Math.floor(seconds / 60)} minutes?$`),
      );
    }),
    { ...RUNS, examples: [[59], [60]] },
  );
});

test('the next buses are the three soonest of that route and direction that have not left', () => {
  const buses = fc.array(
    fc.tuple(fc.integer({ min: -600, max: 3600 }), fc.constantFrom('70', '71'), fc.nat(1)),
  );
  fc.assert(
    fc.property(buses, (rows) => {
      const all = rows.map(([seconds, routeId, directionId]) => bus(seconds, { routeId, directionId }));
      const due = rows.filter(([seconds, routeId, way]) => seconds > -30 && routeId === '70' && way === 1);
      const soonest = due.map(([seconds]) => seconds).sort((a, b) => a - b);
      expect(nextBuses(known(0, ...all), ROUTE, NOW)).toEqual(soonest.slice(0, 3).map((s) => bus(s)));
    }),
    RUNS,
  );
});

test.each([
  [
    known(120, bus(250), bus(700, { isRealtime: false })),
    'fresh',
    '4 minutes. To Central. Then 11 minutes (scheduled).',
  ],
  [known(121, bus(250)), 'fresh', '4 minutes. To Central. Times may be out of date.'],
  [known(0), 'fresh', 'No buses due. To Central.'],
  [known(121), 'fresh', 'No times. To Central.'],
  [known(0), 'feedDown', 'No times. To Central.'],
  [undefined, 'waiting', 'Checking times. To Central.'],
])('route times, case %#', (stop, outcome, words) => {
  expect(routeTimes(t, ROUTE, stop, outcome, NOW).spoken).toBe(`Route 70 inbound, ${words}`);
});

test.each([
  [[known(10, bus(60))], 'fresh', null],
  [
    [known(10, bus(60)), known(200, bus(60))],
    'offline',
    'No connection. These times are from 3 minutes ago.',
  ],
  [[known(130, bus(60))], 'fresh', 'These times are from 2 minutes ago and may be out of date.'],
  [[known(600, bus(-300)), undefined], 'feedDown', 'Arrival times unavailable.'],
])('the caveat, case %#', (stops, outcome, words) => {
  expect(arrivalsCaveat(t, stops, outcome, NOW)).toBe(words);
});

test('grouping keeps every wanted call once, under its own route', () => {
  const stops = fc
    .array(fc.uniqueArray(fc.nat(5)))
    .map((all) => all.map((ids, id) => ({ id, routes: ids.map((routeId) => ({ routeId })) })));
  fc.assert(
    fc.property(stops, (all) => {
      const groups = groupByRoute(all, (_, { routeId }) => routeId !== 0);
      expect(
        groups.flatMap(({ routeId, calls }) => calls.map(({ stop }) => `${routeId} ${stop.id}`)).sort(),
      ).toEqual(
        all
          .flatMap(({ id, routes }) => routes.filter((r) => r.routeId).map((r) => `${r.routeId} ${id}`))
          .sort(),
      );
    }),
    RUNS,
  );
});
