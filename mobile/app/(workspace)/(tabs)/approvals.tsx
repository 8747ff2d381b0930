import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DecidedList, SentList } from '@/components/approvals/past-approval-lists';
import { WaitingList } from '@/components/approvals/waiting-list';
import { TabHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useInbox } from '@/hooks/use-inbox';
import { formatCappedCount, joinDetails } from '@/lib/format/text';

export default function ApprovalsScreen(): ReactNode {
  const [scope, setScope] = useState<'waiting' | 'sent' | 'decided'>('waiting');
  const waitingCount = useInbox().data?.pendingApprovals.count ?? 0;

  return (
    <Screen>
      <TabHeader
        title="Approvals"
        actions={
          <IconButton
            icon="search"
            label="Search documents"
            color="foreground"
            onPress={() => router.push('/documents')}
          />
        }
      >
        <Segments
          options={[
            { value: 'waiting', label: joinDetails('Waiting', waitingCount > 0 && formatCappedCount(waitingCount)) },
            { value: 'sent', label: 'Sent by me' },
            { value: 'decided', label: 'Decided' },
          ]}
          value={scope}
          onChange={setScope}
        />
      </TabHeader>
      {scope === 'waiting' && <WaitingList />}
      {scope === 'sent' && <SentList />}
      {scope === 'decided' && <DecidedList />}
    </Screen>
  );
}
