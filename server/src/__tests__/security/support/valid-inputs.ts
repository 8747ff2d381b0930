import type { MemberActor } from '@paraph/dev/api-actors';

import { buildAccountInputs, buildAdminInputs } from './account-inputs';
import { buildAgentInputs, buildChatInputs, buildFileInputs, buildPersonalInputs } from './communication-inputs';
import type { Fixture } from './fixture';
import { findEndpoint, type ValidInputs } from './operations';
import { buildDocumentInputs, buildSigningInputs, buildTaskInputs } from './work-inputs';

/** The request of each row of permission-matrix.md. */
export function buildValidInputs(fixture: Fixture): Map<string, object> {
  const inputs: ValidInputs = {
    ...buildAccountInputs(fixture),
    ...buildAdminInputs(fixture),
    ...buildChatInputs(fixture),
    ...buildFileInputs(fixture),
    ...buildPersonalInputs(fixture),
    ...buildAgentInputs(fixture),
    ...buildDocumentInputs(fixture),
    ...buildSigningInputs(fixture),
    ...buildTaskInputs(fixture),
  };
  return new Map(Object.entries(inputs));
}

/** Returns a member for whom the valid input of `rowName` succeeds, if it does for anyone. */
export function getEntitledMember({ members }: Fixture, rowName: string): MemberActor {
  const accessLevel = findEndpoint(rowName)?.access;
  if (accessLevel === 'admin' || accessLevel === 'manager') return members[accessLevel];
  if (['getPartnerDocument', 'signDocument', 'declineSignature'].includes(rowName)) return members.partner;
  return rowName === 'acceptInvitation' ? members.invited : members.owner;
}
