import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { stopWithCluesSchema } from '../../src/core/models/stop';
import { areaSchema } from '../../src/core/models/stop-columns';
import { metersBetween } from '../../src/core/utils/geometry';
import { SAMPLE_START } from '../sample/facts';
import { indexByPlace } from '../stops/nearby-grid';
import { assertRefused, client, feedFolder, startService, STOP } from './support/service';

const NEARBY = `GET /stops/nearby?lat=${SAMPLE_START.lat}&lon=${SAMPLE_START.lon}`;
const ids = (answer) => answer.body.map((stop) => stop.id);

test('health is 503 until stops are loaded, and ping answers regardless', async (t) => {
  const { anyone, importFrom } = await startService(t, { source: null });
  assertRefused(await anyone('GET /health'), 503, 'stops_loading');
  assertRefused(await anyone(NEARBY), 503, 'stops_loading');
  const ping = await anyone('HEAD /ping');
  assert.equal(ping.status, 204);
  assert.ok(Date.parse(ping.headers.get('date')) > 0);

  await importFrom(await feedFolder());
  const { lastImport, ...health } = (await anyone('GET /health')).body;
  assert.deepEqual([health, lastImport.outcome], [{ status: 'ok', stops: 14, sample: false }, 'imported']);
});

test('nearby lists the nearest first, within the radius and limit', async (t) => {
  const { anyone } = await startService(t);
  assert.deepEqual(ids(await anyone(`${NEARBY}&limit=3`)), ['sample-1', 'sample-2', 'sample-3']);
  assert.deepEqual(ids(await anyone(`${NEARBY}&radiusM=110`)), ['sample-1']);
  assert.equal((await anyone(NEARBY)).body.length, 10);
  assert.equal((await anyone(`${NEARBY}&include=clues`)).body.length, 14);
  assert.deepEqual((await anyone('GET /stops/nearby?lat=90&lon=180&radiusM=5000')).body, []);
});

test('saved stops join the answer wherever they are, once, and unknown ones are left out', async (t) => {
  const { anyone } = await startService(t);
  assert.deepEqual(ids(await anyone(`${NEARBY}&limit=1&alsoIds=sample-12,gone,sample-1`)), [
    'sample-1',
    'sample-12',
  ]);
  assert.deepEqual(ids(await anyone(`${NEARBY}&limit=1&alsoIds=`)), ['sample-1']);
});

test('a stop has its side of the street, what can be boarded, and its look-alike neighbor', async (t) => {
  const { anyone } = await startService(t);
  const stop = stopWithCluesSchema.parse((await anyone(`GET /stops/${STOP.id}?include=clues`)).body);
  assert.equal(stop.streetSide, 'south side of Harbor Street, buses head east');
  assert.deepEqual(
    stop.routes.map((route) => route.destination),
    ['Lighthouse Park', 'Compass Hill'],
  );
  assert.deepEqual(stop.neighbor, {
    stopId: 'sample-2',
    spokenName: stop.spokenName,
    distanceM: 27,
    bearingDeg: 54,
  });

  const terminus = (await anyone('GET /stops/sample-11')).body;
  assert.deepEqual(
    terminus.routes.map((route) => route.directionName),
    ['Inbound', 'Inbound'],
  );
  assert.equal(terminus.neighbor, null);
  assertRefused(await anyone('GET /stops/nowhere'), 404, 'stop_not_found');
});

test('search finds a dictated intersection and a route in riding order', async (t) => {
  const { anyone } = await startService(t);
  assert.deepEqual(ids(await anyone('GET /stops/search?q=anchor lane and harbor')), ['sample-1', 'sample-2']);
  const route = ids(await anyone('GET /stops/search?q=Route 59'));
  assert.deepEqual(
    route,
    [14, 10, 8, 13, 7, 9].map((number) => `sample-${number}`),
  );
});

