import type { CalendarConnection } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { formatDateTime } from '@/lib/format/dates';
import { capitalizeText, formatCount, joinDetails } from '@/lib/format/text';

import { openConnectionForm } from './calendar-navigation';

const STATUS_TILES = {
  syncing: { icon: 'sync', tone: 'info' },
  synced: { icon: 'event-available', tone: 'success' },
  failed: { icon: 'sync-problem', tone: 'danger' },
} as const;

export function ConnectionGroup({ connection }: { connection: CalendarConnection }): ReactNode {
  const { id, name, host, protocol, status, syncedAt, failureMessage, skippedEventCount } = connection;
  const disconnectCalendar = useApiMutation('disconnectCalendar');
  const [isConfirming, setIsConfirming] = useState(false);
  const lastSyncText = syncedAt ? capitalizeText(formatDateTime(syncedAt)) : 'Never';

  return (
    <>
      <RowGroup>
        <Row
          leading={<IconTile {...STATUS_TILES[status]} />}
          title={name}
          subtitle={joinDetails(protocol === 'ics' && 'Link', name !== host && host)}
        />
        {failureMessage ? (
          <View className="p-3">
            <Notice tone="danger" message={failureMessage} />
          </View>
        ) : null}
        <Row title="Last synced" value={status === 'syncing' ? 'Syncing now…' : lastSyncText} />
        {skippedEventCount > 0 && <Row title="Couldn’t be read" value={formatCount(skippedEventCount, 'event')} />}
        {status === 'failed' && (
          <Row icon="link" title="Reconnect" color="primary" onPress={() => openConnectionForm(id)} />
        )}
        <Row
          icon="link-off"
          title="Disconnect"
          aria-label={`Disconnect ${name}`}
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Disconnect this calendar?"
        description={`Paraph deletes its copy of the events of ${name}. The calendar itself stays as it is.`}
        confirmLabel="Disconnect calendar"
        isDestructive
        onConfirm={() => disconnectCalendar({ connectionId: id })}
      />
    </>
  );
}
