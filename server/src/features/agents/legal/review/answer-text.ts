import type { ModelStatus } from '@paraph/api-schema';

import { createFinding } from '../../create-finding';

export const NO_POLICIES_TEXT =
  'No policies are set, so I have nothing to check this against. An admin can upload one in Settings, under Policies.';
export const NO_RULES_TEXT =
  'The active policies have no rules that I can check, so I didn’t review this. An admin can add rules in Settings, under Policies.';
export const NO_FILE_TEXT = 'Which contract should I review? Attach it in this thread.';

export const PARTLY_READ_FINDING = createFinding(
  'medium',
  'Only partly read',
  'Some pages are illegible, or the file is too long. They weren’t checked, so read them yourself.',
);
export const NO_CLAUSES_FINDING = createFinding(
  'medium',
  'No clauses recognised',
  'This doesn’t read like a contract in English, so the other results may be wrong. Read it yourself.',
);
export const PARTLY_CHECKED_FINDING = createFinding(
  'low',
  'Only partly checked by the model',
  'The contract and policies are too long for the model to compare in full. The rules were applied to every page.',
);

interface ReviewSummary {
  ruleCount: number;
  findingCount: number;
  /** The policy passages that no rule covers in full. */
  passageCount: number;
  modelStatus: ModelStatus;
  usedOcr: boolean;
  /** Set when the request had several files. */
  selectedFileName: string | undefined;
}

/** "9 policy rules checked · 2 findings · 3 policy passages not checked" */
export function summarizeReview(summary: ReviewSummary): string {
  const { ruleCount, findingCount, passageCount, modelStatus, usedOcr, selectedFileName } = summary;
  const passageStatus = modelStatus === 'used' ? 'checked by the model' : 'not checked';
  const parts = [
    selectedFileName && `Only ${selectedFileName}`,
    `${formatCount(ruleCount, 'policy rule')} checked`,
    findingCount > 0 ? formatCount(findingCount, 'finding') : 'no findings',
    passageCount > 0 && `${formatCount(passageCount, 'policy passage')} ${passageStatus}`,
    usedOcr && 'read from a scan',
  ];
  return parts.filter(Boolean).join(' · ');
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
