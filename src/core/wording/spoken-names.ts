/** Short forms with one meaning wherever they stand, by their lower-case spelling. */
export const SHORT_FORMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    '@': 'at',
    '&': 'and',
    '+': 'and',
    apt: 'Apartments',
    apts: 'Apartments',
    av: 'Avenue',
    ave: 'Avenue',
    bldg: 'Building',
    blvd: 'Boulevard',
    cc: 'Community College',
    cir: 'Circle',
    corp: 'Corporate',
    ct: 'Court',
    ctr: 'Center',
    dr: 'Drive',
    ext: 'Extension',
    gc: 'Golf Course',
    hs: 'High School',
    hwy: 'Highway',
    jr: 'Junior',
    ln: 'Lane',
    med: 'Medical',
    ml: 'Martin Luther',
    msgr: 'Monsignor',
    mt: 'Mount',
    opp: 'opposite',
    pk: 'Park',
    pkwy: 'Parkway',
    pl: 'Place',
    playgrnd: 'Playground',
    pwky: 'Parkway',
    rd: 'Road',
    rec: 'Recreation',
    rt: 'Route',
    rte: 'Route',
    rts: 'Routes',
    sgt: 'Sergeant',
    sq: 'Square',
    st: 'Street',
    sta: 'Station',
    ter: 'Terrace',
    terr: 'Terrace',
    tnpk: 'Turnpike',
    tpke: 'Turnpike',
    trnpk: 'Turnpike',
    univ: 'University',
    wtc: 'World Trade Center',
  }),
);

/** Short forms whose meaning depends on the next word or on letter case. */
const PHRASES: [RegExp, string][] = [
  [/\bComm Rail\b/g, 'Commuter Rail'],
  [/\bComm(?= Ave)/g, 'Commonwealth'],
  [/\bMITRE Corp\b/g, 'MITRE Corporation'],
  [/\bNE(?= Executive)/g, 'New England'],
  [/\bIns\./g, 'Insurance'],
  [/\bFr\b\.?/g, 'Father'],
  [/\bfr\b/g, 'from'],
  [/\bRt(?=\d)/g, 'Route '],
  [/\bI-?(?=\d{2,3}\b)/g, 'Interstate '],
  [/\(FLAG\)/g, '(flag stop)'],
  [/(\d(?:st|nd|rd|th)) S(?= @)/g, '$1 St'],
];

const TITLES = new Map(Object.entries({ st: 'Saint', dr: 'Doctor' }));
const COMPASS_LETTERS = new Map(Object.entries({ N: 'North', S: 'South', E: 'East', W: 'West' }));
const LETTERED_PLACE = /^(terminal|berth|gate|lot|bldg|building|door|platform)$/i;
/** What ends one street's name and starts the next, a house number included. */
const DIVIDER = /^([^a-z]+|at|and|opp|opposite|from|to|via)$/i;
const TOKEN = /[\p{L}\d'’]+\.?|[^\s\p{L}\d]/gu;

const bare = (token: string): string => token.replace(/\.$/, '');
const isWord = (token: string | undefined): token is string => token !== undefined && !DIVIDER.test(token);

/** "W Broadway" and "Fellsway W" are compass letters; "E St", "Terminal E" and "Thomas S Burgin" are not. */
function isCompassLetter(tokens: string[], index: number): boolean {
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  if (isWord(before)) return !isWord(after) && !LETTERED_PLACE.test(bare(before));
  return isWord(after) && !/^(st|street)$/i.test(bare(after));
}

function inFull(tokens: string[], index: number): string {
  const token = tokens[index]!;
  const word = bare(token);
  const compass = COMPASS_LETTERS.get(word);
  if (compass) return isCompassLetter(tokens, index) ? compass : token;
  const opensName = !isWord(tokens[index - 1]) && isWord(tokens[index + 1]);
  const key = word.toLowerCase();
  return (opensName ? TITLES.get(key) : undefined) ?? SHORT_FORMS.get(key) ?? token;
}

/** A stop name or headsign in full words: "Washington St @ St James St" has one Saint and two Streets. */
export function spokenName(text: string): string {
  const spaced = text.replace(/ ?@ ?/g, ' @ ').replace(/\s+/g, ' ').trim();
  const phrased = PHRASES.reduce((name, [pattern, words]) => name.replace(pattern, words), spaced);
  const tokens = phrased.match(TOKEN) ?? [];
  let index = 0;
  return phrased.replace(TOKEN, () => inFull(tokens, index++)).replace(/^opposite/, 'Opposite');
}
