import type { Endpoint } from './core/endpoint';
import { NetworkError, parseResponse } from './core/errors';
import { type ApiConnection, buildHttpRequest, type HttpRequest } from './core/http-request';
import { type EndpointName, endpoints, type Output, type RequestInput } from './endpoints';

const REQUEST_TIMEOUT_MS = 30_000;

/** One method per endpoint. A method rejects with `ApiError` or `NetworkError`. */
export type ApiClient = { [TName in EndpointName]: (input: RequestInput<TName>) => Promise<Output<TName>> };

export function createApiClient(connection: ApiConnection): ApiClient {
  const methods = Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => [
    name,
    (input: object) => sendRequest(buildHttpRequest(connection, endpoint, input)),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}

async function sendRequest(request: HttpRequest): Promise<unknown> {
  const { status, text } = await fetchText(request);
  return parseResponse(status, text);
}

async function fetchText({ url, ...options }: HttpRequest): Promise<{ status: number; text: string }> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...options, signal: abortController.signal });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    throw new NetworkError(error);
  } finally {
    clearTimeout(timer);
  }
}
