import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Queryable } from '#infrastructure/database/database';

import type { EnvelopeKey } from './sealed-copy-queries';
import { getSerialNumber, isIssuedBy } from '../cryptography/certificates';
import { inspectSealsOperation } from '../pdf/operations';

export interface IssuedSeal extends EnvelopeKey {
  sealedAt: string;
  sealedFileSha256: string;
  authorityCertificate: Buffer;
}

/** `unknown`: the file has no readable seal from a certificate authority of this server. */
export type Verification = { status: 'intact'; seal: IssuedSeal } | { status: 'modified' | 'unknown' };

export async function verifySealedFile(context: ServiceContext, filePath: string): Promise<Verification> {
  const { fileSha256, seals } = await context.fileProcessor.runOperation(inspectSealsOperation, { filePath });
  for (const { certificate, isIntact } of seals) {
    const seal = await findIssuedSeal(context.database, certificate);
    if (!seal) continue;
    // No signature covers its own padding, so the stored hash accounts for those bytes.
    return isIntact && fileSha256 === seal.sealedFileSha256 ? { status: 'intact', seal } : { status: 'modified' };
  }
  return { status: 'unknown' };
}

async function findIssuedSeal(database: Queryable, certificate: Uint8Array): Promise<IssuedSeal | undefined> {
  const seal = await database.queryOptionalRow<IssuedSeal>(sql`
    SELECT workspace_id, document_id, version_number, envelope_number, sealed_at, certificate AS authority_certificate,
      (SELECT sha256 FROM attachments WHERE id = attachment_id) AS sealed_file_sha256
    FROM sealed_copies JOIN certificate_authorities USING (workspace_id)
    WHERE certificate_ref = ${getSerialNumber(certificate)}`);
  return seal && (await isIssuedBy(certificate, seal.authorityCertificate)) ? seal : undefined;
}
