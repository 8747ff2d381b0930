import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { WorkspaceProvider } from '@/components/app/workspace-provider';
import { NotificationListener } from '@/components/notifications/notification-listener';
import { SheetProvider } from '@/components/ui/sheet-stack';
import { useSessionState } from '@/hooks/use-app-services';
import { useStackAnimation } from '@/hooks/use-stack-animation';
import { getCurrentMembership } from '@/lib/session/session';

/** A screen that is opened by a link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

/** On iOS 26 a swipe anywhere goes back by default, which competes with the waveform, week strip and zoomed images. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export default function WorkspaceLayout(): ReactNode {
  const sessionState = useSessionState();
  const membership = getCurrentMembership(sessionState);
  if (sessionState.status !== 'signedIn' || !membership) return null;

  return (
    <WorkspaceProvider key={membership.member.id} token={sessionState.token} membership={membership}>
      <WorkspaceStack />
    </WorkspaceProvider>
  );
}

function WorkspaceStack(): ReactNode {
  const animation = useStackAnimation();
  // A sheet's content is rendered by the nearest provider, so this one gives it the workspace's contexts.
  return (
    <SheetProvider>
      <Stack screenOptions={{ ...SCREEN_OPTIONS, animation }} />
      <NotificationListener />
    </SheetProvider>
  );
}
