import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { DaySeparator } from '@/components/conversation/timeline-separators';
import { Spinner } from '@/components/ui/spinner';
import { useAnswerAnchor } from '@/hooks/use-answer-anchor';
import type { AssistantState } from '@/hooks/use-assistant';

import { AnsweredMessage, PendingMessage } from './assistant-message';

/** The list is inverted, so its end stays in view when an answer arrives or the keyboard opens. */
export function AssistantTimeline({ assistant }: { assistant: AssistantState }): ReactNode {
  const { query, pendingText, sendMessage } = assistant;
  const { listRef, setListHeight, setNewestMessage, releaseAnchor } = useAnswerAnchor(Boolean(pendingText));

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
          <View onLayout={({ nativeEvent }) => index === 0 && setNewestMessage(message.id, nativeEvent.layout.height)}>
            {isFirstOfDay && <DaySeparator timestamp={message.createdAt} />}
            <AnsweredMessage message={message} onChoose={index === 0 ? sendMessage : undefined} />
          </View>
        );
      }}
      ListHeaderComponent={pendingText ? <PendingMessage text={pendingText} /> : null}
      ListFooterComponent={query.isLoadingNextPage ? <Spinner /> : null}
      initialNumToRender={4}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onScrollBeginDrag={releaseAnchor}
      onEndReached={query.loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
