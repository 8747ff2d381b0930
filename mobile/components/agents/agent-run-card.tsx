import type { AgentRun } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentMember } from '@/hooks/use-workspace';

import { AgentCard } from './agent-card';
import { BuiltInLabel } from './built-in-label';

export const REGISTERED_SUMMARY = 'Filed in Documents';

interface AgentRunCardProps {
  run: AgentRun;
  trailing?: ReactNode;
  /** The findings and the proposal, which are shown once the run is done. */
  children: ReactNode;
}

export function AgentRunCard({ run, trailing, children }: AgentRunCardProps): ReactNode {
  const cardProps = { agent: run.agent, trailing };
  const hasDetails = run.findings.length > 0 || run.proposal !== null;
  const summary = run.proposal?.type === 'registration' && run.documentId ? REGISTERED_SUMMARY : run.text;

  switch (run.status) {
    case 'queued':
    case 'running':
      return (
        <AgentCard {...cardProps} subtitle={run.status === 'queued' ? 'Waiting to start…' : 'Working on it…'}>
          <ProgressLines />
        </AgentCard>
      );
    case 'failed':
      return (
        <AgentCard {...cardProps} subtitle="Couldn’t answer">
          <RunFailure run={run} />
        </AgentCard>
      );
    case 'done':
      return (
        <AgentCard {...cardProps} subtitle={hasDetails ? summary : undefined}>
          {!hasDetails && <Text>{run.text}</Text>}
          {run.modelStatus === 'failed' && <BuiltInLabel />}
          {children}
        </AgentCard>
      );
  }
}

export function ProgressLines(): ReactNode {
  return (
    <Skeleton className="gap-2 py-1.5">
      <SkeletonBlock className="h-3 w-11/12 rounded-full" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
    </Skeleton>
  );
}

function RunFailure({ run }: { run: AgentRun }): ReactNode {
  const retryRun = useApiMutation('retryAgentRun');
  const isRequester = useCurrentMember().id === run.requesterId;
  const retryAction = { label: 'Retry', onPress: () => retryRun({ agentRunId: run.id }) };
  return <Notice tone="danger" message={run.text} action={isRequester ? retryAction : undefined} />;
}
