import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { MINUTE_MS } from '#infrastructure/clock';

import { type FileOperation, FileOperationError, type FileOperationFailure, type FileTask } from './file-operation';

const THREADS_PER_QUEUE = 2;
const MAX_THREAD_HEAP_MB = 768;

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
  const queues = { interactive: createQueue(workerUrl), background: createQueue(workerUrl) };
  return {
    runOperation: (operation, input) => queues[operation.queue].runOperation(operation, input),
    async close() {
      await Promise.all(Object.values(queues).map((queue) => queue.close()));
    },
  };
}

function createQueue(workerUrl: URL): FileProcessor {
  const limitConcurrency = pLimit(THREADS_PER_QUEUE);
  const pool = new Piscina<FileTask>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: THREADS_PER_QUEUE,
    idleTimeout: MINUTE_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });
  return {
    runOperation: (operation, input) =>
      limitConcurrency(async () => runInPool(pool, operation, input instanceof Function ? await input() : input)),
    close: () => pool.destroy(),
  };
}

async function runInPool<TInput, TOutput>(
  pool: Piscina<FileTask>,
  operation: FileOperation<TInput, TOutput>,
  input: TInput,
): Promise<TOutput> {
  const signal = AbortSignal.timeout(operation.timeoutMs);
  try {
    return (await pool.run({ operationName: operation.name, input }, { signal })) as TOutput;
  } catch (error) {
    throw new FileOperationError(operation.name, getFailureReason(error, signal), error);
  }
}

function getFailureReason(error: unknown, signal: AbortSignal): FileOperationFailure {
  if (signal.aborted) return 'timeout';
  const isOutOfMemory = error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
  return isOutOfMemory ? 'memory_limit' : 'handler_error';
}
