import {
  type ApiClient,
  type EndpointName,
  endpoints,
  type Output,
  type Page,
  type RequestInput,
} from '@paraph/api-schema';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { ListQueryState } from '@/components/ui/item-list';
import type { QueryState } from '@/components/ui/query-view';
import { invalidateRecordTypes } from '@/lib/queries/query-client';

import { useQueryState } from './use-query-state';
import { useWorkspaceRuntime } from './use-workspace';

type PagedEndpointName = { [TName in EndpointName]: Output<TName> extends Page<unknown> ? TName : never }[EndpointName];
type PageItem<TName extends PagedEndpointName> = Output<TName> extends Page<infer TItem> ? TItem : never;

interface ApiQueryOptions {
  isEnabled?: boolean;
  /** For an input that changes as the user types: the last result stays until the next arrives, and none is stored. */
  isTransient?: boolean;
  refetchIntervalMs?: number;
}

/** Reads a GET endpoint: from the phone's cache first, then from the server, and again whenever its records change. */
export function useApiQuery<TName extends EndpointName>(
  endpointName: TName,
  input: RequestInput<TName>,
  options: ApiQueryOptions = {},
): QueryState<Output<TName>> {
  const { api } = useWorkspaceRuntime();
  const queryKey = [endpointName, input];
  const result = useQuery<Output<TName>>({
    queryKey,
    queryFn: () => api[endpointName](input),
    ...buildQueryOptions(options),
  });
  return useQueryState(queryKey, result);
}

/** `useApiQuery` for a paged list. `data` holds the items of every loaded page. */
export function useApiList<TName extends PagedEndpointName>(
  endpointName: TName,
  input: RequestInput<TName>,
  options: ApiQueryOptions = {},
): ListQueryState<PageItem<TName>> {
  const { api } = useWorkspaceRuntime();
  const queryKey = [endpointName, input, 'pages'];
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api[endpointName]({ ...input, cursor: pageParam ?? undefined }) as Promise<Page<PageItem<TName>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...buildQueryOptions(options),
  });
  const { data, error } = useQueryState(queryKey, result);
  const { refetch, fetchNextPage, hasNextPage, isFetching, isFetchingNextPage } = result;

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    // A list reports its end only once, so a call during a refresh waits for that refresh.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const items = data?.pages.flatMap((page) => page.items);
  return {
    data: items,
    error,
    refetch,
    loadNextPage: () => void loadNextPage(),
    isLoadingNextPage: isFetchingNextPage,
  };
}

/** Returns a function that calls the endpoint, and resolves once the affected queries show the change. */
export function useApiMutation<TName extends EndpointName>(endpointName: TName): ApiClient[TName] {
  const { api, queryClient } = useWorkspaceRuntime();

  async function runMutation(input: RequestInput<TName>): Promise<Output<TName>> {
    const output = await api[endpointName](input);
    await invalidateRecordTypes(queryClient, endpoints[endpointName].recordTypes);
    return output;
  }
  return runMutation as ApiClient[TName];
}

function buildQueryOptions({ isEnabled = true, isTransient = false, refetchIntervalMs }: ApiQueryOptions): object {
  return {
    enabled: isEnabled,
    refetchInterval: refetchIntervalMs,
    placeholderData: isTransient ? keepPreviousData : undefined,
    meta: { isPersisted: !isTransient },
  };
}
