import type { RuleDefinition } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { createRuleFields, getRequirementOptions, ruleFormSchema } from '../rule-form';

describe('ruleFormSchema', () => {
  it.each<Omit<RuleDefinition, 'severity'>>([
    { category: 'exclusivity', condition: { type: 'prohibited' } },
    { category: 'payment_terms', condition: { type: 'minimum', limit: { kind: 'duration', count: 30, unit: 'day' } } },
    {
      category: 'liability_cap',
      condition: { type: 'maximum', limit: { kind: 'amount', minorUnits: 500_000, currency: 'USD' } },
    },
    { category: 'governing_law', condition: { type: 'allowed_jurisdictions', jurisdictions: ['NL', 'US-NY'] } },
  ])('returns an unedited $category rule unchanged', (definition) => {
    const rule: RuleDefinition = { ...definition, severity: 'high' };

    expect(ruleFormSchema.parse(createRuleFields(rule, 'EUR'))).toEqual(rule);
  });

  it.each([
    ['minimum_duration', 'count', 'Enter a whole number up to 9,999.'],
    ['minimum_amount', 'amount', 'Enter an amount.'],
    ['allowed_laws', 'jurisdictions', 'Add at least one country or state.'],
  ])('reports the empty value of %s on field %s', (requirement, fieldName, message) => {
    const fields = { ...createRuleFields(undefined, 'EUR'), category: 'liability_cap', requirement };

    expect(ruleFormSchema.safeParse(fields).error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

it('offers no period for insurance', () => {
  expect(getRequirementOptions('insurance').map(({ value }) => value)).toEqual([
    'required',
    'prohibited',
    'minimum_amount',
    'maximum_amount',
  ]);
});
