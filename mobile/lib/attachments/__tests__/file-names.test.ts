import { expect, it } from 'vitest';

import { sanitizePathSegment } from '../file-names';

it.each([
  ['Supply agreement (v2).pdf', 'Supply agreement (v2).pdf'],
  ['Договор 契約.pdf', 'Договор 契約.pdf'],
  ['[Draft] 50% off.pdf', '_Draft_ 50_ off.pdf'],
  ['../Q1/Q2.xlsx', '__Q1_Q2.xlsx'],
  ['..', '_'],
])('sanitizes %s to %s', (fileName, expectedName) => {
  expect(sanitizePathSegment(fileName)).toBe(expectedName);
});

it('shortens a long name and keeps its extension', () => {
  expect(sanitizePathSegment(`${'契'.repeat(200)}.docx`)).toBe(`${'契'.repeat(60)}.docx`);
});
