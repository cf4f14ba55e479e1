/** A sentence, or one left out. */
export type Sentence = string | null | undefined | false;

export const joinSentences = (sentences: Sentence[]): string => sentences.filter(Boolean).join(' ');

/** A volunteer may leave off the full stop, and speech would then run on into the next sentence. */
export const asSentence = (text: string): string => (/[.!?]["'”’)]?$/.test(text) ? text : `${text}.`);
