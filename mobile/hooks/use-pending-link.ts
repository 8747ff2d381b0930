import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { findMembership } from '@/lib/session/session';

import { useAccount, useAppServices } from './use-app-services';
import { useCurrentWorkspace } from './use-workspace';

/** Step 1 of following a link: opens its workspace as soon as the user is a signed-in member of it. */
export function usePendingLinkWorkspace(): void {
  const { session } = useAppServices();
  const account = useAccount();
  const link = useStore(session.pendingLinkStore);
  const workspaceId = link && account && findMembership(account, link.workspaceId)?.workspace.id;

  useEffect(() => {
    if (workspaceId) void session.selectWorkspace(workspaceId);
  }, [session, workspaceId]);
}

/** Step 2: opens the link's screen once its workspace is the current one. */
export function usePendingLinkScreen(): void {
  const { session } = useAppServices();
  const workspace = useCurrentWorkspace();
  const link = useStore(session.pendingLinkStore);

  useEffect(() => {
    if (link?.workspaceId !== workspace.id) return;
    session.pendingLinkStore.setState(null);
    router.navigate(link.path as Href);
  }, [link, session, workspace.id]);
}
