import { randomUUID } from 'node:crypto';

import * as app from './support';
import { newText, numberOf, openQueue, queued, volunteerAtStop } from './support/volunteers';

const { connect, heading, heard, launch, lines, openTab, page, phone, press, requestsLike, writeClue } = app;

app.withBackend();

const endSession = () => app.request('POST', '/auth/logout', app.stored('session'));

test('known fault: a new volunteer signs up and adds a clue without touching the map', async () => {
  const text = newText();
  await app.launchNear(5);
  await openTab('Account');
  await press('I need an account');
  await app.type('Email', ` ${randomUUID()}@Example.org `);
  await app.type(/^Password/, 'a long password');
  await app.type('Your name', 'Sam');
  await press('Create account');
  await press('Volunteer mode');
  await app.openVolunteerStop();
  await writeClue(`  ${text} `);
  expect(await queued(text)).toMatchObject([
    { stopId: 'sample-5', approachBearingDeg: 90, distanceFromSignFt: 30 },
  ]);
});

test('the direction is prefilled from the first trusted heading, and an error is spoken and focused', async () => {
  await volunteerAtStop();
  await press('Back');
  await app.proveCompass();
  await app.openNearestStop();
  await press('Add clue');
  for (const trueHeading of [-1, 265, 10])
    await app.happen(() => phone.events.emit('heading', { trueHeading, accuracy: 3 }));
  await app.pick('Kind of landmark', 'Pole');
  await app.type('Distance from the sign, in feet', '12');
  await app.type('Clue text', 'x'.repeat(201));
  await press('Save clue');
  expect(await heard()).toContain('The clue is 201 characters. Use at most 200.');
  expect(phone.focus).toMatch(/^Clue text/);

  const text = newText();
  await app.type(/^Clue text/, text);
  await press(/^This is a permanent landmark/);
  await app.saveClue();
  expect(await queued(text)).toMatchObject([{ approachBearingDeg: 270 }]);
});

test.each(['Feet', 'Meters'])('fixing a typo changes nothing else about a clue, in %s', async (units) => {
  const [text, fixed] = [newText(), newText()];
  const place = { kind: 'fence', approachBearingDeg: 110, distanceFromSignFt: 37 };
  const who = await app.newAccount();
  await app.addClue(who, 'sample-5', text, place);
  await app.launchNear(5);
  await openTab('Settings');
  await press(units);
  await app.signIn(who);
  await app.openVolunteerStop();
  await press(`Edit clue ${numberOf(text)}`);
  await app.type('Clue text', fixed);
  await press('Save clue');
  expect(await queued(fixed)).toMatchObject([place]);
});

test('offline writes survive a restart and go out in order on reconnecting', async () => {
  const [first, fixed, dropped] = [newText(), newText(), newText()];
  await volunteerAtStop();
  await connect('offline');
  await writeClue(first);
  expect(await heard()).toContain('Kept on this phone.');
  await press(`Edit clue ${numberOf(first)}`);
  await app.type('Clue text', fixed);
  await press('Save clue');
  await writeClue(dropped);
  await press(`Delete clue ${numberOf(dropped)}`);
  await press('Delete clue');
  expect(lines(/Waiting to send/)).toEqual([expect.stringContaining(fixed)]);

  await launch();
  app.resetNetwork();
  await connect('online');
  expect(requestsLike(/ \/clues/).map(({ line }) => line.split(' ')[0])).toEqual([
    'POST',
    'PUT',
    'POST',
    'DELETE',
  ]);
  expect([await queued(first), await queued(fixed), await queued(dropped)]).toMatchObject([[], [{}], []]);
  expect(await heard()).toContain('4 waiting changes were sent.');
});

test.each(['losingAnswers', 'signInPage'])(
  'a clue and a report sent over %s arrive exactly once',
  async (fault) => {
    const text = newText();
    await volunteerAtStop();
    await connect(fault);
    await writeClue(text);
    await openTab('Home');
    await app.openNearestStop();
    await app.reportProblem(text);
    await app.pass(60);
    await connect('online');
    await app.pass(60);
    expect(await queued(text)).toHaveLength(1);
    expect((await app.reports()).filter(({ reason }) => reason === text)).toHaveLength(1);
    await launch();
    await openTab('Account');
    expect(page()).not.toContain('Not sent yet');
  },
);

test("a waiting clue goes out only under its author's account", async () => {
  const text = newText();
  const author = await volunteerAtStop();
  await connect('offline');
  await writeClue(text);
  await launch();
  await openTab('Account');
  await press('Sign out');
  expect(page()).toContain('1 change has not been sent.');
  await press('Sign out anyway');
  await connect('online');
  await app.signIn(await app.newAccount());
  expect([await queued(text), page().includes(text)]).toEqual([[], false]);

  await press('Sign out');
  await app.signIn(author);
  expect(await queued(text)).toMatchObject([{ authorId: author.user.id }]);
});

