import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { queryClient } from '@/queries/client';
import { asRequestError, type RequestError } from '@/services/backend/request';

/** A query that runs when its screen comes into view, and polls only while it is in view. */
export const useScreenQuery = <Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> => useQuery({ ...options, subscribed: useIsFocused() }, queryClient);

/** A query forgets its error while it tries again, which would take "Try again" from under the rider's finger. */
export function useLastFailure({ error, isFetching }: UseQueryResult<unknown>): RequestError | null {
  const [last, setLast] = useState(isFetching ? null : error);
  if (!isFetching && error !== last) setLast(error);
  return last && asRequestError(last);
}
