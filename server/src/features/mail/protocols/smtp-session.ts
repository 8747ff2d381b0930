import nodemailer from 'nodemailer';

import type { OutboundPolicy } from '#infrastructure/outbound/outbound-policy';

import { convertToMailServerError, type MailAccount } from './mail-server-error';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 25_000;

type SmtpTransport = Awaited<ReturnType<typeof createSmtpTransport>>;

/** Each call of the transport opens and closes its own connection. Any failure is a `MailServerError`. */
export async function runSmtpSession<TResult>(
  outbound: OutboundPolicy,
  account: MailAccount,
  work: (transport: SmtpTransport) => Promise<TResult>,
): Promise<TResult> {
  try {
    return await work(await createSmtpTransport(outbound, account));
  } catch (error) {
    throw convertToMailServerError(error, account, 'smtp');
  }
}

async function createSmtpTransport(outbound: OutboundPolicy, account: MailAccount) {
  const { smtpHost, smtpPort, smtpSecurity } = account;
  const target = await outbound.resolveTarget({ host: smtpHost, port: smtpPort, usesTls: smtpSecurity !== 'none' });
  return nodemailer.createTransport({
    host: target.address,
    port: target.port,
    secure: smtpSecurity === 'tls',
    requireTLS: smtpSecurity === 'starttls',
    ignoreTLS: smtpSecurity === 'none',
    tls: target.tlsOptions,
    auth: { user: account.username, pass: account.password },
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });
}
