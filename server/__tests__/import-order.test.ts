import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { feedFolder, startService } from './support/service';

const FULL = [11, 3, 1, 5, 12];
const SHORT = [11, 3, 1, 5];

/** Route 70 inbound gains trips that share stops, signs or neither. Each numbers its stops in steps of `step`. */
function addTrips(tables) {
  const trips = [
    ['Lighthouse Pk', FULL, 1],
    ['Lighthouse Pk', SHORT, 1],
    ['Gull Sq', SHORT, 1],
    ['Gull Sq', SHORT, 1],
    ['Gull Sq', SHORT, 10],
  ] as const;
  trips.forEach(([headsign, stops, step], index) => {
    const trip = { route_id: '70', trip_id: `extra-${index}`, direction_id: 1, shape_id: 'sample-70-1' };
    tables['trips.txt'].push({ ...trip, trip_headsign: headsign });
    for (const [order, stop] of stops.entries()) {
      tables['stop_times.txt'].push({
        trip_id: trip.trip_id,
        stop_id: `sample-${stop}`,
        stop_sequence: (order + 1) * step,
      });
    }
  });
}

test('the most common trip names the destination, in whatever order stop times and shapes are listed', async (t) => {
  const { anyone, importFrom } = await startService(t, { source: await feedFolder(addTrips) });
  const allStops = async () => (await anyone('GET /stops/nearby?lat=42.4&lon=-70.7&limit=100')).body;
  const clean = await allStops();
  const destinationAt = (id) => clean.find((stop) => stop.id === id).routes[0].destination;
  assert.deepEqual(['sample-1', 'sample-5'].map(destinationAt), ['Gull Square', 'Lighthouse Park']);

  const ranks = fc.array(fc.nat(), { minLength: 100, maxLength: 100 });
  await fc.assert(
    fc.asyncProperty(ranks, async (rank) => {
      const shuffled = await feedFolder((tables) => {
        addTrips(tables);
        for (const name of ['stop_times.txt', 'shapes.txt', 'trips.txt']) {
          const rows = [...tables[name]];
          tables[name].sort((a, b) => rank[rows.indexOf(a)] - rank[rows.indexOf(b)]);
        }
      });
      await importFrom(shuffled);
      assert.deepEqual(await allStops(), clean);
    }),
    { seed: 7, numRuns: 25 },
  );
});
