import { screen } from '@testing-library/react-native';

import * as app from './support';

const { heard, launch, launchNear, lines, network, page, pass, phone, press, stand, startGuidance, walk } =
  app;

app.withBackend();

/** Walks east into the clue phase of a sample stop, and hears everything out. */
async function reachClues(number = 1) {
  await launchNear(number, 50);
  await startGuidance();
  await stand(20);
  await walk(90, 20);
  await heard();
}

const { BackHandler, Platform } = jest.requireMock('react-native');
const backListeners = jest.spyOn(BackHandler, 'addEventListener');
const goBack = () =>
  app.happen(() =>
    Platform.OS === 'android'
      ? backListeners.mock.lastCall[1]()
      : screen.container
          .queryAll(({ props }) => props.onAccessibilityEscape)
          .at(-1)
          .props.onAccessibilityEscape(),
  );

const running = () => ({
  watches: ['fix', 'heading', 'bluetooth'].filter((event) => phone.events.listenerCount(event)),
  scanning: phone.scanning,
});
const NOTHING = { watches: [], scanning: false };

test('known fault: where a lock pauses guidance, it says so and gives a fresh position', async () => {
  phone.refusesBackground = true;
  await launchNear(1, 130);
  await startGuidance();
  await walk(90, 10);
  await app.hearBeacon(6, 20);
  await app.leaveApp();
  phone.announced = [];
  phone.pulses = [];
  await walk(90, 50);
  expect([running(), phone.announced, phone.pulses]).toEqual([NOTHING, [], []]);

  await app.returnToApp();
  expect(await heard()).toMatch(/^Guidance was paused\.[^]* 230 feet away/);
  expect(running()).toEqual({ watches: ['fix', 'heading', 'bluetooth'], scanning: true });
});

test('known fault: every guidance control and action answers, in both phases and with no position', async () => {
  await launchNear(1, 80);
  await startGuidance();
  await pass(40);
  const panel = /^(Clue|Distance to the stop)$/;
  const moves = {
    ...Object.fromEntries(
      ['Previous clue', 'Repeat', 'Next clue', 'Where is the stop?'].map((name) => [name, () => press(name)]),
    ),
    increment: () => app.perform(panel, 'increment'),
    decrement: () => app.perform(panel, 'decrement'),
  };
  const unanswered = [];
  for (const meters of [0, 10, 40]) {
    await walk(90, meters);
    for (const [name, move] of Object.entries(moves)) {
      await (meters ? stand(30) : pass(30));
      phone.announced = [];
      await move();
      await pass(1);
      if (!phone.announced.length) unanswered.push(`${name} after ${meters} m`);
    }
  }
  expect(unanswered).toEqual([]);
});

test('a swipe up or down on the clue steps through the list, and focus stays put', async () => {
  await reachClues();
  phone.focus = null;
  expect(app.control('Clue').props.accessibilityRole).toBe('adjustable');
  await app.perform('Clue', 'increment');
  expect(lines(/^Clue:/)[0]).toContain('Clue 2 of 3');
  await heard(1);
  await app.perform('Clue', 'decrement');
  expect(await heard()).toMatch(/^First clue\. Clue 1 of 3.*$/);
  expect(phone.focus).toBeNull();
});

test('with no screen reader, guidance uses the phone’s own voice, and never both', async () => {
  phone.screenReader = false;
  await launch();
  await app.openNearestStop();
  await press(/^Save route 70/);
  await press('Start guidance');
  expect([await heard(60), phone.ownVoice[0]]).toEqual(['', expect.stringMatching(/^The stop is 330 feet/)]);

  phone.ownVoice = [];
  phone.events.emit('screenReaderChanged', true);
  await press('Where is the stop?');
  expect([await heard(), phone.ownVoice]).toEqual([expect.stringContaining('330 feet'), []]);
});

test('the distance comes first, then the traffic caution, the hand and the next bus', async () => {
  await launch();
  await startGuidance();
  await walk(90, 35);
  expect(phone.heardOut.join('\n')).toMatch(
    /^The stop is \d+ feet away, 12 o'clock\.\nDirections are straight lines.*\nTraffic should be on your left[^]*Next bus: 7[01]/,
  );
});

