import { SIGN_ON_CLIENT } from '@paraph/dev/sign-on/client';

import type { Fixture } from './fixture';
import type { ValidInputs } from './operations';

export function buildAccountInputs(fixture: Fixture) {
  const { members, session, signInCode: code, signOn } = fixture;
  const { email, workspaceId } = members.owner;
  return {
    getHealth: {},
    getOpenApiDocument: {},
    getAsset: {},
    openApp: { workspaceId },
    requestSignInCode: { email },
    verifySignInCode: { email, code },
    'verifySignInCode (another address)': { email: members.admin.email, code },
    startSignOn: { name: signOn.name, codeChallenge: 'A'.repeat(43) },
    handleSignOnCallback: { workspaceId, state: signOn.state },
    finishSignOn: signOn.grant,
    linkSignOnIdentity: { linkToken: signOn.linkToken, email, code },
    signOut: {},
    listSessions: {},
    revokeSession: { sessionId: session.id },
    revokeOtherSessions: {},
    getAccount: {},
    deleteAccount: { email },
    createWorkspace: { name: 'Tindra Marine', country: 'NO' },
    acceptInvitation: { memberId: members.invited.id, displayName: 'Ines' },
    listMembers: {},
    updateProfile: { displayName: 'Mira' },
    getDeparturePlan: {},
    leaveWorkspace: {},
  } satisfies Partial<ValidInputs>;
}

export function buildAdminInputs(fixture: Fixture) {
  const { colleague, invited, manager, owner } = fixture.members;
  const policyId = fixture.policy.id;
  const { id: ruleId, category, severity } = fixture.policyRule;
  const rule = { policyId, category, severity, condition: fixture.policyRule.condition };
  return {
    inviteMembers: { emails: ['new@fjord.example'], role: 'employee' },
    resendInvitation: { memberId: invited.id },
    revokeInvitation: { memberId: invited.id },
    updateMember: { memberId: colleague.id, role: 'admin', managerId: manager.id },
    getMemberWorkload: { memberId: owner.id },
    removeMember: { memberId: owner.id, successorId: manager.id },
    listAuditEvents: {},
    listApprovalTemplates: {},
    saveApprovalTemplate: {
      kind: 'invoice',
      steps: [{ approverId: manager.id, aboveAmount: { minorUnits: 100, currency: 'EUR' } }],
    },
    getSignOnSettings: {},
    saveSignOnProvider: { ...SIGN_ON_CLIENT, name: 'fjord' },
    deleteSignOnProvider: {},
    testSignOn: fixture.signOn.grant,
    getAgentSettings: {},
    updateAgentSetting: { agent: 'hr', isEnabled: false },
    listPolicies: {},
    getPolicy: { policyId },
    createPolicy: { title: 'Travel policy', attachmentId: fixture.adminFile.id },
    setPolicyActive: { policyId, active: false },
    deletePolicy: { policyId },
    createPolicyRule: rule,
    updatePolicyRule: { ...rule, ruleId },
    deletePolicyRule: { policyId, ruleId },
  } satisfies Partial<ValidInputs>;
}
