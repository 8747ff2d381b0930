import { z } from 'zod';

import { agentRunSchema } from './agent-run';
import { registrationFieldsSchema } from './registration-proposal';
import { defineEndpoint } from '../../core/endpoint';
import { emptySchema, idSchema } from '../../core/fields';
import { documentSchema } from '../documents';

export const registrationEndpoints = {
  startMailRun: defineEndpoint({
    method: 'POST',
    path: '/mail/:mailItemId/agent-run',
    summary: 'Ask the records agent how to register a mail; a mail has one run',
    access: 'staff',
    input: z.object({ mailItemId: idSchema }),
    output: emptySchema,
    recordTypes: ['agent_run'],
  }),
  getMailRun: defineEndpoint({
    method: 'GET',
    path: '/mail/:mailItemId/agent-run',
    summary: 'Get the records agent’s run for a mail, if it has one',
    access: 'staff',
    input: z.object({ mailItemId: idSchema }),
    output: z.object({ run: agentRunSchema.nullable() }),
    recordTypes: ['agent_run'],
  }),
  registerProposal: defineEndpoint({
    method: 'POST',
    path: '/agent-runs/:agentRunId/registration',
    summary: 'Register the file or mail of the caller’s run; a repeated request returns the same document',
    access: 'staff',
    input: registrationFieldsSchema.extend({
      agentRunId: idSchema,
      /** Another file of the mail, in place of the one that the agent read. */
      attachmentId: idSchema.optional(),
    }),
    output: documentSchema,
    recordTypes: ['agent_run', 'document', 'mail'],
  }),
};
