import { MAX_POLICY_PASSAGES, MAX_POLICY_RULES, type PolicyContent } from '@paraph/api-schema';

import { type DerivedPassage, derivePassage } from './derive-passage';
import { mergeAllowedLaws } from './merge-allowed-laws';
import { splitPassages } from './split-passages';
import { findModality } from './statements';

const BACKGROUND_HEADING =
  /purpose|scope|introduction|background|about|why|definitions|history|document control|contact|questions/i;
const DOCUMENT_DETAIL =
  /^(?:\S+$|(?:to|from|re|date)(?=:)|version|owner|effective|approved|issued|last (?:updated|reviewed)|next review|this (?:policy|document|playbook|standard))\b|\bpage \d+ of \d+$/i;

export interface DerivedPolicy extends PolicyContent {
  isTruncated: boolean;
}

/** Splits the text of a policy into passages, and derives the rules that they state. */
export function derivePolicy(pages: string[]): DerivedPolicy {
  const allPassages = mergeAllowedLaws(splitPassages(pages).map(derivePassage)).filter(mayStateRequirement);
  const passages = allPassages.slice(0, MAX_POLICY_PASSAGES);
  const rules = passages.flatMap((passage, index) =>
    passage.rules.map((rule) => ({ ...rule, passageNumber: index + 1 })),
  );
  return {
    passages: passages.map((passage, index) => ({
      number: index + 1,
      sectionTitle: [passage.sectionNumber, passage.heading].filter(Boolean).join(' ') || null,
      text: `${passage.listIntroduction} ${passage.text}`.trim(),
      pageNumber: passage.pageNumber,
      isPartlyDerived: passage.rules.length > 0 && !passage.isComplete,
    })),
    rules: rules.slice(0, MAX_POLICY_RULES),
    isTruncated: allPassages.length > MAX_POLICY_PASSAGES || rules.length > MAX_POLICY_RULES,
  };
}

/** Only background text is left out, so that no requirement is missing from the list of unchecked passages. */
function mayStateRequirement({ rules, text, heading }: DerivedPassage): boolean {
  if (rules.length > 0) return true;
  return !DOCUMENT_DETAIL.test(text) && (findModality(text) !== undefined || !BACKGROUND_HEADING.test(heading ?? ''));
}
