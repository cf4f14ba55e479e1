import { t } from '@/i18n';

import { PAST_THE_SIGN_AND_BACK, practiceSetup, scriptedWalk, stopBriefing } from '..';
import { PILOT_STOP, rider, STOP } from './rider';

const NEIGHBOR = { stopId: 'oak', spokenName: 'Oak Street', distanceM: 18, bearingDeg: 5 };

describe('the briefing', () => {
  test('gives the side of the street, a stop to mistake it for, and a lack of clues', () => {
    expect(stopBriefing({ ...STOP, neighbor: NEIGHBOR, clueCount: 0 }, 'ft', t)).toEqual([
      'The stop is on the south side of Elm Street, buses head east.',
      'A different stop, Oak Street, is 60 feet north of it.',
      'This stop has no clues yet.',
    ]);
  });

  test('says nothing that is not known', () => {
    expect(stopBriefing({ ...STOP, streetSide: '' }, 'ft', t)).toEqual([]);
  });
});

test('short verbosity drops hints, never a warning or a clue', () => {
  const stop = { ...STOP, neighbor: NEIGHBOR };
  const [short, full] = ['short', 'full'].map((verbosity) =>
    rider({ stop, settings: { verbosity } }).walk(120).wait(10).heard().join(' '),
  );
  expect(full).toContain('straight line');
  expect(short).not.toContain('straight line');
  expect(short).toMatch(/across traffic.*walking east.*Landmark fence.*probably passed.*signal lost/);
});

describe.each([
  ['before any fix', () => rider()],
  ['in the approach', () => rider().walk(10)],
  ['with GPS lost', () => rider().walk(10).wait(15)],
  ['in the clues', () => rider().walk(70)],
  ['at a stop with no clues', () => rider({ clues: [] }).walk(70)],
  ['at the beacon', () => rider({ stop: PILOT_STOP, fromM: 2 }).beacon(0.5)],
  ['while paused', () => rider().walk(70).send({ type: 'pause' })],
])('%s', (_, start) => {
  test.each(['where', 'next', 'previous', 'repeat'])('%s gets one reply, every time', (control) => {
    const r = start().fromNow().press(control).press(control).press(control);
    expect(r.cuesOf('say').map((cue) => cue.priority)).toEqual(['reply', 'reply', 'reply']);
  });
});

test('the first and last clue say so, and the list does not wrap', () => {
  const r = rider().walk(62).fromNow().press('previous').press('next').press('next').press('previous');
  const [first, last] = [/^First clue\..*fence/, /mailbox.*last clue\.$/].map((text) =>
    expect.stringMatching(text),
  );
  expect(r.heard()).toEqual([first, last, last, first]);
});

test('in the approach, Repeat gives whichever was heard last, and a preview does not skip a clue later', () => {
  const r = rider().walk(10).press('next').press('next').fromNow().press('repeat');
  expect(r.heard()).toEqual([expect.stringContaining('mailbox')]);
  expect(r.walk(20).press('repeat').heard().at(-1)).toBe("230 feet, 12 o'clock.");
  expect(r.walk(32).view()).toMatchObject({ phase: 'clues', clueId: 'fence' });
});

test('a pause stops the pulses, and resuming says so and gives only a fresh position', () => {
  const r = rider({ stop: PILOT_STOP, fromM: 200 }).walk(10).beacon(5).fromNow();
  r.send({ type: 'pause' }).walk(60).beacon(0.5);
  expect([r.pulses(), r.heard()]).toEqual([[null], []]);
  expect(r.send({ type: 'resume' }).view().distance).toBeNull();
  expect(r.stand(8).heard()).toEqual([
    'Guidance was paused. Finding your position.',
    'The stop is 430 feet away, to the east.',
  ]);
});

test('a pause, as for a permission dialog, does not lose the traffic caution', () => {
  const r = rider().stand(1).send({ type: 'pause' }).wait(1).send({ type: 'resume' }).stand(20);
  expect(r.heardOut.filter(({ text }) => text.includes('across traffic'))).toHaveLength(1);
});

test('after the app was killed, it returns to the same clue, unless the rider is now far off', () => {
  const resumeAt = { bearingDeg: 90, clueId: 'mailbox' };
  const near = rider({ fromM: 10, resumeAt });
  expect(near.stand(1).heard().join(' ')).toMatch(/^Resuming.*Clue 2 of 2/);
  expect(near.stand(3).view()).toMatchObject({ phase: 'clues', clueId: 'mailbox' });
  expect(rider({ fromM: 200, resumeAt }).stand(1).view()).toMatchObject({ phase: 'approach', clueId: null });
});

test.each([
  ['arrived', { type: 'press', control: 'here' }],
  ['ended', { type: 'end' }],
])('once %s, the pulses stop and the engine is silent', (phase, input) => {
  const r = rider({ stop: PILOT_STOP, fromM: 10 }).beacon(2).send(input);
  expect([r.view().phase, r.pulses()]).toEqual([phase, [500, null]]);
  const count = r.cues.length;
  expect(r.beacon(0.5).press('where').walk(50).wait(20).cues).toHaveLength(count);
});

test('the practice walk teaches calls, the hand, clues, each pulse rate, the tone and turning round', () => {
  const { stop, clues, start } = practiceSetup(t);
  const r = rider({ stop, clues });
  for (let second = 0; second < 140; second++) {
    const { beaconM, ...fix } = scriptedWalk(PAST_THE_SIGN_AND_BACK, start, stop, second);
    r.fix(fix);
    if (beaconM !== null) r.send({ type: 'beacon', distanceM: beaconM });
  }
  const heard = r.heardOut.map(({ text }) => text);
  expect(r.heard('approach').length).toBeGreaterThanOrEqual(2);
  expect(heard.flatMap((text) => clues.filter((clue) => text.includes(clue.text)))).toEqual(clues);
  expect(r.pulses()).toEqual([1000, 500, 200, 500, 1500, 200]);
  expect([r.cuesOf('tone').length, r.heard('side').length, r.heard('passed')]).toEqual([
    1,
    2,
    ['You may have passed the sign.'],
  ]);
});

test('an urgent message is short enough that TalkBack will not make it wait', () => {
  const r = rider({ stop: PILOT_STOP }).stand(2).wait(12).walk(130).beacon(0.5, 2, 2, 2, 0.5);
  const bare = rider({ stop: PILOT_STOP, clues: [] })
    .beacon(0.5)
    .send({ type: 'locationBlocked', access: 'denied' });
  const urgent = [...r.cuesOf('say'), ...bare.cuesOf('say')].filter(({ priority }) => priority === 'urgent');
  expect(urgent).toHaveLength(7);
  expect(urgent.filter(({ text }) => text.length > 50)).toEqual([]);
});
