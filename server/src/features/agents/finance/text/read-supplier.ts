import { convertToLexeme } from '#infrastructure/full-text/tokenizer';

import { type Cell, listNeighbors } from './cells';
import { type CompanyName, findDomainNames, parseCompanyName, splitSegments } from './company-names';
import { findLabels, type Label } from './find-labels';
import { findAmounts } from './parse-amounts';
import { compilePhrases, foldCharacters } from './phrase-patterns';
import { COMPANY_DETAIL_WORDS, INTERMEDIARY_NAMES } from '../labels/supplier';

/** Few invoices label their supplier, so each name is scored. A cue counts once, however often the name occurs. */
const CUE_WEIGHTS = {
  hasSupplierLabel: 6,
  matchesDomain: 4,
  hasLegalForm: 3,
  startsAddress: 2,
  startsOneLineAddress: 3,
  hasCompanyDetails: 2,
  isFirstName: 2,
  hasLargeType: 1,
  isRepeated: 1,
  isLineItem: -2,
  isIntermediary: -5,
  isBuyer: -12,
};
type Cues = Partial<Record<keyof typeof CUE_WEIGHTS, boolean>>;

const MIN_SCORE = 3;
const LARGE_TYPE_RATIO = 1.25;
const MAX_ADDRESS_LINES = 4;
const MAX_LETTERHEAD_CELLS = 6;
const MIN_DOMAIN_PREFIX_LENGTH = 4;
/** Continental, Dutch, American, and British or Canadian postal codes. */
const POSTAL_CODE_PATTERN =
  /\b\d{4,5} \p{Lu}\p{L}|\b\d{4}[A-Z]{2}\b|\p{L},? \d{5,6}\b|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b/u;
const COMPANY_DETAIL_PATTERN = compilePhrases(COMPANY_DETAIL_WORDS);
const INTERMEDIARY_PATTERN = compilePhrases(INTERMEDIARY_NAMES);

interface Occurrence extends CompanyName {
  cues: Cues;
}

export function readSupplier(cells: Cell[], buyerName = ''): string | null {
  const domainKeys = [...new Set(cells.flatMap(({ text }) => findDomainNames(text)).map(convertToLexeme))];
  const buyers = [
    parseCompanyName(buyerName),
    ...findLabels(cells, 'buyer')
      .filter(({ prefix }) => !prefix)
      .map(findLabelledName),
  ];
  const suppliers = findLabels(cells, 'supplier').flatMap((label) =>
    label.isQualified ? [] : (findLabelledName(label) ?? []),
  );

  const occurrencesByKey = new Map<string, Occurrence[]>();
  for (const occurrence of [
    ...suppliers.map((name) => ({ ...name, cues: { hasSupplierLabel: true } })),
    ...findOccurrences(cells),
  ]) {
    occurrencesByKey.set(occurrence.key, [...(occurrencesByKey.get(occurrence.key) ?? []), occurrence]);
  }

  const candidates = [...occurrencesByKey].map(([key, occurrences]) => {
    const { name = '', hasLegalForm } =
      occurrences.find((occurrence) => occurrence.hasLegalForm) ?? occurrences[0] ?? {};
    const nameCues: Cues = {
      hasLegalForm,
      matchesDomain: domainKeys.some((domainKey) => matchesDomain(key, domainKey)),
      isRepeated: occurrences.length > 1,
      isIntermediary: INTERMEDIARY_PATTERN.test(foldCharacters(name)),
      isBuyer: buyers.some((buyer) => buyer?.key === key),
    };
    return { name, score: calculateScore([nameCues, ...occurrences.map(({ cues }) => cues)]) };
  });
  const [bestCandidate] = candidates.sort((first, second) => second.score - first.score);
  return bestCandidate && bestCandidate.score >= MIN_SCORE ? bestCandidate.name : null;
}

