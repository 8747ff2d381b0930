import { MAX_MAIL_MEGABYTES } from '@paraph/api-schema';
import type { ImapFlow } from 'imapflow';

import { OutboundError } from '#infrastructure/outbound/outbound-error';
import type { OutboundPolicy } from '#infrastructure/outbound/outbound-policy';

import { convertToMailServerError, type MailAccount } from './mail-server-error';

export const MAX_MAIL_BYTES = MAX_MAIL_MEGABYTES * 1024 * 1024;
export const INBOX_PATH = 'INBOX';
export const SEEN_FLAG = '\\Seen';
export const ANSWERED_FLAG = '\\Answered';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 25_000;
const SESSION_TIMEOUT_MS = 180_000;
const RESPONSE_FRAMING_BYTES = 64 * 1024;

/** Logs in, runs `work` and logs out. Any failure is a `MailServerError`, so `work` runs only IMAP commands. */
export async function runImapSession<TResult>(
  outbound: OutboundPolicy,
  account: MailAccount,
  work: (client: ImapFlow) => Promise<TResult>,
): Promise<TResult> {
  let client: ImapFlow | undefined;
  // When the connection closes, the pending command rejects without the reason.
  let connectionError: unknown;
  const timer = setTimeout(() => {
    connectionError = new OutboundError('timeout', account.imapHost);
    client?.close();
  }, SESSION_TIMEOUT_MS);

  try {
    client = await createImapClient(outbound, account);
    client.on('error', (error) => (connectionError ??= error));
    await client.connect();
    const result = await work(client);
    await client.logout();
    return result;
  } catch (error) {
    throw convertToMailServerError(connectionError ?? error, account, 'imap');
  } finally {
    clearTimeout(timer);
    client?.close();
  }
}

/** imapflow reports a rejected SEARCH, STORE or APPEND by its result and not by an error. */
export function requireImapResult<TResult>(command: string, result: TResult | false | undefined): TResult {
  if (!result) throw Object.assign(new Error(`IMAP command ${command} failed`), { responseStatus: 'NO' });
  return result;
}

async function createImapClient(outbound: OutboundPolicy, account: MailAccount): Promise<ImapFlow> {
  const { imapHost, imapPort, imapSecurity } = account;
  const target = await outbound.resolveTarget({ host: imapHost, port: imapPort, usesTls: imapSecurity !== 'none' });
  // Loaded on first use, so that a server without connected mailboxes saves its memory.
  const { ImapFlow } = await import('imapflow');
  return new ImapFlow({
    host: target.address,
    port: target.port,
    secure: imapSecurity === 'tls',
    doSTARTTLS: imapSecurity === 'starttls',
    tls: target.tlsOptions,
    auth: { user: account.username, pass: account.password },
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    maxResponseSize: MAX_MAIL_BYTES + RESPONSE_FRAMING_BYTES,
    disableAutoIdle: true,
    logger: false,
  });
}