test('a refused write is kept with its reason, does not block the next, and can be tried again', async () => {
  const text = newText();
  const author = await volunteerAtStop();
  await connect('offline');
  await writeClue(text);
  await openTab('Home');
  await app.openNearestStop();
  await app.reportProblem(text);
  await app.request('PUT', '/account', author, { role: 'rider' });
  await connect('online');
  expect(await heard()).toContain('was refused, and is kept on the Account tab');
  expect((await app.reports()).map(({ reason }) => reason)).toContain(text);

  await launch();
  await openTab('Account');
  expect(page()).toMatch(new RegExp(`${text} Refused: \\w`));
  expect(app.screenFaults()).toEqual([]);
  await press('Volunteer mode');
  await press('Try again: Item 1');
  expect(await queued(text)).toHaveLength(1);
});

test('a problem report needs no account and no signal', async () => {
  const text = newText();
  await launch();
  await connect('offline');
  await app.openNearestStop();
  await app.reportProblem(text);
  expect(await heard()).toContain('Kept on this phone.');
  phone.connection = 'online';
  await launch();
  expect(await app.reports()).toContainEqual(expect.objectContaining({ reason: text }));
});

test('with no signal and no storage, the editor says so and keeps what was typed', async () => {
  const text = newText();
  await volunteerAtStop();
  await heard();
  await connect('offline');
  phone.storageFault = 'full';
  await writeClue(text);
  expect(await heard()).toBe('It could not be sent or stored. Phone storage may be full.');
  await connect('online');
  await app.saveClue();
  expect(await queued(text)).toHaveLength(1);
});

test('a 401 on saving leads to sign-in, after which the clue is sent once', async () => {
  const text = newText();
  const author = await volunteerAtStop();
  await endSession();
  await writeClue(text);
  expect(heading()).toBe('Sign in or sign up');
  await app.signIn(author);
  await press('Back');
  expect(heading()).toMatch(/^Clues at/);
  expect(await queued(text)).toHaveLength(1);
});

test('a 403 on saving leads to the account, and the clue is still in the editor', async () => {
  const text = newText();
  const author = await volunteerAtStop();
  await app.request('PUT', '/account', author, { role: 'rider' });
  await writeClue(text);
  expect(page()).toMatch(/^Your account[^]*Role: rider/);
  await press('Volunteer mode');
  await press('Back');
  await app.saveClue();
  expect(await queued(text)).toHaveLength(1);
});

test('a 401 never interrupts guidance, and rider requests work with a dead token', async () => {
  await launch();
  await app.signIn(await app.newAccount('rider'));
  await endSession();
  await openTab('Home');
  await app.openNearestStop();
  expect(page()).toMatch(/Next buses\nRoute 70/);
  await press('Start guidance');
  await connect('offline');
  await connect('online');
  await app.walk(90, 70);
  expect(await heard()).toMatch(/You are signed out[^]*An iron fence/);
  expect(page()).toContain('Next clue');
});

test('a clue edited after the moderator read it is not approved', async () => {
  const [text, changed] = [newText(), newText()];
  const author = await app.newAccount();
  const clue = await app.addClue(author, 'sample-8', text);
  await openQueue();
  await app.request('PUT', `/clues/${clue.id}`, author, { ...clue, text: changed });
  await press(`Approve clue ${numberOf(text)}`);
  expect(await queued(changed)).toHaveLength(1);

  await press(`Reject clue ${numberOf(changed)}`);
  await app.type('Reason, for the author', 'Say which side.');
  await press('Reject clue');
  await press('Back');
  await press('Sign out');
  await app.signIn(author);
  await press('Volunteer map');
  await press(/West Quay/);
  expect(page()).toContain(`${changed} Rejected. Reason: Say which side.`);
});

test('a flag reaches the moderators with its reason', async () => {
  const reason = newText();
  await volunteerAtStop();
  await press('Back');
  await press(/Anchor Lane.*70 to Lighthouse/);
  await press('Flag clue 1');
  await app.type('What is wrong with it?', reason);
  await press('Send flag');
  expect((await app.queuedClues()).flatMap(({ flags }) => flags)).toContainEqual(
    expect.objectContaining({ reason }),
  );
});

test('signing out ends the session on the backend, and a deleted account cannot sign in', async () => {
  const who = await app.newAccount();
  await launch();
  await app.signIn(who);
  const session = app.stored('session');
  await press('Sign out');
  await expect(app.request('GET', '/account', session)).rejects.toMatchObject({ status: 401 });

  await app.signIn(who);
  await press('Delete account');
  await press('Delete my account');
  await app.signIn(who);
  expect([heading(), await heard()]).toEqual([
    'Sign in or sign up',
    expect.stringMatching(/email or password/i),
  ]);
});
