/** Where a message is posted: a conversation, or with `parentId` one of its threads. */
export interface ChatAddress {
  conversationId: string;
  parentId: string | null;
}

export function getAddressKey({ conversationId, parentId }: ChatAddress): string {
  return parentId ? `${conversationId}/${parentId}` : conversationId;
}

export function isSameAddress(first: ChatAddress, second: ChatAddress): boolean {
  return first.conversationId === second.conversationId && first.parentId === second.parentId;
}
