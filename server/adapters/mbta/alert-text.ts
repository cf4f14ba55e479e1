import { SHORT_FORMS, spokenName } from '../../../src/core/wording/spoken-names';

/** A capitalised word or a number, but for the verbs that open the agency's sentences. */
const NAME_WORD = String.raw`(?:\b(?!(?:Use|Board|Take|The)\b)[A-Z\d][\w'’]*|\bopp\b|[@&])`;
const PLACE_NAME = new RegExp(`${NAME_WORD}(?: ?${NAME_WORD})*`, 'g');
/** The dot of "St. James" or "N. Main", where no street's name comes before it. */
const TITLE_DOT = new RegExp(String.raw`(?<!${NAME_WORD}(?<![@&]|opp) )\b(St|Dr|Mt|Rte?|[NSEW])\.(?= )`, 'g');

/** Takes the dots off short forms, and leaves those that end a sentence. */
const withoutDots = (line: string): string =>
  line
    .replace(TITLE_DOT, '$1')
    .replace(/(\w+)\.(?=,| [a-z@&(])/g, (dotted, word: string) =>
      SHORT_FORMS.has(word.toLowerCase()) ? word : dotted,
    );

/** An alert as one paragraph in full words. Each place name is read as a stop's would be. */
export const inFullWords = (text: string): string =>
  text
    .split(/[\r\n]/)
    .map((line) => withoutDots(line.replace(/\s*@\s*/g, ' @ ').trim()).replace(PLACE_NAME, spokenName))
    .filter(Boolean)
    .map((line, index, lines) => (index === lines.length - 1 || /[.,:;!?]$/.test(line) ? line : `${line}.`))
    .join(' ');
