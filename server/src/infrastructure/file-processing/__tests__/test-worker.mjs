import { Buffer } from 'node:buffer';
import process from 'node:process';

import { tsImport } from 'tsx/esm/api';

const CHUNK_BYTES = 64 * 1024 * 1024;

const { serveFileTasks } = await tsImport('../serve-file-tasks.ts', import.meta.url);

serveFileTasks(async ({ operationName, input }) => {
  const chunks = [];
  while (operationName === 'allocateMemory') chunks.push(Buffer.alloc(CHUNK_BYTES, 1));
  while (operationName === 'useCpu');
  if (operationName === 'waitWithoutEnd') await new Promise(() => undefined);
  if (operationName === 'throwError') throw new Error('parser failed');
  if (operationName === 'exitProcess') process.exit(1);
  if (operationName === 'killProcess' && (input === null || input === process.pid))
    process.kill(process.pid, 'SIGKILL');
  return operationName === 'getProcessId' ? process.pid : input;
});
