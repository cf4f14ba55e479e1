import * as app from './support';

const { connect, heading, heard, launch, launchNear, lines, network, openTab, page, pass, phone, press } =
  app;

app.withBackend();

const CLOSED_ROW = /^This stop is closed\. Lantern Avenue at Harbor Street/;
const UNCHECKED = 'Closures could not be checked.';
const FEED_DOWN = { status: 503, data: { code: 'alerts_unavailable', message: 'Down.' } };

function addAlert(effect, scope, periods = [{}]) {
  const alert = { id: 'added', effect, text: 'Ask the driver.', periods, scopes: [scope] };
  network.edits['GET /alerts'] = (alerts) => ({ data: [...alerts, alert] });
}

test('a slow "no alerts" cannot erase a newer closure', async () => {
  Object.assign(network, { slow: /alerts/, edits: { 'GET /alerts': () => ({ data: [] }) } });
  await launchNear(7);
  expect(lines(CLOSED_ROW)).toEqual([]);
  Object.assign(network, { slow: null, edits: {} });
  await connect('offline');
  await connect('online');
  expect(lines(CLOSED_ROW)).toHaveLength(1);
  await app.releaseAnswers();
  expect([lines(CLOSED_ROW).length, app.stored('alerts').list.length]).toEqual([1, 1]);
});

test('known fault: every row for a closed stop leads with the closure, and gives no time', async () => {
  addAlert('closed', { stopId: 'sample-1' });
  app.store('savedRoutes', [app.savedRoute(70, { directionId: 1, stopId: 'sample-1' })]);
  await launch();
  expect(lines(/^This stop is closed\./)).toEqual([
    expect.stringMatching(/Route 70.*, 330 feet$/),
    expect.stringContaining('Harbor Street at Anchor Lane, 330 feet. 70 to Lighthouse Park'),
    expect.stringMatching(CLOSED_ROW),
  ]);
  await app.search('anchor');
  await press(/^This stop is closed\. Harbor Street at Anchor Lane/);
  expect(lines(/Route 70/)).toEqual(['This stop is closed. Route 70 inbound. To Lighthouse Park.']);
  await openTab('Saved');
  expect(lines(/^This stop is closed\. Route 70/)).toHaveLength(1);
  await openTab('Arrivals');
  expect(lines(/Route 70 inbound/)).toEqual([expect.stringContaining('At Harbor Street at Saint Elmo Road')]);
});

test('Arrivals leads with a move, and with a suspended route', async () => {
  addAlert('moved', { stopId: 'sample-1', routeId: '70' });
  await launch();
  await openTab('Arrivals');
  expect(lines(/affects/)).toEqual([
    expect.stringMatching(/^A relocation affects route 70 at this stop\. Route 70 inbound, (\d|Arriving)/),
  ]);
  addAlert('closed', { routeId: '70', directionId: 1 });
  await pass(60);
  expect(lines(/Route 70 inbound/)).toEqual([
    expect.stringMatching(/^No service on route 70\. Route 70 inbound\. To/),
  ]);
});

test.each(['online', 'offline'])(
  '%s, a closed stop offers the nearest open one for each route',
  async (connection) => {
    await launchNear(7);
    await connect(connection);
    await launch();
    await press(CLOSED_ROW);
    await press('Start guidance');
    expect(page()).toMatch(
      /Nearest open stops\nHarbor Street at Anchor Lane.*71 to Compass.*\nLantern Avenue at Kelp.*\nCancel/,
    );
    expect(app.screenFaults()).toEqual([]);
    await press(/^Lantern Avenue at Kelp/);
    await pass(1);
    expect([heading(), phone.focus]).toEqual(['Lantern Avenue at Kelp Court', heading()]);
  },
);

test('a route-wide detour is told at the stop, but neither marks rows nor asks before guidance', async () => {
  addAlert('bypassed', { routeId: '70' });
  await launch();
  expect(page()).not.toContain('detour');
  await app.openNearestStop();
  expect(page()).toContain('Start guidance\nRoute 70 detoured. Ask the driver.');
  expect(await heard(2)).toBe('Route 70 detoured. Details follow the Start guidance button.');
  await press('Start guidance');
  expect(page()).toContain('Stop guidance');
});

test('with no signal, a stored closure begins and ends on time', async () => {
  const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();
  addAlert('closed', { stopId: 'sample-1' }, [{ start: inSeconds(25), end: inSeconds(55) }]);
  await launch();
  await connect('offline');
  for (const rows of [0, 1, 0]) {
    expect(lines(/^This stop is closed\. Harbor Street/)).toHaveLength(rows);
    await pass(30);
  }
});

test.each(['offline', 'hanging', 'feedDown'])(
  'with no recent answer and %s, it says so aloud, once',
  async (fault) => {
    await launch();
    if (fault === 'feedDown') network.edits['GET /alerts'] = () => FEED_DOWN;
    else await connect(fault);
    await app.openNearestStop();
    expect(await heard(12)).toBe('');

    jest.setSystemTime(Date.now() + 300_000);
    expect(await heard(135)).toBe(UNCHECKED);
    await openTab('Arrivals');
    expect(page()).toContain(UNCHECKED);
    network.edits = {};
    await connect('offline');
    await connect('online');
    expect(page()).not.toContain(UNCHECKED);
  },
);

test('a closure stored by version 1 still warns with no signal, until the backend says otherwise', async () => {
  await launch();
  const data = [
    { id: 'old', stopId: 'sample-1', effect: 'closed', routeIds: ['71'], text: 'Ask the driver.' },
  ];
  phone.storage.set('navigator/alerts', JSON.stringify({ version: 1, data }));
  await connect('offline');
  await launch();
  await app.openNearestStop();
  expect(await heard(10)).toContain('This stop is closed for route 71. Ask the driver.');
  expect(page()).toContain(UNCHECKED);
  await connect('online');
  expect(page()).not.toMatch(/closed|Closures/);
});
