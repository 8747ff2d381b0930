/** Coordinates follow the direction of the text: `left` grows along the line and `baseline` down the page. */
export interface TextRun {
  text: string;
  left: number;
  baseline: number;
  width: number;
  fontSize: number;
}

interface TextLine {
  text: string;
  right: number;
  baseline: number;
  fontSize: number;
  /** The distance from the previous line, in em. It is negative at the top of a new column. */
  spacing: number;
}

const MAX_SAME_LINE_OFFSET_EM = 0.6;
const MIN_WORD_GAP_EM = 0.15;
const DOUBLE_SPACING_EM = 2.4;
const PARAGRAPH_SPACING_RATIO = 1.25;

/** Joins runs in drawing order, which keeps columns apart. Lines end with `\n` and paragraphs with `\n\n`. */
export function joinTextRuns(runs: TextRun[]): string {
  const lines = groupIntoLines(runs);
  const paragraphSpacing = getLineSpacing(lines) * PARAGRAPH_SPACING_RATIO;
  return lines
    .map(({ text, spacing }) => (Math.abs(spacing) > paragraphSpacing ? '\n' : '') + text.replace(/\s+/g, ' ').trim())
    .join('\n');
}

function groupIntoLines(runs: TextRun[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const { text, left, baseline, width, fontSize } of runs) {
    const line = lines.at(-1);
    const spacing = line ? (baseline - line.baseline) / Math.max(fontSize, line.fontSize) : 0;
    if (line && text && Math.abs(spacing) <= MAX_SAME_LINE_OFFSET_EM) {
      const gap = (left - line.right) / fontSize;
      line.text += gap > MIN_WORD_GAP_EM || gap < -1 ? ` ${text}` : text;
      line.right = left + width;
    } else if (text.trim()) {
      lines.push({ text, right: left + width, baseline, fontSize, spacing });
    }
  }
  return lines;
}

/** The lower quartile is the spacing within a paragraph even on a page where most paragraphs have one line. */
function getLineSpacing(lines: TextLine[]): number {
  const spacings = lines
    .map(({ spacing }) => spacing)
    .filter((spacing) => spacing >= 1 && spacing <= DOUBLE_SPACING_EM)
    .sort((first, second) => first - second);
  return spacings[Math.floor(spacings.length / 4)] ?? 1;
}
