import { describe, expect, it } from 'vitest';

import { GroupCommitQueue, MAX_QUEUE_LENGTH } from '../group-commit';

function createQueue() {
  const batches: string[][] = [];
  const queue = new GroupCommitQueue(async (items: string[]) => {
    batches.push(items);
    if (items.includes('invalid')) throw new Error('items contains an invalid item');
    return items.map((item) => item.toUpperCase());
  });
  const commitAll = (items: string[]) => Promise.allSettled(items.map((item) => queue.commitItem(item)));
  return { batches, commitAll };
}

describe('GroupCommitQueue', () => {
  it('commits the items of one event loop iteration together', async () => {
    const { batches, commitAll } = createQueue();

    await commitAll(['a', 'b', 'c']);

    expect(batches).toEqual([['a', 'b', 'c']]);
  });

  it('rejects only the item that fails its batch', async () => {
    const results = await createQueue().commitAll(['a', 'b', 'invalid', 'c']);

    expect(results).toMatchObject([{ value: 'A' }, { value: 'B' }, { status: 'rejected' }, { value: 'C' }]);
  });

  it('limits a batch to MAX_BATCH_SIZE items', async () => {
    const { batches, commitAll } = createQueue();

    await commitAll(Array<string>(251).fill('a'));

    expect(batches.map((batch) => batch.length)).toEqual([200, 51]);
  });

  it('rejects an item with 503 while MAX_QUEUE_LENGTH items wait', async () => {
    const results = await createQueue().commitAll(Array<string>(MAX_QUEUE_LENGTH + 1).fill('a'));

    expect(results.slice(-2)).toMatchObject([{ value: 'A' }, { reason: { status: 503 } }]);
  });
});
