import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  /** The token is missing, expired or revoked. The app returns to sign-in and keeps its outbox. */
  unauthenticated: 401,
  forbidden: 403,
  /** X-Workspace-Id names no active membership of the user. The app erases its data for that workspace. */
  membership_inactive: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_file_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

/** Network Authentication Required, from RFC 6585. */
const CAPTIVE_PORTAL_STATUS = 511;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Maps a dot-separated input path, such as `emails.2`, to the text shown beside that field. */
export type FieldErrors = Record<string, string>;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** The acknowledgement of a socket event. */
export type Acknowledgement<TResult> = { result: TResult } | ErrorBody;

/** Thrown by server use cases and rethrown by `ApiClient`. `message` is shown to the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, fieldErrors?: FieldErrors) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.fieldErrors = fieldErrors;
  }

  static fromBody({ error }: ErrorBody): ApiError {
    return new ApiError(error.code, error.message, error.fieldErrors);
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fieldErrors: this.fieldErrors } };
  }
}

export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError('invalid_input', message, { [fieldName]: message });
}

/** No response of the server arrived, so it may or may not have processed the request. `message` is shown to the user. */
export class NetworkError extends Error {
  override readonly name: string = 'NetworkError';

  constructor(cause?: unknown) {
    super('Can’t reach the server. Check your connection and try again.', { cause });
  }
}

/** Something else answered in the server's place: a captive portal, or another site at a wrong address. */
export class UnexpectedResponseError extends NetworkError {
  override readonly name = 'UnexpectedResponseError';
  override readonly message =
    'Something other than your company’s server answered. If this Wi-Fi has a sign-in page, open it in your browser. Otherwise ask your admin to check the server’s address.';
}

/** Returns the JSON body of a successful response. Throws `ApiError` or `UnexpectedResponseError` for any other. */
export function parseResponse(status: number, responseText: string): unknown {
  if (status >= 400) throw parseErrorResponse(status, responseText);
  try {
    return JSON.parse(responseText);
  } catch (error) {
    throw new UnexpectedResponseError(error);
  }
}

/** Converts a response with a status of 400 or above. A reverse proxy's response has no `ErrorBody`. */
export function parseErrorResponse(status: number, responseText: string): ApiError | UnexpectedResponseError {
  if (status === CAPTIVE_PORTAL_STATUS) return new UnexpectedResponseError();
  try {
    return ApiError.fromBody(errorBodySchema.parse(JSON.parse(responseText)));
  } catch {
    return status === STATUS_BY_ERROR_CODE.payload_too_large
      ? new ApiError('payload_too_large', 'This is too large for your company’s server.')
      : new ApiError('service_unavailable', 'The server is not available right now. Try again in a moment.');
  }
}
