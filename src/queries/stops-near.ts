import { queryOptions } from '@tanstack/react-query';

import type { Stop } from '@/core/models/stop';
import { stopsApi } from '@/services/backend/stops-api';

export const WALKABLE_M = 1000;

/** The stops within a walk of another stop. */
export const stopsNearQuery = ({ lat, lon }: Stop) =>
  queryOptions({
    queryKey: ['stopsNear', lat, lon],
    queryFn: ({ signal }) => stopsApi.area({ lat, lon }, WALKABLE_M, [], signal),
  });
