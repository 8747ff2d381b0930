import { getUncheckedPassages, type Policy } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { ItemList } from '@/components/ui/item-list';
import { Segments } from '@/components/ui/segments';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useHasAccess } from '@/hooks/use-workspace';

import { PassageRow } from './passage-row';
import { openRuleForm } from './policy-navigation';
import { PolicyOverview } from './policy-overview';
import { RuleRow } from './rule-row';

const EMPTY_STATES = {
  rules: {
    icon: 'rule',
    tone: 'warning',
    title: 'No rules',
    description: 'Nothing in this policy is checked automatically until an admin adds a rule.',
  },
  passages: { icon: 'done-all', tone: 'success', title: 'All checked', description: 'Every passage has a rule.' },
} as const;

export function PolicyContent({ policy, onRefresh }: { policy: Policy; onRefresh: () => Promise<unknown> }): ReactNode {
  const [section, setSection] = useState<keyof typeof EMPTY_STATES>('rules');
  const isAdmin = useHasAccess('admin');
  const { id: policyId, rules } = policy;
  const passages = getUncheckedPassages(policy);
  // Passages have no id and rows have no state, so a row is identified by its index.
  const items = (section === 'rules' ? rules : passages).map((record, index) => ({ id: String(index), record }));
  const sections = [
    { value: 'rules', label: `Rules · ${rules.length}` },
    { value: 'passages', label: `Not checked · ${passages.length}` },
  ] as const;

  return (
    <>
      <ItemList
        query={{ data: items, error: null, refetch: onRefresh }}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        header={
          <>
            <PolicyOverview policy={policy} />
            <Segments options={sections} value={section} onChange={setSection} />
            {section === 'passages' && passages.length > 0 && (
              <Text variant="secondary" color="muted" className="px-1">
                No rule covers these passages, so a review skips them unless your company has connected its own AI
                model.
              </Text>
            )}
          </>
        }
        renderItem={({ record }) =>
          'condition' in record ? (
            <RuleRow policy={policy} rule={record} />
          ) : (
            <PassageRow policy={policy} passage={record} />
          )
        }
        emptyState={<StateMessage {...EMPTY_STATES[section]} />}
      />
      {isAdmin && section === 'rules' && (
        <FloatingButton icon="add" label="Add rule" onPress={() => openRuleForm({ policyId })} />
      )}
    </>
  );
}
