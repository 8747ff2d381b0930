import { idSchema, MAX_GROUP_TITLE_LENGTH, removeUnstorableCharacters } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { addConversationMembers } from '#features/chat/conversation-members';
import { insertGroup } from '#features/chat/groups';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { defineJob } from '#infrastructure/jobs/job';

import { publishDocumentChange } from './document-events';
import { lockDocument } from './lock-document';
import type { DocumentSnapshot } from './transitions';

interface DiscussionLink {
  conversationId: string | null;
  rootId: string | null;
}

export const updateDiscussionJob = defineJob({
  name: 'update-document-discussion',
  payloadSchema: z.object({ documentId: idSchema }),
});

export function runDiscussionUpdate(context: ServiceContext, { documentId }: { documentId: string }): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await updateDiscussion(context, transaction, await lockDocument(transaction, documentId));
    await publishDocumentChange(context, transaction, documentId);
  });
}

export function getParticipantIds({ ownerId, steps }: DocumentSnapshot): string[] {
  return [...new Set([ownerId, ...steps.map((step) => step.approverId)])];
}

/**
 * Links the source thread while its conversation has every participant and no partner. Otherwise a submitted document
 * gets a group of its own, which it keeps and which later participants join.
 */
export async function updateDiscussion(
  context: ServiceContext,
  transaction: Transaction,
  document: DocumentSnapshot,
): Promise<void> {
  const memberIds = await transaction.queryColumn<string>(sql`
    SELECT id FROM members WHERE id = ANY(${getParticipantIds(document)}) AND status = 'active'`);
  const [groupId] = await transaction.queryColumn<string | null>(sql`
    SELECT conversation_id FROM documents WHERE id = ${document.id} AND discussion_root_id IS NULL`);
  if (groupId) {
    await addConversationMembers(context, transaction, groupId, memberIds);
    return;
  }

  const { conversationId, rootId } =
    (await findSourceThread(transaction, document, memberIds)) ??
    (await createGroupIfSubmitted(context, transaction, document, memberIds));
  await transaction.executeStatement(sql`
    UPDATE documents SET conversation_id = ${conversationId}, discussion_root_id = ${rootId} WHERE id = ${document.id}`);
}

function findSourceThread(
  transaction: Transaction,
  document: DocumentSnapshot,
  memberIds: string[],
): Promise<DiscussionLink | undefined> {
  const sourceMembers = sql`
    conversation_members JOIN members ON members.id = conversation_members.member_id
    WHERE conversation_members.conversation_id = messages.conversation_id AND members.status <> 'removed'`;
  return transaction.queryOptionalRow(sql`
    SELECT messages.conversation_id, coalesce(messages.parent_id, messages.id) AS root_id
    FROM documents JOIN messages ON messages.id = documents.source_message_id
    WHERE documents.id = ${document.id} AND documents.kind <> 'leave'
      AND NOT EXISTS (SELECT FROM ${sourceMembers} AND is_partner)
      AND (SELECT count(*) FROM ${sourceMembers} AND member_id = ANY(${memberIds})) = ${memberIds.length}`);
}

async function createGroupIfSubmitted(
  context: ServiceContext,
  transaction: Transaction,
  { workspaceId, ownerId, title, cycleNumber }: DocumentSnapshot,
  memberIds: string[],
): Promise<DiscussionLink> {
  if (cycleNumber === 0) return { conversationId: null, rootId: null };
  const groupTitle = removeUnstorableCharacters(title.slice(0, MAX_GROUP_TITLE_LENGTH));
  const group = { workspaceId, createdBy: ownerId, title: groupTitle, memberIds, isHiddenWhileEmpty: true };
  return { conversationId: await insertGroup(context, transaction, group), rootId: null };
}
