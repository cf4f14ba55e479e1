import type { FastifyRequest } from 'fastify';

import type { User } from '../../src/core/models/account';
import type { Caller, Sessions } from '../accounts/sessions';
import { Refused } from '../refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null without a valid token. */
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    /** The lowest role that may use the route. Without it, anyone may. */
    minRole?: User['role'];
  }
}

const RANKS = { rider: 0, volunteer: 1, moderator: 2 };
const TOO_LOW = {
  volunteer: 'Switch on volunteer mode to do that.',
  moderator: 'Only moderators can do that.',
};

/** The signed-in user, on a route that has a `minRole`. */
export const userOf = (request: FastifyRequest): User => request.caller!.user;

/** A hook that checks the request's token against the database. A bad token counts as none. */
export const identifyCaller =
  (sessions: Sessions) =>
  async (request: FastifyRequest): Promise<void> => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token) request.caller = await sessions.callerOf(token);
  };

/** A hook that enforces the route's `minRole` before any body is read. */
export async function requireRole({ caller, routeOptions }: FastifyRequest): Promise<void> {
  const { minRole } = routeOptions.config;
  if (!minRole) return;
  if (!caller) throw new Refused(401, 'unauthorized', 'Sign in to continue.');
  if (minRole !== 'rider' && RANKS[caller.user.role] < RANKS[minRole]) {
    throw new Refused(403, 'forbidden', TOO_LOW[minRole]);
  }
}
