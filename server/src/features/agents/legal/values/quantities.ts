import type { Quantity } from '@paraph/api-schema';

import { findAmounts } from './amounts';
import { convertToDays, findDurations } from './durations';
import type { Mention } from './mention';

/** The durations and amounts of `text`, in order. "One Million Dollars ($1,000,000)" counts once. */
export function findQuantities(text: string): Mention<Quantity>[] {
  const mentions = [...findDurations(text), ...findAmounts(text)].sort((first, second) => first.start - second.start);
  return mentions.filter(({ start, value }, index) => {
    const previous = mentions[index - 1];
    return (
      !previous || text.slice(previous.end, start).trim() !== '(' || compareQuantities(previous.value, value) !== 0
    );
  });
}

/** Positive when `first` is greater. Undefined for different kinds or currencies, since no exchange rate is known. */
export function compareQuantities(first: Quantity, second: Quantity): number | undefined {
  if (first.kind === 'duration' && second.kind === 'duration') return convertToDays(first) - convertToDays(second);
  if (first.kind === 'amount' && second.kind === 'amount' && first.currency === second.currency) {
    return first.minorUnits - second.minorUnits;
  }
  return undefined;
}
