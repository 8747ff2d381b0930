import { buildAlternation } from '../text/pattern';

export const MAIL = buildAlternation('(e ?)?mails?|inbox|mailbox|(?<!the )outlook|gmail');
export const CHAT = buildAlternation('(chat|thread|conversation|convo|discussion|dm)s?');
export const MEETING = buildAlternation('(meeting|appointment|standup|one on one|1 1)s?');
export const CALENDAR = buildAlternation('calendars?|diary|agenda|(my|today|tomorrow|on the) schedule');

export const TASK = buildAlternation('(task|todo|reminder|chore|errand|action item)s?|to dos');
export const TASK_LIST = buildAlternation(
  `(${TASK}|to do|agenda) lists?`,
  `lists? of (\\w+ ){0,2}(${TASK}|to (do|remember|complete|accomplish))`,
  `my list|(?<=(on|to|off|from) )the list(?! of)|my (${TASK}|to do)`,
);

export const LEAVE = buildAlternation(
  'pto|vacations?|vacay|sabbatical|absence|(time|days?|weeks?|morning|afternoon) off',
  '(annual|sick|parental|maternity|paternity|unpaid|paid|my|for|on|some|of|book|request|take) leave',
  '(my|on|some|book|request|(book|take|request) a) holidays?|(leave|holiday)(?= i )',
  '(leave|holiday) (requests?|application|days?|from)',
  '(sick|personal) days?',
);

/** The first word is position 1. */
export const POSITION_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const ORDINAL = buildAlternation(...POSITION_WORDS, '[1-9]\\d?(st|nd|rd|th)|top');
const RESULT_NOUN = buildAlternation(
  'one|result|item|document|file|contract|invoice|letter|task|email|mail|message|meeting|event',
);

/** "The last invoice" means the newest invoice, so "last" refers to the previous answer only in "the last one". */
export const RESULT_REFERENCE = buildAlternation(
  `(the )?${ORDINAL}( ${RESULT_NOUN})?`,
  '(the )?(last|bottom) (one|result|item)',
  '((number|no|item|task) )?[1-9]\\d?',
  '(that|this)( one)?|it',
);
