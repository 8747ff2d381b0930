import type { SearchResult } from '@paraph/api-schema';
import type { ReactElement } from 'react';

import { DocumentResult } from './results/document-result';
import { FileResult } from './results/file-result';
import { GroupResult } from './results/group-result';
import { MemberResult } from './results/member-result';
import { MessageResult } from './results/message-result';
import { TaskResult } from './results/task-result';

export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  switch (result.type) {
    case 'member':
      return <MemberResult result={result} />;
    case 'conversation':
      return <GroupResult result={result} />;
    case 'document':
      return <DocumentResult result={result} />;
    case 'task':
      return <TaskResult result={result} />;
    case 'message':
      return <MessageResult result={result} />;
    case 'file':
      return <FileResult result={result} />;
  }
}
