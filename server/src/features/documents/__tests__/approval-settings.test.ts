import { addMember } from '@paraph/dev/api-actors';
import { approvePendingStep, createApprovalTeam, createDocumentInApproval } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();

describe('approval templates', () => {
  const amount = { minorUnits: 2_000_000, currency: 'EUR' } as const;

  async function createTeamWithInvoiceTemplate() {
    const team = await createApprovalTeam(server);
    const manager = await addMember(server, team.admin, { role: 'manager' });
    const steps = [
      { approverId: null, aboveAmount: null },
      { approverId: team.secondApprover.id, aboveAmount: { minorUnits: 1_000_000, currency: 'EUR' as const } },
    ];
    await team.admin.api.updateMember({ memberId: team.owner.id, managerId: manager.id });
    await team.admin.api.saveApprovalTemplate({ kind: 'invoice', steps });
    return { ...team, manager, steps };
  }

  it('are listed as saved', async () => {
    const { admin, steps } = await createTeamWithInvoiceTemplate();

    const { items } = await admin.api.listApprovalTemplates({});

    expect(items.filter((template) => template.steps.length > 0)).toEqual([{ kind: 'invoice', steps }]);
  });

  it('are previewed for the caller and an amount', async () => {
    const { owner, manager, secondApprover } = await createTeamWithInvoiceTemplate();

    expect(await owner.api.previewApprovalRoute({ kind: 'invoice', ...amount })).toEqual({
      templateApproverIds: [manager.id, secondApprover.id],
      needsAddedApprover: false,
      isSelfApproval: false,
    });
  });

  it('apply on submit, before the added approvers', async () => {
    const { owner, manager, firstApprover, secondApprover } = await createTeamWithInvoiceTemplate();

    const { steps } = await createDocumentInApproval(owner, [firstApprover], { kind: 'invoice', amount });

    expect(steps.map((step) => step.approverId)).toEqual([manager.id, secondApprover.id, firstApprover.id]);
  });

  it('cannot be saved by an employee', async () => {
    const { owner } = await createApprovalTeam(server);

    await expect(owner.api.saveApprovalTemplate({ kind: 'invoice', steps: [] })).rejects.toMatchObject({ status: 403 });
  });
});

describe('delegation', () => {
  const period = { firstDay: '2027-03-10', lastDay: '2027-03-12', utcOffsetMinutes: 13 * 60 };
  beforeEach(() => server.clock.setTime('2027-03-09T00:00:00Z'));

  it.each([
    ['2027-03-09T10:59:00Z', false],
    ['2027-03-09T11:00:00Z', true],
    ['2027-03-12T10:59:00Z', true],
    ['2027-03-12T11:00:00Z', false],
  ])('for 10–12 March at UTC+13 applies at %s: %s', async (time, isDelegated) => {
    const { admin, owner, firstApprover } = await createApprovalTeam(server);
    await firstApprover.api.saveDelegation({ ...period, delegateId: admin.id });
    server.clock.setTime(time);

    const { pendingStep } = await createDocumentInApproval(owner, [firstApprover]);

    expect(pendingStep?.approverId).toBe(isDelegated ? admin.id : firstApprover.id);
  });

  it('applies to a step that was queued before the period began', async () => {
    const { admin, owner, firstApprover, secondApprover } = await createApprovalTeam(server);
    const document = await createDocumentInApproval(owner, [firstApprover, secondApprover]);
    await secondApprover.api.saveDelegation({ ...period, delegateId: admin.id });
    server.clock.setTime('2027-03-11T00:00:00Z');

    const { steps } = await approvePendingStep(firstApprover, document);

    expect(steps[1]).toMatchObject({ status: 'pending', approverId: admin.id, delegatorId: secondApprover.id });
  });

  it('is no longer returned after it is deleted', async () => {
    const { admin, owner } = await createApprovalTeam(server);
    await owner.api.saveDelegation({ ...period, delegateId: admin.id });

    await owner.api.deleteDelegation({});

    expect(await owner.api.getDelegation({})).toEqual({ delegation: null });
  });

  it.each([
    ['2027-03-12', '2027-03-11', 'The last day can’t be before the first day.'],
    ['2027-03-01', '2027-03-02', 'The last day can’t be in the past.'],
  ])('from %s to %s is rejected', async (firstDay, lastDay, message) => {
    const { admin, owner } = await createApprovalTeam(server);

    await expect(owner.api.saveDelegation({ delegateId: admin.id, firstDay, lastDay })).rejects.toMatchObject({
      fieldErrors: { lastDay: message },
    });
  });
});
