import { readFile } from 'node:fs/promises';

import { type EmbeddedFont, measureText, type PDF, type PDFPage } from '@libpdf/core';
import subsetFont from 'subset-font';

import { CJK_FONTS, resolveFontPaths } from './font-paths';
import { drawShapedText, measureShapedText, needsShaping, type TextStyle } from './shaped-text';
import { wrapLines } from './wrap-lines';

export type { TextStyle };

/** A character that no font has, such as an emoji, becomes a box. Lengths are in points. */
export interface PdfTypesetter {
  /** Draws one line, whose baseline starts at `x` and `y`. */
  drawText(page: PDFPage, text: string, options: TextStyle & { x: number; y: number }): void;
  measureText(text: string, style: TextStyle): number;
  wrapText(text: string, style: TextStyle, maxWidth: number): string[];
}

interface FontRun {
  font: EmbeddedFont;
  text: string;
}

const PRIMARY_FONT_PATHS = resolveFontPaths('Inter');
const MISSING_GLYPH = '□';

/**
 * `userText` contains every CJK character that will be drawn: @libpdf/core embeds a CFF font whole, which is 4 MB, so
 * those fonts are subset beforehand. Save `pdf` with `subsetFonts: true` to subset the others.
 */
export async function createPdfTypesetter(pdf: PDF, userText: string): Promise<PdfTypesetter> {
  const regularFont = pdf.embedFont(await readFile(PRIMARY_FONT_PATHS.regular));
  const boldFont = pdf.embedFont(await readFile(PRIMARY_FONT_PATHS.bold));
  const fallbackFonts = await embedFallbackFonts(pdf, userText.normalize());

  const getRuns = (text: string, { isBold }: TextStyle): FontRun[] =>
    splitIntoFontRuns(text, isBold ? boldFont : regularFont, fallbackFonts);
  const measureLine = (text: string, style: TextStyle): number =>
    needsShaping(text)
      ? measureShapedText(text, style)
      : getRuns(text, style).reduce((width, run) => width + measureText(run.text, run.font, style.size), 0);

  return {
    drawText(page, text, { x, y, ...style }) {
      if (needsShaping(text)) return drawShapedText(pdf, page, text, { x, y, ...style });
      let runX = x;
      for (const run of getRuns(text, style)) {
        page.drawText(run.text, { x: runX, y, font: run.font, size: style.size, color: style.color });
        runX += measureText(run.text, run.font, style.size);
      }
    },
    measureText: measureLine,
    wrapText: (text, style, maxWidth) => wrapLines(text, maxWidth, (part) => measureLine(part, style)),
  };
}

async function embedFallbackFonts(pdf: PDF, text: string): Promise<EmbeddedFont[]> {
  const fonts: EmbeddedFont[] = [];
  for (const { path, characterPattern } of CJK_FONTS) {
    if (!characterPattern.test(text)) continue;
    fonts.push(pdf.embedFont(await subsetFont(await readFile(path), text, { targetFormat: 'sfnt' })));
  }
  return fonts;
}

function splitIntoFontRuns(text: string, primaryFont: EmbeddedFont, fallbackFonts: EmbeddedFont[]): FontRun[] {
  const fonts = [primaryFont, ...fallbackFonts];
  const printableText = text
    .normalize()
    .replace(/\s/g, ' ')
    .replace(/[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu, '');
  const runs: FontRun[] = [];
  for (const character of printableText) {
    const font = fonts.find((candidate) => candidate.canEncode(character));
    const run = font ? { font, text: character } : { font: primaryFont, text: MISSING_GLYPH };
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font) previousRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
