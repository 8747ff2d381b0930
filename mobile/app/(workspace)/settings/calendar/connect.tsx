import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectionForm } from '@/components/calendar/connection-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function ConnectCalendarScreen(): ReactNode {
  const { connectionId } = useLocalSearchParams<{ connectionId?: string }>();
  const query = useApiQuery('listCalendarConnections', {});
  return (
    <QueryScreen title="Connect a calendar" query={query}>
      {({ connections }) => <ConnectionForm connection={connections.find(({ id }) => id === connectionId)} />}
    </QueryScreen>
  );
}
