import {
  CONVERSATION_SEARCH_TYPES,
  type Input,
  type Page,
  type SearchResult,
  type SearchType,
  searchTypeSchema,
} from '@paraph/api-schema';

import { requireConversationAccess } from '#features/chat/participants';
import type { MemberContext } from '#infrastructure/context';
import { parseSearchQuery } from '#infrastructure/full-text/search-query';

import type { SearchSource } from './search-source';
import { searchConversations } from './sources/conversations';
import { searchDocuments } from './sources/documents';
import { searchFiles } from './sources/files';
import { searchMembers } from './sources/members';
import { searchMessages } from './sources/messages';
import { searchTasks } from './sources/tasks';

const SOURCES_BY_TYPE: Record<SearchType, SearchSource> = {
  member: searchMembers,
  conversation: searchConversations,
  document: searchDocuments,
  task: searchTasks,
  message: searchMessages,
  file: searchFiles,
};

export async function searchRecords(context: MemberContext, input: Input<'search'>): Promise<Page<SearchResult>> {
  const { type, conversationId, cursor, limit } = input;
  if (conversationId) await requireConversationAccess(context.database, context.member.id, conversationId);
  const availableTypes = conversationId ? CONVERSATION_SEARCH_TYPES : searchTypeSchema.options;
  const query = parseSearchQuery(input.query);
  if (!query || (type && !availableTypes.includes(type))) return { items: [], nextCursor: null };

  const request = { query, conversationId, limit };
  if (type) return SOURCES_BY_TYPE[type](context, { ...request, cursor });

  const pages = await Promise.all(availableTypes.map((sourceType) => SOURCES_BY_TYPE[sourceType](context, request)));
  return { items: pages.flatMap((page) => page.items), nextCursor: null };
}
