import type { SealedCopyDelivery, Signature } from '@paraph/api-schema';

import type { Tone } from '@/constants/theme';
import { formatDate, formatDateTime } from '@/lib/format/dates';

interface SignatureStatus {
  badge: { label: string; tone: Tone };
  description: string;
}

const EXPIRY_DESCRIPTIONS: Record<NonNullable<Signature['expiryReason']>, string> = {
  timeout: 'Not signed in time',
  superseded: 'Replaced by a new version',
  cancelled: 'Cancelled by the sender',
  envelope_closed: 'Another signer didn’t sign',
};

export function getSignatureStatus(signature: Signature, viewerId: string): SignatureStatus {
  const { signedAt, expiryReason, status } = signature;
  if (signedAt) return createStatus('Signed', 'success', `Signed ${formatDateTime(signedAt)}`);
  if (expiryReason) return createStatus('Expired', 'neutral', EXPIRY_DESCRIPTIONS[expiryReason]);
  if (status === 'declined') return createStatus('Declined', 'danger', 'Declined to sign');
  return getOpenRequestStatus(signature, viewerId);
}

/** Matching `versionNumber` keeps a stale screen from signing a version other than the one that it shows. */
export function findOwnRequest(
  signatures: Signature[],
  viewerId: string,
  versionNumber: number,
): Signature | undefined {
  return signatures.find(
    (signature) =>
      signature.status === 'requested' &&
      signature.signerMemberId === viewerId &&
      signature.versionNumber === versionNumber,
  );
}

/** "Sent to Jonas Brandt. Sending to Mira Kovač…" Failed deliveries are left out, because each shows its own cause. */
export function describeDeliveries(deliveries: SealedCopyDelivery[]): string {
  const sentNames = joinRecipientNames(deliveries.filter(({ deliveryStatus }) => deliveryStatus === 'sent'));
  const pendingNames = joinRecipientNames(deliveries.filter(({ deliveryStatus }) => deliveryStatus === 'pending'));
  return [sentNames && `Sent to ${sentNames}.`, pendingNames && `Sending to ${pendingNames}…`].join(' ').trim();
}

function getOpenRequestStatus(signature: Signature, viewerId: string): SignatureStatus {
  const { activatedAt, deliveryStatus, expiresAt, signerMemberId } = signature;
  if (!activatedAt) return createStatus('Next', 'neutral', 'Not asked yet');

  const deadline = expiresAt ? `Open until ${formatDate(expiresAt)}` : 'Just requested';
  if (signerMemberId === viewerId) return createStatus('Your turn', 'primary', deadline);
  if (deliveryStatus === 'failed') return createStatus('Not sent', 'danger', 'The e-mail failed');
  return createStatus('Waiting', 'info', deliveryStatus === 'pending' ? 'Sending the e-mail…' : deadline);
}

function createStatus(label: string, tone: Tone, description: string): SignatureStatus {
  return { badge: { label, tone }, description };
}

function joinRecipientNames(deliveries: SealedCopyDelivery[]): string {
  return deliveries.map((delivery) => delivery.recipientName).join(', ');
}
