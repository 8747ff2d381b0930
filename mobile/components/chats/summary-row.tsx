import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Spinner } from '@/components/ui/spinner';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatListTime } from '@/lib/format/dates';

/** The `separatorInset` of rows whose `leading` is a large avatar. */
export const CHAT_ROW_INSET = 76;

interface SummaryRowProps {
  leading: ReactNode;
  /** Text, which may contain highlights. */
  title: ReactNode;
  titleLineCount?: number;
  titleAccessory?: ReactNode;
  timestamp?: string;
  /** May return a promise, as for `Button`. */
  onPress?: () => unknown;
  /** The lines under the title. */
  children: ReactNode;
}

/** The layout of a chat, a thread, a pinned message and a search result in a list. */
export function SummaryRow({
  leading,
  title,
  titleLineCount = 1,
  titleAccessory,
  timestamp,
  onPress,
  children,
}: SummaryRowProps): ReactNode {
  const { runAction, isPending } = useAsyncAction(onPress);
  const currentTime = useCurrentTime();
  return (
    <Pressable
      role="button"
      disabled={!onPress}
      onPress={runAction}
      className="flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
    >
      <View className="min-w-11 items-center">{leading}</View>
      <View className="flex-1 gap-0.5">
        <View className={clsx('flex-row gap-2', titleLineCount > 1 ? 'items-baseline' : 'items-center')}>
          <View className="flex-1 flex-row items-center gap-1.5">
            <Text variant="label" numberOfLines={titleLineCount} className="shrink">
              {title}
            </Text>
            {titleAccessory}
          </View>
          {timestamp ? (
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {formatListTime(timestamp, currentTime)}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
      {isPending && <Spinner />}
    </Pressable>
  );
}

interface SummaryLineProps {
  lineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function SummaryLine({ lineCount = 1, leading, trailing, children }: SummaryLineProps): ReactNode {
  return (
    <View className="min-h-5 flex-row items-center gap-1">
      {leading}
      <Text variant="secondary" color="muted" numberOfLines={lineCount} className="flex-1">
        {children}
      </Text>
      {trailing}
    </View>
  );
}
