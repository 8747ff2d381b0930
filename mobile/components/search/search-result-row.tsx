import type { SearchResult } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { DocumentResult } from './results/document-result';
import { FileResult } from './results/file-result';
import { GroupResult } from './results/group-result';
import { MemberResult } from './results/member-result';
import { MessageResult } from './results/message-result';

export function SearchResultRow({ result }: { result: SearchResult }): ReactNode {
  switch (result.type) {
    case 'member':
      return <MemberResult result={result} />;
    case 'conversation':
      return <GroupResult result={result} />;
    case 'document':
      return <DocumentResult result={result} />;
    case 'message':
      return <MessageResult result={result} />;
    case 'file':
      return <FileResult result={result} />;
  }
}
