import { parse } from 'node:path';

import type { Color, PDF, PDFPage } from '@libpdf/core';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { CJK_FONTS, resolveFontPaths } from './font-paths';

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: Exclude<Color, { type: 'CMYK' }>;
}

/** Their letters join, reorder or run from right to left, and @libpdf/core does none of this. */
const SHAPED_SCRIPTS = `Arabic Hebrew Thai Devanagari Bengali Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam
  Sinhala`
  .split(/\s+/)
  .map((script) => ({ family: `Noto Sans ${script}`, characterPattern: new RegExp(`\\p{Script=${script}}`, 'u') }));
const RIGHT_TO_LEFT_START = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;
/** 432 dpi. */
const PIXELS_PER_POINT = 6;
/** Multiples of the font size that leave room for stacked marks and overhanging glyphs. */
const IMAGE_BOUNDS = { ascent: 1.4, descent: 0.8, sidePadding: 0.25 };

const registeredPaths = new Set<string>();
const measuringContext = createCanvas(1, 1).getContext('2d');

export function needsShaping(text: string): boolean {
  return SHAPED_SCRIPTS.some(({ characterPattern }) => characterPattern.test(text));
}

export function measureShapedText(text: string, style: TextStyle): number {
  applyStyle(measuringContext, text, style);
  return measuringContext.measureText(text).width / PIXELS_PER_POINT;
}

/** Lays out one line with Skia and draws it as an image, so its text cannot be selected or searched. */
export function drawShapedText(
  pdf: PDF,
  page: PDFPage,
  text: string,
  { x, y, ...style }: TextStyle & { x: number; y: number },
): void {
  const sidePadding = IMAGE_BOUNDS.sidePadding * style.size;
  const width = Math.ceil(measureShapedText(text, style) + 2 * sidePadding);
  const ascent = Math.ceil(IMAGE_BOUNDS.ascent * style.size);
  const descent = Math.ceil(IMAGE_BOUNDS.descent * style.size);

  const canvas = createCanvas(width * PIXELS_PER_POINT, (ascent + descent) * PIXELS_PER_POINT);
  const context = canvas.getContext('2d');
  applyStyle(context, text, style);
  context.fillText(text, sidePadding * PIXELS_PER_POINT, ascent * PIXELS_PER_POINT);
  const image = pdf.embedPng(canvas.toBuffer('image/png'));
  page.drawImage(image, { x: x - sidePadding, y: y - descent, width, height: ascent + descent });
}

function applyStyle(context: SKRSContext2D, text: string, { size, isBold, color }: TextStyle): void {
  const isUsed = ({ characterPattern }: { characterPattern: RegExp }): boolean => characterPattern.test(text);
  const families = ['Inter', ...SHAPED_SCRIPTS.filter(isUsed).map(({ family }) => family)];
  const paths = [
    ...families.map((family) => resolveFontPaths(family)[isBold ? 'bold' : 'regular']),
    ...CJK_FONTS.filter(isUsed).map(({ path }) => path),
  ];
  context.font = `${size * PIXELS_PER_POINT}px ${paths.map((path) => `"${registerFont(path)}"`).join(', ')}`;
  context.direction = RIGHT_TO_LEFT_START.test(text) ? 'rtl' : 'ltr';
  context.textAlign = 'left';
  context.fillStyle = formatColor(color);
}

/** Returns the family name under which the canvas knows the file. */
function registerFont(path: string): string {
  const family = parse(path).name;
  if (!registeredPaths.has(path)) GlobalFonts.registerFromPath(path, family);
  registeredPaths.add(path);
  return family;
}

function formatColor(color: TextStyle['color']): string {
  if (!color) return 'black';
  const channels = color.type === 'RGB' ? [color.red, color.green, color.blue] : [color.gray, color.gray, color.gray];
  return `rgb(${channels.map((channel) => Math.round(channel * 255)).join(', ')})`;
}
