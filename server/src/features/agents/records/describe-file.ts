import { type DocumentKind, type RegistrationFields, removeUnstorableCharacters } from '@paraph/api-schema';

import { foldText } from '#infrastructure/full-text/tokenizer';

import { GENERIC_WORDS, KIND_PATTERNS } from './kind-patterns';
import { getFileTitle } from '../select-attachment';

const MAX_HEADING_LINES = 20;
const MAX_HEADING_WORDS = 8;
const MAX_TITLE_LENGTH = 100;
/** A name counts as much as this many typical phrases. */
const NAME_WEIGHT = 3;

interface IncomingFile {
  fileName?: string;
  /** Of the mail that it came with. */
  subject?: string | null;
  text: string;
}

export function describeFile({
  fileName = '',
  subject,
  text,
}: IncomingFile): Pick<RegistrationFields, 'kind' | 'title'> {
  // A wide gap separates two columns of a letterhead.
  const lines = text
    .split(/\n|\s{3,}/)
    .map((line) => line.trim())
    .filter(Boolean)
    .slice(0, MAX_HEADING_LINES);
  const heading = lines.find((line) => isHeading(line) && findNamedKind(line)) ?? '';
  const names = [(subject ?? '').replace(/^((re|fwd?|aw|wg): *)+/i, ''), getFileTitle(fileName), heading];
  const title = [...names, ...lines].find((name) => extractKeywords(name).length > 0) ?? 'Incoming document';
  return {
    kind: classifyKind(names, text),
    title: truncateTitle(title.replace(/\s+/g, ' ').trim()),
  };
}

/** The kind that `name` names first, so that "Notice under the lease" is a letter. */
export function findNamedKind(name: string): DocumentKind | undefined {
  const normalizedName = foldText(name).replace(/[^\p{L}]+/gu, ' ');
  const matches = KIND_PATTERNS.map(({ kind, name: pattern }) => ({ kind, index: normalizedName.search(pattern) }));
  return matches.filter(({ index }) => index !== -1).sort((first, second) => first.index - second.index)[0]?.kind;
}

export function extractKeywords(text: string): string[] {
  const tokens = foldText(text).match(/(?<![\p{L}\d])\p{L}{3,}(?![\p{L}\d])/gu) ?? [];
  return [...new Set(tokens)].filter((token) => !GENERIC_WORDS.has(token));
}

function classifyKind(names: string[], text: string): DocumentKind {
  const namedKinds = names.map(findNamedKind);
  const foldedText = foldText(text);
  const scores = KIND_PATTERNS.map(({ kind, phrases }) => ({
    kind,
    score:
      namedKinds.filter((namedKind) => namedKind === kind).length * NAME_WEIGHT +
      phrases.filter((phrase) => phrase.test(foldedText)).length,
  }));
  return (
    scores.filter(({ score }) => score > 0).sort((first, second) => second.score - first.score)[0]?.kind ?? 'other'
  );
}

function truncateTitle(title: string): string {
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return removeUnstorableCharacters(title.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$/, ''));
}

function isHeading(line: string): boolean {
  return line.split(' ').length <= MAX_HEADING_WORDS && !/[.,?]$/.test(line);
}
