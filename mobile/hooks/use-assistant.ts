import type { AssistantMessage, ChoiceSelection } from '@paraph/api-schema';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playLightHaptic } from '@/components/ui/haptics';
import type { ListQueryState } from '@/components/ui/item-list';
import type { ChatAddress } from '@/lib/chat/chat-address';
import type { Submission } from '@/lib/chat/submission';
import { getErrorMessage, ignoreError } from '@/lib/errors';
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

  // A request can reach the server although the app was killed or its response was lost.
  useEffect(() => {
    if (!draftText || !query.data) return;
    drafts.removeDeliveredText(
      DRAFT_ADDRESS,
      query.data.map(({ idempotencyKey }) => idempotencyKey),
    );
  }, [drafts, draftText, query.data]);

  /** Only the response may have been lost, so a repeated message keeps its idempotencyKey. */
  function createAttempt(text: string, selection?: ChoiceSelection): SendAttempt {
    const previousAttempt: SendAttempt | undefined = openAttempt ?? drafts.findReturnedText(DRAFT_ADDRESS);
    const isRetry = previousAttempt?.text === text && previousAttempt.selection?.choiceId === selection?.choiceId;
    return { text, selection, idempotencyKey: isRetry ? previousAttempt.idempotencyKey : randomUUID() };
  }

  async function submitAttempt(attempt: SendAttempt, draft?: Submission<string>): Promise<void> {
    isSendingRef.current = true;
    playLightHaptic();
    setLastAttempt(attempt);
    // A phone without free storage can still ask.
    await draft?.prepare().catch(ignoreError);
    await askAssistant({ ...attempt, timeZone: getTimeZone() }).then(
      ({ answers }) => {
        void draft?.commit();
        setLastAttempt(undefined);
        AccessibilityInfo.announceForAccessibility(answers.map((answer) => answer.text).join(' '));
      },
      (error: unknown) => {
        setLastAttempt({ ...attempt, errorMessage: getErrorMessage(error) });
        draft?.rollBack();
      },
    );
    isSendingRef.current = false;
  }

  function sendDraft(): void {
    const text = drafts.getTrimmedText(DRAFT_ADDRESS);
    if (isSendingRef.current || !text) return;
    const attempt = createAttempt(text);
    void submitAttempt(attempt, drafts.submitText(DRAFT_ADDRESS, attempt.idempotencyKey));
  }

  function sendMessage(text: string, selection?: ChoiceSelection): void {
    if (!isSendingRef.current) void submitAttempt(createAttempt(text, selection));
  }

  return {
    query,
    draftText,
    pendingText: openAttempt?.errorMessage ? undefined : openAttempt?.text,
    errorMessage: openAttempt?.errorMessage,
    setDraftText: (text) => drafts.setText(DRAFT_ADDRESS, text),
    sendDraft,
    sendMessage,
  };
}
