import type { Finding } from '@paraph/api-schema';
import { expect, it } from 'vitest';

import { reviewContract } from '../review/review-contract';
import { derivePolicy } from '../rules/derive-policy';

const UNRELATED_PAGE = '1. Assignment\nNeither party may assign this Agreement without the consent of the other.';

const PAYMENT_POLICY = 'Payment terms must be at least 30 days.';
const RENEWAL_POLICY = 'Contracts must not renew automatically.';
const EXCLUSIVITY_POLICY = 'Contracts must not grant exclusivity.';
const CAP_POLICY = 'Liability must not exceed 12 months of fees.';
const LAW_POLICY = 'Contracts must be governed by EU, US or English law.';
const INSURANCE_POLICY = 'Insurance must be at least €2,000,000.';

function reviewClause(policyText: string, clause: string): Finding[] {
  const policyPassage = { policyTitle: 'Policy', text: policyText };
  const rules = derivePolicy([policyText]).rules.map((rule) => ({ ...rule, policyPassage }));
  if (rules.length === 0) throw new Error(`policyText "${policyText}" gives no rule`);
  return reviewContract([UNRELATED_PAGE, `2. Terms\n${clause}`], rules);
}

it.each([
  [PAYMENT_POLICY, 'Invoices are payable net 15.', 'The contract says 15 days.'],
  [PAYMENT_POLICY, 'Each invoice is due upon receipt.', 'The contract says 0 days.'],
  [
    RENEWAL_POLICY,
    'This Agreement shall renew for successive one-year terms unless terminated.',
    'renews automatically',
  ],
  [
    RENEWAL_POLICY,
    'If no notice is given this Agreement shall automatically renew for one year.',
    'renews automatically',
  ],
  [
    'The renewal notice must not exceed 60 days.',
    'This Agreement renews automatically for one year unless a party gives three months’ notice.',
    'The contract says 3 months.',
  ],
  [EXCLUSIVITY_POLICY, 'The Supplier appoints the Buyer as its exclusive distributor in Norway.', 'doesn’t allow'],
  [
    CAP_POLICY,
    'Liability is limited to two times the fees paid in the last twelve (12) months.',
    'says 24 months of fees',
  ],
  [
    'Liability must be capped.',
    'Neither party shall be liable for indirect or consequential damages.',
    'doesn’t provide it',
  ],
  [
    'Contracts must include audit rights.',
    'The Buyer shall have no right to audit the books of the Supplier.',
    'requires a clause',
  ],
  [LAW_POLICY, 'This Agreement is governed by Swiss law.', 'Governing law: Switzerland.'],
])('"%s" is violated by "%s"', (policyText, clause, expectedNote) => {
  expect(reviewClause(policyText, clause)).toMatchObject([{ note: expect.stringContaining(expectedNote) }]);
});

it.each([
  [PAYMENT_POLICY, 'The Buyer shall pay each invoice within one (1) month of receipt.'],
  [PAYMENT_POLICY, 'Invoices are payable within 45 days, and interest accrues on sums that are 10 days overdue.'],
  [RENEWAL_POLICY, 'This Agreement shall not automatically renew for successive terms.'],
  [RENEWAL_POLICY, 'This Agreement may be renewed for a further year by written agreement.'],
  [EXCLUSIVITY_POLICY, 'The Supplier appoints the Buyer as its non-exclusive distributor in Norway.'],
  ['We never accept unlimited liability.', 'Nothing in this Agreement limits liability for death or fraud.'],
  [LAW_POLICY, 'This Agreement is governed by the laws of the State of New York.'],
  [LAW_POLICY, 'This Agreement is governed by German law, and the courts of Switzerland decide disputes.'],
  [
    INSURANCE_POLICY,
    'The Supplier shall maintain liability insurance of EUR 5 million and cyber insurance of EUR 500,000.',
  ],
  [
    'Insurance must be at least €2m or at least $2.2m.',
    'The Supplier shall maintain liability insurance of $3,000,000.',
  ],
  ['A non-compete must not exceed 12 months.', 'The Supplier shall deliver the goods.'],
])('"%s" is met by "%s"', (policyText, clause) => {
  expect(reviewClause(policyText, clause)).toEqual([]);
});

it.each([
  [PAYMENT_POLICY, 'The Buyer shall pay each invoice within [***] days.', 'I couldn’t read a value'],
  [PAYMENT_POLICY, 'The Supplier shall deliver the goods.', 'I found no such clause'],
  [INSURANCE_POLICY, 'The Supplier shall maintain liability insurance of $9,000,000.', 'I can’t compare $9,000,000'],
  [CAP_POLICY, 'The total liability of each party is limited to €50,000.', 'I can’t compare €50,000'],
  [LAW_POLICY, 'This Agreement is governed by the laws of the United Kingdom.', 'several legal systems'],
])('"%s" cannot be verified on "%s"', (policyText, clause, expectedNote) => {
  expect(reviewClause(policyText, clause)).toMatchObject([
    { severity: 'low', note: expect.stringContaining(expectedNote) },
  ]);
});

it('reports a text in which no clause is recognised', () => {
  expect(reviewContract(['Dieser Vertrag unterliegt deutschem Recht.'], [])).toMatchObject([
    { title: 'No clauses recognised' },
  ]);
});
