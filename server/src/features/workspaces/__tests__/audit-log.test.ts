import type { RequestInput } from '@paraph/api-schema';
import { addMember, createWorkspace, inviteMember, type MemberActor } from '@paraph/dev/api-actors';
import { createPolicy } from '@paraph/dev/policy-actors';
import { startIdentityProvider } from '@paraph/dev/sign-on/identity-provider';
import { enableSignOn } from '@paraph/dev/sign-on-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { raw } from 'sql-template-tag';
import { afterAll, assert, expect, it } from 'vitest';

const server = await startTestServer();
const identityProvider = await startIdentityProvider(server.network, server.services.configuration);
afterAll(() => identityProvider.close());

/** Oldest first. */
async function listActions(admin: MemberActor, input: RequestInput<'listAuditEvents'> = {}): Promise<string[]> {
  const { items } = await admin.api.listAuditEvents(input);
  return items.map(({ change }) => change.action).reverse();
}

it('records a membership from invitation to removal', async () => {
  const admin = await createWorkspace(server);
  const { id: memberId } = await addMember(server, admin);
  await admin.api.updateMember({ memberId, role: 'manager', managerId: admin.id });
  await admin.api.removeMember({ memberId });

  expect(await listActions(admin)).toEqual([
    'member.invited',
    'member.joined',
    'member.role_changed',
    'member.manager_changed',
    'member.removed',
  ]);
});

it('records who changed a role, from what and to what', async () => {
  const admin = await createWorkspace(server);
  const { id: memberId } = await inviteMember(admin);

  await admin.api.updateMember({ memberId, role: 'admin' });

  expect((await admin.api.listAuditEvents({ limit: 1 })).items).toMatchObject([
    { actorId: admin.id, change: { memberId, previousRole: 'employee', role: 'admin' } },
  ]);
});

it('records a resent and a revoked invitation', async () => {
  const admin = await createWorkspace(server);
  const { id: memberId } = await inviteMember(admin);
  await admin.api.resendInvitation({ memberId });
  await admin.api.revokeInvitation({ memberId });

  expect(await listActions(admin)).toEqual(['member.invited', 'member.invitation_resent', 'member.invitation_revoked']);
});

it('records changes to templates, agents and sign-on', async () => {
  const admin = await createWorkspace(server);
  await admin.api.saveApprovalTemplate({ kind: 'invoice', steps: [{ approverId: admin.id, aboveAmount: null }] });
  await admin.api.updateAgentSetting({ agent: 'hr', isEnabled: false });
  await enableSignOn(admin);
  await admin.api.deleteSignOnProvider({});

  expect(await listActions(admin)).toEqual([
    'approval_template.saved',
    'agent.disabled',
    'sign_on.saved',
    'sign_on.deleted',
  ]);
});

it('records changes to a policy and its rules', async () => {
  const admin = await createWorkspace(server);
  const { id: policyId } = await createPolicy(admin);
  await server.runJobs();
  const [rule] = (await admin.api.getPolicy({ policyId })).rules;
  assert(rule);
  await admin.api.updatePolicyRule({ ...rule, policyId, ruleId: rule.id, severity: 'low' });
  await admin.api.deletePolicyRule({ policyId, ruleId: rule.id });
  await admin.api.createPolicyRule({ ...rule, policyId });
  await admin.api.setPolicyActive({ policyId, active: false });
  await admin.api.deletePolicy({ policyId });

  expect(await listActions(admin)).toEqual([
    'policy.created',
    'policy.rule_updated',
    'policy.rule_deleted',
    'policy.rule_created',
    'policy.deactivated',
    'policy.deleted',
  ]);
});

it('records nothing for a request that changes nothing', async () => {
  const admin = await createWorkspace(server);
  await admin.api.updateMember({ memberId: admin.id, role: 'admin' });
  await admin.api.updateAgentSetting({ agent: 'hr', isEnabled: true });
  await admin.api.acceptInvitation({ memberId: admin.id, displayName: admin.displayName });

  expect(await listActions(admin)).toEqual([]);
});

it('records nothing of a rejected request', async () => {
  const admin = await createWorkspace(server);
  const { id: memberId } = await inviteMember(admin);

  await expect(admin.api.updateMember({ memberId, role: 'manager', managerId: memberId })).rejects.toThrow();

  expect(await listActions(admin)).toEqual(['member.invited']);
});

it('pages within a category', async () => {
  const admin = await createWorkspace(server);
  await admin.api.updateAgentSetting({ agent: 'hr', isEnabled: false });
  await inviteMember(admin);
  await admin.api.updateAgentSetting({ agent: 'hr', isEnabled: true });

  const { nextCursor } = await admin.api.listAuditEvents({ category: 'agent', limit: 1 });

  expect(await listActions(admin, { category: 'agent', cursor: nextCursor ?? '' })).toEqual(['agent.disabled']);
});

it.each(['UPDATE audit_events SET at = now()', 'DELETE FROM audit_events', 'TRUNCATE audit_events'])(
  'rejects %s',
  async (statement) => {
    await expect(server.services.database.executeStatement(raw(statement))).rejects.toThrow('append-only');
  },
);
