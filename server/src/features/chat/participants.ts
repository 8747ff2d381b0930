import { ApiError, type Member } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

/** An invited or active member of a conversation. */
export interface Participant extends Pick<Member, 'id' | 'displayName' | 'status'> {
  conversationId: string;
  isPartner: boolean;
  isMuted: boolean;
  visibleAfterRevision: number;
}

export function createConversationNotFoundError(): ApiError {
  return new ApiError('not_found', 'This chat doesn’t exist, or you are no longer in it.');
}

/** The subquery hides the length of `conversationIds`, for which PostgreSQL would otherwise plan each call again. */
export function listParticipants(database: Queryable, conversationIds: string[]): Promise<Participant[]> {
  return database.queryRows(
    prepareStatement(sql`
    SELECT members.id, display_name, status, conversation_id, is_partner, is_muted, visible_after_revision
    FROM conversation_members JOIN members ON members.id = member_id
    WHERE conversation_id = ANY((SELECT ${conversationIds}::uuid[])::uuid[]) AND status <> 'removed'`),
  );
}

export function requireParticipant(participants: Participant[], memberId: string): Participant {
  const participant = participants.find(({ id }) => id === memberId);
  if (!participant) throw createConversationNotFoundError();
  return participant;
}

/** Returns the conversation's revision, or throws `not_found` unless `memberId` is an active participant. */
export async function requireConversationAccess(
  database: Queryable,
  memberId: string,
  conversationId: string,
): Promise<{ revision: number }> {
  const conversation = await database.queryOptionalRow<{ revision: number }>(
    prepareStatement(sql`
    SELECT revision
    FROM conversations
    JOIN conversation_members ON conversation_id = conversations.id
    JOIN members ON members.id = member_id
    WHERE conversations.id = ${conversationId} AND member_id = ${memberId} AND status = 'active'`),
  );
  if (!conversation) throw createConversationNotFoundError();
  return conversation;
}

/** Returns the participants for whom `visible_messages` has the root with `rootSequenceNumber` and its replies. */
export function getViewers(participants: Participant[], rootSequenceNumber: number): Participant[] {
  return participants.filter(({ visibleAfterRevision }) => rootSequenceNumber > visibleAfterRevision);
}

export function getRecipientIds(participants: Participant[]): string[] {
  return participants.filter(({ status }) => status === 'active').map(({ id }) => id);
}
