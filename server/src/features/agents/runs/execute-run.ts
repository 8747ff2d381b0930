import {
  AGENT_OFF_TEXT,
  AGENT_RUN_WINDOW_MINUTES,
  type AgentKind,
  ApiError,
  formatAgentStatus,
  idSchema,
  MAX_AGENT_RUNS_PER_WINDOW,
  type Role,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import type { ServiceContext } from '#infrastructure/context';
import { defineJob } from '#infrastructure/jobs/job';
import type { RateLimit } from '#infrastructure/rate-limiter';
import { serializeErrorWithoutMessage } from '#infrastructure/serialize-error';

import { buildMailRequest } from './mail-request';
import { buildMessageRequest } from './message-request';
import { retractAnswerIfSourceDeleted } from './retract-answers';
import { publishReply, publishRunChange } from './run-events';
import type { Agent, AgentAnswer, AgentRequest } from '../agent';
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

const RUN_LIMIT: RateLimit = {
  name: 'agent-run',
  maxAttempts: MAX_AGENT_RUNS_PER_WINDOW,
  windowMinutes: AGENT_RUN_WINDOW_MINUTES,
};

/** After this many follow-ups an agent answers only a mention, so that it stays out of a thread that has moved on. */
const MAX_FOLLOW_UPS = 2;

const AGENT_OFF_ANSWER: AgentAnswer = { text: AGENT_OFF_TEXT };
const UNEXPECTED_FAILURE_TEXT = 'Something went wrong on the server. Nothing was changed.';

export const agentRunJob = defineJob({
  name: 'execute-agent-run',
  payloadSchema: z.object({ agentRunId: idSchema }),
  workerGroup: 'agents',
});

type RunTrigger = { triggerMessageId: string; mailItemId: null } | { triggerMessageId: null; mailItemId: string };

type ClaimedRun = RunTrigger & {
  id: string;
  agent: AgentKind;
  workspaceId: string;
  requesterId: string;
  requesterRole: Role;
  replyMessageId: string | null;
};

type RunAnswer = AgentAnswer & Partial<Pick<AgentRequest, 'sourceMessageIds'>>;

export async function executeAgentRun(context: ServiceContext, { agentRunId }: { agentRunId: string }): Promise<void> {
  const run = await claimRun(context, agentRunId);
  if (!run) return;
  try {
    await finishRun(context, run, 'done', await getAnswer(context, run));
  } catch (error) {
    const isApiError = error instanceof ApiError;
    if (!isApiError)
      context.logger.error({ error: serializeErrorWithoutMessage(error), agentRunId }, 'agent run failed');
    await finishRun(context, run, 'failed', { text: isApiError ? error.message : UNEXPECTED_FAILURE_TEXT });
  }
}

/** A run that is already `running` was interrupted by a crash, and starts again. */
function claimRun(context: ServiceContext, agentRunId: string): Promise<ClaimedRun | undefined> {
  return context.database.runTransaction(async (transaction) => {
    await publishRunChange(context, transaction, agentRunId);
    return transaction.queryOptionalRow(sql`
      UPDATE agent_runs SET status = 'running' WHERE id = ${agentRunId} AND status IN ('queued', 'running')
      RETURNING id, agent, workspace_id, requester_id, trigger_message_id, mail_item_id, reply_message_id,
        (SELECT role FROM members WHERE members.id = requester_id) AS requester_role`);
  });
}

async function getAnswer(services: ServiceContext, run: ClaimedRun): Promise<RunAnswer> {
  const { agent, workspaceId } = run;
  if (!(await listEnabledAgents(services.database, workspaceId)).includes(agent)) return AGENT_OFF_ANSWER;
  await services.rateLimiter.consumeAttempt(RUN_LIMIT, run.requesterId);
  const context = createAgentContext(services, { id: run.requesterId, role: run.requesterRole, workspaceId });
  const request =
    run.mailItemId === null
      ? await buildMessageRequest(context, agent, run.triggerMessageId)
      : await buildMailRequest({ ...services, member: context.member }, run.mailItemId);
  const answer = await AGENTS[agent](context, request);
  const isQuestion = answer.isQuestion && request.earlierTexts.length < MAX_FOLLOW_UPS;
  return { ...answer, isQuestion, sourceMessageIds: request.sourceMessageIds };
}

function finishRun(
  context: ServiceContext,
  run: ClaimedRun,
  status: 'done' | 'failed',
  answer: RunAnswer,
): Promise<void> {
  const { text, attachmentId, findings = [], proposal, modelStatus = 'unused', isQuestion = false } = answer;
  const publicText = answer === AGENT_OFF_ANSWER ? text : formatAgentStatus(run.agent, status);
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      UPDATE agent_runs SET status = ${status}, text = ${text}, attachment_id = ${attachmentId},
        findings = ${JSON.stringify(findings)}, proposal = ${proposal}, model_status = ${modelStatus},
        is_question = ${isQuestion}, source_message_ids = ${answer.sourceMessageIds ?? []}
      WHERE id = ${run.id}`);
    await publishRunChange(context, transaction, run.id);
    if (!run.replyMessageId) return;
    await publishReply(context, transaction, run.replyMessageId, publicText);
    // publishReply has locked the conversation, so a deletion is either visible here or its job will find this answer.
    await retractAnswerIfSourceDeleted(transaction, run.id);
  });
}
