import type { Conversation, Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { publishConversationChange } from './conversation-members';
import { getConversation } from './conversation-queries';
import { requireConversationAccess } from './participants';

export async function setConversationMuted(
  context: MemberContext,
  { conversationId, isMuted }: Input<'setConversationMuted'>,
): Promise<Conversation> {
  const memberId = context.member.id;
  await context.database.runTransaction(async (transaction) => {
    await requireConversationAccess(transaction, memberId, conversationId);
    await transaction.executeStatement(sql`
      UPDATE conversation_members SET is_muted = ${isMuted}
      WHERE conversation_id = ${conversationId} AND member_id = ${memberId}`);
    publishConversationChange(context, transaction, conversationId, [memberId]);
  });
  return getConversation(context, { conversationId });
}
