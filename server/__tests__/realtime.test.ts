import assert from 'node:assert/strict';
import { test } from 'node:test';

import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { inFullWords } from '../adapters/mbta/alert-text';
import { bytesAt, planFeeds } from '../adapters/mbta/live-feeds';
import { encodeFeed } from '../sample/realtime';
import { eventually, feedServer } from './support/loopback';
import { assertRefused, feedFolder, startService, STOP } from './support/service';

const NOW = 1_750_000_000;
const PREDICTIONS = `GET /stops/${STOP.id}/predictions`;
const { ADDED, CANCELED, DUPLICATED, REPLACEMENT } = realtime.TripDescriptor.ScheduleRelationship;
const [DELETED, NEW] = [7, 8];
const { SKIPPED, NO_DATA } = realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { NO_SERVICE, STOP_MOVED, DETOUR, SIGNIFICANT_DELAYS } = realtime.Alert.Effect;

const at = (seconds, uncertainty = undefined) => ({ time: NOW + seconds, uncertainty });
const due = (seconds, uncertainty = undefined) => ({
  arrival: at(seconds, uncertainty),
  departure: at(seconds, uncertainty),
});
const bus = (stopTime, trip = {}) => ({
  id: 'trip',
  tripUpdate: {
    trip: { routeId: '70', directionId: 1, ...trip },
    stopTimeUpdate: [{ stopId: STOP.id, ...stopTime }],
  },
});
const startWith = (t, entities, source = undefined) => {
  const bytes = async () => encodeFeed(NOW, entities);
  return startService(t, { source, feeds: planFeeds(bytes, bytes), now: () => NOW * 1000 });
};
const summary = ({ body }) =>
  body.map(
    (each) =>
      `${each.routeId} in ${Date.parse(each.arrivalTime) / 1000 - NOW}${each.isRealtime ? '' : ' by schedule'}${each.isDelayed ? ' delayed' : ''}`,
  );

test('only buses that can be boarded are predicted, soonest first', async (t) => {
  const { anyone } = await startWith(t, [
    bus(due(500, 301)),
    bus(due(400, 300)),
    bus(due(300, 120)),
    bus({ departure: at(200) }),
    bus({ arrival: at(-20), departure: at(15) }),
    bus(due(600), { routeId: '59', scheduleRelationship: ADDED }),
    bus(due(700), { directionId: undefined, routeId: '71' }),
    // None of the rest is shown.
    bus({ arrival: at(1) }),
    bus({}),
    bus(due(-1)),
    bus(due(2, 302)),
    bus({ ...due(3), scheduleRelationship: SKIPPED }),
    bus({ ...due(4), scheduleRelationship: NO_DATA }),
    bus(due(5), { scheduleRelationship: CANCELED }),
    bus(due(6), { directionId: 0 }),
    bus(due(7), { routeId: 'Shuttle-Generic', scheduleRelationship: ADDED }),
    bus(due(9e15)),
  ]);
  assert.deepEqual(summary(await anyone(PREDICTIONS)), [
    '70 in 15',
    '70 in 200',
    '70 in 300',
    '70 in 400 by schedule',
    '70 in 500 delayed',
    '59 in 600',
    '71 in 700',
  ]);
});

test("a hidden route's bus is predicted under its public routes", async (t) => {
  const source = await feedFolder((tables) => {
    tables['routes.txt'].unshift({
      route_id: '7071',
      route_short_name: '70/71',
      route_type: 3,
      listed_route: 1,
    });
    tables['trips.txt'][1].route_id = '7071';
    tables['multi_route_trips.txt'] = ['70', '71'].map((id) => ({
      added_route_id: id,
      trip_id: 'sample-70-1',
    }));
  });
  const { anyone } = await startWith(t, [bus(due(60), { routeId: '7071' })], source);
  assert.deepEqual(summary(await anyone(PREDICTIONS)).sort(), ['70 in 60', '71 in 60']);
});

test('one request serves several stops and ignores unknown ones', async (t) => {
  const { anyone } = await startWith(t, [bus(due(90)), bus({ ...due(30), stopId: 'sample-3' })]);
  const { body } = await anyone(`GET /predictions?stopIds=${STOP.id},nowhere,sample-3,sample-3`);
  assert.deepEqual(
    body.map((each) => each.stopId),
    ['sample-3', STOP.id],
  );
  assert.deepEqual((await anyone('GET /stops/sample-5/predictions')).body, []);
});

