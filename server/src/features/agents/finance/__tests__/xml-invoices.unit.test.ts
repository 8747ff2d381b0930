import { createLayoutPdf } from '@paraph/dev/fixtures/invoices';
import { describe, expect, it } from 'vitest';

import { CII_XML, UBL_XML, ZUGFERD_1_XML } from './xml-examples';
import { parseInvoice } from '../parse-invoice';

async function parsePdfWithFiles(embeddedFiles: Record<string, Uint8Array>) {
  const content = await createLayoutPdf('Invoice 99\nDue date: 15 April 2027\nTotal €5.00', embeddedFiles);
  return parseInvoice({ content, mimeType: 'application/pdf' });
}

function parsePdfWithXml(xml: string, encoding: BufferEncoding = 'utf8') {
  return parsePdfWithFiles({ 'data.xml': Buffer.from(xml, encoding) });
}

describe('parseInvoice with embedded XML', () => {
  it.each([
    ['CII', CII_XML],
    ['CII with other namespace prefixes', CII_XML.replaceAll('ram:', '').replaceAll('rsm:', 'ns3:')],
    ['ZUGFeRD 1.0', ZUGFERD_1_XML],
    ['UBL', UBL_XML],
  ])('reads %s', async (_syntax, xml) => {
    expect(await parsePdfWithXml(xml)).toEqual({
      status: 'parsed',
      source: 'xml',
      invoice: {
        isCreditNote: false,
        supplier: 'Völker & Söhne',
        invoiceNumber: 'V-310',
        issueDate: '2027-03-01',
        dueDate: '2027-03-31',
        currency: 'EUR',
        net: 100,
        tax: 19,
        total: 119,
        amountDue: 69,
        iban: 'DE89370400440532013000',
      },
    });
  });

  it.each([
    ['CII', CII_XML.replace('>380<', '>381<')],
    ['UBL', UBL_XML.replaceAll('Invoice>', 'CreditNote>')],
  ])('recognises a %s credit note', async (_syntax, xml) => {
    expect(await parsePdfWithXml(xml)).toMatchObject({ invoice: { isCreditNote: true } });
  });

  it.each([
    ['latin1', CII_XML.replace('UTF-8', 'ISO-8859-1')],
    ['utf16le', `\uFEFF${CII_XML.replace('UTF-8', 'UTF-16')}`],
  ] as const)('decodes %s', async (encoding, xml) => {
    expect(await parsePdfWithXml(xml, encoding)).toMatchObject({ invoice: { supplier: 'Völker & Söhne' } });
  });

  it('prefers the file with a standard name', async () => {
    const files = { 'earlier.xml': Buffer.from(UBL_XML.replace('V-310', 'V-1')), 'factur-x.xml': Buffer.from(CII_XML) };

    expect(await parsePdfWithFiles(files)).toMatchObject({ invoice: { invoiceNumber: 'V-310' } });
  });

  it('takes dueDate from the page when the XML has none', async () => {
    const xml = UBL_XML.replace('<cbc:DueDate>2027-03-31</cbc:DueDate>', '');

    expect(await parsePdfWithXml(xml)).toMatchObject({ invoice: { dueDate: '2027-04-15' } });
  });

  it('returns null for an amount that is no decimal number', async () => {
    expect(await parsePdfWithXml(CII_XML.replace('119.00', '1e99'))).toMatchObject({ invoice: { total: null } });
  });

  it('reads the page when the XML is no invoice', async () => {
    expect(await parsePdfWithXml('<Order><ID>7</ID>')).toMatchObject({ source: 'text', invoice: { total: 5 } });
  });
});
