import type { AssistantMessage } from '@paraph/api-schema';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { DaySeparator } from '@/components/conversation/timeline-separators';
import { Spinner } from '@/components/ui/spinner';
import type { AssistantState } from '@/hooks/use-assistant';

import { AnsweredMessage, PendingMessage } from './assistant-message';

/** The list is inverted, so its end stays in view when an answer arrives or the keyboard opens. */
export function AssistantTimeline({ assistant }: { assistant: AssistantState }): ReactNode {
  const { query, pendingText, sendMessage } = assistant;
  const listRef = useRef<FlatList<AssistantMessage>>(null);

  useEffect(() => {
    if (pendingText) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [pendingText]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={query.data}
      keyExtractor={(message) => message.id}
      renderItem={({ item: message, index }) => {
        const olderMessage = query.data?.[index + 1];
        const isFirstOfDay = !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt);
        return (
          <View>
            {isFirstOfDay && <DaySeparator timestamp={message.createdAt} />}
            <AnsweredMessage message={message} onChoose={index === 0 ? sendMessage : undefined} />
          </View>
        );
      }}
      ListHeaderComponent={pendingText ? <PendingMessage text={pendingText} /> : null}
      ListFooterComponent={query.isLoadingNextPage ? <Spinner /> : null}
      initialNumToRender={4}
      onEndReached={query.loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
