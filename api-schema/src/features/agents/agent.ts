import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { emptySchema } from '../../core/fields';
import type { MentionTarget } from '../chat';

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
export const AGENT_MENTION_TARGETS: MentionTarget[] = AGENT_KINDS.map((agent) => ({ id: agent, displayName: agent }));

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
