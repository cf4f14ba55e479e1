import * as fc from 'fast-check';

import { t } from '@/i18n';

import { alertWords, distinctStopWords } from '../stop-words';

const route = (routeId, destination = 'Harvard') => ({ routeId, routeName: routeId, destination });

test('no two stops in a list sound alike', () => {
  const stop = fc.record({
    spokenName: fc.constantFrom('Elm Street', 'Oak Street'),
    routes: fc.subarray([route('70'), route('71', '')]),
  });
  fc.assert(
    fc.property(fc.array(stop), (stops) => {
      const labels = distinctStopWords(
        t,
        stops.map((each, id) => ({ ...each, id })),
      );
      expect(new Set(labels).size).toBe(stops.length);
    }),
    { seed: 70 },
  );
});

test.each([
  ['closed', [], 'This stop is closed.'],
  ['closed', ['70', '71', '59'], 'This stop is closed.'],
  ['moved', ['71'], 'This stop has moved for route 71.'],
  ['bypassed', ['70', '71'], 'Routes 70, 71 are bypassing this stop.'],
])('a %s alert for routes %j leads with what happened', (effect, routeIds, lead) => {
  const stop = { routes: ['70', '71', '59'].map((id) => route(id)) };
  expect(alertWords(t, { effect, routeIds, text: 'Use Oak Street.' }, stop)).toBe(`${lead} Use Oak Street.`);
});
