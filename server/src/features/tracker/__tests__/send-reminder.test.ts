import { createDocumentInApproval, createDraft } from '@paraph/dev/document-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam, getProcessTaskId, startSupport } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '#infrastructure/clock';

const server = await startTestServer();
const { admin, manager, employee, colleague } = await createWorkTeam(server);

describe('POST /tracker/items/:itemId/reminders', () => {
  it('lets the owner remind the pending approver', async () => {
    const { id: itemId } = await createDocumentInApproval(employee, [colleague]);

    await employee.api.sendReminder({ itemId });

    expect((await colleague.api.listNotifications({ limit: 1 })).items).toMatchObject([
      { title: 'Mira Kovač is waiting for your approval', path: `/documents/${itemId}` },
    ]);
  });

  it('lets a manager remind the assignee of a support request', async () => {
    const itemId = getProcessTaskId(await startSupport(colleague, employee));

    expect(await manager.api.sendReminder({ itemId })).toEqual({ recipientNames: ['Mira Kovač'] });
  });

  it('does not reset the age', async () => {
    server.clock.setTime('2027-03-01T12:00:00Z');
    const { id: itemId } = await createDraft(employee, { kind: 'letter' });
    server.clock.advanceTime(6 * DAY_MS);

    await manager.api.sendReminder({ itemId });

    expect((await manager.api.getTracker({ type: 'letter' })).groups).toMatchObject([{ items: [{ ageDays: 6 }] }]);
  });

  it('returns 409 for a second reminder within 24 hours', async () => {
    const { id: itemId } = await createDocumentInApproval(employee, [colleague]);
    await employee.api.sendReminder({ itemId });

    await expect(manager.api.sendReminder({ itemId })).rejects.toMatchObject({ status: 409 });
  });

  it('allows another reminder after 24 hours', async () => {
    const { id: itemId } = await createDocumentInApproval(employee, [colleague]);
    await employee.api.sendReminder({ itemId });

    server.clock.advanceTime(DAY_MS);

    expect(await employee.api.sendReminder({ itemId })).toEqual({ recipientNames: ['Tomas Reyes'] });
  });

  it('returns 409 when the caller is the holder', async () => {
    const { id: itemId } = await createDocumentInApproval(employee, [manager]);

    await expect(manager.api.sendReminder({ itemId })).rejects.toMatchObject({ status: 409 });
  });

  it('returns 403 to an employee who is not the owner', async () => {
    const { id: itemId } = await createDocumentInApproval(employee, [manager, colleague]);

    await expect(colleague.api.sendReminder({ itemId })).rejects.toMatchObject({ status: 403 });
  });

  it('returns 404 to an admin who cannot see the item', async () => {
    const { id: itemId } = await createDraft(employee);

    await expect(admin.api.sendReminder({ itemId })).rejects.toMatchObject({ status: 404 });
  });
});