test('on a short walk, the distance that is heard is the one at that moment', async () => {
  await launchNear(5, 15);
  await startGuidance();
  await walk(90, 14);
  expect(phone.heardOut.slice(0, 2)).toEqual([
    'The stop is 40 feet away, to the east.',
    'Directions may point across traffic.',
  ]);
});

test.each([
  [1, 'Next clue'],
  [5, 'Where is the stop?'],
])('at sample stop %i the main button, "%s", is two swipes from the heading', async (number, name) => {
  await reachClues(number);
  await app.connect('offline');
  expect(lines()[2]).toBe(name);
});

test('the screen shows the clue once, with a live distance', async () => {
  await reachClues();
  expect([lines(/iron fence/).length, ...lines(/^\d+ feet/)]).toEqual([
    1,
    '100 feet, to the east. Clues for walking east.',
  ]);
  await walk(90, 5);
  expect(lines(/^\d+ feet/)).toEqual(["90 feet, 12 o'clock. Clues for walking east."]);
});

test.each([[['Stop guidance']], [["I'm at the stop", 'Back to stop details']]])(
  '%j stops every watch, scan, pulse and timer',
  async (names) => {
    await launch();
    await app.openNearestStop();
    await pass(30);
    const [timersBefore, runningBefore] = [jest.getTimerCount(), running()];
    await press('Start guidance');
    await app.hearBeacon(2, 5);
    expect([running().scanning, phone.keptAwake, phone.players]).toEqual([true, 1, 1]);

    for (const name of names) {
      await press(name);
      phone.pulses = [];
      await pass(30);
      expect([phone.scanning, phone.pulses]).toEqual([false, []]);
    }
    expect([running(), phone.players, phone.keptAwake, jest.getTimerCount()]).toEqual([
      runningBefore,
      0,
      0,
      timersBefore,
    ]);
    expect([
      phone.heardOut.join().includes('Guidance has ended.'),
      page().includes('Start guidance'),
    ]).toEqual([true, true]);
    await launch();
    expect(page()).not.toContain('Resume guidance');
  },
);

test('Back and the escape gesture ask first, and keep the walk until the rider agrees', async () => {
  await reachClues();
  await goBack();
  await press('Keep guiding');
  expect([running().scanning, app.stored('walk').stopId]).toEqual([true, 'sample-1']);
  await goBack();
  await press('Stop guidance');
  expect([await heard(5), app.stored('walk')]).toEqual(['Guidance has ended.', null]);
  expect(page()).toContain('Start guidance');
});

test('after "I’m at the stop", Arrivals lists that stop first', async () => {
  await launch();
  await press(/Saint Elmo Road.* 70 to Lighthouse/);
  await press('Start guidance');
  await press("I'm at the stop");
  await press('Arrivals');
  expect(page()).toMatch(
    /^Arrivals\nSaved routes only\nAt this stop\nRoute 70 .* At Harbor Street at Saint Elmo/,
  );
  expect(app.requestsLike(/^GET \/predictions/)).toHaveLength(1);
});

test('after the app is killed, guidance resumes at the same clue, even with no signal', async () => {
  await reachClues();
  await press('Next clue');
  await app.connect('offline');
  await launch();
  await press('Resume guidance');
  expect(await heard()).toMatch(/Resuming guidance[^]*Clue 2 of 3/);
  await press('Stop guidance');
  expect(page()).toContain('Start guidance');
});

test('a rider who was only reading ahead resumes in the approach', async () => {
  await launch();
  await startGuidance();
  await stand(3);
  await press('Next clue');
  await heard();
  await launch();
  await press('Resume guidance');
  expect(await heard()).not.toContain('Clue 1');
});

test('the offer to resume can be declined, and lapses', async () => {
  await reachClues();
  const stored = new Map(phone.storage);
  await launch();
  await press("Don't resume");
  await launch();
  expect(page()).not.toContain('Resume guidance');

  phone.storage = stored;
  jest.setSystemTime(Date.now() + 3 * 3_600_000);
  await launch();
  expect(page()).not.toContain('Resume guidance');
});

