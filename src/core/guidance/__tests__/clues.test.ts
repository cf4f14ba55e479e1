import { t } from '@/i18n';

import { readClues } from '..';
import { moveBy } from '../../utils/geometry';
import { clue, CLUES, NO_COURSE, rider, STOP } from './rider';

const idsFor = (clues, bearingDeg) => readClues(clues, bearingDeg, 'ft', t).map((line) => line.id);
const inClues = (options) => rider({ fromM: 50, ...options }).walk(12);

test('acceptance 4: walking east, the 60 foot clue is read, then the 20 foot clue, and never the westbound one', () => {
  const r = rider().walk(62).press('next').stand(6).press('next');
  expect(r.lists()).toEqual([['fence', 'mailbox']]);
  expect(r.heard('clue').slice(0, 2)).toEqual([
    'Clues for walking east. Clue 1 of 2, 60 feet before the sign. Landmark fence.',
    'Clue 2 of 2, 20 feet before the sign. Landmark mailbox. That is the last clue.',
  ]);
  expect(r.heard().join()).not.toContain('wall');
});

describe('ordering', () => {
  test('keeps clues up to 60 degrees either side, across north', () => {
    const clues = [clue('a', 310, 40), clue('b', 309, 30), clue('c', 70, 20), clue('d', 71, 10)];
    expect(idsFor(clues, 10)).toEqual(['a', 'c']);
  });

  test('leaves out every clue that is not approved', () => {
    const hidden = ['pending', 'rejected', 'retired'].map((status) => clue(status, 90, 30, status));
    expect(idsFor([...hidden, clue('ok', 270, 10)], 90)).toEqual(['ok']);
  });

  test("does not depend on the server's order", () => {
    const tied = [clue('a', 90, 30), clue('b', 90, 30)];
    expect(idsFor([...tied].reverse(), 90)).toEqual(idsFor(tied, 90));
  });

  test('a clue at 0 feet describes the sign, and units follow the setting', () => {
    const lines = readClues([clue('pole', 90, 0), clue('fence', 90, 60)], 90, 'm', t);
    expect(lines.map((line) => line.place)).toEqual([
      'Clue 1 of 2, 18 meters before the sign',
      'Clue 2 of 2, at the sign',
    ]);
  });

  test('with no match, says so and lists all clues, each with its direction', () => {
    const r = inClues({ headingDeg: 0 });
    expect(r.lists()).toEqual([['fence', 'wall', 'mailbox']]);
    expect(r.heard('clue')[0]).toMatch(/^No clues from this direction\./);
    expect(r.press('next').press('next').view().cluePlace).toBe(
      'Clue 2 of 3, 40 feet before the sign, written for walking west',
    );
  });
});

describe('the first list', () => {
  test('for a rider standing within 40 m uses the bearing to the stop, and says that it assumes so', () => {
    const r = rider({ fromM: 30, headingDeg: 270 }).stand(1);
    expect(r.lists()).toEqual([['wall']]);
    expect(r.heard('clue')[0]).toContain('assume you are walking west');
  });

  test('comes from three bare fixes, by the way they travel and not by where the stop is', () => {
    const r = rider({ phone: NO_COURSE, clues: [clue('east', 120, 30), clue('north', 0, 30)] });
    r.at = moveBy(moveBy(STOP, 180, 30), 270, 33);
    expect(r.walk(7.5, 2.5).lists()).toEqual([['east']]);
  });

  test('keeps a clue that is already behind in its place, and says so', () => {
    const r = inClues({ clues: [clue('far', 90, 300), ...CLUES] });
    expect(r.view().clueId).toBe('fence');
    expect(r.press('previous').heard('clue')[0]).toContain(
      'Clue 1 of 3, 300 feet before the sign, probably behind you.',
    );
    expect(r.press('next').view().cluePlace).toBe('Clue 2 of 3, 60 feet before the sign');
    expect(r.walk(32).press('previous').view().cluePlace).toContain('probably behind you');
  });
});

describe('the list changes', () => {
  test.each([
    ['with a course', {}],
    ['from fixes alone', NO_COURSE],
  ])('after a corner 25 m from the sign, %s', (_, phone) => {
    const r = rider({ phone, clues: [...CLUES, clue('hedge', 0, 30)] });
    r.at = moveBy(moveBy(STOP, 180, 25), 270, 60);
    expect(r.walk(60).turn(0).walk(15).lists()).toEqual([['fence', 'mailbox'], ['hedge']]);
    expect(r.heard('clue').at(-1)).toMatch(/^New direction\. Clues for walking north\./);
  });

  test('after turning round past the sign, and the new clues are not called behind', () => {
    const r = inClues().walk(60).turn(270).fromNow().walk(10);
    expect(r.lists()).toEqual([['wall']]);
    expect(r.heard('clue')[0]).not.toContain('behind');
  });

  test('not for a sidestep, nor for a way with no clues of its own', () => {
    const r = inClues({ clues: [...CLUES, clue('hedge', 0, 30)] }).fromNow();
    expect(r.turn(0).walk(3).turn(90).walk(10).turn(180).walk(15).lists()).toEqual([]);
  });

  test('when the rider picks a direction, which holds until they let go of it', () => {
    const r = inClues().fromNow().send({ type: 'direction', bearingDeg: 270 }).walk(20);
    expect(r.view()).toMatchObject({ clueId: 'wall', pickedBearingDeg: 270 });
    r.send({ type: 'direction', bearingDeg: null });
    expect(r.lists()).toEqual([['wall'], ['fence', 'mailbox']]);
  });

  test('from the start, for a direction picked before setting out', () => {
    expect(inClues({ bearingDeg: 270 }).lists()).toEqual([['wall']]);
  });
});

describe('a refresh', () => {
  const refresh = (r, clues) => r.fromNow().send({ type: 'clues', clues });

  test('is silent when the listed clues still stand', () => {
    const r = refresh(inClues(), [clue('new', 90, 40), ...CLUES.map((c) => ({ ...c })).reverse()]);
    expect([r.heard(), r.view().clueCount]).toEqual([[], 2]);
  });

  test('that withdraws the current clue interrupts, and reads the next', () => {
    const r = refresh(inClues().press('next'), [CLUES[0], { ...CLUES[2], status: 'retired' }]);
    expect(r.cuesOf('say')).toMatchObject([
      { priority: 'urgent', text: 'That clue has been withdrawn.' },
      { text: expect.stringContaining('mailbox') },
    ]);
    expect(JSON.stringify(r.stand(30).heardOut)).not.toContain('fence');
  });

  test('that withdraws another clue keeps the rider on theirs', () => {
    const r = refresh(inClues().press('next').press('next'), [CLUES[0]]);
    expect(r.view()).toMatchObject({ clueId: 'mailbox', clueCount: 1 });
    expect(r.heard()[0]).toContain('A clue has been withdrawn.');
  });

  test('that withdraws every clue leaves none on screen', () => {
    const r = refresh(inClues().press('next'), []);
    expect(r.view().clueText).toBeNull();
    expect(r.heard()).toEqual(['That clue has been withdrawn.', 'This stop has no clues.']);
  });

  test('that brings the first clues, late, reads them', () => {
    expect(refresh(inClues({ clues: [] }), CLUES).heard('clue')[0]).toContain('Landmark fence.');
  });
});
