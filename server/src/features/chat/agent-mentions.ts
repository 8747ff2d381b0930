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

/** Only staff can mention an agent. */
export function getMentionTargets(authorId: string | null, viewers: Participant[]): MentionTarget[] {
  const isStaffAuthor = viewers.some(({ id, isPartner }) => id === authorId && !isPartner);
  return isStaffAuthor ? [...viewers, ...AGENT_MENTION_TARGETS] : viewers;
}

/** An edit starts no run, so it can keep the mention of an agent but not add one. */
export function getEditMentionTargets({ mentions }: Message, viewers: Participant[]): MentionTarget[] {
  return [...viewers, ...AGENT_MENTION_TARGETS.filter(({ id }) => getMentionedAgents(mentions).includes(id))];
}

/** Enqueues one job for each agent that a new message addresses. Any other message costs no statement. */
export async function enqueueAgentMentions(
  transaction: Transaction,
  newMessages: { message: Message; root: Message | undefined }[],
): Promise<void> {
  for (const { message, root } of newMessages) {
    for (const agent of getMentionedAgents(message.mentions)) {
      await enqueueJob(transaction, agentMentionJob, { messageId: message.id, agent, isFollowUp: false });
    }
    if (root && isReplyToOwnHrRequest(message, root)) {
      await enqueueJob(transaction, agentMentionJob, { messageId: message.id, agent: 'hr', isFollowUp: true });
    }
  }
}

function isReplyToOwnHrRequest(reply: Message, root: Message): boolean {
  return (
    reply.mentions.length === 0 && reply.authorId === root.authorId && getMentionedAgents(root.mentions).includes('hr')
  );
}
