import { randomUUID } from 'node:crypto';

import type { User } from '../../src/core/models/account';
import type { Clue } from '../../src/core/models/clue';
import type { Verdict } from '../../src/core/models/moderation';
import { reviseClue } from '../db/clues';
import type { Db } from '../db/tables';
import { Refused } from '../refusal';
import { requireClue, requireNotRetired } from './authoring';

const FLAGS_TO_WITHDRAW = 3;
const STATUS_AFTER = { approve: 'approved', reject: 'rejected', retire: 'retired' } as const;

/** Counts once for each user. Enough flags take an approved clue from riders until it is checked again. */
export function flagClue(db: Db, user: User, clueId: string, reason: string): Promise<Clue> {
  return db.transaction().execute(async (trx) => {
    const { authorId } = await requireClue(trx, clueId);
    if (authorId === user.id)
      throw new Refused(422, 'own_clue', 'This is your own clue. Edit or delete it instead.');
    const flag = { id: randomUUID(), clueId, userId: user.id, reason, createdAt: new Date().toISOString() };
    await trx.insertInto('flags').orIgnore().values(flag).execute();

    const clue = await requireClue(trx, clueId);
    if (clue.status === 'approved' && clue.flagCount >= FLAGS_TO_WITHDRAW) {
      await reviseClue(trx, clue, { status: 'pending' });
    }
    return clue;
  });
}

export async function judgeClue(db: Db, { clueId, action, reason, updatedAt }: Verdict): Promise<Clue> {
  if (action === 'reject' && !reason) {
    throw new Refused(400, 'bad_request', 'Give a reason for rejecting the clue.');
  }
  if (action === 'approve' && !updatedAt) {
    throw new Refused(
      400,
      'bad_request',
      'An approval needs updatedAt, the version of the clue that you read.',
    );
  }
  return db.transaction().execute(async (trx) => {
    const clue = await requireClue(trx, clueId);
    if (action === 'retire' && clue.status === 'retired') return clue;
    requireNotRetired(clue);
    if (action !== 'retire' && updatedAt && Date.parse(updatedAt) !== Date.parse(clue.updatedAt)) {
      throw new Refused(409, 'clue_changed', 'This clue has changed since you read it. Read it again.');
    }
    if (action === 'approve') await trx.deleteFrom('flags').where('clueId', '=', clueId).execute();
    const rejectReason = action === 'approve' ? null : reason || null;
    await reviseClue(trx, clue, { status: STATUS_AFTER[action], rejectReason });
    return requireClue(trx, clueId);
  });
}
