import * as z from 'zod';

import { readJsonMeta, writeMeta } from './meta';
import type { Db } from './tables';

/** Anyone may read this, so it holds no cause: that could name a file or an address with a key in it. */
export const lastImportSchema = z.object({
  at: z.string(),
  outcome: z.enum(['imported', 'refused', 'failed']),
});
export type LastImport = z.infer<typeof lastImportSchema>;

export const recordImport = (db: Db, outcome: LastImport['outcome']): Promise<void> =>
  writeMeta(db, 'lastImport', JSON.stringify({ at: new Date().toISOString(), outcome }));

export const readLastImport = (db: Db): Promise<LastImport | null> => readJsonMeta(db, 'lastImport');
