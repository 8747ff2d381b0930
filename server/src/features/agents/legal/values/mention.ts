/** A value, and the range of the text that states it. */
export interface Mention<TValue> {
  value: TValue;
  start: number;
  end: number;
}

/** The text around a mention. `before` is matched against what precedes it, and `after` against what follows. */
export interface MentionContext {
  before?: RegExp;
  after?: RegExp;
}

export function createMention<TValue>(value: TValue, match: RegExpExecArray): Mention<TValue> {
  return { value, start: match.index, end: match.index + match[0].length };
}

/** True when either side matches. */
export function hasContext(text: string, { start, end }: Mention<unknown>, { before, after }: MentionContext): boolean {
  return Boolean(before?.test(text.slice(0, start)) || after?.test(text.slice(end)));
}

/** Converts `text` to the form that value and rule patterns are written for: straight apostrophes and plain hyphens. */
export function normalizePunctuation(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/(?<=\w)[-‐‑–] ?(?=\w)/g, '-');
}
