import type { Tab } from '@/components/navigation/tab-bar';

import { useApiQuery } from './use-api';
import { useHasAccess } from './use-workspace';

/** Every tab, in order. A member lands on the first one that is allowed. */
export function useTabs(): (Tab & { isAllowed: boolean })[] {
  const isStaff = useHasAccess('staff');
  const unreadChatCount = useApiQuery('getUnreadCounts', {}).data?.unreadChatCount;

  return [
    { routeName: 'index', label: 'Inbox', icon: 'inbox', isAllowed: isStaff },
    { routeName: 'chats', label: 'Chats', icon: 'forum', isAllowed: true, badgeCount: unreadChatCount },
    { routeName: 'approvals', label: 'Approvals', icon: 'fact-check', isAllowed: isStaff },
    { routeName: 'more', label: 'More', icon: 'apps', isAllowed: isStaff },
    { routeName: 'to-sign', label: 'To sign', icon: 'draw', isAllowed: !isStaff },
    { routeName: 'partner-settings', label: 'Settings', icon: 'settings', isAllowed: !isStaff },
  ];
}
