import type { Stop } from '../models/stop';
import { type LatLon, metersBetween } from '../utils/geometry';
import { plainWords } from './search-words';
import { FIT, PLACE_WORDS, type Term, Vocabulary } from './vocabulary';

const POINTS = {
  repeated: 1,
  town: 2,
  inPlace: 2,
  otherWord: -1,
  wholeName: 3,
  nearStation: -3,
  meterFromStation: -0.001,
};
const NAMES_PER_STOP = 2;

interface Name<S> {
  stop: S;
  /** Word ids: the spoken name, then other words for it, then the town. */
  words: number[];
  /** How many words name it, not counting a busway or berth. */
  size: number;
  /** What a match starts with. */
  points: number;
  othersFrom: number;
  townFrom: number;
}

/** 0 unless the name has every required term. Terms that stand together as typed score more. */
function scoreName(terms: Term[], name: Name<unknown>): number {
  const { words, size, othersFrom, townFrom } = name;
  let total = name.points;
  /** A bit for each word that an earlier term has matched. */
  let taken = 0;
  /** How many of the name's first words have been typed, in order. */
  let leading = 0;
  let previous = -1;
  for (const { fits, optional } of terms) {
    let best = 0;
    let bestAt = -1;
    for (let at = 0; at < words.length; at++) {
      const fit = fits[words[at]!];
      if (!fit) continue;
      const inName = fit + (at >= othersFrom ? POINTS.otherWord : at === previous + 1 ? POINTS.inPlace : 0);
      const points = taken & (1 << at) ? POINTS.repeated : at < townFrom ? inName : POINTS.town;
      if (points > best) [best, bestAt] = [points, at];
    }
    // The "at" of "the stop at Davis" is not the one in "Mystic Street at Davis Avenue".
    if (optional && (best === 0 || (previous < 0 && bestAt > 0))) continue;
    if (best === 0) return 0;
    if (bestAt === leading && fits[words[bestAt]!]! > FIT.start) leading++;
    total += best;
    taken |= 1 << bestAt;
    previous = bestAt;
  }
  return total + (leading >= size ? POINTS.wholeName : 0);
}

interface Match {
  index: number;
  score: number;
  meters: number;
}

const compare = (a: Match, b: Match): number => b.score - a.score || a.meters - b.meters || a.index - b.index;

/** Keeps the first `limit` in order. "Washington" has hundreds of matches, too many to sort for each request. */
function keepBest(best: Match[], match: Match, limit: number): void {
  let at = best.length;
  while (at > 0 && compare(match, best[at - 1]!) < 0) at--;
  if (at >= limit || best[at - 1]?.index === match.index) return;
  best.splice(at, 0, match);
  if (best.length > limit) best.pop();
}

type NameFinder<S> = (words: string[], near: LatLon | null, limit: number) => S[];

/**
 * Finds stops by the words of their names and towns, in any order: best match first, then nearest, then shortest.
 * A stop near a station also goes by that name, since no stop in Central Square is called Central.
 */
export function indexByName<S extends Stop>(stops: readonly S[]): NameFinder<S> {
  const vocabulary = new Vocabulary();
  const names: Name<S>[] = [];
  function addName(stop: S, spoken: string[], others: string[], size: number, points = 0): void {
    const own = [...spoken, ...others.filter((word) => !spoken.includes(word))];
    const words = [...own, ...plainWords(stop.town)].map((word) => vocabulary.add(word, names.length));
    names.push({ stop, words, size, points, othersFrom: spoken.length, townFrom: own.length });
  }

  const shortestFirst = [...stops].sort(
    (a, b) => a.spokenName.length - b.spokenName.length || Number(a.name > b.name) - Number(a.name < b.name),
  );
  for (const stop of shortestFirst) {
    const written = plainWords(stop.name);
    addName(
      stop,
      plainWords(stop.spokenName),
      [...written, ...(stop.stationId ? PLACE_WORDS : [])],
      written.length,
    );
  }
  for (const stop of shortestFirst) {
    if (!stop.nearStation) continue;
    const { spokenName, distanceM } = stop.nearStation;
    const station = plainWords(spokenName).filter((word) => !PLACE_WORDS.includes(word));
    addName(
      stop,
      station,
      PLACE_WORDS,
      station.length,
      POINTS.nearStation + POINTS.meterFromStation * distanceM,
    );
  }

  return (words, near, limit) => {
    const best: Match[] = [];
    for (const terms of vocabulary.readings(words)) {
      const rarest = terms.filter((term) => !term.optional).sort((a, b) => a.count - b.count)[0];
      for (const list of rarest?.names ?? []) {
        for (const index of list) {
          const name = names[index]!;
          const score = scoreName(terms, name);
          if (score > 0)
            keepBest(
              best,
              { index, score, meters: near ? metersBetween(near, name.stop) : 0 },
              NAMES_PER_STOP * limit,
            );
        }
      }
      if (best.length > 0) break;
    }
    return [...new Set(best.map(({ index }) => names[index]!.stop))].slice(0, limit);
  };
}
