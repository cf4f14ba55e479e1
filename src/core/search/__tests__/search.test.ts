import * as fc from 'fast-check';

import { spokenName } from '../../wording/spoken-names';
import { withDigits } from '../number-words';
import { indexByRoute } from '../route-lists';
import { createStopFinder } from '../stop-finder';

const on = (routeId, directionId, order, routeName = routeId) => ({
  routeId,
  routeName,
  directionId,
  order,
  directionName: ['Outbound', 'Inbound'][directionId],
  destination: ['Watertown Square', 'Harvard'][directionId],
});
const stop = (id, name, routes = [], outdoor = true) => ({
  id,
  name,
  spokenName: spokenName(name),
  town: '',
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
const ids = (query, limit) => find(query, null, limit).map(({ id }) => id);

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
  ['stop twenty forty six', '2046'],
  ['stop 2,046', '2046'],
  ['stop 20 46', '2046'],
  ['bus stop number two thousand and forty-six', '2046'],
  ['two oh four six', '2046'],
  ['the intersection of Main and Mount Auburn', '2048'],
  ['Parker Road bus stop', '2046'],
  ['mt aubrun and main', '2048'],
  ['mt aburn and main', '2048'],
  ['mt auburne and main', '2048'],
  ['mt auborn and main', '2048'],
  ['mountauburn and main', '2048'],
  ['broad way', '155'],
  ['Watertown Station', '8178'],
])('"%s" finds stop %s alone', (query, id) => {
  expect(ids(query)).toEqual([id]);
});

test.each([
  ['71', '71'],
  ['Route 71', '71'],
  ['the 71 bus', '71'],
  ['route seventy-one', '71'],
  ['one eleven', '111'],
  ['a hundred and eleven', '111'],
  ['71 bus stops', '71'],
  ['71 Harvard Street', null],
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
  expect(indexByRoute(STOPS)(query)[0]?.route.routeId ?? null).toBe(routeId);
});

test('a route gives all of its outdoor stops, by direction in riding order', () => {
  expect(ids('route 71', 2)).toEqual(['2050', '2046', '8178', '2048']);
});

test.each([
  ['71 inbound', ['8178', '2048']],
  ['in bound route seventy one', ['8178', '2048']],
  ['71 to Harvard Square', ['8178', '2048']],
  ['Route 71 outbound', ['2050', '2046', '8178']],
  ['71 towards Watertown Sq', ['2050', '2046', '8178']],
  ['71 to Union Square', ['2050', '2046', '8178', '2048']],
])('"%s" gives the stops going that way, one served both ways included', (query, stopIds) => {
  expect(ids(query)).toEqual(stopIds);
});

test('the exact name comes first however far, then the town that was typed, then the nearest', () => {
  const findAmong = createStopFinder(
    [
      ['Centre St @ Elm St', 'Newton'],
      ['Centre St opp Elm St', 'Newton'],
      ['Elm St @ Centre St', 'Newton'],
      ['Centre St @ Elm St', 'Quincy'],
      ['Centre St @ Elm St Ct', 'Quincy'],
    ].map(([name, town], at) => ({ ...stop(String(at), name), town, lat: 42 + at / 100, lon: -71 })),
  );
  const first = (query, at) => findAmong(query, { lat: 42 + at / 100, lon: -71 })[0].id;
  expect(first('Centre Street opposite Elm Street', 0)).toBe('1');
  expect(first('Centre Street at Elm Street', 1)).toBe('0');
  expect(first('Centre Street at Elm Street', 4)).toBe('3');
  expect(first('center and elm in Newton', 4)).toBe('1');
  expect([0, 1, 3, 4].map((at) => first('center street', at))).toEqual(['0', '1', '3', '4']);
});

test('a number is the same however it is read out', () => {
  const small =
    'oh one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
      ' ',
    );
  const tens = '- - twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
  const inFull = (n) => {
    if (n >= 1000) return [...inFull(Math.floor(n / 1000)), 'thousand', ...inFull(n % 1000)];
    if (n >= 100) return [small[Math.floor(n / 100)], 'hundred', ...inFull(n % 100)];
    return n >= 20 ? [tens[Math.floor(n / 10)], ...inFull(n % 10)] : n ? [small[n]] : [];
  };
  const byDigit = (digits) => [...digits].map((digit) => small[digit]);
  const inPairs = (digits) =>
    digits
      .split(/(?=(?:\d\d)+$)/)
      .flatMap((pair) => (pair[0] === '0' ? byDigit(pair) : inFull(Number(pair))));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999 }), (n) => {
      for (const words of [inFull(n), byDigit(`${n}`), inPairs(`${n}`)])
        expect(withDigits(words)).toEqual([`${n}`]);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('whole words, and words that stand together, come first', () => {
  expect(ids('main')).toEqual(['2048', '157']);
  expect(ids('washington st')).toEqual(['1175', '6276']);
  expect(ids('mt auburn', 2)).toHaveLength(2);
});

test.each(['', '  ', '@', 'harvard', '76121', 'auburn elm', 'burn', 'mt abrun', '2047', 'constructor'])(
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
        expect(findAmong(text, null, limit)).toEqual(findAmong(text, null, Infinity).slice(0, limit));
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});
