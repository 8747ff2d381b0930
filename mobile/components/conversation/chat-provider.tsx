import { randomUUID } from 'expo-crypto';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useDeviceServices } from '@/hooks/use-app-services';
import { ChatEngineContext } from '@/hooks/use-chat';
import { useCurrentMember, useWorkspaceRuntime } from '@/hooks/use-workspace';
import type { ChatEngine } from '@/lib/chat/chat-engine';
import { startChat } from '@/lib/chat/start-chat';
import { createChatStore } from '@/stores/chat-store';

/** Runs the chat engine while a workspace is open, so that syncing and sending continue on every screen. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const runtime = useWorkspaceRuntime();
  const deviceServices = useDeviceServices();
  const memberId = useCurrentMember().id;
  const [engineStore] = useState(() => createStore<ChatEngine | null>(() => null));
  const runningEngine = useStore(engineStore);

  useLayoutEffect(() => {
    const engine = startChat(runtime, { deviceServices, memberId, store: createChatStore(), generateId: randomUUID });
    engineStore.setState(engine, true);
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') engine.refreshState();
    });
    return () => {
      appStateSubscription.remove();
      engine.stop();
    };
  }, [deviceServices, engineStore, memberId, runtime]);

  return runningEngine && <ChatEngineContext value={runningEngine}>{children}</ChatEngineContext>;
}
