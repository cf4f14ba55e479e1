import { setImmediate } from 'node:timers/promises';

import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import * as z from 'zod';

import { latField, lonField } from '../../src/core/models/fields';
import { LIMITS } from '../../src/core/models/limits';
import { type Stop, stopWithCluesSchema } from '../../src/core/models/stop';
import { stopColumnsSchema, toStopColumns } from '../../src/core/models/stop-columns';
import { AREA_RADIUS_M } from '../../src/core/search/nearest-stops';
import type { LatLon } from '../../src/core/utils/geometry';
import type { Api, Context } from '../http/context';
import { SERVER_LIMITS } from '../limits';
import { Refused } from '../refusal';
import { idList, idParams, queryNumber } from './shapes';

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
const searchQuery = includeQuery.extend({
  q: z.string().trim().min(1).max(LIMITS.searchTextMax),
  lat: queryNumber(latField).optional(),
  lon: queryNumber(lonField).optional(),
});

function optionalPosition({ lat, lon }: Partial<LatLon>): LatLon | null {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat === undefined && lon === undefined) return null;
  throw new Refused(400, 'bad_request', 'The lat and lon fields must be given together.');
}

const stopAnswer = stopWithCluesSchema.partial({ clues: true });
const stopList = { 200: z.array(stopAnswer) };
const HOME_LIST_STOPS = 10;

/** Compresses each answer in one go. Streaming would hold a compressor of many megabytes for every client at once. */
const compress = { syncThreshold: Infinity };

/** Fastify passes text on untouched. Checking a long list against its schema would cost more than making it. */
const sendJson = (reply: FastifyReply, json: string): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(json);

export function stopRoutes(api: Api, { directory }: Context): void {
  const toJson = async (stops: Stop[], { include }: Included): Promise<string> =>
    include ? JSON.stringify(await directory.withClues(stops)) : directory.toJson(stops);

  // An area takes tens of milliseconds, so areas take turns, with other requests let in between.
  // Areas wider than the app's have their own queue, so that riders do not wait behind them.
  const [usualAreas, wideAreas] = [pLimit(1), pLimit(1)];
  const awaitTurn = (radiusM: number): Promise<void> =>
    (radiusM > AREA_RADIUS_M ? wideAreas : usualAreas)(() => setImmediate());

  api.get(
    '/stops/nearby',
    {
      compress,
      schema: {
        summary: 'Stops near a point, nearest first',
        querystring: nearbyQuery,
        response: { 200: stopList[200].or(stopColumnsSchema) },
      },
    },
    async ({ query }, reply) => {
      // Asking for clues is filling a cache, which wants every stop in the radius.
      const withClues = Boolean(query.include ?? query.layout);
      const limit = query.limit ?? (withClues ? SERVER_LIMITS.nearbyStops : HOME_LIST_STOPS);
      if (limit > HOME_LIST_STOPS) await awaitTurn(query.radiusM);
      const catalog = await directory.catalog();
      const near = catalog.nearest(query, query.radiusM, limit);
      const stops = query.alsoIds ? [...new Set([...near, ...catalog.findAll(query.alsoIds)])] : near;
      if (!query.layout) return sendJson(reply, await toJson(stops, query));
      return sendJson(reply, JSON.stringify(toStopColumns(await directory.withClues(stops))));
    },
  );

  api.get(
    '/stops/search',
    {
      compress,
      schema: {
        summary: 'Stops by name, intersection, route or id',
        querystring: searchQuery,
        response: stopList,
      },
    },
    async ({ query }, reply) => {
      const catalog = await directory.catalog();
      return sendJson(reply, await toJson(catalog.search(query.q, optionalPosition(query)), query));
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
    async ({ params, query }) => {
      const catalog = await directory.catalog();
      const stop = (await directory.withClues([catalog.require(params.id)]))[0]!;
      return query.include ? stop : { ...stop, clues: undefined };
    },
  );
}
