import type { FastifyRequest } from 'fastify';

import type { User } from '../../src/core/models/account';
import type { Caller, Sessions } from '../accounts/sessions';
import { Refused } from '../refusal';
import type { Api } from './context';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null without a valid token. */
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    /** The lowest role that may call the route. Without it, anyone may. */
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

/** Checks each token against the database, and each route's `minRole`, before any body is read. */
export function guardRoutes(api: Api, sessions: Sessions): void {
  api.decorateRequest('caller', null);
  api.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (token) request.caller = await sessions.callerOf(token);

    const { minRole } = request.routeOptions.config;
    if (!minRole) return;
    if (!request.caller) throw new Refused(401, 'unauthorized', 'Sign in to continue.');
    if (minRole !== 'rider' && RANKS[request.caller.user.role] < RANKS[minRole]) {
      throw new Refused(403, 'forbidden', TOO_LOW[minRole]);
    }
  });
}
