import nodemailer from 'nodemailer';

import type { Configuration } from '#configuration';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 60_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  replyTo?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the e-mail. */
  sendEmail(email: Email): Promise<void>;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Configuration): Mailer {
  // nodemailer ignores its other options when it is given a URL, and reads them from the query string.
  const url = new URL(SMTP_URL);
  url.searchParams.set('connectionTimeout', String(CONNECTION_TIMEOUT_MS));
  url.searchParams.set('greetingTimeout', String(CONNECTION_TIMEOUT_MS));
  url.searchParams.set('socketTimeout', String(SOCKET_TIMEOUT_MS));
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });

  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}
