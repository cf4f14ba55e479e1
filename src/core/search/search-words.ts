import { SHORT_FORMS } from '../wording/spoken-names';
import { OTHER_NUMERAL } from './number-words';

/** What else a typed word may stand for, besides the feed's own short forms. */
const ALSO_MEANS = new Map(
  Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    st: 'saint',
    center: 'centre',
    centre: 'center',
    ctr: 'centre',
    across: 'opposite',
    mass: 'massachusetts',
    comm: 'commonwealth',
  }),
);

/** Lower-case words without accents, apostrophes or punctuation. "2,046" is one word, and "at" between words is "@". */
export function plainWords(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`ʼ]/g, '')
    .replace(/(\d),(?=\d{3}\b)/g, '$1')
    .replace(/^\W+/, '')
    .replace(/\sat\s/g, ' @ ');
  return plain.match(/[a-z\d]+|@/g) ?? [];
}

export const spellings = (word: string): string[] =>
  [word, SHORT_FORMS.get(word)?.toLowerCase(), ALSO_MEANS.get(word), OTHER_NUMERAL.get(word)].filter(
    (spelling) => spelling !== undefined,
  );
