import type { Message } from './message';

type MessagePath = `/chats/${string}?messageId=${string}` | `/chats/${string}/threads/${string}?messageId=${string}`;

/** The app's route that shows a message in its conversation or thread. */
export function getMessagePath({
  id,
  conversationId,
  parentId,
}: Pick<Message, 'id' | 'conversationId' | 'parentId'>): MessagePath {
  return parentId
    ? `/chats/${conversationId}/threads/${parentId}?messageId=${id}`
    : `/chats/${conversationId}?messageId=${id}`;
}
