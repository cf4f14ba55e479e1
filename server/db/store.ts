import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';

import type { DataKind } from '../settings';
import { LOCK_WAIT_MS, LockingDriver } from './locking-driver';
import { settleMeta } from './meta';
import { migrate } from './migrations/migrate';
import type { Db, Tables } from './tables';

export const databasePath = (dataDir: string): string => join(dataDir, 'navigator.sqlite');

export interface Store {
  db: Db;
  dataDir: string;
  /** Changes after any write, by this process or another. */
  version: () => number;
  /** Copies the database as it stands, even while it is being written. */
  backUpTo: (path: string) => Promise<unknown>;
  close: () => Promise<void>;
}

function openSqlite(path: string): Sqlite.Database {
  try {
    // It holds the signing key, and SQLite would make it readable by all. Its journals take the same mode.
    if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
    const sqlite = new Sqlite(path, { timeout: LOCK_WAIT_MS });
    sqlite.pragma('journal_mode = WAL');
    // An acknowledged write must survive a power cut.
    sqlite.pragma('synchronous = FULL');
    // What is deleted is overwritten, not just marked free.
    sqlite.pragma('secure_delete = ON');
    migrate(sqlite);
    // From here on, the driver does the waiting.
    sqlite.pragma('busy_timeout = 0');
    return sqlite;
  } catch (cause) {
    throw new Error(`Cannot open the database ${path}`, { cause });
  }
}

/** Opens a data folder, making it if need be. Given a kind, it refuses a folder of the other kind. */
export async function openStore(dataDir: string, kind?: DataKind): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = openSqlite(databasePath(dataDir));
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new LockingDriver({ database });
  const db = new Kysely<Tables>({ dialect });

  const held = kind && (await settleMeta(db, 'kind', kind));
  if (held !== kind) {
    database.close();
    throw new Error(
      `${dataDir} holds ${held} data, which is never mixed with ${kind} data. Set another DATA_DIR.`,
    );
  }
  const othersWrites = database.prepare<[], number>('PRAGMA data_version').pluck();
  const ownWrites = database.prepare<[], number>('SELECT total_changes()').pluck();
  return {
    db,
    dataDir,
    version: () => othersWrites.get()! + ownWrites.get()!,
    backUpTo: (path) => sql`VACUUM INTO ${path}`.execute(db),
    close: async () => {
      await db.destroy();
      database.close();
    },
  };
}
