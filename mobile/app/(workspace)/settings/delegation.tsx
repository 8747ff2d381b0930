import type { ReactNode } from 'react';

import { DelegationForm } from '@/components/approval-settings/delegation-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function DelegationScreen(): ReactNode {
  // A stored copy could fill the form with a period that has ended since.
  const query = useApiQuery('getDelegation', {}, { isTransient: true });
  return (
    <QueryScreen title="Delegation" query={query}>
      {({ delegation }) => <DelegationForm delegation={delegation} />}
    </QueryScreen>
  );
}
