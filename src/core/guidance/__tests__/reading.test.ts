import * as fc from 'fast-check';

import { METERS_PER_FOOT, moveBy } from '../../utils/geometry';
import { clue, CLUES, NO_COURSE, rider, STOP } from './rider';

const SIGN = clue('pole', 90, 0);
const EASTWARD = [clue('fence', 90, 60), clue('mailbox', 90, 20), SIGN];
const BOTH_WAYS = [...EASTWARD, clue('wall', 270, 60), clue('post', 270, 0)];
const PHONES = [
  ['with a course', {}],
  ['from fixes alone', NO_COURSE],
];

const landmarksIn = (texts) => texts.flatMap((text) => /Landmark (\w+)/.exec(text)?.[1] ?? []);
const heardOut = (r) => r.heardOut.map(({ text }) => text);

test.each(PHONES)(
  'acceptance 4 with no press: 60 feet, then 20, and never the westbound clue, %s',
  (_, phone) => {
    const r = rider({ phone }).walk(100);
    expect(r.lists()).toEqual([['fence', 'mailbox']]);
    expect(landmarksIn(r.heard())).toEqual(['fence', 'mailbox']);
    expect(r.heard('clue')[0]).toMatch(/^Clues for walking east\./);
  },
);

test('at any pace, every clue is heard once, in order, to its end, before its landmark', () => {
  const landmarks = fc.uniqueArray(fc.tuple(fc.nat(300), fc.nat(20)), {
    minLength: 1,
    maxLength: 5,
    selector: ([ft]) => ft,
  });
  const property = fc.property(landmarks, fc.integer({ min: 5, max: 16 }), (rows, pace) => {
    const clues = rows
      .sort(([a], [b]) => b - a)
      .map(([ft, words]) => ({
        ...clue(`c${ft}`, 90, ft),
        text: `Landmark c${ft}${' of brick'.repeat(words)}.`,
      }));
    const r = rider({ clues, fromM: 260 }).walk(260, pace / 10);
    expect(landmarksIn(heardOut(r))).toEqual(clues.map(({ id }) => id));
    for (const { text, distanceFromSignFt } of clues) {
      const { pastM } = r.heardOut.find((heard) => heard.text.includes(text));
      expect(-pastM - distanceFromSignFt * METERS_PER_FOOT).toBeGreaterThan(2);
    }
  });
  fc.assert(property, { seed: 12, numRuns: 15 });
});

test('a slow walker whose phone reports a speed of 0 hears every clue before the sign', () => {
  const r = rider({ clues: EASTWARD, fromM: 50, phone: { courseDeg: null, speedMps: 0 } }).walk(45, 0.5);
  expect(landmarksIn(heardOut(r))).toEqual(['fence', 'mailbox', 'pole']);
});

test('a rider who walks off and comes back hears the landmarks again', () => {
  const r = rider({ clues: EASTWARD }).walk(75).turn(270).walk(20).turn(90).fromNow().walk(45);
  expect(landmarksIn(r.heard())).toEqual(['fence', 'mailbox', 'pole']);
});

test('a clue ends shortly before its landmark, and sooner with worse GPS', () => {
  const leadM = (accuracyM) => {
    const r = rider({ clues: [clue('fence', 90, 60)], phone: { accuracyM } }).walk(100);
    return -r.heardOut.find(({ text }) => text.includes('fence')).pastM - 60 * METERS_PER_FOOT;
  };
  expect(leadM(4)).toBeLessThan(12);
  expect(leadM(15)).toBeGreaterThan(15);
});

describe('a clue beyond the clue phase', () => {
  const clues = [clue('driveways', 90, 250), ...EASTWARD];

  test('is read during the approach, and fixes the list', () => {
    const r = rider({ clues, fromM: 150 }).walk(72);
    expect([landmarksIn(heardOut(r)), r.view().phase]).toEqual([['driveways'], 'approach']);
    expect(landmarksIn(r.walk(78).heard())).toEqual(['driveways', 'fence', 'mailbox', 'pole']);
    expect(r.lists()).toHaveLength(1);
  });

  test('does not bind a rider who then comes round the block', () => {
    const r = rider({ clues: [...clues, clue('hedge', 0, 30)], fromM: 150 })
      .walk(70)
      .fromNow();
    r.turn(180).walk(80).turn(90).walk(80).turn(0).walk(35);
    expect([r.heard('clue'), landmarksIn(r.walk(45).heard())]).toEqual([
      ['New direction. Clues for walking north.'],
      ['hedge'],
    ]);
  });

  test('is not read to a rider on a parallel street, or coming the other way', () => {
    const parallel = rider({ clues });
    parallel.at = moveBy(moveBy(STOP, 180, 60), 270, 150);
    expect(parallel.walk(150).heard('clue')).toEqual([]);
    expect(rider({ clues, fromM: 150, headingDeg: 270 }).walk(100).heard('clue')).toEqual([]);
  });
});

