import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import type { SignIn, SignUp, User } from '../../src/core/models/account';
import { restoreClues } from '../db/clues';
import type { Db } from '../db/tables';
import { Refused } from '../refusal';
import { hashPassword, passwordMatches } from './passwords';

export const USER_COLUMNS = ['users.id', 'email', 'role', 'displayName', 'createdAt'] as const;

export const findUserByEmail = (db: Db, email: string): Promise<User | undefined> =>
  db.selectFrom('users').select(USER_COLUMNS).where('email', '=', email).executeTakeFirst();

export async function createUser(
  db: Db,
  { password, ...details }: Omit<SignUp, 'role'> & Pick<User, 'role'>,
): Promise<User> {
  const user = { id: randomUUID(), ...details, createdAt: new Date().toISOString() };
  const row = { ...user, passwordHash: await hashPassword(password) };
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('users')
    .orIgnore()
    .values(row)
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) {
    throw new Refused(409, 'email_taken', 'That email already has an account. Sign in instead.');
  }
  return user;
}

export async function checkCredentials(db: Db, { email, password }: SignIn): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!(await passwordMatches(password, row?.passwordHash)) || !row) {
    throw new Refused(401, 'bad_credentials', 'The email or password is wrong.');
  }
  const { passwordHash: _secret, suspended, ...user } = row;
  if (suspended) throw new Refused(403, 'suspended', 'This account has been suspended.');
  return user;
}

export async function updateUser(db: Db, user: User, change: Partial<Pick<User, 'role' | 'displayName'>>) {
  const { role = user.role, displayName = user.displayName } = change;
  await db.updateTable('users').set({ role, displayName }).where('id', '=', user.id).execute();
  return { ...user, role, displayName };
}

/** Also signs the user out everywhere. */
export async function resetPassword(db: Db, user: User, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
  });
}

/** Clues that were approved stay, with no author, since riders rely on them. Flags stay, but stop counting. */
export async function deleteUser(db: Db, user: User): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('clues').where('authorId', '=', user.id).where('approval', 'is', null).execute();
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
    await restoreClues(trx);
  });
  // Until this, the file and its log still hold the old pages.
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}

/** Ends an account's access and undoes what no moderator has checked. Counts what was dropped and restored. */
export function suspendUser(db: Db, { id }: User): Promise<Record<'flags' | 'clues' | 'restored', number>> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ suspended: 1 }).where('id', '=', id).execute();
    const flags = await trx.deleteFrom('flags').where('userId', '=', id).returning('id').execute();
    const clues = await trx
      .deleteFrom('clues')
      .where('authorId', '=', id)
      .where('status', '=', 'pending')
      .where('approval', 'is not', 'current')
      .returning('id')
      .execute();
    return { flags: flags.length, clues: clues.length, restored: await restoreClues(trx) };
  });
}
