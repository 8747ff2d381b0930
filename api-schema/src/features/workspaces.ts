import { z } from 'zod';

import { displayNameSchema, memberSchema } from './members';
import { defineEndpoint } from '../core/endpoint';
import {
  countryCodeSchema,
  createTextSchema,
  emptySchema,
  idempotencyKeySchema,
  idSchema,
  timestampSchema,
} from '../core/fields';

export const MAX_WORKSPACE_NAME_LENGTH = 80;

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  country: countryCodeSchema,
  createdAt: timestampSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;

const membershipSchema = z.object({ workspace: workspaceSchema, member: memberSchema });
export type Membership = z.infer<typeof membershipSchema>;

const accountSchema = z.object({
  userId: idSchema,
  email: z.string(),
  memberships: z.array(membershipSchema),
  /** Memberships whose status is `invited` and whose invitation has not expired. */
  invitations: z.array(membershipSchema),
  canCreateWorkspace: z.boolean(),
  /** After single sign-on, the only workspace that `memberships` and `invitations` can list. */
  signOnWorkspaceId: idSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const workspaceEndpoints = {
  getAccount: defineEndpoint({
    method: 'GET',
    path: '/account',
    summary: 'Get the signed-in user with their workspaces and open invitations',
    access: 'user',
    input: emptySchema,
    output: accountSchema,
    recordTypes: ['account', 'member'],
  }),
  createWorkspace: defineEndpoint({
    method: 'POST',
    path: '/workspaces',
    summary: 'Create an empty workspace with the caller as its admin',
    access: 'user',
    input: z.object({
      name: createTextSchema(MAX_WORKSPACE_NAME_LENGTH).min(1, 'Enter your company’s name.'),
      country: countryCodeSchema,
      /** The admin's own name. It defaults to one derived from their e-mail address. */
      displayName: displayNameSchema.optional(),
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
    output: workspaceSchema,
    recordTypes: ['account'],
  }),
  acceptInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitations/:memberId/accept',
    summary: 'Accept an invitation addressed to the caller',
    access: 'user',
    input: z.object({ memberId: idSchema, displayName: displayNameSchema }),
    output: memberSchema,
    recordTypes: ['account'],
  }),
};