test.each(PHONES)('nothing further is said while the rider stands at a curb, %s', (_, phone) => {
  const r = rider({ clues: EASTWARD, phone }).walk(70).stand(6).fromNow();
  expect(r.stand(60).heard()).toEqual([]);
  expect(landmarksIn(r.walk(30).heard())).toEqual(['mailbox', 'pole']);
});

test('a rider who starts within range hears the distance, the caution and the first clue ahead, at once', () => {
  expect(rider({ clues: EASTWARD, fromM: 12 }).stand(1).heard()).toEqual([
    'The stop is 40 feet away, to the east.',
    'Directions may point across traffic.',
    'These clues assume you are walking east. Clue 2 of 3, 20 feet before the sign. Landmark mailbox.',
  ]);
});

test('a position that has had to wait is worded when its turn comes', () => {
  const r = rider({ clues: [], fromM: 30 });
  r.speech.say({
    subject: 'status',
    priority: 'normal',
    text: 'A long message from another screen. '.repeat(6),
  });
  expect(heardOut(r.walk(18))[1]).toBe("The stop is 50 feet away, 12 o'clock.");
});

test('"close" is said once, after the sign\'s clue, and a stop with no clues says where signs usually are', () => {
  const r = rider({ clues: EASTWARD }).walk(98).stand(30).walk(4);
  expect(heardOut(r).slice(-2)).toEqual([
    expect.stringContaining('pole'),
    'The sign should be close. Look for it.',
  ]);
  const bare = rider({ clues: [], stop: { ...STOP, busHeadingDeg: 90 } }).walk(100);
  expect(bare.heard('close')).toEqual([expect.stringContaining('pole by the curb')]);
});

test('"close" is not said on weak GPS', () => {
  expect(
    rider({ phone: { accuracyM: 30 } })
      .walk(100)
      .heard('close'),
  ).toEqual([]);
});

test('with the setting off, only the first clue is read unasked', () => {
  const r = rider({
    clues: [clue('driveways', 90, 250), ...EASTWARD],
    fromM: 150,
    settings: { autoRead: false },
  });
  expect(landmarksIn(r.walk(150).heard())).toEqual(['fence']);
});

describe('presses', () => {
  test('Next during the opening speech gives the first clue, not the second', () => {
    const r = rider({ fromM: 30 }).stand(2).press('next').stand(30);
    expect(landmarksIn(heardOut(r))).toEqual(['fence']);
    expect(heardOut(r).join(' ')).toMatch(/feet away.*across traffic/);
  });

  test('Next during the opening speech does not lose "No clues from this direction"', () => {
    const r = rider({ fromM: 30, headingDeg: 0 }).stand(2).press('next').stand(30);
    expect(heardOut(r).filter((text) => /No clues/.test(text))).toEqual([
      'No clues from this direction. Clue 1 of 3, 60 feet before the sign, written for walking east. Landmark fence.',
    ]);
  });

  test('whenever they come, no clue goes unheard', () => {
    const presses = fc.array(fc.tuple(fc.nat(6), fc.constantFrom('next', 'previous', 'repeat', 'where')), {
      maxLength: 3,
    });
    const property = fc.property(fc.integer({ min: 50, max: 62 }), presses, (firstM, script) => {
      const r = rider({ clues: EASTWARD }).walk(firstM);
      for (const [seconds, control] of script) r.walk(seconds * 0.7, 0.7).press(control);
      r.walk(50, 0.7);
      expect(new Set(landmarksIn(heardOut(r)))).toEqual(new Set(['fence', 'mailbox', 'pole']));
    });
    fc.assert(property, { seed: 4, numRuns: 25 });
  });
});