/** A party's block may name a person before the company. */
function findLabelledName({ cell, suffix }: Label): CompanyName | undefined {
  const parseLine = (text = ''): CompanyName | undefined => parseCompanyName(splitSegments(text)[0] ?? '');
  if (suffix) return /^\p{Ll}+( \p{Ll}|$)/u.test(suffix) ? undefined : parseLine(suffix.split(' to ')[0]);
  const parseBlock = (firstCell?: Cell): CompanyName | undefined => {
    const names = [parseLine(firstCell?.text), parseLine(firstCell?.below?.text)];
    return names.find((name) => name?.hasLegalForm) ?? names[0];
  };
  // Beside a heading without a colon stands the other party.
  return parseBlock(cell.below) ?? (cell.text.endsWith(':') || !cell.below ? parseBlock(cell.next) : undefined);
}

/** A name without a legal form gets cues from its position only at the start of a cell, and not before a colon. */
function findOccurrences(cells: Cell[]): Occurrence[] {
  const fontSizes = cells.map(({ fontSize }) => fontSize).sort((first, second) => first - second);
  const medianFontSize = fontSizes[Math.floor(fontSizes.length / 2)] ?? 0;
  const names = cells.flatMap((cell) =>
    splitSegments(cell.text).flatMap((segment, segmentIndex) => {
      const company = parseCompanyName(segment);
      const startsCell = segmentIndex === 0 && !/^ ?:/.test(cell.text.slice(segment.length));
      return company ? { company, cell, isPositioned: company.hasLegalForm || startsCell } : [];
    }),
  );
  const firstNameIndex = names.findIndex(({ isPositioned }) => isPositioned);
  return names.map(({ company, cell, isPositioned }, index) => {
    if (!isPositioned) return { ...company, cues: {} };
    const isFirstName = index === firstNameIndex && cells.indexOf(cell) < MAX_LETTERHEAD_CELLS;
    const hasLargeType = cell.fontSize > medianFontSize * LARGE_TYPE_RATIO;
    return { ...company, cues: { ...getContextCues(company, cell), isFirstName, hasLargeType } };
  });
}

function getContextCues({ name, hasLegalForm }: CompanyName, cell: Cell): Cues {
  const followingText = cell.text.slice(cell.text.indexOf(name) + name.length);
  const lines = listNeighbors(cell, 'below').map(({ text }) => text);
  const addressLines = lines.slice(0, MAX_ADDRESS_LINES).filter((line) => !line.includes(':'));
  // Without a legal form, a line under a street is a town, and a line above another name is a slogan.
  const startsBlock =
    hasLegalForm || (/\d/.test(lines[0] ?? '') && !/^\d+ \p{L}|\p{L} \d+\w?$/u.test(cell.above?.text ?? ''));
  const startsAddress = startsBlock && addressLines.some((line) => POSTAL_CODE_PATTERN.test(line));
  const detailText = [followingText, ...(startsAddress || hasLegalForm ? lines : [])].join(' | ');
  return {
    startsAddress,
    startsOneLineAddress:
      POSTAL_CODE_PATTERN.test(followingText) &&
      /\d.*[,·•|–-].*\d{2}|\d.*[,·•|–-].*\d[A-Z]/.test(followingText.replace(/\d-\d/g, '')),
    hasCompanyDetails: COMPANY_DETAIL_PATTERN.test(foldCharacters(detailText)),
    isLineItem: !hasLegalForm && listNeighbors(cell, 'next').some(({ text }) => findAmounts(text).length > 0),
  };
}

/** "Brandt Logistik" matches `brandt.de`, `brandt-logistik.de` and `brandtlogistik-shop.de`. */
function matchesDomain(key: string, domainKey: string): boolean {
  if (Math.min(key.length, domainKey.length) < MIN_DOMAIN_PREFIX_LENGTH) return key === domainKey;
  return key.startsWith(domainKey) || domainKey.includes(key);
}

function calculateScore(cueSets: Cues[]): number {
  return Object.entries(CUE_WEIGHTS)
    .filter(([cueName]) => cueSets.some((cues) => cues[cueName as keyof Cues]))
    .reduce((score, [, weight]) => score + weight, 0);
}
