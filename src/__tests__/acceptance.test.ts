// The spec's acceptance checks. Check 12 is in screen-audit.test.ts, and check 1 also in real-stops.test.ts.
import * as app from './support';

const { connect, heard, hearBeacon, launch, launchNear, lines, openTab, page, phone, press, walk } = app;

app.withBackend();

/** The gaps between pulses, and their strengths, during a few more seconds at this distance. */
async function pulsesAt(meters, seconds = 4) {
  phone.pulses = [];
  await hearBeacon(meters, seconds);
  const gaps = phone.pulses.slice(1).map(({ atMs }, index) => atMs - phone.pulses[index].atMs);
  return [...new Set([...gaps, ...phone.pulses.map(({ style }) => style)])];
}

async function approachBeacon() {
  await launchNear(1, 8);
  await app.startGuidance();
  await app.stand(30);
  const levels = [];
  for (const meters of [6, 2, 0.5]) {
    await hearBeacon(meters, 3);
    levels.push([...(await pulsesAt(meters)), ...lines(/^Beacon:/), phone.tones]);
  }
  return levels;
}

test('acceptance 1: a fresh install lists nearby stops with distances, no saved routes and no sign-in', async () => {
  phone.location = 'undetermined';
  await launch();
  const rows = lines(/\d+ feet.*, (\d+|no) clues?$/);
  expect(rows).toHaveLength(10);
  expect(rows[0]).toBe(
    'Harbor Street at Anchor Lane, 330 feet. 70 to Lighthouse Park, 71 to Compass Hill, 5 clues',
  );
  const feet = rows.map((row) => Number(/(\d+) feet/.exec(row)![1]));
  expect(feet).toEqual([...feet].sort((a, b) => a - b));
  expect(page()).toContain('No saved routes yet.');
  expect(app.network.requests.filter(({ token }) => token)).toEqual([]);
});

test('acceptance 2: a clue added 20 m from a stop is pending, and riders do not hear it', async () => {
  const text = 'The curb drops at a storm drain on your right.';
  await launchNear(5, 20);
  await app.signIn(await app.newAccount());
  await app.openVolunteerStop();
  await app.writeClue(text);
  expect(page()).toContain(`Walking east\nClue 1, curb, 30 feet before the sign. ${text} Pending review.`);
  expect(await heard()).toContain('Clue saved. It is pending review.');

  await openTab('Home');
  await app.startGuidance();
  await walk(90, 10);
  await press('Next clue');
  const said = await heard();
  expect(said).toContain('This stop has no clues');
  expect(said + page()).not.toContain(text);
});

test("acceptance 3: a pending clue that a moderator approves is in the rider's list", async () => {
  const text = 'A granite post stands at the edge of the curb.';
  await app.addClue(await app.newAccount(), 'sample-10', text);
  await launchNear(10);
  await app.signIn(app.SAMPLE_SIGN_INS.moderator);
  await press('Moderation queue');
  await press(`Approve clue ${/^Clue (\d+)/.exec(lines(/granite post/)[0])![1]}`);
  expect(await heard()).toContain('Clue approved.');

  phone.storage.clear();
  await launch();
  await app.openNearestStop();
  await press('Walking east');
  expect(page()).toContain(`Clue 1 of 1, 30 feet before the sign. ${text}`);
});

