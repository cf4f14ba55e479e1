import type { ParseKeys } from 'i18next';

export type TextKey = ParseKeys;

/** How core words a sentence: by a key of `en.json`. A `count` value picks the plural form. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

/** A sentence, or one left out. */
export type Sentence = string | null | undefined | false;

export const joinSentences = (sentences: Sentence[]): string => sentences.filter(Boolean).join(' ');

export const joinPhrases = (phrases: Sentence[]): string => phrases.filter(Boolean).join(', ');

/** A volunteer may leave off the full stop, and speech would then run on into the next sentence. */
export const asSentence = (text: string): string => (/[.!?]["'”’)]?$/.test(text) ? text : `${text}.`);
