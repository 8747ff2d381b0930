import { type AssistantItem, type DocumentSummary, formatMoney, type MessageExcerpt } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { EventRow } from '@/components/calendar/event-row';
import { openMessage } from '@/components/chats/chat-navigation';
import { DocumentRow } from '@/components/documents/document-row';
import { MailRow } from '@/components/mail/mail-row';
import { TaskRow } from '@/components/tasks/task-row';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAuthorName } from '@/hooks/use-author-name';
import { useConversationTitle } from '@/hooks/use-conversation-title';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatTextPreview } from '@/lib/chats/message-preview';
import { DOCUMENT_KIND_LABELS, DOCUMENT_STATE_LABELS } from '@/lib/documents/document-labels';
import { formatAge, formatListTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';

export function ResultRow({ item }: { item: AssistantItem }): ReactNode {
  switch (item.type) {
    case 'document':
      return <DocumentResultRow document={item.record} />;
    case 'task':
      return <TaskRow task={item.record} />;
    case 'event':
      return <EventRow event={item.record} />;
    case 'mail':
      return <MailRow mail={item.record} />;
    case 'message':
      return <MessageExcerptRow message={item.record} />;
  }
}

function DocumentResultRow({ document }: { document: DocumentSummary }): ReactNode {
  const { amount, kind, state, pendingStep } = document;
  const currentTime = useCurrentTime();
  const ownerName = useAuthorName(document.ownerId);
  // The title of a leave request names only its dates.
  const kindText = kind === 'leave' ? ownerName : DOCUMENT_KIND_LABELS[kind];
  const subtitle = joinDetails(
    amount ? formatMoney(amount) : kindText,
    DOCUMENT_STATE_LABELS[state],
    pendingStep && formatAge(pendingStep.pendingSince, currentTime),
  );
  return <DocumentRow document={document} subtitle={subtitle} />;
}

function MessageExcerptRow({ message }: { message: MessageExcerpt }): ReactNode {
  const { authorId, conversationTitle, peerMemberId, text, fileNames } = message;
  const authorName = useAuthorName(authorId);
  const chatTitle = useConversationTitle({ title: conversationTitle, peerMemberId });
  const currentTime = useCurrentTime();
  return (
    <Pressable role="button" onPress={() => openMessage(message)} className="gap-0.5 px-4 py-2.5 active:opacity-60">
      <View className="flex-row items-center gap-2">
        <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1">
          <Text variant="secondary" weight="semibold">
            {authorName}
          </Text>
          {authorId !== peerMemberId && ` ${peerMemberId ? 'to' : 'in'} ${chatTitle}`}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatListTime(message.createdAt, currentTime)}
        </Text>
      </View>
      {text ? (
        <Text variant="secondary" numberOfLines={3}>
          {formatTextPreview(text)}
        </Text>
      ) : null}
      {fileNames.length > 0 && (
        <View className="flex-row items-center gap-1">
          <Icon name="attach-file" size={16} />
          <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1">
            {fileNames.join(', ')}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
