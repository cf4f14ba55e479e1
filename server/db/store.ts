import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, type DatabaseConnection, Kysely, SqliteDialect, SqliteDriver } from 'kysely';

import type { DataKind } from '../settings';
import { settleMeta } from './meta';
import { migrate } from './migrations/migrate';
import type { Db, Tables } from './tables';

export const databasePath = (dataDir: string): string => join(dataDir, 'navigator.sqlite');

export interface Store {
  db: Db;
  dataDir: string;
  /** Changes whenever another process, such as an import, has written. */
  outsideVersion: () => number;
  /** Copies the database as it stands, even while it is being written. */
  backUpTo: (path: string) => Promise<unknown>;
  close: () => Promise<void>;
}

/** Takes the write lock up front. Otherwise a write by another process fails a transaction that began by reading. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function openSqlite(path: string): Sqlite.Database {
  try {
    // It holds the signing key, and SQLite would make it readable by all. Its journals take the same mode.
    if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
    const sqlite = new Sqlite(path, { timeout: 15_000 });
    sqlite.pragma('journal_mode = WAL');
    // An acknowledged write must survive a power cut.
    sqlite.pragma('synchronous = FULL');
    migrate(sqlite);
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
  const dataVersion = database.prepare<[], number>('PRAGMA data_version').pluck();
  return {
    db,
    dataDir,
    outsideVersion: () => dataVersion.get()!,
    backUpTo: (path) => db.connection().execute(async () => database.prepare('VACUUM INTO ?').run(path)),
    close: async () => {
      await db.destroy();
      database.close();
    },
  };
}
