/** Messages that the app offers with one tap, by the intent that each has. */
export const ASSISTANT_SUGGESTIONS = {
  summarize_day: 'Summarize my day',
  find_document: 'Find a document',
  list_approvals: 'What awaits my approval?',
  summarize_chat: 'Catch me up on my chats',
  create_task: 'Create a task',
  draft_reply: 'Draft a reply',
  request_leave: 'Request leave',
};
