import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AccessGuard } from '@/components/navigation/access-guard';
import { RuleForm } from '@/components/policies/rule-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';
import { useFirstDefined } from '@/hooks/use-first-defined';

/** Edits the rule `ruleId`, or else adds a rule, optionally for `passageNumber`. */
export default function PolicyRuleScreen(): ReactNode {
  const params = useLocalSearchParams<{ policyId: string; ruleId?: string; passageNumber?: string }>();
  const { policyId, ruleId } = params;
  const query = useApiQuery('getPolicy', { policyId });
  const rule = useFirstDefined(query.data?.rules.find(({ id }) => id === ruleId));
  const passageNumber = rule ? rule.passageNumber : Number(params.passageNumber);

  return (
    <AccessGuard accessLevel="admin">
      <QueryScreen title="Rule" query={query}>
        {({ passages }) =>
          ruleId && !rule ? (
            <Redirect href={`/settings/policies/${policyId}`} />
          ) : (
            <RuleForm
              policyId={policyId}
              rule={rule}
              passage={passages.find(({ number }) => number === passageNumber)}
            />
          )
        }
      </QueryScreen>
    </AccessGuard>
  );
}
