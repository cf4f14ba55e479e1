import VERSION_1 from './fixtures/version-1-store.json';
import VERSION_2 from './fixtures/version-2-store.json';
import * as app from './support';

const { heard, launch, lines, openTab, page, phone, press, savedRoute, store, stored } = app;

app.withBackend();

/** The fixtures are frozen: every later release must open them. */
function install(fixture) {
  for (const [key, value] of Object.entries(fixture)) phone.storage.set(key, JSON.stringify(value));
  jest.setSystemTime(VERSION_1['navigator/area'].data.filledAtMs + 5 * 60_000);
}

const routes = () => page().match(/Route \d+(?=, from)/g);

test.each([
  [1, VERSION_1],
  [2, VERSION_2],
])('a version %i store opens whole', async (_, fixture) => {
  install(fixture);
  phone.connection = 'offline';
  await launch();
  expect(page()).toMatch(/Elm Street at Oak Street, 25 meters\. 70 to Old Town, 2 clues/);
  expect(lines(/Route \d/)).toEqual([
    expect.stringContaining('Route 70 to Old Town, from Elm Street at Oak Street'),
  ]);
  await press('Resume guidance');
  expect(page()).toMatch(/Clue 2 of 2.* The picket fence ends/);
  await press('Stop guidance');
  expect(page()).toMatch(
    /A relocation affects this stop\. Board past the gate\.[^]*Route 70 inbound, 7 minutes/,
  );
  await press('Add or check clues');
  expect(page()).toMatch(
    /begins on your right\. Approved\. You wrote this\.[^]*wooden pole\. Waiting to send/,
  );
  await openTab('Account');
  expect(page()).toContain('Robin, robin@example.org. Role: volunteer');
  expect(await heard()).not.toContain('damaged');
});

test('the latest fixture has every kind of entry that the app stores', async () => {
  await app.launchNear(7);
  await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
  await app.openVolunteerStop();
  await openTab('Settings');
  await press('Meters');
  await openTab('Home');
  await app.openNearestStop();
  await app.reportProblem('The sign is bent.');
  await press('Start guidance');
  await press('Guide me there anyway');
  const kinds = (keys) => new Set(keys.map((key) => key.split('/')[1]));
  expect(kinds([...phone.storage.keys()])).toEqual(kinds(Object.keys(VERSION_2)));
});

test('known fault: a cached, saved stop that was removed warns first and shows no arrivals', async () => {
  install(VERSION_1);
  for (const name of ['session', 'outbox', 'walk']) phone.storage.delete(`navigator/${name}`);
  await launch();
  await app.connect('offline');
  await launch();
  expect(lines(/Elm Street/)).toEqual([
    'Stop removed. Route 70 to Old Town, from Elm Street at Oak Street, 25 meters',
  ]);
  await press(/^Stop removed/);
  expect(page()).toMatch(/^Elm Street at Oak Street\nBack\nOffline\.\nThis stop has been removed\..*\nHome/);
});

test("damage costs only what was damaged, and the rider's own data is set aside, not dropped", async () => {
  await launch();
  await app.kill();
  store('savedRoutes', [savedRoute(1), { id: 7 }, savedRoute(3)]);
  store('settings', { verbosity: 'full', haptics: 'maybe', units: 'm', beaconAlerts: true });
  phone.storage.set('navigator/stops/sample-1', '{"version":1,"da');
  phone.storage.set('navigator/predictions', 'not json');
  phone.storage.set('navigator/outbox', '[{"half');
  phone.connection = 'offline';
  await launch();
  expect(routes()).toEqual(['Route 1', 'Route 3']);
  expect(page()).toMatch(/Nearest stops\nHarbor Street at Anchor Lane, \d+ meters\. 70 to Tidewater/);
  expect((await heard(60)).match(/Your .* were damaged/g)).toHaveLength(3);
  expect([...phone.storage.values()]).toContain('[{"half');
  await launch();
  expect(await heard()).toBe('');
});

test.each([{ routes: 'none' }, { clues: [{}] }, { lat: null }, { outdoor: false }])(
  'a cached stop with %j is not offered, and the next ten are',
  async (change) => {
    await launch();
    const [first, ...others] = lines(/clues?$/);
    await app.connect('offline');
    store('stops/sample-1', { ...stored('stops/sample-1'), ...change });
    await launch();
    expect(lines(/clues?$/)).toEqual([...others, expect.any(String)]);

    await app.connect('online');
    expect(lines(/clues?$/)[0]).toBe(first);
  },
);

test('only the stops that changed are stored again', async () => {
  await launch();
  store('stops/sample-2', { ...stored('stops/sample-2'), name: 'An old name' });
  phone.written = [];
  await launch();
  await app.openNearestStop();
  expect(phone.written.filter((key) => key.includes('stops/'))).toEqual(['navigator/stops/sample-2']);
});

test('stops that did not fit in full storage are stored once there is room', async () => {
  phone.storageFault = 'full';
  await launch();
  const stopRows = () => lines(/clues?$/).map((line) => line.replace('This stop is closed. ', ''));
  const rows = stopRows();
  phone.storageFault = null;
  await app.openNearestStop();
  await app.connect('offline');
  await launch();
  expect([rows.length, stopRows()]).toEqual([10, rows]);
});

test('no screen opens until all of storage is read, so none can write over it', async () => {
  install(VERSION_1);
  phone.connection = 'offline';
  let finishReading;
  phone.slowReads['navigator/outbox'] = new Promise((resolve) => (finishReading = resolve));
  await launch();
  expect(page()).toBe('');
  await app.happen(finishReading);
  await openTab('Account');
  expect(page()).toMatch(/Robin[^]*wooden pole/);
});

test('storage that cannot be read is reported, and never written over', async () => {
  store('savedRoutes', [savedRoute(1)]);
  phone.storageFault = 'unreadable';
  await launch();
  phone.storageFault = null;
  await app.openNearestStop();
  await press(/^Save route 70/);
  expect(await heard(120)).toContain('Your saved routes could not be read');
  await launch();
  expect(routes()).toEqual(['Route 1']);
});

test('with storage full, a failed save is reported and guidance still works', async () => {
  phone.storageFault = 'full';
  await launch();
  await app.openNearestStop();
  await press(/^Save route 70/);
  const said = await heard();
  expect(said.match(/Stops could not be stored/g)).toHaveLength(1);
  expect(said).toContain('Your saved routes could not be stored');
  expect(said).not.toContain('Saved route 70');
  await press('Start guidance');
  await app.walk(90, 70);
  expect(await heard()).toContain('An iron fence');
});

test("the cache stays inside Android's limits, and keeps the stops that come first", async () => {
  await launch();
  const { CACHE_BUDGET_BYTES, readStopFiles, writeStopFiles } = jest.requireActual(
    '@/services/storage/stop-files',
  );
  const stop = stored('stops/sample-1');
  const withClues = (id, count) => ({
    ...stop,
    id,
    clues: Array(count).fill({ ...stop.clues[0], text: 'é'.repeat(200) }),
  });
  await writeStopFiles([
    withClues('huge', 4000),
    ...Array.from({ length: 400 }, (_, i) => withClues(`s${i}`, 20)),
  ]);
  const ids = (await readStopFiles()).map(({ id }) => id);
  expect(ids).toEqual(ids.map((_, index) => `s${index}`));
  const bytes = Buffer.byteLength([...phone.storage.values()].join(''));
  expect(bytes / CACHE_BUDGET_BYTES).toBeCloseTo(1, 1);
  expect(bytes).toBeLessThan(4_000_000);
});
