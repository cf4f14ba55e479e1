import * as app from './support';

const { launch, lines, network, openTab, page, phone, press, requestsLike, savedRoute } = app;

app.withBackend();

const inbound70 = (stopId) =>
  savedRoute(70, { directionId: 1, stopId, destination: 'Lighthouse Park', useCount: 9 });

test('Arrivals asks by the square, and lists a route and direction once, at the saved or nearest stop', async () => {
  phone.position = { lat: 42.40012, lon: -70.69987 };
  app.store('savedRoutes', [inbound70('sample-3')]);
  await launch();
  await openTab('Arrivals');
  expect(requestsLike(/^GET \/predictions/).map(({ params }) => params)).toEqual([{ lat: 42.4, lon: -70.7 }]);
  expect(lines(/^Route \d+ \w+bound/)).toHaveLength(6);
  expect(lines(/^Route 7\d inbound/)).toEqual([
    expect.stringMatching(/^Route 70.*At Harbor Street at Saint Elmo Road/),
    expect.stringMatching(/^Route 71.*At Harbor Street at Anchor Lane/),
  ]);
});

test('"Saved routes only" is remembered, and never hides the stop just reached', async () => {
  await app.launchNear(1);
  await openTab('Arrivals');
  await press('Saved routes only');
  await launch();
  await app.startGuidance();
  await press("I'm at the stop");
  await press('Arrivals');
  expect(page()).toContain('Saved routes only\nAt this stop\nRoute 70 inbound');
  expect(lines(/^Route/)).toHaveLength(2);
});

test('an empty answer from an old feed gives its age, and does not say that no buses are due', async () => {
  const headers = { 'last-modified': new Date(Date.now() - 9.5 * 60_000).toUTCString() };
  network.edits['GET /stops/sample-1/predictions'] = network.edits['GET /predictions'] = () => ({
    data: [],
    headers,
  });
  await launch();
  for (const open of [app.openNearestStop, () => openTab('Arrivals')]) {
    await open();
    expect(page()).toContain('These times are from 9 minutes ago and may be out of date.');
    expect(page()).not.toContain('No buses due');
  }
});

test('Home opens with three saved routes, each with its distance and next bus, and can show more', async () => {
  app.store('savedRoutes', [inbound70('sample-1'), ...[1, 2, 3].map((number) => savedRoute(number))]);
  await launch();
  expect(lines().slice(1, 3)).toEqual([
    'Saved routes',
    expect.stringMatching(
      /^Route 70 to Lighthouse Park, from .*, 330 feet\. Next bus, (\d+ minutes?|Arriving)$/,
    ),
  ]);
  expect(lines(/, from /)).toHaveLength(3);
  await press('Show more saved routes');
  expect(lines(/, from /)).toHaveLength(4);
  expect(app.screenFaults()).toEqual([]);
});

test('a saved route says when its next bus goes elsewhere, and when the time is old', async () => {
  const at = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
  const changes = { destination: 'Mount Gull', arrivalTime: at(4.5), fetchedAt: at(-3) };
  network.edits['GET /stops/sample-1/predictions'] = (buses) => ({
    data: buses.map((bus) => ({ ...bus, ...changes })),
  });
  app.store('savedRoutes', [inbound70('sample-1')]);
  await launch();
  expect(page()).toContain('Next bus, 4 minutes. It goes to Mount Gull. Times may be out of date.');
});

test("a stop's screen gives its distance, after any warning that it stands in the roadway", async () => {
  await launch();
  await app.openNearestStop();
  expect(lines()[2]).toMatch(/^330 feet away\. /);
  await app.launchNear(10, 5);
  await app.openNearestStop();
  expect(lines()[2]).toMatch(/^[^.]*between traffic lanes.* \d+ feet away\./);
});

test('an extra bus on a route that the stop does not list is shown, unless the stop is closed', async () => {
  const extra = {
    routeId: '741',
    addedRoute: { routeName: 'SL1', directionName: 'Inbound' },
    destination: '',
  };
  network.edits['GET /stops/sample-1/predictions'] = network.edits['GET /predictions'] = (buses) => ({
    data: [...buses, { ...buses.findLast(({ stopId }) => stopId === 'sample-1'), ...extra }],
  });
  await launch();
  for (const open of [app.openNearestStop, () => openTab('Arrivals')]) {
    await open();
    expect(lines(/SL1 inbound|Save route SL1/)).toEqual([
      expect.stringMatching(/^Route SL1 inbound, \d+ minutes/),
    ]);
  }

  const scopes = ['70', '71'].map((routeId) => ({ stopId: 'sample-1', routeId }));
  async function openWithAlert(effect) {
    network.edits['GET /alerts'] = () => ({ data: [{ id: '1', effect, text: '', periods: [{}], scopes }] });
    await launch();
    await openTab('Arrivals');
  }
  await openWithAlert('moved');
  expect(page()).toContain('A relocation affects this stop. Route SL1 inbound');
  await openWithAlert('closed');
  expect(lines(/^Route 70 inbound/)).toHaveLength(1);
  expect(page()).not.toContain('SL1');
});

test("a proxy's error page is not called no connection", async () => {
  await launch();
  await app.openNearestStop();
  network.edits['GET /stops/sample-1/predictions'] = () => ({ status: 502, data: 'Bad Gateway' });
  await app.pass(31);
  expect(page()).toContain('Arrival times unavailable. The last ones known are from');
});
