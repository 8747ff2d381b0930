import pLimit from 'p-limit';

import { type FileOperation, FileOperationError, type FileQueueName, type FileTask } from './file-operation';
import { WorkerPool } from './worker-pool';

const WORKERS_PER_QUEUE = 2;
/** An operation times out before `maxCpuTimeMs` only if it gets less than a quarter of a CPU. */
const TIMEOUT_TO_CPU_TIME_RATIO = 4;
const MAX_KILLED_ATTEMPTS = 3;

export interface FileProcessor {
  /**
   * Runs `operation` in a worker process, and rejects with `FileOperationError`. If `input` is a function, it is called
   * once a worker is free, so that a queued operation holds no file in memory.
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
  const limitConcurrency = pLimit(WORKERS_PER_QUEUE);
  const pool = new WorkerPool(workerUrl);
  return {
    runOperation: <TInput, TOutput>(
      { name, maxCpuTimeMs }: FileOperation<TInput, TOutput>,
      input: TInput | (() => Promise<TInput>),
    ) =>
      limitConcurrency(async () => {
        const task = { operationName: name, maxCpuTimeMs, input: input instanceof Function ? await input() : input };
        return (await runTaskWithRetries(pool, task)) as TOutput;
      }),
    close: async () => pool.close(),
  };
}

/** A kill says nothing about the input, so another worker gets the task. */
async function runTaskWithRetries(pool: WorkerPool, task: FileTask, attemptNumber = 1): Promise<unknown> {
  try {
    return await pool.runTask(task, task.maxCpuTimeMs * TIMEOUT_TO_CPU_TIME_RATIO);
  } catch (error) {
    const isKilled = error instanceof FileOperationError && error.reason === 'killed';
    if (!isKilled || attemptNumber === MAX_KILLED_ATTEMPTS) throw error;
    return runTaskWithRetries(pool, task, attemptNumber + 1);
  }
}
