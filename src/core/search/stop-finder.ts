import { LIMITS } from '../models/limits';
import type { Stop } from '../models/stop';
import type { LatLon } from '../utils/geometry';
import { indexByName } from './name-index';
import { withDigits } from './number-words';
import { indexByRoute } from './route-lists';
import { plainWords } from './search-words';

const AROUND_STOP_ID = /^(the)?(bus)?(stop)?(id|number|no)?|(bus)?stop$/g;

/** One spelling for "2046", "stop #2,046" and "bus stop twenty forty six". */
const idKey = (words: string[]): string => withDigits(words).join('').replace(AROUND_STOP_ID, '');

/** Equal matches go nearest first, given a position. */
export type StopFinder<S> = (query: string, near?: LatLon | null, limit?: number) => S[];

/**
 * The one matcher for the backend and the phone. Build it once for a list of stops.
 * A route's name gives all of its stops, each once, whatever the limit; "stop 71" asks for the stop with that id.
 */
export function createStopFinder<S extends Stop>(stops: readonly S[]): StopFinder<S> {
  const outdoors = stops.filter((stop) => stop.outdoor);
  const findByRoute = indexByRoute(outdoors);
  const stopsById = new Map(outdoors.map((stop) => [idKey(plainWords(stop.id)), stop]));
  const findByName = indexByName(outdoors);

  return (query, near = null, limit = LIMITS.searchResults) => {
    const lists = findByRoute(query);
    if (lists.length > 0) return [...new Set(lists.flatMap((list) => list.stops))];
    const words = plainWords(query);
    const numbered = stopsById.get(idKey(words));
    if (numbered && words.includes('stop')) return [numbered];
    const named = findByName(words, near, limit);
    // Rows that would look alike end with their number: "Main Street at Elm Street, stop 2046".
    if (named.length === 0 && words.at(-2) === 'stop')
      return findByName(words.slice(0, -2), near, limit).filter(({ id }) => id === words.at(-1));
    return numbered ? [...new Set([numbered, ...named])].slice(0, limit) : named;
  };
}
