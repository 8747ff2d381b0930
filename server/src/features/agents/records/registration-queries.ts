import type { DocumentKind } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import { matchVisibleDocument } from '#features/documents/document-access';
import type { CurrentMember } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

import type { RequestMail } from '../agent';

const MAX_SENDER_DOCUMENTS = 10;
/** The search for similar documents covers this many of the workspace's latest, whatever its size. */
const MAX_RECENT_DOCUMENTS = 1000;

export const REGISTERED_BY_COLLEAGUE_TEXT = 'A colleague has already registered this.';

interface RegistrationSource {
  sourceKey: string;
  senderAddress: string | null;
}

export interface OwnedDocument {
  ownerId: string;
  title: string;
}

/** The sender of a file in a chat is the partner who uploaded it. Staff only pass files on. */
export async function getRegistrationSource(
  database: Queryable,
  mail: RequestMail | undefined,
  attachmentId: string | undefined,
): Promise<RegistrationSource> {
  if (mail) return { sourceKey: mail.identityKey, senderAddress: mail.from?.address.toLowerCase() ?? null };
  return database.queryRow(sql`
    SELECT attachments.id AS source_key, CASE WHEN role = 'partner' THEN email END AS sender_address
    FROM attachments
    LEFT JOIN members ON members.id = uploaded_by
    LEFT JOIN users ON users.id = user_id
    WHERE attachments.id = ${attachmentId}`);
}

export function findRegistration(
  database: Queryable,
  member: CurrentMember,
  sourceKey: string,
): Promise<{ documentId: string; isVisible: boolean } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT document_id, ${matchVisibleDocument(member.id, sql`registrations.document_id`)} AS is_visible
    FROM registrations WHERE workspace_id = ${member.workspaceId} AND source_key = ${sourceKey}`);
}

/** Newest first. */
export function listSenderDocuments(
  database: Queryable,
  member: CurrentMember,
  senderAddress: string,
): Promise<OwnedDocument[]> {
  return queryOwnedDocuments(
    database,
    member,
    sql`
    SELECT document_id, created_at AS sort_time FROM registrations
    WHERE workspace_id = ${member.workspaceId} AND sender_address = ${senderAddress}
    ORDER BY created_at DESC
    LIMIT ${MAX_SENDER_DOCUMENTS}`,
  );
}

/** Newest first. */
export function listRecentDocuments(
  database: Queryable,
  member: CurrentMember,
  kind: DocumentKind,
): Promise<OwnedDocument[]> {
  return queryOwnedDocuments(
    database,
    member,
    sql`
    SELECT id AS document_id, updated_at AS sort_time
    FROM (
      SELECT id, kind, updated_at FROM documents WHERE workspace_id = ${member.workspaceId}
      ORDER BY updated_at DESC
      LIMIT ${MAX_RECENT_DOCUMENTS}
    ) recent
    WHERE kind = ${kind}`,
  );
}

/** Keeps the `candidates` that `member` sees and whose owner is active. */
function queryOwnedDocuments(database: Queryable, member: CurrentMember, candidates: Sql): Promise<OwnedDocument[]> {
  return database.queryRows(sql`
    SELECT owner_id, title
    FROM (${candidates}) candidates
    JOIN documents ON documents.id = candidates.document_id
    JOIN members ON members.id = owner_id
    WHERE members.status = 'active' AND ${matchVisibleDocument(member.id, sql`documents.id`)}
    ORDER BY sort_time DESC`);
}
