import type { EmptyOutput, TypingEvent } from '@paraph/api-schema';

import type { MemberContext } from '#infrastructure/context';

import { assertThreadRoot, requireVisibleMessage } from './message-queries';
import { getRecipientIds, getViewers, listParticipants, requireParticipant } from './participants';

export async function relayTyping(
  { database, member, realtime }: MemberContext,
  { conversationId, parentId }: Omit<TypingEvent, 'memberId'>,
): Promise<EmptyOutput> {
  const participants = await listParticipants(database, [conversationId]);
  requireParticipant(participants, member.id);
  const root = parentId ? await requireVisibleMessage(database, member.id, parentId) : undefined;
  if (root) assertThreadRoot(root, conversationId);

  const viewers = root ? getViewers(participants, root.sequenceNumber) : participants;
  const recipientIds = getRecipientIds(viewers).filter((id) => id !== member.id);
  realtime.emitEvent(recipientIds, 'typing', { conversationId, parentId, memberId: member.id });
  return {};
}
