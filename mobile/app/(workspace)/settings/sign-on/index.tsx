import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProviderOverview } from '@/components/sign-on/provider-overview';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { useApiQuery } from '@/hooks/use-api';

export default function SignOnSettingsScreen(): ReactNode {
  const query = useApiQuery('getSignOnSettings', {});
  return (
    <Screen>
      <StackHeader title="Company sign-on" />
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {({ provider }) => (
          <ScrollContent onRefresh={query.refetch}>
            {provider ? (
              <ProviderOverview provider={provider} />
            ) : (
              <StateMessage
                icon="vpn-key"
                title="Sign-on is off"
                description="Let people sign in with their work account, through any OpenID Connect provider."
              >
                <Button label="Set up sign-on" isCompact onPress={() => router.push('/settings/sign-on/provider')} />
              </StateMessage>
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
