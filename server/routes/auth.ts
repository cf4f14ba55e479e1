import type { FastifyRequest } from 'fastify';

import { sessionSchema, type SignIn, signInSchema, signUpSchema } from '../../src/core/models/account';
import { checkCredentials, createUser } from '../accounts/users';
import type { Api, Context } from '../http/context';
import { limiter, perMinute } from '../http/rate-limits';
import { takeTurns } from '../http/turns';
import { DAY_MS } from '../limits';
import { NO_CONTENT } from './shapes';

/** Hashing shares Node's four worker threads with compression and token checks, which riders wait for. */
const HASHES_AT_ONCE = 2;

const emailOf = (request: FastifyRequest): string => (request.body as SignIn).email;

export function authRoutes(api: Api, { db, sessions, settings: { signInsPerMinute } }: Context): void {
  // The tight limit comes first, so one person's wrong tries do not use up a shared address or their victim's share.
  const preHandler = [
    perMinute(api, signInsPerMinute, (request) => `${request.ip} ${emailOf(request)}`),
    perMinute(api, signInsPerMinute * 5, emailOf),
    perMinute(api, signInsPerMinute * 10),
  ];
  const signUpsPerDay = limiter(
    api,
    { max: signInsPerMinute * 6, timeWindow: DAY_MS },
    'Too many accounts have been made from this network today. Try another network, or try tomorrow.',
  );
  const inTurn = takeTurns(HASHES_AT_ONCE);

  api.post(
    '/auth/signup',
    {
      preHandler: [...preHandler, signUpsPerDay],
      schema: { summary: 'Make an account', body: signUpSchema, response: { 201: sessionSchema } },
    },
    async ({ ip, body }, reply) => {
      const user = await inTurn(ip, () => createUser(db, body));
      return reply.code(201).send(await sessions.begin(user));
    },
  );

  api.post(
    '/auth/login',
    { preHandler, schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } } },
    async ({ ip, body }) => sessions.begin(await inTurn(ip, () => checkCredentials(db, body))),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: "End the token's session, if it has one", response: NO_CONTENT } },
    async ({ caller }, reply) => {
      if (caller) await sessions.end(caller);
      return reply.code(204).send();
    },
  );
}
