import type { MailReply } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatDateTime } from '@/lib/format/dates';
import { formatNames } from '@/lib/mail/mail-text';

export function SentReplyCard({ reply }: { reply: MailReply }): ReactNode {
  const { text, recipients, rejectedAddresses, sentAt } = reply;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon="reply" size="small" />
        <View className="flex-1">
          <Text variant="label">You replied {formatDateTime(sentAt)}</Text>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            To {formatNames(recipients)}
          </Text>
        </View>
      </View>
      <Text selectable>{text}</Text>
      {rejectedAddresses.length > 0 && (
        <Notice tone="warning" message={`Your mail server didn’t accept ${rejectedAddresses.join(', ')}.`} />
      )}
    </Card>
  );
}
