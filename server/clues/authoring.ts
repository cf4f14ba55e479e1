import { sql } from 'kysely';

import type { User } from '../../src/core/models/account';
import {
  changesNothing,
  type Clue,
  type ClueContent,
  isWithinCaptureRange,
  type NewClue,
} from '../../src/core/models/clue';
import type { Stop } from '../../src/core/models/stop';
import { findClue, reviseClue } from '../db/clues';
import { findSite, tiedTo } from '../db/sites';
import type { Db } from '../db/tables';
import { SERVER_LIMITS } from '../limits';
import { Refused } from '../refusal';

export async function requireClue(db: Db, id: string): Promise<Clue> {
  const clue = await findClue(db, id);
  if (!clue) throw new Refused(404, 'clue_not_found', 'That clue no longer exists.');
  return clue;
}

export function requireNotRetired(clue: Clue): void {
  if (clue.status === 'retired')
    throw new Refused(409, 'clue_retired', 'That clue has been retired for good.');
}

function requireAuthor(clue: Clue, user: User): void {
  if (clue.authorId !== user.id) throw new Refused(403, 'not_author', 'You can only change your own clues.');
}

async function requireRoomAt(db: Db, stopId: string, author: User): Promise<void> {
  const atStop = await db.selectFrom('clues').select('authorId').where('stopId', '=', stopId).execute();
  const limit = SERVER_LIMITS.cluesPerAuthorAtStop;
  if (atStop.filter((clue) => clue.authorId === author.id).length >= limit) {
    throw new Refused(
      422,
      'too_many_clues',
      `You have ${limit} clues at this stop. Delete one to add another.`,
    );
  }
}

/** Clues that were once approved are left out, so that others' flags cannot use up an author's room. */
async function requireRoomInQueue(db: Db, author: User): Promise<void> {
  const waiting = await db
    .selectFrom('clues')
    .select('id')
    .where('authorId', '=', author.id)
    .where('status', '=', 'pending')
    .where('approval', 'is', null)
    .execute();
  if (waiting.length >= SERVER_LIMITS.pendingCluesPerAuthor) {
    const message = `You have ${waiting.length} clues waiting for review. Add more once some have been reviewed.`;
    throw new Refused(422, 'too_many_pending', message);
  }
}

/** A replay changes nothing and gets the clue as it now stands, even if its stop has since moved or gone. */
export function addClue(
  db: Db,
  author: User,
  { permanent: _always, ...draft }: NewClue,
  requireStop: (id: string) => Pick<Stop, 'lat' | 'lon'>,
): Promise<{ clue: Clue; isNew: boolean }> {
  return db.transaction().execute(async (trx) => {
    const stored = await findClue(trx, draft.id);
    if (stored?.authorId === author.id) return { clue: stored, isNew: false };
    if (stored) throw new Refused(409, 'clue_id_taken', 'Another clue already has that id.');
    if (await trx.selectFrom('deletedClues').select('id').where('id', '=', draft.id).executeTakeFirst()) {
      throw new Refused(410, 'clue_deleted', 'That clue has already been deleted.');
    }
    if (!isWithinCaptureRange(draft, requireStop(draft.stopId))) {
      throw new Refused(422, 'too_far', 'Move closer to the stop to add clues.');
    }
    await requireRoomAt(trx, draft.stopId, author);
    await requireRoomInQueue(trx, author);

    const site = tiedTo(await findSite(trx, draft.stopId));
    const now = new Date().toISOString();
    await trx
      .insertInto('clues')
      .values({ ...draft, ...site, authorId: author.id, status: 'pending', createdAt: now, updatedAt: now })
      .execute();
    return { clue: await requireClue(trx, draft.id), isNew: true };
  });
}

/** An edit sends the clue back to pending, unless it changes nothing. */
export function editClue(db: Db, author: User, id: string, { permanent: _always, ...content }: ClueContent) {
  return db.transaction().execute(async (trx): Promise<Clue> => {
    const clue = await requireClue(trx, id);
    requireAuthor(clue, author);
    if (changesNothing(content, clue)) return clue;
    requireNotRetired(clue);
    const approval = sql<'outdated' | null>`iif(approval IS NULL, NULL, 'outdated')`;
    await reviseClue(trx, clue, { ...content, status: 'pending', rejectReason: null, approval });
    return requireClue(trx, id);
  });
}

export function deleteClue(db: Db, author: User, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const clue = await findClue(trx, id);
    if (!clue) return;
    requireAuthor(clue, author);
    await trx.deleteFrom('clues').where('id', '=', id).execute();
    await trx.insertInto('deletedClues').values({ id }).execute();
  });
}
