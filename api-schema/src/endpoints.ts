import type { z } from 'zod';

import { agentEndpoints } from './features/agents';
import { assistantEndpoints } from './features/assistant';
import { attachmentMetadataEndpoints } from './features/attachments';
import { auditLogEndpoints } from './features/audit-log';
import { authEndpoints } from './features/auth';
import { calendarEndpoints } from './features/calendar';
import { chatEndpoints } from './features/chat';
import { documentEndpoints } from './features/documents';
import { inboxEndpoints } from './features/inbox';
import { mailEndpoints } from './features/mail';
import { memberRemovalEndpoints } from './features/member-removal';
import { memberEndpoints } from './features/members';
import { notificationEndpoints } from './features/notifications';
import { processEndpoints } from './features/processes';
import { searchEndpoints } from './features/search';
import { sessionEndpoints } from './features/sessions';
import { signingEndpoints } from './features/signing';
import { ssoEndpoints } from './features/sso';
import { systemEndpoints } from './features/system';
import { taskEndpoints } from './features/tasks';
import { trackerEndpoints } from './features/tracker';
import { workspaceEndpoints } from './features/workspaces';

/** Every endpoint that takes and returns JSON. File transfers are exported by their features. */
export const endpoints = {
  ...systemEndpoints,
  ...authEndpoints,
  ...sessionEndpoints,
  ...workspaceEndpoints,
  ...memberEndpoints,
  ...auditLogEndpoints,
  ...attachmentMetadataEndpoints,
  ...chatEndpoints,
  ...documentEndpoints,
  ...signingEndpoints,
  ...inboxEndpoints,
  ...searchEndpoints,
  ...ssoEndpoints,
  ...notificationEndpoints,
  ...taskEndpoints,
  ...mailEndpoints,
  ...calendarEndpoints,
  ...processEndpoints,
  ...trackerEndpoints,
  ...agentEndpoints,
  ...assistantEndpoints,
  ...memberRemovalEndpoints,
};

export type EndpointName = keyof typeof endpoints;

/** What a client sends. */
export type RequestInput<TName extends EndpointName> = z.input<(typeof endpoints)[TName]['input']>;

/** What a use case receives: the input after validation, normalization and defaults. */
export type Input<TName extends EndpointName> = z.output<(typeof endpoints)[TName]['input']>;

export type Output<TName extends EndpointName> = z.output<(typeof endpoints)[TName]['output']>;
