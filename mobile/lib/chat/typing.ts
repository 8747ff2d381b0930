import { TYPING_INTERVAL_MS, TYPING_TIMEOUT_MS, type TypingEvent } from '@paraph/api-schema';

import { getFirstName } from '@/lib/format/text';

import { type ChatAddress, getAddressKey } from './chat-address';
import { type ChatContext, setStateEntry } from './chat-context';
import type { CancelTimer } from './scheduling';

export class TypingTracker {
  private readonly context: ChatContext;
  private readonly throttledAddressKeys = new Set<string>();
  private readonly expiryTimers = new Map<string, CancelTimer>();

  constructor(context: ChatContext) {
    this.context = context;
  }

  /** Call it on every keystroke. */
  reportTyping({ conversationId, parentId }: ChatAddress): void {
    const addressKey = getAddressKey({ conversationId, parentId });
    if (this.throttledAddressKeys.has(addressKey)) return;
    this.throttledAddressKeys.add(addressKey);
    this.context.clock.startTimer(() => this.throttledAddressKeys.delete(addressKey), TYPING_INTERVAL_MS);
    this.context.transport.sendTyping({ conversationId, parentId });
  }

  receiveEvent({ memberId, ...address }: TypingEvent): void {
    const { clock, store } = this.context;
    if (memberId === this.context.memberId) return;
    const addressKey = getAddressKey(address);
    const memberIds = store.getState().typingMemberIds[addressKey] ?? [];
    if (!memberIds.includes(memberId)) setStateEntry(store, 'typingMemberIds', addressKey, [...memberIds, memberId]);

    const timerKey = `${addressKey}/${memberId}`;
    this.expiryTimers.get(timerKey)?.();
    const cancelTimer = clock.startTimer(() => this.removeMember(address, memberId), TYPING_TIMEOUT_MS);
    this.expiryTimers.set(timerKey, cancelTimer);
  }

  removeMember(address: ChatAddress, memberId: string): void {
    const addressKey = getAddressKey(address);
    const memberIds = this.context.store.getState().typingMemberIds[addressKey];
    if (!memberIds?.includes(memberId)) return;
    const remainingIds = memberIds.filter((id) => id !== memberId);
    setStateEntry(this.context.store, 'typingMemberIds', addressKey, remainingIds);
  }
}

export function formatTypingStatus(displayNames: string[]): string | null {
  const [firstName, secondName] = displayNames.map(getFirstName);
  if (displayNames.length === 0) return null;
  if (displayNames.length === 1) return `${firstName} is typing…`;
  if (displayNames.length === 2) return `${firstName} and ${secondName} are typing…`;
  return `${displayNames.length} people are typing…`;
}
