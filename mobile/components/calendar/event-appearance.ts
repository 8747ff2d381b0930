import type { CalendarEvent } from '@paraph/api-schema';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';

interface EventAppearance {
  tone: Tone;
  icon: IconName;
  barClassName: string;
}

/** Calls, recurring events and other events each have their own colour. */
export function getEventAppearance({ joinUrl, recurrence }: CalendarEvent): EventAppearance {
  if (joinUrl) return { tone: 'agent', icon: 'videocam', barClassName: 'bg-agent' };
  if (recurrence) return { tone: 'info', icon: 'event-repeat', barClassName: 'bg-info' };
  return { tone: 'success', icon: 'event', barClassName: 'bg-success' };
}
