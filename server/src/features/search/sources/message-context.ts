import sql, { type Sql } from 'sql-template-tag';

import { selectPeerMemberId } from '#features/chat/conversation-queries';

/** The columns with which the app describes a result and opens it, from `messages` joined with `conversations`. */
export function selectMessageContext(viewerId: string): Sql {
  return sql`
    messages.id AS message_id, messages.parent_id, messages.author_id, messages.created_at, messages.conversation_id,
    conversations.title AS conversation_title, ${selectPeerMemberId(viewerId)} AS peer_member_id`;
}
