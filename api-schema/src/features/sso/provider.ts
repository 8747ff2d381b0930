import { z } from 'zod';

import { signOnGrantSchema, signOnNameSchema } from './flow';
import { defineEndpoint } from '../../core/endpoint';
import { createTextSchema, emptySchema } from '../../core/fields';
import { webAddressSchema } from '../../core/web-address';

const MAX_CLIENT_FIELD_LENGTH = 1000;

const signOnProviderSchema = z.object({
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
  linkedMemberCount: z.int(),
});
export type SignOnProvider = z.infer<typeof signOnProviderSchema>;

const signOnSettingsSchema = z.object({
  /** The redirect URI to register with the provider. */
  callbackUrl: z.string(),
  provider: signOnProviderSchema.nullable(),
});
export type SignOnSettings = z.infer<typeof signOnSettingsSchema>;

export const signOnProviderEndpoints = {
  getSignOnSettings: defineEndpoint({
    method: 'GET',
    path: '/sign-on',
    summary: 'Get the workspace’s identity provider, without its client secret',
    access: 'admin',
    input: emptySchema,
    output: signOnSettingsSchema,
    recordTypes: ['sign_on_provider'],
  }),
  saveSignOnProvider: defineEndpoint({
    method: 'PUT',
    path: '/sign-on',
    summary: 'Check and save the identity provider; another issuer clears the linked identities and their sessions',
    access: 'admin',
    input: z.object({
      name: signOnNameSchema,
      issuer: webAddressSchema,
      clientId: createTextSchema(MAX_CLIENT_FIELD_LENGTH).min(1, 'Enter the client ID from your provider.'),
      /** Empty keeps the stored secret, provided that `issuer` and `clientId` are unchanged. */
      clientSecret: createTextSchema(MAX_CLIENT_FIELD_LENGTH).default(''),
    }),
    output: signOnSettingsSchema,
    recordTypes: ['sign_on_provider'],
  }),
  deleteSignOnProvider: defineEndpoint({
    method: 'DELETE',
    path: '/sign-on',
    summary: 'Turn single sign-on off, and end the sessions that it issued',
    access: 'admin',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['sign_on_provider'],
  }),
  testSignOn: defineEndpoint({
    method: 'POST',
    path: '/sign-on/test',
    summary: 'Finish a sign-on without creating a link or a session, and get the address that the provider claims',
    access: 'admin',
    input: signOnGrantSchema,
    output: z.object({ email: z.string().nullable() }),
    recordTypes: [],
  }),
};
