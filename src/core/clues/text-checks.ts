const STREET = String.raw`(?:curb(?:side|stone)?|kerb|street|road(?:way)?|avenue|traffic)\b(?![ -](?:cut|ramp|light|lamp|sign|signal|tree)s?\b)`;
const HAND = String.raw`(?:on|to|at|along) (?:your|the) (left|right)\b(?:[ -]hand)?(?: side)?`;
/** A few words that bring in nothing new, as in "the curb should be on your left". */
const LINK = String.raw`(?: (?!(?:an?|the|and|but|with|then|left|right)\b)[\w'’]+){0,3}`;
/** "Back from the street" and "a side street" do not place the stop's own street. */
const NOT_ANOTHER = String.raw`(?<!\b(?:(?:from|opposite|facing|faces|off) (?:the )?|(?:side|cross|foot)[ -]))`;

const PLACINGS = [
  String.raw`${NOT_ANOTHER}\b${STREET}${LINK},? ${HAND}(?!(?:[ -]hand)?(?: side)? of (?!the sidewalk))`,
  String.raw`(?:^|[.;:!?] |\band )${HAND},?${LINK} (?:(?:the|a) (?:\w+ )?)?${NOT_ANOTHER}${STREET}`,
  String.raw`\b(left|right)(?:[ -]hand)? ${STREET}`,
].map((pattern) => new RegExp(pattern, 'g'));

const ROADWAY = String.raw`(?:street|st|road(?:way)?|rd|avenue|ave|boulevard|blvd|broadway|parkway|highway|busway|lanes?|intersection|crosswalk|traffic)\b`;
const CROSS = String.raw`(?<!(?:\b(?:not|never|without|no|no need to|a|the|next|first|blue|red|holy)|n['’]t) )\b(?:cross(?:ing)?|(?:go|walk|head|continue|step)(?: straight)? across)`;
const CROSSING = new RegExp(
  String.raw`${CROSS}(?: over)?(?: (?:here|at|to the other)\b|(?: (?!driveway|sidewalk|plaza)\w+){0,4} ${ROADWAY})|\b(?:use|take) the crosswalk`,
);

const plain = (text: string): string => text.trim().toLowerCase().replace(/\s+/g, ' ');

/** Each hand on which the text puts the curb or the street. */
export const handsOfStreet = (text: string): string[] =>
  PLACINGS.flatMap((pattern) => [...plain(text).matchAll(pattern)].map(([, hand]) => hand!));

export const tellsToCross = (text: string): boolean => CROSSING.test(plain(text));
