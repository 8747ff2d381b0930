import type { HighlightedText } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { SummaryLine } from '@/components/chats/summary-row';

import { Highlights } from '../highlights';

export function ContentExcerpt({ excerpt }: { excerpt: HighlightedText | null }): ReactNode {
  if (!excerpt) return null;
  return (
    <SummaryLine lineCount={2}>
      <Highlights excerpt={excerpt} variant="secondary" />
    </SummaryLine>
  );
}
