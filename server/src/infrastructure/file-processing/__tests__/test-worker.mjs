import { Buffer } from 'node:buffer';

const CHUNK_BYTES = 64 * 1024 * 1024;

export default function runFileTask({ operationName, input }) {
  const chunks = [];
  while (operationName === 'allocateMemory') chunks.push(Buffer.alloc(CHUNK_BYTES, 1));
  if (operationName === 'blockThread') Atomics.wait(input, 0, 0);
  if (operationName === 'throwError') throw new Error('parser failed');
  return input;
}
