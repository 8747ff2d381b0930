import type { ReactNode } from 'react';

import { NoMailboxMessage } from '@/components/mail/no-mailbox-message';
import { MailboxSettings } from '@/components/mail/settings/mailbox-settings';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { useApiQuery } from '@/hooks/use-api';

export default function MailboxSettingsScreen(): ReactNode {
  const query = useApiQuery('getMailbox', {});
  return (
    <Screen>
      <StackHeader title="Mailbox" />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ mailbox }) => (
          <ScrollContent onRefresh={query.refetch}>
            {mailbox ? <MailboxSettings mailbox={mailbox} /> : <NoMailboxMessage />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
