import type { SearchResult } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SummaryLine, SummaryRow } from '@/components/chats/summary-row';
import { DocumentKindTile } from '@/components/documents/document-kind-tile';
import { DOCUMENT_KIND_LABELS, DOCUMENT_STATE_LABELS } from '@/lib/documents/document-labels';
import { joinDetails } from '@/lib/format/text';

import { Highlights } from '../highlights';
import { ContentExcerpt } from './content-excerpt';

export function DocumentResult({ result }: { result: SearchResult<'document'> }): ReactNode {
  const { id, kind, state, contentExcerpt } = result;
  const matchHint = result.isContentMatch && !contentExcerpt && 'Found in the text';
  return (
    <SummaryRow
      leading={<DocumentKindTile kind={kind} />}
      title={<Highlights excerpt={result.excerpt} variant="label" />}
      titleLineCount={2}
      timestamp={result.updatedAt}
      onPress={() => router.push(`/documents/${id}`)}
    >
      <SummaryLine>{joinDetails(DOCUMENT_KIND_LABELS[kind], DOCUMENT_STATE_LABELS[state], matchHint)}</SummaryLine>
      <ContentExcerpt excerpt={contentExcerpt} />
    </SummaryRow>
  );
}
