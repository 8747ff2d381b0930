import type { Message } from '@paraph/api-schema';
import { isSameDay } from 'date-fns/isSameDay';

import type { OutboxEntry } from './outbox-entry';
import type { Timeline } from './timeline';

/** A longer pause between two messages of one author starts a new group. */
const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface GroupPosition {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

interface BubbleFields extends GroupPosition, Pick<Message, 'authorId' | 'createdAt'> {
  /** A queued message keeps its row id when it is delivered. */
  id: string;
}

export type MessageRow = BubbleFields & { type: 'message'; message: Message; isReadByOthers: boolean };
export type PendingRow = BubbleFields & { type: 'pending'; entry: OutboxEntry };
type BubbleRow = MessageRow | PendingRow;

/** Every field keeps its identity until it changes, so a shallow comparison tells which rows need rendering. */
export type TimelineRow =
  | BubbleRow
  | { type: 'day'; id: string; timestamp: string }
  | { type: 'unread'; id: string; messageCount: number }
  | { type: 'replies'; id: string; replyCount: number };

/** The sequence numbers that were unread when the screen opened: above `after`, up to and including `through`. */
export interface UnreadRange {
  after: number;
  through: number;
}

export interface TimelineRowsInput {
  memberId: string;
  timeline: Pick<Timeline, 'messages' | 'hasOlder' | 'hasNewer'>;
  outboxEntries: OutboxEntry[];
  unreadRange: UnreadRange;
  othersReadPosition: number;
  threadRoot?: Message;
}

const UNGROUPED: GroupPosition = { isFirstInGroup: true, isLastInGroup: true };

export function buildTimelineRows(input: TimelineRowsInput): TimelineRow[] {
  const threadRoot = input.timeline.hasOlder ? undefined : input.threadRoot;
  const rootRows = threadRoot ? [createMessageRow(threadRoot, input.othersReadPosition)] : [];
  const bubbleRows = [...rootRows, ...buildBubbleRows(input)];
  const unreadMessages = findUnreadMessages(input);
  const rows: TimelineRow[] = [];

  bubbleRows.forEach((row, index) => {
    const message = row.type === 'message' ? row.message : null;
    const previousBubble = bubbleRows[index - 1];
    // The list keeps its first visible row in place while older messages load, so that row must not be a separator.
    const isNewDay = previousBubble ? !isSameDay(previousBubble.createdAt, row.createdAt) : !input.timeline.hasOlder;
    if (isNewDay) rows.push({ type: 'day', id: `day/${row.id}`, timestamp: row.createdAt });
    if (message === unreadMessages[0]) rows.push({ type: 'unread', id: 'unread', messageCount: unreadMessages.length });

    if (previousBubble && previousBubble === rows.at(-1) && isSameGroup(previousBubble, row)) {
      previousBubble.isLastInGroup = false;
      row.isFirstInGroup = false;
    }
    rows.push(row);
    if (message && message === threadRoot)
      rows.push({ type: 'replies', id: 'replies', replyCount: message.replyCount });
  });
  return rows;
}

function buildBubbleRows({ memberId, timeline, outboxEntries, othersReadPosition }: TimelineRowsInput): BubbleRow[] {
  const messageRows = timeline.messages.map((message) => createMessageRow(message, othersReadPosition));
  if (timeline.hasNewer) return messageRows;

  // A catch-up can deliver a message whose acknowledgement is still outstanding.
  const pendingRows = outboxEntries
    .map((entry) => createPendingRow(entry, memberId))
    .filter((pendingRow) => !messageRows.some(({ id }) => id === pendingRow.id));
  return [...messageRows, ...pendingRows];
}

function createMessageRow(message: Message, othersReadPosition: number): MessageRow {
  const { authorId, createdAt, idempotencyKey } = message;
  const id = `${authorId}/${idempotencyKey ?? message.id}`;
  const isReadByOthers = message.sequenceNumber <= othersReadPosition;
  return { ...UNGROUPED, type: 'message', id, authorId, createdAt, message, isReadByOthers };
}

function createPendingRow(entry: OutboxEntry, authorId: string): PendingRow {
  const id = `${authorId}/${entry.idempotencyKey}`;
  return { ...UNGROUPED, type: 'pending', id, authorId, createdAt: entry.createdAt, entry };
}

/** Empty while the first unread message may be on a page that is not loaded. */
function findUnreadMessages({ memberId, timeline, unreadRange }: TimelineRowsInput): Message[] {
  if (timeline.hasOlder && (timeline.messages[0]?.sequenceNumber ?? 0) > unreadRange.after) return [];
  return filterUnreadMessages(timeline.messages, memberId, unreadRange);
}

export function filterUnreadMessages(
  messages: Message[],
  memberId: string,
  { after, through }: UnreadRange,
): Message[] {
  return messages.filter(
    ({ authorId, deleted, sequenceNumber }) =>
      sequenceNumber > after && sequenceNumber <= through && authorId !== memberId && !deleted,
  );
}

/** The row to open at: the linked message or the new-messages marker; undefined for the end. */
export function findInitialRowIndex(rows: TimelineRow[], anchorId: string | null): number | undefined {
  const targetIndex = rows.findIndex((row) =>
    anchorId ? row.type === 'message' && row.message.id === anchorId : row.type === 'unread',
  );
  return targetIndex === -1 ? undefined : targetIndex;
}

function isSameGroup(previousRow: BubbleRow, row: BubbleRow): boolean {
  const gapMs = Date.parse(row.createdAt) - Date.parse(previousRow.createdAt);
  return row.authorId !== null && row.authorId === previousRow.authorId && gapMs <= MAX_GROUP_GAP_MS;
}
