/** Only this many words are spell-checked and classified, which bounds the work for a long message. */
export const MAX_ANALYZED_WORDS = 40;

export interface Token {
  /** Lower case, without punctuation, and with its spelling corrected. Patterns match this. */
  word: string;
  /** As typed, with the punctuation and white space after it. Empty for the second word of a contraction. */
  source: string;
}

interface TokenMatch {
  /** The tokens of each named group that took part in the match. */
  groups: Partial<Record<string, Token[]>>;
  before: Token[];
  after: Token[];
  /** `before`, then `after`. */
  remainder: Token[];
}

/** A slot value, and the tokens that are left for other slots. */
export interface Extraction<TValue> {
  value: TValue | null;
  remainder: Token[];
}

export function joinWords(tokens: Token[]): string {
  return tokens.map((token) => token.word).join(' ');
}

export function joinSource(tokens: Token[]): string {
  return tokens
    .map((token) => token.source)
    .join('')
    .trim();
}

/** Returns the typed text of `tokens` without the punctuation around it, or null if nothing is left. */
export function formatSlotText(tokens: Token[]): string | null {
  return joinSource(tokens).replace(/^[\s"'“‘@#:,–—-]+|[\s"'”’.,;:!?–—-]+$/g, '') || null;
}

export function countWords(text: string): number {
  return text.split(' ').filter(Boolean).length;
}

/** `pattern` comes from `compilePattern`. */
export function matchTokens(tokens: Token[], pattern: RegExp): TokenMatch | null {
  const text = joinWords(tokens);
  const match = pattern.exec(text);
  if (!match) return null;

  const getTokenIndex = (offset: number) => countWords(text.slice(0, offset));
  const groups: TokenMatch['groups'] = {};
  for (const [name, offsets] of Object.entries(match.indices?.groups ?? {})) {
    if (offsets) groups[name] = tokens.slice(getTokenIndex(offsets[0]), getTokenIndex(offsets[1]));
  }
  const before = tokens.slice(0, getTokenIndex(match.index));
  const after = tokens.slice(getTokenIndex(match.index + match[0].length));
  return { groups, before, after, remainder: [...before, ...after] };
}

export function hasMatch(tokens: Token[], pattern: RegExp): boolean {
  return pattern.test(joinWords(tokens));
}

export function removeMatch(tokens: Token[], pattern: RegExp): Token[] {
  return matchTokens(tokens, pattern)?.remainder ?? tokens;
}

export function removeAllMatches(tokens: Token[], pattern: RegExp): Token[] {
  const match = matchTokens(tokens, pattern);
  return match ? [...match.before, ...removeAllMatches(match.after, pattern)] : tokens;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
