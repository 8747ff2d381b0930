import { type AgentKind, type Attachment, getAttachmentKind, isAgentKind, type Message } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import { matchTimeline, requireVisibleMessage, selectVisibleMessages } from '#features/chat/message-queries';
import { getMemberTimeZone } from '#features/notifications/notification-settings';

import type { AgentRequest } from '../agent';
import type { AgentContext } from '../agent-context';

const MAX_EARLIER_REPLIES = 100;
/** Outside a thread, "this" refers only to a file that was posted shortly before. */
const MAX_EARLIER_ROOT_MESSAGES = 5;

export async function buildMessageRequest(
  context: AgentContext,
  agent: AgentKind,
  triggerMessageId: string,
): Promise<AgentRequest> {
  const { database, member } = context;
  const trigger = await requireVisibleMessage(database, member.id, triggerMessageId);
  const earlierMessages = await listEarlierMessages(context, trigger);
  const ownThreadMessages = earlierMessages.filter(({ authorId }) => trigger.parentId && authorId === member.id);
  const openRequests = await selectOpenRequests(context, agent, ownThreadMessages);
  const { attachments, messageIds: fileMessageIds } = await findNearestFiles(context, trigger, earlierMessages);
  return {
    text: removeAgentMentions(trigger),
    earlierTexts: openRequests.map(removeAgentMentions).reverse(),
    attachments,
    timeZone: await getMemberTimeZone(database, member.id),
    // Only the HR agent reads earlierTexts, and it reads no file.
    sourceMessageIds: [trigger.id, ...(agent === 'hr' ? openRequests.map(({ id }) => id) : fileMessageIds)],
  };
}

/** Newest first. In a thread, the last one is the root. */
async function listEarlierMessages({ database, member }: AgentContext, trigger: Message): Promise<Message[]> {
  const { conversationId, parentId, sequenceNumber } = trigger;
  const messages = await database.queryRows<Message>(sql`
    ${selectVisibleMessages(member.id)} AND ${matchTimeline(conversationId, parentId)}
      AND sequence_number < ${sequenceNumber}
    ORDER BY sequence_number DESC
    LIMIT ${parentId ? MAX_EARLIER_REPLIES : MAX_EARLIER_ROOT_MESSAGES}`);
  return parentId ? [...messages, await requireVisibleMessage(database, member.id, parentId)] : messages;
}

/** Keeps the root and the requests to `agent`, back to the last one that led to a document. Both lists are newest first. */
async function selectOpenRequests(
  { database }: AgentContext,
  agent: AgentKind,
  messages: Message[],
): Promise<Message[]> {
  const runs = await database.queryRows<{ triggerMessageId: string; hasDocument: boolean }>(sql`
    SELECT trigger_message_id, EXISTS (SELECT FROM agent_run_documents WHERE agent_run_id = agent_runs.id) AS has_document
    FROM agent_runs WHERE trigger_message_id = ANY(${messages.map(({ id }) => id)}) AND agent = ${agent}`);
  const openRequests: Message[] = [];
  for (const message of messages) {
    const run = runs.find(({ triggerMessageId }) => triggerMessageId === message.id);
    if (run?.hasDocument) break;
    if (run || !message.parentId) openRequests.push(message);
  }
  return openRequests;
}

/** In a document's discussion, the document's current version replaces a file that was posted before it. */
async function findNearestFiles(
  { database }: AgentContext,
  trigger: Message,
  earlierMessages: Message[],
): Promise<{ attachments: Attachment[]; messageIds: string[] }> {
  const fileMessage = [trigger, ...earlierMessages].find((message) => getReadableFiles(message).length > 0);
  const [versionFile] = await database.queryColumn<Attachment>(sql`
    SELECT ${selectAttachmentJson(sql`version.attachment_id`)}
    FROM documents JOIN document_versions version ON document_id = documents.id AND number = current_version
    WHERE conversation_id = ${trigger.conversationId} AND kind <> 'leave'
      AND (discussion_root_id IS NULL OR discussion_root_id = ${trigger.parentId})
      AND version.created_at > ${fileMessage?.createdAt ?? '-infinity'}
    ORDER BY version.created_at DESC
    LIMIT 1`);
  if (versionFile && fileMessage !== trigger) return { attachments: [versionFile], messageIds: [] };
  if (!fileMessage) return { attachments: [], messageIds: [] };
  return { attachments: getReadableFiles(fileMessage), messageIds: [fileMessage.id] };
}

export function getReadableFiles({ attachments }: Pick<Message, 'attachments'>): Attachment[] {
  return attachments.filter(({ mimeType }) => getAttachmentKind(mimeType) !== 'audio');
}

function removeAgentMentions({ text, mentions }: Message): string {
  return mentions
    .filter(({ targetId }) => isAgentKind(targetId))
    .reduceRight((remainingText, { start, end }) => remainingText.slice(0, start) + remainingText.slice(end), text)
    .trim();
}
