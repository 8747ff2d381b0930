import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { returnPendingStep } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam, getProcessDocument, LEAVE_FORM, startLeave } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

import { getAttachmentText } from '#features/attachments/attachment-text';

const server = await startTestServer();
const { admin, manager, employee, colleague } = await createWorkTeam(server);

async function createReturnedLeave(): Promise<string> {
  const document = await getProcessDocument(manager, await startLeave(employee));
  await returnPendingStep(manager, document);
  return document.id;
}

describe('POST /processes/leave', () => {
  it('routes a leave document to the manager', async () => {
    const process = await startLeave(employee);

    expect(await getProcessDocument(manager, process)).toMatchObject({
      kind: 'leave',
      title: 'Annual leave, 1–5 February 2027',
      steps: [{ approverId: manager.id, status: 'pending' }],
    });
  });

  it('gives the leave of a manager to someone else, even when the template names that manager', async () => {
    const team = await createWorkTeam(server);
    const steps = [{ approverId: team.manager.id, aboveAmount: null }];
    await team.admin.api.saveApprovalTemplate({ kind: 'leave', steps });

    const document = await getProcessDocument(team.manager, await startLeave(team.manager));

    expect(document.steps).toMatchObject([{ approverId: team.admin.id }]);
  });

  it('rejects a manager who names themselves as approver', async () => {
    await expect(startLeave(manager, { approverIds: [manager.id] })).rejects.toMatchObject({
      fieldErrors: { approverIds: 'You can’t approve your own document. Choose a colleague.' },
    });
  });

  it('asks the only admin to pick a colleague', async () => {
    await expect(startLeave(admin)).rejects.toMatchObject({
      fieldErrors: { approverIds: 'Add a colleague to approve this document.' },
    });
  });

  it('writes the form into the PDF', async () => {
    const process = await startLeave(employee, { substituteId: colleague.id });
    const { versions } = await getProcessDocument(manager, process);

    const fileText = await getAttachmentText(server.services, String(versions[0]?.attachment.id));

    expect(JSON.stringify(fileText)).toMatch(/Employee: Mira Kovač.*Working days: 5.*Substitute: Tomas Reyes/);
  });

  it.each([
    [{ lastDay: '2027-01-31' }, { lastDay: 'The last day can’t be before the first day.' }],
    [{ lastDay: '9999-12-31' }, { lastDay: 'One request can cover up to three years.' }],
    [{ substituteId: employee.id }, { substituteId: 'Choose someone other than yourself.' }],
  ])('rejects %o', async (input, fieldErrors) => {
    await expect(startLeave(employee, input)).rejects.toMatchObject({ fieldErrors });
  });
});

describe('GET /processes/leave/period', () => {
  it.each([
    ['2027-02-05', 1],
    ['2027-02-06', 0],
  ])('finds the overlapping leave of a period that starts on %s', async (firstDay, expectedCount) => {
    const requester = await createWorkspace(server);
    await startLeave(requester);

    const { overlappingLeave } = await requester.api.previewLeavePeriod({ firstDay, lastDay: '2027-02-12' });

    expect(overlappingLeave).toHaveLength(expectedCount);
  });
});

describe('POST /documents/:documentId/leave-corrections', () => {
  it('makes the next version from the corrected form', async () => {
    const documentId = await createReturnedLeave();

    const process = await employee.api.correctLeaveProcess({ ...LEAVE_FORM, lastDay: '2027-02-03', documentId });

    expect(process).toMatchObject({ state: 'waiting', formData: { workingDayCount: 3 } });
    expect(await manager.api.getDocument({ documentId })).toMatchObject({
      title: 'Annual leave, 1–3 February 2027',
      currentVersion: 2,
    });
  });

  it('resubmits a withdrawn request', async () => {
    const { id: documentId } = await getProcessDocument(employee, await startLeave(employee));
    await employee.api.withdrawDocument({ documentId });

    expect((await employee.api.correctLeaveProcess({ ...LEAVE_FORM, documentId })).state).toBe('waiting');
  });

  it('adds one version for a repeated idempotencyKey', async () => {
    const documentId = await createReturnedLeave();
    const input = { ...LEAVE_FORM, documentId, idempotencyKey: 'retry' };

    await employee.api.correctLeaveProcess(input);
    await employee.api.correctLeaveProcess(input);

    expect((await employee.api.getDocument({ documentId })).currentVersion).toBe(2);
  });

  it('returns 404 to a member who cannot see the request and repeats its idempotencyKey', async () => {
    const input = { ...LEAVE_FORM, documentId: await createReturnedLeave(), idempotencyKey: 'retry' };
    await employee.api.correctLeaveProcess(input);

    await expect(colleague.api.correctLeaveProcess(input)).rejects.toMatchObject({ status: 404 });
  });

  it('returns 409 while the request is in approval', async () => {
    const { id: documentId } = await getProcessDocument(employee, await startLeave(employee));

    await expect(employee.api.correctLeaveProcess({ ...LEAVE_FORM, documentId })).rejects.toMatchObject({
      status: 409,
    });
  });

  it('returns 403 to the approver', async () => {
    const documentId = await createReturnedLeave();

    await expect(manager.api.correctLeaveProcess({ ...LEAVE_FORM, documentId })).rejects.toMatchObject({ status: 403 });
  });
});

describe('a retry after the substitute was removed', () => {
  it('returns the started process', async () => {
    const substitute = await addMember(server, admin);
    const input = { substituteId: substitute.id, idempotencyKey: 'start' };
    const { id } = await startLeave(employee, input);
    await admin.api.removeMember({ memberId: substitute.id });

    expect(await startLeave(employee, input)).toMatchObject({ id });
  });

  it('returns the corrected process', async () => {
    const substitute = await addMember(server, admin);
    const documentId = await createReturnedLeave();
    const input = { ...LEAVE_FORM, documentId, substituteId: substitute.id, idempotencyKey: 'correct' };
    const { id } = await employee.api.correctLeaveProcess(input);
    await admin.api.removeMember({ memberId: substitute.id });

    expect(await employee.api.correctLeaveProcess(input)).toMatchObject({ id });
  });
});
