import { z } from 'zod';

import { CLAUSE_CATEGORY_LABELS, type ClauseCategory, clauseCategorySchema } from './clause-categories';
import { durationSchema, formatPeriod } from './duration';
import { getJurisdictionName, jurisdictionCodeSchema } from './jurisdictions';
import { formatMoney, moneySchema } from '../../../core/money';
import { severitySchema } from '../finding';

export const MAX_RULE_JURISDICTIONS = 100;

const quantitySchema = z.discriminatedUnion('kind', [
  durationSchema.extend({ kind: z.literal('duration') }),
  moneySchema.extend({
    kind: z.literal('amount'),
    minorUnits: moneySchema.shape.minorUnits.min(0, 'Enter an amount of 0 or more.'),
  }),
]);
export type Quantity = z.infer<typeof quantitySchema>;

export const ruleConditionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['required', 'prohibited']) }),
  z.object({ type: z.enum(['minimum', 'maximum']), limit: quantitySchema }),
  z.object({
    type: z.enum(['allowed_jurisdictions', 'prohibited_jurisdictions']),
    jurisdictions: z
      .array(jurisdictionCodeSchema)
      .min(1, 'Add at least one country or state.')
      .max(MAX_RULE_JURISDICTIONS, `Choose up to ${MAX_RULE_JURISDICTIONS} countries or states.`),
  }),
]);
export type RuleCondition = z.infer<typeof ruleConditionSchema>;

export const ruleDefinitionSchema = z.object({
  category: clauseCategorySchema,
  condition: ruleConditionSchema,
  severity: severitySchema,
});
export type RuleDefinition = z.infer<typeof ruleDefinitionSchema>;

/** The quantities that a review can read from each category. The duration of a liability cap is a period of fees. */
const QUANTITY_KINDS: Partial<Record<ClauseCategory, Quantity['kind'][]>> = {
  renewal_term: ['duration'],
  renewal_notice: ['duration'],
  termination_for_convenience: ['duration'],
  liability_cap: ['duration', 'amount'],
  liquidated_damages: ['amount'],
  indemnity: ['amount'],
  insurance: ['amount'],
  warranty_duration: ['duration'],
  non_compete: ['duration'],
  exclusivity: ['duration'],
  employee_non_solicitation: ['duration'],
  payment_terms: ['duration'],
  minimum_commitment: ['amount'],
  confidentiality: ['duration'],
};

export function supportsQuantity(category: ClauseCategory, kind: Quantity['kind']): boolean {
  return QUANTITY_KINDS[category]?.includes(kind) ?? false;
}

export function supportsCondition(category: ClauseCategory, condition: RuleCondition): boolean {
  if ('limit' in condition) return supportsQuantity(category, condition.limit.kind);
  return !('jurisdictions' in condition) || category === 'governing_law';
}

export function formatQuantity(quantity: Quantity, category: ClauseCategory): string {
  if (quantity.kind === 'amount') return formatMoney(quantity).replace(/\.0+$/, '');
  return category === 'liability_cap' ? `${formatPeriod(quantity)} of fees` : formatPeriod(quantity);
}

export function formatJurisdictions(codes: string[]): string {
  return codes.map(getJurisdictionName).join(', ');
}

/** A rule that requires or prohibits renewal ignores a renewal that the parties have to agree on. */
export function getRuleSubject({ category, condition }: Omit<RuleDefinition, 'severity'>): string {
  return category === 'renewal_term' && !('limit' in condition)
    ? 'Automatic renewal'
    : CLAUSE_CATEGORY_LABELS[category];
}

/** "Not allowed", "At least 30 days" */
export function describeCondition({ category, condition }: Omit<RuleDefinition, 'severity'>): string {
  switch (condition.type) {
    case 'required':
      return 'Required';
    case 'prohibited':
      return 'Not allowed';
    case 'minimum':
      return `At least ${formatQuantity(condition.limit, category)}`;
    case 'maximum':
      return `At most ${formatQuantity(condition.limit, category)}`;
    case 'allowed_jurisdictions':
      return `Only ${formatJurisdictions(condition.jurisdictions)}`;
    case 'prohibited_jurisdictions':
      return `Not ${formatJurisdictions(condition.jurisdictions)}`;
  }
}
