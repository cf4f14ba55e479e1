import * as z from 'zod';

import type { Db, Tables } from './tables';

type Key = Tables['meta']['key'];

export async function readMeta(db: Db, key: Key): Promise<string | undefined> {
  return (await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst())?.value;
}

export async function readJsonMeta<T>(db: Db, key: Key): Promise<T | null> {
  return JSON.parse((await readMeta(db, key)) ?? 'null') as T | null;
}

export async function writeMeta(db: Db, key: Key, value: string): Promise<void> {
  await db.replaceInto('meta').values({ key, value }).execute();
}

/** Stores the value unless there is one already, and returns whichever stands. */
export async function settleMeta(db: Db, key: Key, value: string): Promise<string> {
  await db.insertInto('meta').orIgnore().values({ key, value }).execute();
  return (await readMeta(db, key))!;
}

/** Anyone may read this, so it holds no cause: that could name a file or an address with a key in it. */
export const lastImportSchema = z.object({
  at: z.string(),
  outcome: z.enum(['imported', 'refused', 'failed']),
});
export type LastImport = z.infer<typeof lastImportSchema>;

export const recordImport = (db: Db, outcome: LastImport['outcome']): Promise<void> =>
  writeMeta(db, 'lastImport', JSON.stringify({ at: new Date().toISOString(), outcome }));

export const readLastImport = (db: Db): Promise<LastImport | null> => readJsonMeta(db, 'lastImport');
