import type { HighlightedText, TextRange } from '@paraph/api-schema';

import type { SearchQuery } from './search-query';
import { convertToLexeme, foldText, splitCharacters, type Token, tokenizeText } from './tokenizer';

const EXCERPT_LENGTH = 160;
/** Short enough that the first match is on the first line of a phone's row. */
const MAX_LEADING_CONTEXT_LENGTH = 32;

/** Marks the matches in a short text, such as a name or a title. */
export function highlightText(text: string, { terms }: SearchQuery): HighlightedText {
  const highlights: TextRange[] = [];
  for (const token of tokenizeText(text)) {
    for (const term of terms.filter((candidate) => token.lexeme.startsWith(candidate))) {
      const end = token.start + getMatchLength(token, term);
      const previousRange = highlights.at(-1);
      if (previousRange && token.start <= previousRange.end) previousRange.end = Math.max(previousRange.end, end);
      else highlights.push({ start: token.start, end });
    }
  }
  return { text, highlights };
}

/** Returns one line of about EXCERPT_LENGTH characters that begins shortly before the first match. */
export function createExcerpt(text: string, query: SearchQuery): HighlightedText {
  const line = text.replace(/\s+/g, ' ').trim();
  const tokens = tokenizeText(line);
  const findTokenStart = (minOffset: number) => tokens.find(({ start }) => start >= minOffset)?.start ?? line.length;

  const matchStart = tokens.find(({ lexeme }) => query.terms.some((term) => lexeme.startsWith(term)))?.start ?? 0;
  const start = matchStart > MAX_LEADING_CONTEXT_LENGTH ? findTokenStart(matchStart - MAX_LEADING_CONTEXT_LENGTH) : 0;
  const end = findTokenStart(start + EXCERPT_LENGTH);

  const excerpt = [start > 0 ? '…' : '', line.slice(start, end).trimEnd(), end < line.length ? '…' : ''].join('');
  return highlightText(excerpt, query);
}

/** `createExcerpt` for a long text, or null without a match. It tokenizes only the lines that contain a term. */
export function findExcerpt(text: string, query: SearchQuery): HighlightedText | null {
  const lines = text.split(/\n+/);
  const lineIndex = lines.findIndex((line) => {
    const foldedLine = foldText(line);
    return query.terms.some((term) => foldedLine.includes(term)) && highlightText(line, query).highlights.length > 0;
  });
  // A PDF breaks lines inside a sentence, so the excerpt continues on the next one.
  return lineIndex === -1 ? null : createExcerpt(lines.slice(lineIndex, lineIndex + 2).join(' '), query);
}

/** A lexeme can be longer or shorter than its source: "ß" becomes "ss", and a combining accent disappears. */
function getMatchLength({ sourceText }: Token, term: string): number {
  let prefix = '';
  for (const character of splitCharacters(sourceText)) {
    prefix += character;
    if (convertToLexeme(prefix).length >= term.length) break;
  }
  return prefix.length;
}
