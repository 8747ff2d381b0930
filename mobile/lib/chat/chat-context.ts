import type { ApiClient, Attachment, TypingInput } from '@paraph/api-schema';
import type { StoreApi } from 'zustand/vanilla';

import type { FileStore, StoredFile } from '@/device/file-store';
import type { UploadOptions } from '@/device/file-transfer';
import type { LocalFile } from '@/device/local-file';
import type { KeyValueStore } from '@/lib/storage/key-value-store';

import type { OutboxEntry } from './outbox-entry';
import type { Clock } from './scheduling';
import type { SyncedConversation } from './timeline';

export interface StagedFile {
  localFile: LocalFile;
  copy: Promise<StoredFile>;
  /** The value of `copy`; absent while the file is being copied. */
  storedFile?: StoredFile;
  /** True from the tap on Send until the outbox entry is stored. */
  isSubmitted?: boolean;
}

export interface ChatState {
  /** By conversation id. */
  conversations: Record<string, SyncedConversation | undefined>;
  /** In sending order. */
  outbox: OutboxEntry[];
  /** From 0 to 1, by `idempotencyKey`, while the entry's files upload. */
  uploadProgress: Record<string, number | undefined>;
  /** This and the following fields are keyed by `getAddressKey`. */
  drafts: Record<string, string | undefined>;
  stagedFiles: Record<string, StagedFile[] | undefined>;
  typingMemberIds: Record<string, string[] | undefined>;
  ownReadPositions: Record<string, number | undefined>;
  othersReadPositions: Record<string, number | undefined>;
}

export type ChatStore = StoreApi<ChatState>;

type ChatEndpointName = 'listConversations' | 'listMessages' | 'listChanges' | 'sendMessage' | 'markRead';

export interface ChatTransport extends Pick<ApiClient, ChatEndpointName> {
  uploadFile(file: LocalFile, options: UploadOptions): Promise<Attachment>;
  sendTyping(input: TypingInput): void;
}

/** Every dependency belongs to one member of one workspace, so nothing can reach another workspace. */
export interface ChatDependencies {
  memberId: string;
  scopeId: string;
  store: ChatStore;
  transport: ChatTransport;
  /** Never evicts. */
  storage: KeyValueStore;
  cache: KeyValueStore;
  fileStore: FileStore;
  clock: Clock;
  generateId(): string;
  /** Refetches the REST reads that depend on `changedData`, such as the conversation list and the unread counts. */
  invalidateQueries(changedData: 'messages' | 'readPosition'): void;
}

export interface ChatContext extends ChatDependencies {
  /** Aborted when the engine stops. Sign-out then erases the storage, so a late response must not write to it. */
  stopSignal: AbortSignal;
}

type KeyedField = Exclude<keyof ChatState, 'outbox'>;

/** Sets `state[field][key]`, or deletes it when `value` is undefined. */
export function setStateEntry<TField extends KeyedField>(
  store: ChatStore,
  field: TField,
  key: string,
  value: ChatState[TField][string],
): void {
  const { [key]: previousValue, ...otherEntries }: Record<string, unknown> = store.getState()[field];
  if (value === previousValue) return;
  store.setState({ [field]: value === undefined ? otherEntries : { ...otherEntries, [key]: value } });
}
