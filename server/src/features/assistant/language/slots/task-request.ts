import type { DateReference } from '#features/agents/dates/resolve-day';

import { extractDateRange } from './date-range';
import { extractLeadingName, extractNameAfter } from './person-name';
import { ANY_DATE } from '../fragments/dates';
import { DESIRE, WORD } from '../fragments/grammar';
import { TASK_LIST } from '../fragments/records';
import { ADD_VERB, ONE_TASK } from '../intents/create-task';
import type { DateRange, RequestOf } from '../request';
import { buildAlternation, compilePattern } from '../text/pattern';
import {
  capitalizeText,
  type Extraction,
  formatSlotText,
  hasMatch,
  matchTokens,
  removeMatch,
  type Token,
} from '../text/tokens';

const LIST_DESTINATION = compilePattern(
  `((added|put|needs to (go|be)) )?(to|on|onto|in|into) (my|the) (${WORD} ){0,2}?(${TASK_LIST}|list|tasks|to dos?|reminders)( of .*)?( for me)?|(as|into) an? ${ONE_TASK}`,
);
const COMMAND = compilePattern(
  buildAlternation(
    `^(${WORD} ){0,6}?${ONE_TASK}( for me| to remind me)?`,
    '(remind|notify|alert|nudge|ping|tell) me|^remind|^.*be reminded',
    `^(do not (let me )?forget|remember|note to self|make a note|make sure i|${ADD_VERB}|${DESIRE})`,
  ),
);
const DEADLINE = compilePattern(`(?<deadline>(by|due|before) (on )?${ANY_DATE}.*)`);
const REMINDS_COLLEAGUE = compilePattern(`^remind (?!me\\b)${WORD}`);
const ASSIGNS_TO_COLLEAGUE = compilePattern(`^assign ... ${ONE_TASK} to`);
const ASSIGNEE_PREPOSITION = compilePattern('^for|(and )?assign(ed)? (it )?to');
const TITLE_CONNECTOR = compilePattern('^((that )?i (need|have) to|to|that|about|of|for|called|titled|saying)');
const VAGUE_TITLE = compilePattern('^((do )?(something|this|that|it))? ?(later)?$');

/** In "prepare Monday's meeting by Friday", the date after "by" is the due date. */
function extractDueDate(tokens: Token[], reference: DateReference): Extraction<DateRange> {
  const match = matchTokens(tokens, DEADLINE);
  const { value, remainder } = extractDateRange(match?.groups.deadline ?? tokens, {
    ...reference,
    direction: 'future',
  });
  return { value, remainder: [...(match?.before ?? []), ...remainder] };
}

function extractAssigneeName(tokens: Token[]): Extraction<string> {
  const content = removeMatch(removeMatch(tokens, LIST_DESTINATION), COMMAND);
  if (hasMatch(tokens, REMINDS_COLLEAGUE)) return extractLeadingName(content);
  if (hasMatch(tokens, ASSIGNS_TO_COLLEAGUE)) return extractLeadingName(content.slice(1));
  return extractNameAfter(content, ASSIGNEE_PREPOSITION);
}

export function parseTaskRequest(tokens: Token[], reference: DateReference): RequestOf<'create_task'> {
  const dueDate = extractDueDate(tokens, reference);
  const assigneeName = extractAssigneeName(dueDate.remainder);
  const titleTokens = removeMatch(assigneeName.remainder, TITLE_CONNECTOR);
  const title = hasMatch(titleTokens, VAGUE_TITLE) ? null : formatSlotText(titleTokens);
  return {
    intent: 'create_task',
    title: title && capitalizeText(title),
    assigneeName: assigneeName.value,
    dueDate: dueDate.value?.endDate ?? null,
  };
}
