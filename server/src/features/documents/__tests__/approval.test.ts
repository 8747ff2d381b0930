import { addMember, createWorkspace, inviteMember } from '@paraph/dev/api-actors';
import {
  addVersion,
  approvePendingStep,
  createApprovalTeam,
  createApprovedDocument,
  createDocumentInApproval,
  createDraft,
  getHistory,
  getPendingStepInput,
  returnPendingStep,
} from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
const submitToTwoApprovers = () => createDocumentInApproval(owner, [firstApprover, secondApprover]);

describe('submit', () => {
  it('makes only the first step pending', async () => {
    expect(await submitToTwoApprovers()).toMatchObject({
      state: 'in_approval',
      pendingStep: { approverId: firstApprover.id, order: 1, stepCount: 2 },
      steps: [{ status: 'pending' }, { status: 'queued' }],
      allowedActions: ['withdraw', 'add_version'],
    });
  });

  it.each([
    ['a partner', () => addMember(server, admin, { role: 'partner' }), 400],
    ['an invitee', () => inviteMember(admin), 400],
    ['a member of another workspace', () => createWorkspace(server), 404],
  ])('rejects %s as approver', async (_title, createApprover, status) => {
    const [draft, approver] = await Promise.all([createDraft(owner), createApprover()]);

    await expect(owner.api.submitDocument({ documentId: draft.id, approverIds: [approver.id] })).rejects.toMatchObject({
      status,
    });
  });

  it('lets the only staff member approve their own document, and says so in the history', async () => {
    const soleMember = await createWorkspace(server);

    const document = await approvePendingStep(soleMember, await createDocumentInApproval(soleMember, []));

    expect((await getHistory(soleMember, document)).at(-1)).toMatchObject({
      toState: 'approved',
      detail: 'Decided by the owner, who was the workspace’s only staff member.',
    });
  });
});

describe('approve', () => {
  it('adds one history event per approval, the last of which changes the state', async () => {
    const document = await approvePendingStep(firstApprover, await submitToTwoApprovers());
    await approvePendingStep(secondApprover, document);

    expect((await getHistory(owner, document)).slice(2)).toMatchObject([
      { action: 'approved', actorName: 'Tomas Reyes', fromState: 'in_approval', toState: 'in_approval' },
      { action: 'approved', actorName: 'Priya Nair', fromState: 'in_approval', toState: 'approved' },
    ]);
  });

  it('returns 403 to the approver of a later step', async () => {
    await expect(approvePendingStep(secondApprover, await submitToTwoApprovers())).rejects.toMatchObject({
      status: 403,
    });
  });

  it('accepts one of two simultaneous decisions on a step', async () => {
    const document = await submitToTwoApprovers();

    const results = await Promise.allSettled([
      approvePendingStep(firstApprover, document),
      returnPendingStep(firstApprover, document),
    ]);

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([{ reason: { status: 409 } }]);
  });

  it('returns 409 when stepId belongs to a previous version', async () => {
    const document = await submitToTwoApprovers();
    await addVersion(owner, document);

    await expect(approvePendingStep(firstApprover, document)).rejects.toMatchObject({ status: 409 });
  });
});

