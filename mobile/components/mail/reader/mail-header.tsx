import type { MailDetails } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { formatListTime, formatLongDate, formatTime } from '@/lib/format/dates';
import { formatAddresses, getSenderName } from '@/lib/mail/mail-text';

/** The sender. A tap shows the recipients and the full date. */
export function MailHeader({ mail }: { mail: MailDetails }): ReactNode {
  const { from, to, cc, receivedAt } = mail;
  const [isExpanded, setIsExpanded] = useState(false);
  const details = [
    { label: 'From', value: formatAddresses(from ? [from] : []) },
    { label: 'To', value: formatAddresses(to) },
    { label: 'Cc', value: formatAddresses(cc) },
    { label: 'Date', value: `${formatLongDate(receivedAt)}, ${formatTime(receivedAt)}` },
  ].filter(({ value }) => value !== '');

  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint="Shows the recipients"
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={getSenderName(mail)} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {getSenderName(mail)}
          </Text>
          {from?.name ? (
            <Text variant="secondary" color="muted" numberOfLines={1} ellipsizeMode="middle">
              {from.address}
            </Text>
          ) : null}
        </View>
        <View className="items-end">
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatListTime(receivedAt)}
          </Text>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} />
        </View>
      </Pressable>
      {isExpanded && (
        <View className="gap-2 rounded-field bg-nested p-3">
          {details.map(({ label, value }) => (
            <View key={label}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="secondary" selectable>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
