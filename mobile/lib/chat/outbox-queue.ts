import type { StoredFile } from '@/device/file-store';
import { ignoreError } from '@/lib/errors';

import type { ChatContext } from './chat-context';
import { deleteOutboxEntry, type OutboxEntry, type OutgoingMessage, writeOutboxEntry } from './outbox-entry';
import type { Submission } from './submission';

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

  restoreEntries(entries: OutboxEntry[]): void {
    this.context.store.setState({ outbox: entries });
  }

  /** The entry can be sent, and so deleted, only after `commit`: until then a restart needs it to recognize the draft. */
  async addEntry(submission: Submission<OutgoingMessage>): Promise<OutboxEntry> {
    const { clock, storage, store } = this.context;
    const entry: OutboxEntry = {
      ...(await submission.prepare()),
      queueIndex: (this.getEntries().at(-1)?.queueIndex ?? 0) + 1,
      createdAt: clock.getCurrentTime().toISOString(),
      attachmentIds: [],
      errorMessage: null,
    };
    await writeOutboxEntry(storage, entry);
    await submission.commit();
    store.setState({ outbox: [...this.getEntries(), entry] });
    return entry;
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
