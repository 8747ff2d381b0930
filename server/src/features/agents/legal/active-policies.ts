import {
  describeCondition,
  getRuleSubject,
  getUncheckedPassages,
  type PolicyContent,
  type PolicySummary,
} from '@paraph/api-schema';

import { parsePolicyText } from './parse-policy-text';
import type { AgentContext } from '../agent-context';
import type { CitedPassage, ReviewRule } from './review/review-contract';
import { addPolicyContent, listPolicies } from '../policies/policy-queries';

export interface ActivePolicy {
  rules: ReviewRule[];
  uncheckedPassages: CitedPassage[];
}

export async function loadActivePolicies(context: AgentContext): Promise<ActivePolicy[]> {
  const { items } = await listPolicies(context);
  const policies: ActivePolicy[] = [];
  for (const summary of items.filter(({ active }) => active)) {
    policies.push(citePassages(summary.title, await loadContent(context, summary)));
  }
  return policies;
}

/** A review can start before `readPolicy` has stored a new policy's rules, and then derives the same rules itself. */
async function loadContent(context: AgentContext, summary: PolicySummary): Promise<PolicyContent> {
  if (summary.status === 'ready') return addPolicyContent(context.database, summary);
  const result = await parsePolicyText(context.fileProcessor, await context.readFileText(summary.attachment.id));
  return result.status === 'ready' ? result : { passages: [], rules: [] };
}

function citePassages(policyTitle: string, content: PolicyContent): ActivePolicy {
  return {
    uncheckedPassages: getUncheckedPassages(content).map(({ text }) => ({ policyTitle, text })),
    rules: content.rules.map((rule) => {
      const passage = content.passages.find(({ number }) => number === rule.passageNumber);
      const text = passage?.text ?? `${getRuleSubject(rule)}: ${describeCondition(rule)}`;
      return { ...rule, policyPassage: { policyTitle, text } };
    }),
  };
}
