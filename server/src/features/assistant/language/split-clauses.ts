import { classifyIntent } from './classify-intent';
import { AUXILIARY, CATCH_UP, FEW_WORDS, QUESTION_WORD, SEARCH_VERB, SHOW_VERB } from './fragments/grammar';
import { CALENDAR, CHAT, MAIL, MEETING, TASK } from './fragments/records';
import { type Intent, MAX_REQUESTS_PER_MESSAGE } from './request';
import { removeOpeningCourtesy } from './text/courtesy';
import { buildAlternation, compilePattern } from './text/pattern';
import { hasMatch, joinSource, type Token } from './text/tokens';

/** Each candidate is classified, so this bounds the work for a long message. */
const MAX_BOUNDARY_CANDIDATES = 12;

const ACTION_INTENTS: Intent[] = ['draft_reply', 'create_task', 'complete_task'];
const LIST_INTENTS: Intent[] = ['list_approvals', 'list_events', 'list_mail', 'list_tasks', 'summarize_chat'];
const CONJUNCTIONS = ['and', 'also', 'then', 'plus'];
const CLAUSE_END = /[.?!;,–—]["”]?\s+$|\s-\s$|\n/;
const SENTENCE_END = /[.?!]$/;
const CLOSED_QUOTATION = /["”][.,]?$/;

const REQUEST_START = compilePattern(
  `^${buildAlternation(
    QUESTION_WORD,
    AUXILIARY,
    SHOW_VERB,
    SEARCH_VERB,
    CATCH_UP,
    'any|anything|summarize|recap|tell|ask|let|email|message|ping|reply|draft|write|send|thank',
    'remind|create|add|set|mark|tick|complete|book|request|i (need|want|would like|am off|am sick)',
  )}`,
);
/** Requests that nobody would dictate to a colleague or write as the title of a task. */
const REQUEST_TO_ASSISTANT = compilePattern(
  buildAlternation(
    '^(remind me to|(create|add|set) a (task|reminder)|(show|list|summarize) (me )?my)',
    `^(what|anything) ${FEW_WORDS}(waiting (on|for) me|my (calendar|schedule|tasks|approval|day))`,
  ),
);
const LIST_MODIFIER = buildAlternation('my|any|all|new|unread|open|overdue|pending|upcoming|next|today|tomorrow');
const LIST_NOUN = buildAlternation(TASK, MAIL, MEETING, CALENDAR, CHAT, 'approvals|events|messages');
/** A list that is named without a verb. "The meeting" is not one, because it can continue "mail about the lease and". */
const LIST_NAME = compilePattern(
  `^((${LIST_MODIFIER} )+${LIST_NOUN}|tasks|(e ?)?mails|meetings|approvals|chats|${LIST_NOUN}$)`,
);
const BACK_REFERENCE = compilePattern(`^${FEW_WORDS}(it|them)$|^(put|add|tick|check|cross) (it|them|that)`);

function findBoundaryIndexes(tokens: Token[]): number[] {
  const indexes = tokens.flatMap((token, index) => {
    const previousToken = tokens[index - 1];
    if (!previousToken || CONJUNCTIONS.includes(previousToken.word)) return [];
    return CONJUNCTIONS.includes(token.word) || CLAUSE_END.test(previousToken.source) ? [index] : [];
  });
  return indexes.slice(0, MAX_BOUNDARY_CANDIDATES);
}

function isInsideQuotation(tokens: Token[]): boolean {
  return (joinSource(tokens).match(/["“”]/g)?.length ?? 0) % 2 === 1;
}

function isRequest(tokens: Token[]): boolean {
  return hasMatch(removeOpeningCourtesy(tokens), REQUEST_START) && classifyIntent(tokens) !== 'unsupported';
}

/** A remark that leads up to the request: "I have a meeting at ten, find the lease". */
function isPreamble(tokens: Token[]): boolean {
  return !isRequest(tokens) && !ACTION_INTENTS.includes(classifyIntent(tokens));
}

function isListRequest(tokens: Token[]): boolean {
  return (hasMatch(tokens, LIST_NAME) || isRequest(tokens)) && LIST_INTENTS.includes(classifyIntent(tokens));
}

/** Two lists that share one verb: "show my tasks and my unread mail". */
function areCoordinatedLists(first: Token[], second: Token[]): boolean {
  return (
    hasMatch(second, LIST_NAME) &&
    isListRequest(first) &&
    isListRequest(second) &&
    classifyIntent(first) !== classifyIntent(second)
  );
}

function canSplitBetween(first: Token[], second: Token[]): boolean {
  const firstIntent = classifyIntent(first);
  const firstText = joinSource(first);
  if (hasMatch(second, REQUEST_TO_ASSISTANT) && firstIntent !== classifyIntent(second)) return true;
  if (firstIntent === 'draft_reply') return CLOSED_QUOTATION.test(firstText);
  if (firstIntent === 'create_task') return SENTENCE_END.test(firstText) || hasMatch(second, REQUEST_TO_ASSISTANT);
  return firstIntent !== classifyIntent(second);
}

/** Splits a message into one clause per request. Dictated text and the title of a task are not split. */
export function splitClauses(tokens: Token[], maxClauseCount = MAX_REQUESTS_PER_MESSAGE): Token[][] {
  if (maxClauseCount === 1) return [tokens];
  for (const index of findBoundaryIndexes(tokens)) {
    const first = tokens.slice(0, index);
    const second = removeOpeningCourtesy(tokens.slice(index));
    if (isInsideQuotation(first) || hasMatch(second, BACK_REFERENCE)) continue;
    if (areCoordinatedLists(first, second) && classifyIntent(tokens) !== 'summarize_day') {
      return [first, ...splitClauses(second, maxClauseCount - 1)];
    }
    if (!isRequest(second)) continue;

    if (isPreamble(first)) {
      if (classifyIntent(tokens) !== classifyIntent(second)) return splitClauses(second, maxClauseCount - 1);
    } else if (canSplitBetween(first, second)) {
      return [first, ...splitClauses(second, maxClauseCount - 1)];
    }
  }
  return [tokens];
}
