/** The screens from which another can be pushed, by route name. A name has to fit beside the header's buttons. */
const SCREEN_NAMES: Partial<Record<string, string>> = {
  approvals: 'Approvals',
  assistant: 'Assistant',
  'calendar/[eventId]': 'Event',
  'calendar/index': 'Calendar',
  chats: 'Chats',
  'chats/[conversationId]/details': 'Details',
  'chats/[conversationId]/files': 'Files',
  'chats/[conversationId]/index': 'Chat',
  'chats/[conversationId]/pins': 'Pinned',
  'chats/[conversationId]/threads/[rootId]': 'Thread',
  'documents/[documentId]/findings': 'Findings',
  'documents/[documentId]/index': 'Document',
  'documents/index': 'Documents',
  index: 'Inbox',
  'mail/[mailItemId]/index': 'E-mail',
  'mail/index': 'Mail',
  more: 'More',
  notifications: 'Notifications',
  'partner-settings': 'Settings',
  search: 'Search',
  'settings/approval-templates/index': 'Templates',
  'settings/calendar/index': 'Calendars',
  'settings/index': 'Settings',
  'settings/mailbox/index': 'Mailbox',
  'settings/members/index': 'Members',
  'settings/policies/[policyId]/index': 'Policy',
  'settings/policies/index': 'Policies',
  'settings/profile': 'Profile',
  'settings/sign-on/index': 'Sign-on',
  'sign-in/index': 'Sign in',
  'tasks/[taskId]/index': 'Task',
  'tasks/index': 'Tasks',
  'to-sign': 'To sign',
  tracker: 'Work Tracker',
  'workspaces/index': 'Workspaces',
};

/** What the Back button calls the screen of `routeName`, such as "chats/[conversationId]/index". */
export function getScreenName(routeName: string): string | undefined {
  return SCREEN_NAMES[routeName];
}
