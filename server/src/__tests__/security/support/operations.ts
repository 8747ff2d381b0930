import {
  type ApiConnection,
  ApiError,
  attachmentEndpoints,
  buildHttpRequest,
  type ClientEvents,
  type Endpoint,
  endpoints,
  errorBodySchema,
  type HttpRequest,
  openAppEndpoint,
  readInputSchema,
  sendMessageInputSchema,
  signingPageEndpoints,
  signOnCallbackEndpoint,
  typingInputSchema,
} from '@paraph/api-schema';
import { createDocx } from '@paraph/dev/fixtures/office';
import { connectSocket, type TestSocket } from '@paraph/dev/testing/test-socket';
import type { z } from 'zod';

export const HTTP_OPERATIONS = {
  ...endpoints,
  ...attachmentEndpoints,
  ...signingPageEndpoints,
  openApp: openAppEndpoint,
  handleSignOnCallback: signOnCallbackEndpoint,
  // Express serves these two itself.
  getOpenApiDocument: { ...endpoints.getHealth, path: '/openapi.json' },
  getAsset: { ...endpoints.getHealth, path: '/assets/page.css' },
};

export const SOCKET_OPERATIONS = {
  'message:send': { input: sendMessageInputSchema },
  typing: { input: typingInputSchema },
  read: { input: readInputSchema },
} satisfies Record<keyof ClientEvents, object>;

type Operations = typeof HTTP_OPERATIONS & typeof SOCKET_OPERATIONS;
type RequiredInputs = { [TName in keyof Operations]: z.input<Operations[TName]['input']> };

/** One valid input for each operation, and further ones under the row name `<operation> (<case>)`. */
export type ValidInputs = RequiredInputs & {
  [TName in keyof Operations as `${TName} (${string})`]: RequiredInputs[TName];
};

export interface Reply {
  status: number;
  body: string;
  contentDisposition?: string;
}

function getOperationName(rowName: string): string {
  return rowName.replace(/ \(.*/, '');
}

/** Returns undefined for the row of a socket event. */
export function findEndpoint(rowName: string): Endpoint | undefined {
  return (HTTP_OPERATIONS as Record<string, Endpoint>)[getOperationName(rowName)];
}

/** A one-time code or ticket is used up even by a GET or by a rejected request. */
export function canChangeState(rowName: string, { status }: Reply): boolean {
  const endpoint = findEndpoint(rowName);
  const canUseTicket = endpoint?.access === 'public' || endpoint === endpoints.testSignOn;
  return canUseTicket || (endpoint?.method !== 'GET' && status < 400);
}

/** A rejected handshake counts as the reply to a socket event. */
export async function runOperation(connection: ApiConnection, rowName: string, input: object): Promise<Reply> {
  const endpoint = findEndpoint(rowName);
  if (endpoint) {
    const request = buildHttpRequest(connection, endpoint, input);
    return sendRequest(request, endpoint.transfer === 'upload' ? createUploadBody() : request.body);
  }
  try {
    const { socket } = await connectSocket({ connection });
    return await emitEvent(socket, getOperationName(rowName), input);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { status: error.status, body: JSON.stringify(error.toBody()) };
  }
}

export async function sendRequest({ url, method, headers }: HttpRequest, body: RequestInit['body']): Promise<Reply> {
  const response = await fetch(url, { method, headers, body, redirect: 'manual' });
  const contentDisposition = response.headers.get('Content-Disposition') ?? undefined;
  return { status: response.status, body: await response.text(), contentDisposition };
}

export async function emitEvent(socket: TestSocket['socket'], eventName: string, payload: unknown): Promise<Reply> {
  const acknowledgement = await socket.emitWithAck(eventName as 'read', payload as never);
  const errorBody = errorBodySchema.safeParse(acknowledgement).data;
  return { status: errorBody ? ApiError.fromBody(errorBody).status : 200, body: JSON.stringify(acknowledgement) };
}

function createUploadBody(): FormData {
  const body = new FormData();
  body.set('file', new Blob([new Uint8Array(createDocx())]), 'Notes.docx');
  return body;
}
