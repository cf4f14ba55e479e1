import * as z from 'zod';

import { idList, idParams } from './shapes';
import { LIMITS } from '../../src/core/models/limits';
import { type Prediction, predictionSchema, stopAlertSchema } from '../../src/core/models/realtime';
import type { Stop } from '../../src/core/models/stop';
import type { Api, Context } from '../http/context';
import { alertsAt, predictionsAt } from '../realtime/at-stop';
import { Refused } from '../refusal';
import type { Catalog } from '../stops/catalog';

const response = { 200: z.array(predictionSchema) };
const stopIdsQuery = z.object({ stopIds: idList(LIMITS.predictionStops) });

export function realtimeRoutes(api: Api, { directory, predictions, alerts, now }: Context): void {
  async function predict(pickStops: (catalog: Catalog) => Stop[]): Promise<Prediction[]> {
    const catalog = await directory.catalog();
    const stops = pickStops(catalog);
    const feed = await predictions.latest();
    if (!feed) throw new Refused(503, 'predictions_unavailable', 'Arrival times unavailable.');
    return predictionsAt(stops, feed, catalog, now());
  }

  api.get(
    '/stops/:id/predictions',
    { schema: { summary: 'Buses due at a stop, soonest first', params: idParams, response } },
    ({ params }) => predict((catalog) => [catalog.require(params.id)]),
  );

  api.get(
    '/predictions',
    { schema: { summary: 'Buses due at several stops, soonest first', querystring: stopIdsQuery, response } },
    ({ query }) => predict((catalog) => catalog.findAll(query.stopIds)),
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
      const stop = catalog.require(params.id);
      const feed = await alerts.latest();
      if (!feed) throw new Refused(503, 'alerts_unavailable', 'Stop closures could not be checked.');
      return alertsAt(stop, feed, catalog, now());
    },
  );
}
