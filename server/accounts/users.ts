import { randomUUID } from 'node:crypto';

import type { SignIn, SignUp, User } from '../../src/core/models/account';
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
  const { passwordHash: _secret, ...user } = row;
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

/** Approved clues and flags stay, with no author, since riders rely on them. All else goes. */
export function deleteUser(db: Db, user: User): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.deleteFrom('clues').where('authorId', '=', user.id).where('status', '!=', 'approved').execute();
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
  });
}
