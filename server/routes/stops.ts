import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { idList, idParams, queryNumber } from './shapes';
import { latField, lonField } from '../../src/core/models/fields';
import { LIMITS } from '../../src/core/models/limits';
import { type Stop, stopWithCluesSchema } from '../../src/core/models/stop';
import { stopColumnsSchema, toStopColumns } from '../../src/core/models/stop-columns';
import type { Api, Context } from '../http/context';
import { SERVER_LIMITS } from '../limits';
import type { Catalog } from '../stops/catalog';

const includeQuery = z.object({ include: z.literal('clues').optional() });
type Included = z.infer<typeof includeQuery>;
const nearbyQuery = includeQuery.extend({
  lat: queryNumber(latField),
  lon: queryNumber(lonField),
  radiusM: queryNumber(z.number().min(1).max(SERVER_LIMITS.radiusM)).default(2000),
  limit: queryNumber(z.int().min(1).max(SERVER_LIMITS.nearbyStops)).optional(),
  alsoIds: idList(SERVER_LIMITS.alsoIds).optional(),
  layout: z.literal('columns').optional(),
});
const searchQuery = includeQuery.extend({ q: z.string().trim().min(1).max(LIMITS.searchTextMax) });

const stopAnswer = stopWithCluesSchema.partial({ clues: true });
const stopList = { 200: z.array(stopAnswer) };
const HOME_LIST_STOPS = 10;

/** Sends JSON that is already written, which Fastify passes on untouched. */
const sendJson = (reply: FastifyReply, json: string): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(json);

const sendList = (reply: FastifyReply, items: string[]): FastifyReply => sendJson(reply, `[${items.join()}]`);

export function stopRoutes(api: Api, { directory }: Context): void {
  const toJson = async (catalog: Catalog, stops: Stop[], { include }: Included): Promise<string[]> =>
    include
      ? (await directory.withClues(stops)).map((stop) => JSON.stringify(stop))
      : stops.map((stop) => catalog.toJson(stop));

  api.get(
    '/stops/nearby',
    {
      schema: {
        summary: 'Stops near a point, nearest first',
        querystring: nearbyQuery,
        response: { 200: stopList[200].or(stopColumnsSchema) },
      },
    },
    async ({ query }, reply) => {
      const catalog = await directory.catalog();
      // Asking for clues is filling a cache, which wants every stop in the radius.
      const withClues = Boolean(query.include ?? query.layout);
      const limit = query.limit ?? (withClues ? SERVER_LIMITS.nearbyStops : HOME_LIST_STOPS);
      const near = catalog.nearest(query, query.radiusM, limit);
      const stops = query.alsoIds ? [...new Set([...near, ...catalog.findAll(query.alsoIds)])] : near;
      if (!query.layout) return sendList(reply, await toJson(catalog, stops, query));
      return sendJson(reply, JSON.stringify(toStopColumns(await directory.withClues(stops))));
    },
  );

  api.get(
    '/stops/search',
    {
      schema: {
        summary: 'Stops by name, intersection, route or id',
        querystring: searchQuery,
        response: stopList,
      },
    },
    async ({ query }, reply) => {
      const catalog = await directory.catalog();
      return sendList(reply, await toJson(catalog, catalog.search(query.q), query));
    },
  );

  api.get(
    '/stops/:id',
    {
      schema: {
        summary: 'One stop',
        params: idParams,
        querystring: includeQuery,
        response: { 200: stopAnswer },
      },
    },
    async ({ params, query }, reply) => {
      const catalog = await directory.catalog();
      const [json] = await toJson(catalog, [catalog.require(params.id)], query);
      return sendJson(reply, json!);
    },
  );
}
