import { type ReactNode, useState } from 'react';

import { SignatureTaskRow } from '@/components/signing/signature-task-row';
import { TabHeader } from '@/components/ui/headers';
import { ItemList } from '@/components/ui/item-list';
import { ROW_INSETS } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';

const STATUS_OPTIONS = [
  { value: 'requested', label: 'Waiting' },
  { value: 'signed', label: 'Signed' },
] as const;

const EMPTY_STATES = {
  requested: {
    icon: 'draw',
    title: 'Nothing to sign',
    description: 'When someone asks for your signature, the document appears here.',
  },
  signed: {
    icon: 'verified',
    title: 'Nothing signed yet',
    description: 'Documents you sign stay here, with their sealed copies.',
  },
} as const;

export default function ToSignScreen(): ReactNode {
  const [status, setStatus] = useState<keyof typeof EMPTY_STATES>('requested');
  const tasksQuery = useApiList('listSignatureTasks', { status });

  return (
    <Screen>
      <TabHeader title="To sign">
        <Segments options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </TabHeader>
      <ItemList
        query={tasksQuery}
        separatorInset={ROW_INSETS.tile}
        renderItem={(task) => <SignatureTaskRow task={task} />}
        emptyState={<StateMessage {...EMPTY_STATES[status]} />}
      />
    </Screen>
  );
}
