import type { ClauseCategory, Severity } from '@paraph/api-schema';

import { compilePhrases } from '../values/phrases';

/** A rating that the policy states itself, in a table column or in brackets. */
export const SEVERITY_LABEL =
  /(?:\b(?:[Ss]everity|[Rr]isk|[Pp]riority)(?: level)?:? |[([]|(?=\b[A-Z]))([Cc]ritical|[Hh]igh|[Mm]edium|[Mm]oderate|[Ll]ow|CRITICAL|HIGH|MEDIUM|LOW)(?: (?:risk|severity|priority))?[)\].]*$/;
const SEVERITIES_BY_LABEL: Record<string, Severity> = {
  critical: 'high',
  high: 'high',
  medium: 'medium',
  moderate: 'medium',
  low: 'low',
};
const STRONG_WORDING = compilePhrases(
  /never|(?:not |un)acceptable|prohibited|forbidden|banned|no circumstances|strictly|mandatory|non-negotiable|red lines?|deal[- ]?breakers?/,
);
const WEAK_WORDING = compilePhrases(
  /should(?:n't)?|prefer[a-z]*|ideally|recommended|discouraged|avoid(?:ed)?|(?:where|if|whenever) (?:possible|practical)|aim|try|ask for|push for/,
);
/** A breach of these can cost more than the contract is worth. */
const HIGH_SEVERITY_CATEGORIES: ClauseCategory[] = ['liability_cap', 'uncapped_liability', 'ip_assignment'];

export function findSeverityLabel(text: string): Severity | undefined {
  return SEVERITIES_BY_LABEL[SEVERITY_LABEL.exec(text)?.[1]?.toLowerCase() ?? ''];
}

export function inferSeverity(text: string, category: ClauseCategory): Severity {
  if (STRONG_WORDING.test(text)) return 'high';
  if (WEAK_WORDING.test(text)) return 'low';
  return HIGH_SEVERITY_CATEGORIES.includes(category) ? 'high' : 'medium';
}
