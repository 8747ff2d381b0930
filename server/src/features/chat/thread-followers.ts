import type { Message } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';

import type { PreparedMessage } from './prepare-message';

function isAuthorOrMentioned({ authorId, mentions }: Message, memberId: string): boolean {
  return authorId === memberId || mentions.some(({ targetId }) => targetId === memberId);
}

/**
 * A reply subscribes its author and the people it mentions. The first reply also subscribes the root's author, the
 * people the root mentions and both members of a direct chat; later replies respect their choice to unfollow.
 */
export function getReplyFollowerIds({ message, conversation, viewers }: PreparedMessage, root: Message): string[] {
  const isInitialFollower = (memberId: string) =>
    root.replyCount === 0 && (conversation.type === 'direct' || isAuthorOrMentioned(root, memberId));
  return viewers.map(({ id }) => id).filter((id) => isAuthorOrMentioned(message, id) || isInitialFollower(id));
}

/** For a new follower, replies after `followedRevision` are unread. Needs the conversation's lock. */
export async function followThread(
  transaction: Transaction,
  root: Message,
  memberIds: string[],
  followedRevision: number,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO thread_members (root_id, member_id, conversation_id, is_following, followed_revision)
    SELECT ${root.id}, unnest(${memberIds}::uuid[]), ${root.conversationId}, true, ${followedRevision}
    ON CONFLICT (root_id, member_id) DO UPDATE SET is_following = true, followed_revision = excluded.followed_revision
    WHERE NOT thread_members.is_following`);
  await updateLastReply(transaction, root.id);
}

export async function updateLastReply(transaction: Transaction, rootId: string): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE thread_members SET (last_reply_sequence_number, last_reply_at) = (
      SELECT sequence_number, created_at FROM messages
      WHERE parent_id = ${rootId} AND NOT deleted
      ORDER BY sequence_number DESC
      LIMIT 1)
    WHERE root_id = ${rootId} AND is_following`);
}
