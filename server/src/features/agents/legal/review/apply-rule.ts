import {
  type ClauseCategory,
  formatJurisdictions,
  formatQuantity,
  getJurisdictionName,
  getRuleSubject,
  isWithinJurisdiction,
  type RuleCondition,
  type RuleDefinition,
} from '@paraph/api-schema';

import { hasEffect } from './negations';
import { type Excerpt, readJurisdictions, readQuantities } from './read-values';
import { compareQuantities } from '../values/quantities';

/** A contract without one of these does not meet a maximum. Without a non-compete, for example, it does. */
const EXPECTED_CATEGORIES: ClauseCategory[] = ['payment_terms', 'liability_cap', 'termination_for_convenience'];

const PROHIBITION_NOTES: Partial<Record<ClauseCategory, string>> = {
  uncapped_liability: 'This leaves liability without a limit, which the policy doesn’t allow.',
  renewal_term: 'The contract renews automatically, which the policy doesn’t allow.',
};

/** `unverified` means that a value could not be found, read or compared. */
export type RuleOutcome = { status: 'met' } | { status: 'violated' | 'unverified'; note: string; excerpt?: Excerpt };

const MET: RuleOutcome = { status: 'met' };

/** `excerpts` are the contract's sentences of the rule's category, best first. */
export function applyRule(rule: RuleDefinition, excerpts: Excerpt[]): RuleOutcome {
  const { category, condition } = rule;
  const effectiveExcerpts = excerpts.filter(({ normalizedText }) => hasEffect(category, normalizedText));
  if ('limit' in condition) return applyLimit(category, condition, effectiveExcerpts);
  if ('jurisdictions' in condition) return applyJurisdictions(condition, effectiveExcerpts);

  const [excerpt] = effectiveExcerpts;
  const subject = getRuleSubject(rule).toLowerCase();
  if (condition.type === 'prohibited') {
    const note = PROHIBITION_NOTES[category] ?? `The policy doesn’t allow a clause on ${subject}.`;
    return excerpt ? { status: 'violated', excerpt, note } : MET;
  }
  if (excerpt) return MET;
  const reason = excerpts[0] ? 'This wording doesn’t provide it.' : 'None was found.';
  return { status: 'violated', excerpt: excerpts[0], note: `The policy requires a clause on ${subject}. ${reason}` };
}

function applyLimit(
  category: ClauseCategory,
  { type, limit }: Extract<RuleCondition, { limit: unknown }>,
  excerpts: Excerpt[],
): RuleOutcome {
  const expectation = `The policy ${type === 'minimum' ? 'asks for at least' : 'allows at most'} ${formatQuantity(limit, category)}.`;
  if (excerpts.length === 0 && type === 'maximum' && !EXPECTED_CATEGORIES.includes(category)) return MET;
  const readings = readQuantities(category, excerpts).map(({ value, excerpt }) => ({
    excerpt,
    valueText: formatQuantity(value, category),
    difference: compareQuantities(value, limit),
  }));
  if (!readings[0]) return reportUnreadValue(excerpts[0], expectation);

  const violation = readings.find(({ difference = 0 }) => (type === 'minimum' ? difference < 0 : difference > 0));
  if (violation) {
    return {
      status: 'violated',
      excerpt: violation.excerpt,
      note: `The contract says ${violation.valueText}. ${expectation}`,
    };
  }
  if (readings.some(({ difference }) => difference !== undefined)) return MET;
  const [{ excerpt, valueText }] = readings;
  return {
    status: 'unverified',
    excerpt,
    note: `Check this yourself: I can’t compare ${valueText} with the limit. ${expectation}`,
  };
}

function applyJurisdictions(
  { type, jurisdictions }: Extract<RuleCondition, { jurisdictions: unknown }>,
  excerpts: Excerpt[],
): RuleOutcome {
  const isAllowList = type === 'allowed_jurisdictions';
  const expectation = `The policy ${isAllowList ? 'allows only' : 'rules out'}: ${formatJurisdictions(jurisdictions)}.`;
  const readings = readJurisdictions(excerpts);
  if (readings.length === 0) return reportUnreadValue(excerpts[0], expectation);

  for (const { value: code, excerpt } of readings) {
    const name = getJurisdictionName(code);
    const isListed = jurisdictions.some((listedCode) => isWithinJurisdiction(code, listedCode));
    if (!isListed && jurisdictions.some((listedCode) => isWithinJurisdiction(listedCode, code))) {
      return {
        status: 'unverified',
        excerpt,
        note: `Check this yourself: ${name} has several legal systems. ${expectation}`,
      };
    }
    if (isListed !== isAllowList)
      return { status: 'violated', excerpt, note: `Governing law: ${name}. ${expectation}` };
  }
  return MET;
}

function reportUnreadValue(excerpt: Excerpt | undefined, expectation: string): RuleOutcome {
  const reason = excerpt ? 'I couldn’t read a value in this clause' : 'I found no such clause';
  return { status: 'unverified', excerpt, note: `Check this yourself: ${reason}. ${expectation}` };
}
