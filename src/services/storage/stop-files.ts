import * as z from 'zod';

import { stopWithCluesSchema } from '@/core/models/stop';
import { getOrCreate } from '@/core/utils/collections';

import { storage } from './storage';
import { decodeStored, encodeStored } from './stored-format';

/** A removed stop stays cached, with no clues, so that its screen can still name it. */
const cachedStopSchema = stopWithCluesSchema.extend({ removed: z.boolean().optional() });
export type CachedStop = z.infer<typeof cachedStopSchema>;

const FOLDER = 'stops/';
/** Android gives AsyncStorage 6 MB in all, and the rider's own data must always fit beside the cache. */
export const CACHE_BUDGET_BYTES = 3_000_000;
/** Android cannot read back an entry of about 2 MB. */
const ENTRY_LIMIT_BYTES = 500_000;

/** What each entry is known to hold. */
let onDisk = new Map<string, CachedStop>();
const sizes = new WeakMap<CachedStop, number>();

const bytesOf = (stop: CachedStop): number =>
  getOrCreate(sizes, stop, () => new TextEncoder().encode(encodeStored(stop)).length);

/** One entry a stop, so that damage costs one stop and a refresh rewrites only what changed. */
export async function readStopFiles(): Promise<CachedStop[]> {
  const texts = await storage.readMany(await storage.namesUnder(FOLDER));
  const stops = texts.flatMap((text) => cachedStopSchema.safeParse(text && decodeStored(text)).data ?? []);
  onDisk = new Map(stops.map((stop) => [FOLDER + stop.id, stop]));
  return stops;
}

/** Stores as many of `stops` as the budget allows, in order, and drops every other entry. */
export async function writeStopFiles(stops: CachedStop[]): Promise<void> {
  const wanted = new Map<string, CachedStop>();
  let room = CACHE_BUDGET_BYTES;
  for (const stop of stops) {
    const bytes = bytesOf(stop);
    if (bytes > Math.min(room, ENTRY_LIMIT_BYTES)) continue;
    room -= bytes;
    wanted.set(FOLDER + stop.id, stop);
  }
  const names = await storage.namesUnder(FOLDER);
  const unchanged = new Set(
    names.filter((name) => wanted.has(name) && wanted.get(name) === onDisk.get(name)),
  );
  onDisk = new Map([...wanted].filter(([name]) => unchanged.has(name)));
  // Removing first means that a failed write cannot leave a withdrawn clue behind.
  await storage.removeMany(names.filter((name) => !unchanged.has(name)));
  const changed = [...wanted].filter(([name]) => !unchanged.has(name));
  await storage.writeMany(changed.map(([name, stop]) => [name, encodeStored(stop)]));
  onDisk = wanted;
}
