import * as fc from 'fast-check';

import { t } from '@/i18n';

import { stopBriefing, streetHand } from '..';
import { moveBy } from '../../utils/geometry';
import { NO_COURSE, rider, STOP, STREET_STOP } from './rider';

const onStreet = (options) => rider({ stop: STREET_STOP, clues: [], ...options });

function offset(r, deg, meters) {
  r.at = moveBy(r.at, deg, meters);
  return r;
}

test.each([{}, NO_COURSE])(
  'the traffic is on the left with the buses, and on the right after turning round (%j)',
  (phone) => {
    expect(onStreet({ phone }).walk(135).turn(270).walk(30).heard('side')).toEqual([
      'Traffic should be on your left, going your way. If not, this may be the other sidewalk.',
      'Traffic should be on your right, coming toward you.',
    ]);
  },
);

test('turning round always changes the hand', () => {
  const property = fc.property(fc.nat(359), fc.nat(359), (busHeadingDeg, deg) => {
    const hands = [deg, deg + 180].map((way) => streetHand({ busHeadingDeg, inRoadway: false }, way));
    expect(['left,right', 'right,left', ',']).toContain(hands.join());
  });
  fc.assert(property, { seed: 1 });
});

test('no hand is given on a side street, on a parallel street, or where the way of the buses is unknown', () => {
  expect(
    offset(onStreet({ fromM: 60 }), 180, 70)
      .turn(0)
      .walk(68)
      .heard('side'),
  ).toEqual([]);
  expect(offset(onStreet(), 180, 60).walk(100).heard('side')).toEqual([]);
  expect(onStreet({ stop: STOP }).walk(100).heard('side')).toEqual([]);
});

test('a platform in the roadway is said first, and has no hand', () => {
  const stop = { ...STREET_STOP, inRoadway: true };
  const r = offset(onStreet({ stop }), 0, 20).walk(100);
  const first = 'This stop is a platform between traffic lanes.';
  expect([r.heard()[0], r.heard('side'), stopBriefing(stop, 'ft', t)]).toEqual([first, [], [first]]);
});

test('the far sidewalk is said once, before the sign, which is then not called close', () => {
  const r = offset(onStreet(), 0, 20).walk(90);
  expect(r.view().warning).toBe('The stop may be on the other side of Elm Street.');
  expect([r.walk(12).heard('across'), r.heard('close')]).toEqual([[r.view().warning], []]);
  expect([r.turn(180).walk(20).heard('close').length, r.view().warning]).toEqual([1, null]);
});

test('an offset within the error of the fix, or away from the street, is not called across', () => {
  expect(
    offset(onStreet({ phone: { accuracyM: 15 } }), 0, 20)
      .walk(100)
      .heard('across'),
  ).toEqual([]);
  expect(offset(onStreet(), 180, 20).walk(100).heard('across')).toEqual([]);
});

test.each([
  [40, 'A different stop with the same name is across the street.'],
  [270, 'Buses reach a different stop with the same name 90 feet before this one.'],
  [92, 'Buses reach a different stop with the same name 90 feet after this one.'],
  [180, 'A different stop with the same name is 90 feet south of it.'],
])('a namesake at %i degrees is placed by the street', (bearingDeg, sentence) => {
  const neighbor = { stopId: 'twin', spokenName: STOP.spokenName, distanceM: 27, bearingDeg };
  expect(stopBriefing({ ...STREET_STOP, neighbor }, 'ft', t)[1]).toBe(sentence);
});

test('"at the stop" is doubted from across the street', () => {
  const r = offset(onStreet(), 0, 20).walk(100).fromNow().press('here');
  expect(r.heard().join(' ')).toMatch(/may not be at the stop yet\. The stop is 70 feet away/);
});
