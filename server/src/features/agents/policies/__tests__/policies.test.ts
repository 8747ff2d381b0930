import { getUncheckedPassages, MAX_POLICIES, type Policy } from '@paraph/api-schema';
import { addMember, createWorkspace, type MemberActor, uploadFile } from '@paraph/dev/api-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { createPasswordProtectedPdf } from '@paraph/dev/fixtures/pdf';
import { createPolicy } from '@paraph/dev/policy-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';

const RULE = { category: 'insurance', condition: { type: 'required' }, severity: 'low' } as const;

const server = await startTestServer();
let admin: MemberActor;
let policyId: string;
let attachmentId: string;

beforeEach(async () => {
  admin = await createWorkspace(server);
  const policy = await createPolicy(admin);
  policyId = policy.id;
  attachmentId = policy.attachment.id;
  await server.runJobs();
});

function getPolicy(): Promise<Policy> {
  return admin.api.getPolicy({ policyId });
}

describe('createPolicy', () => {
  it('derives the rules of the PDF', async () => {
    expect((await getPolicy()).rules).toMatchObject([
      { passageNumber: 1, category: 'uncapped_liability', condition: { type: 'prohibited' }, severity: 'high' },
      { passageNumber: 2, condition: { type: 'minimum', limit: { count: 30, unit: 'day' } }, severity: 'medium' },
      { passageNumber: 3, condition: { jurisdictions: ['NO', 'GB-EAW'] }, severity: 'low' },
    ]);
  });

  it('returns the stored policy for a repeated idempotencyKey', async () => {
    const input = { title: 'Sales policy', attachmentId, idempotencyKey: 'key' };

    const [first, second] = await Promise.all([admin.api.createPolicy(input), admin.api.createPolicy(input)]);

    expect(second.id).toBe(first.id);
  });

  it('returns 415 for a Word file', async () => {
    const { id } = await uploadFile(admin, 'Policy.docx', createDocx());

    await expect(admin.api.createPolicy({ title: 'Policy', attachmentId: id })).rejects.toMatchObject({ status: 415 });
  });

  it('returns 409 at MAX_POLICIES', async () => {
    await server.services.database.executeStatement(sql`
      INSERT INTO policies (workspace_id, title, attachment_id, created_by, created_at)
      SELECT ${admin.workspaceId}, 'Policy', ${attachmentId}, ${admin.id}, now() FROM generate_series(2, ${MAX_POLICIES})`);

    await expect(admin.api.createPolicy({ title: 'Policy', attachmentId })).rejects.toMatchObject({ status: 409 });
  });
});

describe('a policy with an unreadable file', () => {
  beforeEach(async () => {
    policyId = (await createPolicy(admin, await createPasswordProtectedPdf())).id;
    await server.runJobs();
  });

  it('is inactive and names the cause', async () => {
    expect(await getPolicy()).toMatchObject({ active: false, unreadableCause: 'password_protected' });
  });

  it('cannot be activated', async () => {
    await expect(admin.api.setPolicyActive({ policyId, active: true })).rejects.toMatchObject({ status: 409 });
  });
});

describe('rules', () => {
  it('a new rule takes its passage off the unchecked list', async () => {
    await admin.api.createPolicyRule({ ...RULE, policyId, passageNumber: 4 });

    expect(getUncheckedPassages(await getPolicy())).toEqual([]);
  });

  it('a deleted rule puts its passage on the unchecked list', async () => {
    await admin.api.deletePolicyRule({ policyId, ruleId: (await getPolicy()).rules[0]?.id ?? '' });

    expect(getUncheckedPassages(await getPolicy())).toMatchObject([{ number: 1 }, { number: 4 }]);
  });

  it('a corrected rule keeps its passage', async () => {
    await admin.api.updatePolicyRule({ ...RULE, policyId, ruleId: (await getPolicy()).rules[0]?.id ?? '' });

    expect((await getPolicy()).rules[0]).toMatchObject({ category: 'insurance', passageNumber: 1 });
  });

  it('a repeated idempotencyKey adds one rule', async () => {
    const input = { ...RULE, policyId, idempotencyKey: 'key' };

    await Promise.all([admin.api.createPolicyRule(input), admin.api.createPolicyRule(input)]);

    expect((await getPolicy()).ruleCount).toBe(4);
  });

  it.each([
    ['an unknown passageNumber', { passageNumber: 99 }],
    [
      'a condition that the category lacks',
      { condition: { type: 'allowed_jurisdictions' as const, jurisdictions: ['NO'] } },
    ],
  ])('%s returns 400', async (_description, fields) => {
    await expect(admin.api.createPolicyRule({ ...RULE, ...fields, policyId })).rejects.toMatchObject({ status: 400 });
  });
});

describe('access', () => {
  it('an employee reads the file', async () => {
    const employee = await addMember(server, admin);

    expect((await employee.api.getAttachment({ attachmentId })).fileName).toBe('Contracting policy.pdf');
  });

  it('an employee cannot read the file of a removed policy', async () => {
    const employee = await addMember(server, admin);
    await admin.api.deletePolicy({ policyId });

    await expect(employee.api.getAttachment({ attachmentId })).rejects.toMatchObject({ status: 404 });
  });

  it('an employee cannot add a rule', async () => {
    const employee = await addMember(server, admin);

    await expect(employee.api.createPolicyRule({ ...RULE, policyId })).rejects.toMatchObject({ status: 403 });
  });

  it('a partner cannot read the file', async () => {
    const partner = await addMember(server, admin, { role: 'partner' });

    await expect(partner.api.getAttachment({ attachmentId })).rejects.toMatchObject({ status: 404 });
  });

  it('the admin of another workspace cannot remove the policy', async () => {
    const otherAdmin = await createWorkspace(server);

    await expect(otherAdmin.api.deletePolicy({ policyId })).rejects.toMatchObject({ status: 404 });
  });
});
