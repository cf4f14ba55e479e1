import type { FastifyRequest } from 'fastify';

import { NO_CONTENT } from './shapes';
import { sessionSchema, type SignIn, signInSchema, signUpSchema } from '../../src/core/models/account';
import { checkCredentials, createUser } from '../accounts/users';
import type { Api, Context } from '../http/context';
import { perMinute } from '../http/rate-limits';

const emailOf = (request: FastifyRequest): string => (request.body as SignIn).email;

export function authRoutes(api: Api, { db, sessions, settings: { signInsPerMinute } }: Context): void {
  // The tight limit comes first, so one person's wrong tries do not use up a shared address or their victim's share.
  const preHandler = [
    perMinute(api, signInsPerMinute, (request) => `${request.ip} ${emailOf(request)}`),
    perMinute(api, signInsPerMinute * 5, emailOf),
    perMinute(api, signInsPerMinute * 10),
  ];

  api.post(
    '/auth/signup',
    {
      preHandler,
      schema: { summary: 'Make an account', body: signUpSchema, response: { 201: sessionSchema } },
    },
    async ({ body }, reply) => reply.code(201).send(await sessions.begin(await createUser(db, body))),
  );

  api.post(
    '/auth/login',
    { preHandler, schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionSchema } } },
    async ({ body }) => sessions.begin(await checkCredentials(db, body)),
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
