import type { IntentDefinition } from './intent-definition';
import { CALENDAR_DATE, TODAY } from '../fragments/dates';
import { ANY_DOCUMENT } from '../fragments/documents';
import { ANYTHING, CATCH_UP, FEW_WORDS, OBLIGATION, SEARCH_VERB, SHOW_VERB, SUMMARY } from '../fragments/grammar';
import { CALENDAR, MAIL, MEETING, TASK, TASK_LIST } from '../fragments/records';
import { anyOf } from '../text/pattern';

const DAY = anyOf(TODAY, '(my|the) (whole |work |working )?(day|workday|morning|afternoon)|my week');
const PERIOD = anyOf(DAY, 'yesterday|tomorrow|overnight|(this|the) week|so far');
const BRIEFING = anyOf(SUMMARY, 'brief|update|sitrep|status|picture|headlines|scoop|skinny|situation|check in|preview');
const SOURCE = anyOf(MAIL, MEETING, TASK, 'calendar|approvals|messages|chats');
const HAPPENING = anyOf('happening|happened|going on|new|changed|up|went (on|down)|cooking|came in|come in');
const ABSENCE = anyOf(`(while|since) i ${FEW_WORDS}(out|away|gone|off|offline|left|checked|looked|logged|here|asleep)`);

/** Ends a cue that would otherwise match a question on any subject, such as "what is new in physics". */
const NO_TOPIC = `( (for me|for us|here|around here|at work|right now|now|lately|first))*($| (for |since |about |of |on )?${PERIOD}| (before|while|since))`;

export const summarizeDay: IntentDefinition = {
  intent: 'summarize_day',
  frames: [`${SOURCE} (and |my )*${SOURCE} (and |my )*${SOURCE}`, `${SOURCE} and (my )?${SOURCE}`],
  phrases: [
    `${BRIEFING} ... (${PERIOD}|everything)|(${PERIOD}|day|daily|morning|evening|eod) (in )?(a )?${BRIEFING}`,
    `^${FEW_WORDS}${FEW_WORDS}(${SUMMARY}|sitrep|status (update|report|check))${NO_TOPIC}`,
    `(daily|morning|end of day) report$|sum ${PERIOD} up|(${DAY}|day) (in review|in short|ahead|so far)`,
    CATCH_UP,
    `(${DAY}|tomorrow) ${FEW_WORDS}(look|looks|looking|shaping|stacking|hold|holds|bring|in store)`,
    `how (is|was|did|has|does) ${DAY}|(busy|packed|full|bad|heavy|hectic|crazy) ${FEW_WORDS}(${DAY}|day)`,
    `(${SHOW_VERB}|about|plan|start|outline|describe|review|kick off|(prep|prepare|ready|up) (me )?for) (me )?${DAY}$`,
    `(what|anything) (is |has |all )?(been )?${HAPPENING}${NO_TOPIC}|${ANYTHING} ... ${ABSENCE}`,
    `on my (plate|radar)|(in store|on deck|on tap|on the docket|ahead of me|lies ahead|is ahead)${NO_TOPIC}`,
    `(i ${OBLIGATION}|should i) (know|focus|prioritize|be aware|worry|care|start|tackle|pay attention|deal)( (on|of|about|with|to))?${NO_TOPIC}`,
    `(anything|what is|what) (most )?(important|urgent|pressing|critical|big|major|notable|matters( most)?|on fire)( ${HAPPENING}| happen)?${NO_TOPIC}`,
    `(my|today|top) priorities|priorities (for )?${DAY}|(game )?plan for ${DAY}$|needs? my attention`,
    `(going on|what is on) (for me |for )?${TODAY}$|my (work ?)?day(?! off?\\b)`,
    `where (do )?(things|i|we) stand${NO_TOPIC}|state of (play|things)|lay of the land|how are things looking`,
  ],
  hints: [
    `^(what is |what about )?${DAY}( like)?$`,
    `^${FEW_WORDS}(an|any|the|my|quick) (updates?|brief|latest|status|situation|plan|scoop|deal)${NO_TOPIC}`,
    `^(status|brief|updates?)$|${SUMMARY} ... (what|where|things|work)`,
    `(everything|what is on|what (do i have|have i got)( on| going on)?|dealing with|expect|walking into) (for )?${DAY}`,
    `(everything|important|urgent|essentials) ... ${DAY}`,
  ],
  fallbacks: [
    `${DAY}|daily|overnight|briefing|recap|${ABSENCE}|(in|into|out of) the loop|loop me in|what (have we got|do we have|have you got)( for me)?$`,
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
    'my meetings, tasks and mail in one go',
    "I've been in meetings all morning, what happened?",
    'sumary of today',
  ],
};
