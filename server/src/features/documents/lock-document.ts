import type { ApprovalStep } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { preventMemberRemoval } from '#features/workspaces/active-staff';
import type { CurrentMember } from '#infrastructure/context';
import type { Queryable, Transaction } from '#infrastructure/database/database';

import { assertDocumentVisible } from './document-access';
import type { DocumentSnapshot, SignatureRequest } from './transitions';

export async function lockVisibleDocument(
  transaction: Transaction,
  member: CurrentMember,
  documentId: string,
): Promise<DocumentSnapshot> {
  await assertDocumentVisible(transaction, member.id, documentId);
  return lockDocument(transaction, documentId);
}

/** Checks no access. The lock serializes every transition of the document until `transaction` ends. */
export async function lockDocument(transaction: Transaction, documentId: string): Promise<DocumentSnapshot> {
  await preventMemberRemoval(transaction, sql`(SELECT workspace_id FROM documents WHERE id = ${documentId})`);
  await transaction.executeStatement(sql`SELECT FROM documents WHERE id = ${documentId} FOR NO KEY UPDATE`);
  return loadSnapshot(transaction, documentId);
}

export async function loadSnapshot(database: Queryable, documentId: string): Promise<DocumentSnapshot> {
  const document = await database.queryRow<Omit<DocumentSnapshot, 'steps' | 'signatureRequests'>>(sql`
    SELECT id, workspace_id, title, kind, amount, owner_id, state, restore_state, current_version, cycle_number
    FROM documents WHERE id = ${documentId}`);
  const steps = await database.queryRows<ApprovalStep>(sql`
    SELECT id, version_number, step_order AS order, approver_id, delegator_id, is_from_template, status, comment,
      pending_since, decided_at
    FROM approval_steps WHERE document_id = ${documentId} AND cycle_number = ${document.cycleNumber}
    ORDER BY step_order`);
  const signatureRequests = await database.queryRows<SignatureRequest>(sql`
    SELECT id, version_number, envelope_number, sign_order, signer_member_id AS member_id, signer_name AS name,
      signer_email AS email, signer_country AS country, is_counterparty, status, expiry_reason, decline_comment,
      activated_at, closed_at
    FROM signature_requests WHERE document_id = ${documentId}
    ORDER BY envelope_number, sign_order, signer_name`);
  return { ...document, steps, signatureRequests };
}
