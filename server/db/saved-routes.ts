import { LIMITS } from '../../src/core/models/limits';
import type { MergeOrder, SavedRoute } from '../../src/core/models/saved-route';
import { EMPTY_BACKUP, mergeIntoBackup, type RouteBackup } from '../accounts/route-backup';
import { Refused } from '../refusal';
import type { Db } from './tables';

async function loadBackup(db: Db, userId: string): Promise<RouteBackup> {
  const row = await db
    .selectFrom('routeBackups')
    .select('backup')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ? (JSON.parse(row.backup) as RouteBackup) : EMPTY_BACKUP;
}

const liveRoutes = (backup: RouteBackup, userId: string): SavedRoute[] =>
  backup.entries.map(({ route }) => ({ ...route, userId }));

export const listSavedRoutes = async (db: Db, userId: string): Promise<SavedRoute[]> =>
  liveRoutes(await loadBackup(db, userId), userId);

export function backUpSavedRoutes(
  db: Db,
  userId: string,
  sent: SavedRoute[],
  order: MergeOrder = 'sent',
): Promise<SavedRoute[]> {
  return db.transaction().execute(async (trx) => {
    const backup = mergeIntoBackup(await loadBackup(trx, userId), sent, order);
    if (backup.entries.length > LIMITS.savedRouteRecords) {
      const message = `An account can back up ${LIMITS.savedRouteRecords} saved routes. Delete some first.`;
      throw new Refused(422, 'too_many_saved_routes', message);
    }
    await trx
      .replaceInto('routeBackups')
      .values({ userId, backup: JSON.stringify(backup) })
      .execute();
    return liveRoutes(backup, userId);
  });
}