describe.each(PHONES)('turning round after the sign, %s', (_, phone) => {
  const turned = (clues, pastM) =>
    rider({ clues, phone, fromM: 60 })
      .walk(60 + pastM)
      .turn(270)
      .fromNow();

  test.each([10, 14, 20])("%i m past it gives the sign's clue within 4 s", (pastM) => {
    expect(turned(BOTH_WAYS, pastM).walk(4).heard('clue')).toEqual([
      expect.stringMatching(/^New direction\. Clues for walking west\..*Landmark post\.$/),
    ]);
  });

  test('far past it gives the clues that are still ahead, and "close" again', () => {
    const r = turned(BOTH_WAYS, 40).walk(40);
    expect([landmarksIn(r.heard()), r.heard('close').length]).toEqual([['wall', 'post'], 1]);
  });

  test('with no clues for the new way says so, and reads the old ones only on a press, with their direction', () => {
    const r = turned(EASTWARD, 15).walk(15);
    expect(r.heard('clue')).toEqual([
      expect.stringMatching(/^New direction\. No clues from this direction\./),
    ]);
    expect(landmarksIn(r.heard())).toEqual([]);
    expect(r.press('repeat').heard().at(-1)).toContain('written for walking east');
  });
});

test('a rider who turns back before the sign hears no more clues, and one asked for gives its direction', () => {
  const r = rider({ clues: CLUES }).walk(68).turn(270).walk(5).fromNow().walk(8);
  expect(r.heard('clue')).toEqual([]);
  expect(r.press('repeat').heard().at(-1)).toContain('written for walking east');
});

describe.each([
  ['the app was killed', (clues) => rider({ clues, resumeAt: { bearingDeg: 90, clueId: 'mailbox' } })],
  [
    'a pause',
    (clues) => rider({ clues }).walk(80).send({ type: 'pause' }).wait(30).fromNow().send({ type: 'resume' }),
  ],
  ['GPS was lost', (clues) => rider({ clues }).walk(80).wait(40).fromNow()],
])('beyond the sign after %s', (_, interrupted) => {
  const resumed = (clues) => Object.assign(interrupted(clues), { at: moveBy(STOP, 90, 12) }).stand(30);

  test('the rider hears that they passed it, and gets the clues for the way back', () => {
    const r = resumed(BOTH_WAYS);
    expect([r.heard('passed'), landmarksIn(r.heard())]).toEqual([
      ['You have probably passed the stop.'],
      ['post'],
    ]);
  });

  test('clues for the old way are not read', () => {
    const r = resumed(EASTWARD);
    expect(r.heard().join()).toContain('No clues from this direction.');
    expect(landmarksIn(r.heard())).toEqual([]);
  });
});

test('"close" waits for the corner when the sign is just round it', () => {
  const r = rider({ clues: [], stop: { ...STOP, busHeadingDeg: 90 }, headingDeg: 0 });
  r.at = moveBy(moveBy(STOP, 270, 18), 180, 70);
  expect(r.walk(70).heard('close')).toEqual([]);
  expect(r.turn(90).walk(18).heard('close')).toHaveLength(1);
});

test('a walking start near the sign gives no clue for a landmark that has been passed, and ends at the sign', () => {
  const r = rider({ clues: [clue('fence', 90, 45), SIGN], fromM: 15 })
    .walk(15, 1.25)
    .stand(20);
  expect([landmarksIn(r.heard()), r.heard('close').length]).toEqual([['pole'], 1]);
});

test('clues that were browsed far out are read again as their landmarks come', () => {
  const r = rider({ clues: EASTWARD }).walk(61, 0.7).stand(10);
  for (let press = 0; press < 3; press++) r.press('next').stand(8);
  expect(landmarksIn(r.fromNow().walk(39).heard())).toEqual(['fence', 'mailbox', 'pole']);
});

test('Next does not leave a clue that "Where is the stop?" cut off', () => {
  const r = rider({ fromM: 30, headingDeg: 0 }).stand(20).press('next').stand(1).press('where').stand(5);
  expect(r.press('next').view().clueId).toBe('fence');
});

test('a rider who resumes well before their last clue hears those that are ahead again', () => {
  const r = rider({ clues: EASTWARD, fromM: 39, resumeAt: { bearingDeg: 90, clueId: 'pole' } });
  expect(landmarksIn(r.stand(20).walk(39).heard())).toEqual(['fence', 'mailbox', 'pole']);
});

test('once the rider has been beyond the sign, a clue says which way it was written for', () => {
  const r = rider({ clues: EASTWARD, phone: NO_COURSE }).walk(105).stand(5);
  expect(r.press('repeat').heard().at(-1)).toContain('written for walking east');
});
