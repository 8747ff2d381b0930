import type { DeliveryStatus, Signature } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { describeDeliveries, findOwnRequest, getSignatureStatus } from '../signature-status';

const OPEN_REQUEST: Signature = {
  id: 'signature',
  documentId: 'document',
  versionNumber: 2,
  fileSha256: '9f2c',
  signerMemberId: 'signer',
  signerName: 'Jonas Brandt',
  signerEmail: 'jonas@paraph.example',
  signerCountry: 'DE',
  status: 'requested',
  expiryReason: null,
  message: null,
  declineComment: null,
  activatedAt: '2027-01-04T09:00:00Z',
  expiresAt: '2027-01-18T09:00:00Z',
  signedAt: null,
  certificateRef: null,
  deliveryStatus: 'sent',
  deliveryError: null,
};

function createDelivery(recipientName: string, deliveryStatus: DeliveryStatus) {
  return { id: recipientName, recipientName, recipientEmail: '', deliveryStatus, deliveryError: null };
}

describe('getSignatureStatus', () => {
  it.each<[string, Partial<Signature>]>([
    ['Waiting', {}],
    ['Your turn', { signerMemberId: 'viewer' }],
    ['Next', { signerMemberId: 'viewer', activatedAt: null }],
    ['Not sent', { deliveryStatus: 'failed' }],
    ['Signed', { status: 'signed', signedAt: '2027-01-05T09:00:00Z', deliveryStatus: 'failed' }],
    ['Declined', { status: 'declined' }],
    ['Expired', { status: 'expired', expiryReason: 'superseded' }],
  ])('returns “%s” for %j', (expectedLabel, fields) => {
    expect(getSignatureStatus({ ...OPEN_REQUEST, ...fields }, 'viewer').badge.label).toBe(expectedLabel);
  });
});

describe('findOwnRequest', () => {
  it('returns the viewer’s open request', () => {
    expect(findOwnRequest([OPEN_REQUEST], 'signer', 2)?.id).toBe('signature');
  });

  it('ignores a request for another versionNumber', () => {
    expect(findOwnRequest([OPEN_REQUEST], 'signer', 1)).toBeUndefined();
  });
});

describe('describeDeliveries', () => {
  it('names the recipients of sent and pending deliveries', () => {
    const deliveries = [createDelivery('Ana', 'pending'), createDelivery('Bo', 'sent'), createDelivery('Cy', 'failed')];

    expect(describeDeliveries(deliveries)).toBe('Sent to Bo. Sending to Ana…');
  });
});
