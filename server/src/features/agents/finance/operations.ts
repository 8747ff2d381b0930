import type { FileOperation } from '#infrastructure/file-processing/file-operation';

export const financeFileOperations: FileOperation<never, unknown>[] = [];
