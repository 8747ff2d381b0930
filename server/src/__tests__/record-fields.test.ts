import { createDocumentInApproval } from '@paraph/dev/document-actors';
import { createPolicy } from '@paraph/dev/policy-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createTask, createWorkTeam, startLeave } from '@paraph/dev/work-actors';
import { describe, expect, it } from 'vitest';

const server = await startTestServer();
const { admin, manager, employee } = await createWorkTeam(server);
const document = await createDocumentInApproval(employee, [manager]);
const { workspaceId } = admin;

describe('the ids of related records', () => {
  it('are on a document', () => {
    expect(document).toMatchObject({ workspaceId, conversationId: expect.any(String) });
  });

  it('are on a version', () => {
    expect(document.versions).toMatchObject([
      { documentId: document.id, attachmentId: document.versions[0]?.attachment.id },
    ]);
  });

  it('are on an approval step', () => {
    expect(document.steps).toMatchObject([{ documentId: document.id, approverId: manager.id }]);
  });

  it('are on a history event', async () => {
    const { items } = await employee.api.listHistoryEvents({ documentId: document.id });

    expect(items[0]).toMatchObject({ documentId: document.id, actorId: employee.id });
  });

  it('are on a task', async () => {
    expect(await createTask(employee)).toMatchObject({ workspaceId, creatorId: employee.id });
  });

  it('are on a process', async () => {
    expect(await startLeave(employee)).toMatchObject({ workspaceId, startedBy: employee.id });
  });

  it('are on a policy', async () => {
    const policy = await createPolicy(admin);

    expect(policy).toMatchObject({ workspaceId, attachmentId: policy.attachment.id });
  });
});
