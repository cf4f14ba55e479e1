import * as z from 'zod';

import { stopWithCluesSchema } from '@/core/models/stop';
import { getOrCreate } from '@/core/utils/collections';
import type { LatLon } from '@/core/utils/geometry';

import { storage } from './storage';
import { decodeStored, encodeStored } from './stored-format';

/** A removed stop stays cached, with no clues, so that its screen can still name it. */
const cachedStopSchema = stopWithCluesSchema.extend({ removed: z.boolean().optional() });
export type CachedStop = z.infer<typeof cachedStopSchema>;

/** A stop and its stored text. Launch reads hundreds and shows ten, so each is checked when first opened. */
export interface StopFile extends LatLon {
  id: string;
  text: string;
  /** The same object every time, or undefined if it is damaged. */
  open(): CachedStop | undefined;
}

const FOLDER = 'stops/';
/** Android gives AsyncStorage 6 MB in all, and the rider's own data must always fit beside the cache. */
export const CACHE_BUDGET_BYTES = 3_000_000;
/** Android cannot read back an entry of about 2 MB. */
const ENTRY_LIMIT_BYTES = 500_000;

/** What each entry is known to hold. */
let onDisk = new Map<string, StopFile>();
const sizes = new WeakMap<StopFile, number>();

const bytesOf = (file: StopFile): number =>
  getOrCreate(sizes, file, () => new TextEncoder().encode(file.text).length);

export function toStopFile(stop: CachedStop): StopFile {
  return { id: stop.id, lat: stop.lat, lon: stop.lon, text: encodeStored(stop), open: () => stop };
}

function fromText(text: string): StopFile | undefined {
  const data = decodeStored(text) as Partial<CachedStop> | undefined;
  const { id, lat, lon } = data ?? {};
  if (typeof id !== 'string' || typeof lat !== 'number' || typeof lon !== 'number') return undefined;
  let checked: z.ZodSafeParseResult<CachedStop> | undefined;
  return { id, lat, lon, text, open: () => (checked ??= cachedStopSchema.safeParse(data)).data };
}

/** One entry a stop, so that damage costs one stop and a refresh rewrites only what changed. */
export async function readStopFiles(): Promise<StopFile[]> {
  const names = await storage.namesUnder(FOLDER);
  const texts = await storage.readMany(names);
  onDisk = new Map();
  texts.forEach((text, index) => {
    const file = text && fromText(text);
    if (file) onDisk.set(names[index]!, file);
  });
  return [...onDisk.values()];
}

/** Stores as many of `files` as the budget allows, in order, and drops every other entry. */
export async function writeStopFiles(files: StopFile[]): Promise<void> {
  const wanted = new Map<string, StopFile>();
  let room = CACHE_BUDGET_BYTES;
  for (const file of files) {
    const bytes = bytesOf(file);
    if (bytes > Math.min(room, ENTRY_LIMIT_BYTES)) continue;
    room -= bytes;
    wanted.set(FOLDER + file.id, file);
  }
  const names = await storage.namesUnder(FOLDER);
  const unchanged = new Set(
    names.filter((name) => wanted.has(name) && wanted.get(name) === onDisk.get(name)),
  );
  onDisk = new Map([...wanted].filter(([name]) => unchanged.has(name)));
  // Removing first means that a failed write cannot leave a withdrawn clue behind.
  await storage.removeMany(names.filter((name) => !unchanged.has(name)));
  const changed = [...wanted].filter(([name]) => !unchanged.has(name));
  await storage.writeMany(changed.map(([name, file]) => [name, file.text]));
  onDisk = wanted;
}
