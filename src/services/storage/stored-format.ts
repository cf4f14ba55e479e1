import type * as z from 'zod';

const FORMAT_VERSION = 2;
/** Each has a fixture. An entry's schema also reads its earlier shapes, and gives new fields their defaults. */
const READABLE_VERSIONS: unknown[] = [1, FORMAT_VERSION];

export const encodeStored = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** What `encodeStored` was given, or undefined if the text is damaged. */
export function decodeStored(text: string): unknown {
  try {
    const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
    return READABLE_VERSIONS.includes(version) ? data : undefined;
  } catch {
    return undefined;
  }
}

/** The items of a list, or the fields of a record, that are still whole. */
export function salvage<T>(schema: z.ZodType<T>, data: unknown, initial: T): T {
  const broken = new Set(schema.safeParse(data).error?.issues.map((issue) => issue.path[0]));
  if (broken.has(undefined)) return initial;
  const kept = Array.isArray(data)
    ? data.filter((_, index) => !broken.has(index))
    : { ...initial, ...Object.fromEntries(Object.entries(data ?? {}).filter(([key]) => !broken.has(key))) };
  return schema.safeParse(kept).data ?? initial;
}
