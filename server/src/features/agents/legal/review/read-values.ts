import { type ClauseCategory, isWithinJurisdiction, type Quantity, supportsQuantity } from '@paraph/api-schema';

import { VALUE_PATTERNS } from './value-patterns';
import { createDuration } from '../values/durations';
import { findJurisdictions } from '../values/jurisdictions';
import { hasContext } from '../values/mention';
import { NUMBER_IN_WORDS, parseNumber } from '../values/numbers';
import { compareQuantities, findQuantities } from '../values/quantities';

const FEES = /\b(?:fees?|charges|paid|payable|amounts?|price|payments?|revenues?|compensation)\b/i;
const FEE_MULTIPLE = new RegExp(
  String.raw`\btwice\b|(?<count>\d{1,4}(?:\.\d)?|${NUMBER_IN_WORDS})\)? ?(?:times\b|x\b|(?<percent>%|per ?cent))`,
  'i',
);

/** A sentence of a clause. */
export interface Excerpt {
  quote: string;
  normalizedText: string;
  pageNumber: number;
  sectionTitle: string | null;
}

interface Reading<TValue> {
  value: TValue;
  excerpt: Excerpt;
}

export function readQuantities(category: ClauseCategory, excerpts: Excerpt[]): Reading<Quantity>[] {
  const { impliedValues = [], usesGreatestValue } = VALUE_PATTERNS[category] ?? {};
  const statedReadings = excerpts.flatMap((excerpt) =>
    findStatedValues(category, excerpt.normalizedText).map((value) => ({ value, excerpt })),
  );
  const impliedReadings = excerpts.flatMap((excerpt) =>
    impliedValues.filter(([phrase]) => phrase.test(excerpt.normalizedText)).map(([, value]) => ({ value, excerpt })),
  );
  const readings = statedReadings.length > 0 ? statedReadings : impliedReadings;
  if (category === 'liability_cap') return readings.flatMap(applyFeeMultiple);
  if (!usesGreatestValue) return readings;
  return readings.filter(({ value }) => readings.every((other) => (compareQuantities(value, other.value) ?? 0) >= 0));
}

/** Reads the best sentence that names a law. In "New York and the United States", only the state is the choice. */
export function readJurisdictions(excerpts: Excerpt[]): Reading<string>[] {
  for (const excerpt of excerpts) {
    const codes = findJurisdictions(excerpt.normalizedText).map(({ value }) => value);
    const innermostCodes = codes.filter(
      (code) => !codes.some((other) => other !== code && isWithinJurisdiction(other, code)),
    );
    if (innermostCodes.length > 0) return innermostCodes.map((value) => ({ value, excerpt }));
  }
  return [];
}

function findStatedValues(category: ClauseCategory, text: string): Quantity[] {
  const { context, excludedContexts = [] } = VALUE_PATTERNS[category] ?? {};
  return findQuantities(text)
    .filter(
      (mention) => supportsQuantity(category, mention.value.kind) && (!context || hasContext(text, mention, context)),
    )
    .filter((mention) => !excludedContexts.some((excludedContext) => hasContext(text, mention, excludedContext)))
    .map(({ value }) => value);
}

/** "Twice the fees paid in 12 months" is 24 months of fees. A duration that is not a period of fees is no cap. */
function applyFeeMultiple({ value, excerpt }: Reading<Quantity>): Reading<Quantity>[] {
  if (value.kind === 'amount') return [{ value, excerpt }];
  if (!FEES.test(excerpt.normalizedText)) return [];
  const match = FEE_MULTIPLE.exec(excerpt.normalizedText);
  if (!match) return [{ value, excerpt }];
  const { count = '2', percent } = match.groups ?? {};
  return [{ value: createDuration((value.count * parseNumber(count)) / (percent ? 100 : 1), value.unit), excerpt }];
}
