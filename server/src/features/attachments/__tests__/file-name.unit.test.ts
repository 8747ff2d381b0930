import { expect, it } from 'vitest';

import { normalizeFileName } from '../file-name';

it.each([
  { rule: 'keeps Unicode and letter case', fileName: 'Әлия 山田 50% 📎.PDF', expectedName: 'Әлия 山田 50% 📎.PDF' },
  { rule: 'composes the decomposed accents of iOS', fileName: 'Mu\u0308ller.pdf', expectedName: 'Müller.pdf' },
  { rule: 'replaces path separators', fileName: '../2027\\01/invoice.pdf', expectedName: '_2027_01_invoice.pdf' },
  { rule: 'removes control characters', fileName: 'in\0voice\r\n.pdf', expectedName: 'invoice.pdf' },
  { rule: 'removes a right-to-left override', fileName: 'invoice\u202egpj.pdf', expectedName: 'invoicegpj.pdf' },
  { rule: 'appends the extension of the content', fileName: 'invoice.html', expectedName: 'invoice.html.pdf' },
  { rule: 'replaces a name that has only dots', fileName: '..', expectedName: 'File.pdf' },
  {
    rule: 'truncates at a character boundary',
    fileName: `a${'📎'.repeat(99)}.pdf`,
    expectedName: `a${'📎'.repeat(59)}.pdf`,
  },
])('$rule', ({ fileName, expectedName }) => {
  expect(normalizeFileName(fileName, 'application/pdf')).toBe(expectedName);
});
