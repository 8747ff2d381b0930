import { ApiError, type Input, type MailProtocol } from '@paraph/api-schema';

import { convertToOutboundError, OutboundError } from '#infrastructure/outbound/outbound-error';

export type MailAccount = Input<'connectMailbox'>;

/** The properties by which imapflow and nodemailer describe a failure. */
interface ClientError extends Error {
  code?: string;
  /** nodemailer replaces the `code` of a socket error and keeps it here. */
  originalCode?: string;
  authenticationFailed?: boolean;
  tlsFailed?: boolean;
  /** IMAP's NO or BAD. */
  responseStatus?: string;
  serverResponseCode?: string;
  /** SMTP's reply code. */
  responseCode?: number;
}

const MIN_PERMANENT_SMTP_CODE = 500;

/** A failure of the user's IMAP or SMTP server. `fieldName` is the setting that most likely causes it. */
export class MailServerError extends ApiError {
  constructor(
    readonly fieldName: keyof MailAccount,
    message: string,
    override readonly cause: unknown,
  ) {
    super('service_unavailable', message);
  }
}

export function convertToMailServerError(
  cause: unknown,
  account: MailAccount,
  protocol: MailProtocol,
): MailServerError {
  const error = cause as ClientError;
  const host = account[`${protocol}Host`];
  if (isAuthenticationFailure(error)) {
    return new MailServerError('password', `${host} refused the user name or password.`, error);
  }
  if (error.code === 'EENVELOPE') {
    return new MailServerError('emailAddress', `${host} refused the sender’s or the recipient’s address.`, error);
  }

  const { failure, userMessage } = classifyConnectionError(error, host);
  if (failure === 'unreachable' && (error.responseStatus || error.responseCode)) {
    return new MailServerError(`${protocol}Host`, `${host} refused the request. Try again later.`, error);
  }
  const isSecurityFailure = failure === 'tls_failed' || failure === 'tls_required';
  return new MailServerError(isSecurityFailure ? `${protocol}Security` : `${protocol}Host`, userMessage, error);
}

/** False after a timeout or a lost connection. */
export function hasSmtpReply(error: unknown): boolean {
  return error instanceof MailServerError && (error.cause as ClientError).responseCode !== undefined;
}

/** A server whose user database is down also fails the login, with UNAVAILABLE (IMAP) or a 4xx code (SMTP). */
function isAuthenticationFailure({
  authenticationFailed,
  serverResponseCode,
  code,
  responseCode = 0,
}: ClientError): boolean {
  if (authenticationFailed) return serverResponseCode !== 'UNAVAILABLE' && serverResponseCode !== 'LIMIT';
  return code === 'EAUTH' && responseCode >= MIN_PERMANENT_SMTP_CODE;
}

function classifyConnectionError(error: ClientError, host: string): OutboundError {
  const socketError = error.originalCode
    ? Object.assign(new Error(error.message), { code: error.originalCode })
    : error;
  const outboundError = convertToOutboundError(socketError, host);
  const isStartTlsFailure = outboundError.failure === 'unreachable' && (error.tlsFailed || error.code === 'ETLS');
  return isStartTlsFailure ? new OutboundError('tls_failed', host) : outboundError;
}
