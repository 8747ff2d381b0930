import { router } from 'expo-router';

export function openRuleForm(params: { policyId: string; ruleId?: string; passageNumber?: number }): void {
  router.push({ pathname: '/settings/policies/[policyId]/rule', params });
}
