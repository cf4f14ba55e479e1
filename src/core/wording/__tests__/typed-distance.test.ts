import * as fc from 'fast-check';

import { distanceAsTyped, typedDistanceFt } from '../typed-distance';

test.each(['30', ' 30 ft ', '30FT.', "30'", '30’', 'about 30 feet', '9.1 m', '9,1 meters', '10 yards'])(
  '"%s" is 30 feet',
  (typed) => expect(typedDistanceFt(typed, 'ft')).toBe(30),
);

test.each(['', 'far', '-5', '30 miles', '1,000', '3 0', '1e2'])('"%s" is no distance', (typed) =>
  expect(typedDistanceFt(typed, 'ft')).toBeNaN(),
);

test('opening a clue for editing and saving it never changes its distance, in either unit', () => {
  const feet = Array.from({ length: 301 }, (_, index) => index);
  for (const units of ['ft', 'm'] as const)
    expect(feet.map((each) => typedDistanceFt(distanceAsTyped(each, units), units))).toEqual(feet);
});

test('any text gives whole feet or no distance', () => {
  const typed = fc.oneof(fc.string(), fc.stringMatching(/^[\d.,]{1,6} ?(m|ft|yd)?$/));
  fc.assert(
    fc.property(typed, (text) => /^(NaN|\d+)$/.test(String(typedDistanceFt(text, 'm')))),
    { seed: 70, numRuns: 500 },
  );
});
