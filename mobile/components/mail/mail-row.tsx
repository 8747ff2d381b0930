import type { MailItem } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatListTime } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { getSenderName, getSubjectText } from '@/lib/mail/mail-text';

export function MailRow({ mail }: { mail: MailItem }): ReactNode {
  const { isRead, isAnswered, hasAttachments, snippet } = mail;
  const senderName = getSenderName(mail);
  const subjectText = getSubjectText(mail);
  const timeText = formatListTime(mail.receivedAt, useCurrentTime());
  const stateText = joinDetails(isAnswered && 'Answered', hasAttachments && 'Has attachments');

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(!isRead && 'Unread', senderName, subjectText, timeText, stateText, snippet)}
      onPress={() => router.push(`/mail/${mail.id}`)}
      className="flex-row gap-3 px-4 py-3 active:opacity-60"
    >
      <Avatar name={senderName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="label" weight={isRead ? 'regular' : 'bold'} numberOfLines={1} className="flex-1">
            {senderName}
          </Text>
          <Text variant="caption" color={isRead ? 'muted' : 'primary'} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {timeText}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Text variant="secondary" weight={isRead ? 'regular' : 'semibold'} numberOfLines={1} className="flex-1">
            {subjectText}
          </Text>
          {isAnswered && <Icon name="reply" size={16} />}
          {hasAttachments && <Icon name="attach-file" size={16} />}
          {!isRead && <View className="h-2.5 w-2.5 rounded-full bg-primary-fill" />}
        </View>
        {snippet ? (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {snippet}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
