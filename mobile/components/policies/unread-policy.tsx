import { type PolicySummary, UNREADABLE_FILE_MESSAGES } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { StateMessage } from '@/components/ui/state-message';
import { useApiQuery } from '@/hooks/use-api';
import { useHasAccess } from '@/hooks/use-workspace';

import { PolicyOverview } from './policy-overview';

const POLL_INTERVAL_MS = 3000;

/** A policy whose `status` is `reading` or `unreadable`. */
export function UnreadPolicy({
  policy,
  onRefresh,
}: {
  policy: PolicySummary;
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const isAdmin = useHasAccess('admin');
  // Polls too, so that a missed `record:changed` cannot leave the screen waiting.
  useApiQuery(
    'getPolicy',
    { policyId: policy.id },
    { isEnabled: policy.status === 'reading', refetchIntervalMs: POLL_INTERVAL_MS },
  );
  return (
    <ScrollContent onRefresh={onRefresh}>
      <PolicyOverview policy={policy} />
      {policy.unreadableCause ? (
        <StateMessage
          icon="error-outline"
          tone="danger"
          title="Couldn’t read this policy"
          description={`${UNREADABLE_FILE_MESSAGES[policy.unreadableCause]} It isn’t used in reviews.`}
        >
          {isAdmin && (
            <Button label="Upload another PDF" isCompact onPress={() => router.replace('/settings/policies/new')} />
          )}
        </StateMessage>
      ) : (
        <StateMessage
          icon="policy"
          tone="agent"
          title="Reading the policy"
          description="Its rules will appear here. A scanned PDF can take a few minutes."
        >
          <Spinner />
        </StateMessage>
      )}
    </ScrollContent>
  );
}
