import { SHORT_FORMS } from '../wording/spoken-names';

const ROAD = String.raw`(?:street|road(?:way)?|avenue|boulevard|broadway|parkway|highway|traffic)`;
const STREET = String.raw`(?:curb(?:side|stone)?|kerb|cars|${ROAD})\b(?![ -](?:cut|ramp|light|lamp|sign|signal|tree)s?\b)`;
const HAND = String.raw`(?:on|to|at|along) (?:your|the) (?:immediate |far )?(left|right)\b(?:[ -]hand)?(?: side)?`;
/** A few words that bring in nothing new, as in "the curb should be on your left". */
const LINK = String.raw`(?: (?!(?:an?|the|and|but|with|then|left|right)\b)[\w'’]+){0,3}`;
/** "Back from the street" and "a side street" do not place the stop's own street. */
const NOT_ANOTHER = String.raw`(?<!\b(?:(?:from|opposite|facing|faces|off) (?:the )?|(?:side|cross|foot)[ -]))`;

const PLACINGS = [
  String.raw`${NOT_ANOTHER}\b${STREET}${LINK},? ${HAND}(?!(?:[ -]hand)?(?: side)? of (?!the sidewalk|you\b))`,
  String.raw`(?:^|[.;:!?] |\band )${HAND},?${LINK} (?:(?:the|a) (?:\w+ )?)?${NOT_ANOTHER}${STREET}`,
  String.raw`${HAND},? (?:at|by|along|beside) the (?=curb|kerb)${STREET}`,
  String.raw`\b(left|right)(?:[ -]hand)? ${STREET}`,
].map((pattern) => new RegExp(pattern, 'g'));

const NOT_DENIED = String.raw`(?<!(?:\b(?:not|never|without|no|no need to|an?|the|next|first|blue|red|holy)|n['’]t) )`;
const ROADWAY = String.raw`(?:${ROAD}|busway|lanes?|intersection|crosswalk)\b`;
/** What a rider may cross without leaving the sidewalk. */
const UNDERFOOT = String.raw`(?:drive|sidewalk|walkway|path|plaza|grass|brick|grat|patch|strip)`;
const MOVE = String.raw`(?:go|get|walk|head|continue|step)(?: straight| over)?`;
const CROSSING = new RegExp(
  [
    String.raw`(?:^|[.,;:!?] |\b(?:and|then) )cross\b(?! streets?\b|(?: \w+){0,3} ${UNDERFOOT})`,
    String.raw`${NOT_DENIED}\b(?:cross(?:ing)?|${MOVE} (?:across|into|to the (?:other|far) side))(?: (?:here|at)\b|(?: (?!${UNDERFOOT})\w+){0,4} ${ROADWAY})`,
    String.raw`${NOT_DENIED}\b(?:use|take) the crosswalk`,
  ].join('|'),
);

/** Lower case and in full words, so that "Mt. Auburn St" is a street. A short form's dot goes, unless it may end a sentence. */
const plain = (text: string): string =>
  text
    .replace(/[\s()]+/g, ' ')
    .replace(
      /([A-Za-z]+)(?:\.(?= [a-z])|(?<=Mt)\.)?/g,
      (written, word: string) => SHORT_FORMS.get(word.toLowerCase()) ?? written,
    )
    .trim()
    .toLowerCase();

/** Each hand on which the text puts the curb or the street. */
export const handsOfStreet = (text: string): string[] =>
  PLACINGS.flatMap((pattern) => [...plain(text).matchAll(pattern)].map(([, hand]) => hand!));

export const tellsToCross = (text: string): boolean => CROSSING.test(plain(text));
