import { afterAll, expect, it } from 'vitest';

import { WorkerPool } from '../worker-pool';

const pool = new WorkerPool(new URL('./test-worker.mjs', import.meta.url));

afterAll(() => pool.close());

/** `operationName` selects a branch of test-worker.mjs. */
function runTask(operationName: string, { maxCpuTimeMs = 50_000, timeoutMs = 50_000 } = {}): Promise<unknown> {
  return pool.runTask({ operationName, maxCpuTimeMs, input: null }, timeoutMs);
}

it('reports the error that a handler throws', async () => {
  await expect(runTask('throwError')).rejects.toMatchObject({
    reason: 'handler_error',
    cause: { message: 'parser failed' },
  });
});

it('reports a worker that exits during a task', async () => {
  await expect(runTask('exitProcess')).rejects.toMatchObject({ reason: 'handler_error' });
});

it('does not report SIGKILL as a resource limit', async () => {
  await expect(runTask('killProcess')).rejects.toMatchObject({ reason: 'killed' });
});

it('does not report a task that close() ends as killed', async () => {
  const result = runTask('waitWithoutEnd');

  pool.close();

  await expect(result).rejects.toMatchObject({ reason: 'handler_error' });
});

it('stops a task that exceeds maxCpuTimeMs', async () => {
  await expect(runTask('useCpu', { maxCpuTimeMs: 100 })).rejects.toMatchObject({ reason: 'resource_limit' });
});

it('stops a task that allocates memory outside the JavaScript heap without end', async () => {
  await expect(runTask('allocateMemory')).rejects.toMatchObject({ reason: 'resource_limit' });
});

it('reports a task that exceeds only timeoutMs as a timeout', async () => {
  await expect(runTask('waitWithoutEnd', { timeoutMs: 1 })).rejects.toMatchObject({ reason: 'timeout' });
});

it('ends the process of a task that timed out', async () => {
  const processId = (await runTask('getProcessId')) as number;

  await Promise.allSettled([runTask('useCpu', { timeoutMs: 1 })]);

  await expect.poll(() => isProcessRunning(processId)).toBe(false);
});

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}
