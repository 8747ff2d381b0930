import type { Money } from '@paraph/api-schema';
import { describe, expect, it } from 'vitest';

import { createSnapshot, getApproverIds, runTransition, submitSnapshot } from './transition-fixtures';

const MANAGER_STEP = { approverId: null, aboveAmount: null };
const THRESHOLD_STEP = { approverId: 'cfo', aboveAmount: { minorUnits: 1000, currency: 'EUR' } } as const;

describe('approval template', () => {
  it('puts its steps before the added ones and gives nobody two steps', () => {
    const document = submitSnapshot(['lawyer', 'manager'], {
      templateSteps: [MANAGER_STEP],
      ownerManagerId: 'manager',
    });

    expect(getApproverIds(document)).toEqual(['manager', 'lawyer']);
  });

  it.each<[Money | null, string[]]>([
    [null, ['lawyer']],
    [{ minorUnits: 1000, currency: 'EUR' }, ['lawyer']],
    [{ minorUnits: 1001, currency: 'EUR' }, ['cfo', 'lawyer']],
    [{ minorUnits: -1001, currency: 'EUR' }, ['cfo', 'lawyer']],
    [{ minorUnits: 1, currency: 'GBP' }, ['cfo', 'lawyer']],
  ])('routes the amount %j to %j', (amount, expected) => {
    expect(getApproverIds(submitSnapshot(['lawyer'], { templateSteps: [THRESHOLD_STEP] }, { amount }))).toEqual(
      expected,
    );
  });

  it.each([null, 'owner'])(
    'gives a step with approverId %s to another admin when the owner has no manager',
    (approverId) => {
      const environment = { templateSteps: [{ approverId, aboveAmount: null }], adminIds: ['owner', 'admin'] };

      expect(getApproverIds(submitSnapshot([], environment))).toEqual(['admin']);
    },
  );

  it('asks the owner for a colleague when a step resolves to nobody and no other admin exists', () => {
    const environment = {
      templateSteps: [MANAGER_STEP, { approverId: 'cfo', aboveAmount: null }],
      adminIds: ['owner'],
    };

    expect(() => submitSnapshot([], environment)).toThrow('Add a colleague to approve this document.');
  });

  it('is evaluated against the amount of a new version', () => {
    const environment = { templateSteps: [THRESHOLD_STEP] };
    const amount = { minorUnits: 5000, currency: 'EUR' } as const;

    const { document } = runTransition(
      submitSnapshot(['lawyer'], environment),
      'owner',
      { type: 'add_version', amount },
      environment,
    );

    expect(getApproverIds(document)).toEqual(['cfo', 'lawyer']);
  });

  it('leaves a new version with the last approvers when none of its steps applies any more', () => {
    const submittedDocument = submitSnapshot([], { templateSteps: [MANAGER_STEP], ownerManagerId: 'manager' });

    expect(getApproverIds(runTransition(submittedDocument, 'owner', { type: 'add_version' }).document)).toEqual([
      'manager',
    ]);
  });
});

describe('submit', () => {
  it('rejects the owner as approver', () => {
    expect(() => submitSnapshot(['owner'])).toThrow('You can’t approve your own document.');
  });

  it('rejects more than 20 steps including the template’s', () => {
    const approverIds = Array.from({ length: 20 }, (_, index) => `member-${index}`);

    expect(() => submitSnapshot(approverIds, { templateSteps: [MANAGER_STEP], ownerManagerId: 'manager' })).toThrow(
      'up to 20 approval steps',
    );
  });
});

describe('delegation', () => {
  it.each<[string, Record<string, string>, string]>([
    ['follows a chain', { lawyer: 'deputy', deputy: 'clerk' }, 'clerk'],
    ['ignores a cycle', { lawyer: 'deputy', deputy: 'lawyer' }, 'lawyer'],
    ['replaces the owner with an admin', { lawyer: 'owner' }, 'admin'],
  ])('%s', (_title, delegateIdByMemberId, expected) => {
    expect(getApproverIds(submitSnapshot(['lawyer'], { delegateIdByMemberId, adminIds: ['admin'] }))).toEqual([
      expected,
    ]);
  });

  it('writes its own history event', () => {
    const environment = { delegateIdByMemberId: { lawyer: 'deputy' } };

    const { events } = runTransition(
      createSnapshot(),
      'owner',
      { type: 'submit', approverIds: ['lawyer'] },
      environment,
    );

    expect(events).toMatchObject([
      { action: 'submitted' },
      { action: 'delegated', actor: { memberId: 'lawyer' }, targetMemberId: 'deputy' },
    ]);
  });

  it('does not carry over to a version added after the period', () => {
    const delegatedDocument = submitSnapshot(['lawyer'], { delegateIdByMemberId: { lawyer: 'deputy' } });

    expect(getApproverIds(runTransition(delegatedDocument, 'owner', { type: 'add_version' }).document)).toEqual([
      'lawyer',
    ]);
  });
});
