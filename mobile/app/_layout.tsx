import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { NavigationTheme } from '@/components/app/navigation-theme';
import { PendingLinkHandler } from '@/components/navigation/pending-link-handler';
import { SheetProvider } from '@/components/ui/sheet-stack';
import { ToastHost } from '@/components/ui/toast-host';
import { useSessionState } from '@/hooks/use-app-services';
import { useNotificationCenter } from '@/hooks/use-notification-center';
import { useStackAnimation } from '@/hooks/use-stack-animation';
import { getCurrentMembership } from '@/lib/session/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';

export default function RootLayout(): ReactNode {
  const sessionState = useSessionState();
  const animation = useStackAnimation();
  useNotificationCenter();
  if (sessionState.status === 'restoring') return null;

  // When a guard closes, the router opens the first screen that is still allowed.
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationTheme>
          <SheetProvider>
            <Stack screenOptions={{ headerShown: false, animation }}>
              <Stack.Protected guard={getCurrentMembership(sessionState) !== undefined}>
                <Stack.Screen name="(workspace)" />
              </Stack.Protected>
              <Stack.Protected guard={sessionState.status === 'signedIn'}>
                <Stack.Screen name="workspaces/index" />
                <Stack.Screen name="workspaces/new" />
                <Stack.Screen name="invitations/[memberId]" />
              </Stack.Protected>
              <Stack.Protected guard={sessionState.status === 'signedIn' && !sessionState.account.signOnWorkspaceId}>
                <Stack.Screen name="delete-account" />
              </Stack.Protected>
              <Stack.Protected guard={sessionState.status === 'signedOut'}>
                <Stack.Screen name="sign-in/index" />
                <Stack.Screen name="sign-in/code" />
                <Stack.Screen name="sign-in/company" />
              </Stack.Protected>
            </Stack>
          </SheetProvider>
        </NavigationTheme>
        <ToastHost />
      </KeyboardProvider>
      <PendingLinkHandler />
      <StatusBar />
    </GestureHandlerRootView>
  );
}
