import { ApiError, type Signature, SIGNING_LINK_LIFETIME_DAYS } from '@paraph/api-schema';

import type { Clock } from '#infrastructure/clock';

/** Why a request cannot be signed, in the words that the signing page, the API and the e-mails share. */
export const CLOSED_STATE_TEXTS = {
  signed: { heading: 'You have signed', text: 'You have already signed this document.' },
  declined: {
    heading: 'You declined to sign',
    text: 'This request was declined, and nothing was signed in your name.',
  },
  timeout: {
    heading: 'This request has expired',
    text: `A request stays open for ${SIGNING_LINK_LIFETIME_DAYS} days. Ask the sender for a new one.`,
  },
  superseded: {
    heading: 'There is a newer version',
    text: 'The document was changed, so this version can no longer be signed. The sender can ask you again once the new one is approved.',
  },
  cancelled: {
    heading: 'This request was cancelled',
    text: 'The sender cancelled the request, so there is nothing to sign.',
  },
  envelope_closed: {
    heading: 'Signing has stopped',
    text: 'Another signer did not sign, so the request was closed for everyone.',
  },
  replaced: {
    heading: 'This link was replaced',
    text: 'The sender sent you a newer link. Use the one in the latest e-mail.',
  },
};

export type ClosedState = keyof typeof CLOSED_STATE_TEXTS;

/** Returns undefined for an open request. The deadline counts even before the expiry job has run. */
export function getClosedState(signature: Signature, clock: Clock): ClosedState | undefined {
  if (signature.expiryReason) return signature.expiryReason;
  if (signature.status === 'signed' || signature.status === 'declined') return signature.status;
  const isOverdue = signature.expiresAt !== null && new Date(signature.expiresAt) <= clock.getCurrentTime();
  return isOverdue ? 'timeout' : undefined;
}

export function assertOpen(closedState: ClosedState | undefined): void {
  if (closedState) throw new ApiError('conflict', CLOSED_STATE_TEXTS[closedState].text);
}
