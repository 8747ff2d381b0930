import type { CalendarEvent } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { TONES } from '@/constants/theme';
import { formatEventLabel, formatEventTime, getEventCaption } from '@/lib/calendar/event-text';
import { joinDetails } from '@/lib/format/text';

import { openEvent } from './calendar-navigation';
import { getEventAppearance } from './event-appearance';

interface EventTileProps {
  event: CalendarEvent;
  lineCount?: number;
  style?: ViewStyle;
}

/** An event in the day view. */
export function EventTile({ event, lineCount = 1, style }: EventTileProps): ReactNode {
  const { tone, barClassName } = getEventAppearance(event);
  const textProps = { color: TONES[tone].color, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };
  return (
    <Pressable
      role="button"
      aria-label={formatEventLabel(event)}
      onPress={() => openEvent(event.id)}
      className="min-h-11 p-px active:opacity-60"
      style={style}
    >
      <View
        className={clsx('shrink grow flex-row gap-2 overflow-hidden rounded-badge pr-1', TONES[tone].tintClassName)}
      >
        <View className={clsx('w-1', barClassName)} />
        <View className="flex-1 py-[3px]">
          <Text variant="secondary" weight="semibold" numberOfLines={lineCount} {...textProps}>
            {event.title}
          </Text>
          <Text variant="caption" numberOfLines={lineCount} {...textProps}>
            {joinDetails(formatEventTime(event), getEventCaption(event))}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
