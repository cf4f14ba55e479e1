import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { ARRIVALS_AREA_RADIUS_M, soonestOfEachRoute } from '../../src/core/arrivals';
import { latField, lonField } from '../../src/core/models/fields';
import { LIMITS } from '../../src/core/models/limits';
import {
  type BusAlert,
  busAlertSchema,
  type Prediction,
  predictionSchema,
  stopAlertSchema,
} from '../../src/core/models/realtime';
import type { Stop } from '../../src/core/models/stop';
import type { Api, Context } from '../http/context';
import { SERVER_LIMITS } from '../limits';
import { busAlerts, stopAlerts } from '../realtime/alerts';
import { predictionsAt } from '../realtime/predictions';
import { Refused } from '../refusal';
import type { Catalog } from '../stops/catalog';
import { idList, idParams, queryNumber } from './shapes';

const response = { 200: z.array(predictionSchema) };
const severalStopsQuery = z
  .object({ stopIds: idList(LIMITS.predictionStops), lat: queryNumber(latField), lon: queryNumber(lonField) })
  .partial();

export function realtimeRoutes(api: Api, { directory, predictions, alerts, now }: Context): void {
  async function predict(stops: Stop[], catalog: Catalog, reply: FastifyReply): Promise<Prediction[]> {
    const feed = await predictions.latest();
    if (!feed) throw new Refused(503, 'predictions_unavailable', 'Arrival times unavailable.');
    // An empty list has no record to carry the feed's age, and a cached copy would keep an earlier one.
    reply.headers({ 'last-modified': new Date(feed.timestampMs).toUTCString(), 'cache-control': 'no-store' });
    return predictionsAt(stops, feed, catalog, now());
  }

  async function allAlerts(catalog: Catalog): Promise<BusAlert[]> {
    const feed = await alerts.latest();
    if (!feed) throw new Refused(503, 'alerts_unavailable', 'Stop closures could not be checked.');
    return busAlerts(feed, catalog, now());
  }

  api.get(
    '/stops/:id/predictions',
    { schema: { summary: 'Buses due at a stop, soonest first', params: idParams, response } },
    async ({ params }, reply) => {
      const catalog = await directory.catalog();
      return predict([catalog.require(params.id)], catalog, reply);
    },
  );

  api.get(
    '/predictions',
    {
      schema: {
        summary: 'Buses due at several stops, or around a grid square, soonest first',
        querystring: severalStopsQuery,
        response,
      },
    },
    async ({ query: { stopIds, lat, lon } }, reply) => {
      const catalog = await directory.catalog();
      if (stopIds) return predict(catalog.findAll(stopIds), catalog, reply);
      if (lat === undefined || lon === undefined)
        throw new Refused(400, 'bad_request', 'The stopIds field must be given, or else lat and lon.');
      const stops = catalog.nearest({ lat, lon }, ARRIVALS_AREA_RADIUS_M, SERVER_LIMITS.nearbyStops);
      return soonestOfEachRoute(await predict(stops, catalog, reply));
    },
  );

  api.get(
    '/alerts',
    {
      schema: {
        summary: 'Every current and coming bus closure, move and detour',
        response: { 200: z.array(busAlertSchema) },
      },
    },
    async () => allAlerts(await directory.catalog()),
  );

  api.get(
    '/stops/:id/alerts',
    {
      schema: {
        summary: 'Closures, moves and detours in force at a stop',
        params: idParams,
        response: { 200: z.array(stopAlertSchema) },
      },
    },
    async ({ params }) => {
      const catalog = await directory.catalog();
      return stopAlerts(catalog.require(params.id), await allAlerts(catalog), now());
    },
  );
}
