import type { AssistantMessage, ChoiceSelection } from '@paraph/api-schema';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playLightHaptic } from '@/components/ui/haptics';
import type { ListQueryState } from '@/components/ui/item-list';
import type { ChatAddress } from '@/lib/chat/chat-address';
import { getErrorMessage } from '@/lib/errors';
import { getTimeZone } from '@/lib/format/time-zone';

import { useApiList, useApiMutation } from './use-api';
import { useChatEngine, useDraft } from './use-chat';

export interface AssistantState {
  /** Newest first. */
  query: ListQueryState<AssistantMessage>;
  draftText: string;
  /** The message that waits for its answer. */
  pendingText: string | undefined;
  errorMessage: string | undefined;
  setDraftText(text: string): void;
  sendDraft(): void;
  /** Sends a suggestion or a choice, and leaves the draft as it is. */
  sendMessage(text: string, selection?: ChoiceSelection): void;
}

interface SendAttempt {
  idempotencyKey: string;
  text: string;
  selection?: ChoiceSelection;
  errorMessage?: string;
}

/** The draft is stored with those of the chats, so it survives a restart. */
const DRAFT_ADDRESS: ChatAddress = { conversationId: 'assistant', parentId: null };

export function useAssistant(): AssistantState {
  // The answers embed records of most types, so a hidden tab would refetch after almost every change.
  const query = useApiList('listAssistantMessages', { timeZone: getTimeZone() }, { isEnabled: useIsFocused() });
  const askAssistant = useApiMutation('askAssistant');
  const { drafts } = useChatEngine();
  const draftText = useDraft(DRAFT_ADDRESS);
  const [lastAttempt, setLastAttempt] = useState<SendAttempt>();
  // State alone would miss a second tap that arrives before the next render.
  const isSendingRef = useRef(false);
  const isAnswered = query.data?.some(({ idempotencyKey }) => idempotencyKey === lastAttempt?.idempotencyKey);
  const openAttempt = isAnswered ? undefined : lastAttempt;

  async function submitMessage(text: string, selection?: ChoiceSelection, onFailure?: () => void): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    // Only the response may have been lost, so a repeated message keeps its idempotencyKey.
    const isRetry = openAttempt?.text === text && openAttempt.selection?.choiceId === selection?.choiceId;
    const attempt = { text, selection, idempotencyKey: isRetry ? openAttempt.idempotencyKey : randomUUID() };
    playLightHaptic();
    setLastAttempt(attempt);
    await askAssistant({ ...attempt, timeZone: getTimeZone() }).then(
      ({ answers }) => {
        setLastAttempt(undefined);
        AccessibilityInfo.announceForAccessibility(answers.map((answer) => answer.text).join(' '));
      },
      (error: unknown) => {
        setLastAttempt({ ...attempt, errorMessage: getErrorMessage(error) });
        onFailure?.();
      },
    );
    isSendingRef.current = false;
  }

  function sendDraft(): void {
    if (isSendingRef.current) return;
    const text = drafts.takeText(DRAFT_ADDRESS);
    if (text) void submitMessage(text, undefined, () => drafts.prependText(DRAFT_ADDRESS, text));
  }

  return {
    query,
    draftText,
    pendingText: openAttempt?.errorMessage ? undefined : openAttempt?.text,
    errorMessage: openAttempt?.errorMessage,
    setDraftText: (text) => drafts.setText(DRAFT_ADDRESS, text),
    sendDraft,
    sendMessage: (text, selection) => void submitMessage(text, selection),
  };
}
