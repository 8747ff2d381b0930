import { describeCondition, getUncheckedPassages, MAX_POLICY_PASSAGES } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { derivePolicy } from '../rules/derive-policy';

function describeRules(text: string): string[] {
  return derivePolicy([text]).rules.map((rule) => `${rule.category}: ${describeCondition(rule)}`);
}

describe('a sentence', () => {
  it.each([
    ['Payment terms may not exceed 60 days.', ['payment_terms: At most 60 days']],
    ['We do not pay in fewer than 30 days.', ['payment_terms: At least 30 days']],
    ['Payment terms of 90 days or more are not acceptable.', ['payment_terms: At most 89 days']],
    ['Customers pay us net 30 or sooner.', ['payment_terms: At most 30 days']],
    ['Under no circumstances may we accept unlimited liability.', ['uncapped_liability: Not allowed']],
    ['Our liability must be capped at €1m.', ['liability_cap: Required', 'liability_cap: At most €1,000,000']],
    ['Liability must not exceed the fees paid in 12 months.', ['liability_cap: At most 12 months of fees']],
    ['Exclusivity and non-compete clauses are prohibited.', ['exclusivity: Not allowed', 'non_compete: Not allowed']],
    ['All supply agreements must be non-exclusive.', ['exclusivity: Not allowed']],
    ['Exclusivity is OK for up to six months.', ['exclusivity: At most 6 months']],
    ['Any non-compete must be limited to 12 months.', ['non_compete: At most 12 months']],
    ['Indemnities require the approval of Legal.', ['indemnity: Not allowed']],
    ['Agreements without a right to audit must be rejected.', ['audit_rights: Required']],
    ['No agreement may be signed unless it contains a confidentiality clause.', ['confidentiality: Required']],
    ['Suppliers must not assign the contract without our consent.', ['anti_assignment: Required']],
    [
      'Contracts shall not auto-renew for longer than a year, and the notice period shall be no more than 60 days.',
      ['renewal_term: At most 1 year', 'renewal_notice: At most 60 days'],
    ],
    ['We will not agree to the law of any state other than Ohio.', ['governing_law: Only Ohio']],
    ['Do not sign a contract that has no liability cap.', ['liability_cap: Required']],
    [
      'Contracts must include a right to terminate for convenience with no penalty.',
      ['termination_for_convenience: Required'],
    ],
    ['Staff must get approval before agreeing to exclusivity.', ['exclusivity: Not allowed']],
    ['No automatic renewal unless the notice period is 30 days or less.', ['renewal_notice: At most 30 days']],
    ['Unless agreed otherwise, payment terms must not exceed 60 days.', ['payment_terms: At most 60 days']],
    [
      'Payment terms must be between 30 and 60 days.',
      ['payment_terms: At least 30 days', 'payment_terms: At most 60 days'],
    ],
    ['Never agree to Texas law.', ['governing_law: Not Texas']],
  ])('"%s" gives its rules', (text, expected) => {
    expect(describeRules(text)).toEqual(expected);
  });

  it.each([
    'Penalties above 5% of the order are not acceptable.',
    'Invoices must be forwarded to Finance within five days.',
    'The initial term must not exceed three years.',
    'Our standard payment terms are 60 days.',
    'A change of control clause is not required.',
    'The liability cap must not apply to indemnities.',
    'Gifts from suppliers must not exceed EUR 50.',
  ])('"%s" is an unchecked passage', (text) => {
    expect(derivePolicy([text])).toMatchObject({ rules: [], passages: [{ text }] });
  });

  it.each([
    ['We never accept exclusivity.', 'high'],
    ['Contracts must not grant exclusivity.', 'medium'],
    ['Exclusivity should be avoided.', 'low'],
    ['Exclusivity should be avoided. (High risk)', 'high'],
  ])('"%s" has severity %s', (text, expected) => {
    expect(derivePolicy([text]).rules[0]?.severity).toBe(expected);
  });

  it('with a scope gives a low rule', () => {
    const policy = derivePolicy(['Contracts above €50,000 must include a liability cap.']);

    expect(policy.rules).toMatchObject([{ condition: { type: 'required' }, severity: 'low' }]);
  });

  it('with a scope stays among the unchecked passages', () => {
    const policy = derivePolicy(['Contracts above €50,000 must include a liability cap.']);

    expect(getUncheckedPassages(policy)).toHaveLength(1);
  });
});

describe('a layout', () => {
  it('with numbered paragraphs and a lettered list', () => {
    const text = `2. Commercial terms

2.1 The Company’s standard payment terms are sixty days. Terms shorter than forty-five
(45) days shall not be agreed without the approval of the Chief Financial Officer.

2.2 The following provisions are prohibited:
(a) exclusivity in favour of the counterparty; and
(b) most favoured customer pricing.

2.3 Suppliers shall maintain insurance.`;

    expect(describeRules(text)).toEqual([
      'payment_terms: At least 45 days',
      'exclusivity: Not allowed',
      'most_favored_nation: Not allowed',
      'insurance: Required',
    ]);
  });

  it('with lists under headings, whose bullets are not in the text', () => {
    const text = `Deal breakers

Uncapped liability
Auto-renewal with more than 30 days’ notice to cancel

Every contract needs

A mutual NDA
A way to cancel at any time`;

    expect(describeRules(text)).toEqual([
      'uncapped_liability: Not allowed',
      'renewal_notice: At most 30 days',
      'confidentiality: Required',
      'termination_for_convenience: Required',
    ]);
  });

  it('with a table whose cells wrap', () => {
    const text = `Clause Requirement Risk

Automatic
renewal
Not permitted High

Insurance Product liability cover of at least EUR 2.500.000 per
occurrence
Medium

Price increases At most 3% in 12 months Low

Governing law Germany or Austria Low`;

    expect(describeRules(text)).toEqual([
      'renewal_term: Not allowed',
      'insurance: At least €2,500,000',
      'governing_law: Only Germany, Austria',
    ]);
  });

  it('with preferred and fallback columns gives no rule', () => {
    expect(describeRules('Topic Preferred Fallback Walk away\n\nWarranty 36 months 24 months Under 12 months')).toEqual(
      [],
    );
  });

  it('with allowed laws in several sentences gives one rule', () => {
    expect(describeRules('Contracts must be governed by Dutch law. Irish law is also acceptable.')).toEqual([
      'governing_law: Only Netherlands, Ireland',
    ]);
  });
});

it('sets isTruncated above MAX_POLICY_PASSAGES', () => {
  expect(derivePolicy(['Buyers must act fairly. '.repeat(MAX_POLICY_PASSAGES + 1)]).isTruncated).toBe(true);
});
