import { AGENT_NAMES, type AgentKind, ApiError, type EmptyOutput, type Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { insertMessage } from '#features/chat/insert-messages';
import type { MemberContext, ServiceContext } from '#infrastructure/context';
import { enqueueJob } from '#infrastructure/jobs/job';

import { agentRunJob } from './execute-run';
import { publishRunChange } from './run-events';

interface Trigger {
  workspaceId: string;
  conversationId: string;
  authorId: string;
  rootId: string;
}

/** Posts the agent's message in the thread, where it shows the run's progress, and queues the run. */
export function startMentionRun(
  context: ServiceContext,
  { messageId, agent }: { messageId: string; agent: AgentKind },
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const trigger = await transaction.queryOptionalRow<Trigger>(sql`
      SELECT workspace_id, conversation_id, author_id, coalesce(parent_id, id) AS root_id FROM messages
      WHERE id = ${messageId} AND NOT deleted
        AND NOT EXISTS (SELECT FROM agent_runs WHERE trigger_message_id = ${messageId} AND agent = ${agent})`);
    if (!trigger) return;

    const reply = await insertMessage(context, transaction, {
      conversationId: trigger.conversationId,
      parentId: trigger.rootId,
      author: { kind: 'agent', id: null },
      text: `${AGENT_NAMES[agent]} agent is working on it`,
    });
    const { id: agentRunId } = await transaction.queryRow<{ id: string }>(sql`
      INSERT INTO agent_runs (workspace_id, agent, status, requester_id, trigger_message_id, reply_message_id, created_at)
      VALUES (${trigger.workspaceId}, ${agent}, 'queued', ${trigger.authorId}, ${messageId}, ${reply.id}, ${reply.createdAt})
      RETURNING id`);
    await enqueueJob(transaction, agentRunJob, { agentRunId });
  });
}

export function retryAgentRun(context: MemberContext, { agentRunId }: Input<'retryAgentRun'>): Promise<EmptyOutput> {
  return context.database.runTransaction(async (transaction) => {
    const [status] = await transaction.queryColumn(sql`
      SELECT status FROM agent_runs WHERE id = ${agentRunId} AND requester_id = ${context.member.id} FOR UPDATE`);
    if (!status) throw new ApiError('not_found', 'This request doesn’t exist, or someone else made it.');
    if (status !== 'failed') throw new ApiError('conflict', 'The agent is already working on this, or has answered.');

    await transaction.executeStatement(sql`UPDATE agent_runs SET status = 'queued' WHERE id = ${agentRunId}`);
    await enqueueJob(transaction, agentRunJob, { agentRunId });
    await publishRunChange(context, transaction, agentRunId);
    return {};
  });
}
