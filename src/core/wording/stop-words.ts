import type { RiderClue } from '../models/clue';
import type { Fix } from '../models/position';
import type { SavedRoute } from '../models/saved-route';
import type { Settings } from '../models/settings';
import type { Stop, StopRoute } from '../models/stop';
import { METERS_PER_FOOT, metersBetween } from '../utils/geometry';
import { compassWord, distanceWords } from './measures';
import { joinPhrases, type Translate } from './sentences';

type NamedRoute = Pick<StopRoute, 'routeName' | 'destination'>;

/** "71 to Harvard" */
export const routeWords = (t: Translate, { routeName, destination }: NamedRoute): string =>
  destination ? t('stop.routeTo', { route: routeName, destination }) : routeName;

/** "to Harvard", or "inbound" when the destination is not known. */
export const towardWords = (t: Translate, destination: string, directionName = ''): string =>
  destination ? t('stop.toward', { destination }) : directionName.toLowerCase();

/** "70 inbound" */
export const routeWay = ({ routeName, directionName }: StopRoute): string =>
  `${routeName} ${directionName.toLowerCase()}`.trim();

/** "Route 70 inbound" */
export const routeAndDirection = (t: Translate, route: StopRoute): string =>
  t('arrivals.route', { route: routeWay(route) });

/** "late nights only", or nothing for a route that runs all day. */
export const hoursWords = (t: Translate, hours: string | undefined): string =>
  hours ? t('stop.limitedHours', { hours }) : '';

/** Past this, only the first route's destination is given: a hub's whole list runs to over 60 words. */
const ROUTES_IN_ROW = 3;

/** What tells a stop from the others in a list. */
export interface StopLabel {
  /** Its name, with its town or number where those are called for. */
  title: string;
  routes: StopRoute[];
  /** "also routes 15, 19, 23", or empty. */
  more: string;
  /** "71 to Harvard, 70 to Central Square" */
  spokenRoutes: string;
}

function stopLabel(t: Translate, stop: Stop, withTown: boolean): StopLabel {
  const routes = stop.routes.filter(
    ({ routeId }) => stop.routes.length <= ROUTES_IN_ROW || routeId === stop.routes[0]?.routeId,
  );
  const others = new Set(
    stop.routes.filter((route) => !routes.includes(route)).map((route) => route.routeName),
  );
  const more = others.size
    ? t('stop.moreRoutes', { count: others.size, routes: [...others].join(', ') })
    : '';
  const parts = routes.flatMap((route) => [routeWords(t, route), hoursWords(t, route.limitedHours)]);
  return {
    title: joinPhrases([stop.spokenName, withTown && stop.town]),
    routes,
    more,
    spokenRoutes: joinPhrases([...parts, more]),
  };
}

/**
 * A name alone is not enough: 1,376 MBTA stops share theirs with another within 100 m.
 * Stops that their routes do not tell apart get their numbers.
 */
export function stopLabels(t: Translate, stops: Stop[], withTown: boolean): StopLabel[] {
  const labels = stops.map((stop) => stopLabel(t, stop, withTown));
  const words = labels.map(({ title, spokenRoutes }) => title + spokenRoutes);
  return labels.map((label, index) =>
    words.indexOf(words[index]!) === words.lastIndexOf(words[index]!)
      ? label
      : { ...label, title: t('stop.numbered', { label: label.title, id: stops[index]!.id }) },
  );
}

/** "Route 71 to Harvard, from Mount Auburn Street at Main Street" */
export const savedRouteWords = (t: Translate, entry: SavedRoute): string =>
  t('saved.entry', {
    route: routeWords(t, { ...entry, routeName: entry.routeName || entry.routeId }),
    stop: entry.stopName || entry.stopId,
  });

/** A stop told apart by its number and side, for where its routes are not at hand. */
export const namedStop = (t: Translate, stop: Pick<Stop, 'id' | 'spokenName' | 'streetSide'>): string =>
  joinPhrases([t('stop.numbered', { label: stop.spokenName, id: stop.id }), stop.streetSide]);

/** No list gives a distance finer than this, whatever accuracy the phone claims. */
const LEAST_ERROR_M = 5;

export const distanceToStop = (t: Translate, from: Fix, stop: Stop, units: Settings['units']): string =>
  distanceWords(t, metersBetween(from, stop), units, Math.max(LEAST_ERROR_M, from.accuracyM ?? 0));

/** "Walking east" */
export const walkingWords = (t: Translate, bearingDeg: number): string =>
  t('clues.walking', { point: compassWord(t, bearingDeg) });

/** "Clue 2, curb, 30 feet before the sign", as volunteers and moderators see it. */
export const cluePlacement = (
  t: Translate,
  clue: RiderClue,
  number: number,
  units: Settings['units'],
): string =>
  t(clue.distanceFromSignFt ? 'clues.before' : 'clues.atSign', {
    number,
    kind: t(`clues.kinds.${clue.kind}`).toLowerCase(),
    distance: distanceWords(t, clue.distanceFromSignFt * METERS_PER_FOOT, units),
  });
