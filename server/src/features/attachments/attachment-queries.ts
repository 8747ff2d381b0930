import { ApiError, type Attachment } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

/** An `Attachment` with the columns of its storage. */
export interface StoredAttachment extends Attachment {
  workspaceId: string;
  objectKey: string;
  /** In hexadecimal. */
  sha256: string;
}

/** The current row of `attachments` as an `Attachment`. */
export const ATTACHMENT_JSON = sql`
  json_build_object('id', attachments.id, 'fileName', attachments.file_name, 'mimeType', attachments.mime_type,
    'sizeBytes', attachments.size_bytes, 'uploadedBy', attachments.uploaded_by, 'pageCount', attachments.page_count,
    'width', attachments.width, 'height', attachments.height)`;

export const STORED_ATTACHMENT_COLUMNS = sql`
  id, workspace_id, uploaded_by, object_key, file_name, mime_type, size_bytes, sha256, page_count, width, height`;

/** A scalar subquery: the `Attachment` whose id is in the table-qualified `idColumn`, or NULL. */
export function selectAttachmentJson(idColumn: Sql): Sql {
  return sql`(SELECT ${ATTACHMENT_JSON} FROM attachments WHERE attachments.id = ${idColumn})`;
}

/** Checks no access; `attachmentId` comes from a record that the caller has already checked. */
export function getAttachment(database: Queryable, attachmentId: string): Promise<StoredAttachment> {
  return database.queryRow(sql`SELECT ${STORED_ATTACHMENT_COLUMNS} FROM attachments WHERE id = ${attachmentId}`);
}

export async function requireReadableAttachment(
  database: Queryable,
  viewerId: string,
  attachmentId: string,
): Promise<StoredAttachment> {
  const query = sql`
    SELECT ${STORED_ATTACHMENT_COLUMNS} FROM attachments
    WHERE id = ${attachmentId}
      AND EXISTS (SELECT FROM readable_attachments WHERE viewer_id = ${viewerId} AND attachment_id = ${attachmentId})`;
  const attachment = await database.queryOptionalRow<StoredAttachment>(prepareStatement(query));
  if (!attachment) throw new ApiError('not_found', 'This file was deleted, or you don’t have access to it.');
  return attachment;
}

/** Returns the attachments in the order of `attachmentIds`. */
export async function requireReadableAttachments(
  database: Queryable,
  viewerId: string,
  attachmentIds: string[],
): Promise<StoredAttachment[]> {
  const attachments: StoredAttachment[] = [];
  for (const attachmentId of attachmentIds) {
    attachments.push(await requireReadableAttachment(database, viewerId, attachmentId));
  }
  return attachments;
}
