import type { Kysely } from 'kysely';

import type { User } from '../../src/core/models/account';
import type { Clue } from '../../src/core/models/clue';
import type { Beacon } from '../../src/core/models/stop';
import type { StopTables } from './stop-tables';

/** SQLite has no booleans. */
type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

export interface Tables extends StopTables {
  beacons: Omit<Beacon, 'active'> & { active: Bit };
  users: User & { passwordHash: string };
  sessions: { id: string; userId: string; expiresAt: string };
  clues: Omit<Clue, 'permanent' | 'flagCount'>;
  /** So that a replayed create cannot bring a clue back. */
  deletedClues: { id: string };
  flags: { id: string; clueId: string; userId: string | null; reason: string; createdAt: string };
  reports: { id: string; stopId: string; reason: string; createdAt: string; dismissed: Bit };
  /** JSON of `RouteBackup`. */
  routeBackups: { userId: string; backup: string };
}

export type Db = Kysely<Tables>;
