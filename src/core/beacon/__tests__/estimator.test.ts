import { createRangeEstimator } from '../estimator';
import { levelAt } from '../levels';

const TX_DBM = -60;
const rssiAt = (meters) => TX_DBM - 20 * Math.log10(meters);
const times = (count, value) => Array(count).fill(value);

/** Each second is a true distance, or null for silence. */
function range(seconds) {
  const estimator = createRangeEstimator(TX_DBM);
  return seconds.map((meters) => {
    if (meters !== null) estimator.hear(rssiAt(meters));
    return estimator.read();
  });
}
const levels = (seconds) => range(seconds).map((distanceM) => distanceM && levelAt(distanceM));

test.each([0.5, 2, 6, 20])('a steady signal from %d m reads as that distance', (meters) => {
  expect(range(times(4, meters)).at(-1)).toBeCloseTo(meters);
});

test('a second with no usable packet has no reading', () => {
  const estimator = createRangeEstimator(TX_DBM);
  [0, 127, NaN, -128].forEach(estimator.hear);
  expect(estimator.read()).toBeNull();
});

test('one wild packet among several is ignored', () => {
  const estimator = createRangeEstimator(TX_DBM);
  [rssiAt(5), -30, rssiAt(5)].forEach(estimator.hear);
  expect(estimator.read()).toBeCloseTo(5);
});

test('one strong second is not an arrival, and two are', () => {
  expect(levels([3, 3, 0.1, 3, 3, 0.1, 3])).not.toContain('immediate');
  expect(levels([3, 3, 0.5, 0.5]).at(-1)).toBe('immediate');
});

test("a brief fade behind the rider's body does not leave the sign", () => {
  expect(levels([...times(4, 0.5), 2, 2, 2, 0.5]).slice(1)).toEqual(times(7, 'immediate'));
});

test('a deep fade that ends at once is over before it could count as passed', () => {
  expect(levels([...times(4, 0.5), 8, 0.6]).slice(-2)).toEqual(['near', 'immediate']);
});

test('walking on leaves the sign at once, and so does standing a few steps off', () => {
  expect(levels([...times(4, 0.5), 2, 2.9, 4]).at(-1)).toBe('near');
  expect(levels([...times(4, 0.5), ...times(8, 2)]).at(-1)).toBe('near');
});

test('a signal that wavers around 3 m keeps one level', () => {
  expect(new Set(levels([2.8, 2.8, 3.4, 3.4, 3.4, 2.8, 2.8, 3.4, 3.4]))).toEqual(new Set(['near']));
});

test('a long silence forgets that the rider was at the sign', () => {
  expect(levels([...times(4, 0.5), ...times(6, null), 2]).at(-1)).toBe('near');
});

test('a signal that leaps about must stay strong for longer than a steady one', () => {
  const secondsToArrive = (before) =>
    levels([...before, ...times(10, 0.7)]).indexOf('immediate') + 1 - before.length;
  expect(secondsToArrive(times(8, 2))).toBe(2);
  expect(secondsToArrive([3, 1.4, 3, 1.4, 3, 1.4, 3, 1.4])).toBe(8);
});
