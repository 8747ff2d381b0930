import type { Account } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { allowAddressBreaks } from '@/lib/format/text';

interface NoWorkspaceMessageProps {
  account: Account;
  onRefresh: () => Promise<void>;
}

export function NoWorkspaceMessage({ account, onRefresh }: NoWorkspaceMessageProps): ReactNode {
  const description = account.canCreateWorkspace
    ? 'Create a workspace for your company, or ask its admin to invite you.'
    : `Ask your company’s admin to invite ${allowAddressBreaks(account.email)}.`;
  return (
    <StateMessage icon="domain" title="No workspace yet" description={description}>
      {account.canCreateWorkspace && (
        <Button label="Create a workspace" isCompact onPress={() => router.push('/workspaces/new')} />
      )}
      <Button label="Check again" variant="secondary" isCompact onPress={onRefresh} />
    </StateMessage>
  );
}
