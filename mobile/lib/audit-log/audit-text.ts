import { AGENT_NAMES, type AuditChange, type Member } from '@paraph/api-schema';

import { DOCUMENT_KIND_LABELS } from '@/lib/documents/document-labels';
import { describeTemplateSteps } from '@/lib/documents/template-form';
import { ROLE_LABELS } from '@/lib/members/member-directory';

interface AuditText {
  /** Follows the actor's name. */
  summary: string;
  detail?: string;
}

type Members = ReadonlyMap<string, Member>;

const POLICY_SUMMARIES = {
  'policy.created': 'added a policy',
  'policy.activated': 'turned a policy on',
  'policy.deactivated': 'turned a policy off',
  'policy.deleted': 'removed a policy',
  'policy.rule_created': 'added a policy rule',
  'policy.rule_updated': 'changed a policy rule',
  'policy.rule_deleted': 'removed a policy rule',
};

export function describeAuditChange(change: AuditChange, members: Members): AuditText {
  if ('memberId' in change) return describeMemberChange(change, members);
  switch (change.action) {
    case 'approval_template.saved':
      return {
        summary: `changed the “${DOCUMENT_KIND_LABELS[change.kind]}” approval template`,
        detail: `New steps: ${describeTemplateSteps(change, members)}`,
      };
    case 'agent.enabled':
      return { summary: `turned the ${AGENT_NAMES[change.agent]} agent on` };
    case 'agent.disabled':
      return { summary: `turned the ${AGENT_NAMES[change.agent]} agent off` };
    case 'sign_on.saved':
      return { summary: 'saved the company sign-on', detail: change.issuer };
    case 'sign_on.deleted':
      return { summary: 'removed the company sign-on', detail: change.issuer };
    default:
      return { summary: POLICY_SUMMARIES[change.action], detail: change.title };
  }
}

function describeMemberChange(change: Extract<AuditChange, { memberId: string }>, members: Members): AuditText {
  const getName = (memberId: string): string => members.get(memberId)?.displayName ?? 'a member';
  const name = getName(change.memberId);
  const email = members.get(change.memberId)?.email ?? name;
  const handover =
    'successorId' in change && change.successorId ? `${getName(change.successorId)} took over their work` : undefined;

  switch (change.action) {
    case 'member.invited':
      return { summary: `invited ${email}`, detail: ROLE_LABELS[change.role] };
    case 'member.invitation_resent':
      return { summary: `invited ${email} again` };
    case 'member.invitation_revoked':
      return { summary: `revoked the invitation of ${email}` };
    case 'member.joined':
      return { summary: 'joined the workspace', detail: ROLE_LABELS[change.role] };
    case 'member.role_changed':
      return {
        summary: `changed the role of ${name}`,
        detail: `${ROLE_LABELS[change.previousRole]} → ${ROLE_LABELS[change.role]}`,
      };
    case 'member.manager_changed':
      return {
        summary: `changed the manager of ${name}`,
        detail: change.managerId ? `Reports to ${getName(change.managerId)}` : 'No manager',
      };
    case 'member.removed':
      return { summary: `removed ${name}`, detail: handover };
    case 'member.left':
      return { summary: 'left the workspace', detail: handover };
    case 'member.account_deleted':
      return { summary: 'deleted their account', detail: handover };
  }
}
