import { type AgentKind, type AgentRun, ApiError, type Input, type Output } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import { createMessageNotFoundError } from '#features/chat/message-queries';
import { matchVisibleDocument } from '#features/documents/document-access';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

/** Returns the runs that `viewerId` may read. `clauses` start with a condition on `agent_runs`. */
export function queryVisibleRuns(database: Queryable, viewerId: string, clauses: Sql): Promise<AgentRun[]> {
  return database.queryRows(sql`
    SELECT id, agent, status, requester_id, trigger_message_id, reply_message_id, mail_item_id, text, findings,
      proposal, model_status, created_at, ${selectAttachmentJson(sql`agent_runs.attachment_id`)} AS attachment,
      (SELECT links.document_id FROM agent_run_documents links
        WHERE agent_run_id = agent_runs.id AND ${matchVisibleDocument(viewerId, sql`links.document_id`)}
        LIMIT 1)
    FROM agent_runs
    WHERE EXISTS (SELECT FROM visible_agent_runs WHERE viewer_id = ${viewerId} AND agent_run_id = agent_runs.id OFFSET 0)
      AND ${clauses}`);
}

export async function requireOwnRun(database: Queryable, memberId: string, agentRunId: string): Promise<AgentRun> {
  const [run] = await queryVisibleRuns(database, memberId, sql`id = ${agentRunId} AND requester_id = ${memberId}`);
  if (!run) throw new ApiError('not_found', 'This request doesn’t exist, or someone else made it.');
  return run;
}

export async function getAgentReply(
  { database, member }: MemberContext,
  { messageId }: Input<'getAgentReply'>,
): Promise<Output<'getAgentReply'>> {
  const [agent] = await database.queryColumn<AgentKind>(sql`
    SELECT agent FROM agent_runs JOIN visible_messages ON visible_messages.id = reply_message_id
    WHERE viewer_id = ${member.id} AND reply_message_id = ${messageId}`);
  if (!agent) throw createMessageNotFoundError();
  const [run = null] = await queryVisibleRuns(database, member.id, sql`reply_message_id = ${messageId}`);
  return { agent, run };
}
