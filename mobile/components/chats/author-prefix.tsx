import type { ReactNode } from 'react';

import { useAuthorName } from '@/hooks/use-author-name';
import { getFirstName } from '@/lib/format/text';

/** "Ada: ", for use inside a `Text`. A null `authorId` has no prefix, because an agent's text names the agent. */
export function AuthorPrefix({ authorId }: { authorId: string | null }): ReactNode {
  const authorName = useAuthorName(authorId);
  return authorId && `${getFirstName(authorName)}: `;
}
