type MeasureWidth = (text: string) => number;

const graphemeSegmenter = new Intl.Segmenter();

/** Breaks at newlines and spaces, and between the characters of a word wider than `maxWidth`, such as CJK or a URL. */
export function wrapLines(text: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureWidth));
}

function wrapParagraph(paragraph: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  const segments = paragraph
    .split(/(?<=\s)/)
    .flatMap((word) => (measureWidth(word.trimEnd()) > maxWidth ? splitGraphemes(word) : word));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line && segment.trim() && lineWidth + measureWidth(segment.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureWidth(segment);
  }
  return [...lines, line.trimEnd()];
}

/** Keeps a letter together with its marks. */
function splitGraphemes(word: string): string[] {
  return Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
}
