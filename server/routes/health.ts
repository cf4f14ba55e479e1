import * as z from 'zod';

import { lastImportSchema } from '../db/meta';
import type { Api, Context } from '../http/context';
import { NO_CONTENT } from './shapes';

const healthSchema = z.object({
  status: z.literal('ok'),
  stops: z.int(),
  sample: z.boolean(),
  lastImport: lastImportSchema.nullable(),
});

export function healthRoutes(api: Api, { directory, settings }: Context): void {
  api.get(
    '/health',
    { schema: { summary: 'Answers 200 once stops are loaded', response: { 200: healthSchema } } },
    async () => ({
      status: 'ok' as const,
      stops: (await directory.catalog()).size,
      sample: settings.kind === 'sample',
      lastImport: await directory.lastImport(),
    }),
  );

  api.get(
    '/ping',
    { schema: { summary: 'Shows that the server can be reached', response: NO_CONTENT } },
    (_, reply) => reply.code(204).send(),
  );
}
