import { type AgentKind, ApiError, type EmptyOutput, formatAgentStatus, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { AgentMention } from '#features/chat/agent-mentions';
import { insertMessage } from '#features/chat/insert-messages';
import { matchTimeline } from '#features/chat/message-queries';
import type { MemberContext, ServiceContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';
import { enqueueJob } from '#infrastructure/jobs/job';

import { agentRunJob } from './execute-run';
import { publishRunChange } from './run-events';
import { requireOwnRun } from './run-queries';

interface Trigger {
  workspaceId: string;
  conversationId: string;
  authorId: string;
  rootId: string;
  sequenceNumber: number;
}

/** Posts the agent's message in the thread, where it shows the run's progress, and queues the run. */
export function startMentionRun(
  context: ServiceContext,
  { messageId, agent, isFollowUp }: AgentMention,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const trigger = await transaction.queryOptionalRow<Trigger>(sql`
      SELECT workspace_id, conversation_id, author_id, coalesce(parent_id, id) AS root_id, sequence_number FROM messages
      WHERE id = ${messageId} AND NOT deleted
        AND NOT EXISTS (SELECT FROM agent_runs WHERE trigger_message_id = ${messageId} AND agent = ${agent})`);
    if (!trigger || (isFollowUp && !(await hasOpenQuestion(transaction, agent, trigger)))) return;

    const reply = await insertMessage(context, transaction, {
      conversationId: trigger.conversationId,
      parentId: trigger.rootId,
      author: { kind: 'agent', id: null },
      text: formatAgentStatus(agent, 'queued'),
    });
    const { id: agentRunId } = await transaction.queryRow<{ id: string }>(sql`
      INSERT INTO agent_runs (workspace_id, agent, status, requester_id, trigger_message_id, reply_message_id, created_at)
      VALUES (${trigger.workspaceId}, ${agent}, 'queued', ${trigger.authorId}, ${messageId}, ${reply.id}, ${reply.createdAt})
      RETURNING id`);
    await enqueueJob(transaction, agentRunJob, { agentRunId });
  });
}

/** Whether `agent` answered the author's previous message in the thread with a question. */
async function hasOpenQuestion(database: Queryable, agent: AgentKind, trigger: Trigger): Promise<boolean> {
  const question = await database.queryOptionalRow(sql`
    SELECT id FROM agent_runs
    WHERE agent = ${agent} AND is_question AND trigger_message_id = coalesce(
      (SELECT id FROM messages
        WHERE ${matchTimeline(trigger.conversationId, trigger.rootId)} AND author_id = ${trigger.authorId}
          AND sequence_number < ${trigger.sequenceNumber}
        ORDER BY sequence_number DESC
        LIMIT 1),
      ${trigger.rootId})`);
  return question !== undefined;
}

export function retryAgentRun(context: MemberContext, { agentRunId }: Input<'retryAgentRun'>): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    await requireOwnRun(transaction, context.member.id, agentRunId);
    const rowCount = await transaction.executeStatement(sql`
      UPDATE agent_runs SET status = 'queued', text = '' WHERE id = ${agentRunId} AND status = 'failed'`);
    if (rowCount === 0) throw new ApiError('conflict', 'The agent is already working on this, or has answered.');

    await enqueueJob(transaction, agentRunJob, { agentRunId });
    await publishRunChange(context, transaction, agentRunId);
    return {};
  });
}
