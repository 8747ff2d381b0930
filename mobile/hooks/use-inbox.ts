import type { Inbox } from '@paraph/api-schema';

import type { QueryState } from '@/components/ui/query-view';
import { getTimeZone } from '@/lib/format/time-zone';

import { useApiQuery } from './use-api';

/** The Inbox, the tab badges and the bell share this query. */
export function useInbox(): QueryState<Inbox> {
  return useApiQuery('getInbox', { timeZone: getTimeZone() });
}

/** A query of its own, so that a chat message does not refetch the whole Inbox. */
export function useUnreadChatCount(): number {
  return useApiQuery('getUnreadCounts', {}).data?.unreadChatCount ?? 0;
}
