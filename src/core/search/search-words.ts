const numbered = (words: string, first: number, step = 1): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

const NUMBERS = new Map([
  ...numbered('one two three four five six seven eight nine ten', 1),
  ...numbered('eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 11),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
]);

const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const ORDINAL_DIGITS = '1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th'.split(' ');

/** Each way of writing an ordinal to the other, since the feed has both "Third Ave" and "3rd Ave". */
export const OTHER_ORDINAL: ReadonlyMap<string, string> = new Map(
  ORDINAL_WORDS.flatMap((word, index): [string, string][] => [
    [word, ORDINAL_DIGITS[index]!],
    [ORDINAL_DIGITS[index]!, word],
  ]),
);

/** Lower-case words without accents, apostrophes or punctuation. */
export function plainWords(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`ʼ]/g, '');
  return plain.match(/[a-z\d]+/g) ?? [];
}

/** Dictation may spell a number out: "seventy one" is 71 and "one eleven" is 111. */
export function joinAsDigits(words: string[]): string {
  return words
    .map((word, index) => {
      const value = NUMBERS.get(word);
      if (value === undefined) return word;
      const unitFollows = (NUMBERS.get(words[index + 1] ?? '') ?? 10) < 10;
      return value >= 20 && unitFollows ? value / 10 : value;
    })
    .join('');
}
