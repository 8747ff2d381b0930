import type { EmptyOutput, TypingEvent } from '@paraph/api-schema';

import type { MemberContext } from '#infrastructure/context';
import type { RateLimit } from '#infrastructure/rate-limiter';

import { assertThreadRoot, requireVisibleMessage } from './message-queries';
import { getRecipientIds, getViewers, listParticipants, requireParticipant } from './participants';

const TYPING_EVENTS_PER_MEMBER: RateLimit = { name: 'typing-events', maxAttempts: 120, windowMinutes: 1 };

export async function relayTyping(
  { database, member, rateLimiter, realtime }: MemberContext,
  { conversationId, parentId }: Omit<TypingEvent, 'memberId'>,
): Promise<EmptyOutput> {
  rateLimiter.consumeBatchedAttempt(TYPING_EVENTS_PER_MEMBER, member.id);
  const participants = await listParticipants(database, [conversationId]);
  requireParticipant(participants, member.id);
  const root = parentId ? await requireVisibleMessage(database, member.id, parentId) : undefined;
  if (root) assertThreadRoot(root, conversationId);

  const viewers = root ? getViewers(participants, root.sequenceNumber) : participants;
  const recipientIds = getRecipientIds(viewers).filter((id) => id !== member.id);
  realtime.emitEvent(recipientIds, 'typing', { conversationId, parentId, memberId: member.id });
  return {};
}
