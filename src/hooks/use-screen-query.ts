import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/queries/client';

/** A query that runs when its screen comes into view, and polls only while it is in view. */
export const useScreenQuery = <Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> => useQuery({ ...options, subscribed: useIsFocused() }, queryClient);
