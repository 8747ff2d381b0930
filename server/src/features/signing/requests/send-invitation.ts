import { SIGNING_LINK_LIFETIME_DAYS } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { publishDocumentChange } from '#features/documents/document-events';
import { buildAppLink } from '#infrastructure/app-links';
import { DAY_MS, getOffsetTime } from '#infrastructure/clock';
import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

import { type DeliveryResult, trackDelivery } from '../email-delivery';
import { buildPublicUrl } from '../public-urls';
import { getSignature, type StoredSignature } from '../signature-queries';
import { getVersionDetails } from '../version-details';
import { renderInvitationEmail } from './request-emails';
import { createSigningLink, revokeSigningLink } from './signing-links';

/** Only the hash of a token is stored, so each attempt creates a link of its own. */
export async function sendInvitation(context: ServiceContext, payload: { signatureRequestId: string }): Promise<void> {
  const { database, mailer } = context;
  const signature = await getSignature(database, payload.signatureRequestId);
  if (signature.status !== 'requested' || signature.deliveryStatus === 'sent') return;

  const version = await getVersionDetails(database, signature);
  const link = await database.runTransaction(async (transaction) => ({
    expiresAt: await resetInvitation(context, transaction, signature.id),
    url: await createInvitationUrl(context, transaction, signature),
  }));
  await trackDelivery(
    () => mailer.sendEmail(renderInvitationEmail(signature, version, link)),
    (result) => saveDeliveryResult(context, signature, result),
  );
}

/** Revokes the current link and restarts the request's lifetime. Returns the new deadline. */
export async function resetInvitation(
  { clock }: ServiceContext,
  transaction: Transaction,
  signatureId: string,
): Promise<Date> {
  const expiresAt = getOffsetTime(clock, SIGNING_LINK_LIFETIME_DAYS * DAY_MS);
  await transaction.executeStatement(sql`
    UPDATE signature_invitations SET delivery_status = 'pending', delivery_error = NULL, expires_at = ${expiresAt}
    WHERE signature_request_id = ${signatureId}`);
  await revokeSigningLink(transaction, signatureId);
  return expiresAt;
}

async function createInvitationUrl(
  { configuration }: ServiceContext,
  transaction: Transaction,
  { id, documentId, isCounterparty, workspaceId }: StoredSignature,
): Promise<string> {
  if (!isCounterparty) return buildAppLink(configuration, workspaceId, `/documents/${documentId}`);
  return buildPublicUrl(configuration, 'showSigningPage', { token: await createSigningLink(transaction, id) });
}

function saveDeliveryResult(
  context: ServiceContext,
  signature: StoredSignature,
  result: DeliveryResult,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`
      UPDATE signature_invitations
      SET delivery_status = ${result.deliveryStatus}, delivery_error = ${result.deliveryError}
      WHERE signature_request_id = ${signature.id}`);
    await publishDocumentChange(context, transaction, signature.documentId);
  });
}
