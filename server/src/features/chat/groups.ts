import { ApiError, type Conversation, type EmptyOutput, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';

import { lockConversation, type LockedConversation } from './conversation-lock';
import { addConversationMembers, publishConversationChange, removeConversationMember } from './conversation-members';
import { getConversation } from './conversation-queries';
import { getRecipientIds, type Participant, requireParticipant } from './participants';

export interface NewGroup {
  workspaceId: string;
  /** Joins the group together with `memberIds`. */
  createdBy: string;
  title: string;
  memberIds: string[];
  /** Leaves the group out of the conversation list until its first message. */
  isHiddenWhileEmpty?: boolean;
  idempotencyKey?: string;
}

/** Returns the id of the new group, or of the one that `idempotencyKey` created earlier. */
export async function insertGroup(context: ServiceContext, transaction: Transaction, group: NewGroup): Promise<string> {
  const { workspaceId, createdBy, title, memberIds, isHiddenWhileEmpty = false, idempotencyKey = null } = group;
  const [conversationId] = await transaction.queryColumn<string>(sql`
    INSERT INTO conversations
      (workspace_id, type, title, search_vector, is_hidden_while_empty, created_by, idempotency_key, created_at)
    VALUES (${workspaceId}, 'group', ${title}, ${buildSearchVector(title)}, ${isHiddenWhileEmpty}, ${createdBy},
      ${idempotencyKey}, ${context.clock.getCurrentTime()})
    ON CONFLICT (created_by, idempotency_key) DO NOTHING
    RETURNING id`);
  if (!conversationId) {
    const storedGroup = await transaction.queryRow<{ id: string }>(sql`
      SELECT id FROM conversations WHERE created_by = ${createdBy} AND idempotency_key = ${idempotencyKey}`);
    return storedGroup.id;
  }
  await addConversationMembers(context, transaction, conversationId, [createdBy, ...memberIds]);
  return conversationId;
}

export async function createGroup(context: MemberContext, input: Input<'createGroup'>): Promise<Conversation> {
  const group = { ...input, workspaceId: context.member.workspaceId, createdBy: context.member.id };
  const conversationId = await context.database.runTransaction((transaction) =>
    insertGroup(context, transaction, group),
  );
  return getConversation(context, { conversationId });
}

export async function renameGroup(
  context: MemberContext,
  { conversationId, title }: Input<'renameGroup'>,
): Promise<Conversation> {
  await context.database.runTransaction(async (transaction) => {
    const { participants } = await lockGroup(transaction, context.member.id, conversationId);
    await transaction.executeStatement(sql`
      UPDATE conversations SET title = ${title}, search_vector = ${buildSearchVector(title)}
      WHERE id = ${conversationId}`);
    publishConversationChange(context, transaction, conversationId, getRecipientIds(participants));
  });
  return getConversation(context, { conversationId });
}

export async function addGroupMembers(
  context: MemberContext,
  { conversationId, memberIds }: Input<'addGroupMembers'>,
): Promise<Conversation> {
  await context.database.runTransaction(async (transaction) => {
    await lockGroup(transaction, context.member.id, conversationId);
    await addConversationMembers(context, transaction, conversationId, memberIds);
  });
  return getConversation(context, { conversationId });
}

export function removeGroupMember(
  context: MemberContext,
  { conversationId, memberId }: Input<'removeGroupMember'>,
): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    const group = await lockGroup(transaction, context.member.id, conversationId);
    if (context.member.role === 'partner' && memberId !== context.member.id) {
      throw new ApiError('forbidden', 'Partners can’t remove people from a group.');
    }
    assertRemovable(group.participants, memberId);
    await removeConversationMember(context, transaction, group, memberId);
    return {};
  });
}

async function lockGroup(
  transaction: Transaction,
  memberId: string,
  conversationId: string,
): Promise<LockedConversation> {
  const conversation = await lockConversation(transaction, conversationId);
  requireParticipant(conversation.participants, memberId);
  if (conversation.type !== 'group') throw new ApiError('conflict', 'This can only be done in a group.');
  return conversation;
}

/** Only staff can manage a group, so the last of them cannot leave partners behind. */
function assertRemovable(participants: Participant[], memberId: string): void {
  const remainingParticipants = participants.filter(({ id }) => id !== memberId);
  if (remainingParticipants.length === participants.length) {
    throw new ApiError('not_found', 'This person is not in the group.');
  }
  const isStaff = !requireParticipant(participants, memberId).isPartner;
  if (isStaff && remainingParticipants.length > 0 && remainingParticipants.every(({ isPartner }) => isPartner)) {
    throw new ApiError(
      'conflict',
      'Partners can’t stay in a group on their own. Add a colleague or remove them first.',
    );
  }
}
