import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { emptySchema } from '../../core/fields';
import type { Mention } from '../chat';

export const MAX_AGENT_RUNS_PER_WINDOW = 60;
export const AGENT_RUN_WINDOW_MINUTES = 10;

export const AGENT_OFF_TEXT = 'This agent is off in this workspace.';

export const AGENT_KINDS = ['legal', 'hr', 'finance', 'records'] as const;
export const agentKindSchema = z.enum(AGENT_KINDS);
export type AgentKind = z.infer<typeof agentKindSchema>;

export const AGENT_NAMES: Record<AgentKind, string> = {
  legal: 'Legal',
  hr: 'HR',
  finance: 'Finance',
  records: 'Records',
};

/** In a message's `mentions`, an agent's `targetId` is its kind. */
export const AGENT_MENTION_TARGETS = AGENT_KINDS.map((agent) => ({ id: agent, displayName: agent }));

export function isAgentKind(targetId: string): targetId is AgentKind {
  return AGENT_KINDS.some((agent) => agent === targetId);
}

/** Each agent once. */
export function getMentionedAgents(mentions: Mention[]): AgentKind[] {
  return AGENT_KINDS.filter((agent) => mentions.some(({ targetId }) => targetId === agent));
}

export const agentSettingEndpoints = {
  getAgentSettings: defineEndpoint({
    method: 'GET',
    path: '/agents',
    summary: 'List the agents that are on in the workspace',
    access: 'staff',
    input: emptySchema,
    output: z.object({ enabledAgents: z.array(agentKindSchema) }),
    recordTypes: ['agent_setting'],
  }),
  updateAgentSetting: defineEndpoint({
    method: 'PUT',
    path: '/agents/:agent',
    summary: 'Turn an agent on or off',
    access: 'admin',
    input: z.object({ agent: agentKindSchema, isEnabled: z.boolean() }),
    output: emptySchema,
    recordTypes: ['agent_setting'],
  }),
};
