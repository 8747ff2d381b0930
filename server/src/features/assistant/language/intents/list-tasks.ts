import type { IntentDefinition } from './intent-definition';
import { ANYTHING, FEW_WORDS, OBLIGATION } from '../fragments/grammar';
import { TASK, TASK_LIST } from '../fragments/records';

export const listTasks: IntentDefinition = {
  intent: 'list_tasks',
  frames: [
    `^(is|are|do i|does|did i|have i|when is|(check|see|look|tell me|let me know|confirm) ${FEW_WORDS}(if|whether|that)) ... (${TASK_LIST}|a ${TASK})`,
  ],
  phrases: [
    TASK_LIST,
    `${ANYTHING} ... (i (still |was |am )?${OBLIGATION}|left to|remains to|(should|must) i) (do|finish|complete|get done|accomplish|work on)(?! (to|if|when|about|in|with)\\b)`,
    `(${ANYTHING} ... i|(did|was|have) i) ... (remember|reminded|remind me|forget|keep in mind|recall)`,
    '(am i|i am) forgetting|what did i forget',
    `${ANYTHING} (is |are )?(overdue|due|assigned to me)|(my|any|upcoming) deadlines`,
  ],
  subjects: [TASK, '^to do$'],
  hints: ['needs? (to be done|to get done|doing)|i (behind|late) on'],
  exclusions: ['(on|in) (my|the) calendar'],
  examples: [
    'Show my tasks',
    'gather my open to-dos',
    "what's overdue",
    'anything due this week?',
    'what do I still need to finish',
    'is the Halden invoice on my task list',
    'did I make a reminder about the audit meeting',
    'what was I supposed to remember',
    'action items',
  ],
};
