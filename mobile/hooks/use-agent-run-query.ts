import type { AgentRun, Output, RequestInput } from '@paraph/api-schema';

import type { QueryState } from '@/components/ui/query-view';

import { useApiQuery } from './use-api';

const POLL_INTERVAL_MS = 2000;

export function isRunInProgress(run: AgentRun | null | undefined): boolean {
  return run?.status === 'queued' || run?.status === 'running';
}

/** Also polls while the run is in progress, so that a missed `record:changed` cannot leave its card waiting. */
export function useAgentRunQuery<TName extends 'getAgentReply' | 'getMailRun'>(
  endpointName: TName,
  input: RequestInput<TName>,
): QueryState<Output<TName>> {
  const { data } = useApiQuery(endpointName, input);
  return useApiQuery(endpointName, input, {
    refetchIntervalMs: isRunInProgress(data?.run) ? POLL_INTERVAL_MS : undefined,
  });
}
