import { z } from 'zod';

import { defineEndpoint } from '../core/endpoint';
import { emptySchema, idSchema } from '../core/fields';

export const APP_URL_SCHEME = 'paraph';

/** A route inside the app, with an optional query string. It cannot name another host or scheme. */
export const screenPathSchema = z
  .string()
  .max(300)
  .regex(/^\/(?!\/)[\w/?=&-]*$/);

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
    recordTypes: [],
  }),
};

export const openAppEndpoint = defineEndpoint({
  method: 'GET',
  path: '/open/:workspaceId',
  summary: 'The web page that e-mails link to; its button opens the screen at path in the app',
  access: 'public',
  transfer: 'download',
  input: z.object({ workspaceId: idSchema, path: screenPathSchema.default('/') }),
  output: z.void(),
  recordTypes: [],
});
