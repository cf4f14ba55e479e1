import { indexByName } from './name-index';
import { joinAsDigits, plainWords } from './search-words';
import { LIMITS } from '../models/limits';
import type { Stop } from '../models/stop';
import { getOrCreate } from '../utils/collections';

const ROUTE_WORDS = new Set('the route rte rt bus line number no'.split(' '));
const STOP_ID_PREFIX = /^\s*(bus\s+)?(stop\s*)?((id|number|no\.?)\s*)?#?\s*/i;

/** One spelling for "SL4", "route S L 4" and "Silver Line four". The slash keeps "62/76" apart from stop 6276. */
const routeKey = (text: string): string =>
  text
    .split('/')
    .map((part) => joinAsDigits(plainWords(part).filter((word) => !ROUTE_WORDS.has(word))))
    .join('/')
    .replace(/^silver(?=\d|w)/, 'sl')
    .replace(/^crosstown(?=\d)/, 'ct');

function routeIdsByKey(stops: readonly Stop[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const stop of stops) for (const route of stop.routes) names.set(route.routeId, route.routeName);
  const ids = new Map([...names].map(([routeId, name]) => [routeKey(name), routeId]));
  ids.delete('');
  return ids;
}

/** The id of the route that a query names, if one of these stops is on it. */
export const routeAskedFor = (query: string, stops: readonly Stop[]): string | null =>
  routeIdsByKey(stops).get(routeKey(query)) ?? null;

/** By direction, then in riding order. A stop used both ways comes once, with the first direction. */
function stopsAlong<S extends Stop>(routeId: string, stops: readonly S[]): S[] {
  const calls = stops.flatMap((stop) =>
    stop.routes.filter((route) => route.routeId === routeId).map((route) => ({ stop, route })),
  );
  calls.sort((a, b) => a.route.directionId - b.route.directionId || a.route.order - b.route.order);
  return [...new Set(calls.map((call) => call.stop))];
}

/**
 * The one matcher for the backend and the phone's cache. Build it once for a list of stops.
 * A route's name gives all of its stops, whatever the limit; "stop 71" asks for the stop with that id.
 */
export function createStopFinder<S extends Stop>(
  stops: readonly S[],
): (query: string, limit?: number) => S[] {
  const outdoors = stops.filter((stop) => stop.outdoor);
  const routeIds = routeIdsByKey(outdoors);
  const stopsById = new Map(outdoors.map((stop) => [stop.id.toLowerCase(), stop]));
  const findByName = indexByName(outdoors);
  const routeLists = new Map<string, S[]>();

  return (query, limit = LIMITS.searchResults) => {
    const routeId = routeIds.get(routeKey(query));
    if (routeId !== undefined)
      return [...getOrCreate(routeLists, routeId, () => stopsAlong(routeId, outdoors))];
    const id = query.replace(STOP_ID_PREFIX, '').replace(/[\s.]+$/, '');
    const numbered = stopsById.get(id.toLowerCase());
    const named = findByName(query, limit);
    return numbered ? [...new Set([numbered, ...named])].slice(0, limit) : named;
  };
}
