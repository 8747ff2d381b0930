import { useEffect } from 'react';

import { useAppServices, useSessionState } from './use-app-services';

/** Follows a tapped notification's link, and empties the notification centre on sign-out. */
export function useNotificationCenter(): void {
  const { session, deviceServices } = useAppServices();
  const { pushService } = deviceServices;
  const isSignedOut = useSessionState().status === 'signedOut';

  useEffect(
    () => pushService.onOpen(({ workspaceId, path }) => session.pendingLinkStore.setState({ workspaceId, path })),
    [pushService, session],
  );
  useEffect(() => {
    if (isSignedOut) void pushService.dismissNotifications();
  }, [isSignedOut, pushService]);
}
