import SearchableMap from 'minisearch/SearchableMap';

import { withDigits } from './number-words';
import { spellings } from './search-words';

/** Words that riders put around a name. They count for a name that has them, and against none. */
const FILLER = new Set(
  '@ and at opp opposite across from the of on in by to near nearest closest corner intersection bus stop t mbta'.split(
    ' ',
  ),
);
/** People say "Ruggles Station" and "Davis Square", where the feed has "Ruggles" and "Davis". */
export const PLACE_WORDS = ['station', 'square'];
/** A shorter word, or a number, is one slip away from too many others. */
const FORGIVABLE = /^[a-z]{4,}$/;

export const FIT = { start: 3, slip: 4, whole: 7 };

interface Word {
  id: number;
  /** The names that have it. */
  names: number[];
}

/** A typed word, as the known words that it could be. */
export interface Term {
  /** A `FIT` for each word id, or 0. */
  fits: Uint8Array;
  /** The names that have each of those words, and how many that makes. */
  names: number[][];
  count: number;
  optional: boolean;
}

const withLettersSwapped = (word: string): string[] =>
  [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));

/** The words of all names, and the ways that a query can be read as them. */
export class Vocabulary {
  private readonly words = new SearchableMap<Word>();
  private size = 0;

  /** Returns the word's id. Names must be added in order. */
  add(text: string, name: number): number {
    const { id, names } = this.words.fetch(text, () => ({ id: this.size++, names: [] }));
    if (names.at(-1) !== name) names.push(name);
    return id;
  }

  /** The likeliest first: as typed, then with a word split in two, then with a slip in any longer word. */
  *readings(typed: string[]): Generator<Term[]> {
    const words = withDigits(typed);
    yield this.toTerms(words);
    for (const [index, word] of words.entries()) {
      for (let at = 2; at <= word.length - 2; at++) {
        const halves = [word.slice(0, at), word.slice(at)];
        if (/[a-z]/.test(word) && halves.every((half) => this.words.has(half)))
          yield this.toTerms([...words.slice(0, index), ...halves, ...words.slice(index + 1)]);
      }
    }
    yield this.toTerms(words, { slips: true });
    // Inman Square has no stop of that name, but Inman Street has.
    yield this.toTerms(words.filter((word) => !PLACE_WORDS.includes(word)));
    // "Ten" may be the start of "Tennis".
    yield this.toTerms(typed);
  }

  private toTerms(words: string[], { slips = false } = {}): Term[] {
    // A lone "at" may be the start of "Atlantic".
    const onlyFiller = words.every((word) => FILLER.has(word));
    return words.map((word, index) => {
      const optional = FILLER.has(word) && !onlyFiller;
      const term: Term = { fits: new Uint8Array(this.size), names: [], count: 0, optional };
      const allow = (known: Word | undefined, fit: number): void => {
        if (!known || term.fits[known.id]) return;
        term.fits[known.id] = fit;
        term.names.push(known.names);
        term.count += known.names.length;
      };
      // "Lynn Way" is Lynnway.
      const joined = [(words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')];
      for (const text of [...spellings(word), ...joined]) allow(this.words.get(text), FIT.whole);
      if (slips && FORGIVABLE.test(word)) {
        for (const [known] of this.words.fuzzyGet(word, 1).values()) allow(known, FIT.slip);
        for (const text of withLettersSwapped(word)) allow(this.words.get(text), FIT.slip);
      }
      if (!optional) for (const known of this.words.atPrefix(word).values()) allow(known, FIT.start);
      return term;
    });
  }
}
