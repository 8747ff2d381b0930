import { formatMemberName } from '@/lib/members/member-directory';

import { useMember } from './use-members';
import { useCurrentMember } from './use-workspace';

/** The author of a message as a list names them. `authorId` is null for an agent's message. */
export function useAuthorName(authorId: string | null): string {
  const author = useMember(authorId);
  const currentMember = useCurrentMember();
  if (!authorId) return 'Agent';
  return authorId === currentMember.id ? 'You' : formatMemberName(author);
}
