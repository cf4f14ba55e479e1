import { type Stop, stopSchema, type StopWithClues, stopWithCluesSchema } from '@/core/models/stop';
import { areaSchema } from '@/core/models/stop-columns';
import type { LatLon } from '@/core/utils/geometry';

import { pathTo, request } from './request';

const MOST_STOPS = 1000;

export const stopsApi = {
  area: (
    center: LatLon,
    radiusM: number,
    alsoIds: string[],
    signal?: AbortSignal,
  ): Promise<StopWithClues[]> =>
    request({
      path: '/stops/nearby',
      query: {
        ...center,
        radiusM,
        limit: MOST_STOPS,
        include: 'clues',
        layout: 'columns',
        alsoIds: alsoIds.join() || undefined,
      },
      schema: areaSchema,
      signal,
    }),
  search: (q: string, near: LatLon | null, signal?: AbortSignal): Promise<Stop[]> =>
    request({ path: '/stops/search', query: { q, ...near }, schema: stopSchema.array(), signal }),
  stop: (id: string, signal?: AbortSignal): Promise<StopWithClues> =>
    request({ path: pathTo('stops', id), query: { include: 'clues' }, schema: stopWithCluesSchema, signal }),
};
