import type { ReactNode } from 'react';

import { ProviderForm } from '@/components/sign-on/provider-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function SignOnProviderScreen(): ReactNode {
  const query = useApiQuery('getSignOnSettings', {});
  return (
    <QueryScreen title="Identity provider" query={query}>
      {(settings) => <ProviderForm {...settings} />}
    </QueryScreen>
  );
}
