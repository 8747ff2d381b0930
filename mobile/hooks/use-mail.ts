import type { Mailbox, MailItem } from '@paraph/api-schema';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useApiMutation } from './use-api';

/** Checks for new mail when the list opens. A failed mailbox is left alone, since its password may be refused. */
export function useInitialRefresh({ status }: Mailbox): void {
  const refreshMailbox = useApiMutation('refreshMailbox');
  const startRefresh = useEffectEvent(() => {
    // The user did not ask for this, and the offline banner or the mailbox's status already shows a failure.
    if (status === 'ready') refreshMailbox({}).catch(() => {});
  });
  useEffect(() => startRefresh(), []);
}

/** Marks `mail` as read while it is open, and returns a function that marks it as unread. */
export function useReadState({ id: mailItemId, isRead }: MailItem): () => Promise<unknown> {
  const markMailItem = useApiMutation('markMailItem');
  const isKeptUnreadRef = useRef(false);

  const markAsRead = useEffectEvent(() => {
    // After a failure the mail stays unread, which the list shows.
    if (!isKeptUnreadRef.current) markMailItem({ mailItemId, isRead: true }).catch(() => {});
  });
  useEffect(() => {
    if (!isRead) markAsRead();
  }, [isRead]);

  return () => {
    isKeptUnreadRef.current = true;
    return markMailItem({ mailItemId, isRead: false });
  };
}
