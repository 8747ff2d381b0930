/** By the start of a route's name. The first match wins, so a longer prefix comes first. */
const SCREEN_NAMES_BY_PREFIX = Object.entries({
  approvals: 'Approvals',
  assistant: 'Assistant',
  'calendar/[eventId]': 'the event',
  calendar: 'Calendar',
  'chats/[conversationId]/details': 'the chat’s details',
  'chats/[conversationId]/files': 'the chat’s files',
  'chats/[conversationId]/pins': 'the pinned messages',
  'chats/[conversationId]/threads': 'the thread',
  'chats/[conversationId]': 'the chat',
  chats: 'Chats',
  'documents/[documentId]/findings': 'the findings',
  'documents/[documentId]': 'the document',
  documents: 'Documents',
  index: 'Inbox',
  'mail/[mailItemId]': 'the e-mail',
  mail: 'Mail',
  more: 'More',
  notifications: 'Notifications',
  'partner-settings': 'Settings',
  search: 'Search',
  'settings/approval-templates': 'Approval templates',
  'settings/audit-log': 'Audit log',
  'settings/members': 'Members',
  'settings/policies/[policyId]': 'the policy',
  'settings/policies': 'Policies',
  settings: 'Settings',
  'sign-in': 'Sign in',
  'tasks/[taskId]': 'the task',
  tasks: 'Tasks',
  'to-sign': 'To sign',
  tracker: 'Work Tracker',
  workspaces: 'Workspaces',
  '(workspace)': 'the workspace',
  '(tabs)': 'the home screen',
});

/** What a screen reader calls the screen of `routeName`, such as "chats/[conversationId]/index". */
export function getScreenName(routeName: string): string {
  return SCREEN_NAMES_BY_PREFIX.find(([prefix]) => routeName.startsWith(prefix))?.[1] ?? 'the previous screen';
}
