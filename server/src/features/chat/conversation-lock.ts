import type { Conversation } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

import { createConversationNotFoundError, listParticipants, type Participant } from './participants';

export interface LockedConversation extends Pick<Conversation, 'id' | 'workspaceId' | 'type' | 'title' | 'revision'> {
  participants: Participant[];
}

/**
 * Serializes changes to the messages and members of each conversation. Locking in id order prevents a deadlock between
 * processes. Participants are read by a second statement, whose snapshot includes what the lock's last holder wrote.
 */
export async function lockConversations(
  transaction: Transaction,
  conversationIds: string[],
): Promise<Map<string, LockedConversation>> {
  const lockStatement = prepareStatement(sql`
    SELECT id, workspace_id, type, title, revision FROM conversations
    WHERE id = ANY(${conversationIds})
    ORDER BY id
    FOR NO KEY UPDATE`);
  const [rows, participants] = await Promise.all([
    transaction.queryRows<Omit<LockedConversation, 'participants'>>(lockStatement),
    listParticipants(transaction, conversationIds),
  ]);
  const conversations = new Map<string, LockedConversation>(rows.map((row) => [row.id, { ...row, participants: [] }]));
  for (const participant of participants) {
    conversations.get(participant.conversationId)?.participants.push(participant);
  }
  return conversations;
}

export async function lockConversation(transaction: Transaction, conversationId: string): Promise<LockedConversation> {
  const conversation = (await lockConversations(transaction, [conversationId])).get(conversationId);
  if (!conversation) throw createConversationNotFoundError();
  return conversation;
}
