import type { Membership } from '@paraph/api-schema';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ChatProvider } from '@/components/conversation/chat-provider';
import { useAppServices } from '@/hooks/use-app-services';
import { MemberDirectoryContext, useMembersQuery } from '@/hooks/use-members';
import { MembershipContext, WorkspaceRuntimeContext } from '@/hooks/use-workspace';
import { useWorkspaceConnection } from '@/hooks/use-workspace-connection';
import { createWorkspaceRuntime } from '@/lib/session/workspace-runtime';

interface WorkspaceProviderProps {
  token: string;
  membership: Membership;
  children: ReactNode;
}

/** Give it the member id as `key`, so that nothing of one workspace survives a switch to another. */
export function WorkspaceProvider({ token, membership, children }: WorkspaceProviderProps): ReactNode {
  const { apiUrl, scopes } = useAppServices();
  const [runtime] = useState(() => {
    const connection = { baseUrl: apiUrl, token, workspaceId: membership.workspace.id };
    return createWorkspaceRuntime(connection, scopes.openScope(membership.member.id));
  });
  useWorkspaceConnection(runtime);

  return (
    <WorkspaceRuntimeContext value={runtime}>
      <MembershipContext value={membership}>
        <QueryClientProvider client={runtime.queryClient}>
          <MemberDirectoryProvider>
            <ChatProvider>{children}</ChatProvider>
          </MemberDirectoryProvider>
        </QueryClientProvider>
      </MembershipContext>
    </WorkspaceRuntimeContext>
  );
}

function MemberDirectoryProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: members } = useMembersQuery();
  const directory = new Map(members?.map((member) => [member.id, member]));
  return <MemberDirectoryContext value={directory}>{children}</MemberDirectoryContext>;
}
