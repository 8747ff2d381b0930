import { endpoints, type MailProtocol, type MailSecurity, type MailSettings } from '@paraph/api-schema';
import { z } from 'zod';

const STANDARD_PORTS: Record<MailProtocol, Record<MailSecurity, number>> = {
  imap: { tls: 993, starttls: 143, none: 143 },
  smtp: { tls: 465, starttls: 587, none: 587 },
};

const accountSchema = endpoints.connectMailbox.input;

const textSchema = z.string().trim();
const fieldsSchema = accountSchema.extend({
  username: textSchema,
  imapHost: textSchema,
  imapPort: textSchema,
  smtpHost: textSchema,
  smtpPort: textSchema,
});

export type MailboxFields = z.input<typeof fieldsSchema>;
export type MailAccount = z.output<typeof accountSchema>;

/** A field that is left empty takes the value that its placeholder shows. */
export const mailboxFormSchema = fieldsSchema
  .transform((fields) => {
    const imap = getServerDefaults('imap', fields.emailAddress, fields.imapSecurity);
    const smtp = getServerDefaults('smtp', fields.emailAddress, fields.smtpSecurity);
    return {
      ...fields,
      username: fields.username || fields.emailAddress,
      imapHost: fields.imapHost || imap.host,
      imapPort: Number(fields.imapPort || imap.port),
      smtpHost: fields.smtpHost || smtp.host,
      smtpPort: Number(fields.smtpPort || smtp.port),
    };
  })
  .pipe(accountSchema);

export function getServerDefaults(
  protocol: MailProtocol,
  emailAddress: string,
  security: MailSecurity,
): { host: string; port: number } {
  const domain = emailAddress.trim().split('@')[1] || 'company.com';
  return { host: `${protocol}.${domain}`, port: STANDARD_PORTS[protocol][security] };
}

export function getInitialFields(memberEmail: string, settings?: MailSettings): MailboxFields {
  return {
    emailAddress: settings?.emailAddress ?? memberEmail,
    password: '',
    username: settings && settings.username !== settings.emailAddress ? settings.username : '',
    imapHost: settings?.imapHost ?? '',
    imapPort: settings ? formatCustomPort('imap', settings) : '',
    imapSecurity: settings?.imapSecurity ?? 'tls',
    smtpHost: settings?.smtpHost ?? '',
    smtpPort: settings ? formatCustomPort('smtp', settings) : '',
    smtpSecurity: settings?.smtpSecurity ?? 'starttls',
  };
}

/** A standard port stays empty, so that it follows a change of the security field. */
function formatCustomPort(protocol: MailProtocol, settings: MailSettings): string {
  const port = settings[`${protocol}Port`];
  return port === STANDARD_PORTS[protocol][settings[`${protocol}Security`]] ? '' : String(port);
}

/** The server fields may be scrolled out of view, so the text above the button points to them. */
export function describeInvalidServer({ errors }: { errors: object }): string | undefined {
  const invalidFieldNames = Object.keys(errors);
  if (invalidFieldNames.some((name) => name.startsWith('imap'))) return 'Couldn’t connect. Check the incoming server.';
  if (invalidFieldNames.some((name) => name.startsWith('smtp'))) return 'Couldn’t connect. Check the outgoing server.';
  return undefined;
}
