import type { FileOperation } from '#infrastructure/file-processing/file-operation';

export const legalFileOperations: FileOperation<never, unknown>[] = [];
