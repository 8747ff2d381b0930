import type { Tab } from '@/components/navigation/tab-bar';

import { useInbox, useUnreadChatCount } from './use-inbox';
import { useHasAccess } from './use-workspace';

/** Every tab, in order. A member lands on the first one that is allowed. */
export function useTabs(): (Tab & { isAllowed: boolean })[] {
  const isStaff = useHasAccess('staff');
  const { data: inbox } = useInbox();
  const unreadChatCount = useUnreadChatCount();

  return [
    { routeName: 'index', label: 'Inbox', icon: 'inbox', isAllowed: isStaff },
    { routeName: 'chats', label: 'Chats', icon: 'forum', isAllowed: true, badgeCount: unreadChatCount },
    {
      routeName: 'approvals',
      label: 'Approvals',
      icon: 'fact-check',
      isAllowed: isStaff,
      badgeCount: inbox?.pendingApprovals.count,
    },
    { routeName: 'assistant', label: 'Assistant', icon: 'auto-awesome', isAllowed: isStaff },
    { routeName: 'more', label: 'More', icon: 'apps', isAllowed: isStaff },
    {
      routeName: 'to-sign',
      label: 'To sign',
      icon: 'draw',
      isAllowed: !isStaff,
      badgeCount: inbox?.waitingSignatures.length,
    },
    { routeName: 'partner-settings', label: 'Settings', icon: 'settings', isAllowed: !isStaff },
  ];
}
