import { findTopics } from './find-topics';
import { SEVERITY_LABEL } from './severity';
import { startsWithSectionNumber } from '../clauses/headings';
import { joinPages } from '../clauses/page-text';
import { NUMBER_IN_WORDS } from '../values/numbers';

/** Word writes its bullets in the Symbol font, whose characters are in the private use area. */
const LIST_MARKER = /^(?:[•●○◦▪■□‣·✓✔✗✘\uF000-\uF0FF] ?|[-–—*o] |\(?(?:[a-z]|[ivx]{1,4}|\d{1,2})\) |[a-z]\. )/;
const UNFINISHED_LINE =
  /(?:[,-]|\b(?:an?|the|of|to|for|in|on|at|by|with|from|and|or|than|least|most|minimum|maximum|exceed|within|under|net|new|united))$/i;
const TRAILING_NUMBER = new RegExp(`${NUMBER_IN_WORDS}$`, 'i');
/** A line below this share of the longest line was ended by the author, not by wrapping. */
const MAX_SHORT_LINE_RATIO = 0.7;

/** A paragraph, heading, list item, table row or wrapped table cell. */
export interface Block {
  /** On one line, without its list marker. */
  text: string;
  pageNumber: number;
  hasListMarker: boolean;
  followsBlankLine: boolean;
  /** A short list item has the form of a heading, but not its position. */
  mayBeHeading: boolean;
}

export function splitBlocks(pages: string[]): Block[] {
  const { text, pageOffsets } = joinPages(pages);
  const lineMatches = [...text.matchAll(/.+/g)];
  const maxLineLength = lineMatches.reduce((length, [line]) => Math.max(length, line.length), 0);
  const blocks: Block[] = [];
  let previousLine = '';
  for (const { 0: line, index } of lineMatches) {
    // A line can wrap between "ninety" and "(90)".
    const hasListMarker = LIST_MARKER.test(line) && !TRAILING_NUMBER.test(previousLine);
    const followsBlankLine = text[index - 2] === '\n';
    const lineBlock: Block = {
      text: hasListMarker ? line.replace(LIST_MARKER, '') : line,
      pageNumber: pageOffsets.findLastIndex((pageOffset) => pageOffset <= index) + 1,
      hasListMarker,
      followsBlankLine,
      mayBeHeading: !hasListMarker && (followsBlankLine || previousLine.endsWith('.') || pageOffsets.includes(index)),
    };
    const currentBlock = blocks.at(-1);
    if (!currentBlock || startsBlock(lineBlock, previousLine, maxLineLength)) blocks.push(lineBlock);
    else currentBlock.text += /\w-$/.test(previousLine) ? line : ` ${line}`;
    previousLine = line;
  }
  return blocks;
}

function startsBlock(
  { text, hasListMarker, followsBlankLine }: Block,
  previousLine: string,
  maxLineLength: number,
): boolean {
  if (hasListMarker) return true;
  if (/^\p{Ll}/u.test(text) || UNFINISHED_LINE.test(previousLine) || text.search(SEVERITY_LABEL) === 0) return false;
  if (followsBlankLine || startsWithSectionNumber(text)) return true;
  if (!/^\p{Lu}/u.test(text)) return /[.:]$/.test(previousLine);
  const isTableRow = findTopics(text)[0]?.start === 0 || SEVERITY_LABEL.test(previousLine);
  return isTableRow || previousLine.length < maxLineLength * MAX_SHORT_LINE_RATIO;
}
