import { expect, it } from 'vitest';

import { openPdf } from '../formats/pdf';
import { readPdfTextLayer } from '../formats/pdf-text';
import { renderTextPdf } from '../render-text-pdf';

async function renderPageTexts(text: string) {
  const { pages } = await openPdf(await renderTextPdf({ title: 'Request', text }), readPdfTextLayer);
  return pages;
}

it('has glyphs for Latin, Cyrillic and CJK names', async () => {
  expect(await renderPageTexts('Әлия, Łukasz, 山田, 김민준')).toEqual([
    expect.stringContaining('Әлия, Łukasz, 山田, 김민준'),
  ]);
});

it('draws a box for a character that no font has', async () => {
  expect(await renderPageTexts('Agreed 👍')).toEqual([expect.stringContaining('Agreed □')]);
});

it('continues long text on further pages without losing a line', async () => {
  const lines = Array.from({ length: 100 }, (_value, index) => `Item ${index}`);

  const pages = await renderPageTexts(lines.join('\n'));

  expect(pages).toHaveLength(3);
  expect(pages.join('\n').match(/Item \d+/g)).toEqual(lines);
});

it('embeds only the glyphs that it draws', async () => {
  const pdf = await renderTextPdf({ title: 'Request', text: '山田' });

  expect(pdf.length).toBeLessThan(100_000);
});
