/** Each queue has its own workers, so slow operations never delay a request that waits for `interactive`. */
export type FileQueueName = 'interactive' | 'background' | 'ocr';

/** A function that runs in a worker process. List it in `file-worker.ts`. */
export interface FileOperation<TInput, TOutput> {
  name: string;
  queue: FileQueueName;
  /** CPU time depends on the file, whereas elapsed time also depends on the machine's load. */
  maxCpuTimeMs: number;
  /**
   * Uses a dynamic import, so that only a worker that runs the operation loads its libraries. Input and output are
   * structured clones, so an error loses its class.
   */
  loadHandler: () => Promise<(input: TInput) => Promise<TOutput>>;
}

/** The message that `FileProcessor` sends to a worker. */
export interface FileTask {
  operationName: string;
  maxCpuTimeMs: number;
  input: unknown;
}

/** The worker's reply. */
export type FileTaskResult = { output: unknown; rssBytes: number } | { error: unknown; rssBytes: number };

/** What a worker's watchdog sends at a limit. It differs from SIGKILL, which the kernel or an operator can send. */
export const WATCHDOG_SIGNAL = 'SIGALRM';

/**
 * Only `resource_limit` (memory or CPU time) is a property of the input. The others may not recur. `killed` is a signal
 * from the kernel's OOM killer or an operator.
 */
export type FileOperationFailure = 'resource_limit' | 'timeout' | 'killed' | 'handler_error';

export class FileOperationError extends Error {
  override readonly name = 'FileOperationError';
  readonly reason: FileOperationFailure;

  constructor(operationName: string, reason: FileOperationFailure, cause?: unknown) {
    super(`file operation ${operationName} failed with ${reason}`, { cause });
    this.reason = reason;
  }
}

export function isResourceLimitError(error: unknown): boolean {
  return error instanceof FileOperationError && error.reason === 'resource_limit';
}

export function defineFileOperation<TInput, TOutput>(
  operation: FileOperation<TInput, TOutput>,
): FileOperation<TInput, TOutput> {
  return operation;
}
