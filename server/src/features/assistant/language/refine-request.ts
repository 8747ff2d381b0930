import type { DateReference } from '#features/agents/dates/resolve-day';

import { classifyIntent } from './classify-intent';
import { DOCUMENT_KIND_PHRASES, DOCUMENT_STATE_PHRASES } from './fragments/documents';
import { PREPOSITION } from './fragments/grammar';
import { type AssistantRequest, hasField } from './request';
import { extractDateRange } from './slots/date-range';
import { parseFilters } from './slots/filters';
import { extractLeadingName, extractNameAfter } from './slots/person-name';
import { buildAlternation, compilePattern } from './text/pattern';
import { matchTokens, removeAllMatches, type Token } from './text/tokens';

const FOLLOW_UP_PREFIX = buildAlternation(
  'and|but|now|only|just|also|(what|how) about|same (for|but)|show( me)? (only|just)',
);
const FOLLOW_UP_OPENING = compilePattern(`^(ok )?${FOLLOW_UP_PREFIX}( ${FOLLOW_UP_PREFIX})*`);
const NAME_PREPOSITION = compilePattern('from|by|with');
const FILTER_WORD = compilePattern(
  buildAlternation(
    ...[...DOCUMENT_KIND_PHRASES, ...DOCUMENT_STATE_PHRASES].map(([, source]) => source),
    PREPOSITION,
    'unread|new|overdue|due|next|the|those|ones?|any|anything|only|instead|then|please',
  ),
);

function removeFilterWords(tokens: Token[], reference: DateReference): Token[] {
  const withoutDate = extractDateRange(tokens, { ...reference, direction: 'future' }).remainder;
  return removeAllMatches(extractNameAfter(withoutDate, NAME_PREPOSITION).remainder, FILTER_WORD);
}

/** Reads "Mira" in "what about Mira?". */
function parseBareName(tokens: Token[]): object {
  const { value, remainder } = extractLeadingName(tokens);
  const isName = remainder.length === 0 && classifyIntent(tokens) === 'unsupported';
  return isName ? { personName: value, conversationName: value } : {};
}

/** Returns `previousRequest` with the filters of a follow-up such as "and tomorrow?", or null for any other clause. */
export function refineRequest(
  previousRequest: AssistantRequest,
  clause: Token[],
  reference: DateReference,
): AssistantRequest | null {
  const opening = matchTokens(clause, FOLLOW_UP_OPENING);
  // "Contracts from Mira" starts a new search, whereas "only contracts from Mira" narrows the previous one.
  if (!opening && classifyIntent(clause) === 'find_document') return null;

  const tokens = opening?.after ?? clause;
  const hasOnlyFilters = removeFilterWords(tokens, reference).length === 0;
  if (!hasOnlyFilters && !opening) return null;

  const filters = hasOnlyFilters ? parseFilters(tokens, previousRequest.intent, reference) : parseBareName(tokens);
  const changes = Object.entries(filters).filter(
    ([fieldName, value]) => value && fieldName !== 'searchText' && hasField(previousRequest.intent, fieldName),
  );
  return changes.length > 0 ? { ...previousRequest, ...Object.fromEntries(changes) } : null;
}
