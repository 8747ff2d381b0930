import { ApiError, createFieldError, MAX_ENVELOPE_SIGNERS } from '@paraph/api-schema';

import { prependEvents } from './steps';
import type {
  CommandOf,
  DocumentSnapshot,
  Environment,
  EventDraft,
  ExpiryReason,
  SignatureRequest,
  Signer,
  Transition,
} from './types';

export function getOpenRequests(document: DocumentSnapshot): SignatureRequest[] {
  return document.signatureRequests.filter((request) => request.status === 'requested');
}

/** The open requests whose turn has come. */
export function getActiveRequests(document: DocumentSnapshot): SignatureRequest[] {
  return getOpenRequests(document).filter((request) => request.activatedAt !== null);
}

export function requireActiveRequest(document: DocumentSnapshot, requestId: string): SignatureRequest {
  const request = getOpenRequests(document).find(({ id }) => id === requestId);
  if (!request) throw new ApiError('conflict', 'This signature request is no longer open.');
  if (!request.activatedAt) throw new ApiError('conflict', 'Someone else has to sign first.');
  return request;
}

/** Opens an envelope, or adds `signers` to the one that is open. */
export function requestSignatures(
  document: DocumentSnapshot,
  { signers, isOrdered }: CommandOf<'request_signatures'>,
  environment: Environment,
): Transition {
  const lastEnvelopeNumber = Math.max(0, ...document.signatureRequests.map((request) => request.envelopeNumber));
  const envelopeNumber = document.state === 'signing' ? lastEnvelopeNumber : lastEnvelopeNumber + 1;
  const envelope = getEnvelope(document, envelopeNumber);
  assertSignersValid(document, envelope, signers);

  const lastSignOrder = Math.max(0, ...envelope.map((request) => request.signOrder));
  const activeSignOrder = getActiveRequests(document)[0]?.signOrder ?? 1;
  const newRequests = signers.map((signer, index): SignatureRequest => ({
    ...signer,
    id: environment.generateId(),
    versionNumber: document.currentVersion,
    envelopeNumber,
    signOrder: isOrdered ? lastSignOrder + index + 1 : activeSignOrder,
    status: 'requested',
    expiryReason: null,
    declineComment: null,
    activatedAt: null,
    closedAt: null,
  }));
  const signatureRequests = [...document.signatureRequests, ...newRequests];
  return {
    document: advanceEnvelope({ ...document, signatureRequests }, environment),
    events: [{ action: 'signature_requested', detail: signers.map((signer) => signer.name).join(', ') }],
  };
}

export function recordResend(document: DocumentSnapshot, requestId: string): Transition {
  return { document, events: [{ action: 'signature_resent', detail: requireActiveRequest(document, requestId).name }] };
}

export function signRequest(document: DocumentSnapshot, requestId: string, environment: Environment): Transition {
  const request = requireActiveRequest(document, requestId);
  const signedDocument = updateRequests(document, [request], { status: 'signed', closedAt: environment.currentTime });
  return { document: advanceEnvelope(signedDocument, environment), events: [{ action: 'signed' }] };
}

export function declineRequest(
  document: DocumentSnapshot,
  { requestId, comment }: CommandOf<'decline_signature'>,
  environment: Environment,
): Transition {
  const declinedDocument = updateRequests(document, [requireActiveRequest(document, requestId)], {
    status: 'declined',
    declineComment: comment,
    closedAt: environment.currentTime,
  });
  return prependEvents(
    [{ action: 'signature_declined', comment }],
    closeEnvelope(declinedDocument, 'envelope_closed', environment),
  );
}

export function expireRequest(
  document: DocumentSnapshot,
  { requestId, reason }: CommandOf<'expire_signature'>,
  environment: Environment,
): Transition {
  const expiry = expireRequests(document, [requireActiveRequest(document, requestId)], reason, environment);
  return prependEvents(expiry.events, closeEnvelope(expiry.document, 'envelope_closed', environment));
}

export function cancelSigning(document: DocumentSnapshot, environment: Environment): Transition {
  return prependEvents([{ action: 'signing_cancelled' }], closeEnvelope(document, 'cancelled', environment));
}

export function expireOpenRequests(
  document: DocumentSnapshot,
  expiryReason: ExpiryReason,
  environment: Environment,
): Transition {
  return expireRequests(document, getOpenRequests(document), expiryReason, environment);
}

function assertSignersValid(document: DocumentSnapshot, envelope: Signer[], signers: Signer[]): void {
  if (signers.length === 0) throw createFieldError('signers', 'Add at least one signer.');
  if (envelope.length + signers.length > MAX_ENVELOPE_SIGNERS) {
    throw new ApiError('conflict', `Up to ${MAX_ENVELOPE_SIGNERS} people can be asked to sign at a time.`);
  }
  const emails = new Set(signers.map((signer) => signer.email));
  if (emails.size < signers.length) throw createFieldError('signers', 'Each person can be asked only once.');

  for (const { email, name, status, versionNumber } of document.signatureRequests) {
    if (versionNumber !== document.currentVersion || !emails.has(email)) continue;
    if (status === 'signed') throw new ApiError('conflict', `${name} has already signed this version.`);
    if (status === 'requested') throw new ApiError('conflict', `${name} has already been asked to sign.`);
  }
}

/** Activates the open requests with the lowest `signOrder`, or completes the envelope when none is open. */
function advanceEnvelope(document: DocumentSnapshot, { currentTime }: Environment): DocumentSnapshot {
  const openRequests = getOpenRequests(document);
  if (openRequests.length === 0) return { ...document, state: 'signed' };

  const signOrder = Math.min(...openRequests.map((request) => request.signOrder));
  const dueRequests = openRequests.filter((request) => request.signOrder === signOrder && !request.activatedAt);
  return updateRequests({ ...document, state: 'signing' }, dueRequests, { activatedAt: currentTime });
}

/** Ends an incomplete envelope. A version that an earlier envelope completed stays signed. */
function closeEnvelope(document: DocumentSnapshot, expiryReason: ExpiryReason, environment: Environment): Transition {
  const hasCompletedEnvelope = document.signatureRequests
    .filter((request) => request.versionNumber === document.currentVersion)
    .some(({ envelopeNumber }) => getEnvelope(document, envelopeNumber).every(({ status }) => status === 'signed'));
  const state = hasCompletedEnvelope ? 'signed' : 'approved';
  return expireOpenRequests({ ...document, state }, expiryReason, environment);
}

function expireRequests(
  document: DocumentSnapshot,
  requests: SignatureRequest[],
  expiryReason: ExpiryReason,
  { currentTime }: Environment,
): Transition {
  return {
    document: updateRequests(document, requests, { status: 'expired', expiryReason, closedAt: currentTime }),
    events: requests.map(({ name, versionNumber }): EventDraft => ({
      action: 'signature_expired',
      actor: { kind: 'system' },
      detail: name,
      versionNumber,
    })),
  };
}

function getEnvelope(document: DocumentSnapshot, envelopeNumber: number): SignatureRequest[] {
  return document.signatureRequests.filter((request) => request.envelopeNumber === envelopeNumber);
}

function updateRequests(
  document: DocumentSnapshot,
  requests: SignatureRequest[],
  changes: Partial<SignatureRequest>,
): DocumentSnapshot {
  const signatureRequests = document.signatureRequests.map((request) =>
    requests.includes(request) ? { ...request, ...changes } : request,
  );
  return { ...document, signatureRequests };
}
