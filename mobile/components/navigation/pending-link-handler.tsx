import { type Href, router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useAppServices, useSessionState } from '@/hooks/use-app-services';
import { findMembership, getCurrentMembership } from '@/lib/session/session';

/** Follows a link once the user is a signed-in member of its workspace. Each step causes the render for the next. */
export function PendingLinkHandler(): null {
  const { session } = useAppServices();
  const account = useAccount();
  const link = useStore(session.pendingLinkStore);
  const isMember = Boolean(account && findMembership(account, link?.workspaceId));
  const isWorkspaceSelected = getCurrentMembership(useSessionState())?.workspace.id === link?.workspaceId;
  const isWorkspaceOnScreen = useSegments()[0] === '(workspace)';

  useEffect(() => {
    if (!link || !isMember) return;
    if (!isWorkspaceSelected) {
      if (isWorkspaceOnScreen) router.dismissTo('/');
      void session.selectWorkspace(link.workspaceId);
    } else if (!isWorkspaceOnScreen) {
      router.dismissTo('/');
    } else {
      session.pendingLinkStore.setState(null);
      router.navigate(link.path as Href);
    }
  }, [isMember, isWorkspaceOnScreen, isWorkspaceSelected, link, session]);

  return null;
}
