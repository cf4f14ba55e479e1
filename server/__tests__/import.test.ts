import assert from 'node:assert/strict';
import { appendFileSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { stopSchema } from '../../src/core/models/stop';
import { describeError } from '../refusal';
import { sampleTables } from '../sample/feed';
import { addTrip, ALL_STOPS, byLine, keepRows, rewritten } from './support/feeds';
import { feedServer, tempFile, zipOf } from './support/loopback';
import { assertRefused, feedFolder, startService, STOP } from './support/service';

test('a feed gives the same stops however it was saved or sent', async (t) => {
  const { anyone, importFrom, store } = await startService(t);
  const clean = (await anyone(ALL_STOPS)).body;
  const zip = await zipOf(await feedFolder(), { inside: 'MBTA_GTFS/' });
  const forms = {
    'a byte-order mark': await rewritten((text) => `\uFEFF${text}`),
    'LF and blank rows': await rewritten((text) => `\n${text.replaceAll('\r\n', '\n\n,,\n')}\n\n`),
    'other column order': await rewritten(
      byLine((lines) => lines.map((line) => line.split(',').reverse().join())),
    ),
    'other row order': await rewritten(byLine(([head, ...rows]) => [head, ...rows.reverse()])),
    'quoted cells': await rewritten((text) => text.replace(/[^,\r\n]+/g, '"$&"')),
    'spaces and capitals': await rewritten((text) =>
      text.replace(/.*/, (head) => head.toUpperCase()).replaceAll(',', ' , '),
    ),
    'semicolons and decimal commas': await rewritten((text) =>
      text.replaceAll(',', ';').replaceAll('.', ','),
    ),
    'ids written as 70.0 in some tables': await feedFolder((tables) => {
      const numbered = (id) => id.replace(/\D/g, '');
      for (const row of tables['trips.txt']) row.shape_id = numbered(row.shape_id);
      for (const row of tables['shapes.txt']) row.shape_id = `${numbered(row.shape_id)}.0`;
      for (const row of tables['directions.txt']) row.route_id += '.0';
    }),
    'a title': await rewritten((text) => `Export of March, 2025\r\n\r\n${text}`),
    'a folder inside a zip': tempFile('feed.zip', zip),
    'a web address': (await feedServer(t, (response) => response.end(zip))).url,
  };
  for (const [form, source] of Object.entries(forms)) {
    assert.match((await importFrom(source)).at(-1), /14 stops: 0 new, 0 removed, 0 moved/, form);
    assert.deepEqual((await anyone(ALL_STOPS)).body, clean, form);
  }
  assert.deepEqual(
    readdirSync(store.dataDir).filter((name) => name.endsWith('.zip')),
    [],
  );
});

test('a broken feed is refused with its cause, and the old stops keep serving', async (t) => {
  const { anyone, importFrom } = await startService(t);
  const clean = (await anyone(ALL_STOPS)).body;
  const zip = await zipOf(await feedFolder(), { compression: 'STORE' });
  const withoutTrips = await feedFolder();
  rmSync(join(withoutTrips, 'trips.txt'));
  const served = async (respond) => (await feedServer(t, respond)).url;

  const cases = [
    [/no such file or folder/, join(withoutTrips, 'nothing.zip')],
    [/not a zip file, or it is cut off/, tempFile('cut.zip', zip.subarray(0, zip.length / 2))],
    [/not a zip file/, await served((response) => response.end('<html>Sign in to Wi-Fi</html>'))],
    [
      /stops.txt: it is damaged/,
      tempFile('flipped.zip', Buffer.from(zip.toString('latin1').replace('Kelp', 'Help'), 'latin1')),
    ],
    [/download failed: its server answered 503/, await served((response) => response.writeHead(503).end())],
    [
      /download failed/,
      await served((response) =>
        response.writeHead(200, { 'content-length': 9999 }).write('PK', () => response.destroy()),
      ),
    ],
    [/it has no trips.txt/, withoutTrips],
    [/stops.txt: it is empty/, await rewritten(() => '', 'stops.txt')],
    [/no bus stops/, await rewritten(keepRows(0))],
    [/stop_times.txt looks cut off/, await rewritten(keepRows(12), 'stop_times.txt')],
    [/stops.txt looks cut off/, await rewritten(keepRows(9), 'stops.txt')],
    [/trips.txt looks cut off/, await rewritten(keepRows(4), 'trips.txt')],
    [/routes.txt looks cut off/, await rewritten(keepRows(1), 'routes.txt')],
    [
      /stop_times.txt: row 30: stop_sequence is missing/,
      await rewritten((text) => text.slice(0, -4), 'stop_times.txt'),
    ],
    [
      /stops.txt: row 2: stop_lat must be a number .* not "north"/,
      await rewritten((text) => text.replace('42.4', 'north'), 'stops.txt'),
    ],
    [
      /stops.txt: row 2: a quotation mark/,
      await rewritten((text) => text.replace('Harbor', '"Harbor'), 'stops.txt'),
    ],
    [
      /stops.txt: it has no column named stop_id/,
      await rewritten((text) => text.replace('stop_id', 'code'), 'stops.txt'),
    ],
  ];
  for (const [cause, source] of cases) {
    assert.match(await importFrom(source).then(() => 'imported', describeError), cause);
    assert.deepEqual((await anyone(ALL_STOPS)).body, clean, String(cause));
  }
});

test('shuttles and set-down stops are left out, and a hidden route shows under its public ones', async (t) => {
  const source = await feedFolder((tables) => {
    const route = (id, more) => ({ route_id: id, route_type: 3, ...more });
    tables['routes.txt'] = [
      route('7071', { route_desc: '', listed_route: 1 }),
      route('Shuttle', { route_desc: 'Rail Replacement Bus' }),
      route('Ferry', { route_type: 4 }),
      route('195', { listed_route: 1 }),
      ...['59', '70', '71'].map((id) => route(id, {})),
    ];
    for (const id of ['7071', 'Shuttle', 'Ferry', '195']) {
      tables['trips.txt'].push({ route_id: id, trip_id: id, direction_id: 0, trip_headsign: 'Depot' });
      tables['stop_times.txt'].push(
        { trip_id: id, stop_id: 'sample-8', stop_sequence: 1 },
        { trip_id: id, stop_id: 'sample-13', stop_sequence: 2 },
      );
    }
    tables['multi_route_trips.txt'] = ['70', '71'].map((id) => ({ added_route_id: id, trip_id: '7071' }));
    for (const row of tables['stop_times.txt']) row.pickup_type = row.stop_id === 'sample-6' ? 1 : 0;
  });
  const { anyone } = await startService(t, { source });
  assert.deepEqual((await anyone('GET /stops/sample-8')).body.routeIds, ['59', '70', '71']);
  assertRefused(await anyone('GET /stops/sample-6'), 404, 'stop_not_found');
});

test('a removed stop is hidden and keeps its clues for when it returns', async (t) => {
  const { anyone, importFrom, addApproved, add, moderator, heard } = await startService(t);
  const [clue] = [await addApproved(), await add()];
  await importFrom(
    await feedFolder(
      (tables) =>
        (tables['stop_times.txt'] = tables['stop_times.txt'].filter((row) => row.stop_id !== STOP.id)),
    ),
  );
  for (const part of ['', '/clues', '/predictions', '/alerts']) {
    assertRefused(await anyone(`GET /stops/${STOP.id}${part}`), 404, 'stop_removed');
  }
  assert.equal((await anyone(`${ALL_STOPS}&alsoIds=${STOP.id}`)).body.length, 13);
  assert.equal((await moderator('GET /moderation/clues')).body[0].stop.name, STOP.name);

  assert.match((await importFrom(await feedFolder())).at(-1), /1 new, 0 removed/);
  assert.deepEqual(await heard(), [clue.id]);
});

test('bad rows that go unused change nothing', async (t) => {
  const { anyone, importFrom } = await startService(t);
  const clean = (await anyone(ALL_STOPS)).body;
  const source = await feedFolder((tables) => {
    tables['routes.txt'].push({ route_id: 'Ferry', route_type: 4 }, { route_short_name: 'No id or type' });
    tables['directions.txt'].push({ route_id: '70', direction: 'No direction id' });
    tables['trips.txt'].push({ route_id: 'Ferry', trip_id: 'ferry', direction_id: 'east', shape_id: 'sea' });
    tables['stop_times.txt'].push(
      { trip_id: 'ferry', stop_id: 'pier' },
      { trip_id: 'ferry', stop_sequence: 'x' },
    );
    tables['stops.txt'].push(
      { stop_id: 'pier', stop_lat: 'north', level_id: 'deck' },
      { stop_name: 'No id' },
    );
    tables['shapes.txt'].push({ shape_id: 'sea', shape_pt_lat: 999 });
    tables['levels.txt'] = [{ level_id: 'deck', level_index: '' }];
  });
  appendFileSync(join(source, 'trips.txt'), '\r\nFerry,wide,Hull, Hingham,and,the,islands');
  await importFrom(source);
  assert.deepEqual((await anyone(ALL_STOPS)).body, clean);
});

test('any optional column may be blank', async (t) => {
  const { anyone, importFrom } = await startService(t);
  const needed = /^(route_id|route_type|trip_id|stop_(id|name|lat|lon|sequence)|shape_pt_.*)$/;
  const columns = new Set(Object.values(sampleTables()).flatMap(([row]) => Object.keys(row)));
  for (const column of [...columns].filter((name) => !needed.test(name))) {
    const source = await feedFolder((tables) => {
      for (const row of Object.values<any>(tables).flat()) if (column in row) row[column] = '';
    });
    await importFrom(source, { force: true });
    assert.equal(stopSchema.array().parse((await anyone(ALL_STOPS)).body).length, 14, column);
  }
});

test('a street is named only where the name of the stop agrees', async (t) => {
  const { anyone, importFrom } = await startService(t);
  for (const [stop_name, on_street, street] of [
    ['Opp 28-30 Mt Gull Rd', 'Mt Gull Road', 'Mount Gull Road'],
    ['W 7th @ B St', 'West Seventh Street', 'West Seventh Street'],
    ['Hilltop St @ Kelp Ct', 'Hill Top Street', 'Hill Top Street'],
    ['Town Hall', 'Harbor Street', 'Harbor Street'],
    ['N Harbor St @ Kelp Ct', 'South Harbor Street', ''],
    ['12 Harbor St', 'Lantern Avenue', ''],
    ['Harbor St @ Old Harbor St', 'Old Harbor Street', ''],
    ['Harbor St @ Kelp Ct', 'Ramp - Harbor Street To Route 2', ''],
  ]) {
    await importFrom(
      await feedFolder((tables) => Object.assign(tables['stops.txt'][0], { stop_name, on_street })),
    );
    const { body } = await anyone(`GET /stops/${STOP.id}`);
    const side = `south side of ${street || 'the street'}, buses head east`;
    assert.deepEqual([body.street, body.streetSide, body.busHeadingDeg], [street, side, 90]);
  }
});

test('a route has limited hours at a stop only when all of its trips there do', async (t) => {
  const source = await feedFolder((tables) => {
    const runs = {
      'Late nights only': [8, 6, 4, 1, 12],
      'Sunday late nights only': [8, 12],
      'AM peak hours only': [6, 12],
      'Weekdays only': [4, 12],
    };
    tables['route_patterns.txt'] = Object.keys(runs).map((id) => ({
      route_pattern_id: id,
      route_pattern_time_desc: id,
    }));
    for (const [id, stops] of Object.entries(runs))
      addTrip(tables, { route_id: '70', route_pattern_id: id }, stops);
  });
  const stops = (await (await startService(t, { source })).anyone(ALL_STOPS)).body;
  const limited = stops.flatMap(({ id, routes }) =>
    routes.flatMap(({ limitedHours }) => (limitedHours ? [[id, limitedHours]] : [])),
  );
  assert.deepEqual(Object.fromEntries(limited), {
    'sample-8': 'late nights',
    'sample-6': 'AM peak hours and late nights',
  });
});
