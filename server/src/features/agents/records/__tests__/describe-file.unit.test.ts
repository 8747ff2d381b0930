import { describe, expect, it } from 'vitest';

import { describeFile } from '../describe-file';

describe('describeFile', () => {
  it.each([
    ['invoice', 'Brandt Logistik\nSubtotal 100.00\nVAT 19.00\nTotal due 119.00'],
    ['invoice', 'Schlussrechnung Nr. 17'],
    ['contract', 'It is entered into by and between Halden and Fjord, and the parties agree as follows.'],
    ['letter', 'Notice under the lease\nDear Ms Nair,\nthe roof will be repaired.'],
    ['request', 'Hello,\ncould we borrow four bikes?'],
    ['leave', 'Medical certificate\nThe patient is unfit for work.'],
    ['other', 'Floor plan, second storey'],
  ])('classifies a text as %s', (kind, text) => {
    expect(describeFile({ fileName: 'scan_0042.pdf', text }).kind).toBe(kind);
  });

  it.each([
    ['December freight', { subject: 'Fwd: RE: December freight', fileName: 'Invoice.pdf', text: '' }],
    ['Halden supply agreement', { fileName: 'Halden_supply_agreement.pdf', text: 'AGREEMENT' }],
    ['Invoice 2027-0142', { fileName: 'IMG_2041.jpg', text: 'Brandt Logistik\nInvoice 2027-0142' }],
    ['Incoming document', { fileName: 'scan 7.pdf', text: '' }],
  ])('chooses the title "%s"', (title, file) => {
    expect(describeFile(file).title).toBe(title);
  });
});
