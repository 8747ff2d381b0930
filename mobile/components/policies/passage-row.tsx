import type { Policy, PolicyPassage } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { useHasAccess } from '@/hooks/use-workspace';

import { PassageText } from './passage-text';
import { openRuleForm } from './policy-navigation';

export function PassageRow({ policy, passage }: { policy: Policy; passage: PolicyPassage }): ReactNode {
  const isAdmin = useHasAccess('admin');
  const hasRule = policy.rules.some(({ passageNumber }) => passageNumber === passage.number);
  return (
    <>
      <PassageText passage={passage} badge={hasRule && <Badge label="Partly checked" tone="info" />} />
      {isAdmin && (
        <Button
          label="Add rule"
          icon="add"
          variant="plain"
          isCompact
          className="-mt-3 self-start"
          onPress={() => openRuleForm({ policyId: policy.id, passageNumber: passage.number })}
        />
      )}
    </>
  );
}
