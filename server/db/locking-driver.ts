import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, type DatabaseConnection, SqliteDriver } from 'kysely';

/** How long a write waits for another process, such as an import, to finish its own. */
export const LOCK_WAIT_MS = 15_000;
const RETRY_MS = 25;

const isLocked = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** Waits for another process's write lock without blocking. SQLite's own wait would hold up every request. */
export class LockingDriver extends SqliteDriver {
  /** Takes the write lock up front. Otherwise a write by another process fails a transaction that began by reading. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.whenUnlocked(() => connection.executeQuery(query)),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  private async whenUnlocked<T>(attempt: () => Promise<T>): Promise<T> {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        if (!isLocked(error) || performance.now() > deadline) throw error;
      }
      // A transaction already holds the lock, so none is open here, and others can use the connection.
      await super.releaseConnection();
      await sleep(RETRY_MS);
      await super.acquireConnection();
    }
  }
}
