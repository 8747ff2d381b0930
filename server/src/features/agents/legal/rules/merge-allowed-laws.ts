import type { RuleDefinition } from '@paraph/api-schema';

import type { DerivedPassage } from './derive-passage';

/** Allowed laws are often spread over list items or sentences. As separate rules, each would reject the others. */
export function mergeAllowedLaws(passages: DerivedPassage[]): DerivedPassage[] {
  const [firstPassage, ...laterPassages] = passages.filter((passage) => getAllowedLaws(passage).length > 0);
  if (!firstPassage) return passages;
  const jurisdictions = [...new Set([firstPassage, ...laterPassages].flatMap(getAllowedLaws))];
  const lawRules = firstPassage.rules.filter(isAllowedLawRule).slice(0, 1);

  return passages.flatMap((passage) => {
    const rules = passage.rules.filter((rule) => !isAllowedLawRule(rule));
    if (passage !== firstPassage)
      return laterPassages.includes(passage) && rules.length === 0 ? [] : { ...passage, rules };
    return {
      ...passage,
      text: [passage, ...laterPassages].map(({ text }) => text).join(' … '),
      rules: [
        ...rules,
        ...lawRules.map((rule) => ({ ...rule, condition: { type: 'allowed_jurisdictions' as const, jurisdictions } })),
      ],
      isComplete: [passage, ...laterPassages].every(({ isComplete }) => isComplete),
    };
  });
}

function isAllowedLawRule({ condition }: RuleDefinition): boolean {
  return condition.type === 'allowed_jurisdictions';
}

function getAllowedLaws({ rules }: DerivedPassage): string[] {
  return rules.flatMap(({ condition }) => (condition.type === 'allowed_jurisdictions' ? condition.jurisdictions : []));
}
