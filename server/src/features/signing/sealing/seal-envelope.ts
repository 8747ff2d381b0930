import path from 'node:path';

import { getAttachmentKind } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { readAttachmentContent, storeAttachment } from '#features/attachments/attachment-content';
import { getAttachment } from '#features/attachments/attachment-queries';
import { publishDocumentChange } from '#features/documents/document-events';
import { lockDocument } from '#features/documents/lock-document';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';
import { isResourceLimitError } from '#infrastructure/file-processing/file-operation';

import { loadCertificateAuthority } from '../cryptography/certificate-authority';
import { getSerialNumber, issueCredential } from '../cryptography/certificates';
import type { SealEvidence } from '../evidence';
import { sealPdfOperation } from '../pdf/operations';
import { buildPublicUrl } from '../public-urls';
import { getVersionDetails, type VersionDetails } from '../version-details';
import { enqueueDeliveries } from './deliver-sealed-copy';
import {
  matchSealedRequests,
  listSealedSignatures,
  SEALED_COPY_COLUMNS,
  type StoredSealedCopy,
} from './sealed-copy-queries';

interface SealedFile {
  attachmentId: string;
  certificateRef: string;
  hasOriginalPages: boolean;
  sealedAt: string;
}

export async function sealEnvelope(
  context: ServiceContext,
  { documentId, envelopeNumber }: { documentId: string; envelopeNumber: number },
): Promise<void> {
  const sealedCopy = await context.database.queryRow<StoredSealedCopy>(sql`
    SELECT ${SEALED_COPY_COLUMNS} FROM sealed_copies
    WHERE document_id = ${documentId} AND envelope_number = ${envelopeNumber}`);
  if (sealedCopy.status === 'sealed') return;

  try {
    const version = await getVersionDetails(context.database, sealedCopy);
    await saveSealedFile(context, sealedCopy, version, await createSealedFile(context, sealedCopy, version));
  } catch (error) {
    await markSealFailed(context, sealedCopy);
    throw error;
  }
}

async function createSealedFile(
  context: ServiceContext,
  sealedCopy: StoredSealedCopy,
  version: VersionDetails,
): Promise<SealedFile> {
  const { configuration, database, fileProcessor, logger } = context;
  const evidence = await collectEvidence(context, sealedCopy, version);
  const original = await getAttachment(database, version.attachmentId);
  const authority = await loadCertificateAuthority(context, sealedCopy.workspaceId);
  const subject = { commonName: version.workspaceName, country: version.workspaceCountry };
  const seal = await issueCredential(authority, subject, new Date(evidence.sealedAt));

  const runSealOperation = (canExtendOriginal: boolean) =>
    fileProcessor.runOperation(sealPdfOperation, async () => ({
      original: { content: await readAttachmentContent(context, original), mimeType: original.mimeType },
      canExtendOriginal,
      evidence,
      seal,
      authorityCertificate: authority.certificate,
      verificationUrl: buildPublicUrl(configuration, 'showVerificationPage', {}),
      timestampAuthorityUrl: configuration.TIMESTAMP_AUTHORITY_URL,
    }));
  const isPdf = getAttachmentKind(original.mimeType) === 'pdf';
  const { content, hasOriginalPages } = await runSealOperation(isPdf).catch((error: unknown) => {
    if (!isPdf || !isResourceLimitError(error)) throw error;
    logger.warn({ err: error, sealedCopyId: sealedCopy.id }, 'sealing exceeded a limit; sealing the certificate alone');
    return runSealOperation(false);
  });
  const attachment = await storeAttachment(context, {
    workspaceId: sealedCopy.workspaceId,
    uploadedBy: version.senderId,
    fileName: `${path.parse(version.fileName).name} (${hasOriginalPages ? 'signed' : 'signature certificate'}).pdf`,
    content,
  });
  const certificateRef = getSerialNumber(seal.certificate);
  return { attachmentId: attachment.id, certificateRef, hasOriginalPages, sealedAt: evidence.sealedAt };
}

async function collectEvidence(
  { clock, database }: ServiceContext,
  sealedCopy: StoredSealedCopy,
  { workspaceName, documentTitle, versionNumber, fileName, fileSha256 }: VersionDetails,
): Promise<SealEvidence> {
  return {
    sealedCopyId: sealedCopy.id,
    workspaceName,
    documentTitle,
    versionNumber,
    fileName,
    fileSha256,
    sealedAt: clock.getCurrentTime().toISOString(),
    signatures: await listSealedSignatures(database, sealedCopy),
  };
}

/** If two jobs seal the same envelope, the first result is kept and the other attachment expires unused. */
function saveSealedFile(
  context: ServiceContext,
  sealedCopy: StoredSealedCopy,
  version: VersionDetails,
  file: SealedFile,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await lockDocument(transaction, sealedCopy.documentId);
    const updatedCount = await transaction.executeStatement(sql`
      UPDATE sealed_copies
      SET status = 'sealed', attachment_id = ${file.attachmentId}, certificate_ref = ${file.certificateRef},
        has_original_pages = ${file.hasOriginalPages}, sealed_at = ${file.sealedAt}
      WHERE id = ${sealedCopy.id} AND status <> 'sealed'`);
    if (updatedCount === 0) return;

    await insertPartyDeliveries(transaction, sealedCopy, version);
    const deliveryIds = await transaction.queryColumn<string>(
      sql`SELECT id FROM sealed_copy_deliveries WHERE sealed_copy_id = ${sealedCopy.id}`,
    );
    await enqueueDeliveries(transaction, deliveryIds);
    await publishDocumentChange(context, transaction, sealedCopy.documentId);
  });
}

/** The parties are the signers and the sender. */
async function insertPartyDeliveries(
  transaction: Transaction,
  sealedCopy: StoredSealedCopy,
  { senderName, senderEmail }: VersionDetails,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO sealed_copy_deliveries (sealed_copy_id, is_party, recipient_name, recipient_email, is_counterparty)
    SELECT ${sealedCopy.id}, true, parties.* FROM (
      SELECT signer_name, signer_email, is_counterparty FROM signature_requests WHERE ${matchSealedRequests(sealedCopy)}
      UNION ALL
      SELECT ${senderName}, ${senderEmail}, false
    ) parties
    ON CONFLICT DO NOTHING`);
}

function markSealFailed(context: ServiceContext, { id, documentId }: StoredSealedCopy): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(
      sql`UPDATE sealed_copies SET status = 'failed' WHERE id = ${id} AND status = 'sealing'`,
    );
    await publishDocumentChange(context, transaction, documentId);
  });
}
