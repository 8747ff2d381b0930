import type { Message } from '@paraph/api-schema';
import { createContext, use } from 'react';

interface TimelineOptions {
  isThread: boolean;
  /** False in a direct chat, whose header already names the other person. */
  hasAuthorLabels: boolean;
  openMenu: (message: Message) => void;
}

export const TimelineContext = createContext<TimelineOptions | null>(null);

export function useTimelineOptions(): TimelineOptions {
  const options = use(TimelineContext);
  if (!options) throw new Error('useTimelineOptions was called outside TimelineContext');
  return options;
}
