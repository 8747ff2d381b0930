import { ApiError, GROUP_FULL_MESSAGE, MAX_GROUP_MEMBERS } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { lockConversation, type LockedConversation } from './conversation-lock';
import { deleteConversationNotifications } from './message-notifications';
import { getRecipientIds, listParticipants, type Participant } from './participants';

/** Adds invited or active members of the workspace, skipping those already there. Checks no caller's access. */
export async function addConversationMembers(
  context: ServiceContext,
  transaction: Transaction,
  conversationId: string,
  memberIds: string[],
): Promise<void> {
  const { workspaceId, revision } = await lockConversation(transaction, conversationId);
  const addedCount = await transaction.executeStatement(sql`
    INSERT INTO conversation_members
      (workspace_id, conversation_id, member_id, is_partner, joined_revision, joined_at, is_listed)
    SELECT workspace_id, ${conversationId}, id, role = 'partner', ${revision}, ${context.clock.getCurrentTime()},
      (SELECT revision > 0 OR NOT is_hidden_while_empty FROM conversations WHERE id = ${conversationId})
    FROM members
    WHERE workspace_id = ${workspaceId} AND id = ANY(${memberIds})
    ON CONFLICT DO NOTHING`);

  const participants = await listParticipants(transaction, [conversationId]);
  const participantIds = new Set(participants.map(({ id }) => id));
  if (!memberIds.every((id) => participantIds.has(id))) {
    throw new ApiError('not_found', 'Someone you chose is not in the workspace.');
  }
  if (participants.length > MAX_GROUP_MEMBERS) throw new ApiError('conflict', GROUP_FULL_MESSAGE);
  if (addedCount > 0) publishMembershipChange(context, transaction, conversationId, participants);
}

export async function removeConversationMember(
  context: ServiceContext,
  transaction: Transaction,
  conversation: LockedConversation,
  memberId: string,
): Promise<void> {
  await transaction.executeStatement(sql`
    DELETE FROM conversation_members WHERE conversation_id = ${conversation.id} AND member_id = ${memberId}`);
  await transaction.executeStatement(sql`
    INSERT INTO former_authors (conversation_id, member_id, last_root_sequence_number)
    SELECT conversation_id, author_id, max(root_sequence_number) FROM messages
    WHERE conversation_id = ${conversation.id} AND author_id = ${memberId}
    GROUP BY conversation_id, author_id
    ON CONFLICT (conversation_id, member_id)
    DO UPDATE SET last_root_sequence_number = excluded.last_root_sequence_number`);
  await deleteConversationNotifications(context, transaction, conversation.id, memberId);
  publishMembershipChange(context, transaction, conversation.id, conversation.participants);
}

export function publishConversationChange(
  { realtime }: ServiceContext,
  transaction: Transaction,
  conversationId: string,
  memberIds: string[],
): void {
  realtime.publishRecordChange(transaction, memberIds, { recordType: 'conversation', recordId: conversationId });
}

/** A partner's member list consists of the people in their conversations, so it changes too. */
function publishMembershipChange(
  context: ServiceContext,
  transaction: Transaction,
  conversationId: string,
  participants: Participant[],
): void {
  publishConversationChange(context, transaction, conversationId, getRecipientIds(participants));
  for (const partnerId of getRecipientIds(participants.filter(({ isPartner }) => isPartner))) {
    context.realtime.publishRecordChange(transaction, [partnerId], { recordType: 'member', recordId: partnerId });
  }
}
