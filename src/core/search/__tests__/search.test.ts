import * as fc from 'fast-check';

import { spokenName } from '../../wording/spoken-names';
import { createStopFinder, routeAskedFor } from '../stop-finder';

const on = (routeId, directionId, order, routeName = routeId) => ({ routeId, routeName, directionId, order });
const stop = (id, name, routes = [], outdoor = true) => ({
  id,
  name,
  spokenName: spokenName(name),
  routes,
  outdoor,
});

const STOPS = [
  stop('2048', 'Mt Auburn St @ Main St', [on('71', 1, 1)]),
  stop('2050', 'Mt Auburn St opp Marshall St', [on('71', 0, 0), on('34E', 0, 0)]),
  stop('8178', 'Watertown Sq Terminal', [on('71', 1, 0), on('71', 0, 9)]),
  stop('2046', 'Mt Auburn St @ Parker Rd', [on('71', 0, 5)]),
  stop('1175', 'Washington St @ St James St', [on('751', 0, 0, 'SL4')]),
  stop('6276', 'Washington Ave @ Elm St', [on('627', 0, 0, '62/76')]),
  stop('71', "Atlantic Ave @ O'Brien Highway", [on('111', 0, 0)]),
  stop('155', 'W Broadway @ E St'),
  stop('156', 'Café Way @ Third Ave'),
  stop('157', 'West 7th St @ Mainland Road'),
  stop('76121', 'Harvard', [on('71', 0, 1)], false),
];
const find = createStopFinder(STOPS);
const ids = (query, limit) => find(query, limit).map(({ id }) => id);

test.each([
  ['Mt Auburn St @ Main St', '2048'],
  ['main street and mount auburn street', '2048'],
  ['MAIN AT MT. AUBURN', '2048'],
  ['auburn&main', '2048'],
  ['  main/auburn. ', '2048'],
  ['corner of aub and mai', '2048'],
  ['saint james', '1175'],
  ['St. James', '1175'],
  ['o’brien hwy', '71'],
  ['obrien', '71'],
  ['at', '71'],
  ['west broadway at e street', '155'],
  ['cafe 3rd', '156'],
  ['w seventh mainland rd', '157'],
  ['2046', '2046'],
  ['stop #2046', '2046'],
  ['Stop 71', '71'],
  ['6276', '6276'],
])('"%s" finds stop %s alone', (query, id) => {
  expect(ids(query)).toEqual([id]);
});

test.each([
  ['71', '71'],
  ['Route 71', '71'],
  ['the 71 bus', '71'],
  ['route seventy-one', '71'],
  ['one eleven', '111'],
  ['34 e', '34E'],
  ['SL4', '751'],
  ['s l 4', '751'],
  ['Silver Line four', '751'],
  ['62/76', '627'],
  ['7', null],
  ['stop 71', null],
  ['route', null],
  ['main', null],
])('"%s" asks for route %s', (query, routeId) => {
  expect(routeAskedFor(query, STOPS)).toBe(routeId);
});

test('a route gives all of its outdoor stops, by direction in riding order', () => {
  expect(ids('route 71', 2)).toEqual(['2050', '2046', '8178', '2048']);
});

test('whole words, and words that stand together, come first', () => {
  expect(ids('main')).toEqual(['2048', '157']);
  expect(ids('washington st')).toEqual(['1175', '6276']);
  expect(ids('mt auburn', 2)).toHaveLength(2);
});

test.each(['', '  ', '@', 'harvard', '76121', 'auburn elm', 'uburn', 'constructor'])(
  '"%s" finds nothing',
  (query) => {
    expect(find(query)).toEqual([]);
  },
);

test("any of a stop's words, cut short and in any order, find it", () => {
  const asked = fc.constantFrom(...STOPS.filter(({ outdoor }) => outdoor)).chain((target) => {
    const words = target.spokenName.split(' ').filter((word) => !['at', 'opposite'].includes(word));
    return fc.tuple(
      fc.constant(target),
      fc.shuffledSubarray(words, { minLength: 1 }),
      fc.integer({ min: 1, max: 12 }),
    );
  });
  fc.assert(
    fc.property(asked, ([target, words, letters]) => {
      expect(find(words.map((word) => word.slice(0, letters)).join(' '))).toContain(target);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('"St" before a name puts the saint first', () => {
  const stops = [stop('1', 'River St @ James Rd'), stop('2', 'St James Ave @ Arlington St')];
  expect(createStopFinder(stops)('st james').map(({ id }) => id)).toEqual(['2', '1']);
});

test('a short list of matches is the start of the long one', () => {
  const word = fc.constantFrom('Main', 'Maine', 'Elm', 'St', 'W', 'West', 'Ave');
  const phrase = (maxLength) => fc.array(word, { minLength: 1, maxLength }).map((words) => words.join(' '));
  const query = fc.tuple(phrase(2), fc.integer({ min: 1, max: 10 })).map(([text, end]) => text.slice(0, end));
  fc.assert(
    fc.property(
      fc.array(phrase(4), { size: 'medium' }),
      query,
      fc.integer({ min: 1, max: 6 }),
      (names, text, limit) => {
        const findAmong = createStopFinder(names.map((name, index) => stop(`id-${index}`, name)));
        expect(findAmong(text, limit)).toEqual(findAmong(text, Infinity).slice(0, limit));
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});
