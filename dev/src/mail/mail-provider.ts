import imapkit, { type Control } from 'imapkit';
import MailComposer from 'nodemailer/lib/mail-composer';

import { MAIL_PASSWORD } from './mail-account';
import { type EmailHandler, startSmtpServer } from './smtp-server';
import { FAKE_HOSTS } from '../fake-hosts';
import type { FakeNetwork } from '../fake-network';
import { LOOPBACK_HOST } from '../network';

const EMPTY_STORAGE = { INBOX: {}, '': { folders: { Sent: { 'special-use': '\\Sent' } } } };

export type MailDraft = NonNullable<ConstructorParameters<typeof MailComposer>[0]> & { date?: Date; flags?: string[] };

/** A company's mail service: IMAP over TLS and SMTP submission over STARTTLS, in memory. */
export interface MailProvider {
  /** The account's password is MAIL_PASSWORD. `drafts` get ascending UIDs. */
  addAccount(emailAddress: string, drafts?: MailDraft[]): Promise<void>;
  deliverMail(emailAddress: string, draft: MailDraft): Promise<void>;
  /** Reads and changes the IMAP server's state, as an administrator or another mail app would. */
  control: Control;
  close(): Promise<void>;
}

export async function startMailProvider(network: FakeNetwork, onEmail: EmailHandler): Promise<MailProvider> {
  const imapServer = imapkit({
    plugins: ['CONDSTORE', 'ENABLE', 'SPECIAL-USE'],
    users: {},
    storage: EMPTY_STORAGE,
    secureConnection: true,
    credentials: network.tlsIdentity,
  });
  const smtpServer = await startSmtpServer(onEmail, {
    ...network.tlsIdentity,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === MAIL_PASSWORD ? null : new Error('Invalid credentials'), { user: username }),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('.invalid') ? new Error('Unknown recipient domain') : null),
  });
  network.registerHost(FAKE_HOSTS.imap, await imapServer.start(0, LOOPBACK_HOST));
  network.registerHost(FAKE_HOSTS.smtp, smtpServer.port);

  async function deliverMail(emailAddress: string, { flags, date = new Date(), ...draft }: MailDraft): Promise<void> {
    const raw = await new MailComposer({ to: emailAddress, date, newline: 'windows', ...draft }).compile().build();
    imapServer.control.account(emailAddress).addMessage('INBOX', { raw, flags, internaldate: date });
  }

  return {
    async addAccount(emailAddress, drafts = []) {
      imapServer.control.addUser(emailAddress, { password: MAIL_PASSWORD });
      for (const draft of drafts) await deliverMail(emailAddress, draft);
    },
    deliverMail,
    control: imapServer.control,
    async close() {
      await Promise.all([imapServer.stop(), smtpServer.close()]);
    },
  };
}
