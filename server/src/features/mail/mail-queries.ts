import { ApiError, type Input, type MailItem, type Page, timestampSchema } from '@paraph/api-schema';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';

import type { ReadContext } from '#infrastructure/context';
import { createPage, decodeCursor } from '#infrastructure/database/pagination';
import { parseSearchQuery } from '#infrastructure/full-text/search-query';

/** Identifies a message on the IMAP server. */
export interface MessageReference {
  uid: number;
  uidValidity: number;
}

export type StoredMailItem = MailItem & MessageReference & { sizeBytes: number };

export const MAIL_ITEM_COLUMNS = sql`
  id, subject, sender AS "from", received_at, snippet, is_read, is_answered, has_attachments,
  (SELECT document_id FROM mail_documents
    WHERE mail_documents.mailbox_id = visible_mail_items.mailbox_id AND source_key = identity_key) AS registered_document_id`;

const FILTER_CONDITIONS = { all: empty, unread: sql`AND NOT is_read`, attachments: sql`AND has_attachments` };

const sortKeySchema = z.tuple([timestampSchema, z.int()]);

export function createMissingMailError(): ApiError {
  return new ApiError('not_found', 'This mail is no longer in your inbox.');
}

export async function listMailItems(
  { database, member }: ReadContext,
  { filter, query, cursor, limit }: Input<'listMailItems'>,
): Promise<Page<MailItem>> {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  const searchQuery = query ? parseSearchQuery(query) : undefined;
  if (query && !searchQuery) return { items: [], nextCursor: null };

  // With mailbox_id as a constant, the index on (mailbox_id, received_at, uid) gives the order without a sort.
  const rows = await database.queryRows<MailItem & { uid: number }>(sql`
    SELECT ${MAIL_ITEM_COLUMNS}, uid FROM visible_mail_items
    WHERE viewer_id = ${member.id} AND mailbox_id = (SELECT id FROM mailboxes WHERE member_id = ${member.id})
      ${FILTER_CONDITIONS[filter]}
      ${searchQuery ? sql`AND search_vector @@ ${searchQuery.tsquery}` : empty}
      ${sortKey ? sql`AND (received_at, uid) < (${sortKey[0]}, ${sortKey[1]})` : empty}
    ORDER BY received_at DESC, uid DESC
    LIMIT ${limit + 1}`);
  const { items, nextCursor } = createPage(rows, limit, ({ receivedAt, uid }) => [receivedAt, uid]);
  return { items: items.map(({ uid, ...item }) => item), nextCursor };
}

export async function requireMailItem({ database, member }: ReadContext, mailItemId: string): Promise<StoredMailItem> {
  const item = await database.queryOptionalRow<StoredMailItem>(sql`
    SELECT ${MAIL_ITEM_COLUMNS}, uid, uid_validity, size_bytes FROM visible_mail_items
    WHERE viewer_id = ${member.id} AND id = ${mailItemId}`);
  if (!item) throw createMissingMailError();
  return item;
}
