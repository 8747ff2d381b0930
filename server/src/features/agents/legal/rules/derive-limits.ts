import { type ClauseCategory, type Quantity, type RuleCondition, supportsQuantity } from '@paraph/api-schema';

import { type Comparison, COMPARISONS } from './comparisons';
import type { TopicMention } from './find-topics';
import type { Statement } from './statements';
import { TOPICS } from './topics';
import { USUAL_PRACTICE } from './wording';
import { convertToDays, createDuration, NOTICE_CONTEXT } from '../values/durations';
import { createMention, hasContext, type Mention } from '../values/mention';
import { findMatches } from '../values/phrases';
import { findQuantities } from '../values/quantities';

export interface Requirement {
  category: ClauseCategory;
  condition: RuleCondition;
}

/** `defaultCategory` is the subject of the surrounding text, for a statement that names none. */
export function deriveLimits(
  { text, modality }: Statement,
  topics: TopicMention[],
  defaultCategory: ClauseCategory | null,
): Requirement[] {
  return findQuantities(text).flatMap((quantity, index, quantities) => {
    const category = findCategory(text, quantity, topics, defaultCategory);
    if (!category || !supportsQuantity(category, quantity.value.kind)) return [];

    const comparison = findComparison(text, quantity, quantities[index - 1]?.end ?? 0);
    if (comparison)
      return [{ category, condition: createLimit(quantity.value, comparison, modality === 'prohibition') }];
    // "60 days is acceptable", "usually 60 days" and "never 90 days" set no bound.
    if (modality === 'prohibition' || modality === 'permission' || index > 0 || USUAL_PRACTICE.test(text)) return [];
    const { defaultBound } = TOPICS[category];
    const bounds = defaultBound ? [defaultBound] : (['minimum', 'maximum'] as const);
    return bounds.map((type) => ({ category, condition: { type, limit: quantity.value } }));
  });
}

function findCategory(
  text: string,
  quantity: Mention<Quantity>,
  topics: TopicMention[],
  defaultCategory: ClauseCategory | null,
): ClauseCategory | null {
  const categories = topics.map(({ value }) => value.category);
  // "The fees paid in 12 months" is a liability cap, not a payment term.
  const candidates = topics.filter(
    ({ value: { category } }) =>
      category === null ||
      (supportsQuantity(category, quantity.value.kind) &&
        !(category === 'payment_terms' && [...categories, defaultCategory].includes('liability_cap'))),
  );
  const topic =
    candidates.find(({ start }) => start === quantity.end + 1) ??
    candidates.findLast(({ start }) => start <= quantity.start) ??
    candidates[0];
  const category = topic ? topic.value.category : defaultCategory;
  if (!hasContext(text, quantity, NOTICE_CONTEXT)) return category;

  const isForConvenience = topic?.value.nameKind === 'name' && category === 'termination_for_convenience';
  const isAboutRenewal = [...categories, defaultCategory].some((other) => other?.startsWith('renewal'));
  if (isAboutRenewal && !isForConvenience) return 'renewal_notice';
  return category === 'termination_for_convenience' ? category : null;
}

/** The comparison nearest to the value. Of two that end together, the longer wins: "no more than" over "more than". */
function findComparison(text: string, quantity: Mention<Quantity>, minOffset: number): Comparison | undefined {
  const precedingMatches = COMPARISONS.flatMap((comparison) =>
    findMatches(text.slice(0, quantity.start), comparison.before).map((match) => createMention(comparison, match)),
  )
    .filter(({ start }) => start >= minOffset)
    .sort((first, second) => second.end - first.end || first.start - second.start);
  return COMPARISONS.find(({ after }) => after?.test(text.slice(quantity.end))) ?? precedingMatches[0]?.value;
}

/** Prohibiting "more than 60 days" gives a maximum of 60, and prohibiting "60 days or more" a maximum of 59. */
function createLimit(
  quantity: Quantity,
  { bound, isStrict = false }: Comparison,
  isProhibited: boolean,
): RuleCondition {
  const isMinimum = (bound === 'minimum') !== isProhibited;
  const limit = isStrict === isProhibited ? quantity : addStep(quantity, isMinimum ? 1 : -1);
  return { type: isMinimum ? 'minimum' : 'maximum', limit };
}

function addStep(quantity: Quantity, step: number): Quantity {
  if (quantity.kind === 'amount') return { ...quantity, minorUnits: Math.max(quantity.minorUnits + step, 0) };
  return createDuration(Math.max(Math.round(convertToDays(quantity)) + step, 0), 'day');
}
