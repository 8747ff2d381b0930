import { expect, it } from 'vitest';

import { suggestFieldsForFile, suggestFieldsForMessage } from '../suggest-fields';

it.each([
  ['Supply_agreement_v2.pdf', 'Supply agreement v2', 'contract'],
  ['halden-supply-agreement-2027-01.pdf', 'Halden supply agreement 2027-01', 'contract'],
  ['Co-branding NDA.pdf', 'Co-branding NDA', 'contract'],
  ['INV20418.pdf', 'INV20418', 'invoice'],
  ['Invoice for the lease.docx', 'Invoice for the lease', 'invoice'],
  ['Inventory 2.1.xlsx', 'Inventory 2.1', 'other'],
  ['.pdf', 'Untitled document', 'other'],
])('suggests a title and kind for %s', (fileName, title, kind) => {
  expect(suggestFieldsForFile(fileName)).toEqual({ title, kind });
});

it('takes the title of a text message from its first line', () => {
  const message = { text: '\nRequest for a laptop\nMine is broken.', attachments: [], voiceDurationSec: null };

  expect(suggestFieldsForMessage(message)).toEqual({ title: 'Request for a laptop', kind: 'request' });
});

it('truncates a long first line after a whole word', () => {
  const message = { text: 'warehouse '.repeat(30), attachments: [], voiceDurationSec: null };

  expect(suggestFieldsForMessage(message).title).toBe(`${'warehouse '.repeat(7)}warehouse…`);
});
