import type { ReactNode } from 'react';

import { MailboxForm } from '@/components/mail/settings/mailbox-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function ConnectMailboxScreen(): ReactNode {
  const query = useApiQuery('getMailbox', {});
  return (
    <QueryScreen title="Connect a mailbox" query={query}>
      {({ mailbox }) => <MailboxForm mailbox={mailbox} />}
    </QueryScreen>
  );
}
