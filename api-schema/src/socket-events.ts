import type { RecordChange } from './core/record-types';
import type { AgentServerEvents } from './features/agents';
import type { ChatClientEvents, ChatServerEvents } from './features/chat';
import type { DocumentServerEvents } from './features/documents';
import type { NotificationServerEvents } from './features/notifications';

export type ClientEvents = ChatClientEvents;

export interface ServerEvents
  extends AgentServerEvents, ChatServerEvents, DocumentServerEvents, NotificationServerEvents {
  'record:changed': (change: RecordChange) => void;
}