test('new, replacement and duplicated trips run, each once, and a deleted one does not', async (t) => {
  const copy = bus(due(300), { tripId: 'sample-70-1', scheduleRelationship: DUPLICATED });
  Object.assign(copy.tripUpdate, { tripProperties: { tripId: 'copy' } });
  const { anyone } = await startWith(t, [
    bus(due(100), { tripId: 'extra', routeId: '59', scheduleRelationship: NEW }),
    bus(due(100), { tripId: 'extra', routeId: '59', scheduleRelationship: ADDED }),
    bus(due(200), { tripId: 'sample-59-1', routeId: '59', scheduleRelationship: REPLACEMENT }),
    copy,
    bus(due(300), { tripId: 'copy', scheduleRelationship: ADDED }),
    bus(due(400), { tripId: 'sample-71-1', routeId: undefined, directionId: undefined }),
    bus(due(500), { tripId: 'sample-70-1', scheduleRelationship: DELETED }),
  ]);
  assert.deepEqual(summary(await anyone(PREDICTIONS)), ['59 in 100', '59 in 200', '70 in 300', '71 in 400']);
  const added = { routeName: '59', directionName: 'Inbound' };
  const names = (await anyone(PREDICTIONS)).body.map(({ addedRoute }) => addedRoute);
  assert.deepEqual(names, [added, added, undefined, undefined]);
});

test("a bus has its trip's destination, and none if the trip is unknown and the route has several", async (t) => {
  const source = await feedFolder((tables) => {
    for (const [name, changes] of Object.entries({
      'trips.txt': { trip_headsign: 'Mt Gull' },
      'stop_times.txt': {},
    })) {
      const rows = tables[name].filter((row) => row.trip_id === 'sample-70-1');
      tables[name].push(...rows.map((row) => ({ ...row, trip_id: 'short', ...changes })));
    }
  });
  const buses = [
    bus(due(1), { tripId: 'short' }),
    bus(due(2), { tripId: 'sample-70-1' }),
    bus(due(3), { tripId: 'short', scheduleRelationship: DUPLICATED }),
    bus(due(4), { tripId: 'short', scheduleRelationship: REPLACEMENT }),
    bus(due(5), { tripId: 'unknown' }),
    bus(due(6), { tripId: 'unknown', routeId: '71' }),
  ];
  const { body } = await (await startWith(t, buses, source)).anyone(PREDICTIONS);
  assert.deepEqual(
    body.map((each) => each.destination),
    ['Mount Gull', 'Lighthouse Park', 'Mount Gull', '', '', 'Compass Hill'],
  );
});

test('a grid square gets the next six buses of each route at the stops around it', async (t) => {
  const frequent = [1, 2, 3, 4, 5, 6, 7].map((seconds) => bus(due(seconds)));
  const { anyone } = await startWith(t, [...frequent, bus(due(3000), { routeId: '71' })]);
  const around = async (lat) => summary(await anyone(`GET /predictions?lat=${lat}&lon=-70.7`));
  assert.deepEqual(await around(42.4), [...[1, 2, 3, 4, 5, 6].map((s) => `70 in ${s}`), '71 in 3000']);
  assert.deepEqual(await around(42.41), []);
  for (const query of ['', '?lat=42.4', '?lat=91&lon=0'])
    assertRefused(await anyone(`GET /predictions${query}`), 400, 'bad_request');
});

test("an empty list carries the feed's age", async (t) => {
  const { body, headers } = await (await startWith(t, [])).anyone(PREDICTIONS);
  assert.deepEqual([body, Date.parse(headers.get('last-modified'))], [[], NOW * 1000]);
});

const here = { stopId: STOP.id };
const alert = (id, effect, informedEntity, activePeriod = []) => ({
  id,
  alert: {
    effect,
    informedEntity,
    activePeriod,
    headerText: {
      translation: [
        { text: 'Cerrada', language: 'es' },
        { text: id, language: 'en' },
      ],
    },
  },
});

test('an alert counts only while active, and only where one entity matches in every field', async (t) => {
  const { anyone } = await startWith(t, [
    alert('always', NO_SERVICE, [here]),
    alert('second period', STOP_MOVED, [{ ...here, routeType: 3 }], [{ end: NOW - 90 }, { start: NOW - 10 }]),
    alert('one route', DETOUR, [{ ...here, routeId: '71', directionId: 1 }]),
    alert('later', NO_SERVICE, [here], [{ start: NOW + 1 }]),
    alert('over', NO_SERVICE, [here], [{ start: NOW - 90, end: NOW }]),
    alert('whole route', DETOUR, [{ routeId: '70' }]),
    alert('split over entities', DETOUR, [
      { ...here, routeId: '59' },
      { stopId: 'sample-3', routeId: '70' },
    ]),
    alert('other direction', DETOUR, [{ ...here, routeId: '70', directionId: 0 }]),
    alert('trams', NO_SERVICE, [{ ...here, routeType: 0 }]),
    alert('one trip', NO_SERVICE, [{ ...here, trip: { tripId: 'a' } }]),
    alert('delay', SIGNIFICANT_DELAYS, [here]),
  ]);
  const { body } = await anyone(`GET /stops/${STOP.id}/alerts`);
  assert.deepEqual(
    body.map(({ text, effect, routeIds }) => [text, effect, routeIds]),
    [
      ['always', 'closed', []],
      ['second period', 'moved', []],
      ['one route', 'bypassed', ['71']],
    ],
  );
});

