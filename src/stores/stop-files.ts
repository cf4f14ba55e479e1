import * as z from 'zod';

import { stopWithCluesSchema } from '@/core/models/stop';
import { storage } from '@/services/storage';

import { decodeStored, encodeStored } from './stored-format';

/** A removed stop stays cached, with no clues, so that its screen can still name it. */
const cachedStopSchema = stopWithCluesSchema.extend({ removed: z.boolean().optional() });
export type CachedStop = z.infer<typeof cachedStopSchema>;

const FOLDER = 'stops/';
/** Android gives AsyncStorage 6 MB in all, and the rider's own data must always fit beside the cache. */
export const CACHE_BUDGET_BYTES = 3_000_000;
/** Android cannot read back an entry of about 2 MB. */
const ENTRY_LIMIT_BYTES = 500_000;

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/** One entry a stop, so that damage costs one stop and a refresh rewrites only what changed. */
export async function readStopFiles(): Promise<CachedStop[]> {
  const texts = await storage.readMany(await storage.namesUnder(FOLDER));
  return texts.flatMap((text) => cachedStopSchema.safeParse(text && decodeStored(text)).data ?? []);
}

/** Stores as many of `stops` as the budget allows, in order, and drops every other entry. */
export async function writeStopFiles(stops: CachedStop[]): Promise<void> {
  const wanted = new Map<string, string>();
  let room = CACHE_BUDGET_BYTES;
  for (const stop of stops) {
    const text = encodeStored(stop);
    const bytes = byteLength(text);
    if (bytes > Math.min(room, ENTRY_LIMIT_BYTES)) continue;
    room -= bytes;
    wanted.set(FOLDER + stop.id, text);
  }
  const names = await storage.namesUnder(FOLDER);
  const texts = await storage.readMany(names);
  const unchanged = new Set(names.filter((name, index) => wanted.get(name) === texts[index]));
  // Removing first means that a failed write cannot leave a withdrawn clue behind.
  await storage.removeMany(names.filter((name) => !unchanged.has(name)));
  await storage.writeMany([...wanted].filter(([name]) => !unchanged.has(name)));
}
