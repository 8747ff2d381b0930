import { screenPathSchema } from '@paraph/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Screen } from '@/components/ui/screen';
import { useAccount, useAppServices } from '@/hooks/use-app-services';
import { findMembership } from '@/lib/session/session';

/** The target of links in e-mails. `PendingLinkHandler` opens the linked screen. */
export default function OpenLinkScreen(): ReactNode {
  const { workspaceId, path } = useLocalSearchParams<{ workspaceId: string; path?: string }>();
  const { session } = useAppServices();
  const account = useAccount();

  const followLink = useEffectEvent(() => {
    if (!account) router.dismissTo('/sign-in');
    // The workspace picker lists the invitation, if there is one.
    else if (!findMembership(account, workspaceId)) router.dismissTo('/workspaces');
    session.pendingLinkStore.setState({ workspaceId, path: screenPathSchema.catch('/').parse(path) });
  });
  useEffect(() => followLink(), []);

  return <Screen>{null}</Screen>;
}
