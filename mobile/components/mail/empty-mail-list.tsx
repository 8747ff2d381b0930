import type { Input, Mailbox } from '@paraph/api-schema';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { StateMessage } from '@/components/ui/state-message';

import { openMailboxForm } from './mail-navigation';

export type MailFilter = Input<'listMailItems'>['filter'];

const EMPTY_MESSAGES: Record<MailFilter | 'search', ComponentProps<typeof StateMessage>> = {
  all: { icon: 'inbox', title: 'Your inbox is empty', description: 'Pull down to check for new mail.' },
  unread: { icon: 'mark-email-read', tone: 'success', title: 'No unread mail', description: 'You’ve read everything.' },
  attachments: {
    icon: 'attach-file',
    title: 'No attachments',
    description: 'Mail that comes with a file appears here.',
  },
  search: { icon: 'search-off', title: 'No mail matches', description: 'Try a sender, a subject or a file name.' },
};

interface EmptyMailListProps {
  mailbox: Mailbox;
  listKind: keyof typeof EMPTY_MESSAGES;
  onResetFilters: () => void;
}

export function EmptyMailList({ mailbox, listKind, onResetFilters }: EmptyMailListProps): ReactNode {
  if (mailbox.status === 'ready' || mailbox.syncedCount > 0) {
    return (
      <StateMessage {...EMPTY_MESSAGES[listKind]}>
        {listKind !== 'all' && <Button label="Show all mail" variant="secondary" isCompact onPress={onResetFilters} />}
      </StateMessage>
    );
  }
  if (mailbox.failureMessage) {
    return (
      <StateMessage
        icon="sync-problem"
        tone="danger"
        title="Couldn’t sync your mail"
        description={mailbox.failureMessage}
      >
        <Button label="Reconnect" isCompact onPress={openMailboxForm} />
      </StateMessage>
    );
  }
  return (
    <StateMessage icon="sync" title="Syncing your mail" description="The newest mail appears here in a moment.">
      <Spinner />
    </StateMessage>
  );
}
