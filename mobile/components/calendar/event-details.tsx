import type { CalendarAttendee, CalendarEventDetails } from '@paraph/api-schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MessageText } from '@/components/conversation/message-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ScreenTitle } from '@/components/ui/headers';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import type { Tone } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatCountdown, formatEventDays, formatEventTime } from '@/lib/calendar/event-text';
import { formatCount, joinDetails } from '@/lib/format/text';

const ATTENDEE_BADGES: Record<CalendarAttendee['status'], { label: string; tone: Tone }> = {
  organizer: { label: 'Organizer', tone: 'info' },
  accepted: { label: 'Going', tone: 'success' },
  tentative: { label: 'Maybe', tone: 'warning' },
  declined: { label: 'Declined', tone: 'danger' },
  invited: { label: 'Invited', tone: 'neutral' },
};

export function EventDetails({ event }: { event: CalendarEventDetails }): ReactNode {
  const now = useCurrentTime();
  const { attendees, attendeeCount, description, joinUrl, location, recurrence } = event;
  const unlistedCount = attendeeCount - attendees.length;
  return (
    <>
      <ScreenTitle title={event.title} />
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row
          icon="schedule"
          title={formatEventDays(event)}
          subtitle={joinDetails(formatEventTime(event), formatCountdown(event, now))}
        />
        {recurrence ? <Row icon="repeat" title={recurrence} /> : null}
        {location ? <Row icon="place" title={location} /> : null}
        {joinUrl ? <Row icon="videocam" title="Video call" subtitle={new URL(joinUrl).hostname} /> : null}
        <Row icon="event" title="Calendar" subtitle={event.calendarName} />
      </RowGroup>
      <RowGroup title="Notes">
        {description ? (
          <View className="px-4 py-3">
            <MessageText text={description} />
          </View>
        ) : null}
      </RowGroup>
      <RowGroup
        title={formatCount(attendeeCount, 'person', 'people')}
        footnote={unlistedCount > 0 ? `And ${unlistedCount} more.` : undefined}
        separatorInset={ROW_INSETS.avatar}
      >
        {attendees.map(({ name, email, status }, index) => (
          <Row
            key={index}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={email && email !== name ? email : undefined}
            subtitleLineCount={1}
            trailing={<Badge {...ATTENDEE_BADGES[status]} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