describe('return', () => {
  it('stores the comment and skips the later steps', async () => {
    expect(await returnPendingStep(firstApprover, await submitToTwoApprovers(), 'Cap clause 4.')).toMatchObject({
      state: 'returned',
      steps: [{ status: 'returned', comment: 'Cap clause 4.' }, { status: 'skipped' }],
    });
  });

  it.each([
    ['blank', ' \n'],
    ['over 1,000 characters', 'x'.repeat(1001)],
  ])('rejects a comment that is %s', async (_title, comment) => {
    await expect(returnPendingStep(firstApprover, await submitToTwoApprovers(), comment)).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('new version', () => {
  it('restarts approval at step 1', async () => {
    const document = await returnPendingStep(
      secondApprover,
      await approvePendingStep(firstApprover, await submitToTwoApprovers()),
    );

    expect(await addVersion(owner, document)).toMatchObject({
      state: 'in_approval',
      versions: [{ number: 2 }, { number: 1 }],
      steps: [{ approverId: firstApprover.id, status: 'pending', versionNumber: 2 }, { status: 'queued' }],
    });
  });

  it('leaves a draft in draft', async () => {
    expect(await addVersion(owner, await createDraft(owner))).toMatchObject({ state: 'draft', currentVersion: 2 });
  });

  it('is added once for a repeated idempotencyKey', async () => {
    const document = await submitToTwoApprovers();
    await addVersion(owner, document, { idempotencyKey: 'retry' });

    expect((await addVersion(owner, document, { idempotencyKey: 'retry' })).currentVersion).toBe(2);
  });

  it('returns 403 to an approver', async () => {
    await expect(addVersion(firstApprover, await submitToTwoApprovers())).rejects.toMatchObject({ status: 403 });
  });
});

describe('reassign', () => {
  it('gives the pending step to the colleague', async () => {
    const stepInput = getPendingStepInput(await submitToTwoApprovers());
    await firstApprover.api.reassignApprovalStep({ ...stepInput, approverId: admin.id });

    expect((await admin.api.getDocument(stepInput)).allowedActions).toEqual([
      'approve',
      'return',
      'reject',
      'reassign',
    ]);
  });

  it('rejects the owner as the new approver', async () => {
    const request = firstApprover.api.reassignApprovalStep({
      ...getPendingStepInput(await submitToTwoApprovers()),
      approverId: owner.id,
    });

    await expect(request).rejects.toMatchObject({ status: 400 });
  });
});

describe('withdraw, archive and restore', () => {
  it('allows a withdrawn document to be submitted to someone else', async () => {
    const { id: documentId } = await submitToTwoApprovers();
    await owner.api.withdrawDocument({ documentId });

    const document = await owner.api.submitDocument({ documentId, approverIds: [admin.id] });

    expect(document.steps).toMatchObject([{ approverId: admin.id, status: 'pending' }]);
  });

  it('restores a rejected document as a draft', async () => {
    const stepInput = getPendingStepInput(await submitToTwoApprovers());
    const rejectedDocument = await firstApprover.api.rejectDocument({ ...stepInput, comment: 'Not needed.' });

    const restoredDocument = await owner.api.restoreDocument(stepInput);

    expect([rejectedDocument.state, restoredDocument.state]).toEqual(['archived', 'draft']);
  });

  it('restores an archived document to its previous state', async () => {
    const { id: documentId } = await createApprovedDocument(owner, firstApprover);
    await owner.api.archiveDocument({ documentId });

    expect((await owner.api.restoreDocument({ documentId })).state).toBe('approved');
  });

  it('returns 409 for archiving a document in approval', async () => {
    await expect(owner.api.archiveDocument({ documentId: (await submitToTwoApprovers()).id })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('edit', () => {
  it('records the changed fields', async () => {
    const draft = await createDraft(owner);

    await owner.api.updateDocument({
      documentId: draft.id,
      kind: 'invoice',
      amount: { minorUnits: 950, currency: 'EUR' },
    });

    expect((await getHistory(owner, draft)).at(-1)?.detail).toBe('Kind: contract → invoice\nAmount: none → €9.50');
  });

  it('returns 409 after approval', async () => {
    const { id: documentId } = await createApprovedDocument(owner, firstApprover);

    await expect(owner.api.updateDocument({ documentId, amount: null })).rejects.toMatchObject({ status: 409 });
  });
});

describe('history', () => {
  it('is listed newest first across pages', async () => {
    const { id: documentId } = await createApprovedDocument(owner, firstApprover);

    const firstPage = await owner.api.listHistoryEvents({ documentId, limit: 2 });
    const secondPage = await owner.api.listHistoryEvents({ documentId, cursor: firstPage.nextCursor ?? undefined });

    expect([...firstPage.items, ...secondPage.items].map((event) => event.action)).toEqual([
      'approved',
      'submitted',
      'created',
    ]);
  });

  it.each([
    ['UPDATE', sql`UPDATE history_events SET comment = 'changed'`],
    ['DELETE', sql`DELETE FROM history_events`],
    ['TRUNCATE', sql`TRUNCATE history_events`],
  ])('fails on %s in the database', async (operation, statement) => {
    await expect(server.services.database.executeStatement(statement)).rejects.toThrow(
      `history_events is append-only: ${operation} is not allowed`,
    );
  });
});
