import type { ReactNode } from 'react';

import { useAuthorName } from '@/hooks/use-author-name';
import { getFirstName } from '@/lib/format/text';

/** "Ada: ", for use inside a `Text`. */
export function AuthorPrefix({ authorId }: { authorId: string | null }): ReactNode {
  return `${getFirstName(useAuthorName(authorId))}: `;
}
