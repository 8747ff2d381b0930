import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FlashListCell } from '@/components/ui/flash-list-cell';
import { useChatEngine } from '@/hooks/use-chat';
import { usePageLoader } from '@/hooks/use-page-loader';
import { useReadMarking } from '@/hooks/use-read-marking';
import type { TimelineState } from '@/hooks/use-timeline';
import { findInitialRowIndex, type TimelineRow } from '@/lib/chat/timeline-rows';

import { JumpButton } from './jump-button';
import { PageIndicator } from './page-indicator';
import { RowHighlight } from './row-highlight';
import { TimelineRowView } from './timeline-row-view';

/** Within this fraction of the list's height from its end, the list follows new messages and the keyboard. */
const FOLLOW_THRESHOLD = 0.3;
const END_TOLERANCE = 8;
/** The next page is requested this many list heights before an edge. */
const PAGING_THRESHOLD = 2;
const CONTENT_STYLE = { paddingBottom: 6 };

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  timelineState: TimelineState;
  rows: TimelineRow[];
}

export function MessageList({ ref, timelineState, rows }: MessageListProps): ReactNode {
  const { address, timeline, error, refetch, clearAnchor } = timelineState;
  const { timelines } = useChatEngine();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [initialRowIndex] = useState(() => findInitialRowIndex(rows, address.anchorId));
  const [highlightedId, setHighlightedId] = useState(address.anchorId);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const reportVisibleRows = useReadMarking(address);
  const olderPage = usePageLoader(() => timelines.loadOlderMessages(address));
  const newerPage = usePageLoader(() => timelines.loadNewerMessages(address));
  const isAnimated = !useReducedMotion();
  const hasLayoutRef = useRef(false);
  // isPinned holds from reaching the end until the user scrolls up.
  const scrollStateRef = useRef({ offset: 0, isPinned: false });
  const hasNewer = timeline?.hasNewer ?? false;
  const isAtLatest = isNearEnd && !hasNewer;

  function scrollToLatest(): void {
    if (hasNewer) clearAnchor();
    else listRef.current?.scrollToEnd({ animated: isAnimated });
  }

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  /** Keeps the last message in view while the keyboard or a growing composer shrinks the list. */
  function handleLayout(): void {
    if (hasLayoutRef.current && isAtLatest) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    hasLayoutRef.current = true;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsNearEnd(distanceFromEnd <= FOLLOW_THRESHOLD * layoutMeasurement.height);
    const { offset, isPinned } = scrollStateRef.current;
    scrollStateRef.current = {
      offset: contentOffset.y,
      isPinned: !hasNewer && (distanceFromEnd <= END_TOLERANCE || (isPinned && contentOffset.y >= offset)),
    };
  }

  /** FlashList follows new rows, but misses a row that grows just after it scrolled, as when a card loads. */
  function handleContentSizeChange(): void {
    if (scrollStateRef.current.isPinned) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: isAnimated });
  }

  /** FlashList derives viewability from an estimated offset until it scrolls, which a short list never does. */
  function handleCommit(): void {
    const list = listRef.current;
    if (list && list.getChildContainerDimensions().height <= list.getWindowSize().height) reportVisibleRows(rows);
  }

  function clearHighlight(): void {
    setHighlightedId(null);
  }

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    const isHighlighted = row.type === 'message' && row.message.id === highlightedId;
    return (
      <>
        {isHighlighted && <RowHighlight onEnd={clearHighlight} />}
        <TimelineRowView row={row} />
      </>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!timeline) return <PageIndicator hasFailed={Boolean(error)} onRetry={refetch} />;
    return hasNewer ? <PageIndicator hasFailed={newerPage.hasFailed} onRetry={newerPage.retryLoading} /> : null;
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        CellRendererComponent={FlashListCell}
        // FlashList also throws when the rows shrink below this index before its first layout is complete.
        initialScrollIndex={initialRowIndex && Math.min(initialRowIndex, rows.length - 1)}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          animateAutoScrollToBottom: isAnimated,
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
        }}
        ListHeaderComponent={
          timeline?.hasOlder ? <PageIndicator hasFailed={olderPage.hasFailed} onRetry={olderPage.retryLoading} /> : null
        }
        ListFooterComponent={renderFooter()}
        onStartReached={olderPage.loadPage}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={hasNewer ? newerPage.loadPage : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onScroll={handleScroll}
        onContentSizeChange={handleContentSizeChange}
        onViewableItemsChanged={({ viewableItems }) =>
          reportVisibleRows(viewableItems.flatMap(({ item }) => item ?? []))
        }
        onCommitLayoutEffect={handleCommit}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtLatest && <JumpButton address={address} onPress={scrollToLatest} />}
    </View>
  );
}
