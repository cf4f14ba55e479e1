import { sql } from 'kysely';

import type { ClueAtStop, ListPage, PageRange, QueuedClue } from '../../src/core/models/moderation';
import { addTo } from '../../src/core/utils/collections';
import { SERVER_LIMITS } from '../limits';
import { loadRiderClues, selectClues, toClue } from './clues';
import { countRows, withStops } from './lists';
import type { Db } from './tables';

const FLAGGED_IDS = sql`SELECT clueId FROM flags WHERE state != 'overruled'`;

// Worded so that SQLite starts from the few waiting ids: UNION, or status without the +, scans every clue.
const IS_WAITING = sql<boolean>`id IN (SELECT id FROM clues WHERE status = 'pending' UNION ALL ${FLAGGED_IDS})
  AND +status IN ('pending', 'approved')`;

const IS_IN_DOUBT = sql`(stopMove IS NOT NULL OR id IN (${FLAGGED_IDS}))`;

/** A stop's clues stay together. Stops with a clue in doubt come first, then those that have waited longest. */
const QUEUE_ORDER = sql`max(${IS_IN_DOUBT}) OVER (PARTITION BY stopId) DESC,
  min(updatedAt) OVER (PARTITION BY stopId), stopId, ${IS_IN_DOUBT} DESC, updatedAt, id`;

/** These users by id, each with how many approved clues they have. */
async function loadPeople(db: Db, ids: (string | null)[]) {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .select(
      sql<number>`(SELECT count(*) FROM clues WHERE authorId = users.id AND status = 'approved')`.as(
        'approved',
      ),
    )
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(rows.map((row) => [row.id as string | null, row]));
}

async function loadOpenFlags(db: Db, clueIds: string[]): Promise<Map<string, QueuedClue['flags']>> {
  const rows = await db
    .selectFrom('flags')
    .selectAll()
    .where('clueId', 'in', clueIds)
    .where('state', '!=', 'overruled')
    .orderBy('createdAt')
    .execute();
  const people = await loadPeople(
    db,
    rows.map((row) => row.userId),
  );
  const flags = new Map<string, QueuedClue['flags']>();
  for (const { clueId, userId, state, reason, createdAt } of rows) {
    const user = people.get(userId) ?? null;
    addTo(flags, clueId, { user, reason, createdAt, counted: user !== null && state === 'counted' });
  }
  return flags;
}

/** Pending clues, and approved ones with a flag. */
export async function listQueue(db: Db, { offset, limit }: PageRange): Promise<ListPage<QueuedClue>> {
  const waiting = selectClues(db).where(IS_WAITING);
  const rows = await waiting.orderBy(QUEUE_ORDER).limit(limit).offset(offset).execute();
  const authors = await loadPeople(
    db,
    rows.map((row) => row.authorId),
  );
  const flags = await loadOpenFlags(
    db,
    rows.map((row) => row.id),
  );
  const heard = await loadRiderClues(
    db,
    rows.map((row) => row.stopId),
  );
  const items = (await withStops(db, rows.map(toClue))).map((clue) => ({
    ...clue,
    stop: { ...clue.stop, clues: heard.get(clue.stopId)! },
    author: authors.get(clue.authorId) ?? null,
    authorCount: authors.get(clue.authorId)?.approved ?? 0,
    flags: flags.get(clue.id) ?? [],
  }));
  return { items, total: await countRows(db, waiting) };
}

/** An author's rejected clues, the latest first. Those at removed stops are left out, since they cannot be opened. */
export async function listRejections(db: Db, authorId: string): Promise<ClueAtStop[]> {
  const rows = await selectClues(db)
    .where('authorId', '=', authorId)
    .where('status', '=', 'rejected')
    .where(sql<boolean>`(SELECT NOT removed FROM stops WHERE stops.id = stopId)`)
    .orderBy('updatedAt', 'desc')
    .limit(SERVER_LIMITS.moderationList)
    .execute();
  return withStops(db, rows.map(toClue));
}
