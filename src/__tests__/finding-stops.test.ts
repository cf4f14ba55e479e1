import * as app from './support';

const { connect, heading, launch, lines, network, page, pass, phone, press, requestsLike } = app;

app.withBackend();

const stopRows = () => lines(/clues?$/);

test.each([
  ['denied', 'Location is not allowed'],
  ['off', 'Location is switched off'],
  ['approximate', 'only your approximate location'],
])('with location %s, search works, guidance says why not, and Settings can fix it', async (access, why) => {
  phone.location = access;
  await launch();
  expect([page().includes(why), stopRows()]).toEqual([true, []]);
  await app.search('anchor and harbor');
  await press(/70 to Lighthouse/);
  await press('Start guidance');
  expect(page()).toMatch(new RegExp(`^Guidance can't start\n.*${why}`));
  await press('Open location settings');
  expect(phone.settingsOpened).toBe(1);

  await app.leaveApp();
  phone.location = 'granted';
  await app.returnToApp();
  await press('Close');
  await press('Start guidance');
  expect(page()).toContain('Next clue');
});

test('while the rider is being asked for location, Home does not say that it is refused', async () => {
  let allow;
  Object.assign(phone, { location: 'undetermined', prompt: new Promise((resolve) => (allow = resolve)) });
  await launch();
  expect(page()).toMatch(/Nearest stops\nFinding/);
  await app.happen(allow);
  expect([stopRows().length, phone.events.listenerCount('fix')]).toEqual([10, 1]);
});

test('the backend learns only a coarse position, and NetInfo probes nobody else', async () => {
  phone.position = { lat: 42.40123, lon: -70.70187 };
  await launch();
  await app.walk(90, 30);
  await app.openTab('Arrivals');
  expect(requestsLike(/nearby/).map(({ params }) => [params.lat, params.lon])).toEqual([[42.4, -70.7]]);
  expect(JSON.stringify([network.requests, [...phone.storage]])).not.toMatch(/42\.40123|70\.70187/);

  const { reachabilityUrl, reachabilityTest } = phone.netInfo;
  expect(reachabilityUrl).toBe(`${app.backend.url}/ping`);
  expect(await app.request('GET', '/ping')).toBe('');
  expect([await reachabilityTest({ status: 204 }), await reachabilityTest({ status: 200 })]).toEqual([
    true,
    false,
  ]);
});

test('the cache is filled again when the rider moves on or it ages', async () => {
  await launch();
  phone.position = app.sampleStop(12);
  await app.stand(1);
  expect([requestsLike(/nearby/).length, stopRows()[0]]).toEqual([
    2,
    expect.stringMatching(/Lighthouse Park, \d+ feet\. 70/),
  ]);
  await app.happen(() => jest.advanceTimersByTime(16 * 60_000));
  await app.stand(5);
  expect(requestsLike(/nearby/)).toHaveLength(3);
});

test.each([
  ['hanging', 'The server is taking too long to answer.'],
  ['signInPage', 'Your Wi-Fi may need you to sign in.'],
  ['offline', "Can't reach the server."],
])(
  'on a connection that is %s, Home, Search and Guidance work from the cache',
  async (connection, message) => {
    await launch();
    const rows = stopRows();
    await connect(connection);
    await launch();
    expect(stopRows()).toEqual(rows);

    await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
    expect(await app.heard()).toContain(message);
    await app.openTab('Home');
    await app.search('anchor');
    expect(page()).toContain(
      connection === 'hanging' ? 'Searching. 2 stops found so far.' : '2 stops found. With no connection',
    );
    await press(/70 to Lighthouse/);
    await press('Start guidance');
    await app.walk(90, 70);
    expect(await app.heard()).toContain('An iron fence');
  },
);

test('a slow answer to an earlier search does not replace a later one', async () => {
  await launch();
  network.slow = /search/;
  await app.search('anchor');
  network.slow = null;
  await app.search('west quay');
  await app.releaseAnswers();
  expect(stopRows()).toEqual([expect.stringContaining('West Quay')]);
  expect(await app.heard()).toMatch(/1 stop found\.$/);
});

test('arrivals refresh every 30 s, silently, and only while the screen is in front', async () => {
  const asked = () => requestsLike(/predictions/).length;
  await launch();
  await app.openNearestStop();
  await pass(29);
  Object.assign(phone, { announced: [], focus: null });
  expect(asked()).toBe(1);
  await pass(31);
  expect([asked(), phone.announced, phone.focus]).toEqual([3, [], null]);

  await app.leaveApp();
  await pass(90);
  expect(asked()).toBe(3);
  await app.returnToApp();
  expect(asked()).toBe(4);
  await app.openTab('Settings');
  await pass(90);
  expect(asked()).toBe(4);
});

