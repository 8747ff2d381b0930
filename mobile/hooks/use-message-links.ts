import type { Message, MessageLink } from '@paraph/api-schema';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { selectMessageLinks } from '@/lib/processes/message-links';

import { useHasAccess, useWorkspaceRuntime } from './use-workspace';

const PAGE_SIZE = 200;

/**
 * The tasks, documents and processes made from a message. All rows of a conversation share one query, and a row
 * renders again only when its own links change.
 */
export function useMessageLinks({ conversationId, sequenceNumber }: Message): MessageLink[] | undefined {
  const { api } = useWorkspaceRuntime();
  const { data, fetchNextPage } = useInfiniteQuery({
    queryKey: ['listMessageLinks', { conversationId }, 'pages'],
    queryFn: ({ pageParam }) =>
      api.listMessageLinks({ conversationId, limit: PAGE_SIZE, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => selectMessageLinks(pages, sequenceNumber),
    enabled: useHasAccess('staff'),
    // Otherwise each row that scrolls into view would refetch. Socket events and reconnects still invalidate the query.
    staleTime: Infinity,
  });

  const missingPageCursor = data?.missingPageCursor;
  useEffect(() => {
    if (missingPageCursor) void fetchNextPage({ cancelRefetch: false });
  }, [missingPageCursor, fetchNextPage]);

  return data?.links;
}
