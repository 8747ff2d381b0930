import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MailRegistration } from '@/components/agents/records/mail-registration';
import { MailActions } from '@/components/mail/reader/mail-actions';
import { MailBody } from '@/components/mail/reader/mail-body';
import { MailFileRow } from '@/components/mail/reader/mail-file-row';
import { MailHeader } from '@/components/mail/reader/mail-header';
import { MailSkeleton } from '@/components/mail/reader/mail-skeleton';
import { SentReplyCard } from '@/components/mail/reader/sent-reply-card';
import { Card } from '@/components/ui/card';
import { ScreenTitle, StackHeader } from '@/components/ui/headers';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useApiQuery } from '@/hooks/use-api';
import { getSubjectText } from '@/lib/mail/mail-text';

export default function MailReaderScreen(): ReactNode {
  const { mailItemId } = useLocalSearchParams<{ mailItemId: string }>();
  const query = useApiQuery('getMailItem', { mailItemId });
  return (
    <Screen>
      <StackHeader actions={query.data && <MailActions mail={query.data} />} />
      <QueryView query={query} skeleton={<MailSkeleton />}>
        {(mail) => (
          <MailRegistration mail={mail}>
            <ScreenTitle title={getSubjectText(mail)} />
            <Card className="gap-2 p-4">
              <MailHeader mail={mail} />
              <MailBody body={mail.body} inlineImages={mail.inlineImages} />
              {mail.files.map((file, index) => (
                <MailFileRow key={index} file={file} />
              ))}
            </Card>
            {mail.replies.map((reply) => (
              <SentReplyCard key={reply.id} reply={reply} />
            ))}
          </MailRegistration>
        )}
      </QueryView>
    </Screen>
  );
}
