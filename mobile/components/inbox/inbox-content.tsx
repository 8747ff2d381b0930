import type { Inbox } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DocumentRow } from '@/components/documents/document-row';
import { ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';

import { ApprovalsCard } from './approvals-card';
import { CountTile } from './count-tile';

export function InboxContent({ inbox }: { inbox: Inbox }): ReactNode {
  return (
    <>
      <ApprovalsCard {...inbox.pendingApprovals} />
      <View className="flex-row gap-2">
        <CountTile label="Unread chats" count={inbox.unreadChatCount} icon="forum" tone="info" href="/chats" />
      </View>
      <RowGroup title="Returned to you" separatorInset={ROW_INSETS.tile}>
        {inbox.returnedDocuments.items.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </>
  );
}
