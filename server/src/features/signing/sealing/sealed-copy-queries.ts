import type { SealedCopy } from '@paraph/api-schema';
import sql, { type Sql } from 'sql-template-tag';

import type { Queryable, Transaction } from '#infrastructure/database/database';

import type { SignatureEvidence } from '../evidence';

export interface EnvelopeKey {
  workspaceId: string;
  documentId: string;
  versionNumber: number;
  envelopeNumber: number;
}

export interface StoredSealedCopy extends EnvelopeKey {
  id: string;
  status: SealedCopy['status'];
}

export const SEALED_COPY_COLUMNS = sql`id, workspace_id, document_id, version_number, envelope_number, status`;

export async function insertSealedCopy(transaction: Transaction, envelope: EnvelopeKey): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO sealed_copies (workspace_id, document_id, version_number, envelope_number)
    VALUES (${envelope.workspaceId}, ${envelope.documentId}, ${envelope.versionNumber}, ${envelope.envelopeNumber})`);
}

export function findLatestSealedCopy(database: Queryable, documentId: string): Promise<StoredSealedCopy | undefined> {
  return database.queryOptionalRow(sql`
    SELECT ${SEALED_COPY_COLUMNS} FROM sealed_copies WHERE document_id = ${documentId}
    ORDER BY envelope_number DESC LIMIT 1`);
}

/** A condition on `signature_requests`. A seal also covers the earlier envelopes' signatures on its version. */
export function matchSealedRequests({ documentId, versionNumber, envelopeNumber }: EnvelopeKey): Sql {
  return sql`document_id = ${documentId} AND version_number = ${versionNumber}
    AND envelope_number <= ${envelopeNumber} AND status = 'signed'`;
}

export function listSealedSignatures(database: Queryable, envelope: EnvelopeKey): Promise<SignatureEvidence[]> {
  return database.queryRows(sql`
    SELECT signer_name, signer_email, signer_country, signed_at, mark, consent_text, authentication_method, ip_address,
      user_agent, certificate_ref, cms_signature
    FROM signature_requests JOIN signature_evidence ON signature_request_id = id
    WHERE ${matchSealedRequests(envelope)}
    ORDER BY signed_at`);
}
