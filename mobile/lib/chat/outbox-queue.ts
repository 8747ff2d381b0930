import type { StoredFile } from '@/device/file-store';
import { ignoreError } from '@/lib/errors';

import type { ChatContext } from './chat-context';
import {
  deleteOutboxEntry,
  type OutboxEntry,
  type OutgoingMessage,
  readOutboxEntries,
  writeOutboxEntry,
} from './outbox-entry';

/** Keeps `state.outbox`, its stored rows and its files in step. */
export class OutboxQueue {
  private readonly context: ChatContext;

  constructor(context: ChatContext) {
    this.context = context;
  }

  getEntries(): OutboxEntry[] {
    return this.context.store.getState().outbox;
  }

  findEntry(idempotencyKey: string): OutboxEntry | undefined {
    return this.getEntries().find((entry) => entry.idempotencyKey === idempotencyKey);
  }

  async restoreEntries(): Promise<void> {
    this.context.store.setState({ outbox: await readOutboxEntries(this.context.storage) });
  }

  async addEntry(message: OutgoingMessage): Promise<void> {
    const { clock, fileStore, generateId, scopeId, storage, store } = this.context;
    const files: StoredFile[] = [];
    try {
      for (const file of message.files) files.push(await fileStore.saveFile(scopeId, file));
      const entry: OutboxEntry = {
        ...message,
        files,
        idempotencyKey: generateId(),
        queueIndex: (this.getEntries().at(-1)?.queueIndex ?? 0) + 1,
        createdAt: clock.getCurrentTime().toISOString(),
        attachmentIds: [],
        errorMessage: null,
      };
      await writeOutboxEntry(storage, entry);
      store.setState({ outbox: [...this.getEntries(), entry] });
    } catch (error) {
      await this.deleteFiles(files);
      throw error;
    }
  }

  updateEntry(idempotencyKey: string, changes: Partial<Pick<OutboxEntry, 'attachmentIds' | 'errorMessage'>>): void {
    const previousEntry = this.findEntry(idempotencyKey);
    if (!previousEntry || this.context.stopSignal.aborted) return;
    const updatedEntry = { ...previousEntry, ...changes };
    const outbox = this.getEntries().map((entry) => (entry === previousEntry ? updatedEntry : entry));
    this.context.store.setState({ outbox });
    // After a failed write, a restart repeats an upload or a rejected attempt and loses nothing.
    writeOutboxEntry(this.context.storage, updatedEntry).catch(ignoreError);
  }

  removeEntry(idempotencyKey: string): void {
    const removedEntry = this.findEntry(idempotencyKey);
    if (!removedEntry || this.context.stopSignal.aborted) return;
    this.context.store.setState({ outbox: this.getEntries().filter((entry) => entry !== removedEntry) });
    deleteOutboxEntry(this.context.storage, removedEntry).then(() => this.deleteFiles(removedEntry.files), ignoreError);
  }

  private async deleteFiles(files: StoredFile[]): Promise<void> {
    await Promise.all(files.map((file) => this.context.fileStore.deleteFile(file).catch(ignoreError)));
  }
}
