import { Platform } from 'react-native';

import { toFix, toHeading } from '../readings';

const fixOf = (coords) =>
  toFix({ timestamp: 5, coords: { latitude: 42, longitude: -71, accuracy: 4, ...coords } });

test("each platform's unknown course is no course, and is never taken for north", () => {
  const unknown = Platform.OS === 'ios' ? -1 : 0;
  for (const heading of [unknown, null, NaN]) expect(fixOf({ heading })!.courseDeg).toBeNull();
  expect(fixOf({ heading: 0 })!.courseDeg).toBe(Platform.OS === 'ios' ? 0 : null);
  expect(fixOf({ heading: 90 })!.courseDeg).toBe(90);
});

test('an unknown speed or accuracy is null, and a position marked invalid is dropped', () => {
  expect(fixOf({ speed: -1, accuracy: null })).toMatchObject({ speedMps: null, accuracyM: null });
  expect(fixOf({ accuracy: 0 })!.accuracyM).toBe(Platform.OS === 'ios' ? 0 : null);
  expect(fixOf({ accuracy: -1 })).toBeNull();
});

test.each([
  [-1, 3, null],
  [90, 2, null],
  [-8, 3, 352],
  [359.7, 3, 0],
])('a compass reading of %d at accuracy %d is %s', (trueHeading, accuracy, heading) => {
  expect(toHeading({ trueHeading, accuracy, magHeading: 0 })).toBe(heading);
});
