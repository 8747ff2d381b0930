import { type Finding, severitySchema, UNREADABLE_FILE_MESSAGES } from '@paraph/api-schema';

import { loadActivePolicies } from './active-policies';
import { reviewContractOperation } from './operations';
import type { Agent } from '../agent';
import { runModelOrFallBack } from '../model-fallback';
import { selectAttachment } from '../select-attachment';
import {
  NO_FILE_TEXT,
  NO_POLICIES_TEXT,
  NO_RULES_TEXT,
  PARTLY_READ_FINDING,
  summarizeReview,
} from './review/answer-text';
import { checkPassages } from './review/check-passages';

/** An answer has `attachmentId` only when the file was checked, so no other answer shows on a document as a review. */
export const runLegalAgent: Agent = async (context, request) => {
  const policies = await loadActivePolicies(context);
  if (policies.length === 0) return { text: NO_POLICIES_TEXT };
  const contract = selectAttachment(request);
  if (!contract) return { text: NO_FILE_TEXT, isQuestion: true };
  const contractText = await context.readFileText(contract.id);
  if (contractText.status === 'unreadable') {
    return { text: `I couldn’t review ${contract.fileName}. ${UNREADABLE_FILE_MESSAGES[contractText.cause]}` };
  }

  const { pages, isTruncated, usedOcr } = contractText;
  const rules = policies.flatMap((policy) => policy.rules);
  const passages = policies.flatMap((policy) => policy.uncheckedPassages);
  const { result: modelFindings, modelStatus } =
    passages.length > 0
      ? await runModelOrFallBack<Finding[]>(context, [], (model) =>
          checkPassages(model, context.fileProcessor, pages, passages),
        )
      : { result: [], modelStatus: 'unused' as const };
  if (rules.length === 0 && modelStatus !== 'used') return { text: NO_RULES_TEXT, modelStatus };

  const ruleFindings = await context.fileProcessor.runOperation(reviewContractOperation, { pages, rules });
  const findings = [...(isTruncated ? [PARTLY_READ_FINDING] : []), ...ruleFindings, ...modelFindings].sort(
    compareSeverities,
  );
  const text = summarizeReview({
    ruleCount: rules.length,
    findingCount: findings.length,
    passageCount: passages.length,
    modelStatus,
    usedOcr,
    selectedFileName: request.attachments.length > 1 ? contract.fileName : undefined,
  });
  return { text, findings, modelStatus, attachmentId: contract.id };
};

function compareSeverities(first: Finding, second: Finding): number {
  return severitySchema.options.indexOf(second.severity) - severitySchema.options.indexOf(first.severity);
}
