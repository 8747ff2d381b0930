import { Worker } from 'node:worker_threads';

import { type FileTask, type FileTaskResult, WATCHDOG_SIGNAL } from './file-operation';

const MAX_RSS_BYTES = 1536 * 1024 * 1024;
const CHECK_INTERVAL_MS = 100;

/**
 * Runs in its own thread, because a parser can block the main thread without end. Each message is the next task's
 * maxCpuTimeMs. `ppid` changes when the server has died.
 */
const WATCHDOG_SOURCE = `
  const getCpuTimeMs = () => (process.cpuUsage().user + process.cpuUsage().system) / 1000;
  let cpuDeadlineMs = Infinity;
  require('node:worker_threads').parentPort.on('message', (maxCpuTimeMs) => {
    cpuDeadlineMs = getCpuTimeMs() + maxCpuTimeMs;
  });
  setInterval(() => {
    const exceedsLimit = process.memoryUsage.rss() > ${MAX_RSS_BYTES} || getCpuTimeMs() > cpuDeadlineMs;
    if (exceedsLimit || process.ppid !== ${process.ppid}) process.kill(process.pid, '${WATCHDOG_SIGNAL}');
  }, ${CHECK_INTERVAL_MS});`;

/** The main function of a worker process: answers each task of `WorkerPool` with the result of `runTask`. */
export function serveFileTasks(runTask: (task: FileTask) => Promise<unknown>): void {
  const watchdog = new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [] });
  watchdog.unref();

  async function answerTask(task: FileTask): Promise<void> {
    watchdog.postMessage(task.maxCpuTimeMs);
    const outcome = await runTask(task).then(
      (output) => ({ output }),
      (error: unknown) => ({ error }),
    );
    watchdog.postMessage(Infinity);
    process.send?.({ ...outcome, rssBytes: process.memoryUsage.rss() } satisfies FileTaskResult);
  }

  process.on('message', (task: FileTask) => void answerTask(task));
  process.on('disconnect', () => process.exit());
  // A terminal or a service manager signals the whole process group, and the server finishes its tasks before it exits.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
}
