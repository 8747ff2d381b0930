import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { MINUTE_MS } from '#infrastructure/clock';

import { type FileOperation, FileOperationError, type FileOperationFailure, type FileTask } from './file-operation';

export const THREADS_PER_POOL = 2;
const MAX_THREAD_HEAP_MB = 768;
const MAX_RSS_GROWTH_BYTES = 1536 * 1024 * 1024;
const RSS_CHECK_INTERVAL_MS = 100;

const runSerially = pLimit(1);

export type WorkerPool = Piscina<FileTask>;

/** Threads start on demand and exit after a minute without work. */
export function createWorkerPool(workerUrl: URL): WorkerPool {
  return new Piscina({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: THREADS_PER_POOL,
    idleTimeout: MINUTE_MS,
    // With Atomics an idle thread blocks its event loop, and so never runs the finalizers that free native memory.
    atomics: 'disabled',
    recordTiming: false,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });
}

/** RSS belongs to the process, so one file can exceed the limit of its neighbours. Each is retried on its own. */
export async function runInPool<TInput, TOutput>(
  pool: WorkerPool,
  operation: FileOperation<TInput, TOutput>,
  input: TInput,
): Promise<TOutput> {
  try {
    return await runWithLimits(pool, operation, input);
  } catch (error) {
    if (!(error instanceof FileOperationError) || error.reason !== 'memory_limit') throw error;
    return runSerially(() => runWithLimits(pool, operation, input));
  }
}

/** Aborting terminates the thread. RSS is checked because `resourceLimits` does not count ArrayBuffers. */
async function runWithLimits<TInput, TOutput>(
  pool: WorkerPool,
  operation: FileOperation<TInput, TOutput>,
  input: TInput,
): Promise<TOutput> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const abortOperation = (reason: FileOperationFailure): void => abortController.abort(reason);
  const maxRssBytes = process.memoryUsage.rss() + MAX_RSS_GROWTH_BYTES;
  const timeoutTimer = setTimeout(() => abortOperation('timeout'), operation.timeoutMs);
  const rssTimer = setInterval(() => {
    if (process.memoryUsage.rss() > maxRssBytes) abortOperation('memory_limit');
  }, RSS_CHECK_INTERVAL_MS);

  try {
    return (await pool.run({ operationName: operation.name, input }, { signal })) as TOutput;
  } catch (error) {
    throw new FileOperationError(operation.name, getFailureReason(error, signal), error);
  } finally {
    clearTimeout(timeoutTimer);
    clearInterval(rssTimer);
  }
}

function getFailureReason(error: unknown, signal: AbortSignal): FileOperationFailure {
  if (signal.aborted) return signal.reason as FileOperationFailure;
  const isOutOfMemory = error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
  return isOutOfMemory ? 'memory_limit' : 'handler_error';
}
