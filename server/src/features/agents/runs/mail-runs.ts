import { AGENT_OFF_TEXT, ApiError, type EmptyOutput, type Input, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { requireMailItem } from '#features/mail/mail-queries';
import type { MemberContext } from '#infrastructure/context';
import { enqueueJob } from '#infrastructure/jobs/job';

import { agentRunJob } from './execute-run';
import { queryVisibleRuns } from './run-queries';
import { listEnabledAgents } from '../agent-settings';

/** Queues the mail's run, unless it is in progress or already has a proposal. */
export async function startMailRun(
  context: MemberContext,
  { mailItemId }: Input<'startMailRun'>,
): Promise<EmptyOutput> {
  const { clock, database, member } = context;
  await requireMailItem(context, mailItemId);
  const enabledAgents = await listEnabledAgents(database, member.workspaceId);
  if (!enabledAgents.includes('records')) throw new ApiError('conflict', AGENT_OFF_TEXT);

  return database.runTransaction(async (transaction) => {
    const [agentRunId] = await transaction.queryColumn<string>(sql`
      INSERT INTO agent_runs (workspace_id, agent, status, requester_id, mail_item_id, created_at)
      VALUES (${member.workspaceId}, 'records', 'queued', ${member.id}, ${mailItemId}, ${clock.getCurrentTime()})
      ON CONFLICT (mail_item_id) DO UPDATE SET status = 'queued', text = ''
      WHERE agent_runs.status IN ('done', 'failed') AND agent_runs.proposal IS NULL
      RETURNING id`);
    if (agentRunId) await enqueueJob(transaction, agentRunJob, { agentRunId });
    return {};
  });
}

export async function getMailRun(
  context: MemberContext,
  { mailItemId }: Input<'getMailRun'>,
): Promise<Output<'getMailRun'>> {
  await requireMailItem(context, mailItemId);
  const [run = null] = await queryVisibleRuns(context.database, context.member.id, sql`mail_item_id = ${mailItemId}`);
  return { run };
}
