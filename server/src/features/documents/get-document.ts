import type { DocumentDetails, Input, PartnerDocument } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import type { MemberContext } from '#infrastructure/context';

import { assertDocumentVisible, createDocumentNotFoundError } from './document-access';
import { loadDocumentDetails } from './document-queries';
import { loadSnapshot } from './lock-document';
import { getAllowedActions } from './transitions';

export async function getDocument(
  { database, member }: MemberContext,
  { documentId }: Input<'getDocument'>,
): Promise<DocumentDetails> {
  await assertDocumentVisible(database, member.id, documentId);
  return loadDocumentDetails(database, member.id, documentId);
}

export async function getPartnerDocument(
  { database, member }: MemberContext,
  { documentId }: Input<'getPartnerDocument'>,
): Promise<PartnerDocument> {
  const version = await database.queryOptionalRow<Omit<PartnerDocument, 'allowedActions'>>(sql`
    SELECT requests.document_id AS id, requests.document_title AS title, requests.document_kind AS kind,
      versions.number AS version_number, ${selectAttachmentJson(sql`versions.attachment_id`)} AS attachment,
      sender.display_name AS sender_name
    FROM visible_document_versions visible
    JOIN document_versions versions ON versions.document_id = visible.document_id AND versions.number = visible.version_number
    JOIN signature_requests requests ON requests.document_id = visible.document_id
      AND requests.version_number = visible.version_number AND requests.signer_member_id = visible.viewer_id
    JOIN members sender ON sender.id = requests.requested_by
    WHERE visible.viewer_id = ${member.id} AND visible.document_id = ${documentId}
    ORDER BY requests.envelope_number DESC
    LIMIT 1`);
  if (!version) throw createDocumentNotFoundError();

  const snapshot = await loadSnapshot(database, documentId);
  return { ...version, allowedActions: getAllowedActions(snapshot, member.id) };
}
