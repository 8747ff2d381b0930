import { isDeepStrictEqual } from 'node:util';

import { type ClauseCategory, type RuleDefinition, ruleDefinitionSchema } from '@paraph/api-schema';

import { deriveRequirements } from './derive-requirements';
import { findTopics } from './find-topics';
import { inferSeverity } from './severity';
import type { Passage } from './split-passages';
import { splitStatements } from './statements';
import { normalizePunctuation } from '../values/mention';

export interface DerivedPassage extends Passage {
  rules: RuleDefinition[];
  isComplete: boolean;
}

export function derivePassage(passage: Passage): DerivedPassage {
  const derivedPassage: DerivedPassage = { ...passage, rules: [], isComplete: true };
  if (passage.hasPositionColumns) return derivedPassage;

  const introduction = normalizePunctuation(passage.listIntroduction);
  let defaultCategory =
    findOnlyCategory(introduction || passage.precedingText) ?? findOnlyCategory(passage.heading ?? '');
  for (const statement of splitStatements(normalizePunctuation(passage.text), introduction)) {
    const { requirements, isComplete } = deriveRequirements(statement, defaultCategory);
    for (const { category, condition } of requirements) {
      // A review cannot tell whether a contract is in the scope, so it only points the passage out.
      const inferredSeverity = statement.hasScope
        ? 'low'
        : inferSeverity(`${statement.inheritedText} ${statement.text}`, category);
      const rule = { category, condition, severity: passage.severityLabel ?? inferredSeverity };
      const isRepeated = derivedPassage.rules.some((other) => isDeepStrictEqual(other, rule));
      if (!isRepeated && ruleDefinitionSchema.safeParse(rule).success) derivedPassage.rules.push(rule);
    }
    derivedPassage.isComplete &&= isComplete;
    defaultCategory = findOnlyCategory(statement.text) ?? defaultCategory;
  }
  return derivedPassage;
}

function findOnlyCategory(text: string): ClauseCategory | null {
  const [category = null, ...otherCategories] = new Set(findTopics(text).map(({ value }) => value.category));
  return otherCategories.length === 0 ? category : null;
}
