import { randomBytes } from 'node:crypto';

import { PDF } from '@libpdf/core';
import { createCompoundFile } from '@paraph/dev/fixtures/containers';
import { createDocx, createZip } from '@paraph/dev/fixtures/office';
import { describe, expect, it } from 'vitest';

import { readTextLayer } from '../read-text-layer';

const DOCX = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PPTX = 'application/vnd.openxmlformats-officedocument.presentationml.presentation';
const ODT = 'application/vnd.oasis.opendocument.text';

function readArchive(mimeType: string, entries: Record<string, string>) {
  return readTextLayer({ mimeType, content: createZip(entries) });
}

describe('DOCX', () => {
  it('reads tracked changes as accepted', async () => {
    const textLayer = await readArchive(DOCX, {
      'word/document.xml': `<w:p>
        <w:r><w:t>Pay in </w:t></w:r>
        <w:del><w:r><w:delText>30</w:delText></w:r></w:del>
        <w:ins><w:r><w:t>60</w:t></w:r></w:ins>
        <w:moveFrom><w:r><w:t> moved</w:t></w:r></w:moveFrom>
      </w:p>`,
    });

    expect(textLayer).toMatchObject({ pages: ['Pay in 60\n\n'] });
  });

  it('puts footnotes after the body', async () => {
    const textLayer = await readArchive(DOCX, {
      'word/footnotes.xml': '<w:p><w:t>Footnote</w:t></w:p>',
      'word/document.xml': '<w:p><w:t>Body</w:t></w:p>',
    });

    expect(textLayer).toMatchObject({ pages: ['Body\n\nFootnote\n\n'] });
  });

  it('reports an encrypted file as password_protected', async () => {
    const textLayer = await readTextLayer({ mimeType: DOCX, content: createCompoundFile('EncryptedPackage') });

    expect(textLayer).toEqual({ status: 'unreadable', cause: 'password_protected' });
  });

  it('reports an entry that declares 256 MB as too_large', async () => {
    // Random text keeps the compressed entry large enough for the declared size to be possible.
    const content = Buffer.from(createDocx([randomBytes(300_000).toString('hex')]));
    const uncompressedSizeOffset = content.lastIndexOf('PK\x01\x02') + 24;
    content.writeUInt32LE(2 ** 28, uncompressedSizeOffset);

    expect(await readTextLayer({ mimeType: DOCX, content })).toEqual({ status: 'unreadable', cause: 'too_large' });
  });
});

describe('an XLSX number', () => {
  function readCell(value: number, formatId: number, workbookXml = '') {
    return readArchive(XLSX, {
      'xl/workbook.xml': workbookXml,
      'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="[$€-2] #,##0.00"/></numFmts>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="${formatId}"/></cellXfs></styleSheet>`,
      'xl/worksheets/sheet1.xml': `<row><c s="1"><v>${value}</v></c></row>`,
    });
  }

  it.each([
    { value: 46458, formatId: 14, expectedText: '2027-03-12' },
    { value: 0.19, formatId: 9, expectedText: '19%' },
    { value: 18420, formatId: 164, expectedText: '€ 18,420.00' },
    { value: -0.30000000000000004, formatId: 0, expectedText: '-0.3' },
    { value: 4006381333931, formatId: 0, expectedText: '4006381333931' },
  ])('with format $formatId reads as $expectedText', async ({ value, formatId, expectedText }) => {
    expect(await readCell(value, formatId)).toMatchObject({ pages: [expectedText] });
  });

  it('reads as a date in the 1904 date system', async () => {
    expect(await readCell(44996, 14, '<workbookPr date1904="1"/>')).toMatchObject({ pages: ['2027-03-12'] });
  });
});

it('keeps the column of a value that follows an empty XLSX cell', async () => {
  const textLayer = await readArchive(XLSX, {
    'xl/worksheets/sheet1.xml': '<row><c r="Y1"><v>1</v></c><c r="AA1"><v>3</v></c></row>',
  });

  expect(textLayer).toMatchObject({ pages: ['1\t\t3'] });
});

it('reads the shared strings, inline strings and formula results of an XLSX row', async () => {
  const textLayer = await readArchive(XLSX, {
    'xl/sharedStrings.xml': '<sst><si><t>Unused</t></si><si><r><t>R&amp;</t></r><r><t>D</t></r></si></sst>',
    'xl/worksheets/sheet1.xml':
      '<row><c t="s"><v>1</v></c><c t="inlineStr"><is><t>Total</t></is></c><c><f>40+2</f><v>42</v></c></row>',
  });

  expect(textLayer).toMatchObject({ pages: ['R&D\tTotal\t42'] });
});

it('orders PPTX slides by number', async () => {
  const textLayer = await readArchive(PPTX, {
    'ppt/slides/slide10.xml': '<a:t>Tenth</a:t>',
    'ppt/slides/slide2.xml': '<a:t>Second</a:t>',
  });

  expect(textLayer).toMatchObject({ pages: ['Second', 'Tenth'] });
});

it('reads an ODT without its comments', async () => {
  const textLayer = await readArchive(ODT, {
    'content.xml': '<text:p>Net<text:s/>30<office:annotation><text:p>Too short?</text:p></office:annotation></text:p>',
  });

  expect(textLayer).toMatchObject({ pages: ['Net 30\n\n'] });
});

it('reads what was typed into a PDF form', async () => {
  const pdf = PDF.create();
  const field = pdf.getOrCreateForm().createTextField('Supplier', { defaultValue: 'Fjord Trading' });
  pdf.addPage().drawField(field, { x: 72, y: 600, width: 200, height: 20 });

  const textLayer = await readTextLayer({ mimeType: 'application/pdf', content: await pdf.save() });

  expect(textLayer).toMatchObject({ pages: ['Supplier: Fjord Trading'] });
});

describe('PDF font without a Unicode map', () => {
  it('marks the page as scanned', async () => {
    const pdf = PDF.create();
    pdf.addPage().drawText('AAAA');
    const source = Buffer.from(await pdf.save()).toString('latin1');
    const content = Buffer.from(
      source
        .replace('/BaseFont', '/Encoding <</Differences [65 /uniE000]>> /BaseFont')
        .replace('/Encoding /WinAnsiEncoding', ''),
      'latin1',
    );

    expect(await readTextLayer({ content, mimeType: 'application/pdf' })).toMatchObject({
      pages: [''],
      scannedPageNumbers: [1],
    });
  });
});
