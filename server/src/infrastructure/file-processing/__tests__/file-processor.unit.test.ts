import { afterAll, expect, it, vi } from 'vitest';

import { type FileOperation, FileOperationError } from '../file-operation';
import { createFileProcessor } from '../file-processor';
import { WorkerPool } from '../worker-pool';

const fileProcessor = createFileProcessor(new URL('./test-worker.mjs', import.meta.url));

afterAll(() => fileProcessor.close());

/** `name` selects a branch of test-worker.mjs, which never calls `loadHandler`. */
function runOperation(name: string, input: unknown, overrides: Partial<FileOperation<unknown, unknown>> = {}) {
  const loadHandler = () => Promise.reject(new Error('loadHandler was called in the parent process'));
  return fileProcessor.runOperation(
    { name, queue: 'interactive', maxCpuTimeMs: 50_000, loadHandler, ...overrides },
    input,
  );
}

it('runs a queued operation after every worker has exited', async () => {
  const results = await Promise.allSettled([
    runOperation('exitProcess', {}),
    runOperation('exitProcess', {}),
    runOperation('returnInput', 'queued'),
  ]);

  expect(results[2]).toEqual({ status: 'fulfilled', value: 'queued' });
});

it('retries an operation whose worker was killed', async () => {
  const processId = await runOperation('getProcessId', null, { queue: 'background' });

  expect(await runOperation('killProcess', processId, { queue: 'background' })).toBe(processId);
});

it('rejects after the worker of an operation was killed three times', async () => {
  const error = new FileOperationError('returnInput', 'killed');
  const runTask = vi.spyOn(WorkerPool.prototype, 'runTask').mockRejectedValue(error);

  await expect(runOperation('returnInput', null)).rejects.toBe(error);

  expect(runTask).toHaveBeenCalledTimes(3);
});

it('runs an interactive operation while every OCR worker is busy', async () => {
  void Promise.allSettled([1, 2].map(() => runOperation('waitWithoutEnd', {}, { queue: 'ocr' })));

  expect(await runOperation('returnInput', 'interactive')).toBe('interactive');
});
