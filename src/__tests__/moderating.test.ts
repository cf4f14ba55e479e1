import { fireEvent } from '@testing-library/react-native';

import { moveBy } from '@/core/utils/geometry';

import * as app from './support';
import { newText, numberOf, openQueue, queued } from './support/volunteers';

const { heard, lines, page, press } = app;

app.withBackend();

const DATE = String.raw`\w+ \d+, \d{4}`;
let author;

beforeAll(async () => (author = await app.newAccount()));
beforeEach(() =>
  app.runSql("DELETE FROM flags; DELETE FROM reports; DELETE FROM clues WHERE status = 'pending'"),
);

const flag = (who, clue) => app.request('POST', `/clues/${clue.id}/flags`, who, { reason: 'It is gone' });
const report = (reason) => app.request('POST', '/stops/sample-6/reports', null, { reason });

test('the queue shows a clue among its list, with where it was written, its flags and a warning', async () => {
  const written = moveBy(app.sampleStop(1), 225, 18);
  const clue = await app.addClue(author, 'sample-1', 'The curb is on your right.', written);
  await app.addClue(author, 'sample-8', newText());
  await app.addClue(author, 'sample-1', 'The curb is on your right too.', { approachBearingDeg: 270 });
  await flag(await app.moderator(), clue);
  await report('The sign is down.');
  await openQueue();
  expect(
    lines(/^Walking \w+ to /).map((line) => /^Walking (\w+).*(sample-\d)/.exec(line).slice(1).join()),
  ).toEqual(['east,sample-1', 'west,sample-1', 'east,sample-8']);
  expect(page()).toMatch(/rider's left.\nAlready approved, 60 feet before the sign: An iron fence/);
  expect(lines(/^Clue 1,/)[0]).toMatch(
    new RegExp(
      `It is gone. Flagged on ${DATE} by Moderator .moderator@example.org.*Written 60 feet southwest of the sign.*${author.email}`,
    ),
  );
  expect(lines(/^Check left and right/)).toHaveLength(1);
  expect(page()).toMatch(new RegExp(`The sign is down. Reported on ${DATE}.`));
  expect(app.screenFaults()).toEqual([]);

  for (const [item, stop] of [
    ['clue 3', 'sample-8'],
    ['report 1', 'sample-6'],
  ]) {
    await press(`Open stop of ${item}`);
    expect(page()).toMatch(new RegExp(`^Clues at[^]*Stop ${stop}`));
    await press('Back');
  }
});

test('a double tap decides one clue, and dismisses one report', async () => {
  for (const text of [newText(), newText()])
    await Promise.all([app.addClue(author, 'sample-8', text), report(text)]);
  await openQueue();
  let timeStamp = 0;
  for (const name of ['Approve clue 1', 'Dismiss report 1']) {
    for (const gapMs of [5000, 200]) {
      const tap = { timeStamp: (timeStamp += gapMs), nativeEvent: { pageX: 100, pageY: 300 } };
      await fireEvent(app.control(name), 'press', tap);
      await app.happen();
    }
  }
  expect([await app.queuedClues(), await app.reports()]).toMatchObject([[{}], [{}]]);
});

test('a flag that came after the queue was read is shown, not cleared, even after leaving the app', async () => {
  const text = newText();
  const clue = await app.addClue(author, 'sample-8', text);
  await openQueue();
  await flag(await app.moderator(), clue);
  await app.leaveApp();
  await app.returnToApp();
  await press('Approve clue 1');
  expect(page()).toMatch(/It is gone.[^]*This clue has changed since you read it/);
  expect(await queued(text)).toMatchObject([{ status: 'pending', flagCount: 1 }]);
});

test('a refused Reject leaves its error showing, and not the last success', async () => {
  const texts = [newText(), newText()];
  const [, second] = await Promise.all(texts.map((text) => app.addClue(author, 'sample-8', text)));
  await openQueue();
  await app.request('DELETE', `/clues/${second.id}`, author);
  for (const text of texts) {
    await heard();
    await press(`Reject clue ${numberOf(text)}`);
    await app.type('Reason, for the author', 'Unclear');
    await press('Reject clue');
  }
  expect(await heard()).toBe('That clue no longer exists.');
  expect(lines(/no longer exists|Clue rejected/)).toEqual([expect.stringContaining('no longer exists')]);
});

test('a moderator retires an approved clue from its stop, unless it has just been edited', async () => {
  const [text, changed] = [newText(), newText()];
  const clue = await app.judge(await app.addClue(author, 'sample-6', text), 'approve');
  await report('The post is gone.');
  await openQueue();
  await press('Open stop of report 1');
  await app.judge(
    await app.request('PUT', `/clues/${clue.id}`, author, { ...clue, text: changed }),
    'approve',
  );
  for (const [read, outcome] of [
    [text, 'Approved.'],
    [changed, 'Retired.'],
  ]) {
    await press(`Retire clue ${numberOf(read)}`);
    await press('Retire clue');
    expect(page()).toContain(`${changed} ${outcome}`);
  }
});

test('the next page skips nothing after a decision, and an emptied page gives way to the one before', async () => {
  for (let count = 1; count <= 21; count++) await report(`Problem ${count}.`);
  await openQueue();
  await press('Dismiss report 1');
  await press('Next reports');
  expect(lines(/^Report \d/)).toEqual([expect.stringContaining('Problem 21.')]);
  await press('Dismiss report 20');
  expect([lines(/^Problem reports/), lines(/^Report \d/).length]).toEqual([['Problem reports: 19'], 19]);
});
