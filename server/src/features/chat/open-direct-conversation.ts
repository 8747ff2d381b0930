import { type Conversation, createFieldError, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { addConversationMembers } from './conversation-members';
import { getConversation } from './conversation-queries';

export async function openDirectConversation(
  context: MemberContext,
  { memberId }: Input<'openDirectConversation'>,
): Promise<Conversation> {
  const { database, member, clock } = context;
  if (memberId === member.id) throw createFieldError('memberId', 'Choose someone other than yourself.');
  const memberIds = [member.id, memberId].sort();

  const conversationId = await database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      INSERT INTO conversations (workspace_id, type, direct_member_ids, created_by, created_at)
      VALUES (${member.workspaceId}, 'direct', ${memberIds}, ${member.id}, ${clock.getCurrentTime()})
      ON CONFLICT (direct_member_ids) DO NOTHING`);
    const { id } = await transaction.queryRow<{ id: string }>(sql`
      SELECT id FROM conversations WHERE direct_member_ids = ${memberIds}`);
    await addConversationMembers(context, transaction, id, memberIds);
    return id;
  });
  return getConversation(context, { conversationId });
}
