import {
  type ClauseCategory,
  CLAUSE_CATEGORIES,
  type CurrencyCode,
  currencyCodeSchema,
  durationSchema,
  type Quantity,
  type RuleCondition,
  ruleConditionSchema,
  type RuleDefinition,
  severitySchema,
  supportsQuantity,
} from '@paraph/api-schema';
import { z } from 'zod';

import { amountInputSchema, createAmountInput } from '@/lib/format/amount-input';

/** One choice of the Requirement field: a type of condition and the kind of value that it needs. */
interface RequirementOption {
  value: string;
  label: string;
  type: RuleCondition['type'];
  valueKind?: Quantity['kind'] | 'jurisdictions';
}

const REQUIREMENT_OPTIONS: RequirementOption[] = [
  { value: 'required', label: 'Must be included', type: 'required' },
  { value: 'prohibited', label: 'Is not allowed', type: 'prohibited' },
  { value: 'minimum_duration', label: 'Minimum period', type: 'minimum', valueKind: 'duration' },
  { value: 'maximum_duration', label: 'Maximum period', type: 'maximum', valueKind: 'duration' },
  { value: 'minimum_amount', label: 'Minimum amount', type: 'minimum', valueKind: 'amount' },
  { value: 'maximum_amount', label: 'Maximum amount', type: 'maximum', valueKind: 'amount' },
  { value: 'allowed_laws', label: 'Only certain laws', type: 'allowed_jurisdictions', valueKind: 'jurisdictions' },
  {
    value: 'prohibited_laws',
    label: 'Any but certain laws',
    type: 'prohibited_jurisdictions',
    valueKind: 'jurisdictions',
  },
];

const VALUE_FIELD_NAMES = { duration: 'count', amount: 'amount', jurisdictions: 'jurisdictions' };

const fieldsSchema = z.object({
  category: z.enum(CLAUSE_CATEGORIES, 'Choose a clause.'),
  requirement: z.string().min(1, 'Choose a requirement.'),
  count: z.string(),
  unit: durationSchema.shape.unit,
  amount: z.object({ text: z.string(), currency: currencyCodeSchema }),
  jurisdictions: z.array(z.string()),
  severity: severitySchema,
});
export type RuleFields = z.infer<typeof fieldsSchema>;

/** Validates only the value field that the chosen requirement shows. */
export const ruleFormSchema = fieldsSchema.transform((fields, context): RuleDefinition => {
  const { category, severity, count, unit, jurisdictions } = fields;
  const { type, valueKind } = findRequirement(fields.requirement) ?? {};
  const amount = valueKind === 'amount' ? amountInputSchema.safeParse(fields.amount) : undefined;
  const limit = { kind: valueKind, count: count.trim() ? Number(count) : undefined, unit, ...amount?.data };
  const condition = ruleConditionSchema.safeParse({ type, limit, jurisdictions });
  if (condition.success) return { category, severity, condition: condition.data };

  const message = (amount?.error ?? condition.error).issues[0]?.message;
  context.addIssue({ code: 'custom', message, path: [valueKind ? VALUE_FIELD_NAMES[valueKind] : 'requirement'] });
  return z.NEVER;
});

export function findRequirement(value: string): RequirementOption | undefined {
  return REQUIREMENT_OPTIONS.find((option) => option.value === value);
}

export function getRequirementOptions(category: ClauseCategory): RequirementOption[] {
  return REQUIREMENT_OPTIONS.filter(({ valueKind }) => {
    if (valueKind === 'jurisdictions') return category === 'governing_law';
    return !valueKind || supportsQuantity(category, valueKind);
  });
}

export function createRuleFields(rule: RuleDefinition | undefined, currency: CurrencyCode): Partial<RuleFields> {
  const condition = rule?.condition;
  const limit = condition && 'limit' in condition ? condition.limit : undefined;
  const option = REQUIREMENT_OPTIONS.find(
    ({ type, valueKind }) => type === condition?.type && (!limit || valueKind === limit.kind),
  );
  return {
    category: rule?.category,
    requirement: option?.value ?? '',
    count: limit?.kind === 'duration' ? String(limit.count) : '',
    unit: limit?.kind === 'duration' ? limit.unit : 'day',
    amount: createAmountInput(limit?.kind === 'amount' ? limit : null, currency),
    jurisdictions: condition && 'jurisdictions' in condition ? condition.jurisdictions : [],
    severity: rule?.severity ?? 'medium',
  };
}
