import { compassWord, distanceWords } from './measures';
import type { Translate } from './sentences';
import type { RiderClue } from '../models/clue';
import type { Fix } from '../models/position';
import type { StopAlert } from '../models/realtime';
import type { SavedRoute } from '../models/saved-route';
import type { Settings } from '../models/settings';
import type { Stop, StopRoute } from '../models/stop';
import { METERS_PER_FOOT, metersBetween } from '../utils/geometry';

type NamedRoute = Pick<StopRoute, 'routeName' | 'destination'>;

/** "71 to Harvard" */
export const routeWords = (t: Translate, { routeName, destination }: NamedRoute): string =>
  destination ? t('stop.routeTo', { route: routeName, destination }) : routeName;

/** "Route 70 inbound" */
export const routeAndDirection = (t: Translate, route: StopRoute): string =>
  t('stop.routeDirection', { route: route.routeName, direction: route.directionName.toLowerCase() }).trim();

/** A name alone is not enough: 1,376 MBTA stops share theirs with another within 100 m. */
const stopWords = (t: Translate, stop: Stop): string =>
  [stop.spokenName, ...stop.routes.map((route) => routeWords(t, route))].join(', ');

/** Labels for a list of stops, with the stop number added to any that would still sound alike. */
export function distinctStopWords(t: Translate, stops: Stop[]): string[] {
  const labels = stops.map((stop) => stopWords(t, stop));
  return labels.map((label, index) =>
    labels.indexOf(label) === labels.lastIndexOf(label)
      ? label
      : t('stop.numbered', { label, id: stops[index]!.id }),
  );
}

/** What happened first, then the agency's own words. */
export function alertWords(t: Translate, alert: StopAlert, stop: Stop | undefined): string {
  const routes = stop?.routes ?? [];
  const affected = routes.filter((route) => alert.routeIds.includes(route.routeId));
  const partly = affected.length > 0 && affected.length < routes.length;
  const names = [...new Set(affected.map((route) => route.routeName))];
  const lead = partly
    ? t(`alert.${alert.effect}For`, { count: names.length, routes: names.join(', ') })
    : t(`alert.${alert.effect}`);
  return `${lead} ${alert.text}`;
}

/** "Route 71 to Harvard, from Mount Auburn Street at Main Street" */
export const savedRouteWords = (t: Translate, entry: SavedRoute): string =>
  t('saved.entry', {
    route: routeWords(t, { ...entry, routeName: entry.routeName || entry.routeId }),
    stop: entry.stopName || entry.stopId,
  });

/** A stop told apart by its number and side, for where its routes are not at hand. */
export const namedStop = (t: Translate, stop: Pick<Stop, 'id' | 'spokenName' | 'streetSide'>): string =>
  [t('stop.numbered', { label: stop.spokenName, id: stop.id }), stop.streetSide].filter(Boolean).join(', ');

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
