import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../package.json';
import { refusalSchema } from '../../src/core/models/fields';
import type { Api } from './context';

/** Describes the routes added after it, from the schemas that validate them. */
export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Accessible Bus Stop Navigator', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: (input) => {
      const minRole = input.route.config?.minRole;
      const schema = {
        ...input.schema,
        ...(minRole && { security: [{ token: [] }], description: `Needs the ${minRole} role or higher.` }),
        response: { ...(input.schema?.response as object), default: refusalSchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
