import * as z from 'zod';

import { clueContentSchema, clueSchema, flagRequestSchema, newClueSchema } from '../../src/core/models/clue';
import { addClue, deleteClue, editClue } from '../clues/authoring';
import { flagClue } from '../clues/flags';
import { asSeenBy } from '../clues/visibility';
import { listCluesAt } from '../db/clues';
import { userOf } from '../http/access';
import type { Api, Context } from '../http/context';
import { idParams as params, NO_CONTENT } from './shapes';

const config = { minRole: 'volunteer' } as const;

export function clueRoutes(api: Api, { db, directory }: Context): void {
  api.get(
    '/stops/:id/clues',
    {
      schema: {
        summary: "A stop's clues; approved only for riders",
        params,
        response: { 200: z.array(clueSchema) },
      },
    },
    async (request) => {
      const stop = (await directory.catalog()).require(request.params.id);
      return asSeenBy(request.caller?.user, await listCluesAt(db, stop.id), stop);
    },
  );

  api.post(
    '/clues',
    {
      config,
      schema: { summary: 'Add a clue', body: newClueSchema, response: { 200: clueSchema, 201: clueSchema } },
    },
    async (request, reply) => {
      const catalog = await directory.catalog();
      const { clue, isNew } = await addClue(db, userOf(request), request.body, (id) => catalog.require(id));
      return reply.code(isNew ? 201 : 200).send(clue);
    },
  );

  api.put(
    '/clues/:id',
    {
      config,
      schema: { summary: 'Edit your clue', params, body: clueContentSchema, response: { 200: clueSchema } },
    },
    (request) => editClue(db, userOf(request), request.params.id, request.body),
  );

  api.delete(
    '/clues/:id',
    { config, schema: { summary: 'Delete your clue', params, response: NO_CONTENT } },
    async (request, reply) => {
      await deleteClue(db, userOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/clues/:id/flags',
    {
      config,
      schema: { summary: 'Flag a wrong clue', params, body: flagRequestSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await flagClue(db, userOf(request), request.params.id, request.body.reason);
      return reply.code(204).send();
    },
  );
}
