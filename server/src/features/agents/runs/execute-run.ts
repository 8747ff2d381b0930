import { AGENT_NAMES, type AgentKind, idSchema, type Role } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';

import { buildMessageRequest } from './message-request';
import { publishReply, publishRunChange } from './run-events';
import type { Agent, AgentAnswer } from '../agent';
import { createAgentContext } from '../agent-context';
import { listEnabledAgents } from '../agent-settings';
import { runFinanceAgent } from '../finance/finance-agent';
import { runHrAgent } from '../hr/hr-agent';
import { runLegalAgent } from '../legal/legal-agent';
import { runRecordsAgent } from '../records/records-agent';

const AGENTS: Record<AgentKind, Agent> = {
  legal: runLegalAgent,
  hr: runHrAgent,
  finance: runFinanceAgent,
  records: runRecordsAgent,
};

const AGENT_OFF_ANSWER: AgentAnswer = { text: 'This agent is off in this workspace.' };

export const agentRunJob = defineJob({ name: 'execute-agent-run', payloadSchema: z.object({ agentRunId: idSchema }) });

interface ClaimedRun {
  id: string;
  agent: AgentKind;
  workspaceId: string;
  requesterId: string;
  requesterRole: Role;
  triggerMessageId: string;
  replyMessageId: string | null;
}

export async function executeAgentRun(context: ServiceContext, { agentRunId }: { agentRunId: string }): Promise<void> {
  const run = await claimRun(context, agentRunId);
  if (!run) return;
  const answer = await getAnswer(context, run).catch((error: unknown) => {
    context.logger.error({ err: error, agentRunId }, 'agent run failed');
    return null;
  });
  await finishRun(context, run, answer);
}

/** A run that is already `running` was interrupted by a crash, and starts again. */
function claimRun(context: ServiceContext, agentRunId: string): Promise<ClaimedRun | undefined> {
  return context.database.runTransaction(async (transaction) => {
    await publishRunChange(context, transaction, agentRunId);
    return transaction.queryOptionalRow(sql`
      UPDATE agent_runs SET status = 'running' WHERE id = ${agentRunId} AND status IN ('queued', 'running')
      RETURNING id, agent, workspace_id, requester_id, trigger_message_id, reply_message_id,
        (SELECT role FROM members WHERE members.id = requester_id) AS requester_role`);
  });
}

async function getAnswer(services: ServiceContext, run: ClaimedRun): Promise<AgentAnswer> {
  const { agent, workspaceId } = run;
  if (!(await listEnabledAgents(services.database, workspaceId)).includes(agent)) return AGENT_OFF_ANSWER;
  const context = createAgentContext(services, { id: run.requesterId, role: run.requesterRole, workspaceId });
  return AGENTS[agent](context, await buildMessageRequest(context, run.triggerMessageId));
}

/** `answer` is null for a failed run. */
function finishRun(context: ServiceContext, run: ClaimedRun, answer: AgentAnswer | null): Promise<void> {
  const { text = '', attachmentId, findings = [], proposal, modelStatus = 'unused' } = answer ?? {};
  const publicText = answer === AGENT_OFF_ANSWER ? text : `${AGENT_NAMES[run.agent]} agent replied`;
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      UPDATE agent_runs SET status = ${answer ? 'done' : 'failed'}, text = ${text}, attachment_id = ${attachmentId},
        findings = ${JSON.stringify(findings)}, proposal = ${proposal}, model_status = ${modelStatus}
      WHERE id = ${run.id}`);
    await publishRunChange(context, transaction, run.id);
    if (run.replyMessageId) await publishReply(context, transaction, run.replyMessageId, publicText);
  });
}
