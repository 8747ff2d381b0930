import type { MailDetails } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { navigateBack } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { useMailReadState } from '@/hooks/use-mail-read-state';

/** The reader's header buttons. Rendering them marks `mail` as read. */
export function MailActions({ mail }: { mail: MailDetails }): ReactNode {
  const markAsUnread = useMailReadState(mail);
  return (
    <>
      <IconButton icon="mark-email-unread" label="Mark as unread" onPress={() => markAsUnread().then(navigateBack)} />
      {mail.replyRecipients.to.length > 0 && (
        <IconButton icon="reply" label="Reply" onPress={() => router.push(`/mail/${mail.id}/reply`)} />
      )}
    </>
  );
}
