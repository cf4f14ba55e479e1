import {
  type BusAlert,
  busAlertSchema,
  predictionSchema,
  type StopPredictions,
} from '@/core/models/realtime';
import type { LatLon } from '@/core/utils/geometry';

import { type ApiRequest, pathTo, request } from './request';
import { serverNow } from './server-clock';

async function predictionsFrom(
  target: Pick<ApiRequest<unknown>, 'path' | 'query' | 'signal'>,
): Promise<StopPredictions> {
  let lastModified = '';
  const predictions = await request({
    ...target,
    schema: predictionSchema.array(),
    onHeaders: (headers) => (lastModified = String(headers['last-modified'])),
  });
  return { predictions, asOfMs: Date.parse(predictions[0]?.fetchedAt ?? lastModified) || serverNow() };
}

export const realtimeApi = {
  alerts: (signal: AbortSignal): Promise<BusAlert[]> =>
    request({ path: '/alerts', schema: busAlertSchema.array(), signal }),
  predictionsAt: (stopIds: string[], signal: AbortSignal): Promise<StopPredictions> =>
    stopIds.length === 1
      ? predictionsFrom({ path: pathTo('stops', stopIds[0]!, '/predictions'), signal })
      : predictionsFrom({ path: '/predictions', query: { stopIds: stopIds.join() }, signal }),
  predictionsAround: (square: LatLon, signal: AbortSignal): Promise<StopPredictions> =>
    predictionsFrom({ path: '/predictions', query: { ...square }, signal }),
};
