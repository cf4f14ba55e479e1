// Guidance with the phone locked. Watches stop, so fixes come through the background task alone.
import { Platform } from 'react-native';

import * as app from './support';

const { heard, launch, launchNear, leaveApp, pass, phone, press, returnToApp, stand, startGuidance, walk } =
  app;
const onAndroid = Platform.OS === 'android' ? test : () => {};
const onIos = Platform.OS === 'ios' ? test : () => {};

app.withBackend();

const heardOut = () => phone.heardOut.splice(0).join('\n');

const running = () => ({
  watches: ['fix', 'heading', 'bluetooth'].filter((event) => phone.events.listenerCount(event)),
  task: phone.locationTask !== null,
  taskRuns: phone.taskRuns.size,
  scanning: phone.scanning,
  players: phone.players,
  keptAwake: phone.keptAwake,
});
const NOTHING = { watches: [], task: false, taskRuns: 0, scanning: false, players: 0, keptAwake: 0 };

/** Starts a walk to the first sample stop, and hears the briefing out. */
async function setOff(meters = 130) {
  await launchNear(1, meters);
  await startGuidance();
  await heard(45);
  heardOut();
}

test('known fault: locked in mid-walk, the rider hears the same clues in the same order', async () => {
  const clues = await app.request('GET', '/stops/sample-1/clues');
  const cluesIn = (lines) =>
    lines.flatMap((line) => clues.map(({ text }) => text).filter((text) => line.includes(text)));

  async function walkToSign(midWalk) {
    await setOff();
    await walk(90, 30);
    await midWalk();
    await walk(90, 100);
    await stand(20);
    return phone.heardOut.splice(0);
  }

  const unlocked = await walkToSign(() => {});
  expect([cluesIn(unlocked).length > 1, phone.ownVoice]).toEqual([true, []]);

  const locked = await walkToSign(async () => (await leaveApp(), (phone.announced = [])));
  expect(cluesIn(locked)).toEqual(cluesIn(unlocked));
  expect([cluesIn(phone.ownVoice), phone.announced]).toEqual([cluesIn(unlocked), []]);
  expect(phone.ownVoice.join('\n')).toMatch(/\d+ feet.*12 o'clock/);
  expect(locked.join('\n')).not.toMatch(/paused|signal lost/);
});

test('the task shows itself, never pauses by itself, and stops with the walk', async () => {
  await launch();
  await startGuidance();
  expect(phone.locationTask.options).toMatchObject({
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Guiding you to your stop', killServiceOnDestroy: true },
  });
  await leaveApp();
  await app.hearBeacon(2, 10);
  await returnToApp();
  await press('Stop guidance');
  await leaveApp();
  phone.pulses = [];
  await stand(5);
  expect([running(), phone.pulses]).toEqual([NOTHING, []]);
});

test('a sentence under way at a lock, or at an unlock, is heard out exactly once', async () => {
  await setOff();
  await press('Where is the stop?');
  await stand(1);
  const [answer] = phone.announced.splice(0);
  await leaveApp();
  await stand(1);
  expect(phone.heardOut).toEqual([]);
  await returnToApp();
  await stand(20);
  expect(phone.heardOut.filter((line) => line === answer)).toHaveLength(1);
  expect([phone.ownVoice, phone.announced.includes(answer)]).toEqual([[answer], false]);
});

test('a sentence that was heard out is not said again at a lock', async () => {
  await setOff();
  await press('Where is the stop?');
  await stand(20);
  await leaveApp();
  await stand(20);
  expect(heardOut().match(/430 feet/g)).toHaveLength(1);
});

test('a closure that comes while the phone is locked is spoken', async () => {
  app.network.slow = /alerts/;
  await launchNear(7);
  await startGuidance();
  await leaveApp();
  await stand(5);
  await app.releaseAnswers();
  await stand(60);
  expect(heardOut()).toContain('This stop is closed.');
});

test('closures and buses are still fetched from a pocket', async () => {
  await setOff();
  await leaveApp();
  app.network.requests = [];
  await stand(130);
  expect([/alerts/, /predictions/].map((path) => app.requestsLike(path).length >= 2)).toEqual([true, true]);
});

test('a rider who reaches the sign with the phone locked hears the next bus', async () => {
  await launchNear(2, 20);
  await startGuidance();
  await leaveApp();
  await walk(90, 20);
  await stand(60);
  expect(phone.ownVoice.join('\n')).toMatch(/Next bus|Route \d/);
});

test('the compass is ignored in a pocket, and used again in the hand', async () => {
  await launchNear(1, 130);
  await app.proveCompass();
  await startGuidance();
  const direction = async () => (
    await app.pointPhone(0),
    await stand(6),
    app.page().match(/3 o'clock|to the east/)[0]
  );
  expect(await direction()).toBe("3 o'clock");
  await leaveApp();
  expect(await direction()).toBe('to the east');
  await returnToApp();
  expect(await direction()).toBe("3 o'clock");
});

test.each([
  ['as the phone is locked', 0],
  ['after a minute', 60],
  ['past the ten minutes that Android gives a task', 11 * 60],
])('"GPS signal lost" comes from a pocket when fixes stop %s', async (_when, seconds) => {
  await setOff();
  await leaveApp();
  await stand(seconds);
  expect(heardOut()).not.toContain('GPS signal lost');
  await pass(15);
  expect(phone.ownVoice.join('\n')).toContain('GPS signal lost');
});

onAndroid('"GPS signal lost" comes even if fixes stop in the moment that timers are frozen', async () => {
  phone.jobDelayMs = 100;
  await setOff();
  await leaveApp();
  for (let second = 0; second < 600 && !app.timersAreFrozen(); second++) await stand(1);
  await pass(40);
  expect([app.timersAreFrozen(), heardOut()]).toEqual([true, expect.stringContaining('GPS signal lost')]);
});

test('the beacon pulses and announces from a pocket, and iOS says once that it may not', async () => {
  await setOff(10);
  await leaveApp();
  await stand(20);
  await returnToApp();
  await leaveApp();
  await app.hearBeacon(6, 6);
  await app.hearBeacon(0.5, 25);
  const said = heardOut();
  expect([phone.tones, phone.pulses.length > 50, said.includes('You have arrived')]).toEqual([1, true, true]);
  expect(said.match(/screen/g) ?? []).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('a walk forgotten in a pocket ends after 30 minutes, says so, and leaves nothing running', async () => {
  await setOff();
  await leaveApp();
  await stand(28 * 60);
  expect(running().task).toBe(true);
  heardOut();
  await stand(3 * 60);
  expect([running(), heardOut()]).toEqual([
    NOTHING,
    expect.stringMatching(/Guidance (has )?(ended|stopped)/),
  ]);
});

test('a task left by a killed app is stopped at the next launch', async () => {
  await setOff();
  await app.kill();
  expect(running().task).toBe(true);
  await launch();
  expect(running().task).toBe(false);
});

test('if the task cannot start, guidance says that the screen must stay on, and pauses at a lock', async () => {
  phone.refusesBackground = true;
  await launchNear(1, 130);
  await startGuidance();
  expect((await heard(60)).match(/screen/g)).toHaveLength(1);
  await leaveApp();
  await walk(90, 50);
  expect([running().watches, phone.scanning, phone.ownVoice]).toEqual([[], false, []]);
  await returnToApp();
  expect(await heard()).toMatch(/^Guidance was paused\.[^]* 260 feet/);
});

onIos('Notification Center or a ringing phone pauses nothing, even with no task', async () => {
  phone.refusesBackground = true;
  await setOff();
  await app.coverApp();
  await walk(90, 40);
  expect(heardOut()).toMatch(/\d+ feet/);
  await returnToApp();
  expect(await heard()).not.toContain('paused');
});
