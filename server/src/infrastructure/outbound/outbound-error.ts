import { listCauses } from '#infrastructure/error-causes';

export type OutboundFailure =
  | 'host_not_found'
  | 'host_not_allowed'
  | 'tls_required'
  | 'tls_failed'
  | 'certificate_invalid'
  | 'unreachable'
  | 'timeout'
  | 'response_too_large';

const USER_MESSAGES: Record<OutboundFailure, (host: string) => string> = {
  host_not_found: (host) => `No server is named ${host}. Check the spelling.`,
  host_not_allowed: (host) => `${host} is on a private network. Ask whoever runs your Paraph server to allow it.`,
  tls_required: (host) => `The connection to ${host} has to be encrypted with TLS.`,
  tls_failed: (host) => `${host} does not accept an encrypted (TLS) connection on this port.`,
  certificate_invalid: (host) => `The TLS certificate of ${host} has expired, is not trusted or names another server.`,
  unreachable: (host) => `${host} cannot be reached. Check the address and port.`,
  timeout: (host) => `${host} took too long to answer.`,
  response_too_large: (host) => `${host} sent more data than Paraph accepts.`,
};

/** Matched in order against the `code` of a Node.js, OpenSSL or client library error. */
const FAILURE_PATTERNS: [RegExp, OutboundFailure][] = [
  [/^(ENOTFOUND|ENODATA)$/, 'host_not_found'],
  [/CERT|^UNABLE_TO_VERIFY_LEAF_SIGNATURE$/, 'certificate_invalid'],
  [/^(ERR_SSL_|ERR_TLS_|EPROTO$)/, 'tls_failed'],
  [/TIMEOUT|TIMEDOUT/i, 'timeout'],
];

export class OutboundError extends Error {
  override readonly name = 'OutboundError';
  /** Names the cause for the person who typed the address. */
  readonly userMessage: string;

  constructor(
    readonly failure: OutboundFailure,
    readonly host: string,
    options?: ErrorOptions,
  ) {
    super(`outbound connection to host ${host} failed: ${failure}`, options);
    this.userMessage = USER_MESSAGES[failure](host);
  }
}

/** Returns the `OutboundError` that a client library has wrapped as the `cause` of its own error, at any depth. */
export function findOutboundError(error: unknown): OutboundError | undefined {
  return listCauses(error).find((cause) => cause instanceof OutboundError);
}

/** Classifies the error of a DNS lookup, a socket or a TLS handshake. */
export function convertToOutboundError(error: unknown, host: string): OutboundError {
  const codes = listCauses(error).map(({ code, name }) => (typeof code === 'string' ? code : name));
  const match = FAILURE_PATTERNS.find(([pattern]) => codes.some((code) => pattern.test(code)));
  return findOutboundError(error) ?? new OutboundError(match?.[1] ?? 'unreachable', host, { cause: error });
}
