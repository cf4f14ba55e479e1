import { randomBytes, randomUUID, subtle } from 'node:crypto';

import { jwtVerify, SignJWT } from 'jose';

import type { Session, User } from '../../src/core/models/account';
import { settleMeta } from '../db/meta';
import type { Db } from '../db/tables';
import { DAY_MS } from '../limits';
import { USER_COLUMNS } from './users';

const SESSION_MS = 90 * DAY_MS;

export interface Caller {
  user: User;
  sessionId: string;
}

export interface Sessions {
  begin: (user: User) => Promise<Session>;
  /** Null for a token that is forged, expired, signed out or suspended. The role is the database's, not the token's. */
  callerOf: (token: string) => Promise<Caller | null>;
  end: (caller: Caller) => Promise<unknown>;
}

/** The signing key is made on first start and kept in the database, so a backup restores sign-ins too. */
export async function openSessions(db: Db, now: () => number): Promise<Sessions> {
  const secret = Buffer.from(await settleMeta(db, 'signingKey', randomBytes(32).toString('hex')), 'hex');
  const key = await subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  return {
    async begin(user) {
      const expiry = new Date(now() + SESSION_MS);
      const id = randomUUID();
      await db.transaction().execute(async (trx) => {
        const own = trx.deleteFrom('sessions').where('userId', '=', user.id);
        await own.where('expiresAt', '<', new Date(now()).toISOString()).execute();
        await trx
          .insertInto('sessions')
          .values({ id, userId: user.id, expiresAt: expiry.toISOString() })
          .execute();
      });
      const claims = new SignJWT({ sub: user.id, role: user.role, jti: id }).setExpirationTime(expiry);
      return { token: await claims.setProtectedHeader({ alg: 'HS256' }).sign(key), user };
    },

    async callerOf(token) {
      const checks = { algorithms: ['HS256'], currentDate: new Date(now()) };
      const sessionId = (await jwtVerify(token, key, checks).catch(() => null))?.payload.jti;
      if (!sessionId) return null;
      const user = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select(USER_COLUMNS)
        .where('sessions.id', '=', sessionId)
        .where('suspended', '=', 0)
        .executeTakeFirst();
      return user ? { user, sessionId } : null;
    },

    end: ({ sessionId }) => db.deleteFrom('sessions').where('id', '=', sessionId).execute(),
  };
}
