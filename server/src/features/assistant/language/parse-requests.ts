import type { AssistantRequest } from './request';

export interface ParseContext {
  now: Date;
  /** The IANA zone in which "today" and "Friday" are resolved. */
  timeZone: string;
  /** The last request that was answered. A follow-up such as "and tomorrow?" repeats it with other filters. */
  previousRequest: AssistantRequest | null;
}

/** Returns between 1 and MAX_REQUESTS_PER_MESSAGE requests, in the order of `message`. */
export function parseRequests(message: string, _context: ParseContext): AssistantRequest[] {
  if (/approv|waiting/i.test(message)) return [{ intent: 'list_approvals', personName: null, documentKind: null }];
  if (/summar/i.test(message)) return [{ intent: 'summarize_day', dateRange: null }];
  return [{ intent: 'unsupported', topic: 'other' }];
}
