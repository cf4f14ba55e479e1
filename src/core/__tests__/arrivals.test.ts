import * as fc from 'fast-check';

import { t } from '@/i18n';

import { bestBoardings, nextBuses, soonestOfEachRoute } from '../arrivals';
import { arrivalsCaveat, arrivalsWords, busWords, routeTimes, waitWords } from '../wording/arrival-words';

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
  route: ROUTE,
  waitMs: seconds * 1000,
  isRealtime: true,
  ...changes,
});
const known = (ageSeconds, ...predictions) => ({ predictions, asOfMs: NOW - ageSeconds * 1000 });

test('a wait is never overstated, and under a minute is "Arriving"', () => {
  fc.assert(
    fc.property(fc.integer({ min: -29, max: 7200 }), (seconds) => {
      const words = waitWords(t, bus(seconds));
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

test('a bus is named by its destination, or else by its direction', () => {
  expect([bus(250), bus(5, { destination: '' })].map((each) => busWords(t, each))).toEqual([
    '70 to Central, 4 minutes',
    '70 inbound, arriving',
  ]);
});

test('a rare route is not crowded out of what is kept for a stop', () => {
  const frequent = Array.from({ length: 50 }, (_, index) => bus(index, { routeId: '71' }));
  expect(soonestOfEachRoute([...frequent, bus(3000)])).toEqual([...frequent.slice(0, 6), bus(3000)]);
});

const spoken = (route, ...state) => arrivalsWords(t, { route, times: routeTimes(t, route, ...state, NOW) });

test.each([
  [
    known(0, bus(60, { destination: 'Waltham' }), bus(120), bus(180, { destination: '' })),
    'fresh',
    '1 minute. To Waltham. Then 2 minutes, to Central; 3 minutes, inbound.',
  ],
  [
    known(0, bus(60, { destination: '' }), bus(120, { destination: '' })),
    'fresh',
    '1 minute. Then 2 minutes.',
  ],
  [
    known(0, bus(30, { isDelayed: true }), bus(120, { isDelayed: true })),
    'fresh',
    'Delayed. To Central. Then 2 minutes (delayed).',
  ],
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
  expect(spoken(ROUTE, stop, outcome)).toBe(`Route 70 inbound, ${words}`);
});

test('a route that stops only at odd hours says so, with a bus due or without', () => {
  const route = { ...ROUTE, limitedHours: 'late nights' };
  for (const stop of [known(0), known(0, bus(60))])
    expect(spoken(route, stop, 'fresh')).toMatch(/To Central\. Stops here late nights only\.$/);
});

test.each([
  [[known(10, bus(60))], 'fresh', null],
  [
    [known(10, bus(60)), known(200, bus(60))],
    'offline',
    'No connection. These times are from 3 minutes ago.',
  ],
  [[known(130, bus(60))], 'fresh', 'These times are from 2 minutes ago and may be out of date.'],
  [[known(540)], 'fresh', 'These times are from 9 minutes ago and may be out of date.'],
  [[known(600, bus(-300)), undefined], 'feedDown', 'Arrival times unavailable.'],
])('the caveat, case %#', (stops, outcome, words) => {
  expect(arrivalsCaveat(t, stops, outcome, NOW)).toBe(words);
});

test('each route and direction is listed once, and never at a closed stop while one is open', () => {
  const boarding = fc.record({
    route: fc.record({ routeId: fc.nat(2), directionId: fc.nat(1) }),
    isClosed: fc.boolean(),
    isSaved: fc.boolean(),
    hasBuses: fc.constant(true),
  });
  const key = ({ route }) => `${route.routeId} ${route.directionId}`;
  fc.assert(
    fc.property(fc.array(boarding), (all) => {
      const listed = bestBoardings(all).flat();
      expect(listed.map(key).sort()).toEqual([...new Set(all.map(key))].sort());
      for (const best of listed) {
        const open = all.filter((each) => key(each) === key(best) && !each.isClosed);
        if (open.length) expect(best).toBe(open.find(({ isSaved }) => isSaved) ?? open[0]);
      }
    }),
    RUNS,
  );
});
