import { AGENT_KINDS, type AgentKind, type EmptyOutput, type Input, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { appendAuditEvent } from '#features/workspaces/audit-log';
import type { MemberContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

import { publishToStaff } from './staff-events';

export async function listEnabledAgents(database: Queryable, workspaceId: string): Promise<AgentKind[]> {
  const disabledAgents = await database.queryColumn(
    sql`SELECT agent FROM disabled_agents WHERE workspace_id = ${workspaceId}`,
  );
  return AGENT_KINDS.filter((agent) => !disabledAgents.includes(agent));
}

export async function getAgentSettings({ database, member }: MemberContext): Promise<Output<'getAgentSettings'>> {
  return { enabledAgents: await listEnabledAgents(database, member.workspaceId) };
}

export function updateAgentSetting(
  context: MemberContext,
  { agent, isEnabled }: Input<'updateAgentSetting'>,
): Promise<EmptyOutput> {
  const { workspaceId } = context.member;
  return context.database.runTransaction(async (transaction) => {
    const changedRowCount = await transaction.executeStatement(
      isEnabled
        ? sql`DELETE FROM disabled_agents WHERE workspace_id = ${workspaceId} AND agent = ${agent}`
        : sql`INSERT INTO disabled_agents (workspace_id, agent) VALUES (${workspaceId}, ${agent}) ON CONFLICT DO NOTHING`,
    );
    if (changedRowCount === 0) return {};

    await appendAuditEvent(context, transaction, { action: isEnabled ? 'agent.enabled' : 'agent.disabled', agent });
    await publishToStaff(context, transaction, workspaceId, { recordType: 'agent_setting', recordId: workspaceId });
    return {};
  });
}
