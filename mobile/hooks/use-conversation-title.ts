import type { ConversationSummary } from '@paraph/api-schema';

import { formatMemberName } from '@/lib/members/member-directory';

import { useMember } from './use-members';

/** A group's title, or the name of the other person in a direct chat. */
export function useConversationTitle({
  title,
  peerMemberId,
}: Pick<ConversationSummary, 'title' | 'peerMemberId'>): string {
  const peer = useMember(peerMemberId);
  return title ?? formatMemberName(peer);
}
