import type { DateReference } from '#features/agents/dates/resolve-day';

import { LEAVE, RESULT_REFERENCE } from './fragments/records';
import { DONE } from './intents/complete-task';
import { WHO_IS_ON_LEAVE } from './intents/find-document';
import { TOPIC_PHRASES } from './intents/unsupported';
import { type AssistantRequest, assistantRequestSchema, type Intent } from './request';
import { parseFilters } from './slots/filters';
import { parseReplyRequest } from './slots/reply-request';
import { parseResultPosition } from './slots/result-position';
import { parseTaskRequest } from './slots/task-request';
import { removeClosingCourtesy, removeOpeningCourtesy } from './text/courtesy';
import { compilePattern } from './text/pattern';
import { hasMatch, joinSource, type Token } from './text/tokens';

const LEAVE_PATTERN = compilePattern(LEAVE);
const WHO_IS_ON_LEAVE_PATTERN = compilePattern(WHO_IS_ON_LEAVE);
const TASK_REFERENCE = compilePattern(
  `^((i (have )?)?[^ ]+ (off |with )?)?${RESULT_REFERENCE}( off)?( (is |as )?${DONE})?$`,
);
const TOPIC_MATCHERS = TOPIC_PHRASES.map(([topic, source]) => ({ topic, pattern: compilePattern(source) }));

/** Fills the fields of `intent` from `clause`. */
export function buildRequest(intent: Intent, clause: Token[], reference: DateReference): AssistantRequest {
  const tokens = removeClosingCourtesy(removeOpeningCourtesy(clause));
  if (intent === 'find_document' && hasMatch(tokens, WHO_IS_ON_LEAVE_PATTERN)) {
    // `dateRange` selects by the day of creation, which says nothing about the days of the leave.
    return { intent, documentKind: 'leave', documentState: null, personName: null, searchText: null, dateRange: null };
  }
  switch (intent) {
    case 'draft_reply':
      // A closing "thanks" or "please" is part of the dictated text.
      return parseReplyRequest(removeOpeningCourtesy(clause));
    case 'create_task':
      return parseTaskRequest(tokens, reference);
    case 'complete_task':
      return hasMatch(tokens, TASK_REFERENCE)
        ? { intent, searchText: null, resultPosition: parseResultPosition(tokens) }
        : { intent, searchText: parseFilters(tokens, intent, reference).searchText, resultPosition: null };
    case 'request_leave':
      return { intent, text: joinSource(tokens) };
    case 'get_request_status': {
      if (hasMatch(tokens, LEAVE_PATTERN)) return { intent, searchText: null, documentKind: 'leave' };
      const { searchText, documentKind } = parseFilters(tokens, intent, reference);
      return { intent, searchText, documentKind };
    }
    case 'summarize_chat': {
      const { searchText, dateRange } = parseFilters(tokens, intent, reference);
      return { intent, conversationName: searchText, dateRange };
    }
    case 'open_result':
      return { intent, resultPosition: parseResultPosition(tokens) ?? 1 };
    case 'unsupported':
      return { intent, topic: TOPIC_MATCHERS.find(({ pattern }) => hasMatch(tokens, pattern))?.topic ?? 'other' };
    default:
      // The schema drops the filters for which `intent` has no field.
      return assistantRequestSchema.parse({ intent, ...parseFilters(tokens, intent, reference) });
  }
}
