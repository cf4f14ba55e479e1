import * as fc from 'fast-check';

import { t } from '@/i18n';

import { isClosedFor, rowLead, warningsAt } from '../alert-words';

const route = (routeId, directionId) => ({
  routeId,
  routeName: routeId,
  directionId,
  directionName: directionId ? 'Inbound' : 'Outbound',
});
const STOP = { id: 'berth', stationId: 'station', routes: [route('70', 0), route('70', 1), route('71', 1)] };
const here = { stopId: STOP.id };
const alert = (effect, scope, changes = {}) => ({
  id: effect,
  effect,
  text: '',
  periods: [{}],
  scopes: [scope],
  ...changes,
});
const warnings = (...alerts) => warningsAt(t, STOP, alerts, 0);

test.each([
  ['closed', here, 'closed', 'This stop is closed.'],
  ['closed', { stopId: 'station' }, 'closed', 'This stop is closed.'],
  ['closed', { ...here, routeId: '70' }, 'closed', 'This stop is closed for route 70.'],
  ['closed', { ...here, directionId: 1 }, 'closed', 'This stop is closed for routes 70 inbound, 71.'],
  ['closed', { routeId: '71' }, 'closed', 'No service on route 71.'],
  ['moved', { ...here, routeId: '71' }, 'changed', 'A relocation affects route 71 at this stop.'],
  ['bypassed', here, 'changed', 'A detour affects this stop.'],
  ['bypassed', { routeId: '70', directionId: 0 }, 'notice', 'Route 70 outbound detoured.'],
])('a %s alert for %j claims only what it proves', (effect, scope, kind, lead) => {
  const found = warnings(alert(effect, scope, { text: 'Use Oak Street' }));
  expect(found).toMatchObject([{ kind, lead, text: `${lead} Use Oak Street.` }]);
  expect(rowLead(found)).toBe(kind === 'notice' ? '' : lead);
});

test('nothing is said twice, and a closure comes first', () => {
  const closure = alert('closed', here, { text: 'This stop is closed for repairs.' });
  const detour = alert('bypassed', { routeId: '71' }, { text: 'Routes 71 and 73 are detoured.' });
  expect(warnings(detour, closure, { ...closure, id: 'copy' }).map(({ text }) => text)).toEqual([
    closure.text,
    detour.text,
  ]);
});

test('an alert with a copy for each route is said once, and closes them all', () => {
  const text = 'No service on routes 70 and 71.';
  const copies = ['70', '71'].map((routeId) => alert('closed', { routeId }, { text }));
  expect(warnings(...copies)).toMatchObject([{ text, routes: STOP.routes }]);
});

test('a route is closed exactly when one scope matches in every field, within one period', () => {
  const some = (fields) => fc.record(fields, { requiredKeys: [] });
  const scope = some({
    stopId: fc.constantFrom('berth', 'station', 'elsewhere'),
    routeId: fc.constantFrom('70', '71'),
    directionId: fc.nat(1),
  });
  const time = fc.nat(4).map((ms) => new Date(ms).toISOString());
  fc.assert(
    fc.property(fc.array(scope), fc.array(some({ start: time, end: time })), time, (scopes, periods, now) => {
      const inScope = scopes.some(
        (s) => s.stopId !== 'elsewhere' && s.routeId !== '71' && s.directionId !== 1,
      );
      const inForce = periods.some(({ start, end }) => !(start > now) && !(end <= now));
      const found = warningsAt(t, STOP, [alert('closed', null, { scopes, periods })], Date.parse(now));
      expect(isClosedFor(route('70', 0), found)).toBe(inScope && inForce);
    }),
    { seed: 70 },
  );
});
