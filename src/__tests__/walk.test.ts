import { moveBy } from '@/core/utils/geometry';

import * as app from './support';

const { heard, launchNear, network, page, phone, press, stand, startGuidance, walk } = app;

app.withBackend();

/** Buses at the first sample stop, due at fixed times, from a feed that is `feedAgeS` behind. */
function predict(waitsS, feedAgeS = 0) {
  const startMs = Date.now();
  // The backend's real clock must not correct the test's.
  for (const line of ['GET /alerts', 'GET /stops/sample-1'])
    network.edits[line] = (data) => ({ data, headers: {} });
  network.edits['GET /stops/sample-1/predictions'] = ([bus]) => ({
    headers: {},
    data: Object.entries(waitsS).map(([routeId, seconds]) => ({
      ...bus,
      routeId,
      destination: '',
      arrivalTime: new Date(startMs + seconds * 1000).toISOString(),
      fetchedAt: new Date(Date.now() - feedAgeS * 1000).toISOString(),
    })),
  });
}

const busesHeard = () => phone.heardOut.filter((text) => /^(Next bus|Route)/.test(text));

test('a whole walk runs with no screen mounted', async () => {
  jest.resetModules();
  const { startWalk, endWalk } = jest.requireActual('../walk');
  const stopSpeech = jest.requireActual('../startup').startSpeech();
  const stop = await app.request('GET', '/stops/sample-1?include=clues');
  await app.happen(() => startWalk(stop));
  await walk(90, 99);
  await app.hearBeacon(0.5, 10);
  await app.happen(endWalk);
  await app.pass(5);
  stopSpeech();
  expect(phone.heardOut.join('\n')).toMatch(
    /^The stop is[^]*iron fence[^]*to brick[^]*past a bench[^]*should be close[^]*You have arrived[^]*Guidance has ended\.$/,
  );
  expect([phone.tones, phone.scanning, phone.keptAwake, phone.events.listenerCount('fix')]).toEqual([
    1,
    false,
    0,
    0,
  ]);
});

test('a waiting rider hears of their saved route, and not of an earlier bus', async () => {
  app.store('savedRoutes', [app.savedRoute(71, { directionId: 1, stopId: 'sample-1' })]);
  predict({ 70: 100, 71: 220 });
  await launchNear(1, 3);
  await startGuidance();
  await stand(180);
  expect(busesHeard()).toEqual([
    'Next bus: 71 inbound, 3 minutes.',
    'Route 71 inbound, 2 minutes.',
    'Route 71 inbound, arriving.',
  ]);
});

test('"At the stop" shows and announces the next bus, and ends when the rider rides away', async () => {
  predict({ 70: 130, 71: 900 });
  await launchNear(1, 3);
  await startGuidance();
  await press("I'm at the stop");
  await stand(90);
  expect(page()).toMatch(/Wait beside the sign[^]*Route 70 inbound, Arriving/);
  expect(busesHeard()).toEqual(['Route 70 inbound, 2 minutes.', 'Route 70 inbound, arriving.']);

  await app.pass(12, () => {
    phone.position = moveBy(phone.position, 90, 7);
    phone.events.emit('fix', app.reading({ heading: 90, speed: 7 }));
  });
  expect(await heard(6)).toContain('You seem to be riding away from the stop. Guidance has ended.');
  expect([app.heading(), phone.events.listenerCount('fix'), phone.keptAwake]).toEqual([
    'Guidance ended',
    0,
    0,
  ]);
});

test('no bus is announced from stale times', async () => {
  predict({ 70: 70 }, 180);
  await launchNear(1, 3);
  await startGuidance();
  await press("I'm at the stop");
  await stand(30);
  expect([busesHeard(), page().includes('Route 70 inbound, Arriving')]).toEqual([[], true]);
});

test('"At the stop" far from it says so, does not say to wait, and offers to carry on', async () => {
  await launchNear(1, 80);
  await startGuidance();
  await heard(20);
  await press("I'm at the stop");
  expect(await heard(10)).toMatch(/you may not be at the stop yet\.\s+The stop is 260 feet away/);
  expect(page()).not.toContain('Wait beside');
  await press('Resume guidance');
  expect(page()).toContain('Next clue');
});
