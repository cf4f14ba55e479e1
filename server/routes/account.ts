import * as z from 'zod';

import { accountChangeSchema, userSchema } from '../../src/core/models/account';
import { LIMITS } from '../../src/core/models/limits';
import { clueAtStopSchema } from '../../src/core/models/moderation';
import { mergeOrderField, savedRouteSchema } from '../../src/core/models/saved-route';
import { deleteUser, updateUser } from '../accounts/users';
import { listRejections } from '../db/moderation';
import { backUpSavedRoutes, listSavedRoutes } from '../db/saved-routes';
import { userOf } from '../http/access';
import type { Api, Context } from '../http/context';
import { NO_CONTENT } from './shapes';

const config = { minRole: 'rider' } as const;
const savedRoutes = z.array(savedRouteSchema).max(LIMITS.savedRouteRecords);

export function accountRoutes(api: Api, { db }: Context): void {
  api.get('/account', { config, schema: { summary: 'Your account', response: { 200: userSchema } } }, userOf);

  api.put(
    '/account',
    {
      config,
      schema: {
        summary: 'Change your name or role',
        body: accountChangeSchema,
        response: { 200: userSchema },
      },
    },
    (request) => {
      const user = userOf(request);
      // Only the operator can make a moderator, so a slip of the volunteer switch must not unmake one.
      return updateUser(
        db,
        user,
        user.role === 'moderator' ? { ...request.body, role: user.role } : request.body,
      );
    },
  );

  api.delete(
    '/account',
    { config, schema: { summary: 'Delete your account', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteUser(db, userOf(request));
      return reply.code(204).send();
    },
  );

  api.get(
    '/account/rejections',
    { config, schema: { summary: 'Your rejected clues', response: { 200: z.array(clueAtStopSchema) } } },
    (request) => listRejections(db, userOf(request).id),
  );

  api.get(
    '/saved-routes',
    { config, schema: { summary: 'Your backed-up saved routes', response: { 200: savedRoutes } } },
    (request) => listSavedRoutes(db, userOf(request).id),
  );

  api.put(
    '/saved-routes',
    {
      config,
      schema: {
        summary: 'Merge saved routes into the backup',
        querystring: z.object({ order: mergeOrderField }),
        body: savedRoutes,
        response: { 200: savedRoutes },
      },
    },
    (request) => backUpSavedRoutes(db, userOf(request).id, request.body, request.query.order),
  );
}
