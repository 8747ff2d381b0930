import { describe, expect, it } from 'vitest';

import { parseIntents } from './parse-message';

describe('several requests in one message', () => {
  it.each([
    ["What's waiting on me? And tell Jonas we'll pay on Monday", ['list_approvals', 'draft_reply']],
    ['find the lease and remind me to read it by Friday', ['find_document', 'create_task']],
    ["Tell Jonas I'm late. What's on my calendar?", ['draft_reply', 'list_events']],
    ['tell Jonas “call me” and find the NDA', ['draft_reply', 'find_document']],
    ['show my tasks and my unread emails', ['list_tasks', 'list_mail']],
    ["overdue tasks, new mail and tomorrow's meetings", ['list_tasks', 'list_mail', 'list_events']],
    ['my pending approvals and any unread chats', ['list_approvals', 'summarize_chat']],
    ['any mail from Mira and meetings on Friday', ['list_mail', 'list_events']],
  ])('splits "%s"', (message, expectedIntents) => {
    expect(parseIntents(message)).toEqual(expectedIntents);
  });

  it.each([
    ['ask Jonas to check the invoice and send me the contract', 'draft_reply'],
    ['tell Mira the room is booked. When is the meeting?', 'draft_reply'],
    ['remind me to call Jonas and find the lease', 'create_task'],
    ['find the lease and open it', 'find_document'],
    ['I have a meeting at ten, find the lease', 'find_document'],
    ['show mail about the lease and the meeting', 'list_mail'],
    ['remind me to clear my desk and my inbox', 'create_task'],
  ])('reads "%s" as one request', (message, intent) => {
    expect(parseIntents(message)).toEqual([intent]);
  });

  it('returns at most 3 requests', () => {
    expect(parseIntents('Show my tasks. Show my mail. Show my meetings. Show my approvals.')).toHaveLength(3);
  });
});
