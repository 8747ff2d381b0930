import type { Message } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';
import { shallow } from 'zustand/vanilla/shallow';

import type { OutboxEntry } from '../outbox-entry';
import { buildTimelineRows, type TimelineRow, type TimelineRowsInput } from '../timeline-rows';
import { ADDRESS, createMessage, createMessages, createPage, MEMBER_ID } from './fixtures';

const OUTBOX_ENTRY: OutboxEntry = {
  ...ADDRESS,
  idempotencyKey: 'key-1',
  queueIndex: 1,
  createdAt: '2027-01-08T09:00:00.000Z',
  text: 'Queued',
  files: [],
  attachmentIds: [],
  errorMessage: null,
};

function buildRows(messages: Message[], overrides: Partial<TimelineRowsInput> = {}): TimelineRow[] {
  return buildTimelineRows({
    memberId: MEMBER_ID,
    timeline: createPage(messages),
    outboxEntries: [],
    unreadRange: { after: 0, through: 0 },
    othersReadPosition: 0,
    ...overrides,
  });
}

function getTypes(rows: TimelineRow[]): string[] {
  return rows.map(({ type }) => type);
}

function createMessageAt(sequenceNumber: number, localTime: string): Message {
  return createMessage(sequenceNumber, { createdAt: new Date(localTime).toISOString() });
}

describe('days and groups', () => {
  it('starts a new day at local midnight', () => {
    const rows = buildRows([createMessageAt(1, '2027-01-07T23:59'), createMessageAt(2, '2027-01-08T00:01')]);

    expect(getTypes(rows)).toEqual(['day', 'message', 'day', 'message']);
  });

  it('groups consecutive messages of one author', () => {
    const rows = buildRows([...createMessages(1, 2), createMessage(3, { authorId: MEMBER_ID })]);

    expect(rows.slice(1)).toMatchObject([
      { isFirstInGroup: true, isLastInGroup: false },
      { isFirstInGroup: false, isLastInGroup: true },
      { isFirstInGroup: true, isLastInGroup: true },
    ]);
  });

  it('starts a new group after more than 5 minutes', () => {
    const rows = buildRows([createMessageAt(1, '2027-01-08T09:00'), createMessageAt(2, '2027-01-08T09:06')]);

    expect(rows[2]).toMatchObject({ isFirstInGroup: true });
  });

  it('changes 2 rows of 5,000 when a message arrives', () => {
    const messages = createMessages(1, 5000);
    const previousRows = buildRows(messages);
    const rows = buildRows([...messages, createMessage(5001)]);

    expect(rows.filter((row, index) => !shallow(row, previousRows[index]))).toHaveLength(2);
  });
});

describe('new-messages marker', () => {
  it('precedes the first unread message and counts only other people’s messages', () => {
    const messages = [createMessage(1), createMessage(2, { authorId: MEMBER_ID }), ...createMessages(3, 4)];
    const rows = buildRows(messages, { unreadRange: { after: 1, through: 4 } });

    expect(rows[3]).toMatchObject({ type: 'unread', messageCount: 2 });
  });

  it('is absent for a message that arrived while the screen was open', () => {
    const rows = buildRows(createMessages(1, 2), { unreadRange: { after: 1, through: 1 } });

    expect(getTypes(rows)).toEqual(['day', 'message', 'message']);
  });

  it('is absent until the first unread message is loaded', () => {
    const timeline = createPage([createMessage(300)], { hasOlder: true });

    expect(getTypes(buildRows([], { timeline, unreadRange: { after: 1, through: 300 } }))).toEqual(['message']);
  });
});

describe('queued messages', () => {
  it('follow the delivered ones', () => {
    const rows = buildRows([createMessage(1)], { outboxEntries: [OUTBOX_ENTRY] });

    expect(getTypes(rows)).toEqual(['day', 'message', 'pending']);
  });

  it('are shown once when a catch-up has already delivered them', () => {
    const message = createMessage(1, { authorId: MEMBER_ID, idempotencyKey: 'key-1' });

    expect(getTypes(buildRows([message], { outboxEntries: [OUTBOX_ENTRY] }))).toEqual(['day', 'message']);
  });
});

it('starts a thread with its root and the reply count', () => {
  const rows = buildRows([createMessage(2)], { threadRoot: createMessage(1, { replyCount: 1 }) });

  expect(getTypes(rows)).toEqual(['day', 'message', 'replies', 'message']);
});

it('marks the messages up to othersReadPosition as read', () => {
  const rows = buildRows(createMessages(1, 2, { authorId: MEMBER_ID }), { othersReadPosition: 1 });

  expect(rows.slice(1)).toMatchObject([{ isReadByOthers: true }, { isReadByOthers: false }]);
});
