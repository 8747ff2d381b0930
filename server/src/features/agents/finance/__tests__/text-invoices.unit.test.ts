import { createLayoutPdf } from '@paraph/dev/fixtures/invoices';
import { createDocx } from '@paraph/dev/fixtures/office';
import { describe, expect, it } from 'vitest';

import { ENGLISH_LAYOUTS } from './english-layouts';
import { EUROPEAN_LAYOUTS } from './european-layouts';
import { parseInvoice } from '../parse-invoice';

async function parseLayout(layout: string, buyerName?: string) {
  return parseInvoice({ content: await createLayoutPdf(layout), mimeType: 'application/pdf', buyerName });
}

describe('parseInvoice without XML', () => {
  it.each([...ENGLISH_LAYOUTS, ...EUROPEAN_LAYOUTS])('reads $name', async ({ layout, expected }) => {
    expect(await parseLayout(layout)).toMatchObject({ source: 'text', invoice: expected });
  });

  it('reads a Word file', async () => {
    const content = createDocx(['Invoice 2027-14', 'Total: €80.00']);
    const mimeType = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

    expect(await parseInvoice({ content, mimeType })).toMatchObject({
      invoice: { invoiceNumber: '2027-14', total: 80 },
    });
  });

  it('never takes buyerName for the supplier', async () => {
    const layout = 'Kestrel Cycles B.V.\nHavenkade 9\n3511 AB Utrecht\n\nInvoice 14\nTotal €80.00';

    expect(await parseLayout(layout, 'Kestrel Cycles')).toMatchObject({ invoice: { supplier: null } });
  });

  it('takes the order of day and month from another date in the file', async () => {
    const layout = 'Invoice date: 03/04/2027\nDue date: 17/04/2027\nTotal $80.00';

    expect(await parseLayout(layout)).toMatchObject({ invoice: { issueDate: '2027-04-03' } });
  });

  it('returns null for a date that does not exist', async () => {
    const layout = 'Invoice 14\nInvoice date: 30 February 2027\nTotal $80.00';

    expect(await parseLayout(layout)).toMatchObject({ invoice: { issueDate: null } });
  });

  it('does not take the street under the title for the number', async () => {
    const layout = 'Invoice\n12 High Street\nDate: 1 May 2027\nTotal £80.00';

    expect(await parseLayout(layout)).toMatchObject({ invoice: { invoiceNumber: null } });
  });

  it('ignores a masked IBAN', async () => {
    const layout = 'Invoice 14\nTotal €80.00\nIBAN DE89 3704 XXXX XXXX XX30 00';

    expect(await parseLayout(layout)).toMatchObject({ invoice: { iban: null } });
  });

  it.each([
    ['a quotation', '*Quotation*\n\nNumber: 14\nDate: 1 May 2027\nTotal €80.00\nWe invoice on delivery.'],
    ['a letter', '1 May 2027\n\nDear Sofia,\nour office has moved.'],
  ])('reports %s as not_invoice', async (_name, layout) => {
    expect(await parseLayout(layout)).toEqual({ status: 'not_invoice' });
  });
});
