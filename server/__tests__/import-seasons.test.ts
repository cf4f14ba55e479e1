import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeError } from '../refusal';
import { addTrip, ALL_STOPS } from './support/feeds';
import { feedFolder, startService } from './support/service';

const DAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const CALENDAR = [
  ['summer weekday', '1111100', 20250616, 20250822],
  ['summer Sunday', '0000001', 20250615, 20250823],
  ['fall weekday', '1111100', 20250824, 20251212],
  ['fall Sunday', '0000001', 20250824, 20251207],
] as const;
/** Each boards at a stop of its own, numbered from 1. */
const SERVICES = [...CALENDAR.map(([id]) => id), 'holiday'];

const seasonalFeed = (change = (_tables) => {}) =>
  feedFolder((tables) => {
    tables['calendar.txt'] = CALENDAR.map(([service_id, runs, start_date, end_date]) => ({
      service_id,
      start_date,
      end_date,
      ...Object.fromEntries(DAYS.map((day, index) => [day, runs[index]])),
    }));
    tables['calendar_dates.txt'] = [
      { service_id: 'holiday', date: 20250704, exception_type: 1 },
      { service_id: 'summer Sunday', date: 20250817, exception_type: 2 },
    ];
    [tables['trips.txt'], tables['stop_times.txt']] = [[], []];
    SERVICES.forEach((service_id, index) => addTrip(tables, { route_id: '70', service_id }, [index + 1, 12]));
    change(tables);
  });

test('only the season of the day is imported', async (t) => {
  const { anyone, importFrom } = await startService(t, { source: null });
  const source = await seasonalFeed();
  const [summer, fall] = [
    ['summer Sunday', 'summer weekday'],
    ['fall Sunday', 'fall weekday'],
  ];
  const cases = [
    ['before the feed starts', '2025-01-01T12:00-05:00', summer],
    ['before a holiday', '2025-07-03T12:00-04:00', summer],
    ['late on its night', '2025-07-05T02:59-04:00', ['holiday', ...summer]],
    ['on the next service day', '2025-07-05T03:00-04:00', summer],
    ['with the last Sunday called off', '2025-08-12T12:00-04:00', ['summer weekday']],
    ['when next Sunday is in the fall', '2025-08-21T12:00-04:00', ['fall Sunday', 'summer weekday']],
    ['between seasons', '2025-08-23T12:00-04:00', fall],
    ['on the first day of fall', '2025-08-24T12:00-04:00', fall],
    ['after the feed has expired', '2027-01-01T12:00-05:00', fall],
  ] as const;
  for (const [when, time, expected] of cases) {
    await importFrom(source, { force: true, now: () => Date.parse(time) });
    const served = (await anyone(ALL_STOPS)).body.map(({ id }) => SERVICES[id.replace('sample-', '') - 1]);
    assert.deepEqual(served.sort(), expected, when);
  }
});

test('a broken calendar is named', async (t) => {
  const { importFrom } = await startService(t, { source: null });
  const causeOf = async (change) => importFrom(await seasonalFeed(change)).catch(describeError);
  assert.match(await causeOf((tables) => tables['calendar.txt'].pop()), /calendar.txt looks cut off/);
  assert.match(
    await causeOf((tables) => (tables['calendar.txt'][0].end_date = '8/9/2025')),
    /calendar.txt: row 2: end_date must be a date as YYYYMMDD, not "8\/9\/2025"/,
  );
});
