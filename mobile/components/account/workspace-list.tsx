import type { Account } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useAppServices, useSessionState } from '@/hooks/use-app-services';
import { useNavigateHome } from '@/hooks/use-navigate-home';
import { ROLE_LABELS } from '@/lib/members/member-directory';
import { getCurrentMembership } from '@/lib/session/session';

export function WorkspaceList({ account }: { account: Account }): ReactNode {
  const { session } = useAppServices();
  const currentWorkspaceId = getCurrentMembership(useSessionState())?.workspace.id;
  const navigateHome = useNavigateHome();

  async function openWorkspace(workspaceId: string): Promise<void> {
    await session.selectWorkspace(workspaceId);
    navigateHome();
  }

  return (
    <>
      <RowGroup title="Invitations" separatorInset={ROW_INSETS.avatar}>
        {account.invitations.map(({ workspace, member }) => (
          <Row
            key={member.id}
            leading={<Avatar name={workspace.name} />}
            title={workspace.name}
            subtitle={`Invited as ${ROLE_LABELS[member.role].toLowerCase()}`}
            trailing={<Badge label="Join" tone="primary" />}
            onPress={() => router.push(`/invitations/${member.id}`)}
          />
        ))}
      </RowGroup>
      <RowGroup title="Your workspaces" separatorInset={ROW_INSETS.avatar}>
        {account.memberships.map(({ workspace, member }) => (
          <Row
            key={member.id}
            leading={<Avatar name={workspace.name} />}
            title={workspace.name}
            subtitle={ROLE_LABELS[member.role]}
            trailing={workspace.id === currentWorkspaceId && <Badge label="Open now" tone="success" />}
            onPress={() => openWorkspace(workspace.id)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {account.canCreateWorkspace && (
          <Row icon="add" title="Create a workspace" color="primary" onPress={() => router.push('/workspaces/new')} />
        )}
      </RowGroup>
    </>
  );
}
