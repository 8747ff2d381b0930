import { ApiError, type Input, MAX_MESSAGE_REACTIONS, type Message, type Reaction } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { assertNotDeleted } from './message-queries';
import { lockVisibleMessage, updateMessage } from './update-message';

export function setReaction(
  context: MemberContext,
  { messageId, emoji, isSelected }: Input<'setReaction'>,
): Promise<Message> {
  const memberId = context.member.id;
  return context.database.runTransaction(async (transaction) => {
    const { message, conversation } = await lockVisibleMessage(transaction, memberId, messageId);
    assertNotDeleted(message);
    const wasSelected = message.reactions.some(
      (reaction) => reaction.emoji === emoji && reaction.memberIds.includes(memberId),
    );
    if (wasSelected === isSelected) return message;

    const reactions = isSelected
      ? addReaction(message.reactions, emoji, memberId)
      : removeReaction(message.reactions, emoji, memberId);
    if (reactions.length > MAX_MESSAGE_REACTIONS) {
      throw new ApiError('conflict', `A message can have up to ${MAX_MESSAGE_REACTIONS} different reactions.`);
    }
    return updateMessage(context, transaction, conversation, messageId, sql`reactions = ${JSON.stringify(reactions)}`);
  });
}

function addReaction(reactions: Reaction[], emoji: string, memberId: string): Reaction[] {
  if (!reactions.some((reaction) => reaction.emoji === emoji)) return [...reactions, { emoji, memberIds: [memberId] }];
  return reactions.map((reaction) =>
    reaction.emoji === emoji ? { emoji, memberIds: [...reaction.memberIds, memberId] } : reaction,
  );
}

function removeReaction(reactions: Reaction[], emoji: string, memberId: string): Reaction[] {
  return reactions
    .map((reaction) =>
      reaction.emoji === emoji ? { emoji, memberIds: reaction.memberIds.filter((id) => id !== memberId) } : reaction,
    )
    .filter(({ memberIds }) => memberIds.length > 0);
}
