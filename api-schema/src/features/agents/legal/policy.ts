import { z } from 'zod';

import { ruleDefinitionSchema } from './policy-rule';
import { createTextSchema, idSchema, timestampSchema } from '../../../core/fields';
import { attachmentSchema, unreadableCauseSchema } from '../../attachments';

export const MAX_POLICIES = 50;
export const MAX_POLICY_RULES = 200;
export const MAX_POLICY_PASSAGES = 500;
const MAX_POLICY_TITLE_LENGTH = 100;

export const policyTitleSchema = createTextSchema(MAX_POLICY_TITLE_LENGTH).min(1, 'Enter a title.');

/** A sentence, list item or table row of a policy. */
const policyPassageSchema = z.object({
  /** The position in the policy. Starts at 1. */
  number: z.int(),
  /** Such as "4.1 Liability". */
  sectionTitle: z.string().nullable(),
  /** A list item is preceded by the sentence that introduces its list. */
  text: z.string(),
  pageNumber: z.int(),
  /** The passage has a value or a condition that its derived rules do not express. */
  isPartlyDerived: z.boolean(),
});
export type PolicyPassage = z.infer<typeof policyPassageSchema>;

export const policyRuleSchema = ruleDefinitionSchema.extend({
  id: idSchema,
  /** Null for a rule that an admin added without a passage. */
  passageNumber: z.int().min(1).max(MAX_POLICY_PASSAGES).nullable(),
});
export type PolicyRule = z.infer<typeof policyRuleSchema>;

export const policySummarySchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  title: z.string(),
  attachmentId: idSchema,
  attachment: attachmentSchema,
  active: z.boolean(),
  status: z.enum(['reading', 'ready', 'unreadable']),
  unreadableCause: unreadableCauseSchema.nullable(),
  /** Part of the file is illegible, or exceeds MAX_POLICY_PASSAGES or MAX_POLICY_RULES. */
  isTruncated: z.boolean(),
  ruleCount: z.int(),
  createdAt: timestampSchema,
});
export type PolicySummary = z.infer<typeof policySummarySchema>;

export const policySchema = policySummarySchema.extend({
  passages: z.array(policyPassageSchema),
  rules: z.array(policyRuleSchema),
});
export type Policy = z.infer<typeof policySchema>;

export interface PolicyContent {
  passages: PolicyPassage[];
  rules: Omit<PolicyRule, 'id'>[];
}

/** The passages that the rules check in part or not at all. */
export function getUncheckedPassages({ passages, rules }: PolicyContent): PolicyPassage[] {
  const checkedNumbers = new Set(rules.map((rule) => rule.passageNumber));
  return passages.filter((passage) => passage.isPartlyDerived || !checkedNumbers.has(passage.number));
}
