import { agentSettingEndpoints } from './agent';
import { agentRunEndpoints } from './agent-run';
import { legalEndpoints } from './legal';
import { registrationEndpoints } from './registration-endpoints';

export * from './agent';
export * from './agent-run';
export * from './finding';
export * from './invoice-proposal';
export * from './leave-proposal';
export * from './legal';
export * from './registration-proposal';

export const agentEndpoints = {
  ...agentSettingEndpoints,
  ...agentRunEndpoints,
  ...legalEndpoints,
  ...registrationEndpoints,
};
