import type { ClauseCategory } from '@paraph/api-schema';

import { COMPARISONS } from './comparisons';
import { deriveLimits, type Requirement } from './derive-limits';
import { derivePresence } from './derive-presence';
import { findTopics } from './find-topics';
import type { Statement } from './statements';
import { NO_RULE } from './wording';
import { findJurisdictions } from '../values/jurisdictions';
import { hasContext } from '../values/mention';
import { findQuantities } from '../values/quantities';

const RATIO = /%|\bper ?cent\b|\btimes\b|\btwice\b|\d ?x\b|\b(?:contract|order) value\b|\bannual fees\b/i;
const COMPLEMENT = { before: /\b(?:other than|outside|anything but|non-)/i };

interface StatementRequirements {
  requirements: Requirement[];
  /** `requirements` express all of the statement. */
  isComplete: boolean;
}

export function deriveRequirements(
  statement: Statement,
  defaultCategory: ClauseCategory | null,
): StatementRequirements {
  const { text, hasScope, hasException } = statement;
  if (NO_RULE.test(text)) return { requirements: [], isComplete: false };
  const topics = findTopics(text);
  const isAboutLaw =
    defaultCategory === 'governing_law' || topics.some(({ value }) => value.category === 'governing_law');
  const jurisdictions = isAboutLaw ? deriveJurisdictions(statement) : [];
  const limits = deriveLimits(statement, topics, defaultCategory);

  const quantityCount = findQuantities(text).length;
  const hasRatio = RATIO.test(text);
  const hasThreshold = hasRatio || COMPARISONS.some(({ isStrict, before }) => isStrict && before.test(text));
  // "Never accept penalties above 5%" prohibits the excess, not the clause.
  const prohibitsExcess = ({ category, condition }: Requirement): boolean =>
    condition.type === 'prohibited' &&
    (limits.length > 0 ? limits.some((limit) => isSameClause(limit.category, category)) : hasThreshold);
  const presences = topics
    .flatMap((topic) => derivePresence(statement, topic))
    .filter((presence) => !prohibitsExcess(presence));

  const requirements = [...presences, ...limits, ...jurisdictions];
  const hasUnusedValue = hasRatio || quantityCount > limits.length;
  return { requirements, isComplete: requirements.length > 0 && !hasUnusedValue && !hasScope && !hasException };
}

function deriveJurisdictions({ text, modality }: Statement): Requirement[] {
  const mentions = findJurisdictions(text);
  if (!mentions[0]) return [];
  const isProhibited = (modality === 'prohibition') !== hasContext(text, mentions[0], COMPLEMENT);
  const type = isProhibited ? 'prohibited_jurisdictions' : 'allowed_jurisdictions';
  const jurisdictions = [...new Set(mentions.map(({ value }) => value))];
  return [{ category: 'governing_law', condition: { type, jurisdictions } }];
}

function isSameClause(limitCategory: ClauseCategory, category: ClauseCategory): boolean {
  return limitCategory === category || (limitCategory === 'renewal_notice' && category === 'renewal_term');
}
