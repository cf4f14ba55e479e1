import { OTHER_ORDINAL, plainWords } from './search-words';
import type { Stop } from '../models/stop';
import { SHORT_FORMS } from '../wording/spoken-names';

const JOINERS = new Set('and at opp opposite the of near corner'.split(' '));
const COMPASS_WORDS = new Map(Object.entries({ n: 'north', s: 'south', e: 'east', w: 'west' }));

/** A query word, as places in the sorted vocabulary. */
interface Term {
  /** The words that it starts: `from` up to, but not including, `to`. */
  from: number;
  to: number;
  /** The words that it is, under any spelling. */
  whole: number[];
}

const namingWords = (text: string): string[] => plainWords(text).filter((word) => !JOINERS.has(word));

function spellings(word: string): string[] {
  if (word === 'st') return [word, 'street', 'saint'];
  const other = SHORT_FORMS.get(word) ?? COMPASS_WORDS.get(word) ?? OTHER_ORDINAL.get(word);
  return other ? [word, other.toLowerCase()] : [word];
}

function firstNotBefore(sorted: string[], word: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

const POINTS = { start: 1, whole: 3, inPlace: 1 };

const fit = (term: Term, word: number): number =>
  term.whole.includes(word) ? POINTS.whole : word >= term.from && word < term.to ? POINTS.start : 0;

const topScore = (terms: Term[]): number =>
  terms.reduce((sum, term) => sum + (term.whole.length ? POINTS.whole : POINTS.start) + POINTS.inPlace, 0);

/** 0 unless every term is in the name. Terms that stand together as typed score more. */
function scoreName(terms: Term[], words: number[]): number {
  let total = 0;
  for (let t = 0; t < terms.length; t++) {
    let best = 0;
    for (let w = 0; w < words.length; w++) {
      const points = fit(terms[t]!, words[w]!);
      if (points === 0) continue;
      const inPlace = t === 0 ? w === 0 : w > 0 && fit(terms[t - 1]!, words[w - 1]!) > 0;
      best = Math.max(best, points + (inPlace ? POINTS.inPlace : 0));
    }
    if (best === 0) return 0;
    total += best;
  }
  return total;
}

/** Finds stops by the words of their names, in any order, best match first. */
export function indexByName<S extends Stop>(stops: readonly S[]): (query: string, limit: number) => S[] {
  // Shorter names first, so that a name's place in this list breaks ties.
  const names = stops
    .map((stop) => {
      const spoken = namingWords(stop.spokenName);
      const shortForms = namingWords(stop.name).filter((word) => !spoken.includes(word));
      return { stop, size: spoken.length, text: spoken.join(' '), words: [...spoken, ...shortForms] };
    })
    .sort((a, b) => a.size - b.size || (a.text < b.text ? -1 : a.text > b.text ? 1 : 0));
  const vocabulary = [...new Set(names.flatMap((name) => name.words))].sort();
  const wordIds = new Map(vocabulary.map((word, id) => [word, id]));
  const wordsOfName = names.map((name) => name.words.map((word) => wordIds.get(word)!));
  const namesWithWord = vocabulary.map((): number[] => []);
  wordsOfName.forEach((words, name) => new Set(words).forEach((word) => namesWithWord[word]!.push(name)));
  const ranked = names.map((name) => name.stop);

  const toTerm = (word: string): Term => ({
    from: firstNotBefore(vocabulary, word),
    to: firstNotBefore(vocabulary, `${word}~`),
    whole: spellings(word).flatMap((spelling) => wordIds.get(spelling) ?? []),
  });
  const listsFor = ({ from, to, whole }: Term): number[][] => [
    ...namesWithWord.slice(from, to),
    ...whole.filter((word) => word < from || word >= to).map((word) => namesWithWord[word]!),
  ];
  const sizeOf = (lists: number[][]): number => lists.reduce((sum, list) => sum + list.length, 0);

  return (query, limit) => {
    const words = namingWords(query);
    // A lone "at" may be the start of "Atlantic".
    const terms = (words.length > 0 ? words : plainWords(query)).map(toTerm);
    if (terms.length === 0) return [];
    const rarest = terms.map(listsFor).reduce((a, b) => (sizeOf(b) < sizeOf(a) ? b : a));
    const keys: number[] = [];
    const top = topScore(terms);
    for (const list of rarest) {
      let unbeatable = 0;
      for (const name of list) {
        const score = scoreName(terms, wordsOfName[name]!);
        if (score > 0) keys.push((top - score) * ranked.length + name);
        // The rest of this list could only tie with these, and ties go to the earlier name.
        if (score === top && ++unbeatable === limit) break;
      }
    }
    const best = new Set<S>();
    for (const key of Uint32Array.from(keys).sort()) {
      if (best.size >= limit) break;
      best.add(ranked[key % ranked.length]!);
    }
    return [...best];
  };
}
