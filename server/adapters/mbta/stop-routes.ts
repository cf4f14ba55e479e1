import type { StopRoute } from '../../../src/core/models/stop';
import { addTo } from '../../../src/core/utils/collections';
import { spokenName } from '../../../src/core/wording/spoken-names';
import type { Pattern } from './gtfs-patterns';
import type { BusRoute } from './gtfs-routes';
import type { Place } from './gtfs-stops';
import { ridingOrder } from './riding-order';

const inWords = new Intl.ListFormat('en');

/** "late nights", when every one of these patterns runs only at odd hours. All day on weekdays is not odd. */
function limitedHours(patterns: Pattern[]): string | undefined {
  const all = [...new Set(patterns.map(({ notes }) => notes.hours.replace(/ only$/i, '').toLowerCase()))];
  if (all.includes('') || all.includes('weekdays')) return undefined;
  // "Evenings" covers "weekday evenings".
  const widest = all.filter((hours) => !all.some((other) => hours.endsWith(` ${other}`)));
  return inWords
    .format(widest.sort())
    .replace(/\b([ap]m\b|s(?=aturday|unday))/g, (letters) => letters.toUpperCase());
}

/** What can be boarded at each stop. The destination is that of the most typical trip that stops there. */
export function routesByStop(patterns: Pattern[]): Map<Place, StopRoute[]> {
  const byRoute = new Map<BusRoute, Pattern[]>();
  for (const pattern of patterns) for (const route of pattern.publicRoutes) addTo(byRoute, route, pattern);

  const routes = new Map<Place, StopRoute[]>();
  for (const [route, all] of [...byRoute].sort(
    ([a], [b]) => a.sortOrder - b.sortOrder || a.name.localeCompare(b.name, 'en', { numeric: true }),
  )) {
    for (const directionId of [0, 1] as const) {
      const oneWay = all.filter((pattern) => pattern.directionId === directionId);
      const direction = route.directions[directionId];
      ridingOrder(oneWay.map((pattern) => pattern.boardings)).forEach((place, order) => {
        const here = oneWay.filter((pattern) => pattern.boardings.includes(place));
        const [usual = '', ...others] = new Set(
          here.map((pattern) => pattern.headsign || direction?.destination),
        );
        addTo(routes, place, {
          routeId: route.id,
          routeName: route.name,
          directionId,
          directionName: direction?.name ?? '',
          destination: spokenName(usual),
          destinationVaries: others.length > 0 || undefined,
          limitedHours: limitedHours(here),
          order,
        });
      });
    }
  }
  return routes;
}
