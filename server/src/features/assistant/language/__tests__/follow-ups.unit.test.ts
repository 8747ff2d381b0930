import { describe, expect, it } from 'vitest';

import { parseMessage } from './parse-message';

function parseFollowUp(previousMessage: string, message: string) {
  return parseMessage(message, { previousRequest: parseMessage(previousMessage)[0] });
}

describe('follow-ups', () => {
  it.each([
    ['open the second one', 2],
    ['number 3', 3],
    ['show me the last one', -1],
    ['open it', 1],
  ])('reads the position in "%s"', (message, resultPosition) => {
    expect(parseMessage(message)).toEqual([{ intent: 'open_result', resultPosition }]);
  });

  it.each([
    ['my meetings', 'and tomorrow?', { intent: 'list_events', dateRange: { startDate: '2027-01-14' } }],
    ['find contracts', 'only from Mira', { documentKind: 'contract', personName: 'Mira' }],
    ['find contracts', 'just the signed ones', { documentKind: 'contract', documentState: 'signed' }],
    ['my approvals', 'and invoices?', { intent: 'list_approvals', documentKind: 'invoice' }],
    ['unread mail', 'what about Jonas?', { isUnreadOnly: true, personName: 'Jonas' }],
    ['my tasks', 'overdue ones', { intent: 'list_tasks', isOverdueOnly: true }],
  ])('refines "%s" with "%s"', (previousMessage, message, expectedFields) => {
    expect(parseFollowUp(previousMessage, message)).toMatchObject([expectedFields]);
  });

  it.each([
    ['my approvals', 'contracts from Mira', 'find_document'],
    ['mail from Mira', 'and my tasks?', 'list_tasks'],
    ['mail from Mira', 'ok great', 'unsupported'],
  ])('starts a new request after "%s" with "%s"', (previousMessage, message, intent) => {
    expect(parseFollowUp(previousMessage, message)).toMatchObject([{ intent }]);
  });
});
