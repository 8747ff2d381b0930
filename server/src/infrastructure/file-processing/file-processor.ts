import pLimit from 'p-limit';

import type { FileOperation, FileQueueName } from './file-operation';
import { createWorkerPool, runInPool, THREADS_PER_POOL } from './worker-pool';

export interface FileProcessor {
  /**
   * Runs `operation` in a worker thread, and rejects with `FileOperationError`. If `input` is a function, it is called
   * once a thread is free, so that a queued operation holds no file in memory.
   */
  runOperation<TInput, TOutput>(
    operation: FileOperation<TInput, TOutput>,
    input: NoInfer<TInput | (() => Promise<TInput>)>,
  ): Promise<TOutput>;
  close(): Promise<void>;
}

export function createFileProcessor(workerUrl: URL): FileProcessor {
  const queues: Record<FileQueueName, FileProcessor> = {
    interactive: createQueue(workerUrl),
    background: createQueue(workerUrl),
    ocr: createQueue(workerUrl),
  };
  return {
    runOperation: (operation, input) => queues[operation.queue].runOperation(operation, input),
    async close() {
      await Promise.all(Object.values(queues).map((queue) => queue.close()));
    },
  };
}

function createQueue(workerUrl: URL): FileProcessor {
  const limitConcurrency = pLimit(THREADS_PER_POOL);
  const pool = createWorkerPool(workerUrl);
  return {
    runOperation: (operation, input) =>
      limitConcurrency(async () => {
        // sharp requires this of the main thread: otherwise glibc unloads libvips when a worker thread exits.
        await import('sharp');
        return runInPool(pool, operation, input instanceof Function ? await input() : input);
      }),
    close: () => pool.destroy(),
  };
}
