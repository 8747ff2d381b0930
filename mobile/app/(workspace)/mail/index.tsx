import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MailList } from '@/components/mail/mail-list';
import { NoMailboxMessage } from '@/components/mail/no-mailbox-message';
import { StackHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function MailScreen(): ReactNode {
  const query = useApiQuery('getMailbox', {});
  const mailbox = query.data?.mailbox;
  return (
    <Screen>
      <StackHeader
        title="Mail"
        actions={
          mailbox && (
            <IconButton icon="settings" label="Mailbox settings" onPress={() => router.push('/settings/mailbox')} />
          )
        }
      />
      {mailbox ? <MailList mailbox={mailbox} /> : <QueryView query={query}>{() => <NoMailboxMessage />}</QueryView>}
    </Screen>
  );
}
