import { z } from 'zod';

import { AGENT_NAMES, type AgentKind, agentKindSchema } from './agent';
import { findingSchema } from './finding';
import { invoiceProposalSchema } from './invoice-proposal';
import { leaveProposalSchema } from './leave-proposal';
import { registrationProposalSchema } from './registration-proposal';
import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, idSchema, timestampSchema } from '../../core/fields';
import { attachmentSchema } from '../attachments';
import type { Message } from '../chat';

/** `failed` means that the model server gave no valid answer, so the result is the built-in one. */
export const modelStatusSchema = z.enum(['unused', 'used', 'failed']);
export type ModelStatus = z.infer<typeof modelStatusSchema>;

/** What an agent has prepared. Nothing happens until a user acts on it. */
const agentProposalSchema = z.discriminatedUnion('type', [
  invoiceProposalSchema,
  leaveProposalSchema,
  registrationProposalSchema,
]);
export type AgentProposal = z.infer<typeof agentProposalSchema>;

export const agentRunSchema = z.object({
  id: idSchema,
  agent: agentKindSchema,
  status: z.enum(['queued', 'running', 'done', 'failed']),
  requesterId: idSchema,
  /** A run that was started from a mail has `mailItemId`, and neither a trigger nor a reply message. */
  triggerMessageId: idSchema.nullable(),
  replyMessageId: idSchema.nullable(),
  mailItemId: idSchema.nullable(),
  /** The file that the agent read. */
  attachment: attachmentSchema.nullable(),
  /** A document that the caller sees, and that resulted from the run or has `attachment` as a version. */
  documentId: idSchema.nullable(),
  /** The agent's answer, or why the run failed. Empty until then. */
  text: z.string(),
  findings: z.array(findingSchema),
  proposal: agentProposalSchema.nullable(),
  modelStatus: modelStatusSchema,
  createdAt: timestampSchema,
});
export type AgentRun = z.infer<typeof agentRunSchema>;

const STATUS_PREDICATES: Record<AgentRun['status'], string> = {
  queued: 'is working on it',
  running: 'is working on it',
  done: 'replied',
  failed: 'couldn’t answer',
};

/** The text of an agent's message, which everyone in the chat reads, partners too. */
export function formatAgentStatus(agent: AgentKind, status: AgentRun['status']): string {
  return `${AGENT_NAMES[agent]} agent ${STATUS_PREDICATES[status]}`;
}

export interface AgentServerEvents {
  /** A run has ended. The message holds no confidential text; `getAgentReply` returns the answer. */
  'agent:reply': (message: Message) => void;
}

export const agentRunEndpoints = {
  getAgentReply: defineEndpoint({
    method: 'GET',
    path: '/messages/:messageId/agent-run',
    summary: 'Get the run behind an agent’s message; run is null when the caller may not read it',
    access: 'member',
    input: z.object({ messageId: idSchema }),
    output: z.object({ agent: agentKindSchema, run: agentRunSchema.nullable() }),
    recordTypes: ['agent_run', 'document'],
  }),
  retryAgentRun: defineEndpoint({
    method: 'POST',
    path: '/agent-runs/:agentRunId/retry',
    summary: 'Queue the caller’s failed run again',
    access: 'staff',
    input: z.object({ agentRunId: idSchema }),
    output: emptySchema,
    recordTypes: ['agent_run'],
  }),
};
