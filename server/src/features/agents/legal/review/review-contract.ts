import { type Finding, getRuleSubject, type RuleDefinition } from '@paraph/api-schema';

import { NO_CLAUSES_FINDING } from './answer-text';
import { applyRule, type RuleOutcome } from './apply-rule';
import type { Excerpt } from './read-values';
import { type ClauseMatch, findClauses } from '../clauses/find-clauses';
import { normalizePunctuation } from '../values/mention';

export type CitedPassage = NonNullable<Finding['policyPassage']>;

export interface ReviewRule extends RuleDefinition {
  policyPassage: CitedPassage;
}

interface RuleResult {
  rule: ReviewRule;
  outcome: RuleOutcome;
}

export function reviewContract(pages: string[], rules: ReviewRule[]): Finding[] {
  const matches = findClauses(pages);
  const results = rules.map((rule) => ({
    rule,
    outcome: applyRule(rule, matches[rule.category].flatMap(getExcerpts)),
  }));
  const findings = results.filter((result) => !isRedundant(result, results)).flatMap(createFinding);
  const distinctFindings = [
    ...new Map(findings.map((finding) => [finding.severity + finding.title + finding.note, finding])).values(),
  ];
  const hasClauses = Object.values(matches).some((categoryMatches) => categoryMatches.length > 0);
  return hasClauses ? distinctFindings : [NO_CLAUSES_FINDING, ...distinctFindings];
}

function getExcerpts({ sentences, sectionTitle }: ClauseMatch): Excerpt[] {
  return sentences.map(({ text, pageNumber }) => ({
    quote: text,
    normalizedText: normalizePunctuation(text),
    pageNumber,
    sectionTitle,
  }));
}

/**
 * An unverified limit adds nothing when its clause is reported as missing, or when its passage gives the limit in
 * several forms ("€1m or $1.2m") and another form could be compared.
 */
function isRedundant({ rule, outcome }: RuleResult, results: RuleResult[]): boolean {
  if (outcome.status !== 'unverified') return false;
  return results.some(({ rule: otherRule, outcome: { status } }) => {
    if (otherRule.category !== rule.category) return false;
    if (otherRule.condition.type === 'required') return status === 'violated';
    const isAlternative =
      otherRule.condition.type === rule.condition.type && otherRule.policyPassage.text === rule.policyPassage.text;
    return isAlternative && status !== 'unverified';
  });
}

function createFinding({ rule, outcome }: RuleResult): Finding[] {
  if (outcome.status === 'met') return [];
  const { status, excerpt, note } = outcome;
  const sectionTitle = excerpt?.sectionTitle ?? '';
  const hasHeading = /\p{L}{4}/u.test(sectionTitle);
  return [
    {
      severity: status === 'violated' ? rule.severity : 'low',
      title: hasHeading ? sectionTitle : `${sectionTitle} ${getRuleSubject(rule)}`.trim(),
      clause: excerpt?.quote ?? '',
      pageNumber: excerpt?.pageNumber ?? null,
      note,
      policyPassage: rule.policyPassage,
    },
  ];
}
