import type { IntentDefinition } from './intent-definition';
import { ANY_DATE } from '../fragments/dates';
import { FEW_WORDS } from '../fragments/grammar';
import { LEAVE } from '../fragments/records';

export const requestLeave: IntentDefinition = {
  intent: 'request_leave',
  frames: [
    `^(how (do|can) i|how to|can i|i (need|want|would like) to) (get|request|ask for|apply for) (?!my |the |an update )${FEW_WORDS}${LEAVE}`,
  ],
  phrases: [
    `(take|taking|have|get|book|need|want|like|request) ... (${ANY_DATE}|\\d+(st|nd|rd|th)?) off`,
    `((i am|i will be|to be) (off|out|away|ooo)|i will not be in|(need|request|take|ask) off) ${FEW_WORDS}(from|until|${ANY_DATE})`,
    `^(i am |i feel |feeling |off |out |home )*(sick|ill|unwell)($| ${FEW_WORDS}${ANY_DATE})`,
    '(call|calling) (me )?in sick',
  ],
  subjects: [LEAVE],
  exclusions: [
    `(i was|been|back from) ${FEW_WORDS}${LEAVE}`,
    `how (many|much) ... (left|remaining|used)|(best|good|cheap|popular) ... ${LEAVE}`,
  ],
  examples: [
    "I'm off from 3 to 14 Feb",
    'sick today',
    'book annual leave for the first week of August',
    'can I take Friday off',
    'I need two days off next week',
    'holiday request 21 to 24 December',
  ],
};
