import { DAY_MS } from '@paraph/server/infrastructure/clock';

import { createContractPdf } from '../../fixtures/pdf';

export const INVOICE_NUMBER = 'MF-20931';

export function formatDateAfter(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-GB', { dateStyle: 'long' });
}

export function createFreightInvoice(): Promise<Uint8Array> {
  return createContractPdf({
    title: 'Invoice',
    subtitle: 'Meridian Freight B.V. · Waalhaven 41, Rotterdam · VAT NL004495445B01',
    clauses: [
      {
        heading: 'Details',
        text: `Invoice number: ${INVOICE_NUMBER}\nInvoice date: ${formatDateAfter(0)}\nDue date: ${formatDateAfter(30)}\nBill to: Kestrel Cycles B.V., Utrecht`,
      },
      {
        heading: 'Services',
        text: 'Road freight, Gothenburg to Utrecht, 6 loads: EUR 11,400.00\nDangerous goods handling: EUR 840.00\nFuel surcharge: EUR 760.00',
      },
      { heading: 'Amount', text: 'Subtotal: EUR 13,000.00\nVAT 21%: EUR 2,730.00\nTotal due: EUR 15,730.00' },
    ],
  });
}

export function createInspectionLetter(): Promise<Uint8Array> {
  return createContractPdf({
    title: 'Notice of fire safety inspection',
    subtitle: `Regional Safety Authority · Reference RSA-4471 · ${formatDateAfter(-1)}`,
    clauses: [
      {
        heading: 'Inspection',
        text: `Dear Sir or Madam,\nWe will inspect the lithium battery store of Kestrel Cycles B.V. on ${formatDateAfter(21)} at 10:00.`,
      },
      {
        heading: 'What we need from you',
        text: 'Please confirm the date within ten days, and have the storage plan and the sprinkler test report ready.\n\nYours faithfully,\nMarijke Visser, Inspector',
      },
    ],
  });
}
