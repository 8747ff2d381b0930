import { TODAY } from '#features/agents/dates/date-vocabulary';

import type { IntentDefinition } from './intent-definition';
import { CALENDAR_DATE } from '../fragments/dates';
import { ANY_DOCUMENT } from '../fragments/documents';
import { ANYTHING, CATCH_UP, FEW_WORDS, OBLIGATION, SEARCH_VERB, SHOW_VERB, SUMMARY } from '../fragments/grammar';
import { CALENDAR, MAIL, MEETING, TASK, TASK_LIST } from '../fragments/records';
import { STOP_WORD } from '../fragments/stop-words';
import { buildAlternation } from '../text/pattern';

const DAY = buildAlternation(TODAY, '(my|the) (whole |work |working )?(day|workday|morning|afternoon)|my week');
const PERIOD = buildAlternation(DAY, 'yesterday|tomorrow|overnight|(this|the) week|so far');
const BRIEFING = buildAlternation(
  SUMMARY,
  'brief|update|sitrep|status|picture|headlines|scoop|skinny|situation|check in|preview',
);
const SOURCE = buildAlternation(MAIL, MEETING, TASK, 'calendar|approvals|messages|chats');
const EVENT_VERB = buildAlternation(
  'happening|happened|going on|new|changed|up|went (on|down)|cooking|came in|come in',
);
const ATTEND = buildAlternation(
  'know|focus|prioritize|worry|care|start|tackle|deal|(pay|be paying) attention|be (aware|across|\\w+ing)',
);
const IMPORTANT = buildAlternation('important|urgent|pressing|critical|big|major|notable|matters( most)?|on fire');
const FILLER = buildAlternation('for me|for us|here|around here|at work|right now|now|lately|first');
const ABSENCE = buildAlternation(
  `(while|since) i ${FEW_WORDS}(out|away|gone|off|offline|left|checked|looked|logged|here|asleep|sick|on (leave|vacation|holiday))`,
);

/** Ends a cue that would otherwise match a question on any subject, such as "what is new in physics". */
const NO_TOPIC = `( ${FILLER})*($| (for |since |about |of |on )?${PERIOD}| (before|while|since))`;

/** A short question that names no subject at all: "how is everything looking". */
const OPEN_QUESTION = `^(?!.*\\b(you|it|that|this|they)\\b)(what|how|where|anything|any)( (${STOP_WORD}|${EVENT_VERB}|word|story|next)){2,6}$`;

export const summarizeDay: IntentDefinition = {
  intent: 'summarize_day',
  frames: [`${SOURCE} (and |my )*${SOURCE} (and |my )*${SOURCE}`, `${SOURCE} and (my )?${SOURCE}`],
  phrases: [
    // A summary by its name: "morning briefing", "catch me up".
    `${BRIEFING} ... (${PERIOD}|everything)`,
    `(${PERIOD}|day|daily|morning|evening|eod) (in )?(a )?${BRIEFING}`,
    `(${SUMMARY}|sitrep|(me|with) the headlines|news for me|status (update|report|check))${NO_TOPIC}`,
    `(daily|morning|end of day) report$|sum ${PERIOD} up`,
    CATCH_UP,

    // The day as a whole: "how is today shaping up".
    'my (work ?)?day(?! off?\\b)',
    `(${DAY}|day) (in review|in short|ahead|so far)`,
    `(${DAY}|tomorrow) ${FEW_WORDS}(look|looks|looking|shaping|stacking|hold|holds|bring|in store)`,
    `how (is|was|did|has|does) ${DAY}`,
    `(busy|packed|full|bad|heavy|hectic|crazy) ${FEW_WORDS}(${DAY}|day)`,
    `(${SHOW_VERB}|about|plan|start|outline|describe|review|kick off|(prep|prepare|ready|up) (me )?for) (me )?${DAY}$`,
    `(going on|(what is|anything) (coming up|on the cards|on)) (for me |for )?${TODAY}$`,
    `what (do i have|have i got) (on )?(for )?${TODAY}$`,
    `(in store|on deck|on tap|on the docket|ahead of me|lies ahead|is ahead)${NO_TOPIC}`,

    // What has changed: "what's new", "where do things stand".
    `(what|anything) (is |has |all )?(been )?${EVENT_VERB}${NO_TOPIC}`,
    `${ANYTHING} ... ${ABSENCE}`,
    `where (do )?(things|i|we) stand${NO_TOPIC}`,
    'state of (play|things)|lay of the land|how are things looking',

    // What matters most: "what should I focus on".
    `(i ${OBLIGATION}|should i) ${ATTEND}( (on|of|about|with|to))?${NO_TOPIC}`,
    `(anything|what is|what) (most )?${IMPORTANT}( ${EVENT_VERB}| happen)?${NO_TOPIC}`,
    `(my|today|top) priorities|priorities (for )?${DAY}|plan for ${DAY}$`,
    'on my (plate|radar)|needs? my attention',
  ],
  hints: [
    `^(what is |what about )?${DAY}( like)?$`,
    `^${FEW_WORDS}(an|any|the|my|quick) (updates?|brief|latest|status|situation|plan|scoop|deal)${NO_TOPIC}`,
    `^(status|brief|updates?)$|${SUMMARY} ... (what|where|things|work)`,
    `(everything|important|urgent|essentials) ... ${DAY}`,
  ],
  fallbacks: [
    OPEN_QUESTION,
    `${DAY}`,
    'day ... i|daily|overnight|briefing|recap',
    `${ABSENCE}`,
    '(in|into|out of) the loop|loop me in|what (have we got|do we have|have you got)( for me)?$',
  ],
  exclusions: [
    `(${BRIEFING}|${CATCH_UP}) ((of|on|about|for|with|all|any|my|the|today|new|unread|incoming) )*(${SOURCE}|${CALENDAR}|${TASK_LIST})(?! (and |my )*${SOURCE})\\b`,
    `(${SUMMARY} (of )?|${CATCH_UP} on )(the|this|that|my) ${FEW_WORDS}${ANY_DOCUMENT}$`,
    `^(${SEARCH_VERB}|where is) (?!${FEW_WORDS}(${DAY}|daily|morning))[^ ]+`,
    `${CALENDAR_DATE} ... (look|looks|looking)`,
  ],
  examples: [
    'Summarize my day',
    'give me the rundown',
    'morning briefing please',
    'Catch me up',
    'what did I miss while I was out',
    "How's today shaping up?",
    "what's on my plate",
    'Anything I should know about this morning?',
    'what should I focus on today',
    "what's new",
    'where do things stand',
    "how's everything looking",
    'any fires today?',
    'my meetings, tasks and mail in one go',
    "I've been in meetings all morning, what happened?",
    'sumary of today',
  ],
};
