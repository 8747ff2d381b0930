import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChangedPassages, PassagesSkeleton } from '@/components/documents/changed-passages';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function VersionChangesScreen(): ReactNode {
  const params = useLocalSearchParams<{ documentId: string; versionNumber: string }>();
  const versionNumber = Number(params.versionNumber);
  const query = useApiQuery('getVersionChanges', { documentId: params.documentId, versionNumber });

  return (
    <Screen>
      <StackHeader title="What changed" subtitle={`From version ${versionNumber - 1} to ${versionNumber}`} />
      <QueryView query={query} skeleton={<PassagesSkeleton />}>
        {(changes) => <ChangedPassages changes={changes} refetch={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
