/** How core words a sentence: by a key of `en.json`. A `count` value picks the plural form. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;
