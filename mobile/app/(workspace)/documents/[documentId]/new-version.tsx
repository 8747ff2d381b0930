import type { ReactNode } from 'react';

import { VersionForm } from '@/components/documents/forms/version-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useRouteDocument } from '@/hooks/use-route-document';

export default function NewVersionScreen(): ReactNode {
  const query = useRouteDocument();
  return (
    <QueryScreen title="New version" query={query}>
      {(document) => <VersionForm document={document} />}
    </QueryScreen>
  );
}
