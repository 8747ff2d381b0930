import { describe, expect, it } from 'vitest';

import { describeHolders, needsOwnerName } from '../tracker-labels';

const approver = { memberId: 'priya', name: 'Priya Nair' };
const counterparty = { memberId: null, name: 'Jonas Brandt' };
const progress = { completedCount: 1, totalCount: 3 };

describe('needsOwnerName', () => {
  it('is true for a leave request that an approver holds', () => {
    expect(needsOwnerName({ type: 'leave', ownerId: 'mira', holders: [approver] })).toBe(true);
  });

  it('is false for a leave request that was returned to its owner', () => {
    const owner = { memberId: 'mira', name: 'Mira Kovač' };

    expect(needsOwnerName({ type: 'leave', ownerId: 'mira', holders: [owner] })).toBe(false);
  });
});

describe('describeHolders', () => {
  it('names the approver and the pending step', () => {
    expect(describeHolders({ state: 'in_approval', holders: [approver], progress }, 'viewer')).toBe(
      'With Priya Nair · step\u00a02\u00a0of\u00a03',
    );
  });

  it('names the viewer first among several signers', () => {
    expect(describeHolders({ state: 'signing', holders: [counterparty, approver], progress }, 'priya')).toBe(
      'With you +1 · 1\u00a0of\u00a03\u00a0signed',
    );
  });
});
