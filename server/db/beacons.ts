import { inBatches } from './batches';
import { bit, type Db } from './tables';
import type { Beacon } from '../../src/core/models/stop';

export function replaceBeacons(db: Db, beacons: Beacon[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.deleteFrom('beacons').execute();
    for (const batch of inBatches(beacons.map((beacon) => ({ ...beacon, active: bit(beacon.active) })))) {
      await trx.insertInto('beacons').values(batch).execute();
    }
  });
}

export async function loadActiveBeacons(db: Db): Promise<Beacon[]> {
  const rows = await db.selectFrom('beacons').selectAll().where('active', '=', 1).orderBy('id').execute();
  return rows.map((row) => ({ ...row, active: true }));
}
