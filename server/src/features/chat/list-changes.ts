import type { ConversationChanges, Input, Message } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { selectVisibleMessages } from './message-queries';
import { requireConversationAccess } from './participants';

export function listChanges(
  { database, member }: MemberContext,
  { conversationId, afterRevision, limit }: Input<'listChanges'>,
): Promise<ConversationChanges> {
  return database.runTransaction(async (transaction) => {
    // Both queries read one snapshot, so the rows are exactly the changes up to revision.
    await transaction.executeStatement(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    const { revision } = await requireConversationAccess(transaction, member.id, conversationId);
    const rows = await transaction.queryRows<Message>(sql`
      ${selectVisibleMessages(member.id)} AND conversation_id = ${conversationId} AND revision > ${afterRevision}
      ORDER BY revision
      LIMIT ${limit + 1}`);

    const firstOmittedMessage = rows[limit];
    return {
      messages: rows.slice(0, limit),
      throughRevision: firstOmittedMessage ? firstOmittedMessage.revision - 1 : revision,
      hasMore: firstOmittedMessage !== undefined,
    };
  });
}
