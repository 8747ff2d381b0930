import type { Input, MessageLink, Page, Process } from '@paraph/api-schema';
import sql, { empty, join } from 'sql-template-tag';
import { z } from 'zod';

import { requireConversationAccess } from '#features/chat/participants';
import { getVisibleDocumentSet } from '#features/documents/document-access';
import { getVisibleTaskSet } from '#features/tasks/task-queries';
import type { MemberContext } from '#infrastructure/context';
import { filterByIdSet } from '#infrastructure/database/id-sets';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';

import { selectProcesses } from './process-queries';

const sortKeySchema = z.tuple([z.int(), z.int()]);

export async function listMessageLinks(
  { database, member }: MemberContext,
  { conversationId, cursor, limit }: Input<'listMessageLinks'>,
): Promise<Page<MessageLink>> {
  await requireConversationAccess(database, member.id, conversationId);
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const [taskCondition, documentCondition] = await Promise.all([
    filterByIdSet(database, sql`links.task_id`, getVisibleTaskSet(member.id)),
    filterByIdSet(database, sql`links.document_id`, getVisibleDocumentSet(member.id)),
  ]);
  const rows = await database.queryRows<Omit<MessageLink, 'process'> & { processId: string | null }>(sql`
    SELECT id, message_id, message_sequence_number,
      (SELECT json_build_object('id', id, 'kind', kind, 'title', title, 'status', status, 'assigneeId', assignee_id)
        FROM tasks WHERE id = links.task_id) AS task,
      (SELECT json_build_object('id', id, 'kind', kind, 'title', title, 'state', state)
        FROM documents WHERE id = links.document_id) AS document,
      (SELECT id FROM processes WHERE task_id = links.task_id OR document_id = links.document_id) AS process_id
    FROM message_links links
    WHERE conversation_id = ${conversationId}
      AND (${taskCondition} OR ${documentCondition})
      ${sortKey ? sql`AND (message_sequence_number, id) < (${join(sortKey)})` : empty}
    ORDER BY message_sequence_number DESC, id DESC
    LIMIT ${limit + 1}`);

  const processes = await database.queryRows<Process>(
    sql`${selectProcesses(member.id)} WHERE id = ANY(${rows.map(({ processId }) => processId)})`,
  );
  const links = rows.map(({ processId, ...link }) => ({
    ...link,
    process: processes.find(({ id }) => id === processId) ?? null,
  }));
  return createPage(links, limit, (link) => [link.messageSequenceNumber, link.id]);
}
