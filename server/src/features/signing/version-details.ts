import sql from 'sql-template-tag';

import { getAttachment, type StoredAttachment } from '#features/attachments/attachment-queries';
import type { Queryable } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

interface VersionKey {
  documentId: string;
  versionNumber: number;
}

/** What e-mails, public pages and certificates say about the version being signed. The sender is the owner. */
export interface VersionDetails {
  workspaceName: string;
  workspaceCountry: string;
  documentTitle: string;
  versionNumber: number;
  attachmentId: string;
  fileName: string;
  fileSha256: string;
  senderId: string;
  senderName: string;
  senderEmail: string;
}

/** `documentTitle` is the title that the signers of that envelope were shown. */
export function getVersionDetails(
  database: Queryable,
  key: { documentId: string; envelopeNumber: number },
): Promise<VersionDetails> {
  return database.queryRow(
    prepareStatement(sql`
    SELECT workspaces.name AS workspace_name, workspaces.country AS workspace_country,
      request.document_title, version.number AS version_number,
      version.attachment_id, attachments.file_name, version.sha256 AS file_sha256, sender.id AS sender_id,
      sender.display_name AS sender_name, users.email AS sender_email
    FROM document_versions version
    JOIN signature_requests request ON (request.document_id, request.version_number) = (version.document_id, version.number)
    JOIN attachments ON attachments.id = version.attachment_id
    JOIN documents ON documents.id = version.document_id
    JOIN workspaces ON workspaces.id = documents.workspace_id
    JOIN members sender ON sender.id = documents.owner_id
    JOIN users ON users.id = sender.user_id
    WHERE request.document_id = ${key.documentId} AND request.envelope_number = ${key.envelopeNumber}
    LIMIT 1`),
  );
}

export async function getVersionAttachment(database: Queryable, key: VersionKey): Promise<StoredAttachment> {
  const { attachmentId } = await database.queryRow<{ attachmentId: string }>(sql`
    SELECT attachment_id FROM document_versions WHERE document_id = ${key.documentId} AND number = ${key.versionNumber}`);
  return getAttachment(database, attachmentId);
}
