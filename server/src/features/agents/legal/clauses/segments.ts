import { isNumbering, parseSegment, startsWithSectionNumber } from './headings';

export const MAX_QUOTE_LENGTH = 2000;
/** A longer sentence is a list, and is divided between its items. */
const MAX_LIST_LENGTH = 1200;
/** A boundary depends on this many characters on each side of it. */
const CONTEXT_LENGTH = 120;

const SENTENCE_END = /[.!?]["”’)\]]?$/;
const SENTENCE_START = /^(?:["“[]?[\p{Lu}*]|\(?\w{1,4}\)\s|[a-z]\.\s|[•●▪])/u;
const ABBREVIATION =
  /^\(?(?:inc|ltd|co|corp|no|nos|sec|art|para|mr|mrs|ms|dr|st|approx|incl|excl|max|min|(?:[a-z]\.){1,3}[a-z])\.$/i;
/** After one of these words a number is a cross-reference or an amount. */
const REFERENCE_WORD =
  /^\(?(?:(?:sub)?(?:section|clause|article|paragraph|schedule|exhibit|annex|version)s?|§|no\.|art\.|eur|usd|gbp|chf)$/i;
const CONNECTING_WORD = /^(?:in|of|to|under|this|and|or|with|by|see|through)$|,$/i;
const UNFINISHED_SENTENCE_END = /(?:[\p{Ll},;:-]|^\d{1,3})$/u;

export interface Segment {
  /** A sentence or a heading, with its white space collapsed. */
  text: string;
  offset: number;
}

/** The white space between two words. */
interface Gap {
  lineBreakCount: number;
  previousWord: string;
  /** The current segment up to the gap. */
  textBefore: string;
  textAfter: string;
  isSegmentAtLineStart: boolean;
}

/** Splits `text`, as `joinPages` returns it, into sentences and headings of at most `MAX_QUOTE_LENGTH` characters. */
export function splitSegments(text: string): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  for (const match of text.matchAll(/(\S+)(\s*)/g)) {
    const [wordWithSpace, previousWord = '', space = ''] = match;
    const nextOffset = match.index + wordWithSpace.length;
    const gap: Gap = {
      lineBreakCount: space.startsWith('\n') ? space.length : 0,
      previousWord,
      textBefore: text.slice(offset, match.index + previousWord.length),
      textAfter: text.slice(nextOffset, nextOffset + CONTEXT_LENGTH),
      isSegmentAtLineStart: offset === 0 || text[offset - 1] === '\n',
    };
    if (nextOffset === text.length || isBoundary(gap)) {
      segments.push({ text: joinLines(gap.textBefore).slice(0, MAX_QUOTE_LENGTH), offset });
      offset = nextOffset;
    }
  }
  return segments;
}

function isBoundary(gap: Gap): boolean {
  if (exceedsLength(gap) || startsSection(gap)) return true;
  return (endsSentence(gap) || endsHeadingLine(gap) || endsParagraph(gap)) && !isNumbering(gap.textBefore);
}

function exceedsLength({ textBefore, previousWord }: Gap): boolean {
  return textBefore.length >= (previousWord.endsWith(';') ? MAX_LIST_LENGTH : MAX_QUOTE_LENGTH - CONTEXT_LENGTH);
}

function startsSection({ textAfter, previousWord, lineBreakCount }: Gap): boolean {
  if (!startsWithSectionNumber(textAfter) || REFERENCE_WORD.test(previousWord)) return false;
  if (lineBreakCount > 1 || SENTENCE_END.test(previousWord)) return true;
  if (CONNECTING_WORD.test(previousWord)) return false;
  const hasDecimalNumber = /^\d{1,2}\.\d/.test(textAfter);
  const followsLowerCaseWord = /^\p{Ll}+$/u.test(previousWord);
  return lineBreakCount === 1 ? hasDecimalNumber || !followsLowerCaseWord : hasDecimalNumber && !followsLowerCaseWord;
}

function endsSentence({ previousWord, textAfter, lineBreakCount }: Gap): boolean {
  if (!SENTENCE_END.test(previousWord)) return false;
  if (lineBreakCount > 1 || (lineBreakCount === 1 && startsWithHeadingLine(textAfter))) return true;
  return SENTENCE_START.test(textAfter) && !ABBREVIATION.test(previousWord);
}

function endsHeadingLine({ lineBreakCount, isSegmentAtLineStart, textBefore, textAfter }: Gap): boolean {
  if (lineBreakCount === 0 || !isSegmentAtLineStart || /^\p{Ll}{2}/u.test(textAfter)) return false;
  return textBefore.length <= CONTEXT_LENGTH && parseSegment(joinLines(textBefore)).body === '';
}

/** A blank line also occurs inside a sentence: between list items, and at a page break in plain text. */
function endsParagraph({ lineBreakCount, previousWord, textAfter }: Gap): boolean {
  if (lineBreakCount < 2 || CONNECTING_WORD.test(previousWord)) return false;
  if (startsWithHeadingLine(textAfter)) return true;
  return SENTENCE_START.test(textAfter) && !UNFINISHED_SENTENCE_END.test(previousWord);
}

function startsWithHeadingLine(text: string): boolean {
  const [line = ''] = text.split('\n', 1);
  const { heading, body } = parseSegment(line);
  return heading !== null && body === '';
}

function joinLines(text: string): string {
  return text.replace(/\n+/g, ' ');
}
