import { describe, expect, it } from 'vitest';

import { parseMessage } from './parse-message';

describe('filters', () => {
  it.each([
    ['contracts from Mira last month', { documentKind: 'contract', personName: 'Mira', searchText: null }],
    ["where's the signed NDA with Halden?", { documentState: 'signed', searchText: 'NDA Halden' }],
    ['invoice INV-2027-0042', { documentKind: 'invoice', searchText: 'INV-2027-0042' }],
    ["Mira's invoices", { personName: 'Mira' }],
    ['dig up the offer that Jonas sent', { personName: 'Jonas', searchText: 'offer' }],
    ['the March invoice from Halden Logistics', { personName: 'Halden Logistics', searchText: 'March' }],
    ['which invoices need my OK', { intent: 'list_approvals', documentKind: 'invoice' }],
    ['unread mail from Mira about the invoice', { isUnreadOnly: true, personName: 'Mira', searchText: 'invoice' }],
    ['any mail from the fire department?', { personName: 'the fire department', searchText: null }],
    ['mail from our bank about the loan', { personName: 'the bank', searchText: 'loan' }],
    ['show new mail from my inbox', { personName: null }],
    ['mail from the other day', { personName: null }],
    ['has the contract come back from Halden', { documentState: null }],
    ['meetings with the auditors next week', { personName: 'the auditors' }],
    ['what came back to me', { documentState: 'returned', personName: 'me', searchText: null }],
    ['which invoices were kicked back to me', { documentState: 'returned', documentKind: 'invoice', personName: 'me' }],
    ['did Jonas email me', { personName: 'Jonas', searchText: null }],
    ['my next meeting with Mira', { isNextOnly: true, personName: 'Mira' }],
    ['meetings next week', { isNextOnly: false }],
    ['when is the budget meeting', { searchText: 'budget' }],
    ['overdue tasks', { isOverdueOnly: true }],
    ['summarize the Office move chat', { conversationName: 'Office move' }],
    ['catch me up on my conversation with Mira', { conversationName: 'Mira' }],
    ['status of the Halden contract', { documentKind: 'contract', searchText: 'Halden' }],
    ['who is on leave in February?', { intent: 'find_document', documentKind: 'leave', dateRange: null }],
    ['who is on leave in my team?', { intent: 'find_document', documentKind: 'leave' }],
    ['who has my leave request?', { intent: 'get_request_status', documentKind: 'leave' }],
    ['who has approved my vacation?', { intent: 'get_request_status', documentKind: 'leave' }],
    ['who is holding up my holiday?', { intent: 'get_request_status', documentKind: 'leave' }],
    ['was my leave granted', { documentKind: 'leave', searchText: null }],
  ])('reads "%s"', (message, expectedFields) => {
    expect(parseMessage(message)).toMatchObject([expectedFields]);
  });
});
