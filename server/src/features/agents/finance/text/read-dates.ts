import type { CurrencyCode } from '@paraph/api-schema';
import { DateTime } from 'luxon';

import type { Cell } from './cells';
import { findLabelledValue, findLabels, type Label } from './find-labels';
import { type DateOrder, detectDateOrder, findDates } from './parse-dates';
import { compilePhrases } from './phrase-patterns';
import type { Invoice } from '../invoice';
import { DAY_WORDS, IMMEDIATE_PAYMENT_TERMS, MONTH_END_TERMS, PAYMENT_TERM_LABELS } from '../labels/due-date';
import { OTHER_DATE_WORDS } from '../labels/issue-date';

/** Up to two short words ("on", "bis zum") and a weekday may stand between a label and its date. */
const DATE_PREFIX_PATTERN = /^(\p{L}{2,3}[ :]+){0,2}(\p{L}+\.?, )?$/u;
const US_ADDRESS_PATTERN = /[a-z],? [A-Z]{2},? \d{5}(-\d{4})?\b(?! \p{Lu}\p{Ll})|United States|\bUSA\b/u;
/** A browser prints the current time in the header of a page. */
const PRINT_TIME_PATTERN = /^[\d./-]+,? \d{1,2}:\d{2}/;
const OTHER_DATE_PATTERN = compilePhrases(OTHER_DATE_WORDS);
const MONTH_END_PATTERN = compilePhrases(MONTH_END_TERMS);
const IMMEDIATE_PAYMENT_PATTERN = compilePhrases(IMMEDIATE_PAYMENT_TERMS);
const PAYMENT_TERM_PATTERN = compilePhrases(PAYMENT_TERM_LABELS);
const DAY_COUNT_PATTERN = new RegExp(String.raw`\b(\d{1,3}) ?${compilePhrases(DAY_WORDS).source}`, 'g');
const NET_TERM_PATTERN = /\bnet ?(\d{1,3})(?![\d%]|[., ]\d)/g;

export function readDates(cells: Cell[], currency: CurrencyCode | null): Pick<Invoice, 'issueDate' | 'dueDate'> {
  const order = inferDateOrder(cells.map(({ text }) => text).join(' | '), currency);
  const dueDateLabels = findLabels(cells, 'dueDate');
  const statedDueDate = findLabelledDate(dueDateLabels, order);
  const issueDate = findIssueDate(cells, order, statedDueDate) ?? null;
  if (!issueDate) return { issueDate, dueDate: statedDueDate ?? null };
  return {
    issueDate,
    dueDate: statedDueDate && statedDueDate >= issueDate ? statedDueDate : calculateDueDate(cells, issueDate),
  };
}

function inferDateOrder(text: string, currency: CurrencyCode | null): DateOrder {
  const isAmerican = US_ADDRESS_PATTERN.test(text) || (currency === 'USD' && !/\b(VAT|GST)\b/.test(text));
  return detectDateOrder(text) ?? (isAmerican ? 'month_first' : 'day_first');
}

function findLabelledDate(labels: Label[], order: DateOrder): string | undefined {
  return findLabelledValue(labels, (text) => {
    const [match] = findDates(text, order);
    return match && DATE_PREFIX_PATTERN.test(text.slice(0, match.index)) ? match.date : undefined;
  });
}

/** Without a label, it is the date in the title ("Facture 12 du 3 mai 2027") or the first that has no other meaning. */
function findIssueDate(cells: Cell[], order: DateOrder, dueDate: string | undefined): string | undefined {
  const labelledDate = findLabelledDate(
    findLabels(cells, 'issueDate').filter(({ isQualified }) => !isQualified),
    order,
  );
  if (labelledDate) return labelledDate;

  const titleCells = findLabels(cells, 'invoiceNumber').flatMap(({ cell, isQualified }) => (isQualified ? [] : cell));
  const bodyCells = cells.filter(({ text }, index) => index > 0 || !PRINT_TIME_PATTERN.test(text));
  const dates = [...titleCells, ...bodyCells].flatMap((cell) => findSingleDate(cell, order) ?? []);
  return dates.find((date) => date !== dueDate);
}

function findSingleDate({ text, foldedText, previous }: Cell, order: DateOrder): string | undefined {
  const [match, ...otherMatches] = findDates(text, order);
  if (!match || otherMatches.length > 0) return undefined;
  const precedingText = foldedText.slice(0, match.index) || (previous?.foldedText ?? '');
  const isRangeEnd = /\d.{0,10}( to|[-–]) ?$/.test(precedingText);
  return isRangeEnd || OTHER_DATE_PATTERN.test(precedingText) ? undefined : match.date;
}

/** Of several terms, the shorter ones are for an early payment discount. */
function calculateDueDate(cells: Cell[], issueDate: string): string | null {
  const dayCounts = cells.flatMap(findTermDayCounts);
  if (dayCounts.length === 0) return null;
  return DateTime.fromISO(issueDate, { zone: 'utc' })
    .plus({ days: Math.max(...dayCounts) })
    .toISODate();
}

function findTermDayCounts({ foldedText, previous, above }: Cell): number[] {
  if (MONTH_END_PATTERN.test(foldedText)) return [];
  if (IMMEDIATE_PAYMENT_PATTERN.test(foldedText)) return [0];
  const labelTexts = /^\d/.test(foldedText)
    ? [previous?.foldedText, above?.foldedText]
    : [previous?.foldedText, foldedText];
  const dayMatches = PAYMENT_TERM_PATTERN.test(labelTexts.join('|')) ? foldedText.matchAll(DAY_COUNT_PATTERN) : [];
  return [...dayMatches, ...foldedText.matchAll(NET_TERM_PATTERN)].map((match) => Number(match[1]));
}
