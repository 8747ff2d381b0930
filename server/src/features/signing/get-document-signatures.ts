import type { DocumentSignatures, SealedCopy, SealedCopyDelivery, Signature } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { selectAttachmentJson } from '#features/attachments/attachment-queries';
import { createDocumentNotFoundError } from '#features/documents/document-access';
import type { MemberContext } from '#infrastructure/context';

import { SIGNATURE_COLUMNS, SIGNATURE_TABLES } from './signature-queries';

export async function getDocumentSignatures(
  context: MemberContext,
  { documentId }: { documentId: string },
): Promise<DocumentSignatures> {
  const { database, member } = context;
  const document = await database.queryOptionalRow<{ ownerId: string }>(sql`
    SELECT owner_id FROM documents
    WHERE id = ${documentId}
      AND EXISTS (SELECT FROM visible_document_versions WHERE viewer_id = ${member.id} AND document_id = ${documentId})`);
  if (!document) throw createDocumentNotFoundError();

  const signatures = await database.queryRows<Signature>(sql`
    SELECT ${SIGNATURE_COLUMNS} FROM ${SIGNATURE_TABLES}
    WHERE request.document_id = ${documentId}
      AND (${member.role !== 'partner'} OR (request.signer_member_id = ${member.id} AND request.activated_at IS NOT NULL))
    ORDER BY request.version_number DESC, request.envelope_number, request.sign_order, request.signer_name`);
  const sealedCopy = await findVisibleSealedCopy(context, documentId);
  return { signatures, sealedCopy, canManage: document.ownerId === member.id };
}

async function findVisibleSealedCopy(
  { database, member }: MemberContext,
  documentId: string,
): Promise<SealedCopy | null> {
  const sealedCopy = await database.queryOptionalRow<Omit<SealedCopy, 'deliveries'>>(sql`
    SELECT id, version_number, status, ${selectAttachmentJson(sql`sealed_copies.attachment_id`)} AS attachment
    FROM visible_sealed_copies sealed_copies WHERE viewer_id = ${member.id} AND document_id = ${documentId}
    ORDER BY envelope_number DESC LIMIT 1`);
  if (!sealedCopy) return null;
  if (member.role === 'partner') return { ...sealedCopy, deliveries: [] };

  const deliveries = await database.queryRows<SealedCopyDelivery>(sql`
    SELECT id, recipient_name, recipient_email, delivery_status, delivery_error
    FROM sealed_copy_deliveries WHERE sealed_copy_id = ${sealedCopy.id} ORDER BY recipient_name`);
  return { ...sealedCopy, deliveries };
}
