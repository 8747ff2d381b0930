import { buffer } from 'node:stream/consumers';

import type { Email } from '@paraph/server/infrastructure/mailer/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerOptions, type SMTPServerSession } from 'smtp-server';

import { type Listener, startListener } from '../network';

/** A message to this domain is accepted, and the connection then closes without a reply. */
export const UNCONFIRMED_DOMAIN = 'unconfirmed.example';

export type EmailHandler = (email: Email) => void;

/** Accepts messages on a free loopback port, delivers none, and calls `onEmail` once for each recipient. */
export function startSmtpServer(
  onEmail: EmailHandler,
  options: SMTPServerOptions = { disabledCommands: ['AUTH', 'STARTTLS'] },
): Promise<Listener> {
  async function receiveMessage(stream: SMTPServerDataStream, { id, envelope }: SMTPServerSession): Promise<void> {
    const message = await parseMessage(await buffer(stream));
    for (const recipient of envelope.rcptTo) onEmail({ ...message, to: recipient.address });
    if (envelope.rcptTo.some(({ address }) => address.endsWith(`@${UNCONFIRMED_DOMAIN}`))) {
      [...smtpServer.connections].find((connection) => connection.id === id)?.close();
    }
  }

  const smtpServer = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    onData: (stream, session, callback) => receiveMessage(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.warn(`Fake SMTP server: ${error.message}`));
  return startListener(smtpServer.server);
}

async function parseMessage(source: Buffer): Promise<Omit<Email, 'to'>> {
  const { subject = '', text = '', html = '', replyTo, attachments } = await PostalMime.parse(source);
  return {
    subject,
    text,
    html,
    replyTo: replyTo?.[0]?.address,
    attachments: attachments.map(({ filename, mimeType, content }) => ({
      filename: filename ?? 'attachment',
      contentType: mimeType,
      content: Buffer.from(content as ArrayBuffer),
    })),
  };
}
