import { screenPathSchema } from '@paraph/api-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Screen } from '@/components/ui/screen';
import { useAccount, useAppServices } from '@/hooks/use-app-services';
import { useNavigateHome } from '@/hooks/use-navigate-home';
import { findMembership } from '@/lib/session/session';

/** The target of links in e-mails. It hands the link to the session and closes. */
export default function OpenLinkScreen(): ReactNode {
  const { workspaceId, path } = useLocalSearchParams<{ workspaceId: string; path?: string }>();
  const { session } = useAppServices();
  const account = useAccount();
  const navigateHome = useNavigateHome();

  const followLink = useEffectEvent(() => {
    // The workspace picker lists the invitation, if there is one.
    if (account && !findMembership(account, workspaceId)) router.dismissTo('/workspaces');
    else navigateHome();
    session.pendingLinkStore.setState({ workspaceId, path: screenPathSchema.catch('/').parse(path) });
  });
  useEffect(() => followLink(), []);

  return <Screen>{null}</Screen>;
}
