import type { RecordChange } from './core/record-types';
import type { ChatClientEvents, ChatServerEvents } from './features/chat';
import type { DocumentServerEvents } from './features/documents';

export type ClientEvents = ChatClientEvents;

export interface ServerEvents extends ChatServerEvents, DocumentServerEvents {
  'record:changed': (change: RecordChange) => void;
}
