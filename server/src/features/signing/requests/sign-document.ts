import { type EmptyOutput, type Input, SIGNING_CONSENT_TEXT } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { applyCommand } from '#features/documents/apply-command';
import { lockDocument } from '#features/documents/lock-document';
import type { PublicContext } from '#infrastructure/context';

import { loadCertificateAuthority } from '../cryptography/certificate-authority';
import { getSerialNumber, issueCredential } from '../cryptography/certificates';
import { createDetachedSignature } from '../cryptography/detached-signature';
import { insertSealedCopy } from '../sealing/sealed-copy-queries';
import type { StoredSignature } from '../signature-queries';
import type { AuthenticatedSigner } from './authenticate-signer';

const MAX_USER_AGENT_LENGTH = 400;

export async function signDocument(
  context: PublicContext,
  { signature, actor, authenticationMethod }: AuthenticatedSigner,
  { mark }: Input<'signDocument'>,
): Promise<EmptyOutput> {
  const { client, clock, database } = context;
  const signedAt = clock.getCurrentTime();
  const { certificateRef, cmsSignature } = await signFileDigest(context, signature, signedAt);

  await database.runTransaction(async (transaction) => {
    const document = await lockDocument(transaction, signature.documentId);
    const command = { type: 'sign', requestId: signature.id } as const;
    const { state } = await applyCommand(context, transaction, document, actor, command);
    await transaction.executeStatement(sql`
      INSERT INTO signature_evidence (signature_request_id, file_sha256, mark, consent_text, authentication_method,
        ip_address, user_agent, certificate_ref, cms_signature, signed_at)
      VALUES (${signature.id}, ${signature.fileSha256}, ${mark}, ${SIGNING_CONSENT_TEXT}, ${authenticationMethod},
        ${client.ipAddress}, ${client.userAgent.slice(0, MAX_USER_AGENT_LENGTH)}, ${certificateRef}, ${cmsSignature},
        ${signedAt})`);
    if (state === 'signed') await insertSealedCopy(transaction, signature);
  });
  return {};
}

export async function declineSignature(
  context: PublicContext,
  { signature, actor }: AuthenticatedSigner,
  { comment }: Input<'declineSignature'>,
): Promise<EmptyOutput> {
  await context.database.runTransaction(async (transaction) => {
    const document = await lockDocument(transaction, signature.documentId);
    const command = { type: 'decline_signature', requestId: signature.id, comment: comment || null } as const;
    await applyCommand(context, transaction, document, actor, command);
  });
  return {};
}

/** The signer's private key exists only inside this function. */
async function signFileDigest(
  context: PublicContext,
  { workspaceId, signerName, signerEmail, signerCountry, fileSha256 }: StoredSignature,
  signedAt: Date,
): Promise<{ certificateRef: string; cmsSignature: Buffer }> {
  const authority = await loadCertificateAuthority(context, workspaceId);
  const subject = { commonName: signerName, email: signerEmail, country: signerCountry };
  const signer = await issueCredential(authority, subject, signedAt);
  const authorityCertificate = authority.certificate;
  return {
    certificateRef: getSerialNumber(signer.certificate),
    cmsSignature: await createDetachedSignature({ signer, authorityCertificate, fileSha256, signedAt }),
  };
}
