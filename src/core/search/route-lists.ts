import { routeKey } from '../models/realtime';
import type { Stop, StopRoute } from '../models/stop';
import { addTo } from '../utils/collections';
import { withDigits } from './number-words';
import { plainWords, spellings } from './search-words';

const ROUTE_WORDS = new Set('the route rte rt bus line number no going'.split(' '));
const DIRECTION = /\b(in|out)[\s-]?bound\b/i;
const TOWARD = /\b(?:to|towards?)(?: the)?\b/i;

/** Every stop of one route and direction, in riding order. */
export interface RouteList<S> {
  route: StopRoute;
  stops: S[];
  destinationWords: Set<string>;
}

/** One spelling for "SL4", "route S L 4" and "Silver Line four". The slash keeps "62/76" apart from stop 6276. */
const nameKey = (text: string): string =>
  text
    .split('/')
    .map((part) =>
      withDigits(plainWords(part))
        .filter((word) => !ROUTE_WORDS.has(word))
        .join(''),
    )
    .join('/')
    .replace(/^silver(?=\d|w)/, 'sl')
    .replace(/^crosstown(?=\d)/, 'ct')
    .replace(/stops?$/, '');

function listsByName<S extends Stop>(stops: readonly S[]): Map<string, RouteList<S>[]> {
  const directions = new Map<string, { stop: S; route: StopRoute }[]>();
  for (const stop of stops)
    for (const route of stop.routes) addTo(directions, routeKey(route), { stop, route });

  const lists = new Map<string, RouteList<S>[]>();
  for (const direction of [...directions.keys()].sort()) {
    const served = directions.get(direction)!.sort((a, b) => a.route.order - b.route.order);
    const { route } = served[0]!;
    const destinations = new Set(served.map((each) => each.route.destination.replace(/ via .*/, '')));
    addTo(lists, nameKey(route.routeName), {
      route,
      stops: served.map(({ stop }) => stop),
      destinationWords: new Set([...destinations].flatMap(plainWords)),
    });
  }
  lists.delete('');
  return lists;
}

/** Finds the lists that a query names: both for "71", one for "71 inbound" or "71 to Harvard", and otherwise none. */
export function indexByRoute<S extends Stop>(stops: readonly S[]): (query: string) => RouteList<S>[] {
  const listsByKey = listsByName(stops);
  return (query) => {
    const way = DIRECTION.exec(query)?.[1]?.toLowerCase() ?? '';
    const [name = '', toward = ''] = query.replace(DIRECTION, '').split(TOWARD);
    let lists = (listsByKey.get(nameKey(name)) ?? []).filter(({ route }) =>
      route.directionName.toLowerCase().startsWith(way),
    );
    // Earlier words decide, so "Harvard Square" is Harvard and not Watertown Square.
    for (const word of plainWords(toward)) {
      const going = lists.filter((list) => spellings(word).some((text) => list.destinationWords.has(text)));
      if (going.length === 0) break;
      lists = going;
    }
    return lists;
  };
}
