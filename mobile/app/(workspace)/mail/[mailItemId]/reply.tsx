import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReplyForm } from '@/components/mail/reply-form';
import { QueryScreen } from '@/components/ui/query-screen';
import { useApiQuery } from '@/hooks/use-api';

export default function MailReplyScreen(): ReactNode {
  const { mailItemId } = useLocalSearchParams<{ mailItemId: string }>();
  const query = useApiQuery('getMailItem', { mailItemId });
  return (
    <QueryScreen title="Reply" query={query}>
      {(mail) => <ReplyForm mail={mail} />}
    </QueryScreen>
  );
}
