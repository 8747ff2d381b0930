import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { systemClock } from '@/lib/chat/scheduling';
import { invalidateRecordTypes } from '@/lib/queries/query-client';
import { refreshQueries } from '@/lib/queries/refresh-queries';
import { subscribeToRecordChanges } from '@/lib/realtime/record-changes';
import { maintainConnection } from '@/lib/realtime/workspace-socket';
import type { WorkspaceRuntime } from '@/lib/session/workspace-runtime';
import { reportConnected, reportUnreachable, useConnectionStore } from '@/stores/connection-store';

import { useAppServices } from './use-app-services';

// By default NetInfo polls clients3.google.com on iOS. The socket already tells whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the socket connected, the connection store current and the queries fresh while a workspace is open. */
export function useWorkspaceConnection({ api, socket, queryClient }: WorkspaceRuntime): void {
  const { session } = useAppServices();

  useEffect(() => {
    const disconnect = maintainConnection(socket, {
      onConnected() {
        reportConnected();
        session.refreshAccountInBackground();
        void refreshQueries(queryClient);
      },
      onDisconnected: () => useConnectionStore.setState({ disconnectedAt: Date.now() }),
      onUnreachable: () => void reportUnreachable(api),
      onRejected: () => session.refreshAccountInBackground(),
    });
    return () => {
      disconnect();
      useConnectionStore.setState(useConnectionStore.getInitialState());
    };
  }, [api, queryClient, session, socket]);

  useEffect(() => {
    return subscribeToRecordChanges(socket, systemClock, (recordType) => {
      void invalidateRecordTypes(queryClient, [recordType]);
      if (recordType === 'member') session.refreshAccountInBackground();
    });
  }, [queryClient, session, socket]);

  useEffect(() => {
    // A new attempt succeeds or fails at once, where Socket.IO would wait for its backoff or its ping timeout.
    const restartConnection = (): void => void socket.disconnect().connect();

    let previousNetwork: string | undefined;
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
      const network = `${type}:${isConnected}`;
      if (previousNetwork && network !== previousNetwork) restartConnection();
      previousNetwork = network;
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      if (socket.connected) void refreshQueries(queryClient);
      else restartConnection();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [queryClient, socket]);
}
