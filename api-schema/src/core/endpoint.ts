import type { z } from 'zod';

import type { RecordType } from './record-types';

/**
 * Who may call an endpoint. `user` needs a session token. The later levels also need the X-Workspace-Id of an active
 * membership: `member` admits every role, `staff` all but partners, and `manager` managers and admins.
 */
export type AccessLevel = 'public' | 'user' | 'member' | 'staff' | 'manager' | 'admin';

export interface Endpoint<
  TInput extends z.ZodObject = z.ZodObject,
  TOutput extends z.ZodType = z.ZodType,
  TAccess extends AccessLevel = AccessLevel,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: TAccess;
  /** Fields named in `path` are path parameters. The others form the query string of a GET, or else the JSON body. */
  input: TInput;
  output: TOutput;
  /** The record types that a GET reads or another method changes. The app derives cache invalidation from them. */
  recordTypes: RecordType[];
  /** `upload` takes the multipart field `file`; `download` responds with bytes. Neither is part of `ApiClient`. */
  transfer?: 'upload' | 'download';
}

export function defineEndpoint<TInput extends z.ZodObject, TOutput extends z.ZodType, TAccess extends AccessLevel>(
  endpoint: Endpoint<TInput, TOutput, TAccess>,
): Endpoint<TInput, TOutput, TAccess> {
  return endpoint;
}

export function getPathParameterNames(path: string): string[] {
  return path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}
