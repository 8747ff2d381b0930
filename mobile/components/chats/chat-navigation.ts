import type { Message } from '@paraph/api-schema';
import { router } from 'expo-router';

/** Opens the conversation or thread of a message, scrolled to it. */
export function openMessage({
  id,
  conversationId,
  parentId,
}: Pick<Message, 'id' | 'conversationId' | 'parentId'>): void {
  if (parentId) router.push(`/chats/${conversationId}/threads/${parentId}?messageId=${id}`);
  else router.push(`/chats/${conversationId}?messageId=${id}`);
}
