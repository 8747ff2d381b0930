/** Headers and footers are looked for in this many lines at each end of a page. */
const MARGIN_LINE_COUNT = 3;
const MIN_REPEATED_PAGE_RATIO = 0.4;
const PAGE_NUMBER_LINE = /^(?:page )?[-–[(]? ?(?:[a-z]-)?(?:\d{1,3}|[ivx]{1,4})(?: ?(?:of|\/) ?\d{1,3})? ?[-–\]]?$/i;
const PAGE_NUMBER = /\bpage \d{1,3}\b|\b\d{1,3} ?(?:of|\/) ?\d{1,3}$|(?<!^(?:article|section|clause|§)) \d{1,3}$/gi;
/** An entry with dot leaders, or a numbered heading followed by its page number. */
const CONTENTS_ENTRY =
  /^(?:.{0,150}?(?:\. ?){5}[. ]{0,200}|\d{1,2}(?:\.\d{1,2})?\.? \p{Lu}[\p{L} ,;&-]{2,40} )\d{1,3}$/u;

export interface PageText {
  /** Words are separated by one space, lines by `\n` and paragraphs by `\n\n`. */
  text: string;
  /** The offset in `text` at which each page starts. */
  pageOffsets: number[];
}

/** Joins `pages` without their headers, footers, page numbers and table of contents. */
export function joinPages(pages: string[]): PageText {
  const pageLines = pages.map((page) => page.split('\n').map((line) => line.replace(/\s+/g, ' ').trim()));
  const pageOffsets: number[] = [];
  let text = '';
  for (const lines of removeMargins(pageLines).map(removeContentsEntries)) {
    pageOffsets.push(text.length);
    const body = lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
    if (body) text += `${body}\n`;
  }
  return { text, pageOffsets };
}

function removeMargins(pageLines: string[][]): string[][] {
  // Plain text arrives as one page, whose first and last lines are not margins.
  if (pageLines.length === 1) return pageLines;
  const repeatedLines = findRepeatedMarginLines(pageLines);
  return pageLines.map((lines) => {
    const marginIndexes = getMarginIndexes(lines);
    const bodyLines = lines.filter(
      (line, index) =>
        !marginIndexes.has(index) || !(PAGE_NUMBER_LINE.test(line) || repeatedLines.has(maskPageNumber(line))),
    );
    // A page that consists of repeated lines is a repeated page.
    return bodyLines.some(Boolean) ? bodyLines : lines;
  });
}

function findRepeatedMarginLines(pageLines: string[][]): Set<string> {
  const pageCounts = new Map<string, number>();
  for (const lines of pageLines) {
    const marginIndexes = getMarginIndexes(lines);
    const marginLines = lines.filter((_line, index) => marginIndexes.has(index)).map(maskPageNumber);
    for (const line of new Set(marginLines)) pageCounts.set(line, (pageCounts.get(line) ?? 0) + 1);
  }
  const minPageCount = Math.max(2, pageLines.length * MIN_REPEATED_PAGE_RATIO);
  return new Set([...pageCounts].filter(([, pageCount]) => pageCount >= minPageCount).map(([line]) => line));
}

function getMarginIndexes(lines: string[]): Set<number> {
  const indexes = lines.flatMap((line, index) => (line ? [index] : []));
  return new Set([...indexes.slice(0, MARGIN_LINE_COUNT), ...indexes.slice(-MARGIN_LINE_COUNT)]);
}

function maskPageNumber(line: string): string {
  return line.replace(PAGE_NUMBER, '#');
}

/** A wrapped line of a clause can look like an entry, so an entry counts only beside another. */
function removeContentsEntries(lines: string[]): string[] {
  const isEntry = lines.map((line) => CONTENTS_ENTRY.test(line));
  return lines.filter((_line, index) => !(isEntry[index] && [-2, -1, 1, 2].some((offset) => isEntry[index + offset])));
}
