import { type ProcessType, processTypeSchema } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/ui/headers';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { PROCESS_TYPE_LABELS } from '@/lib/processes/process-labels';

import { ProcessTypeTile } from './process-type-tile';

const TYPE_DESCRIPTIONS: Record<ProcessType, string> = {
  hr_leave: 'Ask your manager for time off',
  finance_invoice: 'Get a supplier’s invoice approved',
  support: 'Ask a colleague for help',
  approval: 'Get a decision on a file or a text',
};

export function ProcessTypePicker(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Start process" subtitle="What do you need?" />
      <ScrollContent>
        <RowGroup
          separatorInset={ROW_INSETS.tile}
          footnote="A card in the chat follows its progress. Only people who can open the request see that card."
        >
          {processTypeSchema.options.map((type) => (
            <Row
              key={type}
              leading={<ProcessTypeTile type={type} />}
              title={PROCESS_TYPE_LABELS[type]}
              subtitle={TYPE_DESCRIPTIONS[type]}
              onPress={() => router.setParams({ type })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
