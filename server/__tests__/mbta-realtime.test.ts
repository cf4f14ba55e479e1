import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { ARRIVALS_RADIUS_M, nextBuses, soonestOfEachRoute } from '../../src/core/arrivals';
import { coarsePosition, stopsAround } from '../../src/core/search/nearest-stops';
import { addTo } from '../../src/core/utils/collections';
import { warningsAt } from '../../src/core/wording/alert-words';
import { routeTimes } from '../../src/core/wording/arrival-words';
import { t as translate } from '../../src/i18n';
import { readAlerts } from '../adapters/mbta/alerts';
import { planFeeds } from '../adapters/mbta/live-feeds';
import { readTripUpdates } from '../adapters/mbta/trip-updates';
import { loadNetwork } from '../db/stops';
import { busAlerts } from '../realtime/alerts';
import { predictionsAt } from '../realtime/predictions';
import { encodeFeed } from '../sample/realtime';
import { Catalog } from '../stops/catalog';
import { startService } from './support/service';
import { withSharedData } from './support/shared-data';

const [TRIPS_MS, ALERTS_MS] = [1668615190_000, 1721784520_000];
const HOUR_MS = 3_600_000;
const { NO_SERVICE, DETOUR } = realtime.Alert.Effect;

withSharedData(test, "the MBTA's realtime captures", (shared) => {
  test("the MBTA's realtime captures", async (t) => {
    const trips = readFileSync(shared('mbta/gtfs-rt/TripUpdates-2022-11-16.pb'));
    const alerts = readFileSync(shared('mbta/gtfs-rt/Alerts-2024-07-24.pb'));
    const feeds = planFeeds(
      async () => trips,
      async () => encodeFeed(TRIPS_MS / 1000, []),
    );
    const { anyone, store } = await startService(t, {
      source: shared('mbta/gtfs'),
      feeds,
      now: () => TRIPS_MS,
    });
    const catalog = new Catalog(await loadNetwork(store.db));
    const stops = catalog.findAll(catalog.network.stops.map(({ id }) => id));
    const captured = busAlerts(readAlerts(alerts), catalog, ALERTS_MS);
    const warnings = (id, list = captured, atMs = ALERTS_MS) =>
      warningsAt(translate, catalog.require(id), list, atMs);
    const madeUp = (effect, entity) =>
      busAlerts(
        readAlerts(encodeFeed(1, [{ id: 'a', alert: { effect, informedEntity: [entity] } }])),
        catalog,
        0,
      );

    const feed = readTripUpdates(trips);
    const onPhone = (stop) => ({
      predictions: soonestOfEachRoute(predictionsAt([stop], feed, catalog, TRIPS_MS)),
      asOfMs: TRIPS_MS,
    });

    await t.test("every stop's next three buses on each route are the feed's", () => {
      const inFeed = new Map();
      for (const { tripUpdate } of realtime.FeedMessage.decode(trips).toJSON().entity) {
        const { routeId, directionId, scheduleRelationship } = tripUpdate.trip;
        if (scheduleRelationship === 'CANCELED') continue;
        for (const { stopId, arrival, departure, scheduleRelationship } of tripUpdate.stopTimeUpdate ?? []) {
          if (!departure || scheduleRelationship === 'SKIPPED') continue;
          const atMs = [arrival?.time * 1000, departure.time * 1000].find((ms) => ms >= TRIPS_MS);
          for (const id of atMs ? catalog.publicRouteIds(routeId) : [])
            addTo(inFeed, `${stopId} ${id} ${directionId}`, atMs);
        }
      }
      let compared = 0;
      for (const stop of stops) {
        for (const route of stop.routes) {
          const key = `${stop.id} ${route.routeId} ${route.directionId}`;
          const shown = nextBuses(onPhone(stop), route, TRIPS_MS).map((bus) => Date.parse(bus.arrivalTime));
          assert.deepEqual(shown, (inFeed.get(key) ?? []).sort((a, b) => a - b).slice(0, 3), key);
          compared += shown.length;
        }
      }
      assert.ok(compared > 10_000, `only ${compared} buses were compared`);
    });

    await t.test("Nubian's one route 44 outbound, 2,859 seconds off, is not crowded out", () => {
      const nubian = catalog.require('64000');
      const route = nubian.routes.find(({ routeId, directionId }) => routeId === '44' && directionId === 0);
      assert.equal(routeTimes(translate, route, onPhone(nubian), 'fresh', TRIPS_MS).first, '47 minutes');
    });

    await t.test("a square's answer covers a rider in its far corner", async () => {
      const corner = { lat: 42.33249, lon: -71.08251 };
      const { lat, lon } = coarsePosition(corner);
      const { body } = await anyone(`GET /predictions?lat=${lat}&lon=${lon}`);
      const near = stopsAround(stops, corner, ARRIVALS_RADIUS_M);
      assert.ok(near.length > 10);
      for (const stop of near)
        assert.deepEqual(
          body.filter(({ stopId }) => stopId === stop.id),
          onPhone(stop).predictions,
        );
    });

    await t.test('known fault: trip 69364477 at stop 730 is to Waltham Center', () => {
      const stopTimeUpdate = [{ stopId: '730', departure: { time: 60 } }];
      const bytes = encodeFeed(1, [
        { id: 'a', tripUpdate: { trip: { tripId: '69364477' }, stopTimeUpdate } },
      ]);
      const [bus] = predictionsAt([catalog.require('730')], readTripUpdates(bytes), catalog, 0);
      assert.equal(bus.destination, 'Waltham Center');
    });

    await t.test('every bus alert is listed in full words, and only 13829 is called closed', () => {
      const count = (effect) => captured.filter((alert) => alert.effect === effect).length;
      // The twelfth detour is of route 117, which had ended by the time of these tables.
      assert.deepEqual(['closed', 'moved', 'bypassed'].map(count), [1, 4, 11]);
      for (const { text } of captured)
        assert.doesNotMatch(text, /[@&]|\b(St|Ave|Rd|Dr|Sq|Pkwy|[Oo]pp|[NSW])\b/);

      // Two of them are for weekday hours only.
      const told = stops.flatMap(({ id }) =>
        [ALERTS_MS, ALERTS_MS + 12 * HOUR_MS].flatMap((atMs) =>
          warnings(id, captured, atMs).map((each) => ({ ...each, stopId: id })),
        ),
      );
      assert.deepEqual(
        [...new Set(told.filter(({ kind }) => kind === 'closed').map(({ stopId }) => stopId))],
        ['13829'],
      );
      const untold = captured.filter(({ id }) => !told.some((warning) => warning.id.startsWith(id)));
      assert.deepEqual(
        untold.map(({ id }) => id),
        [],
      );
    });

    await t.test('a stop that a move or detour names may be the one to use, so no more is claimed', () => {
      assert.deepEqual(
        ['371', '79'].map((id) => warnings(id)[0].lead),
        ['A detour affects route 23 at this stop.', 'A relocation affects this stop.'],
      );
    });

    await t.test('known fault: the alert at 249 has no short forms', () => {
      assert.match(
        warnings('249')[0].text,
        /Connect at West Broadway at A Street and West 7th Street at E Street\.$/,
      );
    });

    await t.test('known fault: alert 584946 names only routes, and is told at 1519 as a notice', () => {
      const [{ kind, text }] = warnings('1519');
      assert.equal(kind, 'notice');
      assert.match(text, /^Routes 8, 19, 60, and 65 detoured .* will be bypassed: Brookline Avenue/);
      assert.deepEqual(warnings('1519', captured, ALERTS_MS + 3 * HOUR_MS), []);
    });

    await t.test('known fault: a one-way detour at Nubian names its direction', () => {
      const oneWay = { routeId: '14', directionId: 0 };
      assert.deepEqual(
        [oneWay, { ...oneWay, stopId: '64000' }].map(
          (entity) => warnings('64000', madeUp(DETOUR, entity))[0].text,
        ),
        ['Route 14 outbound detoured.', 'A detour affects route 14 outbound at this stop.'],
      );
    });

    await t.test('known fault: closing Davis station closes its berth', () => {
      assert.equal(
        warnings('5104', madeUp(NO_SERVICE, { stopId: 'place-davis' }))[0].text,
        'This stop is closed.',
      );
    });
  });
});