test('a late answer withdraws a retired clue, which is never read again', async () => {
  await launchNear(6, 10);
  const [clue] = await app.request('GET', '/stops/sample-6/clues', await app.moderator());
  await app.judge(clue, 'retire');
  network.slow = /sample-6$/;
  await startGuidance();
  await heard(60);
  await press('Repeat');
  expect(await heard(1)).toContain(clue.text);

  await app.releaseAnswers();
  const said = await heard();
  expect(said).toContain('That clue has been withdrawn.');
  expect(said).not.toContain(clue.text);
  expect(page()).not.toContain(clue.text);
  await app.connect('offline');
  await launch();
  expect(lines(/^Harbor Street opposite Mount Gull/)[0]).toContain('no clues');
});

test('a closure is read first and asked about, and one that arrives late interrupts guidance', async () => {
  network.slow = /alerts/;
  await launchNear(7);
  await startGuidance();
  await heard();
  await app.releaseAnswers();
  expect(phone.announced).toEqual(['This stop is closed.']);
  expect(await heard()).toContain('sidewalk repairs');
  expect(lines()[1]).toMatch(/^Clue: This stop is closed/);
  await press('More about this walk');
  expect(page()).toContain('sidewalk repairs');
  await press('Close');

  await press('Stop guidance');
  await app.connect('offline');
  await launch();
  await app.openNearestStop();
  expect(page()).toMatch(/^.*\nBack\nOffline\.\nThis stop is closed/);
  await heard();
  await press('Start guidance');
  await press('Guide me there anyway');
  expect(await heard()).toMatch(/^The stop is/);
});

test('at a closed stop the rider is told so again, and never to wait there', async () => {
  await launchNear(7);
  await startGuidance();
  await press('Guide me there anyway');
  await heard();
  await press("I'm at the stop");
  expect(await heard()).toMatch(/^This stop is closed\.\s+Guidance has ended\./);
  expect(page()).toMatch(/^At the stop\nThis stop is closed\./);
  expect(page()).not.toContain('Wait beside');
  await press('Arrivals');
  expect(page()).toContain('At this stop\nThis stop is closed.');
});

test('a closure that could not be fetched at the start is spoken later in the walk', async () => {
  network.edits['GET /alerts'] = () => ({
    status: 503,
    data: { code: 'alerts_unavailable', message: 'Down.' },
  });
  await launchNear(7);
  await startGuidance();
  expect((await heard()).match(/.*clos.*/gi)?.at(-1)).toBe('Closures could not be checked.');
  network.edits = {};
  await pass(125);
  expect(await heard()).toContain('This stop is closed.');
});

test('the practice walk has speech, pulses and the tone, with no location, radio or network', async () => {
  Object.assign(phone, { location: 'denied', bluetooth: 'off', connection: 'offline' });
  await launch();
  await app.openTab('Settings');
  await press('Practice walk');
  await pass(250);
  expect(phone.announced.join('\n')).toMatch(
    /o'clock[^]*Traffic should[^]*practice fence[^]*You have arrived[^]*passed the sign[^]*Practice Square, arriving/,
  );
  expect([phone.tones, running()]).toEqual([1, NOTHING]);
  expect(new Set(phone.pulses.map(({ style }) => style))).toEqual(new Set(['light', 'medium', 'heavy']));
  await press("I'm at the stop");
  await press('Leave practice');
  expect(app.heading()).toBe('Settings');
});

test('Guidance does not render while nothing shown changes', async () => {
  await reachClues();
  await app.hearBeacon(2, 10);
  // An answer would redraw the screens beneath.
  network.slow = /./;
  app.renders.count = 0;
  await app.hearBeacon(2, 60);
  expect(app.renders.count).toBe(0);
  await press('Next clue');
  expect(app.renders.count).toBeGreaterThan(0);
});

test('a calibrated compass gives a standing rider a clock hour, and any other a compass word', async () => {
  await launch();
  await startGuidance();
  await app.proveCompass();
  const directionWith = async (trueHeading, accuracy) => {
    phone.events.emit('heading', { trueHeading, accuracy });
    await stand(5);
    return lines(/^Distance to the stop/)[0].split(', ')[1];
  };
  expect(await directionWith(-2, 3)).toBe("3 o'clock");
  expect(await directionWith(-2, 1)).toBe('to the east');
  expect(await directionWith(180, 3)).toBe("9 o'clock");
  expect(await directionWith(-1, 3)).toBe('to the east');
});
