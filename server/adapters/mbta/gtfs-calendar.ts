import { getOrCreate } from '../../../src/core/utils/collections';
import { numberIn } from '../../files/table';
import { DAY_MS } from '../../limits';
import type { FeedTables } from './feed-tables';

const SERVICE_DAY_STARTS_MS = 3 * 3600_000;
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

/** Days since 1970. */
export type Day = number;

/** When a service runs. For one that never does, `first` is after `last`. */
export interface Service {
  first: Day;
  last: Day;
  weekdays: Set<number>;
}

export const weekdayOf = (day: Day): number => new Date(day * DAY_MS).getUTCDay();

/** The MBTA's service day at a moment. It starts at 03:00 in Boston. */
export function serviceDay(timeMs: number): Day {
  const date = new Date(timeMs - SERVICE_DAY_STARTS_MS);
  return Date.parse(`${date.toLocaleDateString('en-US', { timeZone: 'America/New_York' })} UTC`) / DAY_MS;
}

function dayIn<Name extends string>(row: Record<Name, string>, name: Name): Day {
  const [, year, month, date] = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(row[name]) ?? [];
  const timeMs = Date.parse(`${year}-${month}-${date}`);
  if (Number.isNaN(timeMs))
    throw new Error(`${name} must be a date as YYYYMMDD, not "${row[name].slice(0, 40)}"`);
  return timeMs / DAY_MS;
}

const never = (): Service => ({ first: Infinity, last: -Infinity, weekdays: new Set() });

/** The wanted services by id. Empty for a feed with no calendars. */
export async function readServices(tables: FeedTables, wanted: Set<string>): Promise<Map<string, Service>> {
  const exceptions = new Map<string, Map<Day, boolean>>();
  await tables.read(
    'calendar_dates.txt',
    { required: ['service_id', 'date', 'exception_type'] },
    (row, validate) => {
      if (!wanted.has(row.service_id)) return;
      validate();
      const runs = numberIn(row, 'exception_type', 1, 2) === 1;
      getOrCreate(exceptions, row.service_id, () => new Map<Day, boolean>()).set(dayIn(row, 'date'), runs);
    },
  );

  const services = new Map<string, Service>();
  const required = ['service_id', 'start_date', 'end_date', ...WEEKDAYS] as const;
  await tables.read('calendar.txt', { required }, (row, validate) => {
    if (!wanted.has(row.service_id)) return;
    validate();
    const weekdays = new Set(
      WEEKDAYS.flatMap((name, weekday) => (numberIn(row, name, 0, 1) ? [weekday] : [])),
    );
    const runsOn = (day: Day): boolean =>
      exceptions.get(row.service_id)?.get(day) ?? weekdays.has(weekdayOf(day));
    const service =
      weekdays.size > 0
        ? { first: dayIn(row, 'start_date'), last: dayIn(row, 'end_date'), weekdays }
        : never();
    while (service.first <= service.last && !runsOn(service.first)) service.first++;
    while (service.first <= service.last && !runsOn(service.last)) service.last--;
    services.set(row.service_id, service.first <= service.last ? service : never());
  });

  for (const [id, days] of exceptions) {
    const service = getOrCreate(services, id, never);
    for (const [day] of [...days].filter(([, runs]) => runs)) {
      service.first = Math.min(service.first, day);
      service.last = Math.max(service.last, day);
      service.weekdays.add(weekdayOf(day));
    }
  }
  if (services.size > 0 || tables.has('calendar.txt')) tables.expect('calendar.txt', wanted, services);
  return services;
}
