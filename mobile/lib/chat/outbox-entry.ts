import type { Account } from '@paraph/api-schema';

import type { StoredFile } from '@/device/file-store';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Scopes } from '@/lib/storage/scopes';

import type { ChatAddress } from './chat-address';
import { readStoredRows } from './stored-rows';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'outbox/';

export interface OutgoingMessage extends ChatAddress {
  idempotencyKey: string;
  text: string;
  /** The outbox deletes them with the entry. */
  files: StoredFile[];
  /** Set when the only file is a voice clip. */
  voice?: { durationSec: number; waveform: number[] };
}

export interface OutboxEntry extends OutgoingMessage {
  /** The sending order. The phone's clock can move back, so `createdAt` is only displayed. */
  queueIndex: number;
  createdAt: string;
  /** The uploads that have finished, in the order of `files`. */
  attachmentIds: string[];
  /** The reason for a permanent rejection, shown to the user. The entry is skipped until they retry it. */
  errorMessage: string | null;
}

interface StoredEntry {
  version: number;
  entry: OutboxEntry;
}

export async function readOutboxEntries(storage: KeyValueStore): Promise<OutboxEntry[]> {
  const rows = await readStoredRows<StoredEntry>(storage, KEY_PREFIX, FORMAT_VERSION);
  return [...rows.values()].map(({ entry }) => entry).sort((first, second) => first.queueIndex - second.queueIndex);
}

export function writeOutboxEntry(storage: KeyValueStore, entry: OutboxEntry): Promise<void> {
  const row: StoredEntry = { version: FORMAT_VERSION, entry };
  return storage.writeValue(KEY_PREFIX + entry.idempotencyKey, row);
}

export function deleteOutboxEntry(storage: KeyValueStore, entry: OutboxEntry): Promise<void> {
  return storage.deleteValue(KEY_PREFIX + entry.idempotencyKey);
}

export function isQueuedFile(entries: OutboxEntry[], { fileId }: StoredFile): boolean {
  return entries.some(({ files }) => files.some((file) => file.fileId === fileId));
}

/** Counts across all workspaces of `account`, because sign-out erases all of them. */
export async function countUnsentMessages(scopes: Scopes, account: Account): Promise<number> {
  const storages = account.memberships.map(({ member }) => scopes.openScope(member.id).storage);
  const keys = await Promise.all(storages.map((storage) => storage.listKeys(KEY_PREFIX)));
  return keys.flat().length;
}
