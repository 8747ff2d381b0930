import type { Input } from '@paraph/api-schema';

import { FAKE_HOSTS } from '../fake-hosts';

export const MAIL_PASSWORD = 'kestrel-mail';

/** The input of `connectMailbox` for an account of the fake mail provider. */
export function getMailAccount(emailAddress: string): Input<'connectMailbox'> {
  return {
    emailAddress,
    username: emailAddress,
    password: MAIL_PASSWORD,
    imapHost: FAKE_HOSTS.imap,
    imapPort: 993,
    imapSecurity: 'tls',
    smtpHost: FAKE_HOSTS.smtp,
    smtpPort: 587,
    smtpSecurity: 'starttls',
  };
}
