import type { z } from 'zod';

import { attachmentMetadataEndpoints } from './features/attachments';
import { authEndpoints } from './features/auth';
import { chatEndpoints } from './features/chat';
import { documentEndpoints } from './features/documents';
import { inboxEndpoints } from './features/inbox';
import { memberRemovalEndpoints } from './features/member-removal';
import { memberEndpoints } from './features/members';
import { searchEndpoints } from './features/search';
import { signingEndpoints } from './features/signing';
import { systemEndpoints } from './features/system';
import { workspaceEndpoints } from './features/workspaces';

/** Every endpoint that takes and returns JSON. File transfers are exported by their features. */
export const endpoints = {
  ...systemEndpoints,
  ...authEndpoints,
  ...workspaceEndpoints,
  ...memberEndpoints,
  ...attachmentMetadataEndpoints,
  ...chatEndpoints,
  ...documentEndpoints,
  ...signingEndpoints,
  ...inboxEndpoints,
  ...searchEndpoints,
  ...memberRemovalEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** What a client sends. */
export type RequestInput<TName extends EndpointName> = z.input<(typeof endpoints)[TName]['input']>;

/** What a use case receives: the input after validation, normalization and defaults. */
export type Input<TName extends EndpointName> = z.output<(typeof endpoints)[TName]['input']>;

export type Output<TName extends EndpointName> = z.output<(typeof endpoints)[TName]['output']>;
