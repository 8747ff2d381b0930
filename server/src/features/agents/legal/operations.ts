import { MINUTE_MS } from '#infrastructure/clock';
import { defineFileOperation } from '#infrastructure/file-processing/file-operation';

import type { ReviewRule } from './review/review-contract';

export const derivePolicyOperation = defineFileOperation({
  name: 'derivePolicy',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  async loadHandler() {
    const { derivePolicy } = await import('./rules/derive-policy');
    return async (pages: string[]) => derivePolicy(pages);
  },
});

export const reviewContractOperation = defineFileOperation({
  name: 'reviewContract',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  async loadHandler() {
    const { reviewContract } = await import('./review/review-contract');
    return async ({ pages, rules }: { pages: string[]; rules: ReviewRule[] }) => reviewContract(pages, rules);
  },
});

export const splitClausesOperation = defineFileOperation({
  name: 'splitClauses',
  queue: 'background',
  maxCpuTimeMs: MINUTE_MS,
  async loadHandler() {
    const { splitClauses } = await import('./clauses/split-clauses');
    return async (pages: string[]) => splitClauses(pages);
  },
});

export const legalFileOperations = [derivePolicyOperation, reviewContractOperation, splitClausesOperation];
