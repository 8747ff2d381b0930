import sql from 'sql-template-tag';

import { lockConversation } from '#features/chat/conversation-lock';
import { getRecipientIds, getViewers } from '#features/chat/participants';
import { updateMessage } from '#features/chat/update-message';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

export async function publishRunChange(
  { realtime }: ServiceContext,
  transaction: Transaction,
  agentRunId: string,
): Promise<void> {
  const viewerIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM members
    WHERE status = 'active' AND id IN (SELECT viewer_id FROM visible_agent_runs WHERE agent_run_id = ${agentRunId})`);
  realtime.publishRecordChange(transaction, viewerIds, { recordType: 'agent_run', recordId: agentRunId });
}

/** Sets the text of an agent's message and emits `agent:reply`. Everyone in the chat reads `text`, partners too. */
export async function publishReply(
  context: ServiceContext,
  transaction: Transaction,
  replyMessageId: string,
  text: string,
): Promise<void> {
  const { conversationId, rootSequenceNumber } = await transaction.queryRow<{
    conversationId: string;
    rootSequenceNumber: number;
  }>(sql`SELECT conversation_id, root_sequence_number FROM messages WHERE id = ${replyMessageId}`);
  const conversation = await lockConversation(transaction, conversationId);
  const message = await updateMessage(context, transaction, conversation, replyMessageId, sql`text = ${text}`);
  const recipientIds = getRecipientIds(getViewers(conversation.participants, rootSequenceNumber));
  transaction.onCommit(() => context.realtime.emitEvent(recipientIds, 'agent:reply', message));
}
