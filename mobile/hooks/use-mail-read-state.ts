import type { MailItem } from '@paraph/api-schema';
import { useEffect, useEffectEvent, useRef } from 'react';

import { ignoreError } from '@/lib/errors';

import { useApiMutation } from './use-api';

/** Marks `mail` as read while it is open, and returns a function that marks it as unread. */
export function useMailReadState({ id: mailItemId, isRead }: MailItem): () => Promise<unknown> {
  const markMailItem = useApiMutation('markMailItem');
  const isKeptUnreadRef = useRef(false);

  const markAsRead = useEffectEvent(() => {
    // After a failure the mail stays unread, which the list shows.
    if (!isKeptUnreadRef.current) markMailItem({ mailItemId, isRead: true }).catch(ignoreError);
  });
  useEffect(() => {
    if (!isRead) markAsRead();
  }, [isRead]);

  return () => {
    isKeptUnreadRef.current = true;
    return markMailItem({ mailItemId, isRead: false });
  };
}
