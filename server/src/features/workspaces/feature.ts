import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { acceptSignOnSession, defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { listAuditEvents } from './audit-log';
import { createWorkspace } from './create-workspace';
import { getAccount } from './get-account';
import { invitationEmailJob, sendInvitationEmail } from './invitation-email';
import { acceptInvitation, inviteMembers, resendInvitation, revokeInvitation } from './invitations';
import { listMembers } from './list-members';
import { updateMember } from './update-member';
import { updateProfile } from './update-profile';

export const workspacesFeature: Feature = {
  routes: [
    acceptSignOnSession(defineRoute(endpoints.getAccount, getAccount)),
    defineRoute(endpoints.createWorkspace, createWorkspace),
    defineRoute(endpoints.listMembers, listMembers),
    defineRoute(endpoints.updateProfile, updateProfile),
    defineRoute(endpoints.updateMember, updateMember),
    defineRoute(endpoints.inviteMembers, inviteMembers),
    defineRoute(endpoints.resendInvitation, resendInvitation),
    defineRoute(endpoints.revokeInvitation, revokeInvitation),
    acceptSignOnSession(defineRoute(endpoints.acceptInvitation, acceptInvitation)),
    defineRoute(endpoints.listAuditEvents, listAuditEvents),
  ],
  jobHandlers: [defineJobHandler(invitationEmailJob, sendInvitationEmail)],
};
