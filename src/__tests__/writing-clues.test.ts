import { moveBy } from '@/core/utils/geometry';

import * as app from './support';
import { newText, numberOf, queued, volunteerAtStop } from './support/volunteers';

const { heading, heard, network, page, phone, press } = app;

app.withBackend();

const DIRECTION = 'Way the rider walks toward the sign';

test('the editor names the stop and the hand, asks for a kind, and warns without refusing', async () => {
  const text = `Cross the street. The curb is on your right. ${newText()}`;
  await volunteerAtStop();
  await press('Add clue');
  expect(page()).toMatch(
    /Mount Gull Terrace\nStop sample-5, south side of Harbor Street.*Routes: 70 to Lighthouse Park/,
  );
  expect(
    app
      .control(DIRECTION)
      .props.items.map(({ label }) => label)
      .filter((label) => /buses/.test(label)),
  ).toEqual(['Walking east, with buses', 'Walking west, against buses']);
  await press('Save clue');
  expect(await heard(5)).toContain('Choose the kind of landmark.');

  await press('Back');
  await press('Add clue');
  await app.fillClue(text);
  expect(page()).toContain("Walking east, with buses, the street is on the rider's left.");
  expect(await heard()).toMatch(/Check left and right.*should be on the left.*cross a street/);
  await app.saveClue();
  expect(await queued(text)).toHaveLength(1);
});

test('"Save and add another" keeps the direction and nothing else', async () => {
  const [first, second] = [newText(), newText()];
  await volunteerAtStop();
  await press('Add clue');
  await app.fillClue(first);
  await app.pick(DIRECTION, 'Walking west');
  await press('Save and add another');
  expect([heading(), app.control('Clue text').props.value]).toEqual(['Add a clue', '']);
  await app.pick('Kind of landmark', 'Pole');
  await app.type('Clue text', second);
  await app.type('Distance from the sign, in feet', '0');
  await press('This is a permanent landmark');
  await press('Save and add another');
  await press('Back');
  expect(heading()).toMatch(/^Clues at/);
  expect([...(await queued(first)), ...(await queued(second))]).toMatchObject([
    { kind: 'curb', approachBearingDeg: 270 },
    { kind: 'pole', approachBearingDeg: 270 },
  ]);
});

test('an old position does not vouch for a clue, and one discarded while waiting is not sent', async () => {
  const text = newText();
  await volunteerAtStop();
  const atStop = phone.position;
  await press('Add clue');
  await app.fillClue(text);
  phone.position = null;
  await app.pass(30);
  await press('Save clue');
  await app.pass(11);
  expect(page()).toContain('Your position is not known well enough yet.');

  phone.position = moveBy(atStop, 0, 300);
  await press('Save clue');
  await app.stand(1);
  expect(page()).toContain('Move closer to the stop');

  phone.position = null;
  await app.pass(30);
  await press('Save clue');
  await press('Back');
  await press('Discard');
  phone.position = atStop;
  await app.stand(2);
  expect(await queued(text)).toEqual([]);
});

test('leaving during a slow save says that it is still being sent, and a refusal keeps the text', async () => {
  const [sent, refused] = [newText(), newText()];
  const author = await volunteerAtStop();
  async function saveAndLeave(text) {
    network.slow = /POST \/clues/;
    await app.writeClue(text);
    await press('Back');
    expect([heading(), await heard()]).toEqual([
      expect.stringMatching(/^Clues at/),
      expect.stringContaining('Still sending.'),
    ]);
    await app.releaseAnswers();
  }
  await saveAndLeave(sent);
  expect([await heard(), await queued(sent)]).toMatchObject(['1 waiting change was sent.', [{}]]);

  await app.request('PUT', '/account', author, { role: 'rider' });
  await saveAndLeave(refused);
  expect(page()).toContain(`${refused} Refused:`);
});

test("a report's late reply leaves a newly typed one alone", async () => {
  await app.launch();
  await app.openNearestStop();
  network.slow = /reports/;
  await app.reportProblem('The sign is down.');
  await press('Close');
  await press('Report problem');
  await app.type('What is wrong at this stop?', 'And the bench is');
  await app.releaseAnswers();
  expect(app.control('What is wrong at this stop?').props.value).toBe('And the bench is');
});

test("a server's fault is not called no connection", async () => {
  const text = newText();
  await volunteerAtStop();
  app.runSql("CREATE TRIGGER broken BEFORE INSERT ON clues BEGIN SELECT raise(ABORT, 'broken'); END");
  await app.writeClue(text);
  app.runSql('DROP TRIGGER broken');
  expect(await heard()).toMatch(
    /Kept on this phone. The server could not take it just now. It will be tried again soon.$/,
  );
  await app.pass(60);
  expect(await queued(text)).toHaveLength(1);
});

test('the Account tab tells of a rejection until the clue is really changed', async () => {
  const [text, author] = [newText(), await app.newAccount()];
  await app.judge(await app.addClue(author, 'sample-8', text), 'reject', 'Say which side.');
  await app.launch();
  await app.signIn(author);
  expect(await heard()).toMatch(/1 of your clues was rejected/);
  expect([page().includes(`${text} Reason: Say which side.`), app.screenFaults()]).toEqual([true, []]);

  await press('Open stop of clue 1');
  await press(`Edit clue ${numberOf(text)}`);
  await press('Save clue');
  expect(await heard()).toBe('Nothing has changed. Change the clue to send it for review.');
  await app.type('Clue text', newText());
  await press('Save clue');
  await press('Back');
  expect([heading(), page().includes('rejected')]).toEqual(['Your account', false]);
});

test("with no signal and no list of authors, one's own clue is not offered for flagging", async () => {
  const [text, author] = [newText(), await app.newAccount()];
  await app.judge(await app.addClue(author, 'sample-6', text), 'approve');
  await app.launchNear(6, 1);
  await app.signIn(author);
  await app.connect('offline');
  await app.openVolunteerStop();
  expect([page().includes(text), app.lines(/^Flag clue/)]).toEqual([true, []]);
});

test("after signing out, a stop's clues still load, with nothing to do to them", async () => {
  const author = await app.newAccount();
  await app.launchNear(1);
  await app.signIn(author);
  await app.openVolunteerStop();
  await app.request('PUT', '/account', author, { role: 'rider' });
  await app.writeClue(newText());
  for (const name of ['Sign out', 'Back', 'Back', 'Discard']) await press(name);
  expect(page()).toMatch(/sign in on the Account tab[^]*An iron fence/);
  expect(page()).not.toMatch(/Loading clues|Flag clue|Add clue/);
});
