import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { NewReport, QueuedClue, Report } from '../../src/core/models/moderation';
import { spokenName } from '../../src/core/wording/spoken-names';
import { SERVER_LIMITS } from '../limits';
import { selectClues, toClue } from './clues';
import type { Db } from './tables';

const STOP_COLUMNS = ['stops.name as stopName', 'stops.streetSide'] as const;

function withStop<Row extends { stopId: string; stopName: string; streetSide: string }>(row: Row) {
  const { stopName: name, streetSide, ...rest } = row;
  return { ...rest, stop: { id: row.stopId, name, spokenName: spokenName(name), streetSide } };
}

async function countApprovedBy(db: Db, authorIds: (string | null)[]): Promise<Map<string | null, number>> {
  const rows = await db
    .selectFrom('clues')
    .select(['authorId', sql<number>`count(*)`.as('count')])
    .where('authorId', 'in', [...new Set(authorIds)])
    .where('status', '=', 'approved')
    .groupBy('authorId')
    .execute();
  return new Map(rows.map((row) => [row.authorId, row.count]));
}

/** Pending clues, and approved ones with a flag. Flagged ones come first, then the longest waiting. */
export async function listQueue(db: Db): Promise<QueuedClue[]> {
  const rows = await selectClues(db)
    .innerJoin('stops', 'stops.id', 'clues.stopId')
    .select(STOP_COLUMNS)
    // Worded so that SQLite starts from the few waiting ids: UNION, or status without the +, scans every clue.
    .where(
      sql<boolean>`clues.id IN (SELECT id FROM clues WHERE status = 'pending' UNION ALL SELECT clueId FROM flags)
        AND +status IN ('pending', 'approved')`,
    )
    .orderBy(sql`flagCount = 0, updatedAt`)
    .limit(SERVER_LIMITS.moderationList)
    .execute();
  const authorCounts = await countApprovedBy(
    db,
    rows.map((row) => row.authorId),
  );
  const flaggedIds = rows.filter((row) => row.flagCount > 0).map((row) => row.id);
  const flags = await db
    .selectFrom('flags')
    .selectAll()
    .where('clueId', 'in', flaggedIds)
    .orderBy('createdAt')
    .execute();

  return rows.map((row) => ({
    ...withStop(toClue(row)),
    authorCount: authorCounts.get(row.authorId) ?? 0,
    flags: flags
      .filter((flag) => flag.clueId === row.id)
      .map(({ reason, createdAt }) => ({ reason, createdAt })),
  }));
}

export async function addReport(
  db: Db,
  stopId: string,
  { id = randomUUID(), reason }: NewReport,
): Promise<string> {
  const createdAt = new Date().toISOString();
  await db.insertInto('reports').orIgnore().values({ id, stopId, reason, createdAt, dismissed: 0 }).execute();
  return id;
}

export async function listReports(db: Db): Promise<Report[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('stops', 'stops.id', 'reports.stopId')
    .select(['reports.id', 'stopId', 'reason', 'createdAt', ...STOP_COLUMNS])
    .where('dismissed', '=', 0)
    .orderBy('createdAt')
    .limit(SERVER_LIMITS.moderationList)
    .execute();
  return rows.map(withStop);
}

/** The text goes but the id stays, so that a replayed report does not return to the queue. */
export async function dismissReport(db: Db, id: string): Promise<void> {
  await db.updateTable('reports').set({ dismissed: 1, reason: '' }).where('id', '=', id).execute();
}
