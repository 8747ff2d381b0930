import { describe, expect, it } from 'vitest';

import { type DocumentSnapshot, getAllowedActions } from '../transitions';
import { createSnapshot, runTransition } from './transition-fixtures';

const APPROVED = createSnapshot({ state: 'approved' });

function requestSignatures(document: DocumentSnapshot, names: string[], isOrdered = false): DocumentSnapshot {
  const signers = names.map((name) => ({
    memberId: name,
    name,
    email: `${name}@paraph.example`,
    country: 'NO' as const,
    isCounterparty: false,
  }));
  return runTransition(document, 'owner', { type: 'request_signatures', signers, isOrdered }).document;
}

function getRequestId(document: DocumentSnapshot, name: string): string {
  return document.signatureRequests.findLast((request) => request.name === name)?.id ?? '';
}

function signAs(document: DocumentSnapshot, name: string): DocumentSnapshot {
  return runTransition(document, name, { type: 'sign', requestId: getRequestId(document, name) }).document;
}

describe('sign', () => {
  it('leaves the document in signing until the last request', () => {
    const partlySigned = signAs(requestSignatures(APPROVED, ['ana', 'ben']), 'ben');

    expect([partlySigned.state, signAs(partlySigned, 'ana').state]).toEqual(['signing', 'signed']);
  });

  it('is allowed to the second ordered signer only after the first has signed', () => {
    const document = requestSignatures(APPROVED, ['ana', 'ben'], true);

    expect(() => signAs(document, 'ben')).toThrow('Someone else has to sign first.');
    expect(getAllowedActions(signAs(document, 'ana'), 'ben')).toEqual(['sign']);
  });

  it('is rejected for the request of another signer', () => {
    const document = requestSignatures(APPROVED, ['ana', 'ben']);

    expect(() => runTransition(document, 'ben', { type: 'sign', requestId: getRequestId(document, 'ana') })).toThrow(
      'This signature was requested from someone else.',
    );
  });
});

describe('request_signatures', () => {
  it('adds to the open envelope', () => {
    const document = requestSignatures(requestSignatures(APPROVED, ['ana']), ['ben']);

    expect(document.signatureRequests.map((request) => request.envelopeNumber)).toEqual([1, 1]);
  });

  it('rejects a person who has signed this version', () => {
    const signedDocument = signAs(requestSignatures(APPROVED, ['ana']), 'ana');

    expect(() => requestSignatures(signedDocument, ['ana'])).toThrow('ana has already signed this version.');
  });
});

describe('an incomplete envelope', () => {
  it('expires the other requests when one is declined', () => {
    const documentInSigning = requestSignatures(APPROVED, ['ana', 'ben']);
    const command = {
      type: 'decline_signature',
      requestId: getRequestId(documentInSigning, 'ana'),
      comment: null,
    } as const;

    const { document, events } = runTransition(documentInSigning, 'ana', command);

    expect(document).toMatchObject({
      state: 'approved',
      signatureRequests: [{ status: 'declined' }, { status: 'expired' }],
    });
    expect(events.map((event) => event.action)).toEqual(['signature_declined', 'signature_expired']);
  });

  it('records the timeout only on the request that timed out', () => {
    const documentInSigning = requestSignatures(APPROVED, ['ana', 'ben']);
    const command = {
      type: 'expire_signature',
      requestId: getRequestId(documentInSigning, 'ana'),
      reason: 'timeout',
    } as const;

    const { document } = runTransition(documentInSigning, { kind: 'system' }, command);

    expect(document.signatureRequests.map((request) => request.expiryReason)).toEqual(['timeout', 'envelope_closed']);
  });

  it('returns to signed when an earlier envelope of the version is complete', () => {
    const documentInSigning = requestSignatures(signAs(requestSignatures(APPROVED, ['ana']), 'ana'), ['ben']);

    expect(runTransition(documentInSigning, 'owner', { type: 'cancel_signing' }).document.state).toBe('signed');
  });

  it('is superseded by a new version, which restarts approval', () => {
    const documentInSigning = signAs(requestSignatures(APPROVED, ['ana', 'ben']), 'ana');

    const { document } = runTransition(documentInSigning, 'owner', { type: 'add_version', approverIds: ['lawyer'] });

    expect(document).toMatchObject({
      state: 'in_approval',
      steps: [{ versionNumber: 2, order: 1, status: 'pending' }],
      signatureRequests: [
        { versionNumber: 1, status: 'signed' },
        { versionNumber: 1, status: 'expired', expiryReason: 'superseded' },
      ],
    });
  });
});
