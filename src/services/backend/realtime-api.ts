import { type Prediction, predictionSchema, type StopAlert, stopAlertSchema } from '@/core/models/realtime';

import { pathTo, request } from './request';

export const realtimeApi = {
  alerts: (stopId: string): Promise<StopAlert[]> =>
    request({ path: pathTo('stops', stopId, '/alerts'), schema: stopAlertSchema.array() }),
  predictions: (stopIds: string[]): Promise<Prediction[]> =>
    request({
      ...(stopIds.length === 1
        ? { path: pathTo('stops', stopIds[0]!, '/predictions') }
        : { path: '/predictions', query: { stopIds: stopIds.join() } }),
      schema: predictionSchema.array(),
    }),
};
