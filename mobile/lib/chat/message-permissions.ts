import { isWithinEditWindow, type Message } from '@paraph/api-schema';

export interface MessagePermissions {
  isAuthor: boolean;
  canEdit: boolean;
  canDelete: boolean;
}

/** Decides what the message menu offers. The server checks each action again. */
export function getMessagePermissions(message: Message, memberId: string, currentTime: Date): MessagePermissions {
  const isAuthor = message.authorId === memberId;
  const canDelete = isAuthor && isWithinEditWindow(message, currentTime);
  return { isAuthor, canDelete, canEdit: canDelete && message.voiceDurationSec === null };
}
