import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { idSchema } from '../../core/fields';
import { authEndpoints } from '../auth';
import { APP_URL_SCHEME } from '../system';

export const SIGN_ON_REDIRECT_URL = `${APP_URL_SCHEME}://sso`;
export const SIGN_ON_LIFETIME_MINUTES = 15;

const INVALID_NAME_MESSAGE = 'Use 2 to 40 letters, digits or hyphens, like acme-labs.';

export const signOnNameSchema = z
  .string(INVALID_NAME_MESSAGE)
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,39}$/, INVALID_NAME_MESSAGE);

/** `code` arrives with the redirect to the app, and `codeVerifier` never left the app (RFC 7636). */
export const signOnGrantSchema = z.object({
  code: z.string().max(128),
  codeVerifier: z.string().min(43).max(128),
});
export type SignOnGrant = z.infer<typeof signOnGrantSchema>;

const pendingLinkSchema = z.object({
  status: z.literal('link_required'),
  linkToken: z.string(),
  workspaceName: z.string(),
  /** The address that the provider claims. It is only a suggestion until the e-mail code proves it. */
  email: z.string().nullable(),
});
export type PendingSignOnLink = z.infer<typeof pendingLinkSchema>;

const { input: verificationSchema, output: tokenSchema } = authEndpoints.verifySignInCode;

export const signOnFlowEndpoints = {
  startSignOn: defineEndpoint({
    method: 'POST',
    path: '/auth/sso/start',
    summary: 'Get the address of a workspace’s identity provider; codeChallenge is the app’s S256 PKCE challenge',
    access: 'public',
    input: z.object({
      name: signOnNameSchema,
      codeChallenge: z.base64url().length(43),
      redirectUrl: z.string().default(SIGN_ON_REDIRECT_URL),
    }),
    output: z.object({ authorizationUrl: z.string() }),
    recordTypes: [],
  }),
  finishSignOn: defineEndpoint({
    method: 'POST',
    path: '/auth/sso/finish',
    summary: 'Exchange the one-time code for a session token, or for a link token if the identity is new',
    access: 'public',
    input: signOnGrantSchema.extend({ deviceName: verificationSchema.shape.deviceName }),
    output: z.discriminatedUnion('status', [tokenSchema.extend({ status: z.literal('signed_in') }), pendingLinkSchema]),
    recordTypes: [],
  }),
  linkSignOnIdentity: defineEndpoint({
    method: 'POST',
    path: '/auth/sso/link',
    summary: 'Link a new identity to an invited or active member with a code from POST /auth/code, and sign in',
    access: 'public',
    input: verificationSchema.extend({ linkToken: z.string().max(128) }),
    output: tokenSchema,
    recordTypes: [],
  }),
};

export const signOnCallbackEndpoint = defineEndpoint({
  method: 'GET',
  path: '/auth/sso/callback/:workspaceId',
  summary: 'The redirect URI of a workspace’s identity provider; it redirects to the app with a one-time code',
  access: 'public',
  transfer: 'download',
  input: z.object({ workspaceId: idSchema, state: z.string().default('') }),
  output: z.void(),
  recordTypes: [],
});
