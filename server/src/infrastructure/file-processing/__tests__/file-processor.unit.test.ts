import { afterAll, expect, it } from 'vitest';

import type { FileOperation } from '../file-operation';
import { createFileProcessor } from '../file-processor';

const fileProcessor = createFileProcessor(new URL('./test-worker.mjs', import.meta.url));

afterAll(() => fileProcessor.close());

/** `name` selects a branch of test-worker.mjs, which never calls `loadHandler`. */
function runOperation(name: string, input: unknown, overrides: Partial<FileOperation<unknown, unknown>> = {}) {
  const loadHandler = () => Promise.reject(new Error('loadHandler was called on the main thread'));
  return fileProcessor.runOperation(
    { name, queue: 'interactive', timeoutMs: 50_000, loadHandler, ...overrides },
    input,
  );
}

function createSharedFlag() {
  return new Int32Array(new SharedArrayBuffer(4));
}

it('reports the error that a handler throws', async () => {
  await expect(runOperation('throwError', {})).rejects.toMatchObject({
    reason: 'handler_error',
    cause: { message: 'parser failed' },
  });
});

it('stops an operation that exceeds timeoutMs', async () => {
  await expect(runOperation('blockThread', createSharedFlag(), { timeoutMs: 200 })).rejects.toMatchObject({
    reason: 'timeout',
  });
});

it('stops an operation that allocates memory outside the JavaScript heap without end', async () => {
  await expect(runOperation('allocateMemory', {})).rejects.toMatchObject({ reason: 'memory_limit' });
});

it('runs a queued operation after every thread has been terminated', async () => {
  const results = await Promise.allSettled([
    runOperation('blockThread', createSharedFlag(), { timeoutMs: 200 }),
    runOperation('blockThread', createSharedFlag(), { timeoutMs: 200 }),
    runOperation('returnInput', 'queued'),
  ]);

  expect(results[2]).toEqual({ status: 'fulfilled', value: 'queued' });
});

it('runs an interactive operation while every OCR thread is busy', async () => {
  const releaseFlag = createSharedFlag();
  const ocrResults = Array.from({ length: 3 }, () => runOperation('blockThread', releaseFlag, { queue: 'ocr' }));

  const output = await runOperation('returnInput', 'interactive');
  Atomics.store(releaseFlag, 0, 1);
  Atomics.notify(releaseFlag, 0);
  await Promise.all(ocrResults);

  expect(output).toBe('interactive');
});
