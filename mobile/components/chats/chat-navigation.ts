import { getMessagePath, type Message } from '@paraph/api-schema';
import { router } from 'expo-router';

/** Opens the conversation or thread of a message, scrolled to it. */
export function openMessage(message: Pick<Message, 'id' | 'conversationId' | 'parentId'>): void {
  router.push(getMessagePath(message));
}
