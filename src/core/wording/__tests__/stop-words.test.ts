import * as fc from 'fast-check';

import { t } from '@/i18n';

import { stopLabels } from '../stop-words';

const route = (routeId, destination = 'Harvard') => ({ routeId, routeName: routeId, destination });

test('no two stops in a list sound alike', () => {
  const stop = fc.record({
    spokenName: fc.constantFrom('Elm Street', 'Oak Street'),
    routes: fc.subarray([route('70'), route('71', '')]),
  });
  fc.assert(
    fc.property(fc.array(stop), (stops) => {
      const labels = stopLabels(
        t,
        stops.map((each, id) => ({ ...each, id })),
      );
      expect(new Set(labels.map(({ title, spokenRoutes }) => title + spokenRoutes)).size).toBe(stops.length);
    }),
    { seed: 70 },
  );
});

test("a hub's routes are cut short, and odd hours are told", () => {
  const routes = [
    { ...route('1'), limitedHours: 'late nights' },
    ...['2', '3', '4', '4'].map((id) => route(id)),
  ];
  expect(stopLabels(t, [{ spokenName: 'Nubian', town: 'Boston', routes }], true)[0]).toMatchObject({
    title: 'Nubian, Boston',
    spokenRoutes: '1 to Harvard, late nights only, also routes 2, 3, 4',
  });
});
