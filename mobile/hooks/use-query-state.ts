import { hashKey, type QueryKey, type QueryObserverBaseResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { QueryState } from '@/components/ui/query-view';

/**
 * What a screen draws for the `result` of `queryKey`. TanStack Query clears the error of a query without data when it
 * refetches, as after every invalidation, so the error is kept here until that request has ended.
 */
export function useQueryState<TData>(queryKey: QueryKey, result: QueryObserverBaseResult<TData>): QueryState<TData> {
  const { data, error, refetch, isPending, isPlaceholderData } = result;
  const isLoading = isPending || isPlaceholderData;
  const [failure, setFailure] = useState<{ queryHash: string; error: Error }>();
  if (error && error !== failure?.error) setFailure({ queryHash: hashKey(queryKey), error });
  if (failure && !error && !isLoading) setFailure(undefined);

  if (isLoading && failure && failure.queryHash === hashKey(queryKey)) {
    return { data: undefined, error: failure.error, refetch };
  }
  return { data, error, refetch };
}
