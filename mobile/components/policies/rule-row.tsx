import { describeCondition, getRuleSubject, type Policy, type PolicyRule } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasAccess } from '@/hooks/use-workspace';
import { SEVERITY_BADGES } from '@/lib/policies/severity';

import { openRuleForm } from './policy-navigation';

export function RuleRow({ policy, rule }: { policy: Policy; rule: PolicyRule }): ReactNode {
  const isAdmin = useHasAccess('admin');
  const passage = policy.passages.find(({ number }) => number === rule.passageNumber);
  const content = (
    <View className="gap-1 px-4 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">{getRuleSubject(rule)}</Text>
          <Text>{describeCondition(rule)}</Text>
        </View>
        <Badge {...SEVERITY_BADGES[rule.severity]} />
        {isAdmin && (
          <View className="-mr-1.5">
            <Icon name="chevron-right" />
          </View>
        )}
      </View>
      <Text variant="secondary" color="muted" numberOfLines={isAdmin ? 2 : undefined}>
        {passage ? `“${passage.text}”` : 'Added by an admin'}
      </Text>
    </View>
  );

  if (!isAdmin) return content;
  return (
    <Pressable
      role="button"
      onPress={() => openRuleForm({ policyId: policy.id, ruleId: rule.id })}
      className="active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
