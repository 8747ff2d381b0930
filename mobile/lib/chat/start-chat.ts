import type { EndpointName, ServerEvents } from '@paraph/api-schema';

import type { DeviceServices } from '@/device/device-services';
import { invalidateRecordTypes } from '@/lib/queries/query-client';
import { refreshQueries } from '@/lib/queries/refresh-queries';
import type { WorkspaceRuntime } from '@/lib/session/workspace-runtime';

import type { ChatDependencies } from './chat-context';
import { ChatEngine } from './chat-engine';
import { createChatTransport } from './chat-transport';
import { systemClock } from './scheduling';

const UNREAD_COUNT_ENDPOINT_NAMES: EndpointName[] = ['getUnreadCounts', 'listConversations', 'listThreads'];

interface ChatOptions extends Pick<ChatDependencies, 'memberId' | 'store' | 'generateId'> {
  deviceServices: DeviceServices;
}

/** Runs a `ChatEngine` on the workspace's socket, API and storage until its `stop` is called. */
export function startChat(runtime: WorkspaceRuntime, { deviceServices, ...options }: ChatOptions): ChatEngine {
  const { cache, queryClient, scopeId, socket, storage } = runtime;
  const engine = new ChatEngine({
    ...options,
    cache,
    scopeId,
    storage,
    clock: systemClock,
    fileStore: deviceServices.fileStore,
    transport: createChatTransport(runtime, deviceServices.fileTransfer),
    invalidateQueries(changedData) {
      if (changedData === 'messages') void invalidateRecordTypes(queryClient, ['message']);
      else for (const name of UNREAD_COUNT_ENDPOINT_NAMES) void refreshQueries(queryClient, { queryKey: [name] });
    },
  });

  const listeners = {
    connect: () => engine.refreshState(),
    'message:new': (message) => engine.receiveNewMessage(message),
    'message:updated': (message) => engine.receiveMessage(message),
    typing: (event) => engine.typing.receiveEvent(event),
    read: (event) => engine.receiveReadEvent(event),
    'record:changed'({ recordType, recordId }) {
      if (recordType === 'conversation') engine.timelines.refreshConversation(recordId);
    },
  } satisfies Partial<ServerEvents> & { connect(): void };

  for (const eventName of Object.keys(listeners) as (keyof typeof listeners)[]) {
    socket.on(eventName, listeners[eventName]);
    engine.stopSignal.addEventListener('abort', () => socket.off(eventName, listeners[eventName]));
  }
  return engine;
}
