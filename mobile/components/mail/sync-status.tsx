import type { Mailbox } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

import { openMailboxForm } from './mail-navigation';

/** The progress or the failure of a mailbox that is not ready. */
export function SyncStatus({ mailbox }: { mailbox: Mailbox }): ReactNode {
  const { failureMessage, syncedCount, totalCount } = mailbox;
  if (failureMessage) {
    const action = { label: 'Reconnect', onPress: openMailboxForm };
    return <Notice tone="danger" icon="sync-problem" message={failureMessage} action={action} />;
  }
  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" weight="semibold">
          Syncing your mail
        </Text>
        {totalCount > 0 && (
          <Text variant="secondary" color="muted">
            {syncedCount.toLocaleString('en-US')} of {totalCount.toLocaleString('en-US')}
          </Text>
        )}
      </View>
      <ProgressBar label="Syncing your mail" progress={totalCount > 0 ? syncedCount / totalCount : 0} />
    </Card>
  );
}
