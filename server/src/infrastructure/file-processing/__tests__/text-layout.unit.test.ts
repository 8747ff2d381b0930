import { expect, it } from 'vitest';

import { joinTextRuns, type TextRun } from '../formats/text-layout';

function createRun(text: string, baseline: number, left = 0): TextRun {
  return { text, baseline, left, width: text.length * 5, fontSize: 10 };
}

it('joins adjacent runs into one word', () => {
  expect(joinTextRuns([createRun('Agree', 0), createRun('ment', 0, 25)])).toBe('Agreement');
});

it('puts a space between the cells of a table row', () => {
  expect(joinTextRuns([createRun('Total', 0), createRun('120.00', 0, 300)])).toBe('Total 120.00');
});

it('keeps a superscript on its line', () => {
  expect(joinTextRuns([createRun('1', 20), createRun('st', 16, 5)])).toBe('1st');
});

it.each([
  { lineSpacing: 'single', baselines: [0, 12, 32, 44] },
  { lineSpacing: 'double', baselines: [0, 23, 69, 92] },
])('finds the paragraph break in $lineSpacing-spaced text', ({ baselines }) => {
  const runs = baselines.map((baseline, index) => createRun(`line ${index}`, baseline));

  expect(joinTextRuns(runs)).toBe('line 0\nline 1\n\nline 2\nline 3');
});

it('keeps two columns apart', () => {
  const leftColumn = [createRun('a', 0), createRun('b', 12), createRun('c', 24)];

  expect(joinTextRuns([...leftColumn, createRun('d', 0, 300), createRun('e', 12, 300)])).toBe('a\nb\nc\n\nd\ne');
});
