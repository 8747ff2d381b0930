import type { ConversationSummary } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import { useHasAccess } from '@/hooks/use-workspace';

import { ConversationPreview } from './conversation-preview';
import { SummaryLine, SummaryRow } from './summary-row';
import { UnreadBadges } from './unread-badges';

export function ConversationRow({ conversation }: { conversation: ConversationSummary }): ReactNode {
  const title = useConversationTitle(conversation);
  const isStaff = useHasAccess('staff');

  return (
    <SummaryRow
      leading={<Avatar name={title} size="large" />}
      title={title}
      titleAccessory={
        <>
          {conversation.hasPartner && isStaff && <Badge label="Partner" tone="warning" />}
          {conversation.isMuted && (
            <View aria-label="Muted" collapsable={false}>
              <Icon name="notifications-off" size={15} />
            </View>
          )}
        </>
      }
      timestamp={conversation.lastMessageAt}
      onPress={() => router.push(`/chats/${conversation.id}`)}
    >
      <SummaryLine trailing={<UnreadBadges {...conversation} />}>
        <ConversationPreview conversation={conversation} />
      </SummaryLine>
    </SummaryRow>
  );
}
