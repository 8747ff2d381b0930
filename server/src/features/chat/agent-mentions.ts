import {
  AGENT_MENTION_TARGETS,
  agentKindSchema,
  getMentionedAgents,
  idSchema,
  type MentionTarget,
  type Message,
} from '@paraph/api-schema';
import { z } from 'zod';

import type { Transaction } from '#infrastructure/database/database';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';

import type { Participant } from './participants';

const agentMentionSchema = z.object({
  messageId: idSchema,
  agent: agentKindSchema,
  /** The message has no mention, and starts a run only if `agent` has just asked its author a question. */
  isFollowUp: z.boolean(),
});
export type AgentMention = z.infer<typeof agentMentionSchema>;

export const agentMentionJob = defineJob({ name: 'start-agent-run', payloadSchema: agentMentionSchema });

export const retractAgentAnswersJob = defineJob({
  name: 'retract-agent-answers',
  payloadSchema: z.object({ messageId: idSchema }),
});

/** Only staff can mention an agent. */
export function getMentionTargets(authorId: string | null, viewers: Participant[]): MentionTarget[] {
  const isStaffAuthor = viewers.some(({ id, isPartner }) => id === authorId && !isPartner);
  return isStaffAuthor ? [...viewers, ...AGENT_MENTION_TARGETS] : viewers;
}

/** An edit starts no run, so it can keep the mention of an agent but not add one. */
export function getEditMentionTargets({ mentions }: Message, viewers: Participant[]): MentionTarget[] {
  return [...viewers, ...AGENT_MENTION_TARGETS.filter(({ id }) => getMentionedAgents(mentions).includes(id))];
}

/**
 * Enqueues one job for each agent that a new message mentions. A reply without mentions to its author's own root
 * addresses the agents of that root. Any other message costs no statement.
 */
export async function enqueueAgentMentions(
  transaction: Transaction,
  newMessages: { message: Message; root: Message | undefined }[],
): Promise<void> {
  for (const { message, root } of newMessages) {
    const isFollowUp = root !== undefined && root.authorId === message.authorId && message.mentions.length === 0;
    for (const agent of getMentionedAgents(isFollowUp ? root.mentions : message.mentions)) {
      await enqueueJob(transaction, agentMentionJob, { messageId: message.id, agent, isFollowUp });
    }
  }
}
