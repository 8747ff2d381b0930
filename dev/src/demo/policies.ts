import type { DemoCompany } from './company';
import { buildPdf } from './document-files';
import { askAgent } from '../agent-actors';
import { createPolicy } from '../policy-actors';

const CONTRACTING_POLICY = {
  Purpose: 'This policy sets the terms on which Kestrel Cycles buys parts and services.',
  Payment: 'Payment terms must be at least 30 days from the date of a correct invoice.',
  Warranty: 'Parts that go into our bicycles must carry a warranty of no less than 24 months.',
  Liability: 'We never accept unlimited liability. Suppliers must hold general liability insurance.',
  Renewal:
    'Automatic renewal for more than 12 months at a time is not permitted. The notice needed to stop a renewal must not exceed 90 days.',
  'Freedom to buy': 'Exclusivity and non-compete clauses are not acceptable. Avoid take-or-pay commitments.',
  Confidentiality:
    'Every contract must include a confidentiality clause. Suppliers may not use our name or logo in their marketing.',
  'Governing law': 'Contracts must be governed by Dutch or German law.',
  'Responsible sourcing': 'Battery suppliers must disclose where their cobalt and lithium are mined.',
};

/** An active policy, and a review of the contract that waits for Omar. */
export async function seedPolicies({ members: { ingrid, claire }, setClockDaysAgo }: DemoCompany): Promise<void> {
  setClockDaysAgo(14, '10:05');
  const { content } = await buildPdf({ title: 'Contracting policy', subtitle: 'Owner: Legal' }, CONTRACTING_POLICY);
  await createPolicy(ingrid, content);

  setClockDaysAgo(3, '17:05');
  const { items } = await claire.api.listDocuments({ kind: 'contract', state: 'in_approval', query: 'Motor' });
  const { id, discussion } = await claire.api.getDocument({ documentId: items[0]?.id ?? '' });
  if (!discussion) throw new Error(`document ${id} has no discussion`);
  await askAgent(claire, { id: discussion.conversationId }, '@legal please check version 2');
}
