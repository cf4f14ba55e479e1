import { create } from 'zustand';

import { CACHE_RADIUS_M } from '@/core/search/nearest-stops';
import { type LatLon, metersBetween } from '@/core/utils/geometry';

import { queryClient } from './client';
import { areaQuery } from './stops';

export const useCacheFill = create<{ failure: string | null }>(() => ({ failure: null }));
queryClient.getQueryCache().subscribe(({ type }) => {
  if (type === 'updated')
    useCacheFill.setState({ failure: queryClient.getQueryState(areaQuery.queryKey)?.error?.message ?? null });
});

export const isBeyondCache = (here: LatLon, area: LatLon | null): boolean =>
  !area || metersBetween(here, area) > CACHE_RADIUS_M;

export const fillStopCache = (_here: LatLon, _options: object): Promise<unknown> =>
  queryClient.query({ ...areaQuery, staleTime: 0 }).catch(() => {});
