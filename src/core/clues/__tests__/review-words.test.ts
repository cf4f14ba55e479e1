import { t } from '@/i18n';

import { directionWords, textWarnings } from '../review-words';
import { handsOfStreet, tellsToCross } from '../text-checks';

const swapHands = (text) => text.replace(/left/gi, 'right');
const stopWith = (busHeadingDeg) => ({ busHeadingDeg, inRoadway: false });

test.each([
  'The curb is on your left.',
  'Keep the  STREET to your LEFT',
  'A granite curb begins on your left, after a driveway.',
  'The sign is on a pole at the curb, on the left-hand side.',
  'Traffic should be on your left.',
  'On your left is a high curb.',
  'Pass the bench. To the left, the road.',
  'Follow the left curb.',
  'Mass Ave. is on your left.',
  'Keep Broadway to your left',
  'Cars pass on your immediate left.',
  'Follow the curb (on your left) to a pole.',
  'The curb is to the left of you.',
  'The sign is on your left, at the curb.',
  'The kerb is on the left side of the sidewalk.',
])('"%s" places the street', (text) => {
  expect([handsOfStreet(text), handsOfStreet(swapHands(text))]).toEqual([['left'], ['right']]);
});

test.each([
  'A fence is on your right and the curb is on your left.',
  'Wall on your right, curb on your left.',
  'Curb on your left, wall on your right.',
  'Curb on left wall on the right. The street is on the left.',
])('"%s" puts it on the left only', (text) =>
  expect(new Set(handsOfStreet(text))).toEqual(new Set(['left'])),
);

test.each([
  'An iron fence begins on your right.',
  'A curb ramp is on your right.',
  'A street light is on your right.',
  'A side street opens on your right.',
  'A bench is set back from the street on your right.',
  'The curb dips, and a wall is on your right.',
  'The curb dips by the wall on your right.',
  'The curb is on the right side of the shelter.',
  'On your right is a wall facing the street.',
])('"%s" does not place it', (text) => expect(handsOfStreet(text)).toEqual([]));

test.each([
  ['Cross the street at the light.', true],
  ['At the hydrant, cross Mount Auburn St.', true],
  ['After crossing Elm Road you reach a fence.', true],
  ['Walk across two lanes to the platform.', true],
  ['Cross here to reach the sign.', true],
  ['Cross over to the other side.', true],
  ['Use the crosswalk to reach the sign.', true],
  ['Cross Mt. Auburn St. and turn left.', true],
  ['Cross Elm, then find the pole.', true],
  ['Wait, then cross with the signal.', true],
  ['Go to the other side of the street.', true],
  ['Step into the road to pass the tree.', true],
  ['Do not step into the road.', false],
  ['Cross a strip of grass to the pole.', false],
  ['Do not cross the street.', false],
  ['Don’t cross Main Street.', false],
  ['Cross the driveway near Main Street.', false],
  ['A driveway crosses the sidewalk to the street.', false],
  ['The hedge ends at the cross street.', false],
  ['A church is across the street.', false],
  ['The Red Cross building on Main Street has steps.', false],
])('"%s" tells the rider to cross: %s', (text, expected) => expect(tellsToCross(text)).toBe(expected));

test('on any street, two directions are marked, and each warns of the wrong hand only', () => {
  for (let heading = 0; heading < 360; heading++) {
    const stop = stopWith(heading);
    const marked = (mark) =>
      [0, 45, 90, 135, 180, 225, 270, 315].filter((deg) => directionWords(t, stop, deg).includes(mark));
    const warned = (deg) =>
      ['left', 'right'].filter((hand) => textWarnings(t, stop, `The curb is on your ${hand}.`, deg).length);
    expect([marked('with buses').map(warned), marked('against').map(warned)]).toEqual([
      [['right']],
      [['left']],
    ]);
  }
});

test('no hand is called wrong where it is not known', () => {
  const cases = [
    [stopWith(null), 90],
    [stopWith(90), 0],
    [stopWith(90), null],
    [{ busHeadingDeg: 90, inRoadway: true }, 90],
  ];
  for (const [stop, deg] of cases)
    expect(textWarnings(t, stop, 'The curb is on your right.', deg)).toEqual([]);
});
