import { type Mailbox, MAX_CACHED_MAIL_ITEMS } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { formatDateTime } from '@/lib/format/dates';
import { allowAddressBreaks } from '@/lib/format/text';

import { openMailboxForm } from '../mail-navigation';
import { SyncStatus } from '../sync-status';

const STATUS_TILES = {
  syncing: { icon: 'sync', tone: 'info' },
  ready: { icon: 'mark-email-read', tone: 'success' },
  failed: { icon: 'sync-problem', tone: 'danger' },
} as const;

const FOOTNOTE = `Paraph keeps a copy of the newest ${MAX_CACHED_MAIL_ITEMS.toLocaleString('en-US')} messages in your inbox. Only you see them.`;

export function MailboxSettings({ mailbox }: { mailbox: Mailbox }): ReactNode {
  const { settings, status, syncedAt } = mailbox;
  const refreshMailbox = useApiMutation('refreshMailbox');
  const disconnectMailbox = useApiMutation('disconnectMailbox');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {status !== 'ready' && <SyncStatus mailbox={mailbox} />}
      <RowGroup footnote={FOOTNOTE}>
        <Row
          leading={<IconTile {...STATUS_TILES[status]} />}
          title={allowAddressBreaks(settings.emailAddress)}
          subtitle={syncedAt ? `Last synced ${formatDateTime(syncedAt)}` : 'Not synced yet'}
        />
        <Row title="Incoming" value={settings.imapHost} />
        <Row title="Outgoing" value={settings.smtpHost} />
      </RowGroup>
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row icon="sync" title="Sync now" color="primary" onPress={() => refreshMailbox({})} />
        <Row icon="edit" title="Change password or servers" color="primary" onPress={openMailboxForm} />
        <Row icon="link-off" title="Disconnect" color="danger" onPress={() => setIsConfirming(true)} />
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Disconnect this mailbox?"
        description="Paraph deletes your password and its copy of your mail. The mailbox itself stays as it is."
        confirmLabel="Disconnect mailbox"
        isDestructive
        onConfirm={() => disconnectMailbox({})}
      />
    </>
  );
}
