import type { ConversationFilter } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ItemList } from '@/components/ui/item-list';
import { StateMessage } from '@/components/ui/state-message';
import { useApiList } from '@/hooks/use-api';
import { useCurrentWorkspace, useHasAccess } from '@/hooks/use-workspace';

import { ConversationRow } from './conversation-row';
import { InviteButton } from './invite-button';
import { CHAT_ROW_INSET } from './summary-row';

export function ConversationList({ filter }: { filter: ConversationFilter }): ReactNode {
  const conversations = useApiList('listConversations', { filter });
  return (
    <ItemList
      query={conversations}
      separatorInset={CHAT_ROW_INSET}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      emptyState={<EmptyConversationList filter={filter} />}
    />
  );
}

function EmptyConversationList({ filter }: { filter: ConversationFilter }): ReactNode {
  const isStaff = useHasAccess('staff');
  const workspace = useCurrentWorkspace();

  if (filter === 'unread') {
    return (
      <StateMessage
        icon="done-all"
        tone="success"
        title="All caught up"
        description="Chats with new messages appear here."
      />
    );
  }
  if (!isStaff) {
    return (
      <StateMessage
        icon="forum"
        title="No chats yet"
        description={`When ${workspace.name} adds you to a chat, it appears here.`}
      />
    );
  }
  const actions = (
    <>
      <Button label="New chat" isCompact onPress={() => router.push('/chats/new')} />
      <InviteButton variant="secondary" />
    </>
  );
  return filter === 'partners' ? (
    <StateMessage
      icon="handshake"
      tone="warning"
      title="No chats with partners"
      description="Suppliers and customers see only the chats you add them to."
    >
      {actions}
    </StateMessage>
  ) : (
    <StateMessage
      icon="forum"
      title="No chats yet — start one"
      description="Write to a colleague, or bring your team and partners into a group."
    >
      {actions}
    </StateMessage>
  );
}
