import { describe, expect, it } from 'vitest';

import { openPdf } from '../formats/pdf';
import { readPdfTextLayer } from '../formats/pdf-text';
import { renderTextPdf } from '../render-text-pdf';
import { measureShapedText } from '../shaped-text';

const STYLE = { size: 12 };

describe('measureShapedText', () => {
  // Without a font for the script, both letters would be the same box.
  it.each([
    ['Arabic', 'ا', 'ص'],
    ['Hebrew', 'י', 'ש'],
    ['Thai', 'เ', 'ณ'],
    ['Devanagari', 'र', 'ख'],
    ['Bengali', 'র', 'ঞ'],
    ['Gurmukhi', 'ਰ', 'ਆ'],
    ['Gujarati', 'ર', 'આ'],
    ['Oriya', 'ଠ', 'ଆ'],
    ['Tamil', 'ர', 'ண'],
    ['Telugu', 'ర', 'మ'],
    ['Kannada', 'ರ', 'ಮ'],
    ['Malayalam', 'ട', 'ണ'],
    ['Sinhala', 'ර', 'ණ'],
  ])('has glyphs for %s', (_script, narrowLetter, wideLetter) => {
    expect(measureShapedText(narrowLetter, STYLE)).toBeLessThan(measureShapedText(wideLetter, STYLE));
  });

  it('joins Arabic letters', () => {
    expect(measureShapedText('ببب', STYLE)).toBeLessThan(2 * measureShapedText('ب', STYLE));
  });
});

it('draws no box for an Arabic name', async () => {
  const { pages } = await openPdf(await renderTextPdf({ title: 'Request', text: 'محمد علي' }), readPdfTextLayer);

  expect(pages.join('')).not.toContain('□');
});
