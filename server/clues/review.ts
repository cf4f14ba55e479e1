import type { Clue } from '../../src/core/models/clue';
import type { Verdict } from '../../src/core/models/moderation';
import { reviseClue } from '../db/clues';
import { findSite, tiedTo } from '../db/sites';
import type { Db } from '../db/tables';
import { Refused } from '../refusal';
import { requireClue, requireNotRetired } from './authoring';

const STATUS_AFTER = { reject: 'rejected', retire: 'retired' } as const;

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
    if (updatedAt && Date.parse(updatedAt) !== Date.parse(clue.updatedAt)) {
      throw new Refused(409, 'clue_changed', 'This clue has changed since you read it. Read it again.');
    }
    if (action === 'approve') {
      await trx
        .updateTable('flags')
        .set({ state: 'overruled', reason: '' })
        .where('clueId', '=', clueId)
        .execute();
      const site = tiedTo(await findSite(trx, clue.stopId));
      await reviseClue(trx, clue, { ...site, approval: 'current', rejectReason: null });
    } else {
      await reviseClue(trx, clue, {
        status: STATUS_AFTER[action],
        approval: null,
        rejectReason: reason || null,
      });
    }
    return requireClue(trx, clueId);
  });
}
