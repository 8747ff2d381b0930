import { setImmediate } from 'node:timers/promises';

import { ApiError } from '@paraph/api-schema';

const MAX_BATCH_SIZE = 200;
/** Bounds memory while the database is slow. The app retries the 503 with backoff. */
export const MAX_QUEUE_LENGTH = 5000;

interface QueueEntry<TItem, TResult> {
  item: TItem;
  resolve(result: TResult): void;
  reject(error: unknown): void;
}

/**
 * Commits items in batches, one batch at a time and in arrival order. It needs no timer: a batch has the items that
 * arrived during the previous commit and the current iteration of the event loop.
 */
export class GroupCommitQueue<TItem, TResult> {
  private readonly entries: QueueEntry<TItem, TResult>[] = [];
  private readonly commitItems: (items: TItem[]) => Promise<TResult[]>;
  private isDraining = false;

  /** `commitItems` commits all of its items or none, and returns one result per item. */
  constructor(commitItems: (items: TItem[]) => Promise<TResult[]>) {
    this.commitItems = commitItems;
  }

  commitItem(item: TItem): Promise<TResult> {
    if (this.entries.length >= MAX_QUEUE_LENGTH) {
      return Promise.reject(new ApiError('service_unavailable', 'The server is busy. Try again in a moment.'));
    }
    return new Promise((resolve, reject) => {
      this.entries.push({ item, resolve, reject });
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.entries.length > 0) {
      await setImmediate();
      await this.commitBatch(this.entries.splice(0, MAX_BATCH_SIZE));
    }
    this.isDraining = false;
  }

  /** A failed batch is retried item by item, so that only the item at fault is rejected. */
  private async commitBatch(batch: QueueEntry<TItem, TResult>[]): Promise<void> {
    try {
      const results = await this.commitItems(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(error);
      else for (const entry of batch) await this.commitBatch([entry]);
    }
  }
}
