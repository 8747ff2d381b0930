import type { AgentKind } from '@paraph/api-schema';

import { useApiQuery } from './use-api';
import { useHasAccess } from './use-workspace';

/** Empty for a partner. */
export function useEnabledAgents(): AgentKind[] {
  const { data } = useApiQuery('getAgentSettings', {}, { isEnabled: useHasAccess('staff') });
  return data?.enabledAgents ?? [];
}
