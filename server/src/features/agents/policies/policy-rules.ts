import {
  ApiError,
  createFieldError,
  type EmptyOutput,
  type Input,
  MAX_POLICY_RULES,
  type Policy,
  type PolicyRule,
  type RuleDefinition,
  supportsCondition,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { appendAuditEvent } from '#features/workspaces/audit-log';
import type { MemberContext } from '#infrastructure/context';

import { changePolicy } from './change-policy';
import { RULE_COLUMNS } from './policy-queries';

export function createPolicyRule(context: MemberContext, input: Input<'createPolicyRule'>): Promise<PolicyRule> {
  const { policyId, passageNumber, category, condition, severity, idempotencyKey } = input;
  return changePolicy(context, policyId, async (transaction, policy) => {
    const storedRule = await transaction.queryOptionalRow<PolicyRule>(sql`
      SELECT ${RULE_COLUMNS} FROM policy_rules WHERE policy_id = ${policyId} AND idempotency_key = ${idempotencyKey}`);
    if (storedRule) return storedRule;

    assertSupportedCondition(input);
    assertAcceptsRule(policy, passageNumber);
    await appendAuditEvent(context, transaction, { action: 'policy.rule_created', title: policy.title });
    return transaction.queryRow(sql`
      INSERT INTO policy_rules (policy_id, passage_number, category, condition, severity, idempotency_key)
      VALUES (${policyId}, ${passageNumber}, ${category}, ${condition}, ${severity}, ${idempotencyKey})
      RETURNING ${RULE_COLUMNS}`);
  });
}

export function updatePolicyRule(context: MemberContext, input: Input<'updatePolicyRule'>): Promise<PolicyRule> {
  const { policyId, ruleId, category, condition, severity } = input;
  return changePolicy(context, policyId, async (transaction, { title }) => {
    assertSupportedCondition(input);
    const rule = await transaction.queryOptionalRow<PolicyRule>(sql`
      UPDATE policy_rules SET category = ${category}, condition = ${condition}, severity = ${severity}
      WHERE policy_id = ${policyId} AND id = ${ruleId}
      RETURNING ${RULE_COLUMNS}`);
    if (!rule) throw new ApiError('not_found', 'This rule was deleted.');
    await appendAuditEvent(context, transaction, { action: 'policy.rule_updated', title });
    return rule;
  });
}

export function deletePolicyRule(
  context: MemberContext,
  { policyId, ruleId }: Input<'deletePolicyRule'>,
): Promise<EmptyOutput> {
  return changePolicy(context, policyId, async (transaction, { title }) => {
    const rowCount = await transaction.executeStatement(
      sql`DELETE FROM policy_rules WHERE policy_id = ${policyId} AND id = ${ruleId}`,
    );
    if (rowCount > 0) await appendAuditEvent(context, transaction, { action: 'policy.rule_deleted', title });
    return {};
  });
}

function assertSupportedCondition({ category, condition }: RuleDefinition): void {
  if (!supportsCondition(category, condition)) {
    throw createFieldError('condition', 'This requirement can’t be checked for this kind of clause.');
  }
}

function assertAcceptsRule({ status, rules, passages }: Policy, passageNumber: number | null): void {
  if (status !== 'ready') throw new ApiError('conflict', 'Rules can be added once the policy has been read.');
  if (rules.length >= MAX_POLICY_RULES) {
    throw new ApiError('conflict', `A policy can have up to ${MAX_POLICY_RULES} rules.`);
  }
  if (passageNumber !== null && !passages.some(({ number }) => number === passageNumber)) {
    throw createFieldError('passageNumber', 'This passage is not in the policy.');
  }
}
