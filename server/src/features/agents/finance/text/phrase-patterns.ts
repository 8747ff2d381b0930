import { foldText } from '#infrastructure/full-text/tokenizer';

import type { Phrases } from '../labels/phrases';

const WORD_SEPARATOR = String.raw`[\s.,'’/()-]{0,3}`;

/** Removes letter case and accents, and keeps every offset: a match in the result has the same range in `text`. */
export function foldCharacters(text: string): string {
  return text
    .replace(/[^ -~]/g, (character) => (character === '°' ? 'o' : (foldText(character)[0] ?? ' ')))
    .toLowerCase();
}

export function splitList(list: string): string[] {
  return list.split(',').map((item) => item.trim());
}

export function listPhrases(phrases: Phrases): string[] {
  return Object.values(phrases).flatMap(splitList).map(foldCharacters);
}

/** Orders `sources` so that the longest alternative matches. */
export function joinAlternatives(sources: string[]): string {
  return `(?:${sources.toSorted((first, second) => second.length - first.length).join('|')})`;
}

/** The pattern applies to the result of `foldCharacters`. */
export function compilePhrases(...groups: Phrases[]): RegExp {
  const alternatives = joinAlternatives(groups.flatMap(listPhrases)).replaceAll(' ', WORD_SEPARATOR);
  return new RegExp(`(?<![a-z])${alternatives}(?:(?<=#)|(?![a-z]))`);
}
