import type { AssistantMessage } from '@paraph/api-schema';
import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

interface AnswerAnchor {
  listRef: RefObject<FlatList<AssistantMessage> | null>;
  setListHeight(height: number): void;
  setNewestMessage(messageId: string, height: number): void;
  releaseAnchor(): void;
}

/** Scrolls an inverted list to the start of a new answer that is taller than the list, until the user scrolls. */
export function useAnswerAnchor(isSending: boolean): AnswerAnchor {
  const listRef = useRef<FlatList<AssistantMessage>>(null);
  const layoutRef = useRef({ listHeight: Infinity, messageId: '', messageHeight: 0, isAnchored: false });

  useEffect(() => {
    if (!isSending) return;
    layoutRef.current.isAnchored = false;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isSending]);

  function updateLayout(changes: Partial<typeof layoutRef.current>): void {
    const { listHeight, messageHeight, isAnchored } = Object.assign(layoutRef.current, changes);
    if (isAnchored)
      listRef.current?.scrollToOffset({ offset: Math.max(messageHeight - listHeight, 0), animated: false });
  }

  return {
    listRef,
    setListHeight: (listHeight) => updateLayout({ listHeight }),
    setNewestMessage(messageId, messageHeight) {
      if (messageId !== layoutRef.current.messageId) updateLayout({ messageId, messageHeight, isAnchored: true });
    },
    releaseAnchor: () => updateLayout({ isAnchored: false }),
  };
}
