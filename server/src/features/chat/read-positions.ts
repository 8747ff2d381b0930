import {
  type EmptyOutput,
  type Input,
  MAX_LISTED_READERS,
  MAX_UNREAD_COUNT,
  type Output,
  type ReadEvent,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

import { markTimelineNotificationsRead } from './message-notifications';
import { assertThreadRoot, matchTimeline, requireVisibleMessage } from './message-queries';
import { requireConversationAccess } from './participants';

export async function markRead(context: MemberContext, input: Input<'markRead'>): Promise<EmptyOutput> {
  const { database, member, realtime } = context;
  const { revision } = await requireConversationAccess(database, member.id, input.conversationId);
  if (input.parentId) {
    assertThreadRoot(await requireVisibleMessage(database, member.id, input.parentId), input.conversationId);
  }

  // A position above revision would mark future messages as read.
  const event = { ...input, memberId: member.id, sequenceNumber: Math.min(input.sequenceNumber, revision) };
  const previousSequenceNumber = await advanceReadPosition(database, event);
  if (previousSequenceNumber === undefined) return {};

  const authorIds = await listNewlyReadAuthorIds(database, event, previousSequenceNumber);
  realtime.emitEvent([member.id, ...authorIds], 'read', event);
  await markTimelineNotificationsRead(context, event);
  return {};
}

export async function getMessageReaders(
  { database, member }: MemberContext,
  { messageId }: Input<'getMessageReaders'>,
): Promise<Output<'getMessageReaders'>> {
  const message = await requireVisibleMessage(database, member.id, messageId);
  const readPositions = message.parentId
    ? sql`thread_members positions JOIN conversation_members USING (conversation_id, member_id)
        WHERE root_id = ${message.parentId}`
    : sql`conversation_members positions WHERE conversation_id = ${message.conversationId}`;
  // Staff see every message, so only a partner costs a lookup.
  return database.queryRow(sql`
    SELECT count(*) AS reader_count, coalesce((array_agg(member_id))[:${MAX_LISTED_READERS}], '{}') AS member_ids
    FROM ${readPositions}
      AND positions.last_read_sequence_number >= ${message.sequenceNumber}
      AND member_id IS DISTINCT FROM ${message.authorId}
      AND (NOT is_partner OR EXISTS (SELECT FROM visible_messages WHERE viewer_id = member_id AND id = ${messageId}))`);
}

/**
 * Returns the previous position, or undefined when it was already at `sequenceNumber` or above. A subquery in
 * RETURNING reads the statement's snapshot, and so the value from before the update.
 */
async function advanceReadPosition(
  database: Queryable,
  { conversationId, parentId, memberId, sequenceNumber }: ReadEvent,
): Promise<number | undefined> {
  const statement = parentId
    ? sql`
      INSERT INTO thread_members (root_id, member_id, conversation_id, last_read_sequence_number)
      VALUES (${parentId}, ${memberId}, ${conversationId}, ${sequenceNumber})
      ON CONFLICT (root_id, member_id) DO UPDATE SET last_read_sequence_number = ${sequenceNumber}
      WHERE thread_members.last_read_sequence_number < ${sequenceNumber}
      RETURNING coalesce((
        SELECT last_read_sequence_number FROM thread_members
        WHERE root_id = ${parentId} AND member_id = ${memberId}), 0)`
    : sql`
      UPDATE conversation_members SET last_read_sequence_number = ${sequenceNumber}
      WHERE conversation_id = ${conversationId} AND member_id = ${memberId}
        AND last_read_sequence_number < ${sequenceNumber}
      RETURNING (
        SELECT last_read_sequence_number FROM conversation_members
        WHERE conversation_id = ${conversationId} AND member_id = ${memberId})`;
  const [previousSequenceNumber] = await database.queryColumn<number>(statement);
  return previousSequenceNumber;
}

/** Only authors need a receipt. Relaying it to a whole group would cost the square of the group's size. */
function listNewlyReadAuthorIds(
  database: Queryable,
  { conversationId, parentId, memberId, sequenceNumber }: ReadEvent,
  previousSequenceNumber: number,
): Promise<string[]> {
  return database.queryColumn(sql`
    SELECT member_id FROM conversation_members JOIN members ON members.id = member_id
    WHERE conversation_id = ${conversationId} AND status = 'active' AND member_id IN (
      SELECT author_id FROM visible_messages messages
      WHERE viewer_id = ${memberId} AND ${matchTimeline(conversationId, parentId)}
        AND sequence_number > ${previousSequenceNumber} AND sequence_number <= ${sequenceNumber}
      ORDER BY sequence_number DESC
      LIMIT ${MAX_UNREAD_COUNT})`);
}
