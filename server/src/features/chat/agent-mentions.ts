import { AGENT_KINDS, agentKindSchema, idSchema, type Message } from '@paraph/api-schema';
import { z } from 'zod';

import type { Transaction } from '#infrastructure/database/database';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';

export const agentMentionJob = defineJob({
  name: 'start-agent-run',
  payloadSchema: z.object({ messageId: idSchema, agent: agentKindSchema }),
});

/** Enqueues one job for each agent that a new message mentions. */
export async function enqueueAgentMentions(
  transaction: Transaction,
  { id: messageId, mentions }: Message,
): Promise<void> {
  for (const agent of AGENT_KINDS.filter((agent) => mentions.some(({ targetId }) => targetId === agent))) {
    await enqueueJob(transaction, agentMentionJob, { messageId, agent });
  }
}
