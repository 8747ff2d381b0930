import { z } from 'zod';

import { defineEndpoint } from '../../core/endpoint';
import { createTextSchema, emailSchema, emptySchema, timestampSchema } from '../../core/fields';

/** The newest messages of an inbox are cached, up to this count. */
export const MAX_CACHED_MAIL_ITEMS = 20_000;

const MAX_HOST_LENGTH = 253;
const MAX_CREDENTIAL_LENGTH = 256;
const INVALID_PORT_MESSAGE = 'Enter a port from 1 to 65535.';

const hostSchema = createTextSchema(MAX_HOST_LENGTH)
  .toLowerCase()
  .regex(z.regexes.hostname, 'Enter a server name like mail.company.com.');

const portSchema = z.int(INVALID_PORT_MESSAGE).min(1, INVALID_PORT_MESSAGE).max(65_535, INVALID_PORT_MESSAGE);

/** `none` is accepted only for a host in OUTBOUND_ALLOWED_HOSTS. */
const mailSecuritySchema = z.enum(['tls', 'starttls', 'none'], 'Choose how the connection is encrypted.');
export type MailSecurity = z.infer<typeof mailSecuritySchema>;

export type MailProtocol = 'imap' | 'smtp';

const mailSettingsSchema = z.object({
  emailAddress: emailSchema,
  username: createTextSchema(MAX_CREDENTIAL_LENGTH).regex(/^.+$/, 'Enter your user name.'),
  imapHost: hostSchema,
  imapPort: portSchema,
  imapSecurity: mailSecuritySchema,
  smtpHost: hostSchema,
  smtpPort: portSchema,
  smtpSecurity: mailSecuritySchema,
});
export type MailSettings = z.infer<typeof mailSettingsSchema>;

const mailboxSchema = z.object({
  settings: mailSettingsSchema,
  status: z.enum(['syncing', 'ready', 'failed']),
  /** The cause of `failed`, for the user. */
  failureMessage: z.string().nullable(),
  syncedAt: timestampSchema.nullable(),
  syncedCount: z.int(),
  totalCount: z.int(),
  unreadCount: z.int(),
});
export type Mailbox = z.infer<typeof mailboxSchema>;

export const mailboxEndpoints = {
  getMailbox: defineEndpoint({
    method: 'GET',
    path: '/mailbox',
    summary: 'Get the caller’s mailbox, or null when none is connected',
    access: 'staff',
    input: emptySchema,
    output: z.object({ mailbox: mailboxSchema.nullable() }),
    recordTypes: ['mail'],
  }),
  connectMailbox: defineEndpoint({
    method: 'PUT',
    path: '/mailbox',
    summary: 'Sign in to the IMAP and SMTP servers and, if both accept, save the settings',
    access: 'staff',
    input: mailSettingsSchema.extend({
      password: z
        .string('Enter your password.')
        .max(MAX_CREDENTIAL_LENGTH, `Use at most ${MAX_CREDENTIAL_LENGTH} characters.`)
        .regex(/^[^\0\r\n]+$/, 'Enter your password.'),
    }),
    output: emptySchema,
    recordTypes: ['mail'],
  }),
  refreshMailbox: defineEndpoint({
    method: 'POST',
    path: '/mailbox/refresh',
    summary: 'Sync now; a failure becomes the mailbox’s status',
    access: 'staff',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['mail'],
  }),
  disconnectMailbox: defineEndpoint({
    method: 'DELETE',
    path: '/mailbox',
    summary: 'Delete the credentials and the cached mail',
    access: 'staff',
    input: emptySchema,
    output: emptySchema,
    recordTypes: ['mail'],
  }),
};
