import { sql } from 'kysely';

import { type Site, stopMove } from '../stops/stop-move';
import { reviseClue } from './clues';
import type { Db } from './tables';

/** The columns that tie a clue or a beacon to where this stop stands. */
export const tiedTo = ({ lat, lon, busHeadingDeg }: Site) => ({
  siteLat: lat,
  siteLon: lon,
  siteHeadingDeg: busHeadingDeg,
  stopMove: null,
});

export const findSite = (db: Db, stopId: string): Promise<Site> =>
  db
    .selectFrom('stops')
    .select(['lat', 'lon', 'busHeadingDeg'])
    .where('id', '=', stopId)
    .executeTakeFirstOrThrow();

/** The rows of a table that are out of step with their stops, each with the change that it needs. */
async function findChanges(db: Db, table: 'clues' | 'beacons') {
  const rows = await db
    .selectFrom(db.dynamic.table(table).as('tied'))
    .innerJoin('stops', 'stops.id', 'tied.stopId')
    .select(['tied.id', 'siteLat', 'siteLon', 'siteHeadingDeg', 'stopMove'])
    .select(['stops.lat', 'stops.lon', 'busHeadingDeg'])
    .where(
      sql<boolean>`(siteLat, siteLon, siteHeadingDeg, stopMove) IS NOT (stops.lat, stops.lon, busHeadingDeg, NULL)`,
    )
    .execute();
  return rows.flatMap((row) => {
    const move = stopMove({ lat: row.siteLat, lon: row.siteLon, busHeadingDeg: row.siteHeadingDeg }, row);
    const change = {
      stopMove: move && JSON.stringify(move),
      // A site whose side was unknown takes the first heading that its stop is given there.
      siteHeadingDeg: row.siteHeadingDeg ?? (move ? null : row.busHeadingDeg),
    };
    const isSame = change.stopMove === row.stopMove && change.siteHeadingDeg === row.siteHeadingDeg;
    return isSame ? [] : { id: row.id, change };
  });
}

/** Withholds the clues and beacons of stops that have moved, and restores those of stops that are back. Gives all that is withheld. */
export async function checkSites(db: Db): Promise<{ clues: number; beaconStopIds: string[] }> {
  for (const { id, change } of await findChanges(db, 'clues')) await reviseClue(db, { id }, change);
  for (const { id, change } of await findChanges(db, 'beacons')) {
    await db.updateTable('beacons').set(change).where('id', '=', id).execute();
  }
  const moved = sql<boolean>`stopMove IS NOT NULL`;
  const clues = await db
    .selectFrom('clues')
    .select('id')
    .where(moved)
    .where('approval', '=', 'current')
    .execute();
  const beacons = await db
    .selectFrom('beacons')
    .select('stopId')
    .distinct()
    .where(moved)
    .where('active', '=', 1)
    .execute();
  return { clues: clues.length, beaconStopIds: beacons.map((beacon) => beacon.stopId) };
}
