import type { ConversationFilter } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { FilterChips } from '@/components/ui/chips';
import type { Option, SingleChoiceProps } from '@/components/ui/option';
import { useApiQuery } from '@/hooks/use-api';
import { useHasAccess } from '@/hooks/use-workspace';
import { formatCappedCount, joinDetails } from '@/lib/format/text';

export type ChatFilter = ConversationFilter | 'threads';

export function ChatFilterChips(props: Omit<SingleChoiceProps<ChatFilter>, 'options'>): ReactNode {
  const isStaff = useHasAccess('staff');
  const unreadThreadCount = useApiQuery('getUnreadCounts', {}).data?.unreadThreadCount ?? 0;
  const options: Option<ChatFilter>[] = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: 'Unread' },
    { value: 'threads', label: joinDetails('Threads', unreadThreadCount > 0 && formatCappedCount(unreadThreadCount)) },
    { value: 'partners', label: 'Partners' },
  ];
  return <FilterChips options={options.filter(({ value }) => isStaff || value !== 'partners')} {...props} />;
}
