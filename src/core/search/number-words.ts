const numbered = (words: string, first: number, step = 1): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

const NUMBERS = new Map([
  ...numbered('zero one two three four five six seven eight nine ten', 0),
  ...numbered('eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 11),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
  ['thousand', 1000],
]);

const ORDINALS = [
  ...numbered('first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth', 1),
  ...numbered('thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth', 13),
].map(([word, value]) => [word, value + (['st', 'nd', 'rd'][value - 1] ?? 'th')] as const);

/** From a word to its digits and back, since the feed has both "Third Ave" and "3rd Ave". */
export const OTHER_NUMERAL: ReadonlyMap<string, string> = new Map(
  [...NUMBERS, ...ORDINALS].flatMap(([word, digits]): [string, string][] => [
    [word, String(digits)],
    [String(digits), word],
  ]),
);

const NUMBER = `(?:(?:a )?(?:hundred|thousand)(?: and)?|${[...NUMBERS.keys()].join('|')})\\b`;
const SPELLED_NUMBER = new RegExp(`\\b${NUMBER}(?: (?:${NUMBER}|oh?\\b))*`, 'g');

function digitsOf(spelled: string): string {
  const values = spelled
    .split(' ')
    .filter((word) => word !== 'a' && word !== 'and')
    .map((word) => NUMBERS.get(word) ?? 0);
  if (values.every((value) => value < 100)) {
    const isUnit = (value = 0): boolean => value > 0 && value < 10;
    return values.map((value, at) => (value >= 20 && isUnit(values[at + 1]) ? value / 10 : value)).join('');
  }
  let total = 0;
  for (const value of values) {
    const group = total % 1000;
    total += value < 100 ? value : (group || 1) * value - group;
  }
  return String(total);
}

/** Dictation may spell a number out: "twenty forty six", "one oh one", "two thousand and forty six". */
export const withDigits = (words: string[]): string[] =>
  words.join(' ').replace(SPELLED_NUMBER, digitsOf).split(' ').filter(Boolean);
