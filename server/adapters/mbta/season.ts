import { getOrCreate } from '../../../src/core/utils/collections';
import { type Day, type Service, weekdayOf } from './gtfs-calendar';
import type { BusRoute } from './gtfs-routes';
import type { Trip } from './gtfs-trips';

const REST_OF_WEEK = 6;

/** Today, unless the feed has expired or is yet to start. Then it is a day that shows its last or first whole week. */
function dayToShow(services: Service[], today: Day): Day {
  const endOf = (some: Service[]): Day => Math.max(...some.map(({ last }) => last));
  const start = Math.min(...services.map(({ first }) => first));
  if (today < start) return Math.min(endOf(services), start + REST_OF_WEEK);
  const end = endOf(services.filter(({ first }) => first <= today + REST_OF_WEEK));
  return today > end ? Math.max(start, end - REST_OF_WEEK) : today;
}

/** A route's running services. Once its last Sunday of a season has gone, say, next Sunday's service joins them. */
function currentServices(services: Service[], day: Day): Service[] {
  const begun = services.filter(({ first }) => first <= day);
  const running = begun.filter(({ last }) => last >= day);
  const fillsGap = ({ first }: Service): boolean =>
    first > day &&
    first <= day + REST_OF_WEEK &&
    !running.some(({ weekdays }) => weekdays.has(weekdayOf(first)));
  return begun.length > 0 ? [...running, ...services.filter(fillsGap)] : [];
}

/** Leaves out the trips of ended and future seasons. A trip whose service has no calendar is kept. */
export function tripsInSeason(trips: Trip[], services: Map<string, Service>, today: Day): Trip[] {
  const byRoute = new Map<BusRoute, Set<Service>>();
  for (const { route, serviceId } of trips) {
    const service = services.get(serviceId);
    if (service && service.first <= service.last)
      getOrCreate(byRoute, route, () => new Set<Service>()).add(service);
  }
  const day = dayToShow([...new Set([...byRoute.values()].flatMap((own) => [...own]))], today);
  const current = new Map([...byRoute].map(([route, own]) => [route, currentServices([...own], day)]));
  return trips.filter(({ route, serviceId }) => {
    const service = services.get(serviceId);
    return !service || current.get(route)?.includes(service);
  });
}
