import type { Mailbox } from '@paraph/api-schema';
import { useEffect, useEffectEvent } from 'react';

import { ignoreError } from '@/lib/errors';

import { useApiMutation } from './use-api';

/** Checks for new mail when the list opens. A failed mailbox is left alone, since its password may be rejected. */
export function useInitialMailRefresh({ status }: Mailbox): void {
  const refreshMailbox = useApiMutation('refreshMailbox');
  const startRefresh = useEffectEvent(() => {
    // The user did not ask for this, and the offline banner or the mailbox's status already shows a failure.
    if (status === 'ready') refreshMailbox({}).catch(ignoreError);
  });
  useEffect(() => startRefresh(), []);
}
