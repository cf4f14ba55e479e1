import { randomUUID } from 'node:crypto';

import type { User } from '../../src/core/models/account';
import { reviseClue } from '../db/clues';
import type { Db } from '../db/tables';
import { DAY_MS, SERVER_LIMITS } from '../limits';
import { Refused } from '../refusal';
import { requireClue } from './authoring';

const flagsBy = (db: Db, user: User) => db.selectFrom('flags').selectAll().where('userId', '=', user.id);

async function requireFlagsLeft(db: Db, user: User): Promise<void> {
  const dayAgo = new Date(Date.now() - DAY_MS).toISOString();
  const limit = SERVER_LIMITS.flagsPerDay;
  if ((await flagsBy(db, user).where('createdAt', '>', dayAgo).execute()).length >= limit) {
    throw new Refused(422, 'too_many_flags', `You can send ${limit} flags a day. Try again tomorrow.`);
  }
}

/** Every reason is kept for the moderator, though a person counts only once. */
export function flagClue(db: Db, user: User, clueId: string, reason: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { authorId, text: clueText } = await requireClue(trx, clueId);
    if (authorId === user.id)
      throw new Refused(422, 'own_clue', 'This is your own clue. Edit or delete it instead.');
    const earlier = await flagsBy(trx, user).where('clueId', '=', clueId).execute();
    const isReplay = earlier.some((flag) => flag.state !== 'overruled' && flag.reason === reason);
    if (isReplay) return;
    await requireFlagsLeft(trx, user);

    const wasOverruled = earlier.some((flag) => flag.state === 'overruled' && flag.clueText === clueText);
    const flag = { id: randomUUID(), clueId, clueText, userId: user.id, reason };
    await trx
      .insertInto('flags')
      .values({ ...flag, state: wasOverruled ? 'uncounted' : 'counted', createdAt: new Date().toISOString() })
      .execute();
    // Even an uncounted flag makes a new version, so that no moderator clears it unread.
    await reviseClue(trx, { id: clueId });
  });
}
