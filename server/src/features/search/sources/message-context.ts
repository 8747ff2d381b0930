import sql, { type Sql } from 'sql-template-tag';

import { selectPeerMemberId } from '#features/chat/conversation-queries';

/** The columns with which the app describes a result and opens it, from `messages` joined with `conversations`. */
export function selectMessageContext(viewerId: string): Sql {
  return sql`
    messages.id AS message_id, messages.parent_id, messages.author_id, messages.created_at, messages.conversation_id,
    conversations.title AS conversation_title, ${selectPeerMemberId(viewerId)} AS peer_member_id`;
}

/**
 * Joins `matches`, the rows of `sortedMatches`, with their visible `messages` and `conversations` by message_id. Each
 * OFFSET 0 keeps its subquery apart, so that a query in the same order reads only the messages of one page.
 */
export function joinVisibleMessages(viewerId: string, sortedMatches: Sql): Sql {
  return sql`
    (${sortedMatches} OFFSET 0) matches
    CROSS JOIN LATERAL (
      SELECT * FROM visible_messages WHERE viewer_id = ${viewerId} AND id = matches.message_id OFFSET 0
    ) messages
    JOIN conversations ON conversations.id = messages.conversation_id`;
}
