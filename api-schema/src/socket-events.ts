import type { RecordChange } from './core/record-types';
import type { ChatClientEvents, ChatServerEvents } from './features/chat';
import type { DocumentServerEvents } from './features/documents';
import type { NotificationServerEvents } from './features/notifications';

export type ClientEvents = ChatClientEvents;

export interface ServerEvents extends ChatServerEvents, DocumentServerEvents, NotificationServerEvents {
  'record:changed': (change: RecordChange) => void;
}
