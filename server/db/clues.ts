import { type InferResult, sql, type UpdateObject } from 'kysely';

import type { Clue, RiderClue, StopMove } from '../../src/core/models/clue';
import { addTo } from '../../src/core/utils/collections';
import type { Db, Tables } from './tables';

const FLAGS_TO_WITHDRAW = 3;

/** How many people's flags count. A deleted account's userId is null, which count() skips. */
const FLAG_COUNT = sql<number>`(SELECT count(DISTINCT userId) FROM flags WHERE clueId = clues.id AND state = 'counted')`;

/** What keeps a clue pending although its approval is current. */
const IS_HELD_BACK = sql<boolean>`(stopMove IS NOT NULL OR ${FLAG_COUNT} >= ${FLAGS_TO_WITHDRAW})`;

/** Clue rows with their flag counts. Pass each through `toClue`. */
export const selectClues = (db: Db) =>
  db
    .selectFrom('clues')
    .select(['id', 'stopId', 'authorId', 'kind', 'text', 'approachBearingDeg', 'distanceFromSignFt'])
    .select(['lat', 'lon', 'status', 'rejectReason', 'stopMove', 'createdAt', 'updatedAt'])
    .select(FLAG_COUNT.as('flagCount'));

type ClueRow = InferResult<ReturnType<typeof selectClues>>[number];

/** Only permanent landmarks are accepted, so the table has no column for it. */
export const toClue = ({ stopMove, ...row }: ClueRow): Clue => ({
  ...row,
  permanent: true,
  stopMove: stopMove ? (JSON.parse(stopMove) as StopMove) : undefined,
});

const WALKING_ORDER = sql`approachBearingDeg, distanceFromSignFt DESC, createdAt, id`;

export async function findClue(db: Db, id: string): Promise<Clue | undefined> {
  const row = await selectClues(db).where('id', '=', id).executeTakeFirst();
  return row && toClue(row);
}

export async function listCluesAt(db: Db, stopId: string): Promise<Clue[]> {
  return (await selectClues(db).where('stopId', '=', stopId).orderBy(WALKING_ORDER).execute()).map(toClue);
}

/** The clues that riders get at each of these stops. */
export async function loadRiderClues(db: Db, stopIds: string[]): Promise<Map<string, RiderClue[]>> {
  const rows = await db
    .selectFrom('clues')
    .select(['stopId', 'id', 'status', 'kind', 'approachBearingDeg', 'distanceFromSignFt', 'text'])
    .where('stopId', 'in', stopIds)
    .where('status', '=', 'approved')
    .orderBy(WALKING_ORDER)
    .execute();
  const clues = new Map(stopIds.map((id): [string, RiderClue[]] => [id, []]));
  for (const { stopId, ...clue } of rows) addTo(clues, stopId, clue);
  return clues;
}

/** Makes a new version of a clue. One with a current approval then goes to riders unless it is held back. */
export async function reviseClue(
  db: Db,
  { id }: Pick<Clue, 'id'>,
  change: UpdateObject<Tables, 'clues'> = {},
): Promise<void> {
  const update = db.updateTable('clues').where('id', '=', id);
  // updatedAt is also the version, so it moves on even within one millisecond.
  const now = new Date().toISOString();
  const updatedAt = sql<string>`max(${now}, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))`;
  await update.set({ ...change, updatedAt }).execute();
  await update
    .set({ status: sql`iif(${IS_HELD_BACK}, 'pending', 'approved')` })
    .where('approval', '=', 'current')
    .execute();
}

/** Gives riders the clues that nothing holds back any longer, and says how many. */
export async function restoreClues(db: Db): Promise<number> {
  const freed = await db
    .selectFrom('clues')
    .select('id')
    .where(sql<boolean>`status = 'pending' AND approval = 'current' AND NOT ${IS_HELD_BACK}`)
    .execute();
  for (const clue of freed) await reviseClue(db, clue);
  return freed.length;
}
