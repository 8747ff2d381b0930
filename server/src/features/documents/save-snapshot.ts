import type { ApprovalStep } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { Transaction } from '#infrastructure/database/database';

import type { DocumentSnapshot, SignatureRequest } from './transitions';

/** A transition copies what it changes, so a step or request that `previous` also holds needs no write. */
export async function saveSnapshot(
  transaction: Transaction,
  previous: DocumentSnapshot,
  next: DocumentSnapshot,
  currentTime: string,
): Promise<void> {
  await transaction.executeStatement(sql`
    UPDATE documents
    SET title = ${next.title}, kind = ${next.kind}, amount = ${next.amount}, owner_id = ${next.ownerId},
      state = ${next.state}, restore_state = ${next.restoreState}, current_version = ${next.currentVersion},
      cycle_number = ${next.cycleNumber}, updated_at = ${currentTime}
    WHERE id = ${next.id}`);

  if (next.cycleNumber > previous.cycleNumber) {
    await transaction.executeStatement(sql`
      UPDATE approval_steps SET status = 'skipped' WHERE document_id = ${next.id} AND status IN ('pending', 'queued')`);
  }
  for (const step of next.steps) {
    if (!previous.steps.includes(step)) await saveStep(transaction, next, step);
  }
  for (const request of next.signatureRequests) {
    if (!previous.signatureRequests.includes(request)) await saveRequest(transaction, next, request, currentTime);
  }
}

async function saveStep(transaction: Transaction, document: DocumentSnapshot, step: ApprovalStep): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO approval_steps (id, workspace_id, document_id, version_number, cycle_number, step_order, approver_id,
      delegator_id, is_from_template, status, comment, pending_since, decided_at)
    VALUES (${step.id}, ${document.workspaceId}, ${document.id}, ${step.versionNumber}, ${document.cycleNumber},
      ${step.order}, ${step.approverId}, ${step.delegatorId}, ${step.isFromTemplate}, ${step.status}, ${step.comment},
      ${step.pendingSince}, ${step.decidedAt})
    ON CONFLICT (id) DO UPDATE
    SET approver_id = excluded.approver_id, delegator_id = excluded.delegator_id, status = excluded.status,
      comment = excluded.comment, pending_since = excluded.pending_since, decided_at = excluded.decided_at`);
}

async function saveRequest(
  transaction: Transaction,
  document: DocumentSnapshot,
  request: SignatureRequest,
  currentTime: string,
): Promise<void> {
  await transaction.executeStatement(sql`
    INSERT INTO signature_requests (id, workspace_id, document_id, version_number, envelope_number, sign_order,
      signer_member_id, signer_name, signer_email, signer_country, is_counterparty, status, expiry_reason,
      decline_comment, requested_by, created_at, activated_at, closed_at, document_title, document_kind)
    VALUES (${request.id}, ${document.workspaceId}, ${document.id}, ${request.versionNumber}, ${request.envelopeNumber},
      ${request.signOrder}, ${request.memberId}, ${request.name}, ${request.email}, ${request.country},
      ${request.isCounterparty}, ${request.status}, ${request.expiryReason}, ${request.declineComment},
      ${document.ownerId}, ${currentTime}, ${request.activatedAt}, ${request.closedAt}, ${document.title},
      ${document.kind})
    ON CONFLICT (id) DO UPDATE
    SET status = excluded.status, expiry_reason = excluded.expiry_reason, decline_comment = excluded.decline_comment,
      activated_at = excluded.activated_at, closed_at = excluded.closed_at`);
}
