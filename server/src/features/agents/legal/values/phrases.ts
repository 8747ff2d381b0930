import { buildAlternation } from '../clauses/clause-pattern';

/** The source of a pattern that matches the longest of `names` at a position. */
export function joinAlternatives(names: Iterable<string>): string {
  return [...names]
    .sort((first, second) => second.length - first.length)
    .map((name) => name.replace(/[$()*+.?[\\\]^{|}]/g, String.raw`\$&`))
    .join('|');
}

/** Matches any of `phrases` as whole words, in any case. */
export function compilePhrases(...phrases: RegExp[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${buildAlternation(...phrases).source})(?![a-z])`, 'i');
}

export function findMatches(text: string, pattern: RegExp | undefined): RegExpExecArray[] {
  return pattern ? [...text.matchAll(new RegExp(pattern, 'gi'))] : [];
}

export function removeMatches(text: string, pattern: RegExp): string {
  return text.replace(new RegExp(pattern, 'gi'), ' ');
}
