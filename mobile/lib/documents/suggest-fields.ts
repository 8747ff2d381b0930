import { type DocumentKind, type Message, removeUnstorableCharacters } from '@paraph/api-schema';

import { capitalizeText } from '@/lib/format/text';

const MAX_SUGGESTED_TITLE_LENGTH = 80;
const SLUG_PATTERN = /^[a-z\d]+(-[a-z\d]+)+$/;

/** The first match wins, so that "Invoice for the supply agreement" is an invoice. */
const KIND_PATTERNS: [DocumentKind, RegExp][] = [
  ['invoice', /\b(invoice|inv|credit note)(\b|\d)/i],
  ['leave', /\b((annual|sick|parental|unpaid) leave|leave request|vacation)\b/i],
  ['contract', /\b(contract|agreement|amendment|lease|nda)\b/i],
  ['letter', /\b(letter|notice)\b/i],
  ['request', /\brequest\b/i],
];

export interface SuggestedFields {
  title: string;
  kind: DocumentKind;
}

export function suggestFieldsForFile(fileName: string): SuggestedFields {
  const baseName = fileName.replace(/\.\w+$/, '').replaceAll('_', ' ');
  if (!SLUG_PATTERN.test(baseName)) return suggestFields(baseName);
  // A hyphen between digits belongs to a date or a number.
  const title = baseName.replace(/([a-z])-/g, '$1 ').replace(/-([a-z])/g, ' $1');
  return suggestFields(capitalizeText(title));
}

export function suggestFieldsForMessage({
  text,
  attachments,
  voiceDurationSec,
}: Pick<Message, 'text' | 'attachments' | 'voiceDurationSec'>): SuggestedFields {
  if (voiceDurationSec !== null) return suggestFields('Voice message');
  if (attachments[0]) return suggestFieldsForFile(attachments[0].fileName);
  return suggestFields(text.trim().split('\n')[0] ?? '');
}

function suggestFields(text: string): SuggestedFields {
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
  return { title: truncateTitle(text.trim()) || 'Untitled document', kind };
}

function truncateTitle(text: string): string {
  if (text.length <= MAX_SUGGESTED_TITLE_LENGTH) return text;
  return `${removeUnstorableCharacters(text.slice(0, MAX_SUGGESTED_TITLE_LENGTH)).replace(/\s+\S*$/, '')}…`;
}
