import { CONVERSATION_SEARCH_TYPES, type SearchResult, type SearchType } from '@paraph/api-schema';

/** In the order of the filter chips. */
export const SEARCH_TYPE_LABELS: Record<SearchType, string> = {
  message: 'Messages',
  member: 'People',
  file: 'Files',
  document: 'Documents',
  task: 'Tasks',
  conversation: 'Groups',
};

const PARTNER_SEARCH_TYPES: SearchType[] = ['message', 'member', 'file', 'conversation'];

export interface SearchListItem {
  id: string;
  type: SearchType;
  /** Absent from the row that leads to all results of `type`. */
  result?: SearchResult;
}

export function getSearchTypes(scope: { isStaff: boolean; isInConversation: boolean }): SearchType[] {
  if (scope.isInConversation) return CONVERSATION_SEARCH_TYPES;
  return scope.isStaff ? (Object.keys(SEARCH_TYPE_LABELS) as SearchType[]) : PARTNER_SEARCH_TYPES;
}

/** Keeps `maxResultsPerType` results of each type, and replaces the rest with one item that has no `result`. */
export function buildSearchListItems(results: SearchResult[], maxResultsPerType: number): SearchListItem[] {
  const types = [...new Set(results.map(({ type }) => type))];
  return types.flatMap((type): SearchListItem[] => {
    const items = results.filter((result) => result.type === type).map((result) => ({ id: result.id, type, result }));
    return items.length > maxResultsPerType ? [...items.slice(0, maxResultsPerType), { id: type, type }] : items;
  });
}
