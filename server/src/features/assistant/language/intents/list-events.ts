import type { IntentDefinition } from './intent-definition';
import { ANY_DATE, NAMED_DAY } from '../fragments/dates';
import { FEW_WORDS } from '../fragments/grammar';
import { CALENDAR, MEETING } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

const PLANNED = buildAlternation('scheduled|planned|booked|lined up|plans|coming up');
const EVENT = buildAlternation('(event|call|interview|sync|workshop|demo|session)s?');

export const listEvents: IntentDefinition = {
  intent: 'list_events',
  phrases: [
    `(on|in|to|check) (my|the) ${FEW_WORDS}calendar`,
    `(am i|i am|will i be) (free|busy|available|booked|double booked) ... (${ANY_DATE}|at|between)`,
    'when am i free',
    `is (my (morning|afternoon|week)|(my )?${ANY_DATE}) (free|clear|open|booked)$`,
    `(what ... i|i ... what) ... to do on ${NAMED_DAY}`,
  ],
  subjects: [MEETING, CALENDAR, 'event (called|named|titled)'],
  hints: [
    `(i|anything|something|what is) ${FEW_WORDS}${PLANNED}`,
    `(my|i have|have i got) ${FEW_WORDS}${EVENT}`,
    `${EVENT} (do i have|have i got)`,
    `^(any |upcoming |list |show )*events( (for |on )?${ANY_DATE})?$`,
    `(what|anything) ${FEW_WORDS}(i have|i got|i doing|happening|going on|is on) ... ${ANY_DATE}`,
    `(do i have|have i got|is there) (anything|something) (going on |happening )?(on |for )?${ANY_DATE}`,
    `^anything (on |for )?${ANY_DATE}`,
    `${NAMED_DAY} ${FEW_WORDS}(look|looks|looking)`,
    `schedule (for|on) ${ANY_DATE}`,
    `${ANY_DATE} (schedule|events)`,
    `my ${FEW_WORDS}schedule`,
    `(when|what time|who) ${FEW_WORDS}(i|we) ${FEW_WORDS}(meet|seeing)`,
    `(do|am) i ${FEW_WORDS}meet`,
  ],
  fallbacks: [
    `^(what|anything|am|do|is there) ... (i|my|me) ... (${NAMED_DAY}|tomorrow|next week)`,
    `^(when|what time) ... (${EVENT}|review|(my|the|our) ${FEW_WORDS}with)`,
  ],
  stopWords: [CALENDAR, PLANNED, '(meeting|appointment|event|call)s?|next|first'],
  examples: [
    "What's in my diary on Thursday?",
    'next meeting',
    'any calls lined up with Mira, check my calendar',
    'am I free tomorrow afternoon',
    'have I got anything planned for 12 March',
    'when do I meet the auditors',
    "what's on next week",
    'how is Friday looking',
    'summarize my meetings',
    'when is the meeting about the Halden contract',
  ],
};
