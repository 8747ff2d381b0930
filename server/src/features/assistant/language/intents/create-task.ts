import type { IntentDefinition } from './intent-definition';
import { AUXILIARY, DESIRE, FEW_WORDS, QUESTION_WORD, WORD } from '../fragments/grammar';
import { TASK_LIST } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

const CREATE_VERB = buildAlternation(
  'create|add|make|set( up)?|setup|schedule|assign|log|put( in)?|open( up)?|start|give',
);
export const ADD_VERB = buildAlternation(
  'add|put|include|place|insert|append|stick|throw|pop|(jot|write|note|mark) down|note',
);
export const ONE_TASK = buildAlternation('task|todo|to do|reminder|action item');

/** A question about the list, which changes nothing even if it has a verb such as "add" or "remove". */
export const TASK_QUESTION = buildAlternation(
  `^((?!can|could)${AUXILIARY}(?! not)|(?!when )${QUESTION_WORD}|when ${AUXILIARY})`,
  '^(tell me|let me know|show|read|(check|see|look) (to see )?(if|whether))',
);

export const createTask: IntentDefinition = {
  intent: 'create_task',
  frames: [
    `(${CREATE_VERB}|${DESIRE}|get|have) ${FEW_WORDS}(a|an|another|new) (\\w+ )?${ONE_TASK}(?! list)`,
    `^(create|add|make|set( up)?|assign|new) (the |this |my )?${ONE_TASK}(?! list)`,
    `^set ${FEW_WORDS}reminders`,
    `^${ONE_TASK} (?!(lists?|items|approvals|status|overview|summary|\\d+)\\b)[^ ]+`,
    `remind (?!me (again )?(of |about )?(${QUESTION_WORD}|everything|all|my ${FEW_WORDS}(reminders|tasks|list)))[^ ]+`,
    `(${ADD_VERB}|added|needs? to (go|be)) ... (to|on|onto|in|into) ... ${TASK_LIST}`,
    `${TASK_LIST} ... (add|added|put|include)`,
    `${DESIRE} (?!to )${WORD} ... on (my |the )?${TASK_LIST}`,
    'be (reminded|notified|alerted)|(notify|alert|nudge|ping|tell) me (later )?to',
    'not (let me |want to )?forget',
    `(make sure|ensure) ... on ... ${TASK_LIST}|${DESIRE} to remember`,
    `^(remember to|note to self|make a note|make sure i)|as a ${ONE_TASK}|into a ${ONE_TASK}`,
  ],
  exclusions: [TASK_QUESTION],
  examples: [
    'Remind me to find the Halden contract tomorrow',
    'create a task for Jonas to check the invoice by Friday',
    'todo: order toner',
    'new task renew the domain',
    'stick the VAT return on my list',
    "don't let me forget the board meeting slides",
    'remind Mira to book the room',
    'note to self: email the landlord',
  ],
};
