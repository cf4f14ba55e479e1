import { createSpeechQueue } from '../speech-queue';

function setUp({ canInterrupt = true } = {}) {
  const said = [];
  const endings = [];
  const queue = createSpeechQueue({
    speak: ({ text }, onEnd) => (said.push(text), endings.push(onEnd)),
    stop() {},
    canInterrupt: () => canInterrupt,
    sharesScreenReader: () => true,
  });
  const outcomes = [];
  const say = (priority, text, subject = text, isGuidance = false) =>
    queue.say({
      priority,
      text,
      subject,
      isGuidance,
      onEnd: (outcome) => outcomes.push(`${subject}: ${outcome}`),
    });
  /** All that has been said, once the queue has run dry with no finished event. */
  const inTheEnd = () => (jest.runAllTimers(), said);
  return { queue, say, said, endings, outcomes, inTheEnd };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('known fault: with no finished event, the next message still plays', () => {
  const { say, said, inTheEnd } = setUp();
  say('normal', 'first');
  say('normal', 'second');
  expect(said).toEqual(['first']);
  expect(inTheEnd()).toEqual(['first', 'second']);
});

test('a finished event starts the next message, and a repeated one skips nothing', () => {
  const { say, said, endings } = setUp();
  for (const text of ['first', 'second', 'third']) say('normal', text);
  endings[0](true);
  endings[0](true);
  expect(said).toEqual(['first', 'second']);
});

test('a distance never cuts off a clue, and only the latest distance is said', () => {
  const { say, said, inTheEnd } = setUp();
  say('normal', 'clue');
  say('routine', '200 feet', 'position');
  say('routine', '140 feet', 'position');
  expect(said).toEqual(['clue']);
  expect(inTheEnd()).toEqual(['clue', '140 feet']);
});

test('a distance that has waited too long is dropped', () => {
  const { say, inTheEnd } = setUp();
  const long = 'a long clue '.repeat(15);
  say('normal', long);
  say('routine', '200 feet');
  expect(inTheEnd()).toEqual([long]);
});

test('a warning interrupts at once, and the clue that it cut off is read again', () => {
  const { queue, say, said, inTheEnd } = setUp();
  say('normal', 'clue');
  queue.holdFor(2000);
  say('urgent', 'warning');
  expect(said).toEqual(['clue', 'warning']);
  expect(inTheEnd()).toEqual(['clue', 'warning', 'clue']);
});

test('a press cuts off a clue for good, but waits for a warning', () => {
  const { say, said, inTheEnd } = setUp();
  say('normal', 'clue 1', 'clue');
  say('reply', 'clue 2', 'clue');
  expect(inTheEnd()).toEqual(['clue 1', 'clue 2']);
  say('urgent', 'warning');
  say('reply', 'clue 3', 'clue');
  say('reply', 'clue 4', 'clue');
  expect(said.at(-1)).toBe('warning');
  expect(inTheEnd().slice(2)).toEqual(['warning', 'clue 4']);
});

test('a message waits only once, and can be taken back or silenced', () => {
  const { queue, say, inTheEnd } = setUp();
  queue.holdFor(1000);
  for (const text of ['problem', 'wrong', 'problem']) say('normal', text);
  queue.retract('wrong');
  expect(inTheEnd()).toEqual(['problem']);
  queue.holdFor(1000);
  say('normal', 'late');
  queue.silence();
  expect(inTheEnd()).toEqual(['problem']);
});

test('three clues queued together are all spoken', () => {
  const { say, inTheEnd } = setUp();
  for (const id of [1, 2, 3]) say('normal', 'A pole.', `clue:${id}`);
  expect(inTheEnd()).toHaveLength(3);
});

test('a routine message evicts only one on its own subject', () => {
  const { say, inTheEnd } = setUp();
  say('normal', 'clue');
  say('routine', 'beacon near');
  say('routine', '40 feet');
  expect(inTheEnd()).toEqual(['clue', 'beacon near', '40 feet']);
});

test('a message can be worded when its turn comes, or found to hold no longer', () => {
  const { say, outcomes, inTheEnd } = setUp();
  let feet = 50;
  say('normal', 'clue');
  say('normal', () => null, 'gone');
  say('normal', () => `${feet} feet`, 'position');
  feet = 10;
  expect([inTheEnd(), outcomes]).toEqual([
    ['clue', '10 feet'],
    ['clue: heard', 'gone: dropped', 'position: heard'],
  ]);
});

test('guidance that a touch cuts off is said once more, and other messages are not', () => {
  const { say, said, endings, outcomes } = setUp();
  say('urgent', 'warning', 'warning', true);
  say('normal', 'saved');
  for (const touch of [0, 1, 2]) endings[touch](false);
  expect([said, outcomes]).toEqual([
    ['warning', 'warning', 'saved'],
    ['warning: cut', 'saved: cut'],
  ]);
});

test('where a warning may not interrupt, as on TalkBack, the clue is not read twice', () => {
  const { say, inTheEnd } = setUp({ canInterrupt: false });
  say('normal', 'clue', 'clue', true);
  say('urgent', 'warning', 'warning', true);
  expect(inTheEnd()).toEqual(['clue', 'warning']);
});
