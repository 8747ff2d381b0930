import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { createTextSchema, emailSchema, emptySchema, idSchema, timestampSchema } from '../core/fields';
import { createPageSchema, pageInputSchema } from '../core/pagination';
import { roleSchema } from '../core/roles';

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_INVITATIONS_PER_REQUEST = 500;
export const INVITATION_LIFETIME_DAYS = 14;

export const displayNameSchema = createTextSchema(MAX_DISPLAY_NAME_LENGTH)
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .min(1, 'Enter your name.');

export const memberSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
  managerId: idSchema.nullable(),
  status: z.enum(['invited', 'active', 'removed']),
  invitationExpiresAt: timestampSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

const memberIdSchema = z.object({ memberId: idSchema });

export const memberEndpoints = {
  listMembers: defineEndpoint({
    method: 'GET',
    path: '/members',
    summary: 'List the members that the caller may see, including invited and removed ones',
    access: 'member',
    input: pageInputSchema,
    output: createPageSchema(memberSchema),
    recordTypes: ['member'],
  }),
  updateProfile: defineEndpoint({
    method: 'PATCH',
    path: '/profile',
    summary: 'Change the caller’s display name in this workspace',
    access: 'member',
    input: z.object({ displayName: displayNameSchema }),
    output: memberSchema,
    recordTypes: ['member'],
  }),
  updateMember: defineEndpoint({
    method: 'PATCH',
    path: '/members/:memberId',
    summary: 'Change a member’s role or manager',
    access: 'admin',
    input: memberIdSchema.extend({ role: roleSchema.optional(), managerId: idSchema.nullable().optional() }),
    output: memberSchema,
    recordTypes: ['member'],
  }),
  inviteMembers: defineEndpoint({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite people by e-mail; addresses that are already invited or active are skipped',
    access: 'admin',
    input: z.object({
      emails: z
        .array(emailSchema)
        .min(1, 'Enter at least one e-mail address.')
        .max(MAX_INVITATIONS_PER_REQUEST, `Invite up to ${MAX_INVITATIONS_PER_REQUEST} people at a time.`),
      displayNames: z
        .record(z.string(), displayNameSchema)
        .optional()
        .describe('By lower-case address. Without one, the name is derived from the address.'),
      role: roleSchema,
    }),
    output: z.object({ members: z.array(memberSchema), skippedEmails: z.array(z.string()) }),
    recordTypes: ['member'],
  }),
  resendInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitations/:memberId/resend',
    summary: 'E-mail an invitation again and restart its lifetime',
    access: 'admin',
    input: memberIdSchema,
    output: memberSchema,
    recordTypes: ['member'],
  }),
  revokeInvitation: defineEndpoint({
    method: 'DELETE',
    path: '/invitations/:memberId',
    summary: 'Revoke an invitation that has not been accepted',
    access: 'admin',
    input: memberIdSchema,
    output: emptySchema,
    recordTypes: ['member'],
  }),
};
