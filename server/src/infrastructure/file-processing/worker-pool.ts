import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { MINUTE_MS } from '#infrastructure/clock';

import {
  FileOperationError,
  type FileOperationFailure,
  type FileTask,
  type FileTaskResult,
  WATCHDOG_SIGNAL,
} from './file-operation';

const MAX_HEAP_MB = 768;
const MAX_IDLE_RSS_BYTES = 768 * 1024 * 1024;
const IDLE_TIMEOUT_MS = MINUTE_MS;
/** V8 aborts at MAX_HEAP_MB. */
const RESOURCE_LIMIT_SIGNALS: unknown[] = [WATCHDOG_SIGNAL, 'SIGABRT'];
/** A worker ignores SIGINT and SIGTERM only once it has started. */
const KILL_SIGNALS: unknown[] = ['SIGKILL', 'SIGHUP', 'SIGINT', 'SIGTERM'];

/**
 * Runs each task in a child process that has no other task. Unlike a thread, a process returns all of its memory when
 * it exits, and a crash in native code ends only that task. Workers start on demand and exit when idle.
 */
export class WorkerPool {
  private readonly workers = new Set<ChildProcess>();
  private readonly idleTimersByWorker = new Map<ChildProcess, NodeJS.Timeout>();
  private readonly workerUrl: URL;

  constructor(workerUrl: URL) {
    this.workerUrl = workerUrl;
  }

  async runTask(task: FileTask, timeoutMs: number): Promise<unknown> {
    const worker = this.takeIdleWorker() ?? this.startWorker();
    const result = await sendTask(worker, task, timeoutMs).catch((error: unknown) => {
      this.stopWorker(worker);
      throw error;
    });

    if (result.rssBytes > MAX_IDLE_RSS_BYTES) this.stopWorker(worker);
    else this.idleTimersByWorker.set(worker, setTimeout(() => this.stopWorker(worker), IDLE_TIMEOUT_MS).unref());
    if ('error' in result) throw new FileOperationError(task.operationName, 'handler_error', result.error);
    return result.output;
  }

  close(): void {
    for (const worker of this.workers) this.stopWorker(worker);
  }

  private takeIdleWorker(): ChildProcess | undefined {
    const worker = [...this.idleTimersByWorker.keys()].at(-1);
    if (worker) this.clearIdleTimer(worker);
    return worker;
  }

  private startWorker(): ChildProcess {
    const worker = fork(this.workerUrl, {
      execArgv: [`--max-old-space-size=${MAX_HEAP_MB}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    worker.on('error', () => this.stopWorker(worker));
    worker.on('exit', () => this.stopWorker(worker));
    // An idle worker must not keep this process alive. During a task, the timer of `sendTask` does.
    worker.unref();
    worker.channel?.unref();
    this.workers.add(worker);
    return worker;
  }

  private stopWorker(worker: ChildProcess): void {
    this.clearIdleTimer(worker);
    if (this.workers.delete(worker)) worker.kill('SIGKILL');
  }

  private clearIdleTimer(worker: ChildProcess): void {
    clearTimeout(this.idleTimersByWorker.get(worker));
    this.idleTimersByWorker.delete(worker);
  }
}

async function sendTask(worker: ChildProcess, task: FileTask, timeoutMs: number): Promise<FileTaskResult> {
  const abortController = new AbortController();
  const { signal } = abortController;
  try {
    worker.send(task);
    return await Promise.race([
      once(worker, 'message', { signal }).then(([result]) => result as FileTaskResult),
      once(worker, 'exit', { signal }).then(() => {
        throw new FileOperationError(task.operationName, classifyExit(worker));
      }),
      delay(timeoutMs, undefined, { signal }).then(() => {
        throw new FileOperationError(task.operationName, 'timeout');
      }),
    ]);
  } finally {
    abortController.abort();
  }
}

/** `killed` is true when the pool itself sent the signal, and a closed pool's task must not be retried. */
function classifyExit({ signalCode, killed }: ChildProcess): FileOperationFailure {
  if (RESOURCE_LIMIT_SIGNALS.includes(signalCode)) return 'resource_limit';
  return KILL_SIGNALS.includes(signalCode) && !killed ? 'killed' : 'handler_error';
}
