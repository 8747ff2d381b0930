import type { CalendarEvent } from '@paraph/api-schema';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { coversWholeDay } from '@/lib/calendar/days';
import { formatCountdown, formatEventLabel, getEventCaption } from '@/lib/calendar/event-text';
import { getClockFormat } from '@/lib/format/clock-format';
import { formatTime } from '@/lib/format/dates';

import { openEvent } from './calendar-navigation';
import { getEventAppearance } from './event-appearance';
import { JoinButton } from './join-button';

interface AgendaEventProps {
  event: CalendarEvent;
  day: string;
  now: number;
}

export function AgendaEvent({ event, day, now }: AgendaEventProps): ReactNode {
  const caption = getEventCaption(event);
  const [startText, endText] = getTimeLines(event, day);
  return (
    <View className="flex-row">
      <View aria-hidden className={clsx('pt-3', getClockFormat() === '12-hour' ? 'w-20' : 'w-14')}>
        <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {startText}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {endText}
        </Text>
      </View>
      <Card className="flex-1 flex-row flex-wrap items-center justify-end">
        <Pressable
          role="button"
          aria-label={formatEventLabel(event)}
          onPress={() => openEvent(event.id)}
          className="max-w-full grow flex-row gap-3 p-3.5 active:opacity-60"
        >
          <View className={clsx('w-1 rounded-full', getEventAppearance(event).barClassName)} />
          <View className="shrink">
            <Text variant="label" numberOfLines={2}>
              {event.title}
            </Text>
            {caption ? (
              <Text variant="secondary" color="muted" numberOfLines={1}>
                {caption}
              </Text>
            ) : null}
          </View>
        </Pressable>
        {Date.parse(event.end) > now && (
          <JoinButton
            event={event}
            variant={formatCountdown(event, now) ? 'primary' : 'tinted'}
            isCompact
            className="mr-3.5 py-2"
          />
        )}
      </Card>
    </View>
  );
}

function getTimeLines(event: CalendarEvent, day: string): string[] {
  if (coversWholeDay(event, day)) return ['All day'];
  const startText = event.firstDay === day ? formatTime(event.start) : 'Until';
  return event.lastDay === day && event.start !== event.end ? [startText, formatTime(event.end)] : [startText];
}
