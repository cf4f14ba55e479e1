import { sql } from 'kysely';

import type { Db, Tables } from './tables';
import type { User } from '../../src/core/models/account';
import type { Clue, RiderClue } from '../../src/core/models/clue';
import { addTo } from '../../src/core/utils/collections';

/** Clue rows with their flag counts. Pass each through `toClue`. */
export const selectClues = (db: Db) =>
  db
    .selectFrom('clues')
    .selectAll('clues')
    .select(sql<number>`(SELECT count(*) FROM flags WHERE clueId = clues.id)`.as('flagCount'));

/** Only permanent landmarks are accepted, so the table has no column for it. */
export const toClue = <Row extends Omit<Clue, 'permanent'>>(row: Row): Row & Clue => ({
  ...row,
  permanent: true,
});

const WALKING_ORDER = sql`approachBearingDeg, distanceFromSignFt DESC, createdAt, id`;

export async function findClue(db: Db, id: string): Promise<Clue | undefined> {
  const row = await selectClues(db).where('id', '=', id).executeTakeFirst();
  return row && toClue(row);
}

function maySee(viewer: User | null, clue: Clue): boolean {
  if (clue.status === 'approved' || viewer?.role === 'moderator') return true;
  return viewer?.role === 'volunteer' && (clue.status === 'pending' || clue.authorId === viewer.id);
}

export async function listCluesAt(db: Db, stopId: string, viewer: User | null): Promise<Clue[]> {
  const rows = await selectClues(db).where('stopId', '=', stopId).orderBy(WALKING_ORDER).execute();
  return rows.map(toClue).filter((clue) => maySee(viewer, clue));
}

const approvedClues = (db: Db) => db.selectFrom('clues').where('status', '=', 'approved');

/** The approved clues of each of these stops. */
export async function loadRiderClues(db: Db, stopIds: string[]): Promise<Map<string, RiderClue[]>> {
  const rows = await approvedClues(db)
    .select(['stopId', 'id', 'status', 'kind', 'approachBearingDeg', 'distanceFromSignFt', 'text'])
    .where('stopId', 'in', stopIds)
    .orderBy(WALKING_ORDER)
    .execute();
  const clues = new Map(stopIds.map((id): [string, RiderClue[]] => [id, []]));
  for (const { stopId, ...clue } of rows) addTo(clues, stopId, clue);
  return clues;
}

export async function countRiderClues(db: Db): Promise<Map<string, number>> {
  const rows = await approvedClues(db)
    .select(['stopId', db.fn.countAll<number>().as('count')])
    .groupBy('stopId')
    .execute();
  return new Map(rows.map((row) => [row.stopId, row.count]));
}

/** Changes a clue. `updatedAt` is also its version, so it moves on even within one millisecond. */
export async function reviseClue(
  db: Db,
  clue: Pick<Clue, 'id' | 'updatedAt'>,
  change: Partial<Tables['clues']>,
): Promise<void> {
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(clue.updatedAt) + 1)).toISOString();
  await db
    .updateTable('clues')
    .set({ ...change, updatedAt })
    .where('id', '=', clue.id)
    .execute();
}
