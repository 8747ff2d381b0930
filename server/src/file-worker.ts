import { financeFileOperations } from '#features/agents/finance/operations';
import { legalFileOperations } from '#features/agents/legal/operations';
import { buildCalendarSnapshotOperation } from '#features/calendar/operations';
import { buildSearchVectorOperation, compareTextsOperation } from '#features/documents/version-text/operations';
import { parseMailOperation, summarizeMessagesOperation } from '#features/mail/parsing/operations';
import { inspectSealsOperation, sealPdfOperation } from '#features/signing/pdf/operations';
import type { FileOperation, FileTask } from '#infrastructure/file-processing/file-operation';
import { commonFileOperations } from '#infrastructure/file-processing/operations';
import { serveFileTasks } from '#infrastructure/file-processing/serve-file-tasks';

/** Every operation that `FileProcessor.runOperation` accepts. */
const operations: FileOperation<never, unknown>[] = [
  ...commonFileOperations,
  ...financeFileOperations,
  ...legalFileOperations,
  buildCalendarSnapshotOperation,
  buildSearchVectorOperation,
  compareTextsOperation,
  parseMailOperation,
  summarizeMessagesOperation,
  sealPdfOperation,
  inspectSealsOperation,
];

serveFileTasks(runFileTask);

async function runFileTask({ operationName, input }: FileTask): Promise<unknown> {
  const operation = operations.find(({ name }) => name === operationName);
  if (!operation) throw new Error(`operationName ${operationName} is not listed in file-worker.ts`);
  const runHandler = await operation.loadHandler();
  return runHandler(input as never);
}
