import { describe, expect, it } from 'vitest';

import { parseMessage } from './parse-message';

describe('create_task', () => {
  it.each([
    ['Remind me to call the bank tomorrow at 3pm', 'Call the bank at 3pm', null, '2027-01-14'],
    ['remind me on Friday to pay €1,200.50 to Halden', 'Pay €1,200.50 to Halden', null, '2027-01-15'],
    ["create a task for Jonas to plan Monday's visit by Friday", "Plan Monday's visit", 'Jonas', '2027-01-15'],
    ['remind Mira to book the room by end of month', 'Book the room', 'Mira', '2027-01-31'],
    ['assign a task to Jonas: check the invoice', 'Check the invoice', 'Jonas', null],
    ['add a task to review the lease and assign it to Mira', 'Review the lease', 'Mira', null],
    ['add order toner to my to-do list please', 'Order toner', null, null],
    ['create a task', null, null, null],
  ])('reads "%s"', (message, title, assigneeName, dueDate) => {
    expect(parseMessage(message)).toEqual([{ intent: 'create_task', title, assigneeName, dueDate }]);
  });
});

describe('complete_task', () => {
  it.each([
    ['mark the first one done', null, 1],
    ['tick off the last one', null, -1],
    ['mark invoice 42 done', 'invoice 42', null],
    ['I finished the VAT return', 'VAT return', null],
  ])('reads "%s"', (message, searchText, resultPosition) => {
    expect(parseMessage(message)).toEqual([{ intent: 'complete_task', searchText, resultPosition }]);
  });
});
