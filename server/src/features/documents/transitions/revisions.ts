import { formatMoney } from '@paraph/api-schema';

import { startApprovalCycle } from './approval-cycle';
import { resolveApprovalRoute } from './routing';
import { expireOpenRequests } from './signing';
import { prependEvents } from './steps';
import type { CommandOf, DocumentFields, DocumentSnapshot, Environment, Transition } from './types';

export function editFields(document: DocumentSnapshot, fields: Partial<DocumentFields>): Transition {
  const { title = document.title, kind = document.kind, amount = document.amount } = fields;
  const changes = [
    describeChange('Title', document.title, title),
    describeChange('Kind', document.kind, kind),
    describeChange('Amount', document.amount && formatMoney(document.amount), amount && formatMoney(amount)),
  ].filter((change) => change !== undefined);
  return {
    document: { ...document, title, kind, amount },
    events: changes.length > 0 ? [{ action: 'edited', detail: changes.join('\n') }] : [],
  };
}

export function addVersion(
  document: DocumentSnapshot,
  { comment, amount, approverIds }: CommandOf<'add_version'>,
  environment: Environment,
): Transition {
  const edit = editFields({ ...document, currentVersion: document.currentVersion + 1 }, { amount });
  const upload = prependEvents(
    [{ action: 'version_added', comment, detail: edit.events[0]?.detail }],
    expireOpenRequests(edit.document, 'superseded', environment),
  );
  if (document.state === 'draft' || document.state === 'registered') return upload;

  const addedApproverIds = approverIds ?? getPreviousApproverIds(upload.document, environment);
  return prependEvents(upload.events, startApprovalCycle(upload.document, addedApproverIds, environment));
}

/** The approvers whom the owner added last time, or all of the last cycle when the template no longer names anyone. */
function getPreviousApproverIds({ steps, ownerId, amount }: DocumentSnapshot, environment: Environment): string[] {
  const addedSteps = steps.filter((step) => !step.isFromTemplate);
  const { needsAddedApprover } = resolveApprovalRoute(ownerId, amount, environment);
  return (needsAddedApprover && addedSteps.length === 0 ? steps : addedSteps)
    .map((step) => step.delegatorId ?? step.approverId)
    .filter((approverId) => approverId !== ownerId && !environment.removedApproverIds.includes(approverId));
}

function describeChange(label: string, previous: string | null, next: string | null): string | undefined {
  return previous === next ? undefined : `${label}: ${previous ?? 'none'} → ${next ?? 'none'}`;
}
