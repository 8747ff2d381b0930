import { type ReactNode, useEffect } from 'react';

import { DeleteAccountRow } from '@/components/account/delete-account-row';
import { NoWorkspaceMessage } from '@/components/account/no-workspace-message';
import { SignOutRow } from '@/components/account/sign-out-row';
import { WorkspaceList } from '@/components/account/workspace-list';
import { StackHeader, TabHeader } from '@/components/ui/headers';
import { Notice } from '@/components/ui/notice';
import { ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useAppServices, useSessionState } from '@/hooks/use-app-services';
import { allowAddressBreaks } from '@/lib/format/text';

export default function WorkspacePickerScreen(): ReactNode {
  const { session } = useAppServices();
  const sessionState = useSessionState();
  useEffect(() => session.refreshAccountInBackground(), [session]);
  if (sessionState.status !== 'signedIn') return null;

  const { account, workspaceId, endedWorkspaceName } = sessionState;
  const Header = workspaceId ? StackHeader : TabHeader;
  const isEmpty = account.memberships.length + account.invitations.length === 0;
  const refreshAccount = (): Promise<void> => session.refreshAccount();
  return (
    <Screen>
      <Header title="Workspaces" subtitle={`Signed in as ${allowAddressBreaks(account.email)}`} />
      <ScrollContent onRefresh={refreshAccount}>
        {endedWorkspaceName && <Notice message={`You’re no longer a member of ${endedWorkspaceName}.`} />}
        {isEmpty ? (
          <NoWorkspaceMessage account={account} onRefresh={refreshAccount} />
        ) : (
          <WorkspaceList account={account} />
        )}
        {account.signOnWorkspaceId && (
          <Notice message="Company sign-on opens this workspace only. To reach others, sign out and sign in by e-mail." />
        )}
        <RowGroup separatorInset={ROW_INSETS.icon}>
          {account.memberships.length === 0 && !account.signOnWorkspaceId && <DeleteAccountRow />}
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
