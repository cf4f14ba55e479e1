import type { Beacon } from '../../src/core/models/stop';
import { findSite, tiedTo } from './sites';
import { bit, type Db } from './tables';

/** Loading a beacon vouches that it is where its stop now stands. */
export function replaceBeacons(db: Db, beacons: Beacon[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.deleteFrom('beacons').execute();
    for (const beacon of beacons) {
      const site = tiedTo(await findSite(trx, beacon.stopId));
      await trx
        .insertInto('beacons')
        .values({ ...beacon, ...site, active: bit(beacon.active) })
        .execute();
    }
  });
}

export async function loadActiveBeacons(db: Db): Promise<Beacon[]> {
  const rows = await db
    .selectFrom('beacons')
    .select(['id', 'stopId', 'uuid', 'major', 'minor', 'txPowerDbm'])
    .where('active', '=', 1)
    .where('stopMove', 'is', null)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, active: true }));
}
