/** Each queue has its own threads, so slow operations never delay a request that waits for `interactive`. */
export type FileQueueName = 'interactive' | 'background' | 'ocr';

/** A function that runs in a worker thread. List it in `file-worker.ts`. */
export interface FileOperation<TInput, TOutput> {
  name: string;
  queue: FileQueueName;
  /** Counted from the start of the operation, not from the time it was queued. */
  timeoutMs: number;
  /**
   * Uses a dynamic import, so that only a thread that runs the operation loads its libraries. Input and output are
   * structured clones: a Buffer arrives as a Uint8Array and an error loses its class.
   */
  loadHandler: () => Promise<(input: TInput) => Promise<TOutput>>;
}

/** The message that `FileProcessor` sends to a worker thread. */
export interface FileTask {
  operationName: string;
  input: unknown;
}

export type FileOperationFailure = 'timeout' | 'memory_limit' | 'handler_error';

export class FileOperationError extends Error {
  override readonly name = 'FileOperationError';
  readonly reason: FileOperationFailure;

  constructor(operationName: string, reason: FileOperationFailure, cause: unknown) {
    super(`file operation ${operationName} failed with ${reason}`, { cause });
    this.reason = reason;
  }
}

export function defineFileOperation<TInput, TOutput>(
  operation: FileOperation<TInput, TOutput>,
): FileOperation<TInput, TOutput> {
  return operation;
}
