import { COUNTRY_CODES, getCountryName } from '@paraph/api-schema';

import { convertToLexeme } from '#infrastructure/full-text/tokenizer';

import { hasOnlyLabels } from './find-labels';
import { compilePhrases, foldCharacters, joinAlternatives, splitList } from './phrase-patterns';
import { LEGAL_FORMS, NON_NAME_WORDS, ROLE_MAILBOXES } from '../labels/supplier';
import { CREDIT_NOTE_TITLES, INVOICE_TITLES } from '../labels/title';
import { LINE_ITEM_HEADINGS } from '../labels/total';

export interface CompanyName {
  name: string;
  /** The same for every spelling of the name, with or without its legal form. */
  key: string;
  hasLegalForm: boolean;
}

const MAX_NAME_LENGTH = 70;
const MAX_NAME_WORDS = 6;

const LEGAL_FORM = joinAlternatives(splitList(LEGAL_FORMS).flatMap((form) => [form, form.toUpperCase()])).replaceAll(
  '.',
  String.raw`\.?`,
);
const LEGAL_NAME_PATTERN = new RegExp(String.raw`^(?<baseName>.+?)(?:,? ${LEGAL_FORM}(?![\p{L}\d-]))+`, 'u');
/** In a sentence, a name is the capitalised words before the legal form. */
const CAPITALIZED_WORDS_PATTERN = /(?<=^| )\p{Lu}\S*(?: (?:[\p{Lu}&+]\S*|and|und|et|de|van|y|e))*$/u;
const SEGMENT_SEPARATOR_PATTERN = new RegExp(
  String.raw` ?[|·•●:©()] ?| [-–—/*] |, (?!${LEGAL_FORM}(?![\p{L}\d]| \d))`,
  'u',
);
const TITLE = compilePhrases(INVOICE_TITLES, CREDIT_NOTE_TITLES).source;
const TRAILING_TITLE_PATTERN = new RegExp(` ${TITLE}$`, 'i');
const NON_NAME_PATTERN = new RegExp(`${TITLE}|^${compilePhrases(NON_NAME_WORDS, LINE_ITEM_HEADINGS).source}`);
const DOMAIN_PATTERN = new RegExp(
  String.raw`(?:^|[ (]|https?://|${compilePhrases(ROLE_MAILBOXES).source}@)(?:[a-z\d-]+\.){0,3}?([a-z\d-]{3,40})\.(?:com?\.)?(?:com|net|org|app|dev|cloud|example|[a-z]{2})(?![\w@-]|\.\w)`,
  'g',
);
const COUNTRY_KEYS = new Set(COUNTRY_CODES.map((code) => convertToLexeme(getCountryName(code))));

/** Splits a line such as "Acme Ltd · 1 High Street · Leeds". */
export function splitSegments(text: string): string[] {
  return text.split(SEGMENT_SEPARATOR_PATTERN).filter(Boolean);
}

/** Reads a name that has a legal form, or a short `segment` that could be a name. */
export function parseCompanyName(segment: string): CompanyName | undefined {
  const text = segment.replace(/^(copyright )?(\d{4}[-– ]+)*/i, '');
  const company = parseLegalName(text) ?? parsePlainName(text.replace(TRAILING_TITLE_PATTERN, ''));
  return company && company.name.length <= MAX_NAME_LENGTH && /\p{L}/u.test(company.key) ? company : undefined;
}

/** Returns "acme" for `www.acme.co.uk` and `billing@acme.com`. */
export function findDomainNames(text: string): string[] {
  return [...text.matchAll(DOMAIN_PATTERN)].flatMap((match) => match[1] ?? []);
}

function parseLegalName(text: string): CompanyName | undefined {
  const match = LEGAL_NAME_PATTERN.exec(text);
  const baseName = match?.groups?.baseName;
  if (!baseName) return undefined;
  const isSentence =
    baseName.split(' ').length > MAX_NAME_WORDS ||
    / (by|of|to|from|for|von|der|an|par|\p{Ll}+ \p{Ll}+) \p{Lu}/u.test(baseName);
  const startIndex = isSentence ? baseName.search(CAPITALIZED_WORDS_PATTERN) : 0;
  if (startIndex < 0 || /^\d+ /.test(baseName)) return undefined;
  return { name: match[0].slice(startIndex), key: convertToLexeme(baseName.slice(startIndex)), hasLegalForm: true };
}

function parsePlainName(name: string): CompanyName | undefined {
  const key = convertToLexeme(name);
  const foldedName = foldCharacters(name);
  const hasNameShape =
    /^\d?\p{L}[\p{L}\d &+'’.!-]+$/u.test(name) &&
    !/ \d|\d{3}|^www\./.test(name) &&
    name.split(' ').length <= MAX_NAME_WORDS;
  if (!hasNameShape || hasOnlyLabels(foldedName) || NON_NAME_PATTERN.test(foldedName) || COUNTRY_KEYS.has(key))
    return undefined;
  return { name, key, hasLegalForm: false };
}
