import type { Signature } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Queryable } from '#infrastructure/database/database';
import { prepareStatement } from '#infrastructure/database/prepared-statement';

/** A `Signature` with the columns that stay on the server. */
export interface StoredSignature extends Signature {
  workspaceId: string;
  envelopeNumber: number;
  isCounterparty: boolean;
}

export const SIGNATURE_COLUMNS = sql`
  request.id, request.document_id, request.version_number, version.sha256 AS file_sha256, request.signer_member_id,
  request.signer_name, request.signer_email, request.signer_country, request.status, request.expiry_reason,
  request.decline_comment, request.activated_at, invitation.message, invitation.expires_at,
  invitation.delivery_status, invitation.delivery_error, evidence.signed_at, evidence.certificate_ref`;

export const SIGNATURE_TABLES = sql`
  signature_requests request
  JOIN document_versions version ON (version.document_id, version.number) = (request.document_id, request.version_number)
  JOIN signature_invitations invitation ON invitation.signature_request_id = request.id
  LEFT JOIN signature_evidence evidence ON evidence.signature_request_id = request.id`;

/** Checks no access. */
export function getSignature(database: Queryable, signatureId: string): Promise<StoredSignature> {
  return database.queryRow(
    prepareStatement(sql`
    SELECT ${SIGNATURE_COLUMNS}, request.workspace_id, request.envelope_number, request.is_counterparty
    FROM ${SIGNATURE_TABLES} WHERE request.id = ${signatureId}`),
  );
}