test('the cache fill is compressed, and is a 304 until a clue changes', async (t) => {
  const { url, anyone, addApproved } = await startService(t);
  for (let count = 0; count < 25; count++) await addApproved({ text: 'A long fence. '.repeat(14) });
  const fill = `${NEARBY}&radiusM=2350&limit=1000&include=clues`;
  const { headers } = await anyone(fill);
  assert.match(headers.get('content-encoding'), /gzip|br/);

  const again = client(url, undefined, { 'if-none-match': headers.get('etag') });
  assert.equal((await again(fill)).status, 304);
  await addApproved();
  assert.equal((await again(fill)).body[0].clues.length, 26);
});

test('many areas at once are each compressed whole, so none holds a compressor while it is sent', async (t) => {
  const { anyone, addApproved } = await startService(t);
  for (let count = 0; count < 25; count++) await addApproved({ text: 'A long fence. '.repeat(14) });
  const asking = Array.from({ length: 30 }, () => anyone(`${NEARBY}&radiusM=5000&include=clues`));
  for (const { headers, body } of await Promise.all(asking)) {
    assert.ok(headers.has('content-encoding') && headers.has('content-length'));
    assert.equal(body[0].clues.length, 25);
  }
});

test('the columns layout holds just what the plain list does', async (t) => {
  const { anyone, addApproved, add } = await startService(t);
  await addApproved();
  await addApproved({ stopId: 'sample-2', text: 'Across the street.' });
  await addApproved({ text: 'A second one here.' });
  await add({ text: 'Not yet approved.' });
  for (const query of ['', '&radiusM=1', '&limit=2&alsoIds=sample-14']) {
    const { body } = await anyone(`${NEARBY}${query}&layout=columns`);
    assert.deepEqual(Object.keys(body), ['stops', 'clues']);
    assert.deepEqual(areaSchema.parse(body), (await anyone(`${NEARBY}${query}&include=clues`)).body);
  }
});

test('a bad parameter gets a 400 that names it', async (t) => {
  const { anyone } = await startService(t);
  const cases = {
    'nearby?lon=1': 'The lat field must be given, as a number.',
    'nearby?lat=&lon=1': 'The lat field must be given, as a number.',
    'nearby?lat=1&lon=181': 'The lon field must be at most 180.',
    'nearby?lat=1&lon=1&radiusM=5001': 'The radiusM field must be at most 5000.',
    'nearby?lat=1&lon=1&limit=1.5': 'The limit field must be given, as a whole number.',
    'nearby?lat=1&lon=1&include=users': 'The include field must be clues.',
    [`nearby?lat=1&lon=1&alsoIds=${'a,'.repeat(201)}`]: 'The alsoIds field must have at most 200 entries.',
    'search?q=elm&lat=42': 'The lat and lon fields must be given together.',
    'search?q=%20': 'The q field must not be empty.',
    [`search?q=${'a'.repeat(101)}`]: 'The q field must have at most 100 characters.',
  };
  for (const [path, message] of Object.entries(cases)) {
    const { status, body } = await anyone(`GET /stops/${path}`);
    assert.deepEqual([status, body], [400, { code: 'bad_request', message }]);
  }
});

test('the grid finds just what measuring every point finds', () => {
  const degrees = (middle) => fc.integer({ min: -30_000, max: 30_000 }).map((step) => middle + step / 1e6);
  const point = fc.record({ lat: degrees(42.36), lon: degrees(-71.06) });
  const [radius, limit] = [fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 40 })];
  fc.assert(
    fc.property(
      fc.array(point, { maxLength: 200, size: 'max' }),
      point,
      radius,
      limit,
      (points, origin, radiusM, most) => {
        const distances = (list) => list.map((place) => metersBetween(origin, place));
        const expected = distances(points)
          .filter((meters) => meters <= radiusM)
          .sort((a, b) => a - b);
        assert.deepEqual(distances(indexByPlace(points)(origin, radiusM, most)), expected.slice(0, most));
      },
    ),
    { seed: 1 },
  );
});