test('every current and coming bus alert is listed with its periods and scopes', async (t) => {
  const iso = (seconds) => new Date((NOW + seconds) * 1000).toISOString();
  const { anyone } = await startWith(t, [
    alert('later', NO_SERVICE, [here], [{ end: NOW }, { start: NOW + 60, end: NOW + 90 }]),
    alert('one way', DETOUR, [{ routeId: '70', directionId: 0 }, { routeId: 'Red' }]),
    alert('all buses', NO_SERVICE, [{ routeType: 3 }], [{ end: 2 ** 53 }]),
    alert('over', NO_SERVICE, [here], [{ end: NOW }]),
    alert('trains', NO_SERVICE, [{ routeId: 'Red' }, { routeType: 1 }]),
    alert('names nothing', NO_SERVICE, [{}]),
    alert('one trip', NO_SERVICE, [{ trip: { routeId: '70', startTime: '08:00:00' } }]),
  ]);
  assert.deepEqual(
    (await anyone('GET /alerts')).body.map(({ id, effect, periods, scopes }) => [
      id,
      effect,
      periods,
      scopes,
    ]),
    [
      ['later', 'closed', [{ start: iso(60), end: iso(90) }], [here]],
      ['one way', 'bypassed', [{}], [{ routeId: '70', directionId: 0 }]],
      ['all buses', 'closed', [{ end: '9999-01-01T00:00:00.000Z' }], [{}]],
    ],
  );
});

test('text with no language tag is preferred to another language', async (t) => {
  const closure = alert('id', NO_SERVICE, [here]);
  closure.alert.headerText.translation[1] = { text: 'Board at Elm St.', language: undefined };
  const { anyone } = await startWith(t, [closure]);
  assert.equal((await anyone('GET /alerts')).body[0].text, 'Board at Elm Street.');
});

test("an alert's text is in full words, and keeps its sentences", () => {
  for (const [text, words] of [
    [
      'Use St. James Ave. at N. Main St. Buses resume at 5 p.m.',
      'Use Saint James Avenue at North Main Street. Buses resume at 5 p.m.',
    ],
    [
      'Connect at W 7th St @E St & Opp 9 Mt Vernon Rd.',
      'Connect at West 7th Street at E Street and opposite 9 Mount Vernon Road.',
    ],
    ['Stops:\r\n\nElm St\r\nOak St opp Park Dr', 'Stops: Elm Street. Oak Street opposite Park Drive'],
  ])
    assert.equal(inFullWords(text), words);
});

const healthy = (response) => response.end(encodeFeed(NOW, [bus(due(3000))]));

async function startPolling(t, respond, plan, now = () => NOW * 1000) {
  const agency = await feedServer(t, respond);
  const { predictions, alerts } = planFeeds(bytesAt(agency.url), bytesAt(agency.url));
  const feeds = { predictions: { ...predictions, ...plan }, alerts: { ...alerts, ...plan } };
  return { agency, ...(await startService(t, { feeds, now })) };
}

test('a feed that hangs, fails, or sends garbage or only differences is a 503, and then recovers', async (t) => {
  const { agency, anyone } = await startPolling(t, healthy, { everyMs: 10, timeoutMs: 200 });
  const incrementality = realtime.FeedHeader.Incrementality.DIFFERENTIAL;
  const differential = { gtfsRealtimeVersion: '2.0', timestamp: NOW, incrementality };
  const faults = [
    () => {},
    (response) => response.write('\n'),
    (response) => response.writeHead(500).end(),
    (response) => response.destroy(),
    (response) => response.end('<html>Sign in to Wi-Fi</html>'),
    (response) => response.end(),
    (response) => response.end(encodeFeed(NOW, [bus(due(60))]).subarray(0, -5)),
    (response) => response.end(encodeFeed(NOW + 3600, [])),
    (response) => response.end(encodeFeed(NOW - 7200, [])),
    (response) => response.end(realtime.FeedMessage.encode({ header: differential }).finish()),
  ];
  for (const fault of faults) {
    agency.respond = fault;
    await eventually(async () => (await anyone(PREDICTIONS)).body.code === 'predictions_unavailable');
    await eventually(async () => (await anyone(`GET /stops/${STOP.id}/alerts`)).status === 503);
    assert.equal((await anyone(`GET /stops/${STOP.id}`)).status, 200);
    agency.respond = healthy;
    await eventually(async () => (await anyone(PREDICTIONS)).body.length === 1);
    await eventually(async () => (await anyone(`GET /stops/${STOP.id}/alerts`)).status === 200);
  }
});

test('a frozen feed keeps its own age until it is too old, and riders cause no polls', async (t) => {
  let elapsed = 0;
  const { agency, anyone } = await startPolling(
    t,
    healthy,
    { everyMs: 3_600_000 },
    () => (NOW + elapsed) * 1000,
  );
  await anyone(`GET /stops/${STOP.id}/alerts`);
  for (elapsed of [0, 180, 600])
    assert.equal(Date.parse((await anyone(PREDICTIONS)).body[0].fetchedAt), NOW * 1000);
  elapsed = 601;
  assertRefused(await anyone(PREDICTIONS), 503, 'predictions_unavailable');
  assert.equal(agency.requests, 2);
});
