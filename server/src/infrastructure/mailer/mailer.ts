import nodemailer from 'nodemailer';

import type { Configuration } from '#configuration';

/** nodemailer's defaults are up to 10 minutes. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };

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
  for (const [name, timeoutMs] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(timeoutMs));
  }
  const transport = nodemailer.createTransport(url.href, { from: MAIL_FROM });

  return {
    async sendEmail(email) {
      await transport.sendMail(email);
    },
  };
}
