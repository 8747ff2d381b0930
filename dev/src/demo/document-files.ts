import { formatMoney, type Money } from '@paraph/api-schema';

import type { DraftOptions } from '../document-actors';
import { createDocx } from '../fixtures/office';
import { type Contract, createContractPdf } from '../fixtures/pdf';

/** Maps each heading to its text. */
type Clauses = Record<string, string>;

const COMPANY_NAME = 'Kestrel Cycles B.V.';

const GENERAL_CLAUSES: Clauses = {
  Confidentiality:
    'Each party shall keep the other party’s drawings, prices and forecasts confidential, and shall use them only to perform this Agreement. This duty continues for three (3) years after the Agreement ends.',
  Insurance:
    'Each party shall maintain general liability insurance with a reputable insurer for as long as this Agreement is in force, and shall show the certificate within ten (10) days of a request.',
  'Force majeure':
    'Neither party is responsible for a delay caused by an event beyond its reasonable control, provided that it tells the other party promptly and resumes performance as soon as it can.',
  Termination:
    'Either party may terminate this Agreement by written notice if the other party commits a material breach and does not remedy it within thirty (30) days of being asked to do so.',
  Assignment:
    'Neither party may assign or transfer its rights under this Agreement without prior written consent, which the other party may refuse only for a good reason.',
  Notices:
    'A notice under this Agreement shall be in writing and sent to the registered office of the receiving party. It takes effect on the second working day after it was sent.',
  'Entire agreement':
    'This Agreement replaces all earlier offers and understandings on its subject. It can be changed only by a document that both parties have signed.',
  'Governing law':
    'This Agreement is governed by the laws of the Netherlands. The courts of Utrecht have exclusive jurisdiction over any dispute that arises from it.',
};

export function createEuroAmount(euros: number): Money {
  return { minorUnits: euros * 100, currency: 'EUR' };
}

export async function buildAgreement(title: string, counterparty: string, clauses: Clauses): Promise<DraftOptions> {
  const subtitle = `Between ${COMPANY_NAME} and ${counterparty}`;
  const parties = [COMPANY_NAME, counterparty];
  return { kind: 'contract', ...(await buildPdf({ title, subtitle, parties }, { ...clauses, ...GENERAL_CLAUSES })) };
}

export async function buildInvoice(
  number: string,
  supplier: string,
  description: string,
  euros: number,
): Promise<DraftOptions> {
  const amount = createEuroAmount(euros);
  const file = await buildPdf(
    { title: `Invoice ${number}`, subtitle: `From ${supplier} to ${COMPANY_NAME}` },
    {
      Description: description,
      'Total due': `${formatMoney(amount)}, including 21% VAT.`,
      Payment: `Please pay within 30 days, quoting ${number}.`,
    },
  );
  return { kind: 'invoice', amount, ...file };
}

export async function buildPdf(heading: Omit<Contract, 'clauses'>, clauses: Clauses): Promise<DraftOptions> {
  const content = await createContractPdf({
    ...heading,
    clauses: Object.entries(clauses).map(([clauseHeading, text]) => ({ heading: clauseHeading, text })),
  });
  return { title: heading.title, fileName: `${heading.title}.pdf`, content };
}

export function buildWordFile(title: string, ...paragraphs: string[]): DraftOptions {
  return { title, fileName: `${title}.docx`, content: createDocx([title, ...paragraphs]) };
}
