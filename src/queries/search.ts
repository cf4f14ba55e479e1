import { queryOptions } from '@tanstack/react-query';

import type { Stop } from '@/core/models/stop';
import { coarsePosition } from '@/core/search/nearest-stops';
import { createStopFinder } from '@/core/search/stop-finder';
import type { LatLon } from '@/core/utils/geometry';
import { api } from '@/services/backend/api';

export const searchQuery = (text: string, here: LatLon | null) =>
  queryOptions({
    queryKey: ['search', text, here],
    async queryFn({ signal }): Promise<Stop[]> {
      const stops = await api.search(text, here && coarsePosition(here), signal);
      // The backend learns only the rider's grid cell, so the phone settles which of equal matches is nearest.
      return [...new Set([...createStopFinder(stops)(text, here), ...stops])];
    },
    // Only a failed search is made again, so rows do not change under the rider.
    staleTime: Infinity,
    gcTime: 0,
  });
