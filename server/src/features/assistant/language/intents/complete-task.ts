import { TASK_QUESTION } from './create-task';
import type { IntentDefinition } from './intent-definition';
import { RESULT_REFERENCE, TASK, TASK_LIST } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

export const DONE = buildAlternation('done|complete|completed|finished|closed|resolved');
const REMOVE_VERB = buildAlternation('remove|delete|erase|clear|wipe|empty|drop|cancel|scrap|blank|reset|get rid');
const TICK_VERB = buildAlternation('tick|check|cross|scratch|strike|knock|mark|take');

export const completeTask: IntentDefinition = {
  intent: 'complete_task',
  frames: [
    `^(mark|set|flag) ... ${DONE}$`,
    `^(${REMOVE_VERB}|complete|finish|close|resolve) ... (${TASK_LIST}|${TASK})`,
    `(off|off of) (on )?(my |the )?${TASK_LIST}`,
    '^(tick|check|cross) ... off|(tick|check|cross) (it|that) off',
    `^(complete|finish|close|done with) ${RESULT_REFERENCE}$`,
    `^${RESULT_REFERENCE} (is )?${DONE}$`,
    '^i (have |am )?(just |already )?(finished|completed|done)',
  ],
  phrases: [
    `(${REMOVE_VERB}|no longer need|do not need) ... ${TASK_LIST}`,
    `${TASK_LIST} ... (${REMOVE_VERB}|cleared|removed|deleted|erased|emptied)`,
    `from (my |the )?${TASK_LIST}`,
    `task ... is ${DONE}`,
  ],
  hints: [`is (now |all )?(done|finished|completed)$|^(done|finished) with`],
  exclusions: [TASK_QUESTION],
  stopWords: [
    `${TICK_VERB} (it|that) off`,
    TASK_LIST,
    TASK,
    DONE,
    REMOVE_VERB,
    `^(${TICK_VERB}|set|flag|finish|close|resolve)|list|whole|entire`,
  ],
  examples: [
    'Mark the first one done',
    'mark the Halden invoice as complete',
    'tick off order toner',
    'I finished the VAT return',
    'close the onboarding task',
    'strike the room booking off my list',
    'the second one is done',
  ],
};
