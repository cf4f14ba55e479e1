import type { Generated, Kysely } from 'kysely';

import type { User } from '../../src/core/models/account';
import type { Clue } from '../../src/core/models/clue';
import type { Beacon } from '../../src/core/models/stop';
import type { NetworkStop } from '../stops/network';

/** SQLite has no booleans. */
type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** Where the stop stood when a clue was written or last approved, or a beacon was loaded. */
interface SiteColumns {
  siteLat: number;
  siteLon: number;
  siteHeadingDeg: number | null;
  /** JSON of `StopMove`, while the stop stands elsewhere. */
  stopMove: string | null;
}

export interface Tables {
  meta: {
    key:
      | 'kind'
      | 'signingKey'
      | 'sampleSeeded'
      | 'importedAt'
      | 'lastImport'
      | 'publicRouteIds'
      | 'trips'
      | 'stations';
    value: string;
  };
  stops: Omit<NetworkStop, 'outdoor' | 'inRoadway' | 'routes'> & {
    outdoor: Bit;
    inRoadway: Bit;
    /** JSON of `StopRoute[]`. */
    routes: string;
    /** A stop that leaves the feed is kept, with its clues, in case it returns. */
    removed: Bit;
  };
  beacons: Omit<Beacon, 'active'> & SiteColumns & { active: Bit };
  users: User & { passwordHash: string; suspended: Generated<Bit> };
  sessions: { id: string; userId: string; expiresAt: string };
  clues: Omit<Clue, 'permanent' | 'flagCount' | 'stopMove'> &
    SiteColumns & {
      /** An edit outdates an approval. Flags or a move of the stop only hold the clue back, and can be undone. */
      approval: 'current' | 'outdated' | null;
    };
  /** So that a replayed create cannot bring a clue back. */
  deletedClues: { id: string };
  flags: {
    id: string;
    clueId: string;
    userId: string | null;
    reason: string;
    createdAt: string;
    /** The clue's text when it was flagged. */
    clueText: string;
    /** An approval overrules a clue's flags. The same users' later flags on the same text are uncounted. */
    state: 'counted' | 'uncounted' | 'overruled';
  };
  reports: { id: string; stopId: string; reason: string; createdAt: string; dismissed: Bit };
  /** JSON of `RouteBackup`. */
  routeBackups: { userId: string; backup: string };
}

export type Db = Kysely<Tables>;
