import type { OutboxEntry } from '@/lib/chat/outbox-entry';

/** Covers the conversation and its threads. */
export function getOutboxStatus(outbox: OutboxEntry[], conversationId: string): 'empty' | 'sending' | 'failed' {
  const entries = outbox.filter((entry) => entry.conversationId === conversationId);
  if (entries.length === 0) return 'empty';
  return entries.some((entry) => entry.errorMessage !== null) ? 'failed' : 'sending';
}