test('a request that times out late does not mark newer arrivals as cached', async () => {
  await launch();
  await connect('hanging');
  await app.openNearestStop();
  await connect('offline');
  await connect('online');
  await pass(11);
  expect(page()).toMatch(/Next buses\nRoute 70 inbound, (\d+ minute|Arriving)/);
  expect(page()).not.toContain('Closures could not be checked');
});

test('Arrivals does not say that no buses are due at stops it has not heard about yet', async () => {
  phone.position = app.sampleStop(11);
  await launch();
  await app.openTab('Arrivals');
  network.slow = /predictions/;
  phone.position = app.sampleStop(14);
  await app.stand(1);
  expect(page()).toContain('Checking times');
});

test.each([-180, -4, 4, 180])('a clock that is %d minutes out never gives wrong minutes', async (minutes) => {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await launch();
  await app.openNearestStop();
  expect(page()).toMatch(/Next buses\nRoute 70 inbound, (1?\d minutes?|Arriving)\./);

  await connect('offline');
  await pass(180);
  await launch();
  await app.openNearestStop();
  expect(page()).toContain('Next buses\nArrival times unavailable.\nRoute 70 inbound, No times.');
});

test('stored times are dropped once the clock has been set back', async () => {
  await launch();
  await app.openNearestStop();
  await connect('offline');
  jest.setSystemTime(Date.now() - 3_600_000);
  await launch();
  await app.openNearestStop();
  expect(page()).toContain('Next buses\nArrival times unavailable.');
});

test('known fault: Back returns focus to the row that was opened', async () => {
  await launch();
  const seventh = stopRows()[6];
  await press(seventh);
  await pass(1);
  expect(phone.focus).toBe(heading());
  await press('Back');
  await pass(1);
  expect(phone.focus).toBe(seventh);
});

test('known fault: a stop is one swipe, so guidance starts within 8 swipes and 2 activations', async () => {
  await launch();
  const swipesToRow = lines().indexOf(stopRows()[0]);
  expect(lines().slice(swipesToRow, swipesToRow + 10)).toEqual(stopRows());
  await press(stopRows()[0]);
  expect(swipesToRow + lines().indexOf('Start guidance')).toBeLessThanOrEqual(8);
  await press('Start guidance');
  expect(page()).toContain('Next clue');
});

test('known fault: no two controls share a name, and each Save names its route', async () => {
  await launch();
  await app.openNearestStop();
  expect(lines(/^Save route/)).toEqual(['Save route 70 to Lighthouse Park', 'Save route 71 to Compass Hill']);
});

test('known fault: no distance or wait is spoken as a bare "m", "min" or "ft", in either unit', async () => {
  await launch();
  const pages = [];
  for (const units of ['Meters', 'Feet']) {
    for (const tab of ['Settings', units, 'Arrivals', 'Home']) {
      await app.openTab(tab);
      pages.push(page());
    }
  }
  expect(pages.join()).toMatch(/minutes[^]*100 meters[^]*330 feet/);
  expect(pages.flatMap(app.speechFaults)).toEqual([]);
});

test('the list keeps its order under a moving rider until they ask', async () => {
  await launch();
  await app.walk(270, 60);
  expect(stopRows()[0]).toContain('Anchor Lane');
  await press('You have moved. Update the list');
  expect(stopRows()[0]).toContain('Saint Elmo');
});

test('the escape gesture goes back, from a view that the platform cannot flatten away', async () => {
  await launch();
  await app.openNearestStop();
  let view = app.control('Back');
  while (!view.props.onAccessibilityEscape) view = view.parent;
  expect(view.props.collapsable).toBe(false);
  await app.happen(view.props.onAccessibilityEscape);
  expect(heading()).toBe('Find a bus stop');
});

test('a crash in one screen shows an accessible way back', async () => {
  await launch();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashing = jest
    .spyOn(jest.requireActual('@/core/wording/arrival-words'), 'routeTimes')
    .mockImplementation(() => {
      throw new Error('A made-up fault');
    });
  await app.openNearestStop().finally(() => [logged, crashing].forEach((spy) => spy.mockRestore()));
  expect([heading(), app.screenFaults()]).toEqual(['This screen stopped working', []]);
  await press('Back');
  expect(heading()).toBe('Find a bus stop');
});