test('acceptance 4: walking east, the 60 ft clue is read, then the 20 ft one, and no westbound clue', async () => {
  await launch();
  await app.startGuidance();
  await walk(90, 50);
  expect(await heard()).toMatch(/feet, 12 o'clock/);
  expect(page()).not.toContain('iron fence');

  await walk(90, 15);
  await press('Repeat');
  const said = [await heard()];
  for (let step = 0; step < 3; step++) {
    await press('Next clue');
    said.push(await heard(15));
  }
  expect(said).toEqual([
    expect.stringContaining('Clue 1 of 3, 60 feet before the sign. An iron fence'),
    expect.stringContaining('Clue 2 of 3, 20 feet before the sign. The sidewalk changes'),
    expect.stringContaining('Clue 3 of 3, at the sign.'),
    expect.stringContaining('That is the last clue.'),
  ]);
  expect(said.join()).not.toMatch(/driveway|just before a bench/);
});

test('acceptance 4, with no press: the same clues are heard out, in the same order, before the sign', async () => {
  await launch();
  await app.startGuidance();
  await walk(90, 96);
  const said = phone.heardOut.join('\n');
  expect(said).toMatch(
    /60 feet before the sign: An iron fence[^]*20 feet before the sign: The sidewalk changes[^]*past a bench[^]*should be close/,
  );
  expect(said).not.toMatch(/driveway|just before a bench/);
});

test('acceptance 5: a clue written 300 m from the stop is refused, and what was typed stays', async () => {
  const text = 'A bench stands against the wall on your left.';
  await launchNear(11, 300);
  await app.signIn(await app.newAccount());
  await app.openVolunteerStop();
  await app.writeClue(text);
  expect(page()).toContain('Move closer to the stop to add clues.');
  expect(await heard()).toContain('Move closer to the stop to add clues.');
  expect(app.control('Clue text').props.value).toBe(text);
  expect(app.requestsLike(/^POST \/clues/)).toEqual([]);
});

test("acceptance 6: another volunteer's clue has no edit or delete controls", async () => {
  const other = await app.newAccount();
  await launchNear(3);
  await app.signIn(other);
  await app.openVolunteerStop();
  expect(lines(/ clue \d$/)).toEqual(['Flag clue 1', 'Flag clue 2']);

  await openTab('Account');
  await app.pass(1);
  await press('Sign out');
  await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
  await app.openVolunteerStop();
  expect(lines(/ clue \d$/)).toEqual(['Edit clue 1', 'Delete clue 1', 'Edit clue 2', 'Delete clue 2']);
});

test('acceptance 7: pulses quicken and strengthen, and the tone and arrival notice come once', async () => {
  expect(await approachBeacon()).toEqual([
    [1000, 'light', 'Beacon: far', 0],
    [500, 'medium', 'Beacon: near', 0],
    [200, 'heavy', 'Beacon: very close', 1],
  ]);
  await hearBeacon(0.5, 20);
  expect(phone.tones).toBe(1);
  expect(phone.announced.filter((text) => /arrived/.test(text))).toEqual([
    'You have arrived. Check the clues to confirm.',
  ]);
});

test('acceptance 8: three near readings after immediate slow the pulses to 1500 ms', async () => {
  await approachBeacon();
  await hearBeacon(2.8, 10);
  expect(await pulsesAt(2.8, 6)).toEqual([1500, 'light']);
  expect(page()).toContain('Beacon: passed');
  expect(phone.announced.join()).toContain('You may have passed the sign.');

  await hearBeacon(0.5, 3);
  expect([await pulsesAt(0.5), phone.tones]).toEqual([[200, 'heavy'], 1]);
  await app.stand(11);
  phone.pulses = [];
  expect(await heard(5)).toContain('Beacon signal lost.');
  expect(phone.pulses).toEqual([]);
});

test('acceptance 9: with Bluetooth off, one notice is spoken and the clues still work', async () => {
  phone.bluetooth = 'off';
  await launchNear(1, 60);
  await app.startGuidance();
  await walk(90, 35);
  await app.stand(30);
  await app.leaveApp();
  await app.returnToApp();
  await press('Next clue');
  const said = await heard();
  expect(said.match(/Beacon alerts are unavailable/g)).toHaveLength(1);
  expect(said).toMatch(/iron fence[^]*Clue [23] of 3/);
  expect(phone.scanning).toBe(false);
});

test('acceptance 10: in airplane mode a cached stop has clues, and arrivals with their age or none', async () => {
  await launchNear(1, 60);
  await app.openNearestStop();
  // The phone's clock has stood still while the app compiled, and must be right when it stores times.
  jest.setSystemTime(jest.getRealSystemTime());
  await app.leaveApp();
  await app.returnToApp();
  await connect('offline');
  jest.setSystemTime(jest.getRealSystemTime() + 3 * 60_000);
  await launch();
  await press(/^Harbor Street at Anchor Lane.* 70 to Tidewater/);
  expect(page()).toContain('Arrival times unavailable.');

  await press('Back');
  await app.openNearestStop();
  expect(page()).toMatch(/No connection\. These times are from \d minutes ago\./);
  expect(page()).toMatch(/Route 70 inbound, .* may be out of date\./);
  await press('Start guidance');
  await walk(90, 30);
  expect(await heard()).toContain('60 feet before the sign: An iron fence');
});

test('acceptance 11: a saved route is on Home and in Saved Routes after a restart', async () => {
  const entry = /^Route 71 to Compass Hill.* from Harbor Street at Anchor Lane/;
  await launch();
  await app.openNearestStop();
  await press('Save route 71 to Compass Hill');
  await launch();
  expect([app.heading(), ...lines(/^Route/)]).toEqual(['Find a bus stop', expect.stringMatching(entry)]);
  await openTab('Saved');
  expect([app.heading(), ...lines(/^Route/)]).toEqual(['Saved routes', expect.stringMatching(entry)]);
  await press(entry);
  expect(app.heading()).toBe('Harbor Street at Anchor Lane');
});
