import { describe, expect, it } from 'vitest';

import { parseDisplayNames, parseEmailList } from '../email-list';

describe('parseEmailList', () => {
  it.each([
    ['commas', 'ana@a.example, ben@b.example'],
    ['semicolons', 'ana@a.example;ben@b.example;'],
    ['CRLF line endings', 'ana@a.example\r\nben@b.example\r\n'],
    ['spaces', ' ana@a.example ben@b.example.'],
    ['a mail header', '"Berg, Ana" <ana@a.example>, Ben Ito <ben@b.example>'],
    ['unquoted names with commas', 'Berg, Ana <ana@a.example>; Ito, Ben <ben@b.example>'],
    ['spreadsheet rows', 'Ana Berg\tana@a.example\nBen Ito\tben@b.example'],
    ['upper case and duplicates', 'ANA@A.example, ben@b.example, ana@a.example'],
    ['invisible and full-width characters', '\u200Bana＠a.example，mailto:ben@b.example\u00A0'],
  ])('reads %s', (_description, text) => {
    expect(parseEmailList(text)).toEqual({ emails: ['ana@a.example', 'ben@b.example'], invalidEntries: [] });
  });

  it('reports the entries that hold no valid address', () => {
    expect(parseEmailList('ana@a.example, ben@b, Carl').invalidEntries).toEqual(['ben@b', 'Carl']);
  });
});

describe('parseDisplayNames', () => {
  it.each([
    [
      '"Berg, Ana" <ANA@a.example>, Ben Ito <ben@b.example>',
      { 'ana@a.example': 'Berg, Ana', 'ben@b.example': 'Ben Ito' },
    ],
    ['ana@a.example, Ben Ito <ben@b.example>', { 'ben@b.example': 'Ben Ito' }],
    [
      'To: Ana Berg <ana@a.example>\nCc: "Ito, Ben" <ben@b.example>',
      { 'ana@a.example': 'Ana Berg', 'ben@b.example': 'Ito, Ben' },
    ],
    ['<ana@a.example>; Ben Ito <ben>', {}],
  ])('reads %s', (text, expectedNames) => {
    expect(parseDisplayNames(text)).toEqual(expectedNames);
  });
});
