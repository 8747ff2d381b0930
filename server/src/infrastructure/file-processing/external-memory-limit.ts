import { getHeapStatistics } from 'node:v8';

const MAX_EXTERNAL_MEMORY_BYTES = 768 * 1024 * 1024;
const CHECK_INTERVAL_MS = 100;

/**
 * Ends the calling worker thread when its ArrayBuffers exceed MAX_EXTERNAL_MEMORY_BYTES. The pool's RSS check is not
 * enough for streamed decompression: glibc keeps freed chunks resident, so each such file raises the next one's limit.
 */
export function enforceExternalMemoryLimit(): void {
  setInterval(assertExternalMemory, CHECK_INTERVAL_MS).unref();
}

function assertExternalMemory(): void {
  const externalBytes = getHeapStatistics().external_memory;
  if (externalBytes <= MAX_EXTERNAL_MEMORY_BYTES) return;
  const error = new Error(`externalBytes ${externalBytes} exceeds MAX_EXTERNAL_MEMORY_BYTES`);
  throw Object.assign(error, { code: 'ERR_WORKER_OUT_OF_MEMORY' });
}
